import { contours } from 'd3-contour';
import { type Line, multiples } from '../geometry/plane';
import type { HeightGrid } from './HeightGrid';

export interface Contour {
    heightM: number;
    /** Closed: where the ground runs off the grid, they follow its edge. */
    rings: Line[];
}

/** The rings round every post whose value is at least `level`. */
function ringsAbove(heights: HeightGrid, level: number, values = heights.values): Line[] {
    const { coordinates } = contours()
        .size([heights.columns, heights.rows])
        .contour(values as unknown as number[], level);
    // d3 puts each value in the middle of a unit square.
    return coordinates
        .flat()
        .map((ring) => ring.map(([column, row]) => heights.pointOf(column! - 0.5, row! - 0.5)));
}

export function ringsBelow(heights: HeightGrid, heightM: number): Line[] {
    return ringsAbove(
        heights,
        -heightM,
        heights.values.map((value) => -value),
    );
}

export function contoursOf(heights: HeightGrid, intervalM: number): Contour[] {
    let lowestM = Infinity;
    let highestM = 0;
    for (const heightM of heights.values) {
        if (heightM < lowestM) lowestM = heightM;
        if (heightM > highestM) highestM = heightM;
    }
    return multiples(intervalM, Math.max(intervalM, lowestM), highestM).map((heightM) => ({
        heightM,
        rings: ringsAbove(heights, heightM),
    }));
}
