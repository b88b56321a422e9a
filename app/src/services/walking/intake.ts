import { isAccurateFix, tallyFix, tallyGap, TRACK_MAX_S, type TrackPoint } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import type { Recording } from '../../storage/recording';

/** A height less sure than this would add climbs that were never made. */
const HEIGHT_MAX_ERROR_M = 20;
/** Silence for this long, beyond the interval, is a loss of signal. */
export const SIGNAL_GAP_MS = 60_000;
/** Android may start the app afresh for every fix, so a restart that missed nothing is no gap. */
export const RESTART_GAP_MS = 5000;
const CLOCK_CHANGE_MS = 10_000;
/** Fixes never come exactly on time. */
const EARLY_MS = 500;

export function trustedHeightM({ ele, ele_acc_m }: Fix): number | null {
    return ele !== null && (ele_acc_m ?? 0) <= HEIGHT_MAX_ERROR_M ? ele : null;
}

export function endsAtMs(recording: Recording): number {
    return recording.started_at_ms + TRACK_MAX_S * 1000;
}

const rounded = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

/** Whether a fix is part of a live stream, however wrong its time may be by the device's clock. */
export function followsOn(fix: Fix, previous: Fix | undefined, withinMs: number): boolean {
    return previous !== undefined && fix.t > previous.t && fix.t - previous.t <= withinMs;
}

/** The recording after a fix and the point to store, or null if the fix is not wanted. */
export function admit(
    recording: Recording,
    fix: Fix,
    { gapMs, previous }: { gapMs: number; previous?: Fix },
): { recording: Recording; point: TrackPoint } | null {
    const intervalMs = recording.interval_s * 1000;
    const sinceMs = fix.t - (recording.tally.last?.t ?? -Infinity);
    const behindMs = (recording.tally.last?.t ?? recording.changed_at_ms) - fix.t;
    // One fix from the past is something the system had lying about. A run of them is a clock's fault.
    const clockChanged =
        behindMs > CLOCK_CHANGE_MS && followsOn(fix, previous, 2 * intervalMs + RESTART_GAP_MS);
    // iOS ignores the interval that it is asked for, so it is kept here.
    const due = clockChanged || (behindMs <= 0 && sinceMs >= intervalMs - EARLY_MS);
    if (
        recording.state !== 'recording' ||
        !due ||
        fix.t > endsAtMs(recording) ||
        !isAccurateFix(fix)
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
    const afterGap = clockChanged || sinceMs > intervalMs + gapMs;
    const tally = tallyFix(afterGap ? tallyGap(recording.tally) : recording.tally, point);
    return {
        point,
        recording: { ...recording, tally, segment: recording.segment + Number(afterGap) },
    };
}
