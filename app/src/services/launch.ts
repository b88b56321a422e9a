import type { BuiltServices } from './createServices';
import { runFollower } from './following/runFollower';
import { loadMaps, mapStartupServices } from './maps/startMaps';
import { loadPreferences, savePreferences } from './preferences';
import { refillReserve } from './refillReserve';
import { refreshOnReconnect } from './refreshOnReconnect';
import { Startup } from './Startup';
import { runGoTo } from './walking/goTo';
import { runRecorder } from './walking/runRecorder';
import { watchDevice } from './watchDevice';

/** All that runs when the system launches the app, with no screen, to hand it fixes. */
export const BACKGROUND_SERVICES = ['device', 'recorder', 'follower', 'location'] as const;

/** What the app loads at launch, and the services that it then starts, in this order. */
export function createStartup(services: BuiltServices) {
    // One step at a time, so that a failure leaves nothing running to race the next try.
    async function loadState() {
        await loadPreferences(services);
        await services.session.load();
        await services.recorder.load();
        await services.follower.load();
        await loadMaps(services);
    }

    return new Startup(services, () => services.reserve.use(loadState), {
        device: (signal) => watchDevice(services, signal),
        preferences: (signal) => savePreferences(services, signal),
        // Subscribers come before `location`, which stops a task that none of them needs.
        recorder: (signal) => runRecorder(services, signal),
        follower: (signal) => runFollower(services, signal),
        location: (signal) => services.location.start(signal),
        compass: (signal) => services.compass.start(signal),
        goTo: (signal) => runGoTo(services, signal),
        liveLine: () => services.recorder.redraw(),
        drafts: (signal) => services.drafts.start(signal),
        sync: (signal) => services.routeSync.start(signal),
        ...mapStartupServices(services),
        reserve: (signal) => refillReserve(services, signal),
        refresh: (signal) => refreshOnReconnect(services, signal),
    });
}
