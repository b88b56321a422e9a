import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { mapMoved, mapRequested } from '../../reducer/map.reducer';
import { BehindTabBar } from '../Map/MapFrame';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { useScene } from '../Map/scene';
import { SheetOutline } from '../Map/SheetOutline';
import { MapControls } from './MapControls';

function DistantSheets() {
    return useScene().outlined.map(({ id, outline }) => (
        <SheetOutline key={id} outline={outline} standing="installed" />
    ));
}

export function MapScreen() {
    const { store } = useServices();
    const focused = useIsFocused();
    const [map, setMap] = useState<LayeredMapHandle | null>(null);
    const chosenLayer = useAppSelector((state) => state.map.memory.chosenLayer);
    const request = useAppSelector((state) => state.map.request);

    useEffect(() => {
        if (!map || !request || !focused) return;
        map.show(request);
        store.dispatch(mapRequested(null));
    }, [map, request, focused, store]);

    return (
        <BehindTabBar>
            <LayeredMap
                ref={setMap}
                opensOn={store.getState().map.camera}
                chosenLayer={chosenLayer}
                onMove={(camera, atRest) => store.dispatch(mapMoved({ camera, atRest }))}
                overlay={<MapControls />}
            >
                <DistantSheets />
            </LayeredMap>
        </BehindTabBar>
    );
}
