import type { Bbox, Camera } from '@hachure/core';
import type { TileLayer } from '../../ports/MapView';
import type { TileSource } from '../../reducer/installs.reducer';
import { BASIC_MAP } from '../../reducer/map.reducer';
import { basicLayers, fadedIfBlurred } from './basicLayers';
import { BACKDROP_FILE, tileFolder } from './folders';
import { DETAIL_ZOOMS } from './partOrder';
import { isCheckedIn } from './tileSourceOf';
import { foldersInView, type TileFolder } from './foldersInView';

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

/** Merges the basic map and the installed sheets into the list of layers that a map view draws. */
export function stackLayers(scene: Scene): Stack {
    const { rootUri, mapboxToken, underSheets } = scene;
    const basicMap = basicLayers(scene);
    const basic = basicMap.basic.filter((source) => isCheckedIn(source, scene.view));
    const { folders, outlined } = foldersInView(scene);
    const sheets = folders.flatMap(({ sources }) => sources);

    const layersOf = ({ sources, revision }: TileFolder): TileLayer[] => {
        const { id, sharedFolder, min_zoom, max_zoom, tile_size_px } = sources[0]!;
        // Until its detail has all arrived, a sheet's enlarged overview fills the holes.
        const overviewZoom = max_zoom - DETAIL_ZOOMS;
        const hasHoles = overviewZoom >= min_zoom && sources.some((source) => source.incomplete);
        return (hasHoles ? [overviewZoom, max_zoom] : [max_zoom]).map((deepestZoom) => ({
            key: `${sharedFolder ?? id}/${deepestZoom}/${revision}`,
            urlTemplate: `${rootUri}${tileFolder(id, sharedFolder)}/tiles/{z}/{x}/{y}`,
            tileSizePx: tile_size_px,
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
            ...basic
                .flatMap((source) => layersOf({ sources: [source], revision: source.revision }))
                .map((layer) => fadedIfBlurred(layer, scene.view.zoom)),
            ...(online ? [mapbox] : []),
            ...(underSheets?.layers ?? []),
            ...folders.flatMap(layersOf),
        ],
        ...basicMap,
        basic,
        sheets,
        outlined,
        credits: [...new Set(online ? [MAPBOX_CREDIT, ...credits] : credits)],
    };
}
