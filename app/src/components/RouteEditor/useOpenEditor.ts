import type { Position, Route } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { draftStarted, selectUnsavedDraft } from '../../reducer/draft.reducer';
import { usePrompts } from '../Prompts/usePrompts';

const UNFINISHED = {
    title: 'You have an unsaved route',
    message: 'Carry on with that one, or discard it to start this.',
    yes: 'Discard it',
    no: 'Carry on',
    danger: true,
};

/** Opens the editor on a saved route, on a new one from some position, or on an empty one. */
export function useOpenEditor() {
    const go = useGo();
    const { store, planner } = useServices();
    const { confirm } = usePrompts();
    return async (from?: Route | Position) => {
        const unsaved = selectUnsavedDraft(store.getState());
        if (!unsaved || (await confirm(UNFINISHED))) {
            store.dispatch(draftStarted(from && 'points' in from ? from : null));
            if (from && 'lat' in from) planner.add(from);
        }
        go.page('RouteEditor');
    };
}
