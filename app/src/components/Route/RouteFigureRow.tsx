import { estimateTimeS, type RouteFigures, type Travel } from '@hachure/core';
import { useAppSelector } from '../../providers/services';
import { formatDuration } from '../../services/format/quantities';
import { NO_VALUE } from '../../services/format/references';
import { lacksAscent } from '../../services/routes/routeCardText';
import { Figure, Figures } from '../Common/Figures';
import { useUnits } from '../Common/useUnits';

export function RouteFigureRow({ figures, travel }: { figures: RouteFigures; travel: Travel }) {
    const units = useUnits();
    const paceKmh = useAppSelector((state) => state.settings.pace_kmh);
    const height = (metres: number | null) => (metres === null ? NO_VALUE : units.height(metres));
    return (
        <Figures>
            <Figure compact label="Distance" value={units.distance(figures.distance_m)} />
            <Figure
                compact
                label={figures.ascent_partial ? 'Partial ascent' : 'Ascent'}
                value={height(figures.ascent_m)}
            />
            <Figure compact label="Descent" value={height(figures.descent_m)} />
            <Figure
                compact
                label={figures.distance_m > 0 && lacksAscent(figures) ? 'At least' : 'Time'}
                value={formatDuration(estimateTimeS(figures, paceKmh, travel))}
            />
        </Figures>
    );
}
