import { useServices } from '../../providers/services';
import { formatCount } from '../../services/format/quantities';
import { usePrompts } from '../Prompts/usePrompts';

/** Confirms and signs out. A computer may be shared, so there it then offers to clear everything. */
export function useSignOut() {
    const { account, device, store } = useServices();
    const { confirm } = usePrompts();

    return async () => {
        const unsynced = await account.unsyncedCount();
        const changes = formatCount(unsynced, 'change');
        const warning = unsynced > 0 ? `${changes} will stay unsynced, on this device only. ` : '';
        const walk = store.getState().recording.current
            ? 'Your recording will be stopped and saved. '
            : '';
        const message = `${walk}${warning}Your routes, tracks and waypoints are hidden until you sign in again. Installed maps keep working.`;
        if (
            !(await confirm({ title: 'Sign out?', message, yes: 'Sign out', danger: unsynced > 0 }))
        )
            return;
        await account.signOut();

        const loss = unsynced > 0 ? `, including your ${changes}` : '';
        const clearing = {
            title: 'Clear this computer?',
            message: `Every map, route, track and setting in this browser will be deleted. What has synced stays on the account. Anything else is lost${loss}.`,
            yes: 'Clear',
            no: 'Keep',
            danger: true,
        };
        if (device.desktop && (await confirm(clearing))) device.desktop.clearComputer();
    };
}
