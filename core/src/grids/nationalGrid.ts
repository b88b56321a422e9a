import OsGridRef, { LatLon } from 'geodesy/osgridref.js';
import type { Position } from '../geo/position';
import { inGreatBritain } from './greatBritain';
import { type GridPoint, placeInSquare, readFigures, readMetres } from './squares';

export type GridFigures = 6 | 8 | 10;

export const GRID_EXTENT: GridPoint = { easting: 700_000, northing: 1_300_000 };
const LETTERED_SIDE_M = 100_000;

/** Each 100 km square's corner, by its letters. OsGridRef.parse refuses OV, on the Yorkshire shore. */
const CORNERS = new Map<string, GridPoint>();
for (let easting = 0; easting < GRID_EXTENT.easting; easting += LETTERED_SIDE_M) {
    for (let northing = 0; northing < GRID_EXTENT.northing; northing += LETTERED_SIDE_M) {
        const corner = new OsGridRef(easting, northing);
        CORNERS.set(corner.toString().slice(0, 2), corner);
    }
}

export function projectNationalGrid({ lat, lon }: Position): OsGridRef {
    return new LatLon(lat, lon).toOsGrid();
}

export function fromNationalGrid({ easting, northing }: GridPoint): Position {
    const { lat, lon } = new OsGridRef(easting, northing).toLatLon();
    return { lat, lon };
}

/** 'NY 21640 06741': the square that holds the place, so truncated. Null outside Great Britain. */
export function toNationalGrid(at: Position, figures: GridFigures): string | null {
    return inGreatBritain(at) ? projectNationalGrid(at).toString(figures) : null;
}

/** Reads tidied text such as 'NY 216 067'. */
export function parseLetteredGrid(text: string): Position | null {
    const [, letters = '', figures = ''] = /^([A-Z] ?[A-Z])([\d ,.-]+)$/.exec(text) ?? [];
    const corner = CORNERS.get(letters.replace(' ', ''));
    const within = readFigures(figures);
    if (!corner || !within) return null;
    const square = {
        easting: corner.easting + within.easting,
        northing: corner.northing + within.northing,
        sideM: within.sideM,
    };
    return placeInSquare(square, fromNationalGrid, inGreatBritain);
}

/** Reads tidied text such as '321640, 506741'. Numbers that miss Great Britain are another grid's. */
export function parseNumericGrid(text: string): Position | null {
    const square = readMetres(text);
    if (!square) return null;
    if (square.easting >= GRID_EXTENT.easting || square.northing >= GRID_EXTENT.northing) {
        return null;
    }
    const at = placeInSquare(square, fromNationalGrid, inGreatBritain);
    return inGreatBritain(at) ? at : null;
}

/** Puts before figures such as '216 067' the letters that bring them nearest to a place. */
export function withNearestLetters(figures: string, near: Position): string | null {
    const within = readFigures(figures);
    if (!within || !inGreatBritain(near)) return null;
    const { easting, northing } = projectNationalGrid(near);
    const isNearest = ([, corner]: [string, GridPoint]) =>
        Math.abs(corner.easting + within.easting - easting) <= LETTERED_SIDE_M / 2 &&
        Math.abs(corner.northing + within.northing - northing) <= LETTERED_SIDE_M / 2;
    const letters = [...CORNERS].find(isNearest)?.[0];
    return letters ? `${letters} ${figures}` : null;
}
