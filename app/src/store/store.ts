import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { type Cancel, onAbort } from '../ports/Clock';
import { accountSlice } from '../reducer/account.reducer';
import { deviceSlice } from '../reducer/device.reducer';
import { draftSlice } from '../reducer/draft.reducer';
import { followingSlice } from '../reducer/following.reducer';
import { importSlice } from '../reducer/import.reducer';
import { installsSlice } from '../reducer/installs.reducer';
import { mapSlice } from '../reducer/map.reducer';
import { noticeSlice } from '../reducer/notice.reducer';
import { positionSlice } from '../reducer/position.reducer';
import { recordingSlice } from '../reducer/recording.reducer';
import { settingsSlice } from '../reducer/settings.reducer';
import { shopSlice } from '../reducer/shop.reducer';
import { syncSlice } from '../reducer/sync.reducer';
import { queries } from './queries';

const reducer = combineSlices(
    accountSlice,
    deviceSlice,
    draftSlice,
    followingSlice,
    importSlice,
    installsSlice,
    mapSlice,
    noticeSlice,
    positionSlice,
    queries,
    recordingSlice,
    settingsSlice,
    shopSlice,
    syncSlice,
);

/** Queries read through the services, which are built after the store. */
export function createStore(getServices?: () => unknown) {
    return configureStore({
        reducer,
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: getServices },
                // Both walk the whole state on every action, and the catalogue alone is megabytes.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(queries.middleware),
        // By default a query's result waits for an animation frame before it is shown.
        enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    });
}

export type State = ReturnType<typeof reducer>;
export type ReduxStore = ReturnType<typeof createStore>;

/** Calls back whenever the selected value changes, until it is cancelled or `signal` aborts. */
export function watch<Value>(
    store: ReduxStore,
    select: (state: State) => Value,
    listener: (value: Value) => void,
    signal?: AbortSignal,
): Cancel {
    let last = select(store.getState());
    let isCancelled = false;
    const unsubscribe = store.subscribe(() => {
        // Redux still calls a listener that was removed during the same dispatch.
        if (isCancelled) return;
        const value = select(store.getState());
        if (value === last) return;
        last = value;
        listener(value);
    });
    function cancel() {
        isCancelled = true;
        unsubscribe();
    }
    if (signal) onAbort(signal, cancel);
    return cancel;
}
