import type { RecordKind } from '@hachure/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Sketch } from '../storage/sketch';

/** A route, a track, or all of one file's waypoints, as shown before it is added. */
export interface ImportRow {
    id: string;
    name: string;
    /** What it can be added as, the likeliest first. */
    kinds: [RecordKind, ...RecordKind[]];
    /** Null to leave it out. */
    choice: RecordKind | null;
    figures?: { distance_m: number; ascent_m: number | null; started_at?: string };
    waypointCount?: number;
    sketch: Sketch | null;
    notes: string[];
    /** Says so, if the user already has it. */
    duplicate: string | null;
}

interface ImportState {
    phase: 'closed' | 'reading' | 'choosing' | 'adding';
    /** Of the reading or the adding, from 0 to 1. */
    shareDone: number;
    rows: ImportRow[];
    /** A sentence for each thing that is left out. */
    report: string[];
    /** Why there is nothing to choose from. */
    failure: string | null;
}

export const NO_IMPORT: ImportState = {
    phase: 'closed',
    shareDone: 0,
    rows: [],
    report: [],
    failure: null,
};

export const importSlice = createSlice({
    name: 'import',
    initialState: NO_IMPORT,
    reducers: {
        importChanged: (state, { payload }: PayloadAction<Partial<ImportState>>) => ({
            ...state,
            ...payload,
        }),
        importChoiceMade(state, { payload }: PayloadAction<Pick<ImportRow, 'id' | 'choice'>>) {
            const row = state.rows.find(({ id }) => id === payload.id);
            if (row && state.phase === 'choosing') row.choice = payload.choice;
        },
    },
});

export const { importChanged, importChoiceMade } = importSlice.actions;
