import { selectUserId } from '../../reducer/account.reducer';
import { selectIsGuiding } from '../../reducer/following.reducer';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import type { Library } from '../library/Library';
import type { LocationService } from '../walking/LocationService';
import type { Follower } from './Follower';

/** Often enough to alert within half a minute of straying, whatever the track's interval is. */
const INTERVAL_S = 5;

/** Feeds the follower with fixes, each as soon as it is made. */
export async function runFollower(
    services: Context & { location: LocationService; follower: Follower; library: Library },
    signal: AbortSignal,
): Promise<void> {
    const { store, reportFailure, location, follower, library } = services;
    location.subscribe(
        {
            activity: 'Following a route',
            maxDelayS: 0,
            selectIntervalS: (state) => (selectIsGuiding(state) ? INTERVAL_S : null),
            onFixes: (fixes) => follower.addFixes(fixes),
        },
        signal,
    );
    // One account's route must not stay on the map for the next user.
    async function stopIfHidden(userId: string | null) {
        const id = store.getState().following.route?.id;
        if (userId === null || (id && !(await library.summary(id)))) await follower.stop();
    }
    watch(store, selectUserId, (userId) => reportFailure(stopIfHidden(userId)), signal);
    // The user may have been to the system's settings.
    const recheck = () => reportFailure(follower.checkNotifications());
    watch(store, (state) => state.device.inForeground, recheck, signal);
    await follower.checkNotifications();
}
