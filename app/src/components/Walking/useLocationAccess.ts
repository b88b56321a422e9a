import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { centredOnUserChanged } from '../../reducer/map.reducer';
import { settingsChanged } from '../../reducer/settings.reducer';
import { usePrompts } from '../Prompts/usePrompts';

const ACCESS_PROBLEMS = {
    refused: ['Location is not allowed', 'Allow it for Hachure in Settings.'],
    approximate: [
        'Precise location is off',
        'A rough one can be kilometres out. Allow precise location in Settings.',
    ],
    switched_off: ['Location is switched off', 'Switch it on in Settings.'],
} as const;
const OFFER_ALWAYS = {
    title: 'Allow location always?',
    message:
        'iOS sometimes closes apps during a long walk, and can reopen only those that are always allowed location. Hachure still uses your location only while open, recording or following a route.',
    yes: 'Continue',
    no: 'Not now',
};
const WITHOUT_ALWAYS =
    'It carries on with the screen off. But if you or iOS close it, it records nothing and cannot tell that you have strayed until you open it again.';

/** Runs something that needs the GPS, or explains why it cannot and links to the settings. */
export function useLocationAccess() {
    const { location, device } = useServices();
    const { attempt, confirm } = usePrompts();
    return (purpose: string, work?: () => unknown) =>
        attempt('That did not work', async () => {
            const access = await location.ask();
            if (access === 'granted') return work?.();
            const [title, remedy] = ACCESS_PROBLEMS[access === 'unasked' ? 'refused' : access];
            const message = `Hachure needs your location to ${purpose}. ${remedy} The map works without it.`;
            if (await confirm({ title, message, yes: 'Open Settings', no: 'Not now' }))
                await device.gps.openSettings();
        });
}

/** Offers "Always" location once, on a system where it lets a closed app be relaunched. */
export function useOfferAlways() {
    const { device, store } = useServices();
    const { confirm, tell } = usePrompts();
    return async () => {
        if (store.getState().settings.always_offered || !(await device.gps.lacksAlways())) return;
        store.dispatch(settingsChanged({ always_offered: true }));
        if (await confirm(OFFER_ALWAYS)) await device.gps.askAlways();
        if (await device.gps.lacksAlways()) await tell('Leave Hachure open', WITHOUT_ALWAYS);
    };
}

export function useStartRecording() {
    const go = useGo();
    const { recorder, store } = useServices();
    const withLocation = useLocationAccess();
    const offerAlways = useOfferAlways();
    return () =>
        withLocation('record a track', async () => {
            await recorder.start();
            store.dispatch(centredOnUserChanged(true));
            go.tab('Map');
            await offerAlways();
        });
}
