import {
    bboxesMeet,
    bboxOf,
    outlineOf,
    type Position,
    type Sheet,
    type Stretch,
    stretchesOf,
} from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import type { Library } from '../library/Library';
import { covers, type Footprint } from '../maps/covers';

const STEP_M = 50;
const SAMPLES_MAX = 2000;
const ROUTES_NAMED = 5;

export const totalM = (stretches: Stretch[]) =>
    stretches.reduce((sum, { lengthM }) => sum + lengthM, 0);

/** Sheets that can be relied on in full. The list keeps its identity while a download progresses. */
export const selectCompleteSheets = createSelector(
    [(state: State) => state.installs.maps],
    (maps) =>
        Object.values(maps)
            .filter((map) => map.version > 0 && !map.damaged)
            .map((map) => map.sheet),
    {
        memoizeOptions: {
            resultEqualityCheck: (a: Sheet[], b: Sheet[]) =>
                a.length === b.length && a.every((sheet, index) => sheet === b[index]),
        },
    },
);

export function sheetsNear<Item extends Footprint>(points: Position[], sheets: Item[]): Item[] {
    const bbox = bboxOf(outlineOf(points));
    return sheets.filter((sheet) => bboxesMeet(sheet.bbox, bbox));
}

export function uncovered(points: Position[], sheets: Footprint[]): Stretch[] {
    const near = sheetsNear(points, sheets);
    return [...stretchesOf(points, STEP_M, SAMPLES_MAX)].filter(
        (stretch) => !near.some((sheet) => covers(sheet, stretch)),
    );
}

/** The few routes that a sheet would do most for, those that it would complete first. */
export async function routesServedBy(sheet: Sheet, installed: Sheet[], library: Library) {
    const served = [];
    for (const { id, name } of await library.routesNear(sheet.bbox)) {
        const item = (await library.open(id))?.item;
        const gaps = item?.kind === 'route' ? uncovered(item.record.points, installed) : [];
        const coveredM = totalM(gaps.filter((gap) => covers(sheet, gap)));
        if (coveredM > 0) served.push({ id, name, coveredM, missingM: totalM(gaps) });
    }
    return served
        .sort((a, b) => b.coveredM / b.missingM - a.coveredM / a.missingM)
        .slice(0, ROUTES_NAMED);
}
