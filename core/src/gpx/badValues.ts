// Finds positions and heights that do not fit their neighbours, in routes and recordings alike.
import { distanceM, METRES_PER_DEG, type Position } from '../geo/position';
import type { RoutePoint } from '../records';
import type { Steps } from '../steps';
import { legBetween, quantile, sampleLegs } from './legs';
import { changePoints, GLITCH_POINTS, pointsWhere, splitWhere } from './runs';

/** 1,800 m an hour. */
const CLIMB_M_PER_S = 0.5;

/** What a receiver writes when it has no fix. It is in the Atlantic. */
export const isNullIsland = ({ lat, lon }: Position) => lat === 0 && lon === 0;

/** Whether two points are over `leastM` apart, and ten times as far as is usual in these lines. */
export function jumpTest(lines: Position[][], leastM: number) {
    const usualM = quantile(
        sampleLegs(lines).map(({ lengthM }) => lengthM),
        0.5,
    );
    const jumpM = Math.max(leastM, 10 * usualM);
    const jumpDeg = jumpM / METRES_PER_DEG;
    // The sum of the degrees rules out nearly every leg, without the trigonometry.
    return (from: Position, to: Position) =>
        Math.abs(from.lat - to.lat) + Math.abs(from.lon - to.lon) > jumpDeg &&
        distanceM(from, to) > jumpM;
}

/** Points at 0, 0, and those few that the line jumps out to and straight back from. */
export function* findSpikes<Point extends Position>(
    lines: Point[][],
    leastM: number,
): Steps<Set<Point>> {
    const spikes = new Set(yield* pointsWhere(lines, isNullIsland));
    const rest = yield* changePoints(lines, spikes, () => null);
    const isJump = jumpTest(rest, leastM);
    for (const line of rest) {
        const runs = yield* splitWhere([line], isJump);
        runs.forEach((run, index) => {
            const [before, after] = [runs[index - 1]?.at(-1), runs[index + 1]?.[0]];
            if (!before || !after || run.length > GLITCH_POINTS || spikes.has(before)) return;
            if (distanceM(before, after) < distanceM(before, run[0]!) / 4)
                run.forEach((point) => spikes.add(point));
        });
        yield;
    }
    return spikes;
}

/** Too steep for any path, and too quick. Less is needed beside exactly 0 m, which often stands for "unknown". */
function isCliff(from: RoutePoint, to: RoutePoint): boolean {
    const riseM = Math.abs(to.ele! - from.ele!);
    if (riseM <= 20) return false;
    const { lengthM, timeS } = legBetween(from, to);
    if (riseM <= timeS * CLIMB_M_PER_S) return false;
    return from.ele === 0 || to.ele === 0
        ? riseM > lengthM / 2
        : riseM > Math.max(100, 2 * lengthM);
}

/** Runs of 0 m that the ground does not lead down to, and a few heights far from those round them. */
export function* findBadHeights<Point extends RoutePoint>(lines: Point[][]): Steps<Set<Point>> {
    const known = yield* pointsWhere(lines, ({ ele }) => ele !== null);
    let runs = yield* splitWhere([known], isCliff);
    const bad = new Set(runs.filter((run) => run.every(({ ele }) => ele === 0)).flat());
    if (bad.size > 0)
        runs = yield* splitWhere(yield* changePoints([known], bad, () => null), isCliff);
    runs.forEach((run, index) => {
        const neighbours = Math.max(runs[index - 1]?.length ?? 0, runs[index + 1]?.length ?? 0);
        if (run.length <= GLITCH_POINTS && run.length < neighbours)
            run.forEach((point) => bad.add(point));
    });
    return bad;
}
