import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { InstalledMap } from '../storage/installedMaps';

export interface Progress {
    doneBytes: number;
    totalBytes: number;
    leftS: number | null;
}

/** A folder of tiles that is safe to draw. */
export interface Mount extends Pick<
    InstalledMap['sheet'],
    'id' | 'bbox' | 'outline' | 'min_zoom' | 'max_zoom' | 'tile_size_px' | 'attribution'
> {
    /** Null for the basic map. */
    scale: number | null;
    /** Some of its deepest tiles have yet to arrive. */
    filling: boolean;
    /** A map view remembers missing tiles, so it is given a new layer when this changes. */
    revision: number;
}

interface InstallsState {
    maps: Record<string, InstalledMap>;
    progress: Record<string, Progress>;
    /** Maps whose files are being read back and checked. */
    checking: Record<string, boolean>;
    /** Apart from `maps`, so that a download's progress does not redraw the map. */
    mounts: Record<string, Mount>;
}

const initialState: InstallsState = { maps: {}, progress: {}, checking: {}, mounts: {} };

export const installsSlice = createSlice({
    name: 'installs',
    initialState,
    reducers: {
        mapsChanged(state, { payload }: PayloadAction<InstalledMap[]>) {
            for (const map of payload) {
                state.maps[map.product_id] = freeze(map);
                if (map.state !== 'downloading') delete state.progress[map.product_id];
            }
        },
        mapRemoved(state, { payload: id }: PayloadAction<string>) {
            for (const byId of Object.values(state)) delete byId[id];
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
        mounted(state, { payload }: PayloadAction<Omit<Mount, 'revision'>[]>) {
            for (const mount of payload) {
                const revision = (state.mounts[mount.id]?.revision ?? 0) + 1;
                state.mounts[mount.id] = freeze({ ...mount, revision });
            }
        },
    },
});

export const { mapsChanged, mapRemoved, progressed, checkingChanged, mounted } =
    installsSlice.actions;
