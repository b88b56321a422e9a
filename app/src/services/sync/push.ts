import { PUSH_MAX_WRITES, type WriteResult } from '@hachure/core';
import { isApiError } from '../../ports/Api';
import { readItem, type RecordTransaction } from '../../storage/records';
import type { Summary } from '../../storage/summaries';
import {
    addToOutbox,
    clearRefusals,
    countUnsynced,
    findPushable,
    type OutboxEntry,
    readOutbox,
    saveRefusal,
} from '../../storage/syncTables';
import { DAMAGED } from '../library/Library';
import { applyWriteResult } from './merge';
import type { SyncRun } from './SyncRun';

/** Small enough to get through on a weak signal. Long tracks go last, and alone. */
const BATCH_CHARS = 500_000;

export async function pushPending(run: SyncRun): Promise<void> {
    const { database, library } = run.services;
    await library.change((sql) => clearRefusals(sql, run.userId));
    run.count('toSend', await countUnsynced(database, run.userId, 'pending'));
    for (;;) {
        const batch = await library.change((sql) => nextBatch(run, sql));
        if (batch === null) return;
        if (batch.length > 0) await send(run, batch);
    }
}

/** Null when nothing is left to push. */
async function nextBatch(run: SyncRun, sql: RecordTransaction): Promise<OutboxEntry[] | null> {
    const pushable = await findPushable(sql, run.userId, PUSH_MAX_WRITES);
    const batch: OutboxEntry[] = [];
    let sizeChars = 0;
    for (const summary of pushable) {
        // A write that had no answer goes again, unchanged, before any later edit of its record.
        const entry = (await readOutbox(sql, summary)) ?? (await enqueue(run, sql, summary));
        if (!entry) continue;
        sizeChars += entry.sizeChars;
        if (batch.length > 0 && sizeChars > BATCH_CHARS) break;
        batch.push(entry);
    }
    return pushable.length > 0 ? batch : null;
}

/** A damaged record is refused here, so that it never replaces the server's sound copy. */
async function enqueue(run: SyncRun, sql: RecordTransaction, summary: Summary) {
    const item = await readItem(sql, summary);
    if (!item) {
        await saveRefusal(sql, summary, DAMAGED);
        run.count('refused', 1);
        return null;
    }
    const write_id = run.services.device.newId();
    return addToOutbox(sql, summary, { ...item, write_id, base_version: summary.server_version });
}

async function send(run: SyncRun, batch: OutboxEntry[]): Promise<void> {
    const { device, library } = run.services;
    const writes = batch.map(({ write }) => write);
    let results: WriteResult[];
    try {
        results = await run.call((token, options) => device.api.push(token, writes, options));
    } catch (error) {
        if (!isApiError(error, 'too_large', 'invalid')) throw error;
        // One bad record must not hold up the rest, so halve the batch to isolate it.
        const half = batch.length >> 1;
        if (half > 0)
            return send(run, batch.slice(0, half)).then(() => send(run, batch.slice(half)));
        results = writes.map(({ write_id }) => ({
            write_id,
            status: 'refused',
            message: error.message,
        }));
    }
    // A write to be retried stays in the outbox, and so is in the next batch.
    const answered = batch
        .map((sent, index) => ({ sent, result: results[index]! }))
        .filter(({ result }) => !('retry' in result));
    await library.change(async (sql) => {
        for (const { sent, result } of answered)
            await applyWriteResult(sql, run.userId, sent, result);
    });
    run.count('sent', answered.filter(({ result }) => result.status === 'stored').length);
    run.count('refused', answered.filter(({ result }) => result.status === 'refused').length);
}
