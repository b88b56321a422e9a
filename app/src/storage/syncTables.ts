import type { ServerCopy, Write } from '@hachure/core';
import type { Sql } from './Database';
import type { Summary, SyncState } from './records';

type Keyed = Pick<Summary, 'key'>;

/** A write that has been, or is about to be, sent, and has had no answer. */
export interface OutboxEntry extends Keyed {
    write: Write;
    /** The record's count of edits when the write was made from it. */
    edits: number;
    sizeChars: number;
}

export async function isInOutbox(sql: Sql, { key }: Keyed): Promise<boolean> {
    return (await sql.all('SELECT 1 FROM outbox WHERE key = ?', key)).length > 0;
}

export async function readOutbox(sql: Sql, { key }: Keyed): Promise<OutboxEntry | null> {
    const [row] = await sql.all<{ edits: number; json: string }>(
        'SELECT edits, json FROM outbox WHERE key = ?',
        key,
    );
    return row
        ? {
              key,
              edits: row.edits,
              write: JSON.parse(row.json) as Write,
              sizeChars: row.json.length,
          }
        : null;
}

export async function addToOutbox(
    sql: Sql,
    { key, edits }: Summary,
    write: Write,
): Promise<OutboxEntry> {
    const json = JSON.stringify(write);
    await sql.run('INSERT INTO outbox VALUES (?, ?, ?)', key, edits, json);
    return { key, edits, write, sizeChars: json.length };
}

export async function removeFromOutbox(sql: Sql, { key }: Keyed): Promise<void> {
    await sql.run('DELETE FROM outbox WHERE key = ?', key);
}

/** Marks a conflict, and keeps the server's side of it until the user has chosen. */
export async function saveConflictCopy(sql: Sql, { key }: Keyed, copy: ServerCopy): Promise<void> {
    await sql.run('REPLACE INTO rivals VALUES (?, ?)', key, JSON.stringify(copy));
    await sql.run(`UPDATE records SET sync_state = 'conflict' WHERE key = ?`, key);
}

export async function readConflictCopy(sql: Sql, { key }: Keyed): Promise<ServerCopy | null> {
    const [row] = await sql.all<{ json: string }>('SELECT json FROM rivals WHERE key = ?', key);
    return row ? (JSON.parse(row.json) as ServerCopy) : null;
}

export async function deleteConflictCopy(sql: Sql, { key }: Keyed): Promise<void> {
    await sql.run('DELETE FROM rivals WHERE key = ?', key);
}

/** Takes a user and a state. The first term lets SQLite use its index of unsynced records. */
export const UNSYNCED = `sync_state != 'synced' AND user_id IS ? AND sync_state = ?`;

export async function countUnsynced(
    sql: Sql,
    userId: string | null,
    state: Exclude<SyncState, 'synced'>,
): Promise<number> {
    const [row] = await sql.all<{ count: number }>(
        `SELECT count(*) AS count FROM records WHERE ${UNSYNCED}`,
        userId,
        state,
    );
    return row!.count;
}
