import { distanceM, type Position, positionBetween } from '../geo/position';
import type { Route, RoutePoint } from '../records';
import { stopsOf } from '../routes/stops';
import { climbTo, NO_CLIMB } from '../tracks/ascent';

export interface RoutePlace {
    readonly alongM: number;
    /** Walking from the route's end to its start. */
    readonly reversed: boolean;
}

/** What lies along a route, by distance from its start, so that any place can look ahead quickly. */
export interface RouteMeasures {
    lengthM: number;
    stops: { name: string; alongM: number }[];
    /** The ascent and descent so far, wherever either grows. Empty without heights. */
    climbs: { alongM: number; upM: number; downM: number }[];
}

/** Nearer than this, a stop has been reached. */
const AT_STOP_M = 20;

/** How far along the line each of its points is. */
export function distancesAlong(points: readonly Position[]): number[] {
    let totalM = 0;
    return points.map((point, index) => (totalM += distanceM(points[index - 1] ?? point, point)));
}

/** `withHeights` is the route's line with its heights filled in, as far as they are known. */
export function measureRoute(
    route: Pick<Route, 'points' | 'stops'>,
    withHeights: RoutePoint[],
): RouteMeasures {
    const alongM = distancesAlong(route.points);
    const stops = stopsOf(route).flatMap(({ name, index }) =>
        name ? { name, alongM: alongM[index]! } : [],
    );
    let [up, down] = [NO_CLIMB, NO_CLIMB];
    const climbs = distancesAlong(withHeights).flatMap((reachedM, index) => {
        const { ele } = withHeights[index]!;
        const before = up;
        [up, down] = [climbTo(up, ele), climbTo(down, ele && -ele)];
        return up === before ? [] : { alongM: reachedM, upM: up.ascentM!, downM: down.ascentM! };
    });
    return { lengthM: alongM.at(-1) ?? 0, stops, climbs };
}

/** What is left from a place, in the direction of travel. */
export function routeAhead({ lengthM, stops, climbs }: RouteMeasures, place: RoutePlace) {
    const { alongM, reversed } = place;
    const { upM = 0, downM = 0 } = climbs.findLast((climb) => climb.alongM <= alongM) ?? {};
    const stop = reversed
        ? stops.findLast((each) => each.alongM < alongM - AT_STOP_M)
        : stops.find((each) => each.alongM > alongM + AT_STOP_M);
    return {
        distance_m: remainingM(lengthM, place),
        ascent_m: climbs.length === 0 ? null : reversed ? downM : climbs.at(-1)!.upM - upM,
        nextStop: stop ? { name: stop.name, distanceM: Math.abs(stop.alongM - alongM) } : null,
    };
}

export function remainingM(lengthM: number, { alongM, reversed }: RoutePlace): number {
    return Math.max(0, reversed ? alongM : lengthM - alongM);
}

/** The line behind a place and the line ahead of it, both in the direction of travel. */
export function splitRoute(points: readonly Position[], { alongM, reversed }: RoutePlace) {
    const reachedM = distancesAlong(points);
    const last = Math.max(
        0,
        reachedM.findLastIndex((each) => each <= alongM),
    );
    const next = Math.min(last + 1, points.length - 1);
    const share = (alongM - reachedM[last]!) / (reachedM[next]! - reachedM[last]! || 1);
    const here = positionBetween(points[last]!, points[next]!, share);
    const [first, second] = [
        [...points.slice(0, last + 1), here],
        [here, ...points.slice(next)],
    ];
    return reversed
        ? { behind: second.reverse(), ahead: first.reverse() }
        : { behind: first, ahead: second };
}
