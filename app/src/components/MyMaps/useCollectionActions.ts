import type { Collection } from '@hachure/core';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { formatBytes } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { selectCollectionSheets, totalSizeBytes } from '../../services/maps/collectionStatus';
import { selectMapStatus } from '../../services/maps/mapStatus';
import { nearestFirst } from '../../services/shop/browse';
import type { MenuItem } from '../Prompts/usePrompts';
import { useDownload, useNextStep } from './useDownload';
import { useShowOnMap } from './useMapActions';
import { useRemoval } from './useRemoval';

/** What can be done with one of the user's collections. `ways` are those to get more of it. */
export function useCollectionActions(collection: Collection) {
    const { id, name } = collection;
    const { store } = useServices();
    const go = useGo();
    const download = useDownload();
    const { onDevice, usable, absent, unfinished, outdated } = useAppSelector((state) =>
        selectCollectionSheets(state, collection),
    );
    const pending = unfinished.length > 0 ? unfinished : outdated;
    const status = useAppSelector((state) =>
        pending[0] ? selectMapStatus(state, pending[0].id) : 'installed',
    );

    const all: MenuItem = {
        label: dotted(
            onDevice.length > 0 ? 'Download the rest' : 'Download all',
            formatBytes(totalSizeBytes(absent)),
        ),
        icon: 'download',
        onPress: () =>
            download(nearestFirst(absent, store.getState().map.saved.restingCamera.centre)),
    };
    const picked: MenuItem = {
        label: 'Choose sheets',
        icon: 'view-grid-plus-outline',
        onPress: () => go.page('ChooseSheets', { id }),
    };
    const forRoute: MenuItem = {
        label: 'For a route',
        icon: 'map-marker-path',
        onPress: () => go.page('ChooseSheets', { id, forRoute: true }),
    };
    return {
        status,
        next: useNextStep(status, pending),
        ways: absent.length > 0 ? [all, picked, forRoute] : [],
        show: useShowOnMap(
            usable[0]?.sheet,
            usable.length === collection.sheet_ids.length ? collection.bbox : undefined,
        ),
        removal: useRemoval(name, onDevice),
    };
}
