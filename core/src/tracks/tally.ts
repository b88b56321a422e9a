import { distanceM } from '../geo/position';
import type { TrackFigures, TrackPoint } from '../records';
import { type Climb, climbTo, NO_CLIMB } from './ascent';

const FIX_MAX_ERROR_M = 50;
const MOVING_ABOVE_M_PER_S = 0.5;

/** A track's sums so far. It is plain data, so it can be stored as JSON and carried on from. */
export interface Tally {
    readonly distanceM: number;
    readonly movingMs: number;
    readonly maxSpeedMPerS: number;
    readonly climb: Climb;
    /** Null at the start of a segment. */
    readonly last: TrackPoint | null;
}

export const EMPTY_TALLY: Tally = {
    distanceM: 0,
    movingMs: 0,
    maxSpeedMPerS: 0,
    climb: NO_CLIMB,
    last: null,
};

export function isAccurateFix({ acc_m }: Pick<TrackPoint, 'acc_m'>): boolean {
    return (acc_m ?? 0) <= FIX_MAX_ERROR_M;
}

/** The tally after one more fix, in constant time. An inaccurate fix changes nothing. */
export function tallyFix(tally: Tally, fix: TrackPoint): Tally {
    if (!isAccurateFix(fix)) return tally;
    const last = tally.last ?? fix;
    const stepM = distanceM(last, fix);
    const stepMs = last.t === null || fix.t === null ? 0 : fix.t - last.t;
    const stepMPerS = stepMs > 0 ? (stepM * 1000) / stepMs : 0;
    return {
        distanceM: tally.distanceM + stepM,
        movingMs: tally.movingMs + (stepMPerS > MOVING_ABOVE_M_PER_S ? stepMs : 0),
        // The receiver's own speed does not leap when a position does.
        maxSpeedMPerS: Math.max(tally.maxSpeedMPerS, fix.speed_ms ?? stepMPerS),
        climb: climbTo(tally.climb, fix.ele),
        last: fix,
    };
}

/** The tally after a pause, a kill or a loss of signal: nothing is summed up to the next fix. */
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

export function trackFigures(segments: readonly (readonly TrackPoint[])[]): TrackFigures {
    let tally = EMPTY_TALLY;
    for (const segment of segments) tally = tallyGap(segment.reduce(tallyFix, tally));
    return tallyFigures(tally);
}
