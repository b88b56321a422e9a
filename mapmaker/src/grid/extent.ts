import type { Outline, Scale } from '@hachure/core';
import { polygon as clipRing } from 'lineclip';
import { multiples } from '../geometry/plane';
import { InputError } from '../InputError';
import { type GridName, gridNamed, type GridPoint, parseSquare } from './Grid';

export const SQUARE_M = 10_000;
export const SHEET_SIDE_M: Record<Scale, number> = { 25000: SQUARE_M, 50000: 2 * SQUARE_M };

/** A rectangle of whole 10 km squares. */
export interface Extent {
    grid: GridName;
    westM: number;
    southM: number;
    eastM: number;
    northM: number;
}

/** Reads one square (NY20), or two at opposite corners (NY10:NY21). */
export function parseExtent(text: string): Extent {
    const [first, second = first, ...extra] = text.split(':').map(parseSquare);
    if (!first || second?.grid !== first.grid || extra.length > 0) {
        throw new InputError(`"${text}" must be two squares of the same grid or UTM zone.`);
    }
    return {
        grid: first.grid,
        westM: Math.min(first.corner[0], second.corner[0]),
        southM: Math.min(first.corner[1], second.corner[1]),
        eastM: Math.max(first.corner[0], second.corner[0]) + SQUARE_M,
        northM: Math.max(first.corner[1], second.corner[1]) + SQUARE_M,
    };
}

/**
 * The squares of one fixed lattice that an extent touches. Columns count from 10 km east, which
 * centres a 20 km column on the grid's central meridian.
 */
export function squaresIn(extent: Extent, sideM: number): Extent[] {
    const starts = (fromM: number, toM: number, originM: number) =>
        multiples(sideM, fromM - originM - sideM + 1, toM - originM - 1).map((m) => m + originM);
    return starts(extent.southM, extent.northM, 0)
        .flatMap((southM) =>
            starts(extent.westM, extent.eastM, SQUARE_M).map((westM) => ({
                grid: extent.grid,
                westM,
                southM,
                eastM: westM + sideM,
                northM: southM + sideM,
            })),
        )
        .filter((square) => outlineOf(square).length > 2);
}

/** Has a point at every 10 km corner, so that neighbours of any size share their edge exactly. */
export function outlineOf({ grid: name, westM, southM, eastM, northM }: Extent): Outline {
    const grid = gridNamed(name);
    const across = multiples(SQUARE_M, 0, eastM - westM - 1);
    const up = multiples(SQUARE_M, 0, northM - southM - 1);
    const ring = [
        ...across.map((m): GridPoint => [westM + m, southM]),
        ...up.map((m): GridPoint => [eastM, southM + m]),
        ...across.map((m): GridPoint => [eastM - m, northM]),
        ...up.map((m): GridPoint => [westM, northM - m]),
    ].map(grid.toLonLat);
    const [west, east] = grid.lonRange;
    return clipRing(ring, [west, -90, east, 90]).map(([lon, lat]) => [
        roundedDeg(lon),
        roundedDeg(lat),
    ]);
}

/** To about 10 cm. */
export function roundedDeg(degrees: number): number {
    return Number(degrees.toFixed(6));
}

/** An extent goes by the name of its south-west square. */
export function codeOf({ grid, westM, southM }: Extent): string {
    // The first 20 km column begins west of the grid's origin.
    return gridNamed(grid).squareCode([Math.max(0, westM), southM]);
}

export function productIdOf(extent: Extent, scale: Scale): string {
    const { country } = gridNamed(extent.grid);
    return `${country}.${scale / 1000}k.${codeOf(extent).replace(' ', '')}`.toLowerCase();
}
