import { bboxesMeet } from '@hachure/core';
import type { TileLayer } from '../../ports/MapView';
import type { TileSource } from '../../reducer/installs.reducer';
import type { Scene, Stack } from './layerStack';
import { drawsAt } from './tileSourceOf';

/**
 * The basic map's four packages. The "ground" ones have no lettering, so they bear enlarging. The
 * atlas's deepest tiles are only lettering, and are clear so that its ground shows through.
 */
export const BASIC_IDS = {
    atlas: 'basic.atlas',
    world: 'basic.world',
    worldGround: 'basic.world.ground',
    atlasGround: 'basic.atlas.ground',
} as const;
/** That of the packages in `app/assets/maps`. Raising it makes phones unpack them afresh. */
export const BASIC_EDITION = 2;

/** Lettering enlarged by more than this many zooms is a blur. */
const LETTERING_ZOOMS = 1.5;
/** A map view may ask for tiles this much deeper than the zoom that it shows. */
const LOOK_AHEAD_ZOOMS = 2.5;
/** From here in, a road is a broad band of colour, against which a route would be lost. */
const FADE = { fromZoom: 14.5, opacity: 0.5 };

export function fadedIfBlurred(layer: TileLayer, zoom: number): TileLayer {
    return zoom < FADE.fromZoom
        ? layer
        : { ...layer, key: `${layer.key}/faded`, opacity: FADE.opacity };
}

/** The basic map's packages to draw in a view, lowest first. */
export function basicLayers({
    tileSources,
    view,
}: Pick<Scene, 'tileSources' | 'view'>): Pick<Stack, 'basic' | 'bare'> {
    const inView = (id: string, suitsZoom: (source: TileSource) => boolean) => {
        const source = tileSources[id];
        return source && suitsZoom(source) && bboxesMeet(source.bbox, view.bbox) ? [source] : [];
    };
    const isLegible = ({ min_zoom, max_zoom }: TileSource) =>
        view.zoom >= min_zoom && view.zoom < max_zoom + LETTERING_ZOOMS;

    const atlas = [
        // It stays to the closest zoom: 512 pixels at zoom 10 can be enlarged to tiles of zoom 19.
        ...inView(
            BASIC_IDS.atlasGround,
            ({ min_zoom }) => view.zoom >= min_zoom - LOOK_AHEAD_ZOOMS,
        ),
        ...inView(BASIC_IDS.atlas, isLegible),
    ];
    // The atlas's edge would cut through the world's lettering.
    const world = [
        ...(atlas.length > 0 ? [] : inView(BASIC_IDS.world, isLegible)),
        ...inView(BASIC_IDS.worldGround, (source) => drawsAt(source, view.zoom)),
    ];
    return {
        basic: [...world.slice(0, 1), ...atlas],
        bare: view.zoom >= (tileSources[BASIC_IDS.atlas]?.max_zoom ?? Infinity) + LETTERING_ZOOMS,
    };
}
