import { bearingDeg, distanceM, type Position } from '../geo/position';
import type { Route, RoutePoint } from '../records';
import { climbTo, NO_CLIMB } from '../tracks/ascent';
import { lineDistanceM } from '../tracks/lines';
import { simplifyTo } from '../tracks/simplify';
import { stopsOf } from './stops';

/** A straight stretch with points this far apart was tapped out, and each of them is a turn. */
const TAPPED_SPACING_M = 150;
/** A denser one was traced or imported, and gets a turn about this often. */
const TRACED_LEG_M = 1500;
const MOST_LEGS_IN_STRETCH = 40;
/** The ends of a circuit are too close together to have a bearing. */
const BEARING_FROM_M = 20;

export interface CardStop extends Position {
    name?: string;
}

export interface CardLeg {
    from: CardStop;
    to: CardStop;
    /** From true north, straight at the leg's end. */
    bearing_deg: number | null;
    distance_m: number;
    /** Null where the leg has no heights. */
    ascent_m: number | null;
}

/** The stops, and the main turns of the straight stretches between them, by their point's index. */
function turnsOf(route: Pick<Route, 'points' | 'stops'>): (CardStop & { index: number })[] {
    const numbered = route.points.map(({ lat, lon }, index) => ({ lat, lon, index }));
    return stopsOf(route).flatMap((stop, order, stops) => {
        if (order === 0 || stop.leg !== 'straight') return stop;
        const stretch = numbered.slice(stops[order - 1]!.index, stop.index + 1);
        const lengthM = lineDistanceM(stretch);
        const wasTapped = lengthM / (stretch.length - 1) >= TAPPED_SPACING_M;
        const legs = Math.min(wasTapped ? Infinity : lengthM / TRACED_LEG_M, MOST_LEGS_IN_STRETCH);
        return [...simplifyTo(stretch, Math.ceil(legs) + 1).slice(1, -1), stop];
    });
}

/** A route leg by leg. `withHeights` is its line with heights filled in, and perhaps more points. */
export function cardLegs(
    route: Pick<Route, 'points' | 'stops'>,
    withHeights: RoutePoint[],
): CardLeg[] {
    const turns = turnsOf(route);
    let climb = climbTo(NO_CLIMB, withHeights[0]?.ele ?? null);
    let sample = 1;
    let aheadM = 0;
    return turns.slice(1).map((to, order) => {
        const from = turns[order]!;
        const distance_m = lineDistanceM(route.points.slice(from.index, to.index + 1));
        // One climb runs through all the legs, so that theirs add up to the route's.
        const beforeM = climb.ascentM ?? 0;
        let hasHeights = false;
        for (aheadM += distance_m; aheadM > 0.5 && sample < withHeights.length; sample++) {
            const point = withHeights[sample]!;
            aheadM -= distanceM(withHeights[sample - 1]!, point);
            climb = climbTo(climb, point.ele);
            hasHeights ||= point.ele !== null;
        }
        return {
            from,
            to,
            bearing_deg: distanceM(from, to) < BEARING_FROM_M ? null : bearingDeg(from, to),
            distance_m,
            ascent_m: hasHeights ? climb.ascentM! - beforeM : null,
        };
    });
}
