import type { Period } from '@hachure/core';
import type { Services } from '../createServices';

export interface Totals {
    distance_m: number;
    moving_s: number;
    tracks: number;
    ascent_m: number;
}

/** One row for each span of time in a JSON list. It reads only the index of records by date. */
const TOTALS_BY_SPAN = `
    SELECT total(distance_m) AS distance_m, total(moving_s) AS moving_s,
        count(dated_ms) AS tracks, total(ascent_m) AS ascent_m
    FROM json_each(?) AS span
    LEFT JOIN records ON kind = 'track' AND NOT deleted AND (user_id IS NULL OR user_id = ?)
        AND dated_ms >= span.value ->> 0 AND dated_ms < span.value ->> 1
    GROUP BY span.rowid ORDER BY span.rowid`;

/** A track counts, whole, on the day that it began. */
export async function statisticsFor(
    { database, session }: Pick<Services, 'database' | 'session'>,
    period: Period,
) {
    const spans = JSON.stringify(period.bars.map(({ start, end }) => [+start, +end]));
    const rows = await database.all<Totals>(TOTALS_BY_SPAN, spans, session.userId);
    const sum = (key: keyof Totals) => rows.reduce((total, row) => total + row[key], 0);
    return {
        totals: {
            distance_m: sum('distance_m'),
            moving_s: sum('moving_s'),
            tracks: sum('tracks'),
            ascent_m: sum('ascent_m'),
        },
        bars: rows.map((row, index) => ({ ...row, start: period.bars[index]!.start })),
    };
}
