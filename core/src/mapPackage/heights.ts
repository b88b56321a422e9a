import type { Position } from '../geo/position';
import { type TilePoint, toTilePoint } from '../geo/tiles';

/**
 * A heights file covers one tile of this zoom with a square of posts, edges included, in rows from
 * the north-west. A post is 16 bits, little-endian: decimetres above the floor, or 0 for unknown.
 * The file's length gives the number of posts, which suits the terrain that they came from.
 */
export const HEIGHTS_ZOOM = 13;
/** The most posts along a side. Format 1 always has this many. */
export const HEIGHT_POSTS = 257;
const FLOOR_M = -500;

export function heightsFile({ x, y }: TilePoint): string {
    return `heights/${Math.floor(x)}/${Math.floor(y)}`;
}

export function encodeHeight(heightM: number | null): number {
    return heightM === null ? 0 : Math.round((heightM - FLOOR_M) * 10);
}

/** How many posts a file has along a side, or null if its length fits no square of them. */
export function postsAcross(file: Uint8Array): number | null {
    const posts = Math.sqrt(file.length / 2);
    return Number.isInteger(posts) && posts >= 2 && posts <= HEIGHT_POSTS ? posts : null;
}

/** The height at a position, from the file that covers it. */
export function heightAtM(file: Uint8Array, at: Position): number | null {
    const posts = postsAcross(file);
    if (posts === null) return null;
    const { x, y } = toTilePoint(at, HEIGHTS_ZOOM);
    const column = (x % 1) * (posts - 1);
    const row = (y % 1) * (posts - 1);
    let blend = 0;
    for (let south = 0; south <= 1; south++) {
        for (let east = 0; east <= 1; east++) {
            const offset = 2 * ((Math.floor(row) + south) * posts + Math.floor(column) + east);
            const post = file[offset]! | (file[offset + 1]! << 8);
            if (post === 0) return null;
            blend += post * Math.abs(1 - east - (column % 1)) * Math.abs(1 - south - (row % 1));
        }
    }
    return blend / 10 + FLOOR_M;
}
