import { lineToRoute, runStepsAsync, type Track } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { yieldToUi } from '../../services/yieldToUi';
import { usePrompts } from '../Prompts/usePrompts';

/** Asks for a name, saves a route along a track, and opens it. */
export function useMakeRoute() {
    const go = useGo();
    const { library, store } = useServices();
    const { askName } = usePrompts();
    return (track: Track) => {
        const gaps = track.segments.length > 1 ? ' A straight leg will cross each gap.' : '';
        async function save(name: string) {
            const route = await runStepsAsync(lineToRoute(track.segments), yieldToUi);
            const [id] = await library.add([
                { kind: 'route', record: { ...route, name, origin: 'phone' } },
            ]);
            store.dispatch(noticeShown(`${name} is saved in Routes.`));
            go.page('Detail', { id: id! });
        }
        const message = `The track stays as it is.${gaps}`;
        return askName({ title: 'Make a route', message, suggestion: track.name, save });
    };
}
