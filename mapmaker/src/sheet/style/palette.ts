import type { Scale } from '@hachure/core';
import { ramp } from '../../drawing/ramp';

export const PAPER = '#f7f5e7';
/** Level ground of this height comes out the colour of the paper, with no contour on it. */
export const PAPER_HEIGHT_M = 455;
export const INK = '#22211f';
export const WATER = '#aed8f0';
export const WATER_LINE = '#2f8cc9';
export const WATER_NAME = '#135f9c';
export const FACILITY = '#1b5aa6';
export const GRID = '#0f7fc4';
export const GRID_LINE = '#0084e898';
export const TREE_INK = '#5c9a50';
export const ROCK_INK = '#756e69';

/** The same at both scales. */
export const PATH_INKS = {
    rightOfWay: '#087a38',
    permissive: '#d96c00',
    private: '#7d7873',
    other: '#c81c28',
    scramble: '#1d1a18',
    glacier: '#1440a8',
    hazardBand: '#ffe266',
    trail: { GB: '#087a38', FR: '#b0127a' },
    trailBand: '#f9addf',
};

/** Multiplied over the ground by its gradient, which greys it from about 38°. */
export const STEEP_TINT = ramp(
    [0, '#ffffff'],
    [0.72, '#ffffff'],
    [0.84, '#ecebed'],
    [1.5, '#dddde3'],
);

/** Multiplied over the ground by its light: cool in shadow, clear in the sun, as in Swiss maps. */
export const SHADING = ramp(
    [-1, '#98a2bd'],
    [-0.55, '#b9c1d1'],
    [-0.2, '#dde0e7'],
    [0, '#f7f7f6'],
    [0.34, '#fffffc'],
);

// The 1:25,000 is pale, for its fine detail. The 1:50,000 is coloured by height, like a touring map.
const DETAILED = {
    heights: ramp(
        [0, '#f7fde3'],
        [200, '#fcfeea'],
        [450, '#fffdf0'],
        [900, '#fffaee'],
        [1800, '#fdfaea'],
        [2800, '#f5f1ec'],
    ),
    fields: '#eff8d7' as string | null,
    town: '#f3e8dc',
    sand: '#fcefc0',
    marsh: '#e6f3e6' as string | null,
    wood: '#c6e3ab',
    conifers: '#bbdeab',
    scrub: '#e0efc4',
    scree: '#f4f0e8',
    rock: '#e4e0dc',
    glacier: '#f3fbff',
    building: '#8a7a70',
    // More orange than it ends up: WebP takes some colour out of thin lines.
    contour: '#dc8638',
    hachure: '#554e4a',
};

export type Palette = typeof DETAILED;

export const PALETTES: Record<Scale, Palette> = {
    25000: DETAILED,
    50000: {
        ...DETAILED,
        heights: ramp(
            [0, '#dff0c6'],
            [150, '#eef6cd'],
            [300, '#fdf6cf'],
            [500, '#fde8ba'],
            [750, '#f7d5aa'],
            [1100, '#efcab0'],
            [2000, '#e9d8d4'],
            [3000, '#f5f1f5'],
        ),
        fields: null,
        marsh: null,
        town: '#efd0c2',
        wood: '#b4db9a',
        conifers: '#b4db9a',
        building: '#96695a',
        contour: '#c97a3a',
        hachure: '#5e4a3e',
    },
};
