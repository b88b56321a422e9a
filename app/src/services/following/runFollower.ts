import { selectUserId } from '../../reducer/account.reducer';
import { selectIsGuiding } from '../../reducer/following.reducer';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import type { LocationService } from '../walking/LocationService';
import type { Follower } from './Follower';

/** Often enough to alert within half a minute of straying, whatever the track's interval is. */
const INTERVAL_S = 5;

/** Feeds the follower with fixes, each as soon as it is made. */
export async function runFollower(
    services: Context & { location: LocationService; follower: Follower },
    signal: AbortSignal,
): Promise<void> {
    const { store, reportFailure, location, follower } = services;
    location.subscribe(
        {
            activity: 'Following a route',
            maxDelayS: 0,
            selectIntervalS: (state) => (selectIsGuiding(state) ? INTERVAL_S : null),
            onFixes: (fixes) => follower.addFixes(fixes),
        },
        signal,
    );
    // After a sign-out, the account's route must not stay on the map.
    watch(store, selectUserId, (id) => id === null && reportFailure(follower.stop()), signal);
    // The user may have been to the system's settings.
    const recheck = () => reportFailure(follower.checkNotifications());
    watch(store, (state) => state.device.inForeground, recheck, signal);
    await follower.checkNotifications();
}
