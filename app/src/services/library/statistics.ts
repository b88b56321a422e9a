import type { Period } from '@hachure/core';
import type { Summary } from '../../storage/records';
import type { Library } from './Library';

function totalsOf(tracks: Summary<'track'>[]) {
    const sum = (figure: 'distance_m' | 'moving_s' | 'ascent_m') =>
        tracks.reduce((total, track) => total + (track[figure] ?? 0), 0);
    return {
        distance_m: sum('distance_m'),
        moving_s: sum('moving_s'),
        tracks: tracks.length,
        ascent_m: sum('ascent_m'),
    };
}

export type Totals = ReturnType<typeof totalsOf>;

/** A track counts, whole, on the day that it began. */
export async function statisticsFor(library: Library, period: Period) {
    const tracks = (await library.tracksIn(period)).filter((track) => !track.deleted);
    const startsMs = tracks.map((track) => Date.parse(track.started_at));
    const bars = period.bars.map(({ start, end }) => ({
        start,
        ...totalsOf(
            tracks.filter((_, index) => startsMs[index]! >= +start && startsMs[index]! < +end),
        ),
    }));
    return { totals: totalsOf(tracks), bars };
}
