import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { centredOnUserChanged } from '../../reducer/map.reducer';
import { usePrompts } from '../Prompts/usePrompts';

const ACCESS_PROBLEMS = {
    refused: ['Location is not allowed', 'Allow it for Hachure in Settings.'],
    approximate: [
        'Precise location is off',
        'A rough one can be kilometres out. Allow precise location in Settings.',
    ],
    switched_off: ['Location is switched off', 'Switch it on in Settings.'],
} as const;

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

export function useStartRecording() {
    const go = useGo();
    const { recorder, store } = useServices();
    const withLocation = useLocationAccess();
    return () =>
        withLocation('record a track', async () => {
            await recorder.start();
            store.dispatch(centredOnUserChanged(true));
            go.tab('Map');
        });
}
