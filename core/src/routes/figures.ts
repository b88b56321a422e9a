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

/** The saved figures, unless this device's maps know more of the ascent than was known then. */
export function bestFigures(route: Route, measured: RouteFigures | undefined): RouteFigures {
    const { distance_m, ascent_m, ascent_partial = false } = route;
    const isWhole = ascent_m !== null && !ascent_partial;
    const moreM = (measured?.ascent_m ?? -1) - (ascent_m ?? 0);
    if (measured && (isWhole ? moreM > 0 : moreM >= 0)) return { ...measured, distance_m };
    const descent_m = measured && !measured.ascent_partial ? measured.descent_m : null;
    return { distance_m, ascent_m, ascent_partial, descent_m };
}
