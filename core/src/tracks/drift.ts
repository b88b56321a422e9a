import { distanceM } from '../geo/position';
import type { TrackPoint } from '../records';
import { lineDistanceM } from './lines';
import { simplifyTo } from './simplify';

/** A track point from the GPS, which always gives a time and an accuracy. */
export interface GpsPoint extends TrackPoint {
    t: number;
    acc_m: number;
}

const DRIFT_MIN_RADIUS_M = 15;
/** Even a slow climber who doubles back has left the radius by then. */
const STANDING_AFTER_MS = 180_000;
/** A line of fixes that is at most this much longer than its outline has no wander in it. */
const STEADY_RATIO = 1.1;

const driftRadiusM = ({ acc_m }: GpsPoint) => Math.max(DRIFT_MIN_RADIUS_M, 2 * acc_m);

/**
 * Of the fixes held since the last kept point, those to keep, or null if it is too soon to tell.
 * One step of a slow climb looks like drift, so fixes are held until they leave the radius that
 * drift stays inside.
 */
export function resolveHeld(kept: GpsPoint, held: readonly GpsPoint[]): GpsPoint[] | null {
    const end = held.at(-1)!;
    if (distanceM(kept, end) >= driftRadiusM(end)) return withoutDrift(kept, held);
    return end.t - kept.t >= STANDING_AFTER_MS ? [standingPoint(kept, held)] : null;
}

/** All the held fixes, unless they wander: then the last, and any real corner. */
export function withoutDrift(kept: GpsPoint, held: readonly GpsPoint[]): GpsPoint[] {
    const end = held.at(-1)!;
    const line = [kept, ...held];
    const directM = distanceM(kept, end);
    const outline = directM >= driftRadiusM(end) ? simplifyTo(line, 3) : [kept, end];
    const outlineM = lineDistanceM(outline);
    if (lineDistanceM(line) <= outlineM * STEADY_RATIO) return [...held];
    return outlineM - directM > driftRadiusM(end) / 5 ? outline.slice(1) : [end];
}

/** Records that time passed, so that a long rest is not later read as a gap. */
function standingPoint(kept: GpsPoint, held: readonly GpsPoint[]): GpsPoint {
    const meanDeg = (axis: 'lat' | 'lon') =>
        Number((held.reduce((sum, fix) => sum + fix[axis], 0) / held.length).toFixed(7));
    const mean = { ...held.at(-1)!, lat: meanDeg('lat'), lon: meanDeg('lon') };
    // Left near the radius's edge, the kept point would let drift cross it.
    const isOffCentre = distanceM(kept, mean) > driftRadiusM(mean) / 3;
    return isOffCentre ? mean : { ...kept, t: mean.t, speed_ms: 0 };
}
