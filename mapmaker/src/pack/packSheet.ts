import {
    bboxOf,
    type Manifest,
    type Outline,
    type PackageFile,
    type SheetManifest,
    type Tile,
    tileFile,
} from '@hachure/core';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { Pen, type Picture } from '../drawing/Pen';
import { TILE_PX, tileBox } from '../geometry/frame';
import { type Box, boxesMeet, cornersOf, multiples } from '../geometry/plane';
import { InputError, reading } from '../InputError';
import { isNeeded, tilesUnder } from '../package/coverage';
import { inOrder } from '../package/inOrder';
import { PAGE_PX, previewFiles, previewFrame, THUMBNAIL_CROP_PX } from '../package/previews';
import { encodeTile, isOpaque, toSharp, trimmed } from '../package/tileImages';
import { intoParts, writePackage } from '../package/writePackage';
import type { OnProgress } from '../sheet/drawSheet';
import { PAPER } from '../sheet/style/palette';
import type { TileSource } from './tileSources';

export interface PackOptions extends Pick<
    SheetManifest,
    'id' | 'name' | 'code' | 'country' | 'scale' | 'outline' | 'attribution'
> {
    /** The folder that the package goes in. */
    out: string;
    edition: number;
}

/** Higher than for our own drawing, whose inks were chosen to survive compression. */
const WEBP = { quality: 80 };

async function decoded(bytes: Buffer, tile: Tile): Promise<Picture> {
    const { data, info } = await reading(tileFile(tile), 'a picture', () =>
        sharp(bytes)
            .toColourspace('srgb')
            .ensureAlpha()
            .raw()
            .toBuffer({ resolveWithObject: true }),
    );
    return { pixels: new Uint8ClampedArray(data), width: info.width, height: info.height };
}

/** The source's tiles under the outline. A buyer would see any that it lacks as a hole. */
function tilesToPack(source: TileSource, outline: Outline, zoom: number): Tile[] {
    return tilesUnder(outline, zoom).filter((tile) => {
        if (source.read(tile)) return true;
        if (!isNeeded(tile, outline)) return false;
        throw new InputError(`The tiles do not fill the outline: ${tileFile(tile)} is missing.`);
    });
}

export async function packSheet(
    source: TileSource,
    options: PackOptions,
    onProgress?: OnProgress,
): Promise<Manifest> {
    const { out, edition, ...described } = options;
    const { outline } = options;
    const tiles = multiples(1, source.minZoom, source.maxZoom).flatMap((zoom) =>
        tilesToPack(source, outline, zoom),
    );
    if (!tiles[0]) throw new InputError('None of the tiles lies inside the outline.');
    const { width: sizePx } = await decoded(source.read(tiles[0])!, tiles[0]);
    if (sizePx !== 256 && sizePx !== 512) {
        throw new InputError(`Tiles must be 256 or 512 pixels wide, not ${sizePx}.`);
    }

    let packed = 0;
    const pack = async (tile: Tile): Promise<PackageFile> => {
        const name = tileFile(tile);
        const original = source.read(tile)!;
        const whole = await decoded(original, tile);
        if (whole.width !== sizePx || whole.height !== sizePx) {
            throw new InputError(`${name} is not ${sizePx} pixels square, as the first tile is.`);
        }
        const picture = trimmed(whole, tile, outline);
        onProgress?.(++packed, tiles.length);
        // Encoding a WebP a second time would only blur it.
        const isReady = isOpaque(picture) && (await sharp(original).metadata()).format === 'webp';
        return { name, bytes: isReady ? original : await encodeTile(picture, WEBP) };
    };

    const crop = async (zoomsOut: number, sidePx: number): Promise<Sharp> => {
        const zoom = Math.max(tiles[0]!.z, source.maxZoom - zoomsOut);
        const scale = sizePx / TILE_PX;
        const pen = new Pen(previewFrame(outline, zoom + Math.log2(scale), sidePx));
        pen.fill([cornersOf(pen.frame.box)], PAPER);
        for (const tile of tiles.filter(({ z }) => z === zoom)) {
            const box = tileBox(tile).map((edge) => edge * scale) as Box;
            if (boxesMeet(box, pen.frame.box))
                pen.drawStretched(await decoded(source.read(tile)!, tile), box);
        }
        return toSharp(pen.picture());
    };

    const jobs = [
        async () => previewFiles(await crop(1, PAGE_PX), await crop(2, THUMBNAIL_CROP_PX)),
        ...intoParts(tiles, tileFile).map((part) => () => Promise.all(part.map(pack))),
    ];
    return writePackage(
        join(out, `${options.id}.zip`),
        {
            ...described,
            kind: 'sheet',
            version: edition,
            bbox: bboxOf(outline),
            min_zoom: tiles[0].z,
            max_zoom: source.maxZoom,
            tile_size_px: sizePx,
            landmarks: [],
        },
        inOrder(jobs, 2),
    );
}
