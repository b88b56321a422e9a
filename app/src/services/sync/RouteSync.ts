import { PUSH_MAX_WRITES, type WriteResult } from '@hachure/core';
import { isApiError } from '../../ports/Api';
import { selectUserId, signInWanted } from '../../reducer/account.reducer';
import { NO_COUNTS, syncChanged, type SyncCounts } from '../../reducer/sync.reducer';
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
import { createMutex } from '../../storage/mutex';
import { watch } from '../../store/store';
import type { Account } from '../account/Account';
import type { Prompted, Session } from '../account/Session';
import { yieldToUi } from '../yieldToUi';
import type { Context } from '../Context';
import { UserError } from '../errors';
import { DAMAGED, type Library } from '../library/Library';
import {
    applyServerCopy,
    applyWriteResult,
    type ConflictSide,
    forgetServerCopy,
    resolveConflict,
} from './merge';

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

    async resolveConflict(id: string, kept: ConflictSide): Promise<void> {
        await this.library.change(async (sql) => {
            const local = await this.library.summary(id, sql);
            if (local) await resolveConflict(sql, local, kept);
        });
    }

    /** Replaces a damaged record, or the damaged side of a conflict, with the server's copy. */
    fetchAgain(id: string): Promise<void> {
        const { device, store } = this.context;
        return this.mutex(async () => {
            await device.preferences.removeItem(`sync/${this.session.userId}`);
            await this.library.change(async (sql) => {
                const local = await this.library.summary(id, sql);
                if (local) await forgetServerCopy(sql, local);
            });
            await this.runNow('asked');
            const { failure } = store.getState().sync;
            if (failure) throw new UserError('It will come with the next sync', failure);
        });
    }

    private async runNow(prompted: Prompted): Promise<void> {
        const { store } = this.context;
        const { userId } = this.session;
        if (!userId) return void store.dispatch(signInWanted(prompted === 'asked'));
        const run = { userId, prompted };
        let failure: unknown = null;
        store.dispatch(syncChanged({ phase: 'pushing', counts: NO_COUNTS, failure: null }));
        try {
            // Pull even if the push failed for one of these reasons.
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
        await this.library.change((sql) => clearRefusals(sql, run.userId));
        this.count('toSend', await countUnsynced(database, run.userId, 'pending'));
        for (;;) {
            const batch = await this.library.change((sql) => this.nextBatch(sql, run.userId));
            if (batch === null) return;
            if (batch.length > 0) await this.send(run, batch);
        }
    }

    /** Null when nothing is left to push. */
    private async nextBatch(sql: RecordTransaction, userId: string): Promise<OutboxEntry[] | null> {
        const pushable = await findPushable(sql, userId, PUSH_MAX_WRITES);
        const batch: OutboxEntry[] = [];
        let sizeChars = 0;
        for (const summary of pushable) {
            // A write that had no answer goes again, unchanged, before any later edit of its record.
            const entry = (await readOutbox(sql, summary)) ?? (await this.enqueue(sql, summary));
            if (!entry) continue;
            sizeChars += entry.sizeChars;
            if (batch.length > 0 && sizeChars > BATCH_CHARS) break;
            batch.push(entry);
        }
        return pushable.length > 0 ? batch : null;
    }

    /** A damaged record is refused here, so that it never replaces the server's sound copy. */
    private async enqueue(sql: RecordTransaction, summary: Summary): Promise<OutboxEntry | null> {
        const item = await readItem(sql, summary);
        if (!item) {
            await saveRefusal(sql, summary, DAMAGED);
            this.count('refused', 1);
            return null;
        }
        const write_id = this.context.device.newId();
        return addToOutbox(sql, summary, {
            ...item,
            write_id,
            base_version: summary.server_version,
        });
    }

    private async send(run: Run, batch: OutboxEntry[]): Promise<void> {
        const writes = batch.map(({ write }) => write);
        let results: WriteResult[];
        try {
            results = await this.call(run, (token) => this.context.device.api.push(token, writes));
        } catch (error) {
            if (!isApiError(error, 'too_large', 'invalid')) throw error;
            // One bad record must not hold up the rest, so halve the batch to isolate it.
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
                await applyWriteResult(sql, run.userId, sent, results[index]!);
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
            const applyPage = async (sql: RecordTransaction) => {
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
