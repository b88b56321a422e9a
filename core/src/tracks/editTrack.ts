import type { Track, TrackFigures, TrackPoint } from '../records';
import { eachPoint, type Steps } from '../steps';
import { tallyFigures, tallySteps } from './tally';

/** All of a track that follows from its points. */
export type MeasuredTrack = TrackFigures & Pick<Track, 'segments' | 'started_at' | 'ended_at'>;

/** It starts at `untimedStart` if no point has a time. */
export function* measureTrack(
    segments: TrackPoint[][],
    untimedStart: string,
): Steps<MeasuredTrack> {
    let startMs = Infinity;
    let endMs = -Infinity;
    yield* eachPoint(segments, ({ t }) => {
        if (t !== null && t < startMs) startMs = t;
        if (t !== null && t > endMs) endMs = t;
    });
    const isTimed = endMs >= startMs;
    return {
        segments,
        started_at: isTimed ? new Date(startMs).toISOString() : untimedStart,
        ended_at: isTimed ? new Date(endMs).toISOString() : null,
        ...tallyFigures(yield* tallySteps(segments)),
    };
}

export function countPoints(lines: readonly (readonly unknown[])[]): number {
    return lines.reduce((count, line) => count + line.length, 0);
}

/** The points from `first` to `last`, counting through all the segments, with their gaps. */
export function trimSegments(
    segments: TrackPoint[][],
    first: number,
    last: number,
): TrackPoint[][] {
    let passed = 0;
    return segments.flatMap((segment) => {
        const kept = segment.slice(Math.max(0, first - passed), Math.max(0, last + 1 - passed));
        passed += segment.length;
        return kept.length > 0 ? [kept] : [];
    });
}
