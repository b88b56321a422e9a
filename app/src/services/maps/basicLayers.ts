import { bboxesMeet } from '@hachure/core';
import type { TileSource } from '../../reducer/installs.reducer';
import type { Scene, Stack } from './layerStack';
import { drawsAt } from './tileSourceOf';

/** The basic map's four packages. The "ground" ones have no lettering, so they bear enlarging. */
export const BASIC_IDS = {
    atlas: 'basic.atlas',
    world: 'basic.world',
    worldGround: 'basic.world.ground',
    atlasGround: 'basic.atlas.ground',
} as const;

/** Lettering enlarged by more than this many zooms is a blur. */
const LETTERING_ZOOMS = 1.5;

/** The basic map's packages to draw in a view, lowest first. */
export function basicLayers({ tileSources, view }: Scene): Pick<Stack, 'basic' | 'bare'> {
    const inView = (source?: TileSource) =>
        source && drawsAt(source, view.zoom) && bboxesMeet(source.bbox, view.bbox)
            ? source
            : undefined;
    const legible = (source?: TileSource) =>
        source && view.zoom < source.max_zoom + LETTERING_ZOOMS ? inView(source) : undefined;
    const atlas =
        legible(tileSources[BASIC_IDS.atlas]) ?? inView(tileSources[BASIC_IDS.atlasGround]);
    // The atlas's edge would cut through the world's lettering.
    const world =
        (atlas ? undefined : legible(tileSources[BASIC_IDS.world])) ??
        inView(tileSources[BASIC_IDS.worldGround]);
    return {
        basic: [world, atlas].filter((source) => source !== undefined),
        bare: view.zoom >= (tileSources[BASIC_IDS.atlas]?.max_zoom ?? Infinity) + LETTERING_ZOOMS,
    };
}
