import type { Camera, Size } from '@hachure/core';
import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';
import type { MapHandle, SurfaceProps } from '../../ports/MapView';
import { PlatformMap } from './PlatformMap';
import { TileLayers } from './TileLayers';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** How many times the screen has come back into view. */
function useReturns(): number {
    const focused = useIsFocused();
    const [seen, setSeen] = useState({ focused, returns: 0 });
    if (focused !== seen.focused) setSeen({ focused, returns: seen.returns + Number(focused) });
    return seen.returns;
}

/** Measures the map's place, and keeps its camera while there is no native map to hold it. */
export function Surface({
    ref,
    initialCamera,
    layers,
    still,
    onMove,
    children,
    ...touches
}: SurfaceProps) {
    const map = useRef<MapHandle>(null);
    const returns = useReturns();
    const [size, setSize] = useState<Size | null>(null);
    const [insets, setInsets] = useState(NO_INSETS);
    const [camera, setCamera] = useState(initialCamera);

    function follow(next: Camera, atRest: boolean) {
        if (atRest) setCamera(next);
        onMove(next, atRest);
    }
    useImperativeHandle(ref, () => ({
        moveTo: (next, durationMs) =>
            map.current ? map.current.moveTo(next, durationMs) : follow(next, true),
    }));

    return (
        <View
            style={[StyleSheet.absoluteFill, { pointerEvents: still ? 'none' : 'auto' }]}
            onLayout={({ nativeEvent }) =>
                nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)
            }
        >
            <SafeAreaListener onChange={(area) => setInsets(area.insets)} />
            {size && (
                <PlatformMap
                    // Android would rebuild a hidden map itself, with each line as it was first drawn.
                    key={Platform.OS === 'android' ? returns : 0}
                    ref={map}
                    camera={camera}
                    size={size}
                    insets={insets}
                    still={still}
                    onMove={follow}
                    {...touches}
                >
                    <TileLayers layers={layers}>{children}</TileLayers>
                </PlatformMap>
            )}
        </View>
    );
}
