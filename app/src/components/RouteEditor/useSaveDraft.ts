import { useServices } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { usePrompts } from '../Prompts/usePrompts';

/** Asks for the route's name, and saves it. */
export function useSaveDraft() {
    const { drafts, planner, store } = useServices();
    const { askName } = usePrompts();
    return () =>
        askName({
            title: 'Save this route',
            suggestion: store.getState().draft.current?.basedOn?.name ?? '',
            async save(name) {
                await planner.settled();
                await drafts.save(name);
                store.dispatch(noticeShown(`${name} is saved in Routes.`));
            },
        });
}
