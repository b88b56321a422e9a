import type { OperatorContext } from '@hachure/api';
import {
    centreOf,
    type MapProduct,
    type OpenPackage,
    openPackage,
    type PackageFile,
    type SheetManifest,
    tileFile,
    toTilePoint,
} from '@hachure/core';
import { openFile } from '@hachure/core/node';
import { writePackage } from '@hachure/mapmaker';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

/** The patch is the ground of one tile of this zoom: some 350 m across. */
const PATCH_ZOOM = 16;
const PATCH_TINTS = ['#D1406C80', '#7B3FE480', '#FF8C0080'];

type Revise = (file: PackageFile) => Promise<PackageFile>;

export async function withSheet<Result>(
    zipPath: string,
    work: (manifest: SheetManifest, readPart: OpenPackage['readPart']) => Promise<Result>,
): Promise<Result> {
    const zip = await openFile(zipPath);
    try {
        const { manifest, readPart } = await openPackage(zip);
        if (manifest.kind !== 'sheet') throw new Error(`${zipPath} is not a sheet.`);
        return await work(manifest, readPart);
    } finally {
        await zip.close();
    }
}

export async function publishAsEdition(
    operator: OperatorContext,
    zipPath: string,
    version: number,
    revise: Revise = async (file) => file,
): Promise<MapProduct> {
    const folder = await mkdtemp(join(tmpdir(), 'hachure-edition-'));
    const revisedPath = join(folder, 'package.zip');
    try {
        await withSheet(zipPath, (manifest, readPart) => {
            async function* parts() {
                for (const part of manifest.parts)
                    yield Promise.all((await readPart(part)).map(revise));
            }
            return writePackage(revisedPath, { ...manifest, version }, parts());
        });
        return await operator.publisher.publish(revisedPath);
    } finally {
        await rm(folder, { recursive: true });
    }
}

/** Tints the same square of ground, at the sheet's centre, at every zoom. */
function tintPatch(sheet: MapProduct): Revise {
    const centre = toTilePoint(centreOf(sheet.bbox), PATCH_ZOOM);
    const background = PATCH_TINTS[(sheet.version - 1) % PATCH_TINTS.length]!;
    const overlays = new Map<string, OverlayOptions>();
    for (let z = sheet.min_zoom; z <= PATCH_ZOOM; z++) {
        const patchesPerTile = 2 ** (PATCH_ZOOM - z);
        const sidePx = sheet.tile_size_px / patchesPerTile;
        if (sidePx < 1) continue;
        const tileOf = (patch: number) => Math.floor(patch / patchesPerTile);
        const offsetPx = (patch: number) => Math.floor(patch % patchesPerTile) * sidePx;
        overlays.set(tileFile({ z, x: tileOf(centre.x), y: tileOf(centre.y) }), {
            input: { create: { width: sidePx, height: sidePx, channels: 4, background } },
            left: offsetPx(centre.x),
            top: offsetPx(centre.y),
        });
    }
    return async ({ name, bytes }) => {
        const overlay = overlays.get(name);
        return {
            name,
            bytes: overlay ? await sharp(bytes).composite([overlay]).toBuffer() : bytes,
        };
    };
}

export async function publishNextEdition(
    operator: OperatorContext,
    id: string,
): Promise<MapProduct> {
    const current = await operator.catalogue.find(id);
    const zipPath = operator.packages.pathOf(current, 'package.zip');
    return publishAsEdition(operator, zipPath, current.version + 1, tintPatch(current));
}
