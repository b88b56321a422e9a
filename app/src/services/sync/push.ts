import { PUSH_MAX_WRITES, type WriteResult } from '@hachure/core';
import { isApiError } from '../../ports/Api';
import { itemOf, readItem, type RecordTransaction } from '../../storage/records';
import type { Summary } from '../../storage/summaries';
import {
    addToOutbox,
    clearRefusals,
    countRefused,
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
    // A sync that runs by itself would otherwise send a refused record over and over.
    if (run.prompted === 'asked') await library.change((sql) => clearRefusals(sql, run.userId));
    else run.count('refused', await countRefused(database, run.userId));
    run.count(
        'toSend',
        (await countUnsynced(database, run.userId, 'pending')) - run.counts.refused,
    );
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
        const entry = (await unanswered(sql, summary)) ?? (await enqueue(run, sql, summary));
        if (!entry) continue;
        sizeChars += entry.sizeChars;
        if (batch.length > 0 && sizeChars > BATCH_CHARS) break;
        batch.push(entry);
    }
    return pushable.length > 0 ? batch : null;
}

/**
 * A write that had no answer goes again, under the same id, before any later edit of its record.
 * If the record has been deleted since, it goes as a tombstone, so that its points are not uploaded.
 */
async function unanswered(sql: RecordTransaction, summary: Summary) {
    const entry = await readOutbox(sql, summary);
    if (!entry || !summary.deleted || entry.write.record.deleted) return entry;
    const { write_id, base_version } = entry.write;
    const tombstone = { ...itemOf(summary, []), write_id, base_version };
    return addToOutbox(sql, { ...summary, edits: entry.edits }, tombstone);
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
