import { bestFigures, type Route, travelOf } from '@hachure/core';
import { useMemo } from 'react';
import { QueryState } from '../Common/QueryState';
import type { ProfileMark } from './HeightProfile';
import { RecordProfile } from './RecordProfile';
import { RouteFigureRow } from './RouteFigureRow';
import { useHeights } from './useTerrain';

/** A saved route's figures and height profile. */
export function RouteSummary({ route, ...mark }: { route: Route } & ProfileMark) {
    const heights = useHeights(route.points);
    const segments = useMemo(() => heights.data && [heights.data.line], [heights.data]);
    return (
        <>
            <RouteFigureRow
                figures={bestFigures(route, heights.currentData?.figures)}
                travel={travelOf(route)}
            />
            {segments && (
                <RecordProfile
                    segments={segments}
                    whyNone="Neither this route nor your maps of it carry heights."
                    {...mark}
                />
            )}
            {heights.isError && <QueryState query={heights} what="the heights" />}
        </>
    );
}
