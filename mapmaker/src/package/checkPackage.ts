import {
    carries,
    gapM,
    HEIGHTS_ZOOM,
    heightsFile,
    type Manifest,
    type PackageFile,
    PATHS_ZOOM,
    pathsFile,
    postsAcross,
    PREVIEW_FILE,
    readNames,
    readPathCell,
    THUMBNAIL_FILE,
    tileFile,
    verifyPackage,
} from '@hachure/core';
import { sha256 } from '@hachure/core/node';
import sharp from 'sharp';
import { isSoundCell } from '../enrich/isSoundCell';
import { multiples } from '../geometry/plane';
import { InputError } from '../InputError';
import { isNeeded, tilesUnder } from './coverage';
import { withPackageFile } from './withPackageFile';

/** Rounding can put a name this far outside its sheet. */
const NAME_ROUNDING_M = 2;

async function isSoundTile(bytes: Uint8Array, sizePx: number): Promise<boolean> {
    try {
        const { format, width, height } = await sharp(bytes).metadata();
        // Android crashes on a torn picture, so each one is decoded to its end.
        await sharp(bytes).raw().toBuffer();
        return ['jpeg', 'png', 'webp'].includes(format) && width === sizePx && height === sizePx;
    } catch {
        return false;
    }
}

async function isUsable({ name, bytes }: PackageFile, manifest: Manifest): Promise<boolean> {
    const [kind, x, y] = name.split('/');
    switch (kind) {
        case 'tiles':
            return isSoundTile(bytes, manifest.tile_size_px);
        case 'heights':
            return postsAcross(bytes) !== null;
        case 'paths':
            return isSoundCell(readPathCell(bytes, { x: Number(x), y: Number(y) }));
        case 'names':
            return readNames(bytes).every(
                (entry) => entry.name && gapM(manifest.bbox, entry) < NAME_ROUNDING_M,
            );
        default:
            return true;
    }
}

function neededFiles(manifest: Manifest): string[] {
    const { kind, outline, min_zoom, max_zoom } = manifest;
    const tilesAt = (zoom: number) =>
        tilesUnder(outline, zoom).filter((tile) => isNeeded(tile, outline));
    return [
        ...(kind === 'sheet' ? [PREVIEW_FILE, THUMBNAIL_FILE] : []),
        ...multiples(1, min_zoom, max_zoom).flatMap(tilesAt).map(tileFile),
        ...(carries(manifest, 'heights') ? tilesAt(HEIGHTS_ZOOM).map(heightsFile) : []),
        ...(carries(manifest, 'paths') ? tilesAt(PATHS_ZOOM).map(pathsFile) : []),
    ];
}

/** Checks what the app and the API check, and then that the map is whole and every file is usable. */
export function checkPackage(path: string): Promise<Manifest> {
    return withPackageFile(path, async (file) => {
        const { manifest, readPart } = await verifyPackage(file, sha256);
        const missing = new Set(neededFiles(manifest));
        for (const part of manifest.parts) {
            for (const entry of await readPart(part)) {
                missing.delete(entry.name);
                if (await isUsable(entry, manifest)) continue;
                throw new InputError(
                    `${path}: ${entry.name} is damaged, or of the wrong size or format.`,
                );
            }
        }
        const [first] = missing;
        if (first) throw new InputError(`${path}: ${first} is missing (${missing.size} in all).`);
        return manifest;
    });
}
