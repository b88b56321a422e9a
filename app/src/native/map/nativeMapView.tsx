import { memo, use, useEffect, useMemo, useState } from 'react';
import { Marker as NativeMarker, Polygon, Polyline } from 'react-native-maps';
import type { AreaProps, LineProps, MapView, MarkerProps } from '../../ports/MapView';
import { toLatLng, toPosition } from './regions';
import { RestackContext, Surface } from './Surface';

/** Android draws a marker from a snapshot. Retaking it on every frame would drain the battery. */
const SNAPSHOT_FOR_MS = 500;

const Line = memo(function Line({ points, color, widthPt, level, dashed }: LineProps) {
    const coordinates = useMemo(() => points.map(toLatLng), [points]);
    return (
        <Polyline
            key={use(RestackContext)}
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={widthPt}
            lineDashPattern={dashed ? [widthPt * 2, widthPt * 2.5] : undefined}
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
            key={use(RestackContext)}
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={widthPt}
            fillColor={fillColor}
            tappable={false}
        />
    );
});

function Marker({ at, level, onPress, onDrop, children }: MarkerProps) {
    const [snapshotOf, setSnapshotOf] = useState<unknown>(null);
    useEffect(() => {
        const timer = setTimeout(() => setSnapshotOf(children), SNAPSHOT_FOR_MS);
        return () => clearTimeout(timer);
    }, [children]);
    return (
        <NativeMarker
            coordinate={toLatLng(at)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={level}
            tracksViewChanges={snapshotOf !== children}
            stopPropagation={!!onPress}
            onPress={onPress}
            draggable={!!onDrop}
            onDragEnd={({ nativeEvent }) => onDrop?.(toPosition(nativeEvent.coordinate))}
        >
            {children}
        </NativeMarker>
    );
}

export const nativeMapView: MapView = { Surface, Line, Area, Marker };
