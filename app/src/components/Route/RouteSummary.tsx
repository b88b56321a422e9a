import { type Route, type RouteFigures, travelOf } from '@hachure/core';
import { useMemo } from 'react';
import { QueryState } from '../Common/QueryState';
import type { ProfileMark } from './HeightProfile';
import { RecordProfile } from './RecordProfile';
import { RouteFigureRow } from './RouteFigureRow';
import { useHeights } from './useTerrain';

/** The saved figures, unless this device's maps know more of the ascent than was known then. */
function bestFigures(route: Route, measured: RouteFigures | undefined): RouteFigures {
    const { distance_m, ascent_m, ascent_partial = false } = route;
    const isWhole = ascent_m !== null && !ascent_partial;
    if (measured && !isWhole && (measured.ascent_m ?? -1) >= (ascent_m ?? 0)) return measured;
    const descent_m = measured && !measured.ascent_partial ? measured.descent_m : null;
    return { distance_m, ascent_m, ascent_partial, descent_m };
}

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
