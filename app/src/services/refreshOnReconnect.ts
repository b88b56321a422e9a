import { selectSignedIn, selectUserId } from '../reducer/account.reducer';
import { watch } from '../store/store';
import type { BuiltServices } from './createServices';
import { measureFreeBytes } from './maps/space';

/** Catches up with the server now, and whenever there is a new chance of reaching it. */
export async function refreshOnReconnect(
    services: BuiltServices,
    signal: AbortSignal,
): Promise<void> {
    const { store, reportFailure, account, catalogue, entitlements, purchases } = services;
    const refresh = () => {
        if (!store.getState().device.inForeground) return;
        const refreshes = [
            account.refresh(),
            catalogue.refresh(),
            entitlements.refresh('unasked'),
            purchases.resume(),
            measureFreeBytes(services),
        ];
        refreshes.forEach(reportFailure);
    };

    purchases.start(signal);
    watch(store, selectUserId, () => reportFailure(entitlements.load()), signal);
    watch(store, (state) => selectSignedIn(state) && selectUserId(state), refresh, signal);
    watch(store, (state) => state.device.connection, refresh, signal);
    watch(store, (state) => state.device.inForeground, refresh, signal);
    // Here and not at launch, since validating a whole country's sheets would hold up the map.
    await entitlements.load().finally(refresh);
}
