import { isAccurateFix } from '../tracks/fixRules';

/** The threshold already allows for this much error, which any fix may have. */
const USUAL_ERROR_M = 10;
/** A fix is outside its stated accuracy a third of the time. */
const ERROR_MARGIN = 1.5;
const TO_LEAVE = { fixes: 3, spanMs: 12_000 };
const TO_RETURN = { fixes: 2, spanMs: 0 };
/** Being back on the route needs a smaller distance than leaving it, or alerts would flap. */
export const ON_ROUTE_SHARE = 0.6;

export interface Straying {
    readonly offRoute: boolean;
    /** The run of fixes that say otherwise. */
    readonly pendingChange: { readonly fixes: number; readonly sinceMs: number } | null;
}

export const ON_ROUTE: Straying = { offRoute: false, pendingChange: null };

export function nextStraying(
    before: Straying,
    fix: { t: number; acc_m: number; offsetM: number },
    thresholdM: number,
): Straying {
    const { offRoute, pendingChange } = before;
    const isBeyond = fix.offsetM > thresholdM * (offRoute ? ON_ROUTE_SHARE : 1);
    if (isBeyond === offRoute) return { offRoute, pendingChange: null };

    const doubtM = ERROR_MARGIN * Math.max(0, fix.acc_m - USUAL_ERROR_M);
    const isSure = offRoute ? isAccurateFix(fix) : fix.offsetM - doubtM > thresholdM;
    if (!isSure) return before;

    const run = {
        fixes: (pendingChange?.fixes ?? 0) + 1,
        sinceMs: pendingChange?.sinceMs ?? fix.t,
    };
    const needed = offRoute ? TO_RETURN : TO_LEAVE;
    return run.fixes >= needed.fixes && Math.abs(fix.t - run.sinceMs) >= needed.spanMs
        ? { offRoute: !offRoute, pendingChange: null }
        : { offRoute, pendingChange: run };
}
