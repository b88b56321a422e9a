import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix, Heading, LocationAccess } from '../ports/Sensors';

interface PositionState {
    access: LocationAccess;
    fix: Fix | null;
    /** The fix is too old to be trusted as where the walker is now. */
    stale: boolean;
    /** The background task could not be started. */
    screenOnOnly: boolean;
    heading: Heading | null;
    hasCompass: boolean;
}

const initialState: PositionState = {
    access: 'unasked',
    fix: null,
    stale: false,
    screenOnOnly: false,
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
    selectors: {
        selectFreshFix: ({ fix, stale }) => (stale ? null : fix),
    },
});

export const { positionChanged } = positionSlice.actions;
export const { selectFreshFix } = positionSlice.selectors;
