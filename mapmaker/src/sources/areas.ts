import {
    boxAround,
    boxesMeet,
    boxOf,
    type Line,
    type Point,
    ringsContain,
} from '../geometry/plane';
import type { AreaKind, Features } from './features';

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
