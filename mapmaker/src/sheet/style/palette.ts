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
    fields: '#e9f5cd' as string | null,
    town: '#f3e8dc',
    sand: '#fcefc0',
    marsh: '#e6f3e6' as string | null,
    wood: '#c6e3ab',
    tree: '#5c9a50',
    glacier: '#f3fbff',
    building: '#8a7a70',
    contour: '#c8894c',
    rock: '#554e4a',
    path: '#c01f2a',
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
        building: '#96695a',
        contour: '#b97c48',
        rock: '#5e4a3e',
        path: '#5b1f73',
    },
};
