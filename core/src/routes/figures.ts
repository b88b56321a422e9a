import { distanceM } from '../geo/position';
import type { Route, RoutePoint } from '../records';
import { ascentM } from '../tracks/ascent';

/** A shorter stretch without heights can hide no climb worth mentioning. */
const UNKNOWN_STRETCH_M = 110;
/** A longer step may cross a hill, even with a height at each end. */
export const LONG_STEP_M = 500;

export interface RouteFigures {
    distance_m: number;
    /** Null, like the descent, unless heights are known in two places. */
    ascent_m: number | null;
    descent_m: number | null;
    ascent_partial: boolean;
}

/** The figures of a line that has had its heights filled in, as far as they are known. */
export function routeFigures(line: RoutePoint[], longStepM = LONG_STEP_M): RouteFigures {
    const heightsM: number[] = [];
    let distance_m = 0;
    let unknownM = 0;
    let hasGap = false;
    line.forEach((to, index) => {
        const from = line[index - 1] ?? to;
        const stepM = distanceM(from, to);
        distance_m += stepM;
        if (from.ele === null || to.ele === null || stepM > longStepM) unknownM += stepM;
        hasGap ||= unknownM > UNKNOWN_STRETCH_M;
        if (to.ele === null) return;
        heightsM.push(to.ele);
        unknownM = 0;
    });
    const isKnown = heightsM.length > 1;
    return {
        distance_m,
        ascent_m: isKnown ? ascentM(heightsM) : null,
        descent_m: isKnown ? ascentM(heightsM.map((heightM) => -heightM)) : null,
        ascent_partial: isKnown && hasGap,
    };
}

/** The saved figures, with whatever more this device's maps know of the ascent. */
export function bestFigures(route: Route, measured: RouteFigures | undefined): RouteFigures {
    const known = [route, measured].flatMap((each) => (each && each.ascent_m !== null ? each : []));
    const ascent_m = known.length > 0 ? Math.max(...known.map((each) => each.ascent_m!)) : null;
    const hasDescent = measured && (!measured.ascent_partial || measured.ascent_m === ascent_m);
    return {
        distance_m: route.distance_m,
        ascent_m,
        descent_m: hasDescent ? measured.descent_m : null,
        ascent_partial: known.length > 0 && known.every((each) => each.ascent_partial),
    };
}
