import { cardLegs, type CardStop, type Route, routeFigures, type RoutePoint } from '@hachure/core';
import { fromServices, queries } from '../store/queries';

/** A turn on a route card is called after a place that is this near. */
const NAMING_M = 300;

/** A line is too long to turn into JSON on every render, so the caller gives a key for it. */
type Keyed<Args> = Args & { key: string };
type KeyedLine = Keyed<{ points: RoutePoint[] }>;

const keyed = {
    structuralSharing: false,
    serializeQueryArgs: ({ queryArgs: { key } }: { queryArgs: Keyed<object> }) => ({ key }),
};

export const { useHeightsQuery, useHazardsQuery, useCardLegsQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        heights: build.query({
            ...keyed,
            queryFn: fromServices(async ({ terrain }, { points }: KeyedLine) => {
                const line = await terrain.heightsAlong(points);
                // Immer leaves a frozen result alone, instead of visiting each of its points.
                return Object.freeze({ line, figures: routeFigures(line) });
            }),
        }),
        hazards: build.query({
            ...keyed,
            queryFn: fromServices(({ terrain }, { points }: KeyedLine) =>
                terrain.hazardsAlong(points),
            ),
        }),
        cardLegs: build.query({
            ...keyed,
            queryFn: fromServices(
                async (
                    { placeNames },
                    { route, line }: Keyed<{ route: Route; line: RoutePoint[] }>,
                ) => {
                    async function named(stop: CardStop): Promise<CardStop> {
                        const name = !stop.name && (await placeNames.nameNear(stop, NAMING_M));
                        return name ? { ...stop, name: `Near ${name}` } : stop;
                    }
                    const legs = cardLegs(route, line);
                    const ends = legs.flatMap(({ from, to }, order) =>
                        order === 0 ? [from, to] : [to],
                    );
                    const stops = await Promise.all(ends.map(named));
                    return legs.map((leg, order) => ({
                        ...leg,
                        from: stops[order]!,
                        to: stops[order + 1]!,
                    }));
                },
            ),
        }),
    }),
});
