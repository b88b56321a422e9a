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
    const silenceMs = fix.t - (before.filter.latest ?? fix).t;
    const interruption = interruptionOf({ ...recording, segment: before.segment }, silenceMs);
    return { recording: { ...recording, interruption, last_fix_at_ms: nowMs }, rows };
}

export function afterPause(before: Recording, nowMs: number): RecordingStep {
    return applyFilter({ ...before, state: 'paused' }, endSegment(before.filter, nowMs));
}

export function afterResume(before: Recording, nowMs: number): RecordingStep {
    const restarted = { last_fix_at_ms: nowMs, filter: newFixFilter(nowMs) };
    return { recording: { ...before, ...restarted, state: 'recording' }, rows: [] };
}

/** Null unless the silence up to now is long enough to ask the user about. */
export function afterSilence(before: Recording, nowMs: number): RecordingStep | null {
    const silenceMs = nowMs - before.last_fix_at_ms;
    if (before.state !== 'recording' || before.segment === 0 || silenceMs <= INTERRUPTION_MS)
        return null;
    const { recording, rows } = applyFilter(before, endSegment(before.filter, nowMs));
    const interruption = interruptionOf(recording, silenceMs);
    return { recording: { ...recording, interruption, last_fix_at_ms: nowMs }, rows };
}

/** Of several silences, the longest is the likeliest end of the walk. */
function interruptionOf(recording: Recording, length_ms: number): Recording['interruption'] {
    const { interruption, last_fix_at_ms, segment, tally } = recording;
    return length_ms > (interruption?.length_ms ?? INTERRUPTION_MS)
        ? { at_ms: last_fix_at_ms, length_ms, segment, tally: tallyGap(tally) }
        : interruption;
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
