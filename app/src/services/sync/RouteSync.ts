import { PUSH_MAX_WRITES, type WriteResult } from '@hachure/core';
import { isApiError } from '../../ports/Api';
import { selectUserId, signInWanted } from '../../reducer/account.reducer';
import { NO_COUNTS, syncChanged, type SyncCounts } from '../../reducer/sync.reducer';
import type { Sql } from '../../storage/Database';
import { findSummaries, readItem } from '../../storage/records';
import {
    countUnsynced,
    addToOutbox,
    readOutbox,
    type OutboxEntry,
    UNSYNCED,
} from '../../storage/syncTables';
import { createMutex } from '../../storage/mutex';
import { watch } from '../../store/store';
import type { Account } from '../account/Account';
import type { Prompted, Session } from '../account/Session';
import { yieldToUi } from '../yieldToUi';
import type { Context } from '../Context';
import type { Library } from '../library/Library';
import { applyWriteResult, applyServerCopy } from './merge';

/** Small enough to get through on a weak signal. Long tracks go last, and alone. */
const BATCH_CHARS = 500_000;

interface Run {
    userId: string;
    prompted: Prompted;
}

interface SyncCursor {
    last_pulled_at: string | null;
    synced_at_ms: number | null;
}

class UserChanged extends Error {}

/** Pushes what is pending, then pulls what is new. It may be cut off anywhere and run again. */
export class RouteSync {
    private readonly mutex = createMutex();

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly library: Library,
        private readonly account: Account,
    ) {}

    async start(signal: AbortSignal): Promise<void> {
        const { store } = this.context;
        const showLastRun = async () => {
            const lastSyncedAtMs = (await this.readCursor(this.session.userId)).synced_at_ms;
            store.dispatch(syncChanged({ lastSyncedAtMs }));
        };
        const onUserChanged = () => {
            store.dispatch(syncChanged({ counts: NO_COUNTS, failure: null }));
            this.context.reportFailure(showLastRun());
        };
        watch(store, selectUserId, onUserChanged, signal);
        await showLastRun();
    }

    /** Never throws: how it went is in the store. */
    run(prompted: Prompted): Promise<void> {
        return this.mutex(() => this.runNow(prompted));
    }

    private async runNow(prompted: Prompted): Promise<void> {
        const { store } = this.context;
        const { userId } = this.session;
        if (!userId) return void store.dispatch(signInWanted(prompted === 'asked'));
        const run = { userId, prompted };
        let failure: unknown = null;
        store.dispatch(syncChanged({ phase: 'pushing', counts: NO_COUNTS, failure: null }));
        try {
            // A server that cannot take changes can still give them.
            await this.push(run).catch((error) =>
                isApiError(error, 'storage_full', 'server_error', 'unreachable')
                    ? (failure = error)
                    : Promise.reject(error),
            );
            store.dispatch(syncChanged({ phase: 'pulling' }));
            await this.pull(run, failure === null);
        } catch (error) {
            if (isApiError(error, 'deletion_requested'))
                this.context.reportFailure(this.account.leaveDeleted(userId));
            if (!(error instanceof UserChanged)) failure = error;
        }
        store.dispatch(
            syncChanged({
                phase: 'idle',
                failure: failure ? this.context.errorMessage(failure) : null,
            }),
        );
    }

    private async push(run: Run): Promise<void> {
        const { database } = this.context;
        await database.run(
            `UPDATE records SET refusal = NULL WHERE ${UNSYNCED} AND refusal NOT NULL`,
            run.userId,
            'pending',
        );
        this.count('toSend', await countUnsynced(database, run.userId, 'pending'));
        for (;;) {
            const batch = await database.transaction((sql) => this.nextBatch(sql, run.userId));
            if (batch.length === 0) return;
            await this.send(run, batch);
        }
    }

    /** A write that had no answer goes again, unchanged, before any later edit of its record. */
    private async nextBatch(sql: Sql, userId: string): Promise<OutboxEntry[]> {
        const batch: OutboxEntry[] = [];
        let sizeChars = 0;
        for (const summary of await findSummaries(
            sql,
            `${UNSYNCED} AND refusal IS NULL ORDER BY moving_s LIMIT ?`,
            userId,
            'pending',
            PUSH_MAX_WRITES,
        )) {
            const stamp = {
                write_id: this.context.device.newId(),
                base_version: summary.server_version,
            };
            const next =
                (await readOutbox(sql, summary)) ??
                (await addToOutbox(sql, summary, { ...(await readItem(sql, summary)), ...stamp }));
            sizeChars += next.sizeChars;
            if (batch.length > 0 && sizeChars > BATCH_CHARS) break;
            batch.push(next);
        }
        return batch;
    }

    private async send(run: Run, batch: OutboxEntry[]): Promise<void> {
        const writes = batch.map(({ write }) => write);
        let results: WriteResult[];
        try {
            results = await this.call(run, (token) => this.context.device.api.push(token, writes));
        } catch (error) {
            if (!isApiError(error, 'too_large', 'invalid')) throw error;
            // One bad record must not hold up the rest, so halve the batch until it stands alone.
            const half = batch.length >> 1;
            if (half > 0)
                return this.send(run, batch.slice(0, half)).then(() =>
                    this.send(run, batch.slice(half)),
                );
            results = writes.map(({ write_id }) => ({
                write_id,
                status: 'refused',
                message: error.message,
            }));
        }
        await this.library.change(async (sql) => {
            for (const [index, sent] of batch.entries())
                await applyWriteResult(sql, sent, results[index]!);
        });
        this.count('sent', results.filter(({ status }) => status === 'stored').length);
        this.count('refused', results.filter(({ status }) => status === 'refused').length);
    }

    private async pull(run: Run, pushedAll: boolean): Promise<void> {
        const { device, store } = this.context;
        const cursor = await this.readCursor(run.userId);
        for (let more = true; more;) {
            const page = await this.call(run, (token) =>
                device.api.pull(token, cursor.last_pulled_at),
            );
            let changed = 0;
            const applyPage = async (sql: Sql) => {
                for (const copy of page.changes)
                    changed += Number(
                        await yieldToUi().then(() => applyServerCopy(sql, run.userId, copy)),
                    );
            };
            if (page.changes.length > 0) await this.library.change(applyPage);
            this.count('received', changed);
            more = page.more;
            // Saved after the page is committed, so that a kill repeats a page and never skips one.
            cursor.last_pulled_at = page.cursor;
            if (!more && pushedAll) cursor.synced_at_ms = device.clock.nowMs();
            await device.preferences.setItem(`sync/${run.userId}`, JSON.stringify(cursor));
        }
        store.dispatch(syncChanged({ lastSyncedAtMs: cursor.synced_at_ms }));
    }

    /** One account's records must never travel under the token of the next to sign in. */
    private async call<Result>(
        { userId, prompted }: Run,
        request: (token: string) => Promise<Result>,
    ): Promise<Result> {
        const result =
            userId === this.session.userId && (await this.session.call(prompted, request));
        if (result === false || userId !== this.session.userId) throw new UserChanged();
        return result;
    }

    private async readCursor(userId: string | null): Promise<SyncCursor> {
        const json = await this.context.device.preferences.getItem(`sync/${userId}`);
        return json
            ? (JSON.parse(json) as SyncCursor)
            : { last_pulled_at: null, synced_at_ms: null };
    }

    private count(what: keyof SyncCounts, more: number): void {
        const { counts } = this.context.store.getState().sync;
        this.context.store.dispatch(
            syncChanged({ counts: { ...counts, [what]: counts[what] + more } }),
        );
    }
}
