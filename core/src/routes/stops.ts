import type { Position } from '../geo/position';
import type { Route, RouteStop } from '../records';

/** About a centimetre, so that a position still matches after a trip through a GPX file. */
const SAME_PLACE_DEG = 1.5e-7;

export function isSamePlace(a: Position, b: Position): boolean {
    return Math.abs(a.lat - b.lat) < SAME_PLACE_DEG && Math.abs(a.lon - b.lon) < SAME_PLACE_DEG;
}

export function isSameLine(a: Position[], b: Position[]): boolean {
    return a.length === b.length && a.every((point, index) => isSamePlace(point, b[index]!));
}

function fitsLine(stops: RouteStop[], points: Position[]): boolean {
    return (
        stops[0]?.index === 0 &&
        stops.at(-1)!.index === points.length - 1 &&
        stops.every((stop, order) => {
            const point = points[stop.index];
            return (
                point && isSamePlace(point, stop) && stop.index > (stops[order - 1]?.index ?? -1)
            );
        })
    );
}

/** Where the line still passes through a stop: of several passes, the one nearest its old index. */
function indexOn(points: Position[], stop: RouteStop): number | undefined {
    return [...points.keys()]
        .filter((index) => isSamePlace(points[index]!, stop))
        .sort((a, b) => Math.abs(a - stop.index) - Math.abs(b - stop.index))[0];
}

/**
 * A route's stops, always from its first point to its last. Read them through this: a client that
 * knows nothing of stops may have changed the line alone. Then the line wins, every leg stays as
 * it is drawn, and only the names that are still on it are kept.
 */
export function stopsOf({ points, stops = [] }: Pick<Route, 'points' | 'stops'>): RouteStop[] {
    if (fitsLine(stops, points)) return stops;
    const names = new Map(
        stops.filter(({ name }) => name).map((stop) => [indexOn(points, stop), stop.name]),
    );
    return points.flatMap(({ lat, lon }, index): RouteStop[] => {
        const name = names.get(index);
        const isEnd = index === 0 || index === points.length - 1;
        return name || isEnd ? [{ index, lat, lon, leg: 'straight', ...(name && { name }) }] : [];
    });
}
