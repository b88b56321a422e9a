import type { ServerCopy } from '@hachure/core';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { applyServerCopy } from './merge';
import type { SyncRun } from './SyncRun';

/** After a push that failed, the run's own writes are pulled too, to learn which were stored. */
export async function pullChanges(run: SyncRun, pushFailed: boolean): Promise<void> {
    while (await pullPage(run, pushFailed));
}

/** Says whether there is another page. */
async function pullPage(run: SyncRun, pushFailed: boolean): Promise<boolean> {
    const { api, clock } = run.services.device;
    const { last_pulled_at, unfinished } = run.cursor;
    const { changes, cursor, more, newest_version } = await run.call((token, options) =>
        api.pull(token, last_pulled_at, pushFailed ? { ...options, run_id: undefined } : options),
    );
    if (changes.length > 0) run.count('received', await applyChanges(run, changes));

    const isSynced = !more && !pushFailed && run.counts.refused === 0;
    await run.saveCursor({
        last_pulled_at: cursor,
        unfinished: newest_version
            ? { since: last_pulled_at, ...unfinished, newest_version }
            : null,
        ...(isSynced && { synced_at_ms: clock.nowMs() }),
    });
    return more;
}

/** Gives how many of them changed anything. */
function applyChanges({ services, userId }: SyncRun, changes: ServerCopy[]): Promise<number> {
    return services.library.change(async (sql) => {
        let count = 0;
        for (const copy of changes) {
            await yieldToUi();
            if (await applyServerCopy(sql, userId, copy)) count++;
        }
        return count;
    });
}
