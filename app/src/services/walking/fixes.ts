import type { GpsPoint } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';

/** A height less sure than this would add climbs that were never made. */
const HEIGHT_MAX_ERROR_M = 20;

const rounded = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

export function trustedHeightM({ ele, ele_acc_m }: Fix): number | null {
    return ele !== null && (ele_acc_m ?? 0) <= HEIGHT_MAX_ERROR_M ? ele : null;
}

/** The part of a fix that a track stores, without digits that mean nothing. */
export function toTrackPoint(fix: Fix): GpsPoint {
    const heightM = trustedHeightM(fix);
    return {
        t: Math.round(fix.t),
        lat: rounded(fix.lat, 7),
        lon: rounded(fix.lon, 7),
        ele: heightM && rounded(heightM, 1),
        acc_m: rounded(fix.acc_m, 1),
        speed_ms: fix.speed_ms && rounded(fix.speed_ms, 2),
    };
}
