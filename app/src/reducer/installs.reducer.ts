import type { Bbox } from '@hachure/core';
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { InstalledMap } from '../storage/installedMaps';

export interface Progress {
    doneBytes: number;
    totalBytes: number;
    leftS: number | null;
}

/** The ground that a part's tiles cover, and their zoom. */
export interface Extent {
    zoom: number;
    bbox: Bbox;
}

/** A package that has tiles on the disk. */
export interface TileSource extends Pick<
    InstalledMap['sheet'],
    'id' | 'bbox' | 'outline' | 'min_zoom' | 'max_zoom' | 'tile_size_px' | 'attribution'
> {
    /** Null for the basic map. */
    scale: number | null;
    /** Where its tiles are, if not in its own folder. */
    sharedFolder?: string | null;
    /** Its parts that may hold a truncated tile, and must not be drawn until they are read back. */
    unchecked?: Extent[];
    /** Some of its deepest tiles have yet to arrive. */
    incomplete: boolean;
    /** A map view remembers missing tiles, so it is given a new layer when this changes. */
    revision: number;
}

interface InstallsState {
    maps: Record<string, InstalledMap>;
    progress: Record<string, Progress>;
    /** Maps whose files are being read back and checked. */
    checking: Record<string, boolean>;
    /** Apart from `maps`, so that a download's progress does not redraw the map. */
    tileSources: Record<string, TileSource>;
}

const initialState: InstallsState = { maps: {}, progress: {}, checking: {}, tileSources: {} };

// The long tables are rebuilt as plain objects: Immer's drafts of 500 sheets would slow the launch.
export const installsSlice = createSlice({
    name: 'installs',
    initialState,
    reducers: {
        mapsChanged(state, { payload }: PayloadAction<InstalledMap[]>) {
            const maps = { ...original(state.maps) };
            for (const map of payload) maps[map.product_id] = map;
            state.maps = freeze(maps);
            for (const id in state.progress)
                if (maps[id]?.state !== 'downloading') delete state.progress[id];
        },
        mapsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
            for (const byId of Object.values(state)) for (const id of ids) delete byId[id];
        },
        progressed(
            state,
            { payload: { id, ...progress } }: PayloadAction<Progress & { id: string }>,
        ) {
            state.progress[id] = progress;
        },
        checkingChanged(state, { payload }: PayloadAction<{ id: string; checking: boolean }>) {
            state.checking[payload.id] = payload.checking;
        },
        uncheckedChanged(state, { payload }: PayloadAction<{ id: string; unchecked: Extent[] }>) {
            const { id, unchecked } = payload;
            const tileSources = original(state.tileSources)!;
            if (tileSources[id])
                state.tileSources = freeze({
                    ...tileSources,
                    [id]: { ...tileSources[id], unchecked },
                });
        },
        tileSourcesChanged(state, { payload }: PayloadAction<Omit<TileSource, 'revision'>[]>) {
            const tileSources = { ...original(state.tileSources) };
            for (const source of payload)
                tileSources[source.id] = {
                    ...tileSources[source.id],
                    ...source,
                    revision: (tileSources[source.id]?.revision ?? 0) + 1,
                };
            state.tileSources = freeze(tileSources);
        },
    },
});

export const {
    mapsChanged,
    mapsRemoved,
    progressed,
    checkingChanged,
    uncheckedChanged,
    tileSourcesChanged,
} = installsSlice.actions;
