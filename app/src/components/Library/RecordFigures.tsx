import type { Route, SyncItem, TrackFigures } from '@hachure/core';
import { formatDuration, formatWhole } from '../../services/format/quantities';
import { NO_VALUE } from '../../services/format/references';
import { Figure, Figures } from '../Common/Figures';
import { useUnits } from '../Common/useUnits';

export type LineItem = Exclude<SyncItem, { kind: 'waypoint' }>;

type WithFigures =
    Pick<Route, 'distance_m' | 'ascent_m' | 'ascent_partial' | 'points'> | TrackFigures;

export function RecordFigures({ record }: { record: WithFigures }) {
    const units = useUnits();
    const { distance_m, ascent_m } = record;
    const isPartial = 'points' in record && record.ascent_partial;
    return (
        <Figures>
            <Figure label="Distance" value={units.distance(distance_m)} />
            <Figure
                label={isPartial ? 'Partial ascent' : 'Ascent'}
                value={ascent_m === null ? NO_VALUE : units.height(ascent_m)}
            />
            {'points' in record ? (
                <Figure label="Points" value={formatWhole(record.points.length)} />
            ) : (
                <Figure label="Moving time" value={formatDuration(record.moving_s)} />
            )}
        </Figures>
    );
}
