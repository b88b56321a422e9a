import {
    distanceM,
    isAccurateFix,
    OFF_ROUTE_M,
    type Position,
    type RouteProgress,
} from '@hachure/core';
import type { Notification } from '../../ports/Notifications';
import type { Fix } from '../../ports/Sensors';
import type { State } from '../../store/store';
import { formatCount } from '../format/quantities';
import { describeWay } from '../walking/bearings';

export const ROUTE_ALERT_ID = 'route';
const REPEAT_AFTER_MS = 2 * 60_000;

/** With no fixes the app is not woken, so this is left with the system, and fixes postpone it. */
export const GPS_LOST = {
    id: 'gps',
    title: 'GPS signal lost',
    body: 'Hachure cannot tell whether you are on the route. Open it to check.',
    delayS: 120,
} satisfies Notification;

/** What the walker must be told of the progress that a fix has made, if anything. */
export function routeAlert(
    state: State,
    { straying, nearest, arrived }: RouteProgress,
    fix: Fix,
    nowMs: number,
): Notification | null {
    const { route, guidance } = state.following;
    const alert = (title: string, body: string) => ({ id: ROUTE_ALERT_ID, title, body });
    const wasOff = guidance.progress?.straying.offRoute;
    if (arrived) return alert('You have arrived', route!.name);
    if (!straying.offRoute) return wasOff ? alert('Back on the route', route!.name) : null;

    const isDue = !guidance.silenced && nowMs - guidance.warnedAtMs >= REPEAT_AFTER_MS;
    // From a poor fix, the way back would be a guess. The lost-GPS alert sounds instead.
    return !wasOff || (isDue && isAccurateFix(fix))
        ? alert('You are off the route', `It is ${describeWay(state, fix, nearest)}`)
        : null;
}

/** What to say before following a track whose gaps are bridged by legs that nobody walked. */
export function gapWarning(segments: Position[][]): string | null {
    const lines = segments.filter((line) => line.length > 0);
    const gaps = lines
        .slice(1)
        .filter(([start], index) => distanceM(lines[index]!.at(-1)!, start!) > OFF_ROUTE_M);
    return gaps.length === 0
        ? null
        : `It has ${formatCount(gaps.length, 'gap')}, shown by a straight line over ground that may be unsafe. There, go by the map, and not by the line or its alerts.`;
}
