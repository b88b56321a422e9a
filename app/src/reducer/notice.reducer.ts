import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A passing message, shown over whichever screen is open. */
export const noticeSlice = createSlice({
    name: 'notice',
    initialState: { text: null as string | null, serial: 0 },
    reducers: {
        noticeShown: ({ serial }, { payload }: PayloadAction<string | null>) => ({
            text: payload,
            serial: serial + 1,
        }),
    },
});

export const { noticeShown } = noticeSlice.actions;
