import type { Collection, Sheet } from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import type { InstalledMap } from '../../storage/installedMaps';
import type { State } from '../../store/store';
import { selectSheetsOf } from '../shop/collections';
import { isUnderWay, selectUnfinished } from './mapStatus';

export const totalSizeBytes = (sheets: { size_bytes: number }[]) =>
    sheets.reduce((sum, { size_bytes }) => sum + size_bytes, 0);

/** A collection's sheets, grouped by their state on this device. */
export const selectCollectionSheets = createSelector(
    [
        selectSheetsOf,
        (state: State) => state.installs.maps,
        (state: State) => selectUnfinished(state),
    ],
    (sheets: Sheet[], maps, allUnfinished) => {
        const byId = new Map(sheets.map((sheet) => [sheet.id, sheet]));
        const onDevice = sheets.flatMap(({ id }) => maps[id] ?? []);
        const unfinished = allUnfinished.flatMap((map) => byId.get(map.product_id) ?? []);
        const usable = onDevice.filter(({ version, state }) => version > 0 && state !== 'deleting');
        return {
            onDevice,
            usable,
            absent: sheets.filter(({ id }) => !maps[id]),
            /** In the queue's order, with those that have failed last. */
            unfinished,
            outdated: usable
                .filter((map) => byId.get(map.product_id)!.version > map.version)
                .map((map) => byId.get(map.product_id)!),
        };
    },
);

const isFinished = (map: InstalledMap) => !isUnderWay(map) && map.state !== 'failed';

const selectTotals = createSelector([selectCollectionSheets], ({ onDevice }) => {
    const requested = onDevice.filter(({ state }) => state !== 'deleting');
    return {
        doneCount: requested.filter(isFinished).length,
        totalCount: requested.length,
        doneBytes: requested.reduce((sum, map) => sum + arrivedBytes(map), 0),
        totalBytes: totalSizeBytes(requested),
    };
});

function arrivedBytes(map: InstalledMap): number {
    if (isFinished(map)) return map.size_bytes;
    return map.version === 0 ? map.bytes_done : 0;
}

/** One figure for all of a collection's downloads. Null if it has none. */
export function selectCollectionProgress(state: State, collection: Collection) {
    const [first] = selectCollectionSheets(state, collection).unfinished;
    if (!first) return null;
    const totals = selectTotals(state, collection);
    const [map, live] = [state.installs.maps[first.id]!, state.installs.progress[first.id]];
    if (!live) return totals;
    const liveBytes = (map.size_bytes * live.doneBytes) / live.totalBytes;
    return { ...totals, doneBytes: totals.doneBytes - arrivedBytes(map) + liveBytes };
}
