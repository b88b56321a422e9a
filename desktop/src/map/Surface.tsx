import { MAX_ZOOM, type Position } from '@hachure/core';
import type { Coordinate } from 'ol/coordinate';
import { defaults as defaultInteractions } from 'ol/interaction/defaults';
import VectorLayer from 'ol/layer/Vector';
import OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import { fromLonLat, toLonLat } from 'ol/proj';
import VectorSource from 'ol/source/Vector';
import View from 'ol/View';
import {
    createContext,
    use,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import type { SurfaceProps } from '../../../app/src/ports/MapView';
import { useServices } from '../../../app/src/providers/services';
import { type DrawnLayer, hideCovered, tileLayer } from './tileLayer';

/** The readout cannot be read any faster, and redrawing it is much of a drag's cost. */
const DRAG_REPORT_MS = 120;

const KEYBOARD_TARGET = {
    tabIndex: 0,
    role: 'application',
    'aria-label': 'Map. Arrow keys move it, plus and minus zoom, and Enter clicks its centre.',
};

export const toCoordinate = ({ lat, lon }: Position) => fromLonLat([lon, lat]);

export function toPosition(coordinate: Coordinate): Position {
    const [lon = 0, lat = 0] = toLonLat(coordinate);
    return { lat, lon };
}

function createCanvas({ initialCamera, still }: SurfaceProps, pixelRatio?: number) {
    const shapes = new VectorSource();
    const map = new OlMap({
        controls: [],
        pixelRatio,
        // OpenLayers takes any two quick clicks for a double one, however far apart they are.
        interactions: still ? [] : defaultInteractions({ doubleClickZoom: false }),
        layers: [
            new VectorLayer({
                source: shapes,
                zIndex: 1000,
                updateWhileInteracting: true,
                updateWhileAnimating: true,
            }),
        ],
        view: new View({
            center: toCoordinate(initialCamera.centre),
            zoom: initialCamera.zoom,
            maxZoom: MAX_ZOOM,
            multiWorld: true,
            enableRotation: false,
            smoothResolutionConstraint: false,
        }),
    });
    return { map, shapes, tiles: new Map<string, DrawnLayer>() };
}

/** For maps that are drawn finer than the screen, to be printed. */
export const PixelRatioContext = createContext<number | undefined>(undefined);
export const CanvasContext = createContext<ReturnType<typeof createCanvas> | null>(null);

export function Surface(props: SurfaceProps) {
    const { ref, layers, still, children } = props;
    const { files } = useServices().device;
    const pixelRatio = use(PixelRatioContext);
    const [canvas] = useState(() => createCanvas(props, pixelRatio));
    const element = useRef<HTMLDivElement>(null);
    const latest = useEffectEvent(() => props);

    useEffect(() => {
        const { map, tiles } = canvas;
        const view = map.getView();
        const target = element.current!;
        const report = (atRest: boolean) =>
            latest().onMove(
                { centre: toPosition(view.getCenter()!), zoom: view.getZoom()! },
                atRest,
            );
        const restack = () => hideCovered([...tiles.values()], view);
        let reportedAtMs = 0;
        function onViewChanged() {
            restack();
            if (view.getInteracting() && performance.now() - reportedAtMs < DRAG_REPORT_MS) return;
            reportedAtMs = performance.now();
            report(false);
        }
        const keys = [
            view.on('change:center', onViewChanged),
            view.on('change:resolution', onViewChanged),
            map.on('postrender', restack),
            map.on('moveend', () => report(true)),
            map.on('pointerdrag', () => latest().onPan?.()),
            map.on('click', ({ coordinate }) => latest().onPress?.(toPosition(coordinate))),
            // Printing and tests wait on this.
            map.on('precompose', () => target.setAttribute('data-drawing', '')),
            map.on('rendercomplete', () => target.removeAttribute('data-drawing')),
        ];
        target.oncontextmenu = (event) => {
            event.preventDefault();
            latest().onLongPress?.(toPosition(map.getEventCoordinate(event)));
        };
        // The arrow keys move the map, so this lets the keyboard alone plan a route.
        target.onkeydown = ({ key }) => {
            if (key === 'Enter') latest().onPress?.(toPosition(view.getCenter()!));
        };
        map.setTarget(target);
        return () => {
            unByKey(keys);
            map.setTarget(undefined);
        };
    }, [canvas]);

    useEffect(() => {
        const { map, tiles } = canvas;
        for (const [key, { layer: drawn }] of tiles) {
            if (layers.some((layer) => layer.key === key)) continue;
            map.removeLayer(drawn);
            drawn.dispose();
            tiles.delete(key);
        }
        layers.forEach((layer, index) => {
            if (!tiles.has(layer.key))
                map.addLayer(tiles.set(layer.key, tileLayer(layer, files)).get(layer.key)!.layer);
            tiles.get(layer.key)!.layer.setZIndex(index);
        });
        hideCovered([...tiles.values()], map.getView());
    }, [canvas, layers, files]);

    useImperativeHandle(ref, () => ({
        moveTo({ centre, zoom }, duration = 0) {
            const view = canvas.map.getView();
            view.cancelAnimations();
            view.animate({ center: toCoordinate(centre), zoom, duration });
        },
    }));

    return (
        <>
            <div
                ref={element}
                className="map"
                {...(!still && KEYBOARD_TARGET)}
                data-testid="map"
                data-layers={layers.map(({ key }) => key.split('/')[0]).join(' ')}
                style={{
                    position: 'absolute',
                    inset: 0,
                    zIndex: 0,
                    pointerEvents: still ? 'none' : 'auto',
                }}
            />
            <CanvasContext value={canvas}>{children}</CanvasContext>
        </>
    );
}
