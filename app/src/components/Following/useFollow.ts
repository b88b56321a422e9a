import type { Route, Track } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { centredOnUserChanged } from '../../reducer/map.reducer';
import { usePrompts } from '../Prompts/usePrompts';
import { useLocationAccess, useOfferAlways } from '../Walking/useLocationAccess';

/** Starts following, and says at once if Hachure will be unable to warn from a pocket. */
export function useFollow() {
    const go = useGo();
    const { device, follower, location, recorder, store } = useServices();
    const { confirm } = usePrompts();
    const withLocation = useLocationAccess();
    const offerAlways = useOfferAlways();

    async function checkAlerts() {
        const causes = [
            !(await follower.checkNotifications()) && 'Notifications are off or silent.',
            !(await location.runsInBackground()) && 'Background location is refused.',
        ].filter(Boolean);
        if (causes.length === 0) return;
        const title = 'Hachure cannot warn you from a pocket';
        const message = `${causes.join(' ')} If you leave the route, only the screen will say so.`;
        if (await confirm({ title, message, yes: 'Open Settings', no: 'Not now' }))
            await device.gps.openSettings();
    }
    const start = (begin: () => Promise<void>) =>
        withLocation('follow a route', async () => {
            await device.notifications.ask();
            await begin();
            store.dispatch(centredOnUserChanged(true));
            go.tab('Map');
            await offerAlways();
            await checkAlerts();
        });

    return {
        follow: (record: Route | Track) => start(() => follower.follow(record)),
        retrace: () => start(async () => follower.retrace(await recorder.segments())),
    };
}
