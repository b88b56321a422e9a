import type { ServerCopy, Write } from '@hachure/core';
import type { Sql } from './Database';
import { parseStored } from './parseStored';
import { type RecordTransaction, updateRecords } from './records';
import { serverCopySchema, writeSchema } from './recordSchemas';
import { selectSummaries, type Summary, type SyncState } from './summaries';

type Keyed = Pick<Summary, 'key'>;
type UnsyncedState = Exclude<SyncState, 'synced'>;

/** Takes a user and a state. The first term lets SQLite use its index of unsynced records. */
export const UNSYNCED = `sync_state != 'synced' AND user_id IS ? AND sync_state = ?`;

/** An account's own copy of a record, deleted or not. */
export async function findOwned(sql: Sql, userId: string, id: string): Promise<Summary | null> {
    const [summary] = await selectSummaries(sql, 'id = ? AND user_id = ?', id, userId);
    return summary ?? null;
}

export function findUnsynced(sql: Sql, userId: string | null, state: UnsyncedState) {
    return selectSummaries(sql, UNSYNCED, userId, state);
}

export async function countUnsynced(sql: Sql, userId: string | null, state: UnsyncedState) {
    const query = `SELECT count(*) AS count FROM records WHERE ${UNSYNCED}`;
    const [row] = await sql.all<{ count: number }>(query, userId, state);
    return row!.count;
}

/** What is pending and not refused. Deletions come first, as they free quota, and long tracks last. */
export function findPushable(sql: Sql, userId: string, count: number) {
    const condition = `${UNSYNCED} AND refusal IS NULL ORDER BY deleted DESC, moving_s LIMIT ?`;
    return selectSummaries(sql, condition, userId, 'pending', count);
}

export function saveRefusal(sql: RecordTransaction, { key }: Keyed, refusal: string) {
    return updateRecords(sql, { refusal }, 'key = ?', key);
}

const REFUSED = `${UNSYNCED} AND refusal NOT NULL`;

export async function countRefused(sql: Sql, userId: string): Promise<number> {
    return (await sql.all(`SELECT 1 FROM records WHERE ${REFUSED}`, userId, 'pending')).length;
}

export function clearRefusals(sql: RecordTransaction, userId: string) {
    return updateRecords(sql, { refusal: null }, REFUSED, userId, 'pending');
}

export function saveServerVersion(
    sql: RecordTransaction,
    { key }: Keyed,
    server_version: string,
    sync_state: 'synced' | 'pending',
) {
    return updateRecords(sql, { server_version, sync_state }, 'key = ?', key);
}

/** A write that has been, or is about to be, sent, and has had no answer. */
export interface OutboxEntry {
    write: Write;
    /** The record's count of edits when the write was made from it. */
    edits: number;
    sizeChars: number;
}

export async function isInOutbox(sql: Sql, { key }: Keyed): Promise<boolean> {
    return (await sql.all('SELECT 1 FROM outbox WHERE key = ?', key)).length > 0;
}

/** Null if there is none, or it is damaged. */
export async function readOutbox(sql: Sql, { key }: Keyed): Promise<OutboxEntry | null> {
    const query = 'SELECT edits, json FROM outbox WHERE key = ?';
    const [row] = await sql.all<{ edits: number; json: string }>(query, key);
    const write = row && parseStored(sql.log, writeSchema, row.json);
    return write ? { write, edits: row.edits, sizeChars: row.json.length } : null;
}

export async function addToOutbox(
    sql: Sql,
    { key, edits }: Summary,
    write: Write,
): Promise<OutboxEntry> {
    const json = JSON.stringify(write);
    await sql.run('REPLACE INTO outbox VALUES (?, ?, ?)', key, edits, json);
    return { write, edits, sizeChars: json.length };
}

export async function removeFromOutbox(sql: Sql, { key }: Keyed): Promise<void> {
    await sql.run('DELETE FROM outbox WHERE key = ?', key);
}

/** Marks a conflict, and keeps the server's side of it until the user has chosen. */
export async function saveConflictCopy(sql: RecordTransaction, { key }: Keyed, copy: ServerCopy) {
    await sql.run('REPLACE INTO rivals VALUES (?, ?)', key, JSON.stringify(copy));
    await updateRecords(sql, { sync_state: 'conflict' }, 'key = ?', key);
}

/** Null if there is none, or it is damaged. */
export async function readConflictCopy(sql: Sql, { key }: Keyed): Promise<ServerCopy | null> {
    const [row] = await sql.all<{ json: string }>('SELECT json FROM rivals WHERE key = ?', key);
    return row ? parseStored(sql.log, serverCopySchema, row.json) : null;
}

export async function deleteConflictCopy(sql: Sql, { key }: Keyed): Promise<void> {
    await sql.run('DELETE FROM rivals WHERE key = ?', key);
}
