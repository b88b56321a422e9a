import {
    type Camera,
    cameraToFitAround,
    distanceM,
    metresPerPoint,
    type Rect,
    type Size,
    viewBbox,
} from '@hachure/core';
import {
    type ReactNode,
    type Ref,
    useCallback,
    useEffect,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from 'react';
import { View } from 'react-native';
import type { MapHandle, SurfaceProps } from '../../ports/MapView';
import { useAppSelector, useMapView, useServices } from '../../providers/services';
import type { MapRequest } from '../../reducer/map.reducer';
import { type Scene, stackLayers } from '../../services/maps/layerStack';
import { Measured } from '../Common/Measured';
import { KilometreGrid, PlaceNames } from './BareGround';
import { CoveringFrame, type Coverings } from './Covering';
import { SceneContext } from './scene';
import { useStyles } from './style';

const FIT_MARGIN_PT = 32;
const FIT_MAX_ZOOM = 15;
/** Layers are chosen for a view this much larger, so they need choosing only now and then. */
const OVERSCAN = 1.5;
const RESTACK_ZOOMS = 0.3;

export interface LayeredMapHandle {
    show(request: MapRequest, durationMs?: number): void;
}

interface LayeredMapProps extends Partial<Omit<SurfaceProps, 'ref' | 'layers' | 'initialCamera'>> {
    ref?: Ref<LayeredMapHandle>;
    opensOn: MapRequest;
    /** For the shop, where grid lines would pass for the edges of sheets. */
    gridless?: boolean;
    chosenLayer?: string | null;
    underSheets?: Scene['underSheets'];
    /** Controls laid over the map. Like its children, they can `useScene`. */
    overlay?: ReactNode;
}

function cameraFor(request: MapRequest, size: Size, covers: Rect[] = []): Camera {
    if (!('bbox' in request)) return request;
    const { centre, zoom } = cameraToFitAround(
        request.bbox,
        size,
        covers,
        Math.min(FIT_MARGIN_PT, size.height / 8),
        FIT_MAX_ZOOM,
    );
    return { centre, zoom: Math.max(zoom, request.minZoom ?? 0) };
}

function isSameView(a: Camera, b: Camera): boolean {
    return (
        Math.abs(a.zoom - b.zoom) < 0.02 && distanceM(a.centre, b.centre) < 2 * metresPerPoint(a)
    );
}

function hasStrayed(from: Camera, to: Camera, size: Size): boolean {
    const slackPt = (Math.min(size.width, size.height) * (OVERSCAN - 1)) / 2;
    return (
        Math.abs(from.zoom - to.zoom) > RESTACK_ZOOMS ||
        distanceM(from.centre, to.centre) > slackPt * metresPerPoint(to)
    );
}

function SizedMap({
    ref,
    size,
    opensOn,
    gridless,
    chosenLayer = null,
    underSheets,
    overlay,
    onMove,
    children,
    ...surface
}: LayeredMapProps & { size: Size }) {
    const styles = useStyles();
    const { Surface } = useMapView();
    const { files, mapboxToken } = useServices().device;
    const tileSources = useAppSelector((state) => state.installs.tileSources);
    const usableToken = useAppSelector((state) =>
        state.device.connection === 'offline' ? null : mapboxToken,
    );
    const map = useRef<MapHandle>(null);
    const [camera, setCamera] = useState(() => cameraFor(opensOn, size));
    const coverings = useRef<Coverings>(null);
    const fitted = useRef<{ request: MapRequest; camera: Camera }>(null);
    // A control's layout can be reported to a handler from before the map was resized.
    const latestSize = useRef(size);

    const show = useCallback((request: MapRequest, durationMs?: number) => {
        const isFit = 'bbox' in request;
        const next = cameraFor(
            request,
            latestSize.current,
            isFit ? coverings.current?.measure() : [],
        );
        fitted.current = isFit ? { request, camera: next } : null;
        map.current?.moveTo(next, durationMs);
    }, []);
    useImperativeHandle(ref, () => ({ show }), [show]);
    // A control can appear just after a fit, as a shown route's label does, or the map be resized.
    const refit = useCallback(() => {
        if (fitted.current) show(fitted.current.request);
    }, [show]);
    useEffect(() => {
        latestSize.current = size;
        refit();
    }, [size, refit]);

    const scene = useMemo(() => {
        const view = {
            ...camera,
            bbox: viewBbox(camera, {
                width: size.width * OVERSCAN,
                height: size.height * OVERSCAN,
            }),
        };
        return {
            view,
            ...stackLayers({
                tileSources,
                chosenLayer,
                view,
                rootUri: files.rootUri,
                mapboxToken: usableToken,
                underSheets,
            }),
        };
    }, [camera, size, tileSources, chosenLayer, files, usableToken, underSheets]);

    function follow(next: Camera, atRest: boolean) {
        if (atRest || hasStrayed(camera, next, size)) setCamera(next);
        if (atRest && fitted.current && !isSameView(next, fitted.current.camera))
            fitted.current = null;
        onMove?.(next, atRest);
    }

    return (
        <SceneContext value={scene}>
            <Surface
                ref={map}
                initialCamera={camera}
                layers={scene.layers}
                onMove={follow}
                {...surface}
            >
                {scene.bare && !gridless && <KilometreGrid />}
                {scene.bare && !underSheets && <PlaceNames />}
                {children}
            </Surface>
            <View style={styles.dim} />
            <CoveringFrame ref={coverings} onChange={refit}>
                {overlay}
            </CoveringFrame>
        </SceneContext>
    );
}

/** The seamless map: the basic map with every installed sheet merged into it. */
export function LayeredMap(props: LayeredMapProps) {
    // Nobody can move a still map, so it is fitted afresh when its frame changes.
    return (
        <Measured>
            {(size) => <SizedMap key={props.still ? size.width : 0} size={size} {...props} />}
        </Measured>
    );
}
