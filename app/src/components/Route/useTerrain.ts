import type { Route, RoutePoint } from '@hachure/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../../providers/services';
import { useCardLegsQuery, useHazardsQuery, useHeightsQuery } from '../../queries/terrain.queries';
import { selectCompleteSheets } from '../../services/routes/coverage';

const ids = new WeakMap<object, number>();
let lastId = 0;

const idOf = (value: object) => ids.get(value) ?? ids.set(value, ++lastId).get(value);

/** A key that changes with the value's identity, and whenever a sheet is installed or deleted. */
function useKey(value: object): string {
    return `${idOf(value)} on ${idOf(useAppSelector(selectCompleteSheets))}`;
}

/** A line with its heights filled in, and its figures. `data` is the last line's until these are ready. */
export function useHeights(points: RoutePoint[]) {
    return useHeightsQuery({ points, key: useKey(points) });
}

export function useHazards(points: RoutePoint[]) {
    return useHazardsQuery({ points, key: useKey(points) });
}

export function useCardLegs(route: Route) {
    const key = useKey(route);
    const line = useHeights(route.points).currentData?.line;
    return useCardLegsQuery(line ? { route, line, key } : skipToken);
}
