import { distanceM } from '@hachure/core';
import { type Cancel, onAbort } from '../../ports/Clock';
import { libraryQueries } from '../../queries/library.queries';
import { selectUserId } from '../../reducer/account.reducer';
import { targetChosen } from '../../reducer/map.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { selectFreshFix } from '../../reducer/position.reducer';
import { type ReduxStore, type State, watch } from '../../store/store';
import type { Context } from '../Context';

const ARRIVAL_M = 20;
const ARRIVAL_MAX_ERROR_M = 30;

const selectWaypointId = (state: State) => state.map.saved.target?.waypointId;

/** Keeps the target of "Go to" the same as its waypoint, and clears it on arrival. */
export function runGoTo({ store }: Context, signal: AbortSignal): void {
    let stopWatching: Cancel | undefined;

    function rewatch() {
        const id = selectWaypointId(store.getState());
        stopWatching?.();
        stopWatching = id ? watchWaypoint(store, id) : undefined;
    }
    function checkArrival() {
        const fix = selectFreshFix(store.getState());
        const { target } = store.getState().map.saved;
        if (!target || !fix || fix.acc_m > ARRIVAL_MAX_ERROR_M) return;
        if (distanceM(fix, target.at) > ARRIVAL_M) return;
        store.dispatch(targetChosen(null));
        store.dispatch(noticeShown(`You have reached ${target.name}.`));
    }

    watch(store, selectWaypointId, rewatch, signal);
    // A change of account empties the query cache, and its subscriptions with it.
    watch(store, selectUserId, rewatch, signal);
    watch(store, selectFreshFix, checkArrival, signal);
    onAbort(signal, () => stopWatching?.());
    rewatch();
}

function watchWaypoint(store: ReduxStore, waypointId: string): Cancel {
    const { initiate, select } = libraryQueries.endpoints.summary;
    const selectQuery = select(waypointId);
    const subscription = store.dispatch(initiate(waypointId));
    const cancel = watch(
        store,
        (state) => selectQuery(state).data,
        (waypoint) => {
            if (waypoint === null || waypoint?.deleted) store.dispatch(targetChosen(null));
            else if (waypoint?.kind === 'waypoint' && !waypoint.damaged) {
                const { name, lat, lon } = waypoint;
                store.dispatch(targetChosen({ name, at: { lat, lon }, waypointId }));
            }
        },
    );
    return () => {
        cancel();
        subscription.unsubscribe();
    };
}
