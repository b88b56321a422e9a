import type { Position, Route, Track } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { centredOnUserChanged } from '../../reducer/map.reducer';
import { gapWarning } from '../../services/following/alerts';
import { usePrompts } from '../Prompts/usePrompts';
import { useLocationAccess, useOfferAlways } from '../Walking/useLocationAccess';

const WHERE_TO_FINISH = {
    title: 'Where will you finish?',
    message:
        'You are partway round this circular route. You can go all the way round, or only to its own finish.',
    yes: 'Back here',
    no: 'At its finish',
};

/** Starts following, and says at once if Hachure will be unable to warn from a pocket. */
export function useFollow() {
    const go = useGo();
    const { device, follower, location, recorder, store } = useServices();
    const { confirm, tell } = usePrompts();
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
    /** `begin` gives the recorded segments, if it is those that are being followed. */
    const start = (begin: () => Promise<Position[][]>) =>
        withLocation('follow a route', async () => {
            await device.notifications.ask();
            const warning = gapWarning(await begin());
            store.dispatch(centredOnUserChanged(true));
            go.tab('Map');
            if (warning) await tell('Part of this track was not recorded', warning);
            await offerAlways();
            await checkAlerts();
        });

    return {
        follow: (record: Route | Track) =>
            start(async () => {
                await follower.follow(record, () => confirm(WHERE_TO_FINISH));
                return 'segments' in record ? record.segments : [];
            }),
        retrace: () =>
            start(async () => {
                const segments = await recorder.segments();
                await follower.retrace(segments);
                return segments;
            }),
    };
}
