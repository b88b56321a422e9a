import { bearingDeg, inGreatBritain, type Position, toLatLon } from '@hachure/core';
import { format } from 'date-fns/format';
import type { Fix } from '../../ports/Sensors';
import type { Settings } from '../../reducer/settings.reducer';
import { GLUE } from '../format/quantities';
import { bestReference } from '../format/references';
import { UNITS, type Units } from '../format/units';
import type { NearbyPlace } from '../places/PlaceNames';
import { compassWords } from './bearings';
import { trustedHeightM } from './fixes';

const AT_PLACE_M = 25;

/** "400 m north-east of Lingmell". */
export function relativeToPlace(at: Position, place: NearbyPlace, units: Units): string {
    if (place.distanceM < AT_PLACE_M) return `at ${place.name}`;
    const stepM = 10 * units.short.metres;
    const distance = units.distance(Math.round(place.distanceM / stepM) * stepM);
    return `${distance} ${compassWords(bearingDeg(place, at))} of ${place.name}`;
}

export function emergencyAdvice(at: Position | null): string {
    if (!at) return 'In an emergency, call 112. In Britain, 999 works too.';
    return inGreatBritain(at)
        ? 'In an emergency, call 999 or 112. Ask for the police, and then for mountain rescue.'
        : 'In an emergency, call 112.';
}

/** It gives the fix's time and accuracy, since the message may be read much later. */
export function positionMessage(fix: Fix, place: NearbyPlace | null, settings: Settings): string {
    const units = UNITS[settings.units];
    const heightM = trustedHeightM(fix);
    const lines = [
        `My position at ${format(fix.t, "HH:mm 'on' d MMM")}, to within ${units.distance(fix.acc_m)}:`,
        ...new Set([bestReference(settings, fix).text, toLatLon(fix)]),
        place && relativeToPlace(fix, place, units),
        heightM !== null && `Height ${units.height(heightM)}`,
    ];
    // One character outside the SMS alphabet would split the message in three.
    return lines.filter(Boolean).join('\n').replaceAll(GLUE, ' ').replaceAll('−', '-');
}
