import {
    isSameLine,
    type NoPath,
    planOf,
    type Route,
    type RouteLine,
    stopsOf,
} from '@hachure/core';
import {
    createSelector,
    createSlice,
    freeze,
    original,
    type PayloadAction,
} from '@reduxjs/toolkit';
import type { Draft, LineEdit } from '../storage/drafts';

/** What the user should know of the leg that leads to a stop: why it is straight, or that it is long. */
export interface LegNote {
    stop: number;
    reason: NoPath | 'detour' | 'off_path';
}

interface DraftState {
    current: Draft | null;
    /** Stops are known by their order in `selectPlan`, from 0. */
    selected: number | null;
    /** About the last edit. */
    note: LegNote | null;
}

const UNDO_STEPS = 200;
/** Undo is stored with the draft after every edit, so its size is limited too. */
const UNDO_POINTS = 20_000;
const initialState: DraftState = { current: null, selected: null, note: null };

/** The edit that turns one line into another. Points that did not change are the same objects. */
function editBetween(from: RouteLine, { points, stops }: RouteLine): LineEdit {
    const most = Math.min(from.points.length, points.length);
    let [start, kept] = [0, 0];
    while (start < most && from.points[start] === points[start]) start++;
    while (start + kept < most && from.points.at(-1 - kept) === points.at(-1 - kept)) kept++;
    const removeCount = from.points.length - start - kept;
    return freeze({ start, removeCount, points: points.slice(start, points.length - kept), stops });
}

function afterEdit({ points }: RouteLine, edit: LineEdit): RouteLine {
    const after = points.slice(edit.start + edit.removeCount);
    return {
        points: freeze(points.slice(0, edit.start).concat(edit.points, after)),
        stops: edit.stops,
    };
}

function latestOf(edits: LineEdit[]): LineEdit[] {
    let size = 0;
    const tooOld = edits.findLastIndex(
        ({ points, stops }) => (size += points.length + stops.length) > UNDO_POINTS,
    );
    return edits.slice(tooOld + 1).slice(-UNDO_STEPS);
}

// These work on the plain state, since Immer's proxies of 2,000 points would make every tap lag.
function stepped(state: DraftState, from: 'undo' | 'redo', to: 'undo' | 'redo'): DraftState {
    const draft = original(state)!.current;
    const edit = draft?.[from].at(-1);
    if (!draft || !edit) return state;
    const line = afterEdit(draft, edit);
    const history = {
        [from]: draft[from].slice(0, -1),
        [to]: [...draft[to], editBetween(line, draft)],
    };
    return { ...initialState, current: { ...draft, ...line, ...history } };
}

function isChanged(draft: Draft): boolean {
    const saved = draft.basedOn ?? { points: [] };
    const stopsText = (line: Pick<Route, 'points' | 'stops'>) =>
        JSON.stringify(stopsOf(line), ['index', 'leg', 'name']);
    return !isSameLine(draft.points, saved.points) || stopsText(draft) !== stopsText(saved);
}

const selectDraft = ({ current }: DraftState) => current;

export const draftSlice = createSlice({
    name: 'draft',
    initialState,
    reducers: {
        draftOpened: (_, { payload }: PayloadAction<Draft | null>) => ({
            ...initialState,
            current: payload,
        }),
        /** Opens a saved route, or an empty one. */
        draftStarted(_, { payload: basedOn }: PayloadAction<Route | null>) {
            const line = { points: basedOn?.points ?? [], stops: basedOn ? stopsOf(basedOn) : [] };
            return { ...initialState, current: { ...line, basedOn, undo: [], redo: [] } };
        },
        lineEdited(
            state,
            action: PayloadAction<{ line: RouteLine } & Omit<DraftState, 'current'>>,
        ) {
            const { line, selected, note } = action.payload;
            const draft = original(state)!.current;
            if (!draft) return state;
            const undo = latestOf([...draft.undo, editBetween(line, draft)]);
            freeze(line.points);
            return { current: { ...draft, ...line, undo, redo: [] }, selected, note };
        },
        editUndone: (state) => stepped(state, 'undo', 'redo'),
        editRedone: (state) => stepped(state, 'redo', 'undo'),
        /** Keeps a rename of the route being edited from passing for someone else's change. */
        routeRenamed(state, { payload }: PayloadAction<Pick<Route, 'id' | 'name'>>) {
            const basedOn = state.current?.basedOn;
            if (basedOn?.id === payload.id) basedOn.name = payload.name;
        },
        stopSelected(state, { payload }: PayloadAction<number | null>) {
            state.selected = payload;
        },
    },
    selectors: {
        /** The draft, if losing it would lose any work. */
        selectUnsavedDraft: createSelector([selectDraft], (draft) =>
            draft && draft.points.length > 0 && isChanged(draft) ? draft : null,
        ),
        selectPlan: createSelector([selectDraft], (draft) => (draft ? planOf(draft) : [])),
    },
});

export const {
    draftOpened,
    draftStarted,
    lineEdited,
    editUndone,
    editRedone,
    routeRenamed,
    stopSelected,
} = draftSlice.actions;
export const { selectUnsavedDraft, selectPlan } = draftSlice.selectors;
