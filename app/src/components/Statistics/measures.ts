import { formatDuration, formatWhole } from '../../services/format/quantities';
import type { Units } from '../../services/format/units';
import type { Totals } from '../../storage/visibleRecords';
import type { IconName } from '../Common/Icon';

export interface Measure {
    key: keyof Totals;
    label: string;
    icon: IconName;
    format(value: number): string;
    /** What the chart counts in, and how many of the stored unit make one. */
    unit: { name: string; size: number } | null;
}

export function measuresIn({ long, heightUnit, distance, height }: Units): Measure[] {
    return [
        {
            key: 'distance_m',
            label: 'Distance',
            icon: 'map-marker-distance',
            format: (metres) => (metres > 0 ? distance(metres) : `0 ${long.name}`),
            unit: { name: long.name, size: long.metres },
        },
        {
            key: 'moving_s',
            label: 'Moving time',
            icon: 'timer-outline',
            format: formatDuration,
            unit: { name: 'hours', size: 3600 },
        },
        { key: 'tracks', label: 'Tracks', icon: 'hiking', format: formatWhole, unit: null },
        {
            key: 'ascent_m',
            label: 'Ascent',
            icon: 'trending-up',
            format: height,
            unit: { name: heightUnit.name, size: heightUnit.metres },
        },
    ];
}
