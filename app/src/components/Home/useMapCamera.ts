import { distanceM, type Position } from '@hachure/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { mapRequested } from '../../reducer/map.reducer';
import { suitableZoom } from '../../services/places/suitableZoom';
import { selectIsOnWalk } from '../../services/walking/selectIsOnWalk';
import { type State, watch } from '../../store/store';
import type { LayeredMapHandle } from '../Map/LayeredMap';

const WALKING_ZOOM = 14;
/** A zoom within this of the one that suits the map is left as the user set it. */
const ZOOM_TOLERANCE = 1.25;
const SAME_AREA_M = 5000;
export const GLIDE_MS = 300;

function zoomOnLocating(state: State, fix: Position): number {
    const { centre, zoom } = state.map.camera;
    // A line being recorded or followed is worth seeing closely, whatever map lies under it.
    const suitable = selectIsOnWalk(state) ? WALKING_ZOOM : suitableZoom(state, fix, WALKING_ZOOM);
    const isTooClose =
        zoom > suitableZoom(state, fix, zoom) + ZOOM_TOLERANCE &&
        distanceM(centre, fix) > SAME_AREA_M;
    return isTooClose || zoom < suitable - ZOOM_TOLERANCE ? suitable : zoom;
}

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
        function centreOnWalker() {
            const {
                position,
                map: { camera, saved },
            } = store.getState();
            // A move in the middle of a pinch would cut the pinch short.
            if (!position.fix || (arrived && camera.zoom !== saved.restingCamera.zoom)) return;
            const zoom = arrived ? camera.zoom : zoomOnLocating(store.getState(), position.fix);
            arrived = true;
            map?.show({ centre: position.fix, zoom }, zoom === camera.zoom ? GLIDE_MS : 0);
        }
        centreOnWalker();
        return watch(store, (state) => state.position.fix, centreOnWalker);
    }, [map, following, focused, store]);
}
