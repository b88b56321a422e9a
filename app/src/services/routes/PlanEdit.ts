import {
    distanceM,
    type Ground,
    isSamePlace,
    lineDistanceM,
    pathLeg,
    type PlanStop,
    type RoutePoint,
} from '@hachure/core';
import type { LegNote } from '../../reducer/draft.reducer';
import { yieldToUi } from '../../concurrency/yieldToUi';

/** A way round that is this much longer than the straight line may be down to a gap in the data. */
const DETOUR = { times: 3, leastExtraM: 500 };
/** A longer straight line to a stop may cross a river or a crag. */
const OFF_PATH_M = 30;

/** A point that did not move keeps its own height. */
const keepIfUnmoved = (was: RoutePoint, now: RoutePoint) =>
    was.ele !== null && isSamePlace(was, now) ? was : now;

/** One edit under way: a copy of the stops to change, and what to show when it is done. */
export class PlanEdit {
    selected: number | null = null;
    note: LegNote | null = null;
    /** The stop that the user has just put down, and how far it may move to get on to a path. */
    placed = { stop: -1, snapM: 0 };

    constructor(
        public stops: PlanStop[],
        private readonly ground: Ground,
    ) {}

    /** Draws the leg that leads to a stop afresh, if there is one. */
    async routeLegTo(order: number): Promise<void> {
        const [from, to] = [this.stops[order - 1], this.stops[order]];
        if (!from || !to) return;
        this.stops[order] = { ...to, via: [] };
        if (to.leg === 'straight') return;

        const ends = { from: this.endAt(order - 1), to: this.endAt(order) };
        const leg = await pathLeg(this.ground, { ...ends, travel: to.leg }, yieldToUi);
        if (typeof leg === 'string') {
            // Where there are paths it keeps its mode, and follows them if a stop is moved to one.
            if (leg === 'no_data') this.stops[order].leg = 'straight';
            this.note = { stop: order, reason: leg };
            return;
        }
        const { points, offPathM } = leg;
        this.stops[order - 1] = { ...from, point: keepIfUnmoved(from.point, points[0]!) };
        this.stops[order] = {
            ...to,
            point: keepIfUnmoved(to.point, points.at(-1)!),
            via: points.slice(1, -1),
        };
        // It is on this leg's path now, and the next leg must not move it to another.
        if (this.placed.stop === order) this.placed.snapM = 0;

        const straightM = distanceM(from.point, to.point);
        const longM = Math.max(DETOUR.times * straightM, straightM + DETOUR.leastExtraM);
        if (lineDistanceM(points) > longM) this.note = { stop: order, reason: 'detour' };
        else if (offPathM > OFF_PATH_M) this.note ??= { stop: order, reason: 'off_path' };
    }

    /** For legs that have been turned round: a rider cannot go back along a one-way road. */
    async rerouteRidesFrom(firstOrder: number): Promise<void> {
        for (let order = firstOrder; order < this.stops.length; order++) {
            const ends = this.stops.slice(order - 1, order + 1);
            const hasPaths = ends.every(({ point }) => this.ground.paths.covers(point));
            if (ends[1]!.leg === 'cycle' && hasPaths) await this.routeLegTo(order);
        }
    }

    /** Snaps a route's only stop, which has no leg to do that. */
    async snapOnlyStop(): Promise<void> {
        const stop = this.stops[0]!;
        if (stop.leg === 'straight') return;
        const end = this.endAt(0);
        const leg = await pathLeg(this.ground, { from: end, to: end, travel: stop.leg });
        if (typeof leg !== 'string') this.stops[0] = { ...stop, point: leg.points[0]! };
    }

    private endAt(order: number) {
        const { stop, snapM } = this.placed;
        return { ...this.stops[order]!.point, ...(order === stop && { snapM }) };
    }
}
