import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { isOnServer, type Summary } from '../../storage/summaries';
import { usePrompts } from '../Prompts/usePrompts';

/** Asks, deletes the record, and leaves its page. */
export function useDeleteRecord(summary: Summary) {
    const { id, name } = summary;
    const go = useGo();
    const { library } = useServices();
    const { attempt, confirm } = usePrompts();
    const message = isOnServer(summary)
        ? 'It will go from your account and your other devices too, when they sync.'
        : 'It cannot be brought back.';
    return async () => {
        if (await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', danger: true }))
            await attempt('It could not be deleted', () => library.remove(id).then(go.back));
    };
}
