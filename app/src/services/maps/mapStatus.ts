import { createSelector } from '@reduxjs/toolkit';
import { selectSignedIn } from '../../reducer/account.reducer';
import type { InstalledMap } from '../../storage/installedMaps';
import type { State } from '../../store/store';

/** Why a queued download may not run now. */
export type WaitReason = 'paused' | 'signed_out' | 'offline' | 'wifi' | 'mobile_data';

export type MapStatus =
    | WaitReason
    | 'not_installed'
    | 'queued'
    | 'downloading'
    | 'importing'
    | 'updating'
    | 'repairing'
    | 'checking'
    | 'deleting'
    | 'installed'
    | 'outdated'
    | 'import_stopped'
    | 'failed';

export function isUnderWay({ state }: InstalledMap): boolean {
    return state === 'queued' || state === 'downloading';
}

/** Where a download that ends unfinished leaves a map. An old edition is still a complete one. */
export function stoppedState(map: InstalledMap): InstalledMap['state'] {
    if (map.version === 0 || map.damaged) return 'failed';
    return map.wanted_version > map.version ? 'outdated' : 'installed';
}

export const selectConditions = createSelector(
    [
        selectSignedIn,
        (state: State) => state.device.connection,
        (state: State) => state.settings.wifi_only,
    ],
    (signedIn, connection, wifiOnly) => ({ signedIn, connection, wifiOnly }),
);

export function waitReasonOf(
    map: InstalledMap,
    conditions: ReturnType<typeof selectConditions>,
): WaitReason | null {
    const { signedIn, connection, wifiOnly } = conditions;
    if (map.paused) return 'paused';
    if (!signedIn) return 'signed_out';
    if (connection === 'wifi') return null;
    if (connection === 'offline') return 'offline';
    if (wifiOnly) return 'wifi';
    return map.mobile_data_agreed ? null : 'mobile_data';
}

function activityOf(map: InstalledMap): MapStatus {
    if (map.source === 'sideload') return 'importing';
    if (map.version === 0) return 'downloading';
    return map.damaged ? 'repairing' : 'updating';
}

export function selectMapStatus(state: State, productId: string): MapStatus {
    const map = state.installs.maps[productId];
    if (!map) return 'not_installed';
    if (state.installs.checking[productId]) return 'checking';
    switch (map.state) {
        case 'queued':
            // The first in the queue is about to start. Calling it queued would only flicker.
            return (
                waitReasonOf(map, selectConditions(state)) ??
                (map === selectUnderWay(state)[0] ? activityOf(map) : 'queued')
            );
        case 'downloading':
            return activityOf(map);
        case 'installed':
            return (state.shop.owned[productId]?.version ?? 0) > map.version
                ? 'outdated'
                : 'installed';
        case 'failed':
            return map.problem === 'import_stopped' ? map.problem : 'failed';
        default:
            return map.state;
    }
}

/** Whether starting a download now would spend mobile data, which needs the user's agreement. */
export function selectWouldUseMobileData({ device, settings }: State): boolean {
    return device.connection === 'mobile' && !settings.wifi_only;
}

/** The queue, in order. The latest request is first, or one sheet could wait behind a country. */
export const selectUnderWay = createSelector([(state: State) => state.installs.maps], (maps) => {
    const place = (map: InstalledMap) => (map.state === 'downloading' ? 0 : 1 + Number(map.paused));
    return Object.values(maps)
        .filter(isUnderWay)
        .sort((a, b) => place(a) - place(b) || b.queued_at_ms - a.queued_at_ms);
});

/** The queue, and then whatever has failed. */
export const selectUnfinished = createSelector(
    [selectUnderWay, (state: State) => state.installs.maps],
    (underWay, maps) => [
        ...underWay,
        ...Object.values(maps).filter((map) => map.state === 'failed'),
    ],
);

/** All that a walker should not yet count on: what is being checked, and what is unfinished. */
export const selectNotReady = createSelector(
    [
        selectUnfinished,
        (state: State) => state.installs.checking,
        (state: State) => state.installs.maps,
    ],
    (unfinished, checking, maps) => [
        ...Object.keys(checking).flatMap((id) => (checking[id] && maps[id]) || []),
        ...unfinished.filter((map) => !checking[map.product_id]),
    ],
);
