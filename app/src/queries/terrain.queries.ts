import {
    cardLegs,
    type CardStop,
    namesIn,
    type Route,
    routeFigures,
    type RoutePoint,
} from '@hachure/core';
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
                ({ placeNames }, { route, line }: Keyed<{ route: Route; line: RoutePoint[] }>) => {
                    async function named(stop: CardStop): Promise<CardStop> {
                        const place = !stop.name && (await placeNames.nearest(stop, NAMING_M));
                        return place ? { ...stop, name: `Near ${namesIn(place.name)[0]}` } : stop;
                    }
                    return Promise.all(
                        cardLegs(route, line).map(async (leg) => ({
                            ...leg,
                            from: await named(leg.from),
                            to: await named(leg.to),
                        })),
                    );
                },
            ),
        }),
    }),
});
