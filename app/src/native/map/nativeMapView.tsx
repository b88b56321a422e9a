import { memo, use, useEffect, useMemo, useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { type MapMarker, Marker as NativeMarker, Polygon, Polyline } from 'react-native-maps';
import type { AreaProps, LineProps, MapView, MarkerProps } from '../../ports/MapView';
import { toLatLng, toPosition } from './regions';
import { Surface } from './Surface';
import { RestackContext } from './TileLayers';

function dashPattern(widthPt: number): number[] {
    // Android takes a line's width in points, but its pattern in pixels.
    const width = Platform.OS === 'android' ? widthPt * PixelRatio.get() : widthPt;
    return [width * 2, width * 2.5];
}

const Line = memo(function Line({ points, color, widthPt, level, dashed }: LineProps) {
    const coordinates = useMemo(() => points.map(toLatLng), [points]);
    return (
        <Polyline
            key={use(RestackContext)}
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={widthPt}
            lineDashPattern={dashed ? dashPattern(widthPt) : undefined}
            lineCap="round"
            lineJoin="round"
            zIndex={level + 1}
        />
    );
});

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

export const nativeMapView: MapView = { Surface, Line, Area, Marker };
