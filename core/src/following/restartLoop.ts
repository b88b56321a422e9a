import { distanceM, type Position } from '../geo/position';
import type { Route } from '../records';
import { stopsOf } from '../routes/stops';
import { distancesAlong } from './routeAhead';
import { LOOP_ENDS_M, RouteLine } from './RouteLine';

/** From further away, the walker may yet be going to the start. */
const JOINING_M = 500;
const SAME_PATH_M = 30;

type Line = Pick<Route, 'points' | 'stops'>;

/**
 * A circular route, made to start and finish where a walker joins it. Null if it is not circular,
 * if they are near its start or far from it, or if it passes them twice, as an out-and-back does.
 */
export function restartLoop(route: Line, walker: Position): Line | null {
    const line = new RouteLine(route.points);
    if (!line.isLoop) return null;
    const { alongM, offsetM } = line.nearestPass(walker, 0);
    const start = { ...line.positionAt(alongM), ele: null };
    const isPartway = offsetM <= JOINING_M && distanceM(start, route.points[0]!) > LOOP_ENDS_M;
    const isPassedTwice = line
        .passesNear(start, SAME_PATH_M)
        .some((pass) => Math.abs(pass.alongM - alongM) > JOINING_M);
    if (!isPartway || isPassedTwice) return null;

    const cut = distancesAlong(route.points).findIndex((reachedM) => reachedM > alongM);
    const points = [start, ...route.points.slice(cut), ...route.points.slice(0, cut), start];
    const count = route.points.length;
    const moved = stopsOf(route)
        .map((stop) => ({ ...stop, index: ((stop.index - cut + count) % count) + 1 }))
        .sort((a, b) => a.index - b.index);
    const endAt = (index: number) => ({
        index,
        lat: start.lat,
        lon: start.lon,
        leg: moved[0]!.leg,
    });
    return { points, stops: [endAt(0), ...moved, endAt(count + 1)] };
}
