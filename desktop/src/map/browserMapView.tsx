import Feature from 'ol/Feature';
import type Geometry from 'ol/geom/Geometry';
import LineString from 'ol/geom/LineString';
import Polygon from 'ol/geom/Polygon';
import Overlay from 'ol/Overlay';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Style from 'ol/style/Style';
import { type PointerEvent, use, useEffect, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { AreaProps, LineProps, MapView, MarkerProps } from '../../../app/src/ports/MapView';
import { CanvasContext, Surface, toCoordinate, toPosition } from './Surface';

/** A click moves the mouse this far without meaning to. */
const SLIP_PX = 4;
const MAIN_BUTTON = 0;

function useShape(geometry: Geometry, style: Style): null {
    const { shapes } = use(CanvasContext)!;
    useEffect(() => {
        const feature = new Feature(geometry);
        feature.setStyle(style);
        shapes.addFeature(feature);
        return () => shapes.removeFeature(feature);
    }, [shapes, geometry, style]);
    return null;
}

function Line({ points, color, widthPt: width, level, dashed }: LineProps) {
    return useShape(
        useMemo(() => new LineString(points.map(toCoordinate)), [points]),
        useMemo(() => {
            const lineDash = dashed ? [width * 2, width * 2.5] : undefined;
            return new Style({ zIndex: level + 1, stroke: new Stroke({ color, width, lineDash }) });
        }, [color, width, level, dashed]),
    );
}

function Area({ points, color, widthPt: width, fillColor }: AreaProps) {
    return useShape(
        useMemo(() => new Polygon([[...points, points[0]!].map(toCoordinate)]), [points]),
        useMemo(
            () =>
                new Style({
                    stroke: new Stroke({ color, width }),
                    fill: new Fill({ color: fillColor }),
                }),
            [color, width, fillColor],
        ),
    );
}

function Marker({
    at: { lat, lon },
    level = 0,
    onPress,
    onRightClick,
    onDrop,
    children,
}: MarkerProps) {
    const { map } = use(CanvasContext)!;
    const touchable = !!(onPress ?? onDrop);
    const [overlay] = useState(
        () => new Overlay({ element: document.createElement('div'), positioning: 'center-center' }),
    );
    const dragged = useRef(false);
    const pressedAt = useRef({ x: 0, y: 0 });

    useEffect(() => {
        map.addOverlay(overlay);
        return () => void map.removeOverlay(overlay);
    }, [map, overlay]);
    useEffect(() => {
        overlay.setPosition(toCoordinate({ lat, lon }));
        Object.assign(overlay.getElement()!.parentElement!.style, {
            zIndex: level,
            pointerEvents: touchable ? 'auto' : 'none',
        });
    }, [overlay, lat, lon, level, touchable]);

    function onPointerDown({ currentTarget, pointerId, button, clientX, clientY }: PointerEvent) {
        dragged.current = false;
        pressedAt.current = { x: clientX, y: clientY };
        if (button === MAIN_BUTTON) currentTarget.setPointerCapture(pointerId);
    }
    function onPointerMove({ currentTarget, pointerId, nativeEvent }: PointerEvent) {
        if (!onDrop || !currentTarget.hasPointerCapture(pointerId)) return;
        const { x, y } = pressedAt.current;
        dragged.current ||= Math.hypot(nativeEvent.clientX - x, nativeEvent.clientY - y) > SLIP_PX;
        if (dragged.current) overlay.setPosition(map.getEventCoordinate(nativeEvent));
    }
    function onPointerUp({ button }: PointerEvent) {
        if (dragged.current) onDrop?.(toPosition(overlay.getPosition()!));
        else if (button === MAIN_BUTTON) onPress?.();
    }

    return createPortal(
        <div
            {...{ onPointerDown, onPointerMove, onPointerUp }}
            onContextMenu={onRightClick}
            style={{
                display: 'flex',
                width: 'max-content',
                cursor: 'pointer',
                touchAction: 'none',
                userSelect: 'none',
            }}
        >
            {children}
        </div>,
        overlay.getElement()!,
    );
}

export const browserMapView: MapView = { Surface, Line, Area, Marker };
