// A route as its editor sees it: every point that can be dragged, each with the leg that leads to it.
import { ROUTE_MAX_POINTS } from '../limits';
import type { LegMode, Route, RoutePoint } from '../records';
import { runSteps } from '../steps';
import { lineToRoute } from '../tracks/lineToRoute';
import { stopsOf } from './stops';

export type RouteLine = Required<Pick<Route, 'points' | 'stops'>>;

export interface PlanStop {
    point: RoutePoint;
    name?: string;
    leg: LegMode;
    /** The points between the stop before and this one. None on a straight leg. */
    via: RoutePoint[];
}

/** Each point of a straight stretch is a stop here, though a record lists only the stretch's ends. */
export function planOf(route: Pick<Route, 'points' | 'stops'>): PlanStop[] {
    const { points } = route;
    return stopsOf(route).flatMap(({ index, leg, name }, order, stops): PlanStop[] => {
        const between = points.slice((stops[order - 1]?.index ?? -1) + 1, index);
        const stop = { point: points[index]!, name, leg };
        if (leg !== 'straight') return [{ ...stop, via: between }];
        return [...between.map((point) => ({ point, leg, via: [] })), { ...stop, via: [] }];
    });
}

function wholeLineOf(plan: PlanStop[]): RouteLine {
    const line: RouteLine = { points: [], stops: [] };
    plan.forEach(({ point, name, via, ...stop }, order) => {
        const leg = order === 0 ? 'straight' : stop.leg;
        const index = line.points.push(...(order === 0 ? [] : via), point) - 1;
        const isPlain = leg === 'straight' && plan[order + 1]?.leg === 'straight';
        if (isPlain && order > 0 && !name) return;
        line.stops.push({ index, lat: point.lat, lon: point.lon, leg, ...(name && { name }) });
    });
    return line;
}

/**
 * A plan's line. Where it is too long, the points that shape it least are left out. Null
 * if its stops would leave too few points for its shape.
 */
export function lineOf(plan: PlanStop[]): RouteLine | null {
    const line = wholeLineOf(plan);
    if (line.points.length <= ROUTE_MAX_POINTS) return line;
    if (line.stops.length > ROUTE_MAX_POINTS / 2) return null;
    const thinned = runSteps(lineToRoute([line.points], line.stops));
    return { points: thinned.points, stops: stopsOf(thinned) };
}

export function reversedPlan(plan: PlanStop[]): PlanStop[] {
    return plan
        .map((stop, order): PlanStop => {
            const next = plan[order + 1];
            return { ...stop, leg: next?.leg ?? 'straight', via: [...(next?.via ?? [])].reverse() };
        })
        .reverse();
}

/** The line that leads to a stop, with both its ends. */
export function legPoints(plan: PlanStop[], order: number): RoutePoint[] {
    const { via, point } = plan[order]!;
    return order === 0 ? [point] : [plan[order - 1]!.point, ...via, point];
}
