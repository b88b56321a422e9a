import { distanceM, type Position } from '@hachure/core';
import { useAppSelector } from '../../providers/services';
import { dotted } from '../../services/format/text';
import { formatBearing, selectNorth } from '../../services/walking/bearings';
import { useUnits } from '../Common/useUnits';

/** "720 m away · 156° magnetic", or null while the walker's position is unknown. */
export function useDistanceAndBearing(at: Position): string | null {
    const units = useUnits();
    return useAppSelector((state) => {
        const { fix, stale } = state.position;
        if (!fix) return null;
        const north = selectNorth(state);
        return dotted(
            `${units.distance(distanceM(fix, at))} ${stale ? 'from last fix' : 'away'}`,
            `${formatBearing(north.bearingDeg(fix, at))} ${north.name}`,
        );
    });
}
