import { distanceM } from '../geo/position';
import { type GpsPoint, resolveHeld, withoutDrift } from './drift';
import { isAccurateFix, isGap, isLeap } from './fixRules';

/** Fixes never come exactly on time. */
const EARLY_MS = 500;
/** A fix that is less out of date than this is a repeat. Beyond it, a clock may have changed. */
const REPEAT_WITHIN_MS = 120_000;
/** Fixes that leap from the track are accepted once this many, over this long, agree. */
const SUSPECTS_TO_ACCEPT = { fixes: 3, spanMs: 20_000 };

/** What decides which of a stream of fixes are kept. It is plain data, to be stored as JSON. */
export interface FixFilter {
    /** A fix from before this time is one that the system had cached. */
    readonly fromMs: number;
    /** The last point of the open segment, or null if none is open. */
    readonly kept: GpsPoint | null;
    /** Fixes since then, which may yet prove to be drift. */
    readonly held: readonly GpsPoint[];
    /** The newest believable fix, even if it came too soon for the interval. */
    readonly latest: GpsPoint | null;
    /** A run of fixes that agree with each other, but not with the track. */
    readonly suspects: readonly GpsPoint[];
}

export interface FilterStep {
    filter: FixFilter;
    /** The points to add to the track, with null wherever a segment ends. */
    points: (GpsPoint | null)[];
}

export function newFixFilter(fromMs: number): FixFilter {
    return { fromMs, kept: null, held: [], latest: null, suspects: [] };
}

/** Takes one fix, in constant time. Poor fixes, impossible leaps and drift give no points. */
export function filterFix(filter: FixFilter, fix: GpsPoint, intervalMs: number): FilterStep {
    const { latest } = filter;
    const isRepeat = latest && fix.t <= latest.t && latest.t - fix.t < REPEAT_WITHIN_MS;
    if (!isAccurateFix(fix) || isRepeat) return { filter, points: [] };
    if (!isSuspect(filter, fix)) {
        return latest && isGap(latest, fix)
            ? startSegment(filter, [fix], intervalMs)
            : accept(filter, fix, intervalMs);
    }

    const previous = filter.suspects.at(-1);
    const agrees = previous && fix.t > previous.t && !isGap(previous, fix);
    const suspects = agrees ? [...filter.suspects, fix] : [fix];
    return suspects.length >= SUSPECTS_TO_ACCEPT.fixes &&
        fix.t - suspects[0]!.t >= SUSPECTS_TO_ACCEPT.spanMs
        ? startSegment(filter, suspects, intervalMs)
        : { filter: { ...filter, suspects }, points: [] };
}

/** Ends the open segment at the newest fix. The next takes fixes from `fromMs` on. */
export function endSegment({ kept, held, latest }: FixFilter, fromMs: number): FilterStep {
    const filter = newFixFilter(fromMs);
    if (!kept || !latest) return { filter, points: [] };
    const rest = latest.t > (held.at(-1) ?? kept).t ? [...held, latest] : held;
    return { filter, points: [...(rest.length > 0 ? withoutDrift(kept, rest) : []), null] };
}

function isSuspect({ fromMs, latest, suspects }: FixFilter, fix: GpsPoint): boolean {
    if (!latest) return fix.t < fromMs;
    if (fix.t < latest.t || isLeap(latest, fix)) return true;
    // Any leap becomes possible as time passes, so the rest of its run is told by nearness.
    const previous = suspects.at(-1);
    return (
        previous !== undefined &&
        isLeap(latest, suspects[0]!) &&
        distanceM(previous, fix) < distanceM(latest, fix)
    );
}

function startSegment(before: FixFilter, fixes: GpsPoint[], intervalMs: number): FilterStep {
    return fixes.reduce(
        ({ filter, points }, fix) => {
            const next = accept(filter, fix, intervalMs);
            return { filter: next.filter, points: [...points, ...next.points] };
        },
        endSegment(before, fixes[0]!.t),
    );
}

function accept(before: FixFilter, fix: GpsPoint, intervalMs: number): FilterStep {
    const { kept } = before;
    const filter = { ...before, latest: fix, suspects: [] };
    // iOS ignores the interval that it is asked for, so it is applied here.
    if (kept && fix.t - (before.held.at(-1) ?? kept).t < intervalMs - EARLY_MS)
        return { filter, points: [] };

    const held = [...before.held, fix];
    const points = kept ? resolveHeld(kept, held) : held;
    return points
        ? { filter: { ...filter, kept: points.at(-1)!, held: [] }, points }
        : { filter: { ...filter, held }, points: [] };
}
