import { strToU8 } from 'fflate';
import type { Bbox } from '../geo/outline';
import { type Tile, tileBbox } from '../geo/tiles';
import type { Part } from './manifest';
import { NAMES_FILE } from './names';
import { PackageError } from './PackageError';

export interface PackageFile {
    name: string;
    bytes: Uint8Array;
}

/** Gives lower-case hex. Each platform hands in its native one: JavaScript's is far too slow. */
export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

export const PREVIEW_FILE = 'preview/page.jpg';
export const THUMBNAIL_FILE = 'preview/thumbnail.jpg';

/** A part is a block of 2³ by 2³ tiles, about 4 MB. */
const BLOCK_LEVELS = 3;
const TILE_FILE = /^tiles\/(\d{1,2})\/(\d{1,6})\/(\d{1,6})$/;
const CELL_FILE = /^(heights|paths|places)\/(\d{1,6})\/(\d{1,6})$/;

export function tileFile({ z, x, y }: Tile): string {
    return `tiles/${z}/${x}/${y}`;
}

/**
 * The id of the part that holds a file, or null where a package has no such file. The name alone
 * decides, so ground that did not change keeps its part, and its hash, in the next edition.
 */
export function partOf(name: string): string | null {
    if (name === NAMES_FILE) return 'names';
    const tile = TILE_FILE.exec(name);
    const match = tile ?? CELL_FILE.exec(name);
    if (!match) return name === PREVIEW_FILE || name === THUMBNAIL_FILE ? 'preview' : null;
    const block = `${Number(match[2]) >> BLOCK_LEVELS}/${Number(match[3]) >> BLOCK_LEVELS}`;
    return `${tile ? 'tiles/' : ''}${match[1]}/${block}`;
}

/** The zoom and ground of a part's tiles, or null where it holds something else. */
export function partExtent(part: Pick<Part, 'id'>): { zoom: number; bbox: Bbox } | null {
    const block = TILE_FILE.exec(part.id);
    if (!block) return null;
    const zoom = Number(block[1]);
    return {
        zoom,
        bbox: tileBbox({ z: zoom - BLOCK_LEVELS, x: Number(block[2]), y: Number(block[3]) }),
    };
}

export function byName(a: { name: string }, b: { name: string }): number {
    return a.name < b.name ? -1 : Number(a.name > b.name);
}

/** Memory to hash in. Whoever checks part after part keeps one, to spare the garbage collector. */
export interface HashSpace {
    bytes?: Uint8Array<ArrayBuffer>;
}

/** Hashes names and contents, not the zip's bytes, so that a copy zipped again still verifies. */
export function hashPart(
    files: PackageFile[],
    sha256: Sha256,
    space: HashSpace = {},
): Promise<string> {
    const pieces = [...files]
        .sort(byName)
        .flatMap(({ name, bytes }) => [strToU8(`${name}\n${bytes.length}\n`), bytes]);
    const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
    if (!space.bytes || space.bytes.length < length) space.bytes = new Uint8Array(length);
    const joined = space.bytes.subarray(0, length);
    let offset = 0;
    for (const piece of pieces) {
        joined.set(piece, offset);
        offset += piece.length;
    }
    return sha256(joined);
}

/** Throws unless these are exactly the part's files. Names that pass are safe to write. */
export async function verifyPart(
    part: Part,
    files: PackageFile[],
    sha256: Sha256,
    space?: HashSpace,
): Promise<void> {
    const belong = files.every(({ name }) => partOf(name) === part.id);
    if (!belong || (await hashPart(files, sha256, space)) !== part.sha256) {
        throw new PackageError('corrupt', `part ${part.id} does not match its hash`);
    }
}
