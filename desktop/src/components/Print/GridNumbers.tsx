import {
    type Camera,
    kilometreGrid,
    type Size,
    TILE_PT,
    type TilePoint,
    toTilePoint,
    viewBbox,
} from '@hachure/core';

const OUTSIDE_PT = 9;

/** Where a line passes `value` on one axis, given on the other. */
function crossing(points: TilePoint[], axis: 'x' | 'y', value: number): number {
    const other = axis === 'x' ? 'y' : 'x';
    const index = points.findIndex((point) => point[axis] > value !== points[0]![axis] > value);
    const [from, to] = [points[index - 1], points[index]];
    if (!from || !to) return NaN;
    return (
        from[other] + ((to[other] - from[other]) * (value - from[axis])) / (to[axis] - from[axis])
    );
}

/** Each kilometre line's two figures, where it meets the edges of a printed map. */
export function GridNumbers({ camera, size }: { camera: Camera; size: Size }) {
    const middle = toTilePoint(camera.centre, camera.zoom);
    return kilometreGrid(viewBbox(camera, size)).flatMap(({ id, points }) => {
        const line = points
            .map((at) => toTilePoint(at, camera.zoom))
            .map(({ x, y }) => ({
                x: (x - middle.x) * TILE_PT + size.width / 2,
                y: (y - middle.y) * TILE_PT + size.height / 2,
            }));
        const isEasting = id.includes(':E');
        const [edgePt, acrossPt] = isEasting
            ? [size.width, size.height]
            : [size.height, size.width];
        return [0, acrossPt].map((edge) => {
            const along = crossing(line, isEasting ? 'y' : 'x', edge);
            const out = edge === 0 ? -OUTSIDE_PT : edge + OUTSIDE_PT;
            const style = isEasting ? { left: along, top: out } : { left: out, top: along };
            return (
                along > 0 &&
                along < edgePt && (
                    <span key={`${id} ${edge}`} className="grid-number" style={style}>
                        {id.split(/[EN]/)[1]!.padStart(2, '0').slice(-2)}
                    </span>
                )
            );
        });
    });
}
