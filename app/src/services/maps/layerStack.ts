import { type Bbox, bboxesMeet, type Camera, gapM } from '@hachure/core';
import type { TileLayer } from '../../ports/MapView';
import type { TileSource } from '../../reducer/installs.reducer';
import { BASIC_MAP } from '../../reducer/map.reducer';
import { basicLayers } from './basicLayers';
import { BACKDROP_FILE, mapFolder } from './folders';
import { DETAIL_ZOOMS } from './partOrder';
import { drawsAt } from './tileSourceOf';

/** Every layer is asked for every tile in view, so their number is bounded. */
const SHEETS_MOUNTED_MAX = 24;
const OUTLINES_MAX = 200;
export const MAPBOX_CREDIT = '© Mapbox © OpenStreetMap';

export interface Scene {
    tileSources: Record<string, TileSource>;
    chosenLayer: string | null;
    view: Camera & { bbox: Bbox };
    rootUri: string;
    /** Null where there is none, or no connection to use it on. */
    mapboxToken: string | null;
    /** More layers, to lie between the basic map and the installed sheets. */
    underSheets?: { layers: TileLayer[]; credit: string };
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

function sheetsInView({
    tileSources,
    chosenLayer,
    view,
}: Scene): Pick<Stack, 'sheets' | 'outlined'> {
    if (chosenLayer === BASIC_MAP) return { sheets: [], outlined: [] };
    const nearestFirst = Object.values(tileSources)
        .filter((source) => source.scale !== null && bboxesMeet(source.bbox, view.bbox))
        .map((source) => ({ source, awayM: gapM(source.bbox, view.centre) }))
        .sort((a, b) => a.awayM - b.awayM)
        .map(({ source }) => source);
    const sheets = nearestFirst
        .filter((source) => drawsAt(source, view.zoom))
        .slice(0, SHEETS_MOUNTED_MAX);
    const outlined = nearestFirst
        .filter((source) => !sheets.includes(source))
        .slice(0, OUTLINES_MAX);

    // The chosen sheet's scale stays on top as the walker crosses on to its neighbour.
    const chosen = chosenLayer === null ? undefined : tileSources[chosenLayer];
    const favour = (source: TileSource) =>
        Number(source === chosen) + Number(source.scale === chosen?.scale);
    sheets.sort((a, b) => favour(a) - favour(b) || b.scale! - a.scale! || (a.id < b.id ? -1 : 1));
    return { sheets, outlined };
}

/** Merges the basic map and the installed sheets into the list of layers that a map view draws. */
export function stackLayers(scene: Scene): Stack {
    const { rootUri, mapboxToken, underSheets } = scene;
    const { basic, bare } = basicLayers(scene);
    const { sheets, outlined } = sheetsInView(scene);

    const layersOf = (source: TileSource): TileLayer[] => {
        // Until its detail has all arrived, a sheet's enlarged overview fills the holes.
        const overviewZoom = source.max_zoom - DETAIL_ZOOMS;
        const depths =
            source.incomplete && overviewZoom >= source.min_zoom
                ? [overviewZoom, source.max_zoom]
                : [source.max_zoom];
        return depths.map((deepestZoom) => ({
            key: `${source.id}/${deepestZoom}/${source.revision}`,
            urlTemplate: `${rootUri}${mapFolder(source.id)}/tiles/{z}/{x}/{y}`,
            tileSizePx: source.tile_size_px,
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
    const credits = [
        ...basic.map(({ attribution }) => attribution),
        ...(underSheets ? [underSheets.credit] : []),
        ...sheets.map(({ attribution }) => attribution),
    ].reverse();

    return {
        layers: [
            backdrop,
            ...basic.flatMap(layersOf),
            ...(online ? [mapbox] : []),
            ...(underSheets?.layers ?? []),
            ...sheets.flatMap(layersOf),
        ],
        basic,
        sheets,
        outlined,
        bare,
        credits: [...new Set(online ? [MAPBOX_CREDIT, ...credits] : credits)],
    };
}
