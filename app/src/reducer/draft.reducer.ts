import { type Position, ROUTE_MAX_POINTS, type RoutePoint } from '@hachure/core';
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../storage/drafts';

interface DraftState {
    current: Draft | null;
    /** The points before each edit, latest last. */
    past: RoutePoint[][];
    selected: number | null;
}

const UNDO_STEPS = 200;
const initialState: DraftState = { current: null, past: [], selected: null };

const pointAt = ({ lat, lon }: Position): RoutePoint => ({
    lat: Number(lat.toFixed(7)),
    lon: Number(lon.toFixed(7)),
    ele: null,
});

/** Works on the plain state: Immer's drafts of 2,000 points would make every tap lag. */
function edited(
    drafted: DraftState,
    change: (points: RoutePoint[]) => unknown,
    selected: number | null,
): DraftState {
    const state = original(drafted)!;
    if (!state.current) return state;
    const points = [...state.current.points];
    change(points);
    if (points.length > ROUTE_MAX_POINTS) return state;
    return {
        current: { ...state.current, points: freeze(points), changed: true },
        past: [...state.past, state.current.points].slice(-UNDO_STEPS),
        selected,
    };
}

export const draftSlice = createSlice({
    name: 'draft',
    initialState,
    reducers: {
        draftOpened: (_, { payload }: PayloadAction<Draft | null>) => ({
            ...initialState,
            current: payload,
        }),
        pointAdded: (state, { payload }: PayloadAction<Position>) =>
            edited(state, (points) => points.push(pointAt(payload)), null),
        pointInserted: (
            state,
            { payload: { index, at } }: PayloadAction<{ index: number; at: Position }>,
        ) => edited(state, (points) => points.splice(index, 0, pointAt(at)), index),
        pointMoved: (
            state,
            { payload: { index, at } }: PayloadAction<{ index: number; at: Position }>,
        ) => edited(state, (points) => points.splice(index, 1, pointAt(at)), index),
        pointRemoved: (state, { payload }: PayloadAction<number>) =>
            edited(state, (points) => points.splice(payload, 1), null),
        routeReversed: (state) => edited(state, (points) => points.reverse(), null),
        pointSelected(state, { payload }: PayloadAction<number | null>) {
            state.selected = payload;
        },
        editUndone(drafted) {
            const { current, past } = original(drafted)!;
            const points = past.at(-1);
            return current && points
                ? { current: { ...current, points }, past: past.slice(0, -1), selected: null }
                : drafted;
        },
    },
    selectors: {
        /** The draft, if losing it would lose any work. */
        selectUnsavedDraft: ({ current }) =>
            current?.changed && current.points.length > 0 ? current : null,
    },
});

export const {
    draftOpened,
    pointAdded,
    pointInserted,
    pointMoved,
    pointRemoved,
    routeReversed,
    pointSelected,
    editUndone,
} = draftSlice.actions;
export const { selectUnsavedDraft } = draftSlice.selectors;
