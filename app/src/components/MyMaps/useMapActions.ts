import type { Sheet } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import { layerChosen } from '../../reducer/map.reducer';
import { formatBytes, formatCount } from '../../services/format/quantities';
import {
    isUnderWay,
    type MapStatus,
    selectMapStatus,
    selectWouldUseMobileData,
} from '../../services/maps/mapStatus';
import { remainingBytes, requireSpace } from '../../services/maps/space';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';

/** Starts downloads, once there is room and the user has accepted any cost in mobile data. */
export function useDownload() {
    const services = useServices();
    const go = useGo();
    const { attempt, confirm } = usePrompts();
    return (sheets: Sheet[]) =>
        attempt('The download could not start', async () => {
            const state = services.store.getState();
            const mobileDataAgreed = selectWouldUseMobileData(state);
            if (mobileDataAgreed) {
                await requireSpace(services, sheets);
                const bytes = sheets.reduce((sum, { id, size_bytes }) => {
                    const map = state.installs.maps[id];
                    return sum + (map?.version ? size_bytes : remainingBytes(size_bytes, map));
                }, 0);
                const what =
                    sheets.length === 1 ? sheets[0]!.name : formatCount(sheets.length, 'map');
                const message = `You are not on Wi-Fi. Downloading ${what} will use up to ${formatBytes(bytes)} of mobile data.`;
                if (
                    !(await confirm({
                        title: 'Use mobile data?',
                        message,
                        yes: 'Download',
                        no: 'Not now',
                    }))
                )
                    return;
            }
            await services.myMaps.download(sheets, { mobileDataAgreed });
            if (!selectSignedIn(state)) go.page('SignIn');
        });
}

/** What can be done with one of the user's maps as it stands. `next` is the obvious step, if any. */
export function useMapActions(sheet: Sheet) {
    const { id, name } = sheet;
    const { myMaps, store } = useServices();
    const go = useGo();
    const download = useDownload();
    const { attempt, confirm } = usePrompts();
    const status = useAppSelector((state) => selectMapStatus(state, id));
    const map = useAppSelector((state) => state.installs.maps[id]);
    const drawable = useAppSelector((state) => id in state.installs.tileSources);

    const fetching = (label: string, icon: MenuItem['icon']): MenuItem => ({
        label,
        icon,
        onPress: () => download([sheet]),
    });
    const pause: MenuItem = {
        label: 'Pause',
        icon: 'pause',
        onPress: () => attempt('It could not be paused', () => myMaps.pause(id)),
    };
    const nextSteps: Partial<Record<MapStatus, MenuItem>> = {
        not_installed: fetching('Download', 'download'),
        paused: fetching('Resume', 'play'),
        mobile_data: fetching('Download now', 'download'),
        outdated: fetching('Update', 'update'),
        failed: fetching('Retry', 'refresh'),
        signed_out: { label: 'Sign in', icon: 'login', onPress: () => go.page('SignIn') },
        queued: pause,
        downloading: pause,
        updating: pause,
        repairing: pause,
    };

    async function cancel() {
        const message = `The ${formatBytes(map!.bytes_done)} of ${name} that has arrived will be removed. The map stays on your account.`;
        const losesNothing = map!.version > 0 || map!.bytes_done === 0;
        if (
            losesNothing ||
            (await confirm({
                title: 'Cancel this download?',
                message,
                yes: 'Remove it',
                no: 'Keep it',
                danger: true,
            }))
        ) {
            await attempt('It could not be cancelled', () => myMaps.cancel(id));
        }
    }
    async function remove() {
        const message = `This frees ${formatBytes(map!.bytes_done)}. The account that bought it can download it again at no charge.`;
        if (await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', danger: true })) {
            await attempt('It could not be deleted', () => myMaps.delete(id));
        }
    }
    function showOnMap() {
        store.dispatch(layerChosen(id));
        go.map({ bbox: sheet.bbox, minZoom: sheet.min_zoom + 0.1 });
    }

    const others: MenuItem[] = [];
    if (map && isUnderWay(map)) others.push({ label: 'Cancel', icon: 'close', onPress: cancel });
    else if (map) {
        if (map.version > 0)
            others.push({
                label: 'Check and repair',
                icon: 'wrench-outline',
                onPress: () => attempt('It could not be checked', () => myMaps.repair(id)),
            });
        others.push({
            label: 'Delete from this device',
            icon: 'delete-outline',
            danger: true,
            onPress: remove,
        });
    }
    const show: MenuItem | undefined = drawable
        ? { label: 'Show on map', icon: 'map', onPress: showOnMap }
        : undefined;
    return { next: nextSteps[status], show, others };
}
