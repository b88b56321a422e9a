import {
    encodeHeight,
    HEIGHT_POSTS,
    heightsFile,
    type PackageFile,
    type Tile,
} from '@hachure/core';
import { fromPixel, TILE_PX, tileBox, worldM } from '../geometry/frame';
import { clamp, cornersOf, type Point } from '../geometry/plane';
import type { HeightGrid } from './HeightGrid';
import { type Raster, resample } from './resample';

/** How many of the terrain's cells fit across a tile. */
function cellsAcross(terrain: Raster, tile: Tile): number {
    return worldM([0, tile.y / 2 ** tile.z]) / 2 ** tile.z / terrain.cellM;
}

/** The terrain under a tile, by the pixels of the tile's zoom. */
export function heightsOver(terrain: Raster, tile: Tile): Promise<HeightGrid> {
    const stepPx = cellsAcross(terrain, tile) > TILE_PX / 8 ? 2 : 4;
    return resample(terrain, { zoom: tile.z, box: tileBox(tile) }, stepPx, 0);
}

/** The app blends straight between posts, which cuts off hilltops. Sharpening them halves the error. */
function postHeightM(heights: HeightGrid, [x, y]: Point, stepPx: number): number {
    const at = (east: number, south: number) => heights.at([x + east * stepPx, y + south * stepPx]);
    const bulgeM = 4 * at(0, 0) - at(-1, 0) - at(1, 0) - at(0, -1) - at(0, 1);
    return at(0, 0) + (bulgeM / 16 || 0);
}

/** The file of heights from which the app works out ascent. Its posts are no closer than the terrain's. */
export async function heightsFor(terrain: Raster, tile: Tile): Promise<PackageFile> {
    const box = tileBox(tile);
    const heights = await heightsOver(terrain, tile);
    // Resampling carries the terrain's last cells on past its edge, where nothing is known.
    const isOnTerrain = (pixel: Point) => {
        const [column, row] = terrain.cellAt(fromPixel(pixel, tile.z));
        return column > -3 && row > -3 && column < terrain.width + 2 && row < terrain.height + 2;
    };
    const isWhole = cornersOf(box).every(isOnTerrain);

    const posts = clamp(Math.floor(cellsAcross(terrain, tile)) + 1, 2, HEIGHT_POSTS);
    const stepPx = TILE_PX / (posts - 1);
    const bytes = Buffer.alloc(2 * posts ** 2);
    for (let post = 0; post < posts ** 2; post++) {
        const pixel: Point = [
            box[0] + (post % posts) * stepPx,
            box[1] + Math.floor(post / posts) * stepPx,
        ];
        const heightM = isWhole || isOnTerrain(pixel) ? postHeightM(heights, pixel, stepPx) : NaN;
        bytes.writeUInt16LE(encodeHeight(Number.isNaN(heightM) ? null : heightM), 2 * post);
    }
    return { name: heightsFile(tile), bytes };
}
