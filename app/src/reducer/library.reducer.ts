import { createSlice } from '@reduxjs/toolkit';

/** Routes, tracks and waypoints stay in SQLite. Screens read them again when this counts up. */
export const librarySlice = createSlice({
    name: 'library',
    initialState: { revision: 0 },
    reducers: { libraryChanged: ({ revision }) => ({ revision: revision + 1 }) },
});

export const { libraryChanged } = librarySlice.actions;
