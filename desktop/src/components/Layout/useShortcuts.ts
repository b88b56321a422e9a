import { useEffect, useEffectEvent } from 'react';
import { useGo } from '../../../../app/src/navigation/useGo';
import { useServices } from '../../../../app/src/providers/services';
import { selectPlan } from '../../../../app/src/reducer/draft.reducer';

/** "Ctrl+Shift+z". A Mac's Command key counts as Ctrl. */
function nameOf({ ctrlKey, metaKey, shiftKey, key }: KeyboardEvent): string {
    return ctrlKey || metaKey ? `Ctrl+${shiftKey ? 'Shift+' : ''}${key.toLowerCase()}` : key;
}

/** The open page's own search box. Pages beneath it stay in the document, hidden. */
const searchBox = () =>
    document.querySelector<HTMLElement>('[enterkeyhint=search]:not([aria-hidden=true] *)');

const FIND_SCREENS = ['Find', 'EditorFind'];

/** Opening Find puts the cursor in its box, which is drawn a few frames later. */
function useFocusOnFind(screen: string): void {
    useEffect(() => {
        if (!FIND_SCREENS.includes(screen)) return;
        let frame = requestAnimationFrame(function focus() {
            searchBox()?.focus();
            if (document.activeElement !== searchBox()) frame = requestAnimationFrame(focus);
        });
        return () => cancelAnimationFrame(frame);
    }, [screen]);
}

export function useShortcuts(screen: string): void {
    const go = useGo();
    const { planner, store } = useServices();
    useFocusOnFind(screen);

    function deleteStop() {
        const state = store.getState();
        const order = state.draft.selected ?? selectPlan(state).length - 1;
        if (order >= 0) planner.remove(order);
    }
    const isEditing = screen === 'RouteEditor';
    function search() {
        if (FIND_SCREENS.includes(screen)) searchBox()?.focus();
        else if (isEditing) go.page('EditorFind');
        else go.tab('Find');
    }
    const actions: Record<string, () => void> = {
        '/': search,
        'Ctrl+f': () => (searchBox() ? searchBox()?.focus() : search()),
        ...(screen !== 'Print' && { 'Ctrl+p': () => go.page('Print') }),
        ...(isEditing && {
            'Ctrl+z': () => planner.undo(),
            'Ctrl+Shift+z': () => planner.redo(),
            'Ctrl+y': () => planner.redo(),
            Delete: deleteStop,
            Backspace: deleteStop,
        }),
    };

    const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
        const action = actions[nameOf(event)];
        const isBusy =
            event.target instanceof HTMLInputElement ||
            document.querySelector('dialog, [role$=dialog]');
        if (!action || isBusy) return;
        event.preventDefault();
        action();
    });
    useEffect(() => {
        window.addEventListener('keydown', onKeyDown);
        return () => window.removeEventListener('keydown', onKeyDown);
    }, []);
}
