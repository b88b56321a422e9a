import type { Pen } from '../drawing/Pen';
import { toPixel, toPixels } from '../geometry/frame';
import {
    boxAround,
    boxesMeet,
    boxOf,
    type Line,
    type Point,
    ringsContain,
} from '../geometry/plane';
import type { AreaKind, Features } from '../sources/features';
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

/** Each area of these kinds, as its rings. */
export function shapesOf({ areas }: Features, ...kinds: AreaKind[]): Line[][] {
    return areas.filter(({ kind }) => kinds.includes(kind)).map(({ rings }) => rings);
}

/** A test of whether a point lies in an area of one of these kinds. */
export function coverTest(features: Features, ...kinds: AreaKind[]): (point: Point) => boolean {
    const shapes = shapesOf(features, ...kinds).map((rings) => ({
        rings,
        box: boxOf(rings.flat()),
    }));
    return (point) => {
        const spot = boxAround(point, 0);
        return shapes.some(({ rings, box }) => boxesMeet(box, spot) && ringsContain(rings, point));
    };
}
