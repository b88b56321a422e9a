import { LEG_MODES, NAISMITH_PACE_KMH, OFF_ROUTE_M, WALKING_PACE_KMH } from '@hachure/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const GPS_INTERVAL_MIN_S = 1;
export const GPS_INTERVAL_MAX_S = 30;
export const OFF_ROUTE_CHOICES_M = [30, 50, 100, 200] as const;

/** Each stored value that is missing or unreadable falls back alone, to its default. */
export const settingsSchema = z.object({
    grid: z.enum(['osgb', 'latlon', 'utm']).catch('osgb'),
    grid_figures: z.literal([6, 8, 10]).catch(10),
    units: z.enum(['metric', 'mixed', 'imperial']).catch('metric'),
    hand: z.enum(['left', 'right']).catch('right'),
    theme: z.enum(['light', 'dark', 'system', 'contrast']).catch('light'),
    wifi_only: z.boolean().catch(true),
    gps_interval_s: z.int().min(GPS_INTERVAL_MIN_S).max(GPS_INTERVAL_MAX_S).catch(5),
    off_route_m: z.literal(OFF_ROUTE_CHOICES_M).catch(OFF_ROUTE_M),
    /** iOS forgets at each launch that "Always" was refused, so the app remembers having asked. */
    always_offered: z.boolean().catch(false),
    true_north: z.boolean().catch(false),
    keep_awake: z.boolean().catch(false),
    /** Walking speed on the level. */
    pace_kmh: z
        .number()
        .min(WALKING_PACE_KMH.least)
        .max(WALKING_PACE_KMH.most)
        .catch(NAISMITH_PACE_KMH),
    /** How the Route Editor draws the next leg. */
    leg_mode: z.enum(LEG_MODES).catch('walk'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: settingsSchema.parse({}),
    reducers: {
        settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
            ...state,
            ...payload,
        }),
    },
});

export const { settingsChanged } = settingsSlice.actions;
