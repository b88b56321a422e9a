import { METRES_PER_DEG, type Position, RADIANS_PER_DEG } from '../geo/position';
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

/** The four posts round a position, and how far east and south it lies between them, from 0 to 1. */
function squareAt(file: Uint8Array, at: Position) {
    const posts = postsAcross(file);
    if (posts === null) return null;
    const { x, y } = toTilePoint(at, HEIGHTS_ZOOM);
    const column = (x % 1) * (posts - 1);
    const row = (y % 1) * (posts - 1);
    const first = Math.floor(row) * posts + Math.floor(column);
    const post = (index: number) => file[2 * index]! | (file[2 * index + 1]! << 8);
    const nw = post(first);
    const ne = post(first + 1);
    const sw = post(first + posts);
    const se = post(first + posts + 1);
    return nw && ne && sw && se
        ? { nw, ne, sw, se, posts, east: column % 1, south: row % 1 }
        : null;
}

/** The height at a position, from the file that covers it. */
export function heightAtM(file: Uint8Array, at: Position): number | null {
    const square = squareAt(file, at);
    if (!square) return null;
    const { nw, ne, sw, se, east, south } = square;
    const blend = (nw + (ne - nw) * east) * (1 - south) + (sw + (se - sw) * east) * south;
    return blend / 10 + FLOOR_M;
}

/** The hillside's steepness at a position, whichever way it falls. */
export function slopeAtDeg(file: Uint8Array, at: Position): number | null {
    const square = squareAt(file, at);
    if (!square) return null;
    const { nw, ne, sw, se, posts } = square;
    const tileM = (360 / 2 ** HEIGHTS_ZOOM) * METRES_PER_DEG * Math.cos(at.lat * RADIANS_PER_DEG);
    const riseM = Math.hypot(ne + se - nw - sw, sw + se - nw - ne) / 2 / 10;
    return Math.atan(riseM / (tileM / (posts - 1))) / RADIANS_PER_DEG;
}
