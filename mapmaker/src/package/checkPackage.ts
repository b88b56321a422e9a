import {
    type Manifest,
    PackageError,
    type PackageFile,
    postsAcross,
    PREVIEW_FILE,
    THUMBNAIL_FILE,
    tileFile,
    verifyPackage,
} from '@hachure/core';
import { openFile, sha256 } from '@hachure/core/node';
import sharp from 'sharp';
import { multiples } from '../geometry/plane';
import { InputError, reading } from '../InputError';
import { isNeeded, tilesUnder } from './coverage';

async function isUsable({ name, bytes }: PackageFile, manifest: Manifest): Promise<boolean> {
    if (name.startsWith('heights/')) return postsAcross(bytes) !== null;
    if (!name.startsWith('tiles/')) return true;
    try {
        const { format, width, height } = await sharp(bytes).metadata();
        // Android crashes on a torn picture, so each one is decoded to its end.
        await sharp(bytes).raw().toBuffer();
        return (
            ['jpeg', 'png', 'webp'].includes(format) &&
            width === height &&
            width === manifest.tile_size_px
        );
    } catch {
        return false;
    }
}

function neededFiles({ kind, outline, min_zoom, max_zoom }: Manifest): string[] {
    const tiles = multiples(1, min_zoom, max_zoom)
        .flatMap((zoom) => tilesUnder(outline, zoom))
        .filter((tile) => isNeeded(tile, outline))
        .map(tileFile);
    return kind === 'sheet' ? [PREVIEW_FILE, THUMBNAIL_FILE, ...tiles] : tiles;
}

/** Checks what the app and the API check, and then that the map is whole and can be drawn. */
export async function checkPackage(path: string): Promise<Manifest> {
    const file = await reading(path, 'a map package', () => openFile(path));
    try {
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
    } catch (error) {
        if (!(error instanceof PackageError)) throw error;
        throw new InputError(
            `${path}: ${error.message}${error.detail ? ` (${error.detail})` : ''}`,
        );
    } finally {
        await file.close();
    }
}
