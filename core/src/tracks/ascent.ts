/** Heights wobble by this much on the flat. */
const HYSTERESIS_M = 3;

export interface Climb {
    /** Null until there has been a height. */
    readonly ascentM: number | null;
    /** The last height that counted. Measuring from it lets a gentle slope's small steps add up. */
    readonly referenceM: number | null;
}

export const NO_CLIMB: Climb = { ascentM: null, referenceM: null };

export function climbTo(climb: Climb, heightM: number | null): Climb {
    if (heightM === null) return climb;
    const riseM = heightM - (climb.referenceM ?? heightM);
    if (climb.referenceM !== null && Math.abs(riseM) <= HYSTERESIS_M) return climb;
    return { ascentM: (climb.ascentM ?? 0) + Math.max(0, riseM), referenceM: heightM };
}

/** The height gained along a line. Unknown heights are passed over; null if none is known. */
export function ascentM(heightsM: readonly (number | null)[]): number | null {
    return heightsM.reduce(climbTo, NO_CLIMB).ascentM;
}
