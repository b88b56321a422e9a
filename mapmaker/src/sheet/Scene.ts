import type { Pen } from '../drawing/Pen';
import { toPixel, toPixels } from '../geometry/frame';
import type { Features } from '../sources/features';
import type { HeightGrid } from '../terrain/HeightGrid';
import type { Look } from './style/look';

/** What the painters of one frame share. Its features are in pixels. */
export interface Scene extends Features {
    pen: Pen;
    look: Look;
    heights: HeightGrid;
}

export function inPixels({ areas, ways, spots }: Features, zoom: number): Features {
    return {
        areas: areas.map(({ kind, rings }) => ({
            kind,
            rings: rings.map((ring) => toPixels(ring, zoom)),
        })),
        ways: ways.map((way) => ({ ...way, line: toPixels(way.line, zoom) })),
        spots: spots.map((spot) => ({ ...spot, at: toPixel(spot.at, zoom) })),
    };
}
