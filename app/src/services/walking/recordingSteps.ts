import {
    EMPTY_TALLY,
    endSegment,
    filterFix,
    type FilterStep,
    GAP_AFTER_MS,
    type GpsPoint,
    newFixFilter,
    tallyFix,
    tallyGap,
    TRACK_MAX_S,
} from '@hachure/core';
import type { PointRow, Recording, RecordingStep } from '../../storage/recording';

/** After a silence this long the walk may be over, so the user is asked. */
const INTERRUPTION_MS = 30 * 60_000;

export function newRecording(nowMs: number): Recording {
    return {
        state: 'recording',
        started_at_ms: nowMs,
        last_fix_at_ms: nowMs,
        segment: 0,
        tally: EMPTY_TALLY,
        filter: newFixFilter(nowMs),
        interruption: null,
    };
}

export function endsAtMs({ started_at_ms }: Pick<Recording, 'started_at_ms'>): number {
    return started_at_ms + TRACK_MAX_S * 1000;
}

/** The track's time, with the stretch that no stored point covers yet. */
export function elapsedMs({ tally, filter, last_fix_at_ms }: Recording, nowMs: number): number {
    if (!filter.kept || !filter.latest) return tally.timeMs;
    const silenceMs = Math.max(0, nowMs - last_fix_at_ms);
    const heldMs = filter.latest.t - filter.kept.t;
    return tally.timeMs + heldMs + (silenceMs > GAP_AFTER_MS ? 0 : silenceMs);
}

export function afterFix(
    before: Recording,
    fix: GpsPoint,
    { nowMs, intervalS }: { nowMs: number; intervalS: number },
): RecordingStep {
    if (before.state !== 'recording' || fix.t > endsAtMs(before))
        return { recording: before, rows: [] };
    const { recording, rows } = applyFilter(
        before,
        filterFix(before.filter, fix, intervalS * 1000),
    );
    if (recording.filter.latest !== fix) return { recording, rows };
    const { latest } = before.filter;
    const silenceMs = latest ? fix.t - latest.t : nowMs - before.last_fix_at_ms;
    const interruption = interruptionOf(before, silenceMs) ?? before.interruption;
    return { recording: { ...recording, interruption, last_fix_at_ms: nowMs }, rows };
}

export function afterPause(before: Recording, nowMs: number): RecordingStep {
    return applyFilter({ ...before, state: 'paused' }, endSegment(before.filter, nowMs));
}

export function afterResume(before: Recording, nowMs: number): RecordingStep {
    const restarted = { last_fix_at_ms: nowMs, filter: newFixFilter(nowMs) };
    return { recording: { ...before, ...restarted, state: 'recording' }, rows: [] };
}

/** The silence so far has been answered, so the next is counted from now. */
export function afterCarryOn(before: Recording, nowMs: number): RecordingStep {
    return { recording: { ...before, interruption: null, last_fix_at_ms: nowMs }, rows: [] };
}

/** Null unless the silence up to now is one to ask the user about, or has grown. */
export function afterSilence(before: Recording, nowMs: number): RecordingStep | null {
    const interruption = interruptionOf(before, nowMs - before.last_fix_at_ms);
    if (before.state !== 'recording' || !interruption) return null;
    const interrupted = { ...before, interruption };
    return before.filter.latest
        ? applyFilter(interrupted, endSegment(before.filter, nowMs))
        : { recording: interrupted, rows: [] };
}

/** Null unless this silence is the longest yet, which makes it the likeliest end of the walk. */
function interruptionOf(before: Recording, length_ms: number): Recording['interruption'] {
    const { interruption, last_fix_at_ms: at_ms, segment } = before;
    if (segment === 0 || length_ms <= (interruption?.length_ms ?? INTERRUPTION_MS)) return null;
    return { at_ms, length_ms, segment, tally: afterPause(before, at_ms).recording.tally };
}

function applyFilter(before: Recording, { filter, points }: FilterStep): RecordingStep {
    let { segment, tally } = before;
    const rows: PointRow[] = [];
    for (const point of points) {
        if (point) rows.push({ ...point, segment: tally.last ? segment : ++segment });
        tally = point ? tallyFix(tally, point) : tallyGap(tally);
    }
    return { recording: { ...before, filter, segment, tally }, rows };
}
