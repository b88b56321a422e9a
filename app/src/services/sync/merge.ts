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
    dropRival,
    keepRival,
    readOutbox,
    readRival,
    takeFromOutbox,
    type Unanswered,
} from '../../storage/syncTables';

const CONTENT_FIELDS = ['name', 'points', 'segments', 'lat', 'lon', 'ele', 't'];

function sameContent({ record: a }: SyncItem, { record: b }: SyncItem): boolean {
    if (a.deleted || b.deleted) return a.deleted === b.deleted;
    return JSON.stringify(a, CONTENT_FIELDS) === JSON.stringify(b, CONTENT_FIELDS);
}

async function adopt(sql: Sql, local: Summary, copy: ServerCopy): Promise<void> {
    if (copy.record.deleted) return eraseRecord(sql, local);
    await dropRival(sql, local);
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
    sent: Unanswered,
    version: string,
): Promise<void> {
    const upToDate = local.edits === sent.edits;
    if (upToDate && local.deleted) await eraseRecord(sql, local);
    else await rebase(sql, local, version, upToDate ? 'synced' : 'pending');
}

/** Both sides have changed. Unless they did the same thing, both are kept for the user to choose. */
async function dispute(sql: Sql, local: Summary, copy: ServerCopy): Promise<void> {
    if (sameContent(await readItem(sql, local), copy)) await adopt(sql, local, copy);
    else await keepRival(sql, local, copy);
}

export async function takeAnswer(sql: Sql, sent: Unanswered, result: WriteResult): Promise<void> {
    const [local] = await findSummaries(sql, 'key = ? AND id = ?', sent.key, sent.write.record.id);
    if (!local) return;
    await takeFromOutbox(sql, local);
    if (result.status === 'stored') await acknowledge(sql, local, sent, result.version);
    else if (result.status === 'conflict') await dispute(sql, local, result.server);
    else if (local.edits === sent.edits)
        await sql.run('UPDATE records SET refusal = ? WHERE key = ?', result.message, local.key);
}

/** Takes in a pulled copy, and says whether it was news. Taking one twice changes nothing. */
export async function takeCopy(sql: Sql, user_id: string, copy: ServerCopy): Promise<boolean> {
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
    await takeFromOutbox(sql, local);
    if (sent?.write.write_id === copy.write_id) {
        await acknowledge(sql, local, sent, copy.version);
        return false;
    }
    await (local.sync_state === 'synced' ? adopt : dispute)(sql, local, copy);
    return true;
}

export async function settleConflict(
    sql: Sql,
    key: number,
    keep: 'mine' | 'theirs',
): Promise<void> {
    const [local] = await findSummaries(sql, 'key = ?', key);
    const rival = await readRival(sql, { key });
    if (!local || !rival) return;
    if (keep === 'theirs') return adopt(sql, local, rival);
    await dropRival(sql, local);
    await rebase(sql, local, rival.version, 'pending');
}
