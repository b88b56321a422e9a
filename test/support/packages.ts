import {
    type Bbox,
    NAMES_FILE,
    type PackageFile,
    PREVIEW_FILE,
    type SheetManifest,
    type SheetName,
    THUMBNAIL_FILE,
    tileFile,
    tilesIn,
    writeNames,
} from '@hachure/core';
import { intoParts, writePackage } from '@hachure/mapmaker';
import { createCipheriv, createHash } from 'node:crypto';

/** Bytes that look random, and are the same for the same seed. */
export function noise(seed: string, lengthBytes: number): Buffer {
    const key = createHash('sha256').update(seed).digest();
    return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(lengthBytes));
}

export interface SheetRecipe extends Partial<Omit<SheetManifest, 'parts'>> {
    tileBytes?: number;
    /** Files whose contents differ from one edition to the next. */
    revised?: (name: string) => boolean;
    leftOut?: (name: string) => boolean;
    moreFiles?: string[];
    placeNames?: SheetName[];
    /** Files to hold in place of noise. */
    contents?: Map<string, Uint8Array>;
}

/** Writes a real package whose tiles are noise, for checks that never draw it. */
export async function writeNoiseSheet(path: string, recipe: SheetRecipe = {}) {
    const {
        tileBytes = 300,
        revised,
        leftOut,
        placeNames,
        contents,
        moreFiles = placeNames ? [NAMES_FILE] : [],
        ...described
    } = recipe;
    const bbox: Bbox = described.bbox ?? [-3.3, 54.4, -3.15, 54.48];
    const [west, south, east, north] = bbox;
    const sheet: Omit<SheetManifest, 'format' | 'parts' | 'size_bytes'> = {
        kind: 'sheet',
        id: 'gb.25k.test',
        name: 'Test Fells',
        code: 'NY99',
        country: 'GB',
        scale: 25000,
        version: 1,
        bbox,
        outline: [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
        ],
        min_zoom: 10,
        max_zoom: 14,
        tile_size_px: 512,
        attribution: 'Generated for tests',
        landmarks: [],
        ...described,
    };
    const zooms = Array.from(
        { length: sheet.max_zoom - sheet.min_zoom + 1 },
        (_, i) => sheet.min_zoom + i,
    );
    const tiles = zooms.flatMap((zoom) => tilesIn(bbox, zoom).map(tileFile));
    const names = [PREVIEW_FILE, THUMBNAIL_FILE, ...moreFiles, ...tiles].filter(
        (name) => !leftOut?.(name),
    );
    const file = (name: string): PackageFile => ({
        name,
        // The server reads the names, so they cannot be noise.
        bytes:
            name === NAMES_FILE
                ? writeNames(placeNames ?? [])
                : (contents?.get(name) ??
                  noise(`${sheet.id} ${name} ${revised?.(name) ? sheet.version : ''}`, tileBytes)),
    });
    function* parts() {
        for (const part of intoParts(names, (name) => name)) yield part.map(file);
    }
    const manifest = (await writePackage(path, sheet, parts())) as SheetManifest;
    return { path, manifest, names, file };
}
