import { type Frame, fromPixel } from '../geometry/frame';
import { between, type Box, boxOf, clamp, grown, multiples, type Point } from '../geometry/plane';
import { HeightGrid } from './HeightGrid';
import { reachCells, splineOver } from './spline';

/** A grid of heights in a projection of its own. */
export interface Raster {
    width: number;
    height: number;
    cellM: number;
    /** The column and row at a point in world units. Whole numbers are the cells' centres. */
    cellAt(world: Point): Point;
    read(window: Box): Promise<Float32Array>;
}

/** Projecting is slow, so it is done at every 16th post, and the rest are placed in between. */
const MESH_POSTS = 16;

/**
 * The heights under a frame. Posts stand on a lattice fixed to the world, so frames that overlap
 * get the same values there. Past the raster's edge, its last cells carry on.
 */
export async function resample(
    raster: Raster,
    { zoom, box }: Frame,
    stepPx: number,
    blurM: number,
): Promise<HeightGrid> {
    const meshPx = stepPx * MESH_POSTS;
    const xs = multiples(meshPx, box[0] - meshPx, box[2] + meshPx);
    const ys = multiples(meshPx, box[1] - meshPx, box[3] + meshPx);
    const mesh = ys.map((y) => xs.map((x) => raster.cellAt(fromPixel([x, y], zoom))));

    const blurCells = blurM / raster.cellM;
    const wanted = grown(boxOf(mesh.flat()), reachCells(blurCells));
    const left = clamp(Math.floor(wanted[0]), 0, raster.width - 1);
    const top = clamp(Math.floor(wanted[1]), 0, raster.height - 1);
    const right = clamp(Math.ceil(wanted[2]), left + 1, raster.width);
    const bottom = clamp(Math.ceil(wanted[3]), top + 1, raster.height);
    const surface = splineOver(
        await raster.read([left, top, right, bottom]),
        right - left,
        blurCells,
    );

    const heights = new HeightGrid(zoom, [xs[0]!, ys[0]!, xs.at(-1)!, ys.at(-1)!], stepPx);
    for (let row = 0; row < heights.rows; row++) {
        const band = Math.min(Math.floor(row / MESH_POSTS), ys.length - 2);
        const cells = mesh[band]!.map((cell, index) =>
            between(cell, mesh[band + 1]![index]!, row / MESH_POSTS - band),
        );
        for (let column = 0; column < heights.columns; column++) {
            const index = Math.min(Math.floor(column / MESH_POSTS), xs.length - 2);
            const cell = between(cells[index]!, cells[index + 1]!, column / MESH_POSTS - index);
            heights.values[row * heights.columns + column] = surface(cell[0] - left, cell[1] - top);
        }
    }
    return heights;
}
