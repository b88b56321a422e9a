import { type Camera, distanceM, MAX_ZOOM, metresPerPoint, type Size } from '@hachure/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { type MapPressEvent, type MapViewProps } from 'react-native-maps';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { SurfaceProps } from '../../ports/MapView';
import { CARD_RADIUS } from '../../theme/theme';
import { toCamera, toLatLng, toPosition, toRegion } from './regions';

interface Framing {
    /** Where the map last came to rest, or was sent before it was ready. */
    camera: Camera;
    size: Size;
    /** How far the map runs under the status bar, the notch and the home bar. */
    insets: EdgeInsets;
    still?: boolean;
}

type PlatformMapProps = Framing & Omit<SurfaceProps, 'initialCamera' | 'layers' | 'still'>;

/** iOS gives a marker's tap to the map as well, once it is sure that no second tap is coming. */
const TAP_ECHO_MS = 600;

const BARE_NORTH_UP: MapViewProps = {
    rotateEnabled: false,
    pitchEnabled: false,
    showsCompass: false,
    showsBuildings: false,
    showsPointsOfInterests: false,
    showsMyLocationButton: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
};

function toGoogleCamera({ centre, zoom }: Camera) {
    return { center: toLatLng(centre), zoom, heading: 0, pitch: 0 };
}

function platformProps({ camera, size, insets, still }: Framing): MapViewProps {
    // Padding lifts the platform's logo clear of the home bar and of the tab bar's rounded corners.
    // As much again at the top keeps the map's centre under the crosshair.
    const liftPt = still ? 0 : Math.max(insets.bottom, CARD_RADIUS);
    if (Platform.OS === 'android')
        return {
            initialCamera: toGoogleCamera(camera),
            maxZoomLevel: MAX_ZOOM,
            mapType: 'none',
            mapPadding: { top: liftPt, right: 0, bottom: liftPt, left: 0 },
        };
    const { top, right, bottom, left } = insets;
    return {
        initialRegion: toRegion(camera, size),
        // Apple counts zoom on 512-point tiles, so its 17 is everyone else's 18.
        maxZoomLevel: MAX_ZOOM - 1,
        // It adds the safe area to its padding, which would take its centre off the crosshair.
        mapPadding: { top: liftPt - top, right: -right, bottom: liftPt - bottom, left: -left },
    };
}

/** One native map view, with its camera and its touches in the app's terms. */
export function PlatformMap({
    ref,
    onMove,
    onPan,
    onPress,
    onLongPress,
    children,
    ...framing
}: PlatformMapProps) {
    const { camera, size } = framing;
    const map = useRef<NativeMap>(null);
    const echoUntilMs = useRef(0);
    const [ready, setReady] = useState(false);

    // The library mutes its events until an animation ends, and MapKit starts none for a long move
    // or for no move at all. So those jump, and we report every move.
    function moveOnIos(next: Camera, durationMs: number) {
        const awayPt = distanceM(camera.centre, next.centre) / metresPerPoint(next);
        const glides = awayPt >= 1 && awayPt < size.width && Math.abs(next.zoom - camera.zoom) < 1;
        map.current?.animateToRegion(toRegion(next, size), glides ? durationMs : 0);
        onMove(next, true);
    }
    function moveTo(next: Camera, durationMs = 0) {
        if (!ready) onMove(next, true);
        else if (Platform.OS === 'ios') moveOnIos(next, durationMs);
        else if (durationMs === 0) map.current?.setCamera(toGoogleCamera(next));
        else map.current?.animateCamera(toGoogleCamera(next), { duration: durationMs });
    }
    useImperativeHandle(ref, () => ({ moveTo }));
    const applyCamera = useEffectEvent(() => moveTo(camera));
    useEffect(() => {
        if (ready) applyCamera();
    }, [ready]);

    function expectEcho() {
        if (Platform.OS === 'ios') echoUntilMs.current = performance.now() + TAP_ECHO_MS;
    }
    // A tap on a marker with no use for it comes here too, as a tap on the marker's position.
    function press({ nativeEvent }: MapPressEvent) {
        if (performance.now() >= echoUntilMs.current) onPress?.(toPosition(nativeEvent.coordinate));
    }

    return (
        <NativeMap
            ref={map}
            style={StyleSheet.absoluteFill}
            {...BARE_NORTH_UP}
            {...platformProps(framing)}
            onMapReady={() => setReady(true)}
            onRegionChange={(region) => ready && onMove(toCamera(region, size), false)}
            onRegionChangeComplete={(region) => ready && onMove(toCamera(region, size), true)}
            onPanDrag={onPan}
            onMarkerPress={expectEcho}
            onPress={press}
            onLongPress={({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.coordinate))}
        >
            {children}
        </NativeMap>
    );
}
