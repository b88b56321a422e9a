import { distanceM, type Position } from '../geo/position';
import type { GpxRoute, GpxTrack, GpxWaypoint } from './contents';

/** Copies of a point differ by their rounding. */
const SAME_PLACE_M = 2;
/** Nothing, '001', 'WP12' or 'Point 3': a name that a program gave. */
const SERIAL_NAME = /^([a-z]{0,8}[ _-]?\d+)?$/i;

const samePlaces = (a: Position[], b: Position[]) =>
    a.length === b.length && a.every((point, index) => distanceM(point, b[index]!) < SAME_PLACE_M);

/** If `track` repeats one of `routes`, that takes any name and heights that only the track has. */
export function mergeRepeat(routes: GpxRoute[], track: GpxTrack): boolean {
    const copy = track.segments.flat();
    const index = routes.findIndex(({ points }) => samePlaces(points, copy));
    const route = routes[index];
    if (!route) return false;
    routes[index] = {
        name: route.name ?? track.name,
        points: route.points.map((point, at) => ({ ...point, ele: point.ele ?? copy[at]!.ele })),
    };
    return true;
}

/** Leaves out waypoints that only spell out a route. Those that someone named are kept. */
export function withoutRoutePoints(waypoints: GpxWaypoint[], routes: GpxRoute[]): GpxWaypoint[] {
    const isSerial = ({ name }: GpxWaypoint) => SERIAL_NAME.test(name ?? '');
    const serial = waypoints.filter(isSerial);
    const repeat = routes.some(
        ({ points }) => samePlaces(points, waypoints) || samePlaces(points, serial),
    );
    return repeat ? waypoints.filter((waypoint) => !isSerial(waypoint)) : waypoints;
}
