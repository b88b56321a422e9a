import { METRES_PER_DEG, type Position, RADIANS_PER_DEG } from '../geo/position';
import { eachPoint, POINTS_PER_STEP, runSteps, type Steps } from '../steps';

/** A point this near the simplified line adds nothing to it. */
const ON_LINE_M = 0.01;
/** Measuring a point against a leg is only arithmetic, so a step can take many more. */
const MEASURED_PER_STEP = 20 * POINTS_PER_STEP;

/** A line in metres, on a plane. */
interface FlatLine {
    xs: Float64Array;
    ys: Float64Array;
}

/** The points between two that are kept, and the one that strays farthest from their leg. */
interface Stretch {
    first: number;
    last: number;
    farthest: number;
    strayM: number;
}

/**
 * At most `maxPoints` of a line's own points, always with its two ends. This is Douglas–Peucker
 * taken worst stretch first, so that it can stop at a count instead of a tolerance.
 */
export function simplifyTo<Point extends Position>(
    points: readonly Point[],
    maxPoints: number,
): Point[] {
    return runSteps(simplifySteps(points, maxPoints));
}

export function* simplifySteps<Point extends Position>(
    points: readonly Point[],
    maxPoints: number,
): Steps<Point[]> {
    if (points.length <= Math.max(2, maxPoints)) return [...points];
    const line = yield* flatten(points);
    const kept = [0, points.length - 1];
    const worstLast: Stretch[] = [];
    const consider = (first: number, last: number) => {
        const stretch = measure(line, first, last);
        if (stretch.strayM > ON_LINE_M) worstLast.splice(rankOf(stretch, worstLast), 0, stretch);
    };

    consider(0, points.length - 1);
    let measured = points.length;
    while (kept.length < maxPoints && worstLast.length > 0) {
        if (measured > MEASURED_PER_STEP) {
            yield;
            measured = 0;
        }
        const { first, farthest, last } = worstLast.pop()!;
        kept.push(farthest);
        consider(first, farthest);
        consider(farthest, last);
        measured += last - first;
    }
    return kept.sort((a, b) => a - b).map((index) => points[index]!);
}

function* flatten(points: readonly Position[]): Steps<FlatLine> {
    const middle = points[points.length >> 1]!;
    const metresPerDegEast = METRES_PER_DEG * Math.cos(middle.lat * RADIANS_PER_DEG);
    const xs = new Float64Array(points.length);
    const ys = new Float64Array(points.length);
    let index = 0;
    yield* eachPoint([points], ({ lat, lon }) => {
        xs[index] = lon * metresPerDegEast;
        ys[index++] = lat * METRES_PER_DEG;
    });
    return { xs, ys };
}

function measure({ xs, ys }: FlatLine, first: number, last: number): Stretch {
    const startX = xs[first]!;
    const startY = ys[first]!;
    const legX = xs[last]! - startX;
    const legY = ys[last]! - startY;
    const legM2 = legX * legX + legY * legY || 1; // A circular walk's first leg has no length.
    let farthest = first;
    let worstM2 = 0;
    for (let index = first + 1; index < last; index++) {
        let x = xs[index]! - startX;
        let y = ys[index]! - startY;
        // Stopping at the leg's ends is what keeps the turn of an out-and-back.
        const along = (x * legX + y * legY) / legM2;
        const share = along < 0 ? 0 : along > 1 ? 1 : along;
        x -= legX * share;
        y -= legY * share;
        const strayM2 = x * x + y * y;
        if (strayM2 > worstM2) {
            worstM2 = strayM2;
            farthest = index;
        }
    }
    return { first, last, farthest, strayM: Math.sqrt(worstM2) };
}

function rankOf({ strayM }: Stretch, worstLast: Stretch[]): number {
    let low = 0;
    let high = worstLast.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (worstLast[middle]!.strayM < strayM) low = middle + 1;
        else high = middle;
    }
    return low;
}
