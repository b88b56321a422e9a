import type { ZodType } from 'zod';
import { databaseRepairSchema, deviceChanged } from '../reducer/device.reducer';
import { savedMapLoaded, savedMapSchema } from '../reducer/map.reducer';
import { settingsChanged, settingsSchema } from '../reducer/settings.reducer';
import { parseStored } from '../storage/parseStored';
import { watch } from '../store/store';
import type { Context } from './Context';

/** The defaults stand for whatever cannot be read: that must never keep the map from opening. */
export async function loadPreferences({ device, store, log }: Context): Promise<void> {
    const read = <Value>(key: string, schema: ZodType<Value>) =>
        device.preferences.getItem(key).then(
            (json) => parseStored(log, schema, json ?? 'null'),
            (error) => log.error('Reading preferences', error),
        );
    const [settings, map, databaseRepair] = await Promise.all([
        read('settings', settingsSchema),
        read('map', savedMapSchema),
        read('database_repair', databaseRepairSchema),
    ]);
    if (settings) store.dispatch(settingsChanged(settings));
    if (map) store.dispatch(savedMapLoaded(map));
    if (databaseRepair) store.dispatch(deviceChanged({ databaseRepair }));
}

export function savePreferences({ device, store, reportFailure }: Context, signal: AbortSignal) {
    const saveAs = (key: string) => (value: unknown) =>
        reportFailure(device.preferences.setItem(key, JSON.stringify(value)));
    watch(store, (state) => state.settings, saveAs('settings'), signal);
    watch(store, (state) => state.map.saved, saveAs('map'), signal);
    watch(store, (state) => state.device.databaseRepair, saveAs('database_repair'), signal);
    // Most repairs happen while state is loading, before anything watches.
    const { databaseRepair } = store.getState().device;
    if (databaseRepair) saveAs('database_repair')(databaseRepair);
}
