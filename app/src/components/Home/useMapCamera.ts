import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { mapRequested } from '../../reducer/map.reducer';
import { watch } from '../../store/store';
import type { LayeredMapHandle } from '../Map/LayeredMap';

const WALKING_ZOOM = 14;
/** From further out than this, locating also zooms in. */
const NEAR_ENOUGH_ZOOM = 12.5;
export const GLIDE_MS = 300;

/** Moves the main map to where other screens ask, and after the walker while it is following. */
export function useMapCamera(map: LayeredMapHandle | null): void {
    const { store } = useServices();
    const focused = useIsFocused();
    const request = useAppSelector((state) => state.map.request);
    const following = useAppSelector((state) => state.map.centredOnUser);

    useEffect(() => {
        if (!map || !request || !focused) return;
        map.show(request);
        store.dispatch(mapRequested(null));
    }, [map, request, focused, store]);

    useEffect(() => {
        if (!map || !following || !focused) return;
        let arrived = false;
        function keepUp() {
            const {
                position,
                map: { camera, saved },
            } = store.getState();
            // A move in the middle of a pinch would cut the pinch short.
            if (!position.fix || (arrived && camera.zoom !== saved.restingCamera.zoom)) return;
            const leap = !arrived && camera.zoom < NEAR_ENOUGH_ZOOM;
            arrived = true;
            map?.show(
                { centre: position.fix, zoom: leap ? WALKING_ZOOM : camera.zoom },
                leap ? 0 : GLIDE_MS,
            );
        }
        keepUp();
        return watch(store, (state) => state.position.fix, keepUp);
    }, [map, following, focused, store]);
}
