import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { FollowedRoute, Guidance } from '../storage/following';

interface FollowingState {
    route: FollowedRoute | null;
    guidance: Guidance;
    canNotify: boolean;
}

export const NO_GUIDANCE: Guidance = {
    progress: null,
    pace: { levelM: 0, takenS: 0, since: null },
    silenced: false,
    warnedAtMs: 0,
    lostAlertAtMs: 0,
};
const initialState: FollowingState = { route: null, guidance: NO_GUIDANCE, canNotify: true };

export const followingSlice = createSlice({
    name: 'following',
    initialState,
    reducers: {
        followingChanged(state, { payload }: PayloadAction<Partial<FollowingState>>) {
            // Immer skips what is frozen, instead of visiting each point.
            if (payload.route) freeze(payload.route);
            Object.assign(state, payload);
        },
    },
    selectors: {
        selectIsGuiding: ({ route, guidance }) => route !== null && !guidance.progress?.arrived,
        /** The route's nearest point, while the walker is not on it. */
        selectRejoinPoint: ({ guidance: { progress } }) =>
            progress && (!progress.place || progress.straying.offRoute) ? progress.nearest : null,
    },
});

export const { followingChanged } = followingSlice.actions;
export const { selectIsGuiding, selectRejoinPoint } = followingSlice.selectors;
