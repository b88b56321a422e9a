import { fromTilePoint, TILE_PT, toTilePoint } from '@hachure/core';
import { type PropsWithChildren, useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { centredOnUserChanged, mapMoved, type Pin, pinChanged } from '../../reducer/map.reducer';
import { FollowedLine } from '../Following/FollowedLine';
import { BehindTabBar } from '../Map/MapFrame';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { useScene } from '../Map/scene';
import { SheetOutline } from '../Map/SheetOutline';
import { DROPPED_PIN, PointPanel } from '../Points/PointPanel';
import { PointsOnMap } from '../Points/PointsOnMap';
import { useCompass } from '../Walking/useCompass';
import { LiveTrack, WalkerOnMap } from '../Walking/WalkerOnMap';
import { MapControls } from './MapControls';
import { ShownLine } from './Shown';
import { GLIDE_MS, useMapCamera } from './useMapCamera';

const POINT_CLEARANCE_PT = 130;

function DistantSheets() {
    return useScene().outlined.map(({ id, outline }) => (
        <SheetOutline key={id} outline={outline} ownership="installed" />
    ));
}

export function MapScreen({
    hidesWalkPanel,
    children,
}: PropsWithChildren<{ hidesWalkPanel?: boolean }>) {
    const { store } = useServices();
    const [map, setMap] = useState<LayeredMapHandle | null>(null);
    const chosenLayer = useAppSelector((state) => state.map.saved.chosenLayer);
    useMapCamera(map);
    useCompass();

    function openPoint(point: Omit<Pin, 'panelOpen'>) {
        store.dispatch(pinChanged({ ...point, panelOpen: true }));
        store.dispatch(centredOnUserChanged(false));
        // Slides the map up if the panel would hide the point.
        const { centre, zoom } = store.getState().map.camera;
        const middle = toTilePoint(centre, zoom);
        const clearY = toTilePoint(point.at, zoom).y + POINT_CLEARANCE_PT / TILE_PT;
        if (clearY > middle.y)
            map?.show({ centre: fromTilePoint({ ...middle, y: clearY }, zoom), zoom }, GLIDE_MS);
    }

    return (
        <BehindTabBar>
            <LayeredMap
                ref={setMap}
                opensOn={store.getState().map.camera}
                chosenLayer={chosenLayer}
                onMove={(camera, atRest) => store.dispatch(mapMoved({ camera, atRest }))}
                onPan={() => store.dispatch(centredOnUserChanged(false))}
                onPress={() => store.dispatch(pinChanged(null))}
                onLongPress={(at) => openPoint({ name: DROPPED_PIN, at })}
                overlay={<MapControls hidesWalkPanel={hidesWalkPanel} />}
            >
                <DistantSheets />
                <ShownLine kind="route" />
                <ShownLine kind="track" />
                <FollowedLine />
                <LiveTrack />
                <PointsOnMap onOpen={openPoint} />
                <WalkerOnMap />
                {children}
            </LayeredMap>
            <PointPanel />
        </BehindTabBar>
    );
}
