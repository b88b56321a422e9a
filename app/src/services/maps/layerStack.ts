import { type Bbox, bboxesMeet, type Camera, gapM } from '@hachure/core';
import type { TileLayer } from '../../ports/MapView';
import type { TileSource } from '../../reducer/installs.reducer';
import { BASIC_MAP } from '../../reducer/map.reducer';
import { BACKDROP_FILE, BASIC_IDS, mapFolder } from './folders';
import { DETAIL_ZOOMS } from './partOrder';

/** Every layer is asked for every tile in view, so their number is bounded. */
const SHEETS_MOUNTED_MAX = 24;
const OUTLINES_MAX = 200;
/** Lettering enlarged by more than this many zooms is a blur. */
const LETTERING_ZOOMS = 1.5;
/** iOS asks for tiles up to two zooms deeper than the one that it shows. */
const IOS_EXTRA_ZOOMS = 2;
export const MAPBOX_CREDIT = '© Mapbox © OpenStreetMap';

export interface Scene {
    tileSources: Record<string, TileSource>;
    chosenLayer: string | null;
    view: Camera & { bbox: Bbox };
    rootUri: string;
    /** Null where there is none, or no connection to use it on. */
    mapboxToken: string | null;
}

export interface Stack {
    /** Lowest first. */
    layers: TileLayer[];
    /** The basic map's packages and the sheets among them, lowest first. */
    basic: TileSource[];
    sheets: TileSource[];
    /** Sheets in view that are shown only as outlines. */
    outlined: TileSource[];
    /** The basic map has no lettering at this zoom, so the app supplies names and a grid. */
    bare: boolean;
    credits: string[];
}

function canEnlarge(mount: TileSource, zoom: number): boolean {
    return zoom <= mount.max_zoom + Math.log2(mount.tile_size_px) - IOS_EXTRA_ZOOMS;
}

function basicSources({ tileSources, view }: Scene): TileSource[] {
    const inView = (mount?: TileSource) =>
        mount &&
        view.zoom >= mount.min_zoom &&
        canEnlarge(mount, view.zoom) &&
        bboxesMeet(mount.bbox, view.bbox)
            ? mount
            : undefined;
    const legible = (mount?: TileSource) =>
        mount && view.zoom < mount.max_zoom + LETTERING_ZOOMS ? inView(mount) : undefined;
    const atlas =
        legible(tileSources[BASIC_IDS.atlas]) ?? inView(tileSources[BASIC_IDS.atlasGround]);
    // The atlas's edge would cut through the world's lettering.
    const world =
        (atlas ? undefined : legible(tileSources[BASIC_IDS.world])) ??
        inView(tileSources[BASIC_IDS.worldGround]);
    return [world, atlas].filter((mount) => mount !== undefined);
}

function sheetsInView({
    tileSources,
    chosenLayer,
    view,
}: Scene): Pick<Stack, 'sheets' | 'outlined'> {
    if (chosenLayer === BASIC_MAP) return { sheets: [], outlined: [] };
    const nearestFirst = Object.values(tileSources)
        .filter((mount) => mount.scale !== null && bboxesMeet(mount.bbox, view.bbox))
        .map((mount) => ({ mount, awayM: gapM(mount.bbox, view.centre) }))
        .sort((a, b) => a.awayM - b.awayM)
        .map(({ mount }) => mount);
    const sheets = nearestFirst
        .filter((mount) => view.zoom >= mount.min_zoom && canEnlarge(mount, view.zoom))
        .slice(0, SHEETS_MOUNTED_MAX);
    const outlined = nearestFirst.filter((mount) => !sheets.includes(mount)).slice(0, OUTLINES_MAX);

    // The chosen sheet's scale stays on top as the walker crosses on to its neighbour.
    const chosen = chosenLayer === null ? undefined : tileSources[chosenLayer];
    const favour = (mount: TileSource) =>
        Number(mount === chosen) + Number(mount.scale === chosen?.scale);
    sheets.sort((a, b) => favour(a) - favour(b) || b.scale! - a.scale! || (a.id < b.id ? -1 : 1));
    return { sheets, outlined };
}

/** Merges the basic map and the installed sheets into the list of layers that a map view draws. */
export function stackLayers(scene: Scene): Stack {
    const { rootUri, mapboxToken } = scene;
    const basic = basicSources(scene);
    const { sheets, outlined } = sheetsInView(scene);

    const layersOf = (mount: TileSource): TileLayer[] => {
        // Until its detail has all arrived, a sheet's enlarged overview fills the holes.
        const overviewZoom = mount.max_zoom - DETAIL_ZOOMS;
        const depths =
            mount.incomplete && overviewZoom >= mount.min_zoom
                ? [overviewZoom, mount.max_zoom]
                : [mount.max_zoom];
        return depths.map((deepestZoom) => ({
            key: `${mount.id}/${deepestZoom}/${mount.revision}`,
            urlTemplate: `${rootUri}${mapFolder(mount.id)}/tiles/{z}/{x}/{y}`,
            tileSizePx: mount.tile_size_px,
            deepestZoom,
        }));
    };
    const backdrop = { key: 'backdrop', urlTemplate: rootUri + BACKDROP_FILE, tileSizePx: 256 };
    const online = mapboxToken !== null && scene.chosenLayer !== BASIC_MAP;
    const mapbox = {
        key: 'mapbox',
        urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/256/{z}/{x}/{y}@2x?access_token=${mapboxToken}`,
        tileSizePx: 512,
    };
    const credits = [...basic, ...sheets].map((mount) => mount.attribution).reverse();

    return {
        layers: [
            backdrop,
            ...basic.flatMap(layersOf),
            ...(online ? [mapbox] : []),
            ...sheets.flatMap(layersOf),
        ],
        basic,
        sheets,
        outlined,
        bare:
            scene.view.zoom >=
            (scene.tileSources[BASIC_IDS.atlas]?.max_zoom ?? Infinity) + LETTERING_ZOOMS,
        credits: [...new Set(online ? [MAPBOX_CREDIT, ...credits] : credits)],
    };
}
