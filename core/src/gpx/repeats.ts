// Planners write one walk several ways: its line as a track, and the clicks that drew it as a route
// or as waypoints.
import { distanceM, METRES_PER_DEG, type Position, RADIANS_PER_DEG } from '../geo/position';
import type { RouteStop } from '../records';
import type { Steps } from '../steps';
import type { GpxRoute, GpxWaypoint } from './contents';
import { isSerialName } from './names';

/** Copies of a point differ by their rounding. */
const SAME_PLACE_M = 2;
/** A planner moves a click this far to put it on a path. */
const SNAP_M = 100;
/** Fewer numbered waypoints on a route may be real marks, made on a receiver. */
const SERIES_WAYPOINTS = 2;

const samePlaces = (a: Position[], b: Position[]) =>
    a.length === b.length && a.every((point, index) => distanceM(point, b[index]!) < SAME_PLACE_M);

/** The index of the first leg, from `start` on, that passes within `withinM` of a place, or -1. */
function findLeg(line: Position[], at: Position, withinM: number, start = 0): number {
    const narrowing = Math.cos(at.lat * RADIANS_PER_DEG);
    const withinDeg = withinM / METRES_PER_DEG;
    for (let index = start; index < line.length - 1; index++) {
        const [from, to] = [line[index]!, line[index + 1]!];
        const [x, y] = [(at.lon - from.lon) * narrowing, at.lat - from.lat];
        const [legX, legY] = [(to.lon - from.lon) * narrowing, to.lat - from.lat];
        const share = Math.min(
            1,
            Math.max(0, (x * legX + y * legY) / (legX ** 2 + legY ** 2) || 0),
        );
        if (Math.hypot(x - legX * share, y - legY * share) <= withinDeg) return index;
    }
    return -1;
}

/** Each click's nearest point on the line, in order. Null unless the line passes them all. */
function* matchClicks(clicks: Position[], line: Position[]): Steps<number[] | null> {
    if (samePlaces(clicks, line)) return [...line.keys()];
    const endsMeet = [0, -1].every((end) => distanceM(clicks.at(end)!, line.at(end)!) <= SNAP_M);
    if (!endsMeet) return null;
    const indexes: number[] = [];
    let leg = 0;
    for (const click of clicks) {
        leg = findLeg(line, click, SNAP_M, leg);
        if (leg < 0) return null;
        const awayM = (index: number) => distanceM(click, line[index]!);
        let nearest = leg;
        for (let index = leg + 1; index < line.length; index++) {
            if (awayM(index) < awayM(nearest)) nearest = index;
            if (awayM(index) > SNAP_M) break;
        }
        indexes.push(nearest);
        yield;
    }
    return indexes;
}

/** One route from two copies of a plan: the finer line, with the names and heights of both. */
export function* mergeCopies<Line extends GpxRoute>(route: Line, track: Line): Steps<Line | null> {
    const [coarse, fine] =
        route.points.length <= track.points.length ? [route, track] : [track, route];
    const isExact = samePlaces(coarse.points, fine.points);
    if (!isExact && route.name && track.name && route.name !== track.name) return null;
    const indexes = yield* matchClicks(coarse.points, fine.points);
    if (!indexes) return null;
    const points = isExact
        ? fine.points.map((point, index) => ({
              ...point,
              ele: point.ele ?? coarse.points[index]!.ele,
          }))
        : fine.points;
    const moved = (stop: RouteStop) => {
        const index = indexes[stop.index]!;
        return { ...stop, index, lat: points[index]!.lat, lon: points[index]!.lon };
    };
    return {
        ...track,
        name: route.name ?? track.name,
        points,
        stops: fine.stops ?? coarse.stops?.map(moved),
    };
}

/** Leaves out waypoints that only spell out a route. Those that someone named are kept. */
export function* withoutClicks(waypoints: GpxWaypoint[], routes: GpxRoute[]): Steps<GpxWaypoint[]> {
    const clicks = new Set<GpxWaypoint>();
    for (const waypoint of waypoints) {
        if (waypoint.name && !isSerialName(waypoint.name)) continue;
        const withinM = waypoint.name ? SAME_PLACE_M : SNAP_M;
        if (routes.some(({ points }) => findLeg(points, waypoint, withinM) >= 0))
            clicks.add(waypoint);
        yield;
    }
    const isSeries = clicks.size >= SERIES_WAYPOINTS;
    return waypoints.filter((waypoint) => !clicks.has(waypoint) || (waypoint.name && !isSeries));
}
