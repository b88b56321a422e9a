import { distanceM } from '../geo/position';
import type { TrackPoint } from '../records';

const FIX_MAX_ERROR_M = 50;
/** 144 km/h, which no walker or rider reaches. */
export const IMPOSSIBLE_M_PER_S = 40;
/** A shorter silence is joined with a straight line. */
export const GAP_AFTER_MS = 10 * 60_000;

type Reading = Pick<TrackPoint, 'lat' | 'lon' | 't' | 'acc_m'>;

export function isAccurateFix({ acc_m }: Pick<TrackPoint, 'acc_m'>): boolean {
    return (acc_m ?? 0) <= FIX_MAX_ERROR_M;
}

/** Whether the step implies an impossible speed, after allowing for both fixes' accuracy. */
export function isLeap(from: Reading, to: Reading): boolean {
    if (from.t === null || to.t === null) return false;
    // Files round their times to a second, so two real fixes can share one.
    const stepS = Math.max(1, Math.abs(to.t - from.t) / 1000);
    return distanceM(from, to) - (from.acc_m ?? 0) - (to.acc_m ?? 0) > IMPOSSIBLE_M_PER_S * stepS;
}

/** Whether a new segment starts between two successive fixes. */
export function isGap(from: Reading, to: Reading): boolean {
    if (from.t === null || to.t === null) return false;
    return Math.abs(to.t - from.t) > GAP_AFTER_MS || isLeap(from, to);
}
