import type { User } from '@hachure/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AccountState {
    /** Outlives an expired session, so that nothing on the device waits on signing in again. */
    user: User | null;
    expired: boolean;
    /** Something that the user asked for was refused, so the sign-in screen should open. */
    signInWanted: boolean;
}

const initialState: AccountState = { user: null, expired: false, signInWanted: false };

export const accountSlice = createSlice({
    name: 'account',
    initialState,
    reducers: {
        sessionChanged(state, { payload }: PayloadAction<Pick<AccountState, 'user' | 'expired'>>) {
            Object.assign(state, payload);
        },
        signInWanted(state, { payload }: PayloadAction<boolean>) {
            state.signInWanted = payload;
        },
    },
    selectors: {
        selectUserId: ({ user }) => user?.id ?? null,
        selectSignedIn: ({ user, expired }) => user !== null && !expired,
    },
});

export const { sessionChanged, signInWanted } = accountSlice.actions;
export const { selectUserId, selectSignedIn } = accountSlice.selectors;
