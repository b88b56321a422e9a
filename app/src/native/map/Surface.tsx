import { type Camera, MAX_ZOOM, type Size } from '@hachure/core';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { type MapViewProps, UrlTile } from 'react-native-maps';
import type { SurfaceProps } from '../../ports/MapView';
import { NOTHING_MOUNTED, reorder } from './mountOrder';
import { toCamera, toLatLng, toPosition, toRegion } from './regions';

/** Changes when shapes must be remounted to get back on top of the tiles. */
export const RestackContext = createContext(0);

const BARE_NORTH_UP: MapViewProps = {
    rotateEnabled: false,
    pitchEnabled: false,
    showsCompass: false,
    showsBuildings: false,
    showsPointsOfInterests: false,
    showsMyLocationButton: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    // The safe area would otherwise shift the map's centre away from the crosshair.
    paddingAdjustmentBehavior: 'never',
};

function platformProps(camera: Camera, size: Size): MapViewProps {
    // Apple counts zoom on 512-point tiles, so its 17 is everyone else's 18.
    if (Platform.OS === 'ios')
        return { initialRegion: toRegion(camera, size), maxZoomLevel: MAX_ZOOM - 1 };
    const initialCamera = {
        center: toLatLng(camera.centre),
        zoom: camera.zoom,
        heading: 0,
        pitch: 0,
    };
    return { initialCamera, maxZoomLevel: MAX_ZOOM, mapType: 'none' };
}

export function Surface({
    ref,
    initialCamera,
    layers,
    still,
    onMove,
    onPan,
    onPress,
    onLongPress,
    children,
}: SurfaceProps) {
    const map = useRef<NativeMap>(null);
    const focused = useIsFocused();
    const [size, setSize] = useState<Size | null>(null);
    const [ready, setReady] = useState(false);
    const [opening, setOpening] = useState(initialCamera);
    const [lastOrder, setLastOrder] = useState(NOTHING_MOUNTED);
    const order = reorder(
        lastOrder,
        layers.map(({ key }) => key),
    );
    if (order !== lastOrder) setLastOrder(order);
    const stacksByMounting = Platform.OS === 'ios';

    useImperativeHandle(ref, () => ({
        moveTo(camera, duration = 0) {
            if (!ready || !size) {
                setOpening(camera);
                onMove(camera, true);
            } else if (Platform.OS === 'ios')
                map.current?.animateToRegion(toRegion(camera, size), duration);
            else
                map.current?.animateCamera(
                    { center: toLatLng(camera.centre), zoom: camera.zoom },
                    { duration: Math.max(1, duration) },
                );
        },
    }));

    return (
        <View
            style={[StyleSheet.absoluteFill, { pointerEvents: still ? 'none' : 'auto' }]}
            onLayout={({ nativeEvent }) =>
                nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)
            }
        >
            {/* An Android map that is hidden before it is ready never draws its children. */}
            {size && (ready || focused) && (
                <NativeMap
                    key={JSON.stringify(opening)}
                    ref={map}
                    style={StyleSheet.absoluteFill}
                    {...BARE_NORTH_UP}
                    {...platformProps(opening, size)}
                    onMapReady={() => setReady(true)}
                    onRegionChange={(region) => ready && onMove(toCamera(region, size), false)}
                    onRegionChangeComplete={(region) =>
                        ready && onMove(toCamera(region, size), true)
                    }
                    onPanDrag={onPan}
                    onPress={({ nativeEvent }) =>
                        nativeEvent.action !== 'marker-press' &&
                        onPress?.(toPosition(nativeEvent.coordinate))
                    }
                    onLongPress={({ nativeEvent }) =>
                        onLongPress?.(toPosition(nativeEvent.coordinate))
                    }
                >
                    {layers.map((layer, index) => (
                        // Never `minimumZ`: with `maximumNativeZ`, Android crashes below it.
                        <UrlTile
                            key={stacksByMounting ? order.serials.get(layer.key) : layer.key}
                            urlTemplate={layer.urlTemplate}
                            tileSize={layer.tileSizePx}
                            maximumNativeZ={layer.deepestZoom}
                            shouldReplaceMapContent={index === 0}
                            // Negative, because Android's polygons ignore theirs and stay at 0.
                            zIndex={stacksByMounting ? undefined : index - 1000}
                        />
                    ))}
                    <RestackContext value={stacksByMounting ? order.latest : 0}>
                        {children}
                    </RestackContext>
                </NativeMap>
            )}
        </View>
    );
}
