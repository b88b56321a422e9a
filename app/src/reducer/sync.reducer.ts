import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { queries } from '../store/queries';

export interface SyncCounts {
    toSend: number;
    sent: number;
    received: number;
    refused: number;
}

interface SyncState {
    phase: 'idle' | 'pushing' | 'pulling';
    /** Of the run that is under way, or else of the last one since launch. */
    counts: SyncCounts;
    failure: string | null;
    lastSyncedAtMs: number | null;
    /** Counts writes to the library, after which the desktop syncs by itself. */
    libraryWrites: number;
}

export const NO_COUNTS: SyncCounts = { toSend: 0, sent: 0, received: 0, refused: 0 };
const initialState: SyncState = {
    phase: 'idle',
    counts: NO_COUNTS,
    failure: null,
    lastSyncedAtMs: null,
    libraryWrites: 0,
};

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({
            ...state,
            ...payload,
        }),
    },
    extraReducers: (builder) =>
        builder.addCase(queries.util.invalidateTags, (state) => void state.libraryWrites++),
});

export const { syncChanged } = syncSlice.actions;
