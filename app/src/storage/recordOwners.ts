// Whose each record is. Besides an account's own there are the guest's, which have no `user_id`,
// and a closed account's, which keep their `user_id` and are `local`.
import { z } from 'zod';
import type { Sql } from './Database';
import { Document } from './Document';
import { type RecordRef, type RecordTransaction, updateRecords } from './records';
import { selectSummaries } from './summaries';
import { UNSYNCED } from './syncTables';

/** A guest's record is `pending` until the user is asked to attach it, and `local` if they decline. */
const guestState = z.enum(['pending', 'local']);
export type GuestState = z.infer<typeof guestState>;

/** Takes a state and a user. Their own `local` records are from a closed account of the same address. */
const ATTACHABLE = `sync_state != 'synced' AND sync_state = ?
    AND (user_id IS NULL OR (user_id = ? AND sync_state = 'local'))`;
const OF_USER = 'SELECT key FROM records WHERE user_id = ?';

const guestRecording = z.object({ started_at: z.string(), sync_state: guestState });

/** A recording that a guest began, and that was still running when somebody signed in. */
export const guestRecordingDocument = (sql: Sql) =>
    new Document(sql, 'guest_recording', guestRecording);

/** The account that last signed in here with this address. */
export const userIdDocument = (sql: Sql, email: string) =>
    new Document(sql, `user_id/${email}`, z.string());

export function findAttachable(sql: Sql, state: GuestState, userId: string | null) {
    return selectSummaries(sql, ATTACHABLE, state, userId);
}

export function attachGuestRecords(sql: RecordTransaction, state: GuestState, user_id: string) {
    return updateRecords(sql, { user_id, sync_state: 'pending' }, ATTACHABLE, state, user_id);
}

export function keepGuestRecordsLocal(sql: RecordTransaction) {
    return updateRecords(sql, { sync_state: 'local' }, UNSYNCED, null, 'pending');
}

/** The accounts, not known to be closed, that have records or a draft here. */
export async function findOpenAccounts(sql: Sql): Promise<string[]> {
    const rows = await sql.all<{ user_id: string }>(
        `SELECT user_id FROM records WHERE user_id NOT NULL AND sync_state != 'local'
        UNION SELECT replace(key, 'draft/', '') FROM documents
            WHERE key GLOB 'draft/*' AND key != 'draft/null' AND json != 'null'`,
    );
    return rows.map(({ user_id }) => user_id);
}

export async function holdsClosedRecords(sql: Sql): Promise<boolean> {
    const query = `SELECT 1 FROM records WHERE user_id NOT NULL AND sync_state = 'local' LIMIT 1`;
    return (await sql.all(query)).length > 0;
}

export async function markRecordsClosed(sql: RecordTransaction, userId: string): Promise<void> {
    const closed = { sync_state: 'local', server_version: null, refusal: null } as const;
    await updateRecords(sql, closed, 'user_id = ?', userId);
    await sql.run('DELETE FROM records WHERE user_id = ? AND deleted', userId);
    await sql.run(`DELETE FROM outbox WHERE key IN (${OF_USER})`, userId);
    await sql.run(`DELETE FROM rivals WHERE key IN (${OF_USER})`, userId);
}

export function moveRecords(sql: RecordTransaction, fromId: string, user_id: string) {
    const notHeld = 'id NOT IN (SELECT id FROM records WHERE user_id = ?)';
    return updateRecords(sql, { user_id }, `user_id = ? AND ${notHeld}`, fromId, user_id);
}

/** Deletes an account's records, and the document that maps its e-mail address to its id. */
export async function eraseAccount(sql: RecordTransaction, userId: string): Promise<void> {
    const erase = 'DELETE FROM records WHERE user_id = ? RETURNING id, kind';
    sql.changed.push(...(await sql.all<RecordRef>(erase, userId)));
    await sql.run(
        `DELETE FROM documents WHERE key GLOB 'user_id/*' AND json = json_quote(?)`,
        userId,
    );
}
