import { bboxOf, outlineOf, type RoutePoint } from '@hachure/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import {
    centredOnUserChanged,
    mapMoved,
    type MapRequest,
    mapRequested,
} from '../../reducer/map.reducer';
import type { State } from '../../store/store';
import { useMapCamera } from '../Home/useMapCamera';
import { MapLine } from '../Map/MapLine';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { PointsOnMap } from '../Points/PointsOnMap';
import { HazardMarks } from '../Route/HazardMarks';
import { ProfileMarker } from '../Route/ProfileMarker';
import { useCompass } from '../Walking/useCompass';
import { WalkerOnMap } from '../Walking/WalkerOnMap';
import { Handles } from './Handles';
import { snapDistanceM } from './snapping';

interface EditorMapProps {
    points: RoutePoint[];
    /** How far along the line the height profile is marked. */
    markM: number | null;
    overlay: ReactNode;
}

function openingView(points: RoutePoint[], { map }: State): MapRequest {
    if (points.length > 1) return { bbox: bboxOf(outlineOf(points)) };
    return { centre: points[0] ?? map.camera.centre, zoom: map.camera.zoom };
}

/** The map that a route is drawn on. It takes over the main map's camera, so their controls are shared. */
export function EditorMap({ points, markM, overlay }: EditorMapProps) {
    const { store, planner } = useServices();
    const chosenLayer = useAppSelector((state) => state.map.saved.chosenLayer);
    const [map, setMap] = useState<LayeredMapHandle | null>(null);
    const [opensOn] = useState(() => openingView(points, store.getState()));
    useMapCamera(map);
    useCompass();
    useEffect(() => {
        store.dispatch(mapRequested(opensOn));
        return () => void store.dispatch(mapRequested(store.getState().map.camera));
    }, [store, opensOn]);

    return (
        <LayeredMap
            ref={setMap}
            opensOn={opensOn}
            chosenLayer={chosenLayer}
            onMove={(camera, atRest) => store.dispatch(mapMoved({ camera, atRest }))}
            onPan={() => store.dispatch(centredOnUserChanged(false))}
            onPress={(at) => planner.add(at, snapDistanceM(store.getState().map.camera))}
            overlay={overlay}
        >
            <MapLine kind="route" points={points} />
            <HazardMarks points={points} />
            <PointsOnMap onOpen={({ at }) => planner.add(at)} />
            <WalkerOnMap />
            <Handles />
            {markM !== null && <ProfileMarker lines={[points]} markM={markM} />}
        </LayeredMap>
    );
}
