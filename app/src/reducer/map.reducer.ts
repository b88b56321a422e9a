import type { Bbox, Camera, Position } from '@hachure/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const BASIC_MAP = 'basic';
const OVER_BRITAIN: Camera = { centre: { lat: 54.6, lon: -3.3 }, zoom: 5.4 };
const position = z.object({ lat: z.number(), lon: z.number() });

/** What the main map remembers from one launch to the next. */
export const savedMapSchema = z.object({
    restingCamera: z.object({ centre: position, zoom: z.number() }).catch(OVER_BRITAIN),
    /** A product's id, `BASIC_MAP`, or null until the user has chosen. */
    chosenLayer: z.string().nullable().catch(null),
    welcomed: z.boolean().catch(false),
    /** The user has been told, on zooming in, that the basic map has no more detail. */
    hasSeenBasicLimit: z.boolean().catch(false),
    /** Where "Go to" is leading. */
    target: z
        .object({ name: z.string(), at: position, waypointId: z.string().optional() })
        .nullable()
        .catch(null),
    /** The ids of the current route, and of a saved track that is drawn with it. */
    shown: z
        .object({ route: z.string().nullable(), track: z.string().nullable() })
        .catch({ route: null, track: null }),
});

type SavedMap = z.infer<typeof savedMapSchema>;

export type MapRequest = { bbox: Bbox; minZoom?: number } | Camera;

export interface Target {
    name: string;
    at: Position;
    /** Set when it is a saved waypoint. */
    waypointId?: string;
}

export interface Pin extends Target {
    panelOpen: boolean;
}

interface MapState {
    saved: SavedMap;
    /** Changes on every frame of a pan. */
    camera: Camera;
    /** Where another screen wants the map to go. */
    request: MapRequest | null;
    /** The map keeps the walker in its centre. */
    centredOnUser: boolean;
    pin: Pin | null;
}

const initialState: MapState = {
    saved: savedMapSchema.parse({}),
    camera: OVER_BRITAIN,
    request: null,
    centredOnUser: false,
    pin: null,
};

export const mapSlice = createSlice({
    name: 'map',
    initialState,
    reducers: {
        savedMapLoaded(state, { payload }: PayloadAction<SavedMap>) {
            state.saved = payload;
            state.camera = payload.restingCamera;
        },
        mapMoved(state, { payload }: PayloadAction<{ camera: Camera; atRest: boolean }>) {
            state.camera = payload.camera;
            if (payload.atRest) state.saved.restingCamera = payload.camera;
        },
        mapRequested(state, { payload }: PayloadAction<MapRequest | null>) {
            state.request = payload;
            if (payload) state.centredOnUser = false;
        },
        centredOnUserChanged(state, { payload }: PayloadAction<boolean>) {
            state.centredOnUser = payload;
        },
        pinChanged(state, { payload }: PayloadAction<Pin | null>) {
            state.pin = payload;
        },
        targetChosen(state, { payload }: PayloadAction<Target | null>) {
            state.saved.target = payload;
        },
        shownChanged(state, { payload }: PayloadAction<Partial<SavedMap['shown']>>) {
            Object.assign(state.saved.shown, payload);
        },
        layerChosen(state, { payload }: PayloadAction<string>) {
            state.saved.chosenLayer = payload;
        },
        /** A sheet that has just been installed must not stay hidden by "basic map only". */
        sheetAdded(state, { payload: id }: PayloadAction<string>) {
            if (state.saved.chosenLayer === BASIC_MAP) state.saved.chosenLayer = id;
        },
        basicLimitSeen(state) {
            state.saved.hasSeenBasicLimit = true;
            // Skip the welcome card, which also says what the basic map lacks.
            state.saved.welcomed = true;
        },
        welcomeDismissed(state) {
            state.saved.welcomed = true;
        },
    },
});

export const {
    savedMapLoaded,
    mapMoved,
    mapRequested,
    centredOnUserChanged,
    pinChanged,
    targetChosen,
    shownChanged,
    layerChosen,
    sheetAdded,
    basicLimitSeen,
    welcomeDismissed,
} = mapSlice.actions;
