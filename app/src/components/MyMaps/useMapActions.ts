import type { Sheet } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { layerChosen } from '../../reducer/map.reducer';
import { isUnderWay, selectMapStatus } from '../../services/maps/mapStatus';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';
import { useDownload, useNextStep } from './useDownload';
import { useRemoval } from './useRemoval';
import { useSaveForPhone } from './useSaveForPhone';

/** Shows the ground in `bbox` with this sheet's scale on top. */
export function useShowOnMap(sheet: Sheet | undefined, bbox = sheet?.bbox): MenuItem | undefined {
    const { store } = useServices();
    const go = useGo();
    if (!sheet || !bbox) return undefined;
    return {
        label: 'Show on map',
        icon: 'map',
        onPress() {
            store.dispatch(layerChosen(sheet.id));
            go.map({ bbox, minZoom: sheet.min_zoom + 0.1 });
        },
    };
}

/** What can be done with one of the user's sheets as it stands. `next` is the obvious step, if any. */
export function useMapActions(sheet: Sheet) {
    const { id } = sheet;
    const { myMaps } = useServices();
    const download = useDownload();
    const { attempt } = usePrompts();
    const status = useAppSelector((state) => selectMapStatus(state, id));
    const map = useAppSelector((state) => state.installs.maps[id]);
    const drawable = useAppSelector((state) => id in state.installs.tileSources);
    const removal = useRemoval(sheet.name, map ? [map] : []);
    const saveForPhone = useSaveForPhone(sheet);

    const others: MenuItem[] = [];
    if (status === 'queued')
        others.push({
            label: 'Download next',
            icon: 'format-vertical-align-top',
            onPress: () => download([sheet]),
        });
    if (map?.version && !isUnderWay(map) && status !== 'deleting')
        others.push({
            label: 'Check and repair',
            icon: 'wrench-outline',
            onPress: () => attempt('It could not be checked', () => myMaps.repair(id)),
        });
    if (saveForPhone) others.push(saveForPhone);
    if (removal) others.push(removal);
    return {
        next: useNextStep(status, [sheet]),
        show: useShowOnMap(drawable ? sheet : undefined),
        others,
    };
}
