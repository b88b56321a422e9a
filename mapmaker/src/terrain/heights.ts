import {
    encodeHeight,
    HEIGHT_POSTS,
    heightsFile,
    type PackageFile,
    type Tile,
} from '@hachure/core';
import { TILE_PX, tileBox } from '../geometry/frame';
import { multiples } from '../geometry/plane';
import { type Raster, resample } from './resample';

const STEP_PX = TILE_PX / (HEIGHT_POSTS - 1);

/** The file of heights from which the app works out a route's ascent. */
export async function heightsFor(terrain: Raster, tile: Tile): Promise<PackageFile> {
    const box = tileBox(tile);
    const field = await resample(terrain, { zoom: tile.z, box }, STEP_PX, 0);
    const bytes = Buffer.alloc(2 * HEIGHT_POSTS ** 2);
    const xs = multiples(STEP_PX, box[0], box[2]);
    let offset = 0;
    for (const y of multiples(STEP_PX, box[1], box[3])) {
        for (const x of xs) {
            const heightM = field.at([x, y]);
            offset = bytes.writeUInt16LE(
                encodeHeight(Number.isNaN(heightM) ? null : heightM),
                offset,
            );
        }
    }
    return { name: heightsFile(tile), bytes };
}
