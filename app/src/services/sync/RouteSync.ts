import { isApiError, SilenceError } from '../../ports/Api';
import { onAbort } from '../../ports/Clock';
import { selectUserId, signInWanted } from '../../reducer/account.reducer';
import { NO_COUNTS, syncChanged } from '../../reducer/sync.reducer';
import { createMutex } from '../../concurrency/mutex';
import { markNewerAsPending } from '../../storage/serverVersions';
import { SyncCursors } from '../../storage/SyncCursors';
import { watch } from '../../store/store';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Library } from '../library/Library';
import { type ConflictSide, forgetServerCopy, resolveConflict } from './merge';
import { pullChanges } from './pull';
import { pushPending } from './push';
import { Cancelled, SyncRun, type SyncServices } from './SyncRun';

const CANCELLED = 'The sync was cancelled before it finished.';
const NETWORK_CHANGED = 'The connection changed. Sync again to carry on.';

/** Pushes what is pending, then pulls what is new. It may be cut off anywhere and run again. */
export class RouteSync {
    private readonly mutex = createMutex();
    private readonly services: SyncServices;
    /** Shared by the run under way and any that wait behind it. */
    private cancellation = new AbortController();

    constructor(context: Context, session: Session, library: Library) {
        const cursors = new SyncCursors(context.database, context.device);
        this.services = { ...context, session, library, cursors };
    }

    async start(signal: AbortSignal): Promise<void> {
        const { store, reportFailure } = this.services;
        const onUserChanged = () => {
            this.cancel();
            store.dispatch(syncChanged({ counts: NO_COUNTS, failure: null }));
            reportFailure(this.showLastRun());
        };
        const onNetworkChanged = () => this.cancel(NETWORK_CHANGED);
        watch(store, selectUserId, onUserChanged, signal);
        watch(store, (state) => state.device.connection, onNetworkChanged, signal);
        onAbort(signal, () => this.cancel());
        await this.showLastRun();
    }

    /** Never throws: how it went is in the store. */
    run(prompted: Prompted): Promise<void> {
        const { signal } = this.cancellation;
        return this.mutex(() => this.runNow(prompted, signal));
    }

    cancel(failure = CANCELLED): void {
        const { store } = this.services;
        this.cancellation.abort();
        this.cancellation = new AbortController();
        if (store.getState().sync.phase !== 'idle') store.dispatch(syncChanged({ failure }));
    }

    async resolveConflict(id: string, kept: ConflictSide): Promise<void> {
        const { library } = this.services;
        await library.change(async (sql) => {
            const local = await library.summary(id, sql);
            if (local) await resolveConflict(sql, local, kept);
        });
    }

    /** Replaces a damaged record, or the damaged side of a conflict, with the server's copy. */
    fetchAgain(id: string): Promise<void> {
        const { cursors, library, session, store } = this.services;
        return this.mutex(async () => {
            await cursors.forget(session.userId);
            await library.change(async (sql) => {
                const local = await library.summary(id, sql);
                if (local) await forgetServerCopy(sql, local);
            });
            await this.runNow('asked', this.cancellation.signal);
            const { failure } = store.getState().sync;
            if (failure) throw new UserError('It will come with the next sync', failure);
        });
    }

    private async runNow(prompted: Prompted, signal: AbortSignal): Promise<void> {
        const { cursors, errorMessage, session, store } = this.services;
        const { userId } = session;
        if (signal.aborted) return;
        if (!userId) return void store.dispatch(signInWanted(prompted === 'asked'));
        store.dispatch(syncChanged({ phase: 'pushing', counts: NO_COUNTS, failure: null }));
        try {
            const cursor = await cursors.read(userId);
            const run = new SyncRun(this.services, userId, cursor, prompted, signal);
            await this.pushAndPull(run).catch(async (error) => {
                if (!isApiError(error, 'server_restored')) throw error;
                await this.rewind(run, error.fields.restored_to!);
                await this.pushAndPull(run);
            });
            await this.showLastRun();
        } catch (error) {
            if (!(error instanceof Cancelled))
                store.dispatch(syncChanged({ failure: errorMessage(error) }));
        }
        store.dispatch(syncChanged({ phase: 'idle' }));
    }

    private async pushAndPull(run: SyncRun): Promise<void> {
        // A server that cannot take a long track may still give changes, unless it has gone silent.
        const pushFailure = await pushPending(run).catch((error) =>
            isApiError(error, 'storage_full', 'server_error', 'unreachable') &&
            !(error instanceof SilenceError)
                ? error
                : Promise.reject(error),
        );
        this.services.store.dispatch(syncChanged({ phase: 'pulling' }));
        await pullChanges(run, pushFailure !== undefined);
        if (pushFailure) throw pushFailure;
    }

    /** The server is back at `version`, so all that is newer has to be sent again. */
    private async rewind(run: SyncRun, version: string): Promise<void> {
        const { library, store } = this.services;
        await library.change((sql) => markNewerAsPending(sql, run.userId, version));
        // An unfinished pull skipped records that were due on later pages, and may now be older.
        const { since } = run.cursor.unfinished ?? { since: run.cursor.last_pulled_at };
        await run.saveCursor({
            last_pulled_at: since && since > version ? version : since,
            unfinished: null,
        });
        store.dispatch(syncChanged({ phase: 'pushing', counts: NO_COUNTS }));
    }

    private async showLastRun(): Promise<void> {
        const { cursors, session, store } = this.services;
        const { synced_at_ms } = await cursors.read(session.userId);
        store.dispatch(syncChanged({ lastSyncedAtMs: synced_at_ms }));
    }
}
