import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { type Cancel, onAbort } from '../ports/Clock';
import { accountSlice } from '../reducer/account.reducer';
import { deviceSlice } from '../reducer/device.reducer';
import { draftSlice } from '../reducer/draft.reducer';
import { installsSlice } from '../reducer/installs.reducer';
import { librarySlice } from '../reducer/library.reducer';
import { mapSlice } from '../reducer/map.reducer';
import { noticeSlice } from '../reducer/notice.reducer';
import { positionSlice } from '../reducer/position.reducer';
import { recordingSlice } from '../reducer/recording.reducer';
import { settingsSlice } from '../reducer/settings.reducer';
import { shopSlice } from '../reducer/shop.reducer';
import { syncSlice } from '../reducer/sync.reducer';

const reducer = combineSlices(
    accountSlice,
    deviceSlice,
    draftSlice,
    installsSlice,
    librarySlice,
    mapSlice,
    noticeSlice,
    positionSlice,
    recordingSlice,
    settingsSlice,
    shopSlice,
    syncSlice,
);

export function createStore() {
    return configureStore({
        reducer,
        // Both checks walk the whole state on every action, and the catalogue alone is megabytes.
        middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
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
    const cancel = store.subscribe(() => {
        const value = select(store.getState());
        if (value === last) return;
        last = value;
        listener(value);
    });
    if (signal) onAbort(signal, cancel);
    return cancel;
}
