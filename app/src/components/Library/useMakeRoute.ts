import type { Track } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { routeAlong } from '../../services/library/routeAlong';
import { usePrompts } from '../Prompts/usePrompts';

/** Asks for a name, saves a route along a track, and opens it. */
export function useMakeRoute() {
    const go = useGo();
    const { library, store } = useServices();
    const { askName } = usePrompts();
    return (track: Track) => {
        const gaps = track.segments.length > 1 ? ' A straight leg will cross each gap.' : '';
        async function save(name: string) {
            const [id] = await library.add([await routeAlong(track, name)]);
            store.dispatch(noticeShown(`${name} is saved in Routes.`));
            go.page('Detail', { id: id! });
        }
        const message = `The track stays as it is.${gaps}`;
        return askName({ title: 'Make a route', message, suggestion: track.name, save });
    };
}
