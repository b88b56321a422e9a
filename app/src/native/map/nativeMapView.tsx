import { memo, use, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker as NativeMarker, Polygon } from 'react-native-maps';
import type { AreaProps, MapView, MarkerProps } from '../../ports/MapView';
import { Line } from './lines';
import { RestackContext } from './mountOrder';
import { toLatLng, toPosition } from './regions';
import { Surface } from './Surface';

const Area = memo(function Area({ points, color, widthPt, fillColor }: AreaProps) {
    const coordinates = useMemo(() => points.map(toLatLng), [points]);
    return (
        <Polygon
            // On Android, one that is moved among its siblings goes back to its first look.
            key={[use(RestackContext), color, widthPt, fillColor].join()}
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={widthPt}
            fillColor={fillColor}
            tappable={false}
        />
    );
});

function Marker({ at, level, onPress, onDrop, children }: MarkerProps) {
    const marker = useRef<MapMarker>(null);
    // Android draws a marker from a snapshot, and does not retake it for a change of colour or angle.
    useEffect(() => marker.current?.redraw(), [children]);
    return (
        <NativeMarker
            ref={marker}
            coordinate={toLatLng(at)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={level}
            stopPropagation={!!onPress}
            onPress={onPress}
            draggable={!!onDrop}
            onDragEnd={({ nativeEvent }) => onDrop?.(toPosition(nativeEvent.coordinate))}
        >
            {/* A marker takes its size from its first native view, so that must span it all. */}
            <View collapsable={false}>{children}</View>
        </NativeMarker>
    );
}

export const nativeMapView: MapView = { Surface, Line, Area, Marker, logoHeightPt: 28 };
