import type { Action } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';
import type { KeyValues } from '../ports/Device';
import { mapMemorySchema, mapRemembered } from '../reducer/map.reducer';
import { noticed } from '../reducer/notice.reducer';
import { settingsChanged, settingsSchema } from '../reducer/settings.reducer';
import { type State, type Store, watch } from './store';

/** Restores the settings and the map's position, and keeps each later change to them. */
export async function rememberPreferences(store: Store, preferences: KeyValues): Promise<void> {
    async function keep<Value>(
        key: string,
        schema: ZodType<Value>,
        select: (state: State) => Value,
        restored: (value: Value) => Action,
    ) {
        try {
            store.dispatch(
                restored(schema.parse(JSON.parse((await preferences.getItem(key)) ?? '{}'))),
            );
        } catch {
            // The defaults stand: an unreadable preference must never keep the map from opening.
        }
        watch(store, select, (value) => {
            preferences
                .setItem(key, JSON.stringify(value))
                .catch(() =>
                    store.dispatch(noticed('Your settings could not be saved. Free some space.')),
                );
        });
    }
    await Promise.all([
        keep('settings', settingsSchema, (state) => state.settings, settingsChanged),
        keep('map', mapMemorySchema, (state) => state.map.memory, mapRemembered),
    ]);
}
