import type { Action } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';
import type { KeyValues } from '../ports/Device';
import { savedMapSchema, savedMapLoaded } from '../reducer/map.reducer';
import { noticeShown } from '../reducer/notice.reducer';
import { settingsChanged, settingsSchema } from '../reducer/settings.reducer';
import { type State, type ReduxStore, watch } from './store';

/** Restores the settings and the map's position, and keeps each later change to them. */
export async function persistPreferences(store: ReduxStore, preferences: KeyValues): Promise<void> {
    async function persist<Value>(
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
                    store.dispatch(
                        noticeShown('Your settings could not be saved. Free some space.'),
                    ),
                );
        });
    }
    await Promise.all([
        persist('settings', settingsSchema, (state) => state.settings, settingsChanged),
        persist('map', savedMapSchema, (state) => state.map.saved, savedMapLoaded),
    ]);
}
