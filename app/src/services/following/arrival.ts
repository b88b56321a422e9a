import {
    estimateTimeS,
    levelEquivalentM,
    type Position,
    routeAhead,
    type RoutePlace,
    type RouteProgress,
} from '@hachure/core';
import { getTimes } from 'suncalc';
import type { FollowedRoute, Guidance } from '../../storage/following';

type Pace = Guidance['pace'];

/** Pace is measured over stretches of this length. */
const STRETCH_M = 100;
/** A stretch outside these speeds held a rest or a short cut, and says nothing of the pace. */
const PLAUSIBLE_KMH = { least: 1, most: 60 };
/** The pace in Settings counts for as much as this long of today's walking. */
const SET_PACE_WEIGHT_S = 15 * 60;

export function nextPace(
    route: FollowedRoute,
    pace: Pace,
    { place, straying }: RouteProgress,
    t: number,
): Pace {
    if (!place || straying.offRoute) return { ...pace, since: null };
    const restarted = { ...pace, since: { ...place, t } };
    if (pace.since?.reversed !== place.reversed) return restarted;
    if (Math.abs(place.alongM - pace.since.alongM) < STRETCH_M) return pace;

    const levelLeftM = (from: RoutePlace) =>
        levelEquivalentM(routeAhead(route, from), route.travel);
    const levelM = levelLeftM(pace.since) - levelLeftM(place);
    const takenS = (t - pace.since.t) / 1000;
    const kmh = (levelM / takenS) * 3.6;
    return kmh >= PLAUSIBLE_KMH.least && kmh <= PLAUSIBLE_KMH.most
        ? { ...restarted, levelM: pace.levelM + levelM, takenS: pace.takenS + takenS }
        : restarted;
}

/** The time that the rest of the route will take, at today's pace and with no stops. */
export function timeLeftS(route: FollowedRoute, place: RoutePlace, pace: Pace, setKmh: number) {
    const todayKmh =
        (pace.levelM * 3.6 + setKmh * SET_PACE_WEIGHT_S) / (pace.takenS + SET_PACE_WEIGHT_S);
    return estimateTimeS(routeAhead(route, place), todayKmh, route.travel);
}

/** Today's sunset, if it comes before the time of arrival. */
export function sunsetBeforeMs(arrivalMs: number, nowMs: number, at: Position): number | null {
    const sunsetMs = getTimes(new Date(nowMs), at.lat, at.lon).sunset?.getTime();
    return sunsetMs !== undefined && sunsetMs < arrivalMs ? sunsetMs : null;
}
