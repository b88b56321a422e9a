import type { Position } from '@hachure/core';
import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Recording } from '../storage/recording';

/** The track so far, as it is drawn: pieces that no longer change, and a short end that does. */
export interface LiveLine {
    settled: Position[][];
    tail: Position[];
}

interface RecordingState {
    current: Recording | null;
    line: LiveLine;
    /** Why fixes are being held in memory instead of stored. */
    writeFailure: string | null;
    /** The name of a track that reached the time limit, until the user has been told. */
    cappedTrack: string | null;
}

export const NO_LINE: LiveLine = { settled: [], tail: [] };
const initialState: RecordingState = {
    current: null,
    line: NO_LINE,
    writeFailure: null,
    cappedTrack: null,
};

export const recordingSlice = createSlice({
    name: 'recording',
    initialState,
    reducers: {
        recordingChanged(state, { payload }: PayloadAction<Partial<RecordingState>>) {
            if (payload.line) freeze(payload.line);
            Object.assign(state, payload);
        },
    },
});

export const { recordingChanged } = recordingSlice.actions;
