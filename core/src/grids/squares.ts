import type { Position } from '../geo/position';

/** Metres from a grid's origin. */
export interface GridPoint {
    easting: number;
    northing: number;
}

/** What a reference names: a square, by its south-west corner. */
export interface Square extends GridPoint {
    sideM: number;
}

const FIGURES_TO_THE_METRE = 5;

/** Reads the figures that follow a 100 km square's letters: '216 067' or '216067'. */
export function readFigures(text: string): Square | null {
    const groups = text.match(/\d+/g) ?? [];
    const figures = groups.join('');
    const half = figures.length / 2;
    if (!Number.isInteger(half) || half < 1 || half > FIGURES_TO_THE_METRE) return null;

    // '2164 06' has lost figures, and halving it afresh would name a place miles away.
    const breaksAtHalf = groups.some((_, count) => groups.slice(0, count).join('').length === half);
    if (groups.length > 1 && !breaksAtHalf) return null;

    const sideM = 10 ** (FIGURES_TO_THE_METRE - half);
    return {
        easting: Number(figures.slice(0, half)) * sideM,
        northing: Number(figures.slice(half)) * sideM,
        sideM,
    };
}

/** More than is lost on the way to degrees and back, which would turn 21650 into 21649. */
const MARGIN_M = 0.01;

/**
 * A square's centre. Where the grid's edge cuts the centre off, it is a corner that is still on the
 * grid, so that the place reads back as the reference that named it.
 */
export function placeInSquare(
    { easting, northing, sideM }: Square,
    toPosition: (point: GridPoint) => Position,
    onGrid: (at: Position) => boolean,
): Position {
    const inside = (eastM: number, northM: number) =>
        toPosition({ easting: easting + eastM, northing: northing + northM });
    const centre = inside(sideM / 2 + MARGIN_M, sideM / 2 + MARGIN_M);
    if (onGrid(centre)) return centre;
    const edgesM = [MARGIN_M, sideM - MARGIN_M];
    const corners = edgesM.flatMap((eastM) => edgesM.map((northM) => inside(eastM, northM)));
    return corners.find(onGrid) ?? centre;
}

const METRES = String.raw`(\d{5,7}(?:\.\d+)?)(?: ?M)?`;
const METRE_PAIRS = [
    new RegExp(`^(?:[EX] ?)?${METRES}(?: ?E,? ?|, ?| )(?:[NY] ?)?${METRES}(?: ?N)?$`),
    /^(\d{6})(\d{6,7})$/,
];

/** Reads a whole easting and northing: '321640, 506741', 'E 321640 N 506741', '321640mE 506741mN'. */
export function readMetres(text: string): Square | null {
    for (const form of METRE_PAIRS) {
        const [, easting, northing] = form.exec(text) ?? [];
        if (easting && northing) {
            return { easting: parseInt(easting, 10), northing: parseInt(northing, 10), sideM: 1 };
        }
    }
    return null;
}
