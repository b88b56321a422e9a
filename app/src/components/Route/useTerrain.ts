import type { RoutePoint } from '@hachure/core';
import { useAppSelector } from '../../providers/services';
import { useHazardsQuery, useHeightsQuery } from '../../queries/terrain.queries';
import { selectCompleteSheets } from '../../services/routes/coverage';

/** A line with its heights filled in, and its figures. `data` is the last line's until these are ready. */
export function useHeights(points: RoutePoint[]) {
    return useHeightsQuery({ points, sheets: useAppSelector(selectCompleteSheets) });
}

export function useHazards(points: RoutePoint[]) {
    return useHazardsQuery({ points, sheets: useAppSelector(selectCompleteSheets) });
}
