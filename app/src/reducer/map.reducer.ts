import type { Bbox, Camera } from '@hachure/core';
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
});

type MapMemory = z.infer<typeof mapMemorySchema>;

export type MapRequest = { bbox: Bbox; minZoom?: number } | Camera;

interface MapState {
    memory: MapMemory;
    /** Changes on every frame of a pan. */
    camera: Camera;
    /** Where another screen wants the map to go. */
    request: MapRequest | null;
}

const initialState: MapState = {
    memory: mapMemorySchema.parse({}),
    camera: OVER_BRITAIN,
    request: null,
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
        },
        layerChosen(state, { payload }: PayloadAction<string>) {
            state.memory.chosenLayer = payload;
        },
        welcomeDismissed(state) {
            state.memory.welcomed = true;
        },
    },
});

export const { mapRemembered, mapMoved, mapRequested, layerChosen, welcomeDismissed } =
    mapSlice.actions;
