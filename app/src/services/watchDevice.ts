import { createSelector } from '@reduxjs/toolkit';
import { onAbort } from '../ports/Clock';
import { deviceChanged } from '../reducer/device.reducer';
import { type State, watch } from '../store/store';
import type { Context } from './Context';
import { setUiVisible } from '../concurrency/yieldToUi';

/** iOS soon suspends an app whose screen is off, and its downloads with it. */
const selectWantsScreenOn = createSelector(
    [(state: State) => state.settings.keep_awake, (state: State) => state.installs.maps],
    (chosen, maps) => chosen || Object.values(maps).some((map) => map.state === 'downloading'),
);

/** Android ties it to one window, and may open another, so it is asked for at each return. */
const selectStayAwake = (state: State) => state.device.inForeground && selectWantsScreenOn(state);

/** Tells redux of the network and of whether the app is in view, and keeps the screen on. */
export async function watchDevice(context: Context, signal: AbortSignal): Promise<void> {
    const { device, store, reportFailure } = context;
    const show = (changes: Partial<State['device']>) => store.dispatch(deviceChanged(changes));
    const readConnection = async () => show({ connection: await device.network.current() });
    const cancels = [
        device.network.watch((connection) => show({ connection })),
        device.watchForeground((inForeground) => show({ inForeground })),
        watch(store, (state) => state.device.inForeground, setUiVisible),
        watch(store, selectStayAwake, device.keepAwake),
        // Android tells a hidden app that there is no network, and sends no event on its return.
        watch(
            store,
            (state) => state.device.inForeground,
            (inForeground) => inForeground && reportFailure(readConnection()),
        ),
    ];
    for (const cancel of cancels) onAbort(signal, cancel);
    device.keepAwake(selectStayAwake(store.getState()));
    await readConnection();
}
