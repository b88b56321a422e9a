import {
    cardLegs,
    type CardStop,
    namesIn,
    type Route,
    routeFigures,
    type RoutePoint,
    type Sheet,
} from '@hachure/core';
import { fromServices, queries } from '../store/queries';

/** A turn on a route card is called after a place that is this near. */
const NAMING_M = 300;

/** `sheets` is there to run the query again when one is installed or deleted. */
export interface LineOnSheets {
    points: RoutePoint[];
    sheets: Sheet[];
}

const ids = new WeakMap<object, number>();
let lastId = 0;

/** Keys a query by its arguments' identity, since a line is too long to turn into JSON on every render. */
const keyedByIdentity = {
    structuralSharing: false,
    serializeQueryArgs: ({ queryArgs }: { queryArgs: object }) =>
        Object.values(queryArgs).map(
            (value) => ids.get(value) ?? ids.set(value, ++lastId).get(value),
        ),
};

export const { useHeightsQuery, useHazardsQuery, useCardLegsQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        heights: build.query({
            ...keyedByIdentity,
            queryFn: fromServices(async ({ terrain }, { points }: LineOnSheets) => {
                const line = await terrain.heightsAlong(points);
                // Immer leaves a frozen result alone, instead of visiting each of its points.
                return Object.freeze({ line, figures: routeFigures(line) });
            }),
        }),
        hazards: build.query({
            ...keyedByIdentity,
            queryFn: fromServices(({ terrain }, { points }: LineOnSheets) =>
                terrain.hazardsAlong(points),
            ),
        }),
        cardLegs: build.query({
            ...keyedByIdentity,
            queryFn: fromServices(
                ({ placeNames }, { route, line }: { route: Route; line: RoutePoint[] }) => {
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
