import type { Outline } from '@hachure/core';
import type { WebpOptions } from 'sharp';
import { cornersOf } from '../geometry/plane';

export interface TileStyle {
    /** `soft` leaves out the lines and most of the shading. With none, the tile is transparent. */
    ground: 'detailed' | 'soft' | null;
    isLettered: boolean;
    webp: WebpOptions;
}

const LETTERED: TileStyle = { ground: 'detailed', isLettered: true, webp: { quality: 40 } };
const NAMES_ONLY: TileStyle = {
    ground: null,
    isLettered: true,
    webp: { lossless: true, effort: 4 },
};
const GROUND_ONLY: TileStyle = { ground: 'detailed', isLettered: false, webp: { quality: 55 } };
const SOFT_GROUND: TileStyle = { ground: 'soft', isLettered: false, webp: { quality: 80 } };

export interface BasicLayer {
    file: string;
    id: string;
    name: string;
    /** Every tile that this touches is drawn whole. */
    outline: Outline;
    zooms: [min: number, max: number];
    tileStyle(zoom: number): TileStyle;
    hasPlaces?: boolean;
}

const DEEPEST_ZOOM = 10;
const WORLD: Outline = cornersOf([-180, -85.05, 180, 85.05]);

// Clockwise from Shetland, taking in Corsica, Ireland and St Kilda.
// prettier-ignore
const BRITAIN_AND_FRANCE: Outline = [
    [-0.4, 61], [-1.3, 58.6], [-1.2, 55.8], [0.4, 54], [2, 52.9], [2.1, 51.6], [3, 51.2], [5, 50.2],
    [8.4, 49.1], [7.7, 47.4], [7.2, 46.3], [7.8, 44.1], [9.7, 43.1], [9.6, 41.3], [8.5, 41.3],
    [8.3, 42.6], [6.2, 42.8], [3.7, 43], [3.4, 42.3], [1.7, 42.2], [-1.9, 43], [-1.6, 45.7],
    [-3.4, 47.1], [-5.3, 48], [-5.3, 49.3], [-6.6, 49.8], [-6.6, 51.4], [-10.5, 51.3],
    [-10.5, 54.4], [-8.4, 55.4], [-8.8, 57.9], [-6.2, 59.2], [-3.6, 59.4], [-1.8, 60.9],
];

export const BASIC_LAYERS: BasicLayer[] = [
    {
        file: 'world.zip',
        id: 'basic.world',
        name: 'The world',
        outline: WORLD,
        zooms: [0, 4],
        tileStyle: () => LETTERED,
    },
    {
        file: 'world-ground.zip',
        id: 'basic.world.ground',
        name: 'The world, without names',
        outline: WORLD,
        zooms: [4, 4],
        tileStyle: () => SOFT_GROUND,
    },
    {
        file: 'atlas.zip',
        id: 'basic.atlas',
        name: 'Britain and France',
        outline: BRITAIN_AND_FRANCE,
        zooms: [5, DEEPEST_ZOOM],
        // The deepest names lie over the ground, so that the app can enlarge that without them.
        tileStyle: (zoom) => (zoom < DEEPEST_ZOOM ? LETTERED : NAMES_ONLY),
    },
    {
        file: 'atlas-ground.zip',
        id: 'basic.atlas.ground',
        name: 'Britain and France, without names',
        outline: BRITAIN_AND_FRANCE,
        zooms: [DEEPEST_ZOOM, DEEPEST_ZOOM],
        tileStyle: () => GROUND_ONLY,
        hasPlaces: true,
    },
];
