// How the device's copy of a record and the server's are brought together. No clock has a say:
// only server versions tell what changed. Each function runs inside a transaction.
import type { ServerCopy, SyncItem, WriteResult } from '@hachure/core';
import type { Sql } from '../../storage/Database';
import {
    eraseRecord,
    findSummaries,
    readItem,
    type Summary,
    writeItem,
} from '../../storage/records';
import {
    deleteConflictCopy,
    saveConflictCopy,
    readOutbox,
    readConflictCopy,
    removeFromOutbox,
    type OutboxEntry,
} from '../../storage/syncTables';

const CONTENT_FIELDS = ['name', 'points', 'segments', 'lat', 'lon', 'ele', 't'];

function sameContent({ record: a }: SyncItem, { record: b }: SyncItem): boolean {
    if (a.deleted || b.deleted) return a.deleted === b.deleted;
    return JSON.stringify(a, CONTENT_FIELDS) === JSON.stringify(b, CONTENT_FIELDS);
}

async function acceptServerCopy(sql: Sql, local: Summary, copy: ServerCopy): Promise<void> {
    if (copy.record.deleted) return eraseRecord(sql, local);
    await deleteConflictCopy(sql, local);
    await writeItem(sql, copy, {
        user_id: local.user_id,
        sync_state: 'synced',
        server_version: copy.version,
    });
}

async function rebase(
    sql: Sql,
    { key }: Summary,
    version: string,
    state: 'synced' | 'pending',
): Promise<void> {
    await sql.run(
        'UPDATE records SET server_version = ?, sync_state = ? WHERE key = ?',
        version,
        state,
        key,
    );
}

/** The server has stored a write. An edit made since then is still to be sent. */
async function acknowledge(
    sql: Sql,
    local: Summary,
    sent: OutboxEntry,
    version: string,
): Promise<void> {
    const upToDate = local.edits === sent.edits;
    if (upToDate && local.deleted) await eraseRecord(sql, local);
    else await rebase(sql, local, version, upToDate ? 'synced' : 'pending');
}

/** Both sides have changed. Unless they did the same thing, both are kept for the user to choose. */
async function recordConflict(sql: Sql, local: Summary, copy: ServerCopy): Promise<void> {
    if (sameContent(await readItem(sql, local), copy)) await acceptServerCopy(sql, local, copy);
    else await saveConflictCopy(sql, local, copy);
}

export async function applyWriteResult(
    sql: Sql,
    sent: OutboxEntry,
    result: WriteResult,
): Promise<void> {
    const [local] = await findSummaries(sql, 'key = ? AND id = ?', sent.key, sent.write.record.id);
    if (!local) return;
    await removeFromOutbox(sql, local);
    if (result.status === 'stored') await acknowledge(sql, local, sent, result.version);
    else if (result.status === 'conflict') await recordConflict(sql, local, result.server);
    else if (local.edits === sent.edits)
        await sql.run('UPDATE records SET refusal = ? WHERE key = ?', result.message, local.key);
}

/** Takes in a pulled copy, and says whether it was news. Taking one twice changes nothing. */
export async function applyServerCopy(
    sql: Sql,
    user_id: string,
    copy: ServerCopy,
): Promise<boolean> {
    const [local] = await findSummaries(sql, 'id = ? AND user_id = ?', copy.record.id, user_id);
    if (!local) {
        if (!copy.record.deleted)
            await writeItem(sql, copy, {
                user_id,
                sync_state: 'synced',
                server_version: copy.version,
            });
        return !copy.record.deleted;
    }
    if (copy.version <= (local.server_version ?? '')) return false;

    const sent = await readOutbox(sql, local);
    await removeFromOutbox(sql, local);
    if (sent?.write.write_id === copy.write_id) {
        await acknowledge(sql, local, sent, copy.version);
        return false;
    }
    await (local.sync_state === 'synced' ? acceptServerCopy : recordConflict)(sql, local, copy);
    return true;
}

export async function resolveConflict(
    sql: Sql,
    key: number,
    keep: 'mine' | 'theirs',
): Promise<void> {
    const [local] = await findSummaries(sql, 'key = ?', key);
    const conflictCopy = await readConflictCopy(sql, { key });
    if (!local || !conflictCopy) return;
    if (keep === 'theirs') return acceptServerCopy(sql, local, conflictCopy);
    await deleteConflictCopy(sql, local);
    await rebase(sql, local, conflictCopy.version, 'pending');
}
