import { useServices } from '../../providers/services';
import { formatBytes } from '../../services/format/quantities';
import { isUnderWay } from '../../services/maps/mapStatus';
import type { InstalledMap } from '../../storage/installedMaps';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';

/** Cancel while any of these maps is downloading, and otherwise Delete. Each asks first. */
export function useRemoval(name: string, maps: InstalledMap[]): MenuItem | undefined {
    const { myMaps, store } = useServices();
    const { attempt, confirm } = usePrompts();
    const ids = () => maps.map((map) => map.product_id);

    /** Reads redux when called, since a download goes on while its menu is open. */
    function heldBytes(counts: (map: InstalledMap) => boolean): number {
        const { maps: now } = store.getState().installs;
        return ids().reduce(
            (sum, id) => sum + (now[id] && counts(now[id]) ? now[id].bytes_done : 0),
            0,
        );
    }
    async function cancel() {
        const lostBytes = heldBytes((map) => isUnderWay(map) && map.version === 0);
        const question = {
            title: 'Cancel this download?',
            message: `The unfinished ${formatBytes(lostBytes)} of ${name} will be removed. It stays on your account.`,
            yes: 'Remove it',
            no: 'Keep it',
            danger: true,
        };
        if (lostBytes === 0 || (await confirm(question)))
            await attempt('It could not be cancelled', () => myMaps.cancel(...ids()));
    }
    async function remove() {
        const message = `This frees ${formatBytes(heldBytes(() => true))}. The account that bought it can download it again at no charge.`;
        if (await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', danger: true }))
            await attempt('It could not be deleted', () => myMaps.delete(...ids()));
    }

    if (maps.some(isUnderWay)) return { label: 'Cancel', icon: 'close', onPress: cancel };
    if (maps.length === 0) return undefined;
    return {
        label: 'Delete from this device',
        icon: 'delete-outline',
        danger: true,
        onPress: remove,
    };
}
