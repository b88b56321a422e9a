import { createSelector } from '@reduxjs/toolkit';
import { selectSignedIn, selectUserId } from '../reducer/account.reducer';
import { deviceChanged } from '../reducer/device.reducer';
import { persistPreferences } from '../store/preferences';
import { type State, watch } from '../store/store';
import { reportFailure } from './Context';
import type { Services } from './createServices';
import { STAGING_FOLDER } from './maps/folders';
import { measureFreeBytes } from './maps/space';
import { feedRecorder } from './walking/feedRecorder';

/** iOS soon suspends an app whose screen is off, and its downloads with it. */
const selectStayAwake = createSelector(
    [(state: State) => state.settings.keep_awake, (state: State) => state.installs.maps],
    (chosen, maps) => chosen || Object.values(maps).some((map) => map.state === 'downloading'),
);

async function followDevice({ device, store }: Services): Promise<void> {
    device.network.watch((connection) => store.dispatch(deviceChanged({ connection })));
    device.watchForeground((inForeground) => store.dispatch(deviceChanged({ inForeground })));
    watch(store, selectStayAwake, device.keepAwake);
    store.dispatch(deviceChanged({ connection: await device.network.current() }));
}

/** Catches up with the server now, and whenever there is a new chance of reaching it. */
function refreshOnReconnect(services: Services): void {
    const { store, account, catalogue, entitlements, purchases, myMaps } = services;
    const catchUp = () => {
        if (!store.getState().device.inForeground) return;
        const refreshes = [
            account.refresh(),
            catalogue.refresh(),
            entitlements.refresh('unasked'),
            purchases.resume(),
            myMaps.retryInterrupted(),
            measureFreeBytes(services),
        ];
        reportFailure(store, Promise.all(refreshes));
    };
    watch(store, selectUserId, () => reportFailure(store, entitlements.load()));
    watch(store, (state) => selectSignedIn(state) && selectUserId(state), catchUp);
    watch(store, (state) => state.device.connection, catchUp);
    watch(store, (state) => state.device.inForeground, catchUp);
    watch(
        store,
        (state) => state.shop.owned,
        () => reportFailure(store, myMaps.retryInterrupted()),
    );
    catchUp();
}

async function start(services: Services) {
    const { device, store, session, entitlements, partRecords, basicMap, myMaps } = services;
    const [maybeUnflushed] = await Promise.all([
        partRecords.maybeUnflushedProducts(),
        session.load().then(() => entitlements.load()),
        followDevice(services),
        persistPreferences(store, device.preferences),
        device.files.remove(STAGING_FOLDER).then(() => basicMap.writeBackdrop()),
    ]);
    await Promise.all([basicMap.load(maybeUnflushed), myMaps.load(maybeUnflushed)]);

    const mapUpkeep = Promise.all([myMaps.recover(maybeUnflushed), basicMap.unpack()])
        .then(() => partRecords.markFlushed())
        .then(() => myMaps.reconcile());
    const upkeep = Promise.all([
        services.location.start(),
        services.drafts.start(),
        services.routeSync.start(),
        feedRecorder(services, services.recorder),
        mapUpkeep,
    ]);
    reportFailure(store, upkeep);
    services.downloadQueue.start();
    refreshOnReconnect(services);
    return { upkeep };
}

/** Android can rebuild the screen while the process, and a download in it, lives on. */
const launches = new WeakMap<Services, ReturnType<typeof start>>();

/**
 * Resolves as soon as the map can be shown, having waited on neither the network nor any tile.
 * `upkeep` is the checking and unpacking that go on behind it.
 */
export function launch(services: Services): Promise<{ upkeep: Promise<unknown> }> {
    const launching = launches.get(services) ?? start(services);
    launches.set(services, launching);
    launching.catch(() => launches.delete(services));
    return launching;
}
