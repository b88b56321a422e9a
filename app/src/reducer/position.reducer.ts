import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix, Heading, LocationAccess } from '../ports/Sensors';

interface PositionState {
    access: LocationAccess;
    fix: Fix | null;
    /** The fix is too old to be trusted as where the walker is now. */
    stale: boolean;
    heading: Heading | null;
    hasCompass: boolean;
}

const initialState: PositionState = {
    access: 'unasked',
    fix: null,
    stale: false,
    heading: null,
    hasCompass: true,
};

export const positionSlice = createSlice({
    name: 'position',
    initialState,
    reducers: {
        positionChanged(state, { payload }: PayloadAction<Partial<PositionState>>) {
            Object.assign(state, payload);
        },
    },
});

export const { positionChanged } = positionSlice.actions;
