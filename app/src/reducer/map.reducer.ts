import type { Bbox, Camera, Position } from '@hachure/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const BASIC_MAP = 'basic';
const OVER_BRITAIN: Camera = { centre: { lat: 54.6, lon: -3.3 }, zoom: 5.4 };
const position = z.object({ lat: z.number(), lon: z.number() });

/** What the main map remembers from one launch to the next. */
export const mapMemorySchema = z.object({
    restingCamera: z.object({ centre: position, zoom: z.number() }).catch(OVER_BRITAIN),
    /** A product's id, `BASIC_MAP`, or null until the user has chosen. */
    chosenLayer: z.string().nullable().catch(null),
    welcomed: z.boolean().catch(false),
    /** Where "Go to" is leading. */
    target: z.object({ name: z.string(), at: position }).nullable().catch(null),
    /** The ids of the current route, and of a saved track that is drawn with it. */
    shown: z
        .object({ route: z.string().nullable(), track: z.string().nullable() })
        .catch({ route: null, track: null }),
});

type MapMemory = z.infer<typeof mapMemorySchema>;

export type MapRequest = { bbox: Bbox; minZoom?: number } | Camera;

export interface Target {
    name: string;
    at: Position;
}

export interface Pin extends Target {
    /** Set when the pin is on a saved waypoint. */
    waypointId?: string;
    sheetOpen: boolean;
}

interface MapState {
    memory: MapMemory;
    /** Changes on every frame of a pan. */
    camera: Camera;
    /** Where another screen wants the map to go. */
    request: MapRequest | null;
    /** The map keeps the walker in its centre. */
    following: boolean;
    pin: Pin | null;
}

const initialState: MapState = {
    memory: mapMemorySchema.parse({}),
    camera: OVER_BRITAIN,
    request: null,
    following: false,
    pin: null,
};

export const mapSlice = createSlice({
    name: 'map',
    initialState,
    reducers: {
        mapRemembered(state, { payload }: PayloadAction<MapMemory>) {
            state.memory = payload;
            state.camera = payload.restingCamera;
        },
        mapMoved(state, { payload }: PayloadAction<{ camera: Camera; atRest: boolean }>) {
            state.camera = payload.camera;
            if (payload.atRest) state.memory.restingCamera = payload.camera;
        },
        mapRequested(state, { payload }: PayloadAction<MapRequest | null>) {
            state.request = payload;
            if (payload) state.following = false;
        },
        followingChanged(state, { payload }: PayloadAction<boolean>) {
            state.following = payload;
        },
        pinChanged(state, { payload }: PayloadAction<Pin | null>) {
            state.pin = payload;
        },
        targetChosen(state, { payload }: PayloadAction<Target | null>) {
            state.memory.target = payload;
        },
        shownChanged(state, { payload }: PayloadAction<Partial<MapMemory['shown']>>) {
            Object.assign(state.memory.shown, payload);
        },
        layerChosen(state, { payload }: PayloadAction<string>) {
            state.memory.chosenLayer = payload;
        },
        welcomeDismissed(state) {
            state.memory.welcomed = true;
        },
    },
});

export const {
    mapRemembered,
    mapMoved,
    mapRequested,
    followingChanged,
    pinChanged,
    targetChosen,
    shownChanged,
    layerChosen,
    welcomeDismissed,
} = mapSlice.actions;
