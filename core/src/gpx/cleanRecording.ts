// Leaves out what a receiver or a program got wrong in a recording. A clean one keeps every point.
import type { TrackPoint } from '../records';
import { eachPoint, type Steps } from '../steps';
import { countPoints } from '../tracks/editTrack';
import { GAP_AFTER_MS, isLeap } from '../tracks/fixRules';
import { jumpTest } from './badValues';
import type { LeftOut } from './ImportPlan';
import { quantile, sampleLegs } from './legs';
import { changePoints, GLITCH_POINTS, pointsWhere, splitWhere } from './runs';

type Segments = TrackPoint[][];
type GapTest = (from: TrackPoint, to: TrackPoint) => boolean;

/** A recorded point is never taken for a stray unless it is this far from its neighbours. */
export const STRAY_FIX_M = 200;
/** A logger can give this many fixes in one second, all with its time. */
const FIXES_PER_TIME = 20;
const WRONG_DATE_MS = 30 * 86_400_000;

/** The recorder's rule, except that a tracker which reports every 15 minutes has lost no signal. */
export function silenceTest(segments: Segments): GapTest {
    const usualMs =
        1000 *
        quantile(
            sampleLegs(segments).map(({ timeS }) => timeS),
            0.5,
        );
    const silenceMs = Math.max(GAP_AFTER_MS, 4 * usualMs);
    return (from, to) => Math.abs((to.t ?? NaN) - (from.t ?? NaN)) > silenceMs;
}

/** A run so small a part of the recording that it can be a fault. */
const isMinor = (run: TrackPoint[], pointCount: number) =>
    run.length <= Math.max(GLITCH_POINTS, pointCount / 50) && run.length < pointCount / 2;

/** Leaves out a stretch that is written again, with the same times and places. */
function* withoutRepeats(segments: Segments): Steps<Segments> {
    const kept: Segments = [];
    const byTime = new Map<number | null, TrackPoint[]>();
    let last: TrackPoint | undefined;
    yield* eachPoint(segments, (point, previous) => {
        const atSameTime = point.t === null ? [] : byTime.get(point.t);
        // Receivers do give one fix twice running, and that adds nothing to the figures.
        const isDoubledFix = previous === last && point.t === last?.t;
        if (
            !isDoubledFix &&
            atSameTime?.some(({ lat, lon }) => lat === point.lat && lon === point.lon)
        )
            return;
        if (!atSameTime) byTime.set(point.t, [point]);
        else if (atSameTime.length < FIXES_PER_TIME) atSameTime.push(point);
        // After a repeat that ends on the last point kept, the same segment carries on.
        if (!previous || previous.t !== last!.t) kept.push([]);
        kept[kept.length - 1]!.push((last = point));
    });
    return kept;
}

/** A lone point, or a few reached by a leap, far from the rest: an old or a false position. */
function findStranded(runs: Segments, pointCount: number): Set<TrackPoint> {
    const isJump = jumpTest(runs, STRAY_FIX_M);
    const stranded = runs.filter((run, index) => {
        const joins = [
            [runs[index - 1]?.at(-1), run[0]],
            [run.at(-1), runs[index + 1]?.[0]],
        ].filter((join): join is [TrackPoint, TrackPoint] => join.every(Boolean));
        // On a fast train every fix is a leap, and each would be a segment of its own.
        if (run.length === 1 && joins.length === 2 && joins.every((join) => isLeap(...join)))
            return true;
        return (
            isMinor(run, pointCount) &&
            joins.every((join) => isJump(...join)) &&
            (run.length === 1 || joins.some((join) => isLeap(...join)))
        );
    });
    return new Set(stranded.flat());
}

/** A few times that are out of order, or weeks away from those round them. */
function* findBadTimes(segments: Segments): Steps<Set<TrackPoint>> {
    const timed = yield* pointsWhere(segments, ({ t }) => t !== null);
    const runs = yield* splitWhere([timed], (from, to) => Math.abs(to.t! - from.t!) > GAP_AFTER_MS);
    const bad = runs.filter((run, index) => {
        const [before = [], after = []] = [runs[index - 1], runs[index + 1]];
        if (!isMinor(run, timed.length) || run.length >= Math.max(before.length, after.length))
            return false;
        const stepsMs = [
            run[0]!.t! - (before.at(-1)?.t ?? NaN),
            (after[0]?.t ?? NaN) - run.at(-1)!.t!,
        ].filter(Number.isFinite);
        return stepsMs.some((ms) => ms < 0) || stepsMs.every((ms) => ms > WRONG_DATE_MS);
    });
    return new Set(bad.flat());
}

/** The segments without repeats, strays or wrong times, and cut at each gap. It counts in `leftOut`. */
export function* cleanRecording(recorded: Segments, leftOut: LeftOut): Steps<Segments> {
    let segments = yield* withoutRepeats(recorded);
    const isSilence = silenceTest(segments);
    const isBreak: GapTest = (from, to) => isSilence(from, to) || isLeap(from, to);
    const runs = yield* splitWhere(segments, isBreak);
    leftOut.repeatedPoints += countPoints(recorded) - countPoints(segments);
    if (runs.length === 1) return runs;

    const stranded = findStranded(runs, countPoints(runs));
    segments = yield* changePoints(segments, stranded, () => null);
    const badTimes = yield* findBadTimes(segments);
    segments = yield* changePoints(segments, badTimes, (point) => ({ ...point, t: null }));
    leftOut.strayPoints += stranded.size;
    leftOut.unreadableValues += badTimes.size;
    return yield* splitWhere(segments, isBreak);
}
