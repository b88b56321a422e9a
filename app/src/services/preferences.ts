import { savedMapLoaded, savedMapSchema } from '../reducer/map.reducer';
import { settingsChanged, settingsSchema } from '../reducer/settings.reducer';
import { parseStored } from '../storage/parseStored';
import { watch } from '../store/store';
import type { Context } from './Context';

/** The defaults stand for whatever cannot be read: that must never keep the map from opening. */
export async function loadPreferences({ device, store, log }: Context): Promise<void> {
    const read = (key: string) =>
        device.preferences.getItem(key).catch((error) => log.error('Reading preferences', error));
    const [settingsJson, mapJson] = await Promise.all([read('settings'), read('map')]);

    const settings = parseStored(log, settingsSchema, settingsJson ?? '{}');
    if (settings) store.dispatch(settingsChanged(settings));
    const map = parseStored(log, savedMapSchema, mapJson ?? '{}');
    if (map) store.dispatch(savedMapLoaded(map));
}

/** Stores each change to the settings and to the map's position. */
export function savePreferences({ device, store, reportFailure }: Context, signal: AbortSignal) {
    const saveAs = (key: string) => (value: unknown) =>
        reportFailure(device.preferences.setItem(key, JSON.stringify(value)));
    watch(store, (state) => state.settings, saveAs('settings'), signal);
    watch(store, (state) => state.map.saved, saveAs('map'), signal);
}
