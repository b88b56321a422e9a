import { type GpsPoint, tallyFigures, trackFigures, type TrackFigures } from '@hachure/core';
import type { Recording } from '../../storage/recording';
import { suggestTrackName } from './trackName';

/** Less than this since an interruption is only moving about the house. */
export const WALKED_ON_M = 100;

function track(name: string, startMs: number, segments: GpsPoint[][], figures: TrackFigures) {
    const iso = (timeMs = startMs) => new Date(timeMs).toISOString();
    const times = { started_at: iso(), ended_at: iso(segments.at(-1)?.at(-1)?.t) };
    return { kind: 'track', record: { name, ...times, segments, ...figures } } as const;
}

/** What a recording is saved as. Any walk after an unanswered interruption is a track of its own. */
export function tracksOf(recording: Recording, segments: GpsPoint[][], name: string) {
    const { interruption, started_at_ms } = recording;
    const figures = tallyFigures((interruption ?? recording).tally);
    const count = interruption?.segment ?? segments.length;
    const first = track(name, started_at_ms, segments.slice(0, count), figures);

    const later = segments.slice(count);
    const laterFigures = trackFigures(later);
    if (laterFigures.distance_m <= WALKED_ON_M) return [first];
    const startMs = later[0]![0]!.t;
    return [first, track(suggestTrackName(startMs), startMs, later, laterFigures)];
}
