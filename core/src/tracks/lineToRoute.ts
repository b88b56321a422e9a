import { distanceM } from '../geo/position';
import { ROUTE_MAX_POINTS } from '../limits';
import type { Route, RoutePoint, RouteStop } from '../records';
import { LONG_STEP_M, routeFigures } from '../routes/figures';
import { stopsOf } from '../routes/stops';
import { eachPoint, type Steps } from '../steps';
import { ascentM } from './ascent';
import { simplifySteps } from './simplify';

/** All of a route that follows from its line. */
export type MeasuredRoute = Pick<
    Route,
    'points' | 'stops' | 'distance_m' | 'ascent_m' | 'ascent_partial'
>;

/** So that a simplified route still has half its points to spend on its shape. */
const SIMPLIFIED_MAX_STOPS = ROUTE_MAX_POINTS / 2;

/**
 * One route through all the segments, with a straight leg over each gap. One that is too long is
 * simplified round its stops, whose indexes count through all the segments. Its distance and
 * ascent stay those of the whole line, which is what will be walked.
 */
export function* lineToRoute(
    segments: RoutePoint[][],
    allStops: RouteStop[] = [],
): Steps<MeasuredRoute> {
    const line: RoutePoint[] = [];
    let distance_m = 0;
    let hasLongStep = false;
    yield* eachPoint(segments, (point) => {
        const stepM = distanceM(line[line.length - 1] ?? point, point);
        distance_m += stepM;
        hasLongStep ||= stepM > LONG_STEP_M;
        line.push({ lat: point.lat, lon: point.lon, ele: point.ele });
    });
    let [points, stops] = [line, allStops];
    if (line.length > ROUTE_MAX_POINTS) {
        const stopAt = new Map(
            stops.slice(0, SIMPLIFIED_MAX_STOPS).map((stop) => [line[stop.index], stop]),
        );
        const corners = new Set(yield* simplifySteps(line, ROUTE_MAX_POINTS - stopAt.size));
        [points, stops] = [[], []];
        yield* eachPoint([line], (point) => {
            const stop = stopAt.get(point);
            if (stop) stops.push({ ...stop, index: points.length });
            if (stop || corners.has(point)) points.push(point);
        });
    }
    // Simplifying makes long steps, but the heights between their ends are still counted.
    const { ascent_m, ascent_partial } = routeFigures(points, hasLongStep ? LONG_STEP_M : Infinity);
    return {
        points,
        ...(stops.length > 0 && { stops: stopsOf({ points, stops }) }),
        distance_m,
        ascent_m: ascent_m === null ? null : ascentM(line.map(({ ele }) => ele)),
        ...(ascent_partial && { ascent_partial }),
    };
}
