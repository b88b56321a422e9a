import type { Period } from '@hachure/core';
import type { Totals } from '../../storage/visibleRecords';

/** A period's totals and bars. A track counts, whole, on the day that it began. */
export function statisticsOf(period: Period, totalsByBar: Totals[]) {
    const sum = (key: keyof Totals) => totalsByBar.reduce((total, bar) => total + bar[key], 0);
    return {
        period,
        totals: {
            distance_m: sum('distance_m'),
            moving_s: sum('moving_s'),
            tracks: sum('tracks'),
            ascent_m: sum('ascent_m'),
        },
        bars: totalsByBar.map((bar, index) => ({ ...bar, start: period.bars[index]!.start })),
    };
}
