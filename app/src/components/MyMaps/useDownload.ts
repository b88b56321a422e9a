import type { Sheet } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { mobileDataBytes } from '../../services/maps/download/mobileData';
import { type MapStatus, selectWouldUseMobileData } from '../../services/maps/mapStatus';
import { requireSpace } from '../../services/maps/space';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';

/** Starts downloads, once there is room and the user has accepted any cost in mobile data. */
export function useDownload() {
    const services = useServices();
    const go = useGo();
    const { attempt, confirm } = usePrompts();

    async function agreesToMobileData(sheets: Sheet[]) {
        await requireSpace(services, sheets);
        const { maps } = services.store.getState().installs;
        const bytes = sheets.reduce(
            (sum, sheet) => sum + mobileDataBytes(sheet, maps[sheet.id]),
            0,
        );
        const what = sheets.length === 1 ? sheets[0]!.name : formatCount(sheets.length, 'map');
        return confirm({
            title: 'Use mobile data?',
            message: `You are not on Wi-Fi. Downloading ${what} can use about ${formatBytes(bytes)} of mobile data.`,
            yes: 'Download',
            no: 'Not now',
        });
    }

    return (sheets: Sheet[], onQueued?: () => void) =>
        attempt('The download could not start', async () => {
            const state = services.store.getState();
            const mobileDataAgreed = selectWouldUseMobileData(state);
            if (mobileDataAgreed && !(await agreesToMobileData(sheets))) return;
            await services.myMaps.download(sheets, { mobileDataAgreed });
            onQueued?.();
            if (!selectSignedIn(state)) go.page('SignIn');
        });
}

/** The obvious thing to do next with sheets in this state, if there is one. */
export function useNextStep(status: MapStatus, sheets: Sheet[]): MenuItem | undefined {
    const { myMaps } = useServices();
    const go = useGo();
    const download = useDownload();
    const { attempt } = usePrompts();

    const downloadAs = (label: string, icon: MenuItem['icon']): MenuItem => ({
        label,
        icon,
        onPress: () => download(sheets),
    });
    const pause: MenuItem = {
        label: 'Pause',
        icon: 'pause',
        onPress: () =>
            attempt('It could not be paused', () => myMaps.pause(...sheets.map(({ id }) => id))),
    };
    const steps: Partial<Record<MapStatus, MenuItem>> = {
        not_installed: downloadAs('Download', 'download'),
        paused: downloadAs('Resume', 'play'),
        mobile_data: downloadAs('Download now', 'download'),
        outdated: downloadAs('Update', 'download'),
        failed: downloadAs('Retry', 'refresh'),
        import_stopped: downloadAs('Download the rest', 'download'),
        signed_out: { label: 'Sign in', icon: 'login', onPress: () => go.page('SignIn') },
        queued: pause,
        downloading: pause,
        updating: pause,
        repairing: pause,
    };
    return steps[status];
}
