import { distanceM } from '../geo/position';
import type { TrackFigures, TrackPoint } from '../records';
import { eachPoint, runSteps, type Steps } from '../steps';
import { type Climb, climbTo, NO_CLIMB } from './ascent';
import { isAccurateFix } from './fixRules';

const MOVING_ABOVE_M_PER_S = 0.5;

type Segments = readonly (readonly TrackPoint[])[];

/** A track's sums so far. It is plain data, so it can be stored as JSON and carried on from. */
export interface Tally {
    readonly distanceM: number;
    /** Leaves out pauses and gaps, but not standing still. */
    readonly timeMs: number;
    readonly movingMs: number;
    readonly maxSpeedMPerS: number;
    readonly climb: Climb;
    /** Null at the start of a segment. */
    readonly last: TrackPoint | null;
}

export const EMPTY_TALLY: Tally = {
    distanceM: 0,
    timeMs: 0,
    movingMs: 0,
    maxSpeedMPerS: 0,
    climb: NO_CLIMB,
    last: null,
};

/** The tally after one more fix, in constant time. An inaccurate fix changes nothing. */
export function tallyFix(tally: Tally, fix: TrackPoint): Tally {
    if (!isAccurateFix(fix)) return tally;
    const last = tally.last ?? fix;
    const stepM = distanceM(last, fix);
    const stepMs = last.t === null || fix.t === null ? 0 : fix.t - last.t;
    const stepMPerS = stepMs > 0 ? (stepM * 1000) / stepMs : 0;
    // Over less than a second, a position's error would read as a great speed.
    const peakMPerS = stepMPerS * Math.min(1, stepMs / 1000);
    return {
        distanceM: tally.distanceM + stepM,
        timeMs: tally.timeMs + Math.max(0, stepMs),
        movingMs: tally.movingMs + (stepMPerS > MOVING_ABOVE_M_PER_S ? stepMs : 0),
        // The receiver's own speed does not leap when a position does.
        maxSpeedMPerS: Math.max(tally.maxSpeedMPerS, fix.speed_ms ?? peakMPerS),
        climb: climbTo(tally.climb, fix.ele),
        // Carrying the time across a fix that has none keeps its two intervals in the sum.
        last: fix.t === null ? { ...fix, t: last.t } : fix,
    };
}

/** The tally after a pause or a gap: nothing is summed up to the next fix. */
export function tallyGap(tally: Tally): Tally {
    return { ...tally, climb: { ...tally.climb, referenceM: null }, last: null };
}

export function tallyFigures(tally: Tally): TrackFigures {
    return {
        distance_m: tally.distanceM,
        moving_s: Math.round(tally.movingMs / 1000),
        ascent_m: tally.climb.ascentM,
        max_speed_ms: tally.maxSpeedMPerS,
    };
}

/** Null until some time has passed. */
export function averageSpeedMPerS({ distanceM, timeMs }: Tally): number | null {
    return timeMs > 0 ? (distanceM * 1000) / timeMs : null;
}

/** It ends in a gap, so a further fix would start a segment. */
export function* tallySteps(segments: Segments): Steps<Tally> {
    let tally = EMPTY_TALLY;
    yield* eachPoint(segments, (fix, previous) => {
        tally = tallyFix(previous ? tally : tallyGap(tally), fix);
    });
    return tallyGap(tally);
}

export const tallySegments = (segments: Segments): Tally => runSteps(tallySteps(segments));

export function trackFigures(segments: Segments): TrackFigures {
    return tallyFigures(tallySegments(segments));
}
