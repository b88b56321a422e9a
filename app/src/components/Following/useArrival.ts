import type { RoutePlace } from '@hachure/core';
import { format } from 'date-fns/format';
import { useAppSelector } from '../../providers/services';
import { sunsetBeforeMs, timeLeftS } from '../../services/following/arrival';
import { formatDuration } from '../../services/format/quantities';
import type { FollowedRoute } from '../../storage/following';
import { useNowMs } from '../Common/useNowMs';

/** A route with more than this left is not one day's walk, so a time of day would mislead. */
const ONE_DAY_S = 16 * 3600;

/** The figure for when the walker will finish, and today's sunset if that comes first. */
export function useArrival(route: FollowedRoute, place: RoutePlace) {
    const nowMs = useNowMs();
    const pace = useAppSelector((state) => state.following.guidance.pace);
    const setKmh = useAppSelector((state) => state.settings.pace_kmh);
    const leftS = timeLeftS(route, place, pace, setKmh);
    if (leftS > ONE_DAY_S)
        return { label: 'Time left', value: formatDuration(leftS), sunset: null };

    const arrivalMs = nowMs + leftS * 1000;
    const sunsetMs = sunsetBeforeMs(arrivalMs, nowMs, route.points.at(place.reversed ? 0 : -1)!);
    const sunset = sunsetMs === null ? null : format(sunsetMs, 'HH:mm');
    return { label: sunset ? 'After sunset' : 'Arrive', value: format(arrivalMs, 'HH:mm'), sunset };
}
