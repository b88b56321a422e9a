// Reconciles the device's copy of a record with the server's. Only server versions are compared,
// never device clocks. Tombstones are kept, so that a restored server can be told of deletions again.
import type { ServerCopy, SyncItem, WriteResult } from '@hachure/core';
import { readItem, type RecordTransaction, writeItem } from '../../storage/records';
import type { Summary } from '../../storage/summaries';
import {
    deleteConflictCopy,
    findOwned,
    type OutboxEntry,
    readConflictCopy,
    readOutbox,
    removeFromOutbox,
    saveConflictCopy,
    saveRefusal,
    saveServerVersion,
} from '../../storage/syncTables';

export type ConflictSide = 'mine' | 'theirs';

const CONTENT_FIELDS = [
    'name',
    'points',
    'segments',
    'lat',
    'lon',
    'ele',
    't',
    'stops',
    'index',
    'leg',
];
/** Older than any real version: every pulled copy replaces it, and a push based on it conflicts. */
const STALE_VERSION = '1900-01-01T00:00:00.000Z';

function sameContent({ record: a }: SyncItem, { record: b }: SyncItem): boolean {
    if (a.deleted || b.deleted) return a.deleted === b.deleted;
    return JSON.stringify(a, CONTENT_FIELDS) === JSON.stringify(b, CONTENT_FIELDS);
}

function writeServerCopy(sql: RecordTransaction, user_id: string | null, copy: ServerCopy) {
    return writeItem(sql, copy, { user_id, sync_state: 'synced', server_version: copy.version });
}

async function acceptServerCopy(sql: RecordTransaction, local: Summary, copy: ServerCopy) {
    await deleteConflictCopy(sql, local);
    await writeServerCopy(sql, local.user_id, copy);
}

/** The server has stored a write. An edit made since then is still to be sent. */
function acknowledge(sql: RecordTransaction, local: Summary, sent: OutboxEntry, version: string) {
    const upToDate = local.edits === sent.edits;
    return saveServerVersion(sql, local, version, upToDate ? 'synced' : 'pending');
}

/** Both sides have changed. The user must choose, unless they agree or ours is damaged. */
async function recordConflict(sql: RecordTransaction, local: Summary, copy: ServerCopy) {
    const item = await readItem(sql, local);
    if (!item || sameContent(item, copy)) await acceptServerCopy(sql, local, copy);
    else await saveConflictCopy(sql, local, copy);
}

export async function applyWriteResult(
    sql: RecordTransaction,
    userId: string,
    sent: OutboxEntry,
    result: WriteResult,
): Promise<void> {
    const local = await findOwned(sql, userId, sent.write.record.id);
    if (!local) return;
    await removeFromOutbox(sql, local);
    if (result.status === 'stored') await acknowledge(sql, local, sent, result.version);
    else if (result.status === 'conflict') await recordConflict(sql, local, result.server);
    else if (local.edits === sent.edits) await saveRefusal(sql, local, result.message);
}

/** Applies a pulled copy, and says whether it changed anything. Applying one twice is harmless. */
export async function applyServerCopy(
    sql: RecordTransaction,
    userId: string,
    copy: ServerCopy,
): Promise<boolean> {
    const local = await findOwned(sql, userId, copy.record.id);
    if (!local) {
        await writeServerCopy(sql, userId, copy);
        return !copy.record.deleted;
    }
    if (copy.version < (local.server_version ?? '')) return false;
    if (copy.version === local.server_version) {
        const damaged = local.sync_state === 'synced' && !(await readItem(sql, local));
        if (damaged) await acceptServerCopy(sql, local, copy);
        return damaged;
    }

    const sent = await readOutbox(sql, local);
    await removeFromOutbox(sql, local);
    if (sent?.write.write_id === copy.write_id) {
        await acknowledge(sql, local, sent, copy.version);
        return false;
    }
    await (local.sync_state === 'synced' ? acceptServerCopy : recordConflict)(sql, local, copy);
    return true;
}

export async function resolveConflict(sql: RecordTransaction, local: Summary, kept: ConflictSide) {
    const conflictCopy = await readConflictCopy(sql, local);
    if (!conflictCopy) return;
    if (kept === 'theirs') return acceptServerCopy(sql, local, conflictCopy);
    await deleteConflictCopy(sql, local);
    await saveServerVersion(sql, local, conflictCopy.version, 'pending');
}

/**
 * Forgets what is known of the server's copy, so that the next full sync brings it again: in place
 * of a damaged record, or as the other side of a sound one's conflict.
 */
export async function forgetServerCopy(sql: RecordTransaction, local: Summary) {
    const state = (await readItem(sql, local)) ? 'pending' : 'synced';
    await removeFromOutbox(sql, local);
    await deleteConflictCopy(sql, local);
    await saveServerVersion(sql, local, STALE_VERSION, state);
}
