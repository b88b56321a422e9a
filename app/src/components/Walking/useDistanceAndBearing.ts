import type { Position } from '@hachure/core';
import { useAppSelector } from '../../providers/services';
import { describeWay } from '../../services/walking/bearings';

/** Null while the walker's position is unknown. */
export function useDistanceAndBearing(at: Position): string | null {
    return useAppSelector((state) => {
        const { fix, stale } = state.position;
        return fix && describeWay(state, fix, at, stale ? 'from last fix' : 'away');
    });
}
