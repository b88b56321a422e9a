import { isAccurateFix, tallyFix, tallyGap, TRACK_MAX_S, type TrackPoint } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import type { Recording } from '../../storage/recording';

/** A height less sure than this would add climbs that were never made. */
const HEIGHT_MAX_ERROR_M = 20;
/** Silence for this long, beyond the interval, is a loss of signal. */
export const SIGNAL_GAP_MS = 60_000;
/** Android may start the app afresh for every fix, so a restart that missed nothing is no gap. */
export const RESTART_GAP_MS = 5000;
/** Fixes never come exactly on time. */
const EARLY_MS = 500;

export function trustedHeightM({ ele, ele_acc_m }: Fix): number | null {
    return ele !== null && (ele_acc_m ?? 0) <= HEIGHT_MAX_ERROR_M ? ele : null;
}

export function endsAtMs(recording: Recording): number {
    return recording.started_at_ms + TRACK_MAX_S * 1000;
}

const rounded = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

/** The recording after a fix and the point to store, or null if the fix is not wanted. */
export function admit(
    recording: Recording,
    fix: Fix,
    gapMs: number,
): { recording: Recording; point: TrackPoint } | null {
    const intervalMs = recording.interval_s * 1000;
    const sinceMs = fix.t - (recording.tally.last?.t ?? -Infinity);
    // The first fix to arrive is often an old one that the system had lying about.
    const inTime = fix.t >= recording.changed_at_ms && fix.t <= endsAtMs(recording);
    // iOS ignores the interval that it is asked for, so it is kept here.
    if (
        recording.state !== 'recording' ||
        !inTime ||
        !isAccurateFix(fix) ||
        sinceMs < intervalMs - EARLY_MS
    )
        return null;

    const heightM = trustedHeightM(fix);
    const point = {
        t: Math.round(fix.t),
        lat: rounded(fix.lat, 7),
        lon: rounded(fix.lon, 7),
        ele: heightM && rounded(heightM, 1),
        acc_m: rounded(fix.acc_m, 1),
        speed_ms: fix.speed_ms && rounded(fix.speed_ms, 2),
    };
    const afterGap = sinceMs > intervalMs + gapMs;
    const tally = tallyFix(afterGap ? tallyGap(recording.tally) : recording.tally, point);
    return {
        point,
        recording: { ...recording, tally, segment: recording.segment + Number(afterGap) },
    };
}
