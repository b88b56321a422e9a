import { type Cancel, onAbort } from '../../../app/src/ports/Clock';
import { selectSignedIn } from '../../../app/src/reducer/account.reducer';
import type { Services } from '../../../app/src/services/createServices';
import { findPushable } from '../../../app/src/storage/syncTables';
import { type State, watch } from '../../../app/src/store/store';

/** Long enough for a burst of edits to share one sync. */
export const SYNC_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 300_000;

const selectCanSync = (state: State) =>
    selectSignedIn(state) && state.device.connection !== 'offline';

/**
 * Syncs at launch, on reconnecting and soon after an edit, and waits twice as long after each
 * failure. A refused record is no failure, so it goes again only with some later sync. Gives a
 * function that asks for one.
 */
export function syncAutomatically(services: Services, signal: AbortSignal): () => void {
    const { store, device, database, session, routeSync, reportFailure } = services;
    let failures = 0;
    let cancelTimer: Cancel | undefined;

    async function sync() {
        cancelTimer = undefined;
        if (!selectCanSync(store.getState())) return;
        await routeSync.run('unasked');
        failures = store.getState().sync.failure ? failures + 1 : 0;
        if (failures > 0) schedule();
    }
    function schedule() {
        const delayMs = Math.min(SYNC_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
        if (!signal.aborted) cancelTimer ??= device.clock.after(delayMs, sync);
    }
    function stopBackingOff() {
        cancelTimer?.();
        [cancelTimer, failures] = [undefined, 0];
    }
    function scheduleAfresh() {
        stopBackingOff();
        schedule();
    }
    // A sync changes records too, so an edit made during one is looked for once it has ended.
    async function scheduleIfEdited() {
        const { userId } = session;
        const { phase, failure } = store.getState().sync;
        if (!userId || phase !== 'idle') return;
        // The user's own Route Sync has shown that the fault is over.
        if (!failure && failures > 0) stopBackingOff();
        if ((await findPushable(database, userId, 1)).length > 0) schedule();
    }
    const onChange = () => reportFailure(scheduleIfEdited());

    watch(store, selectCanSync, scheduleAfresh, signal);
    watch(store, (state) => state.sync.phase, onChange, signal);
    watch(store, (state) => state.sync.libraryWrites, onChange, signal);
    onAbort(signal, () => cancelTimer?.());
    return schedule;
}
