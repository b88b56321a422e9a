import { type Outline, type Tile } from '@hachure/core';
import sharp, { type Sharp, type WebpOptions } from 'sharp';
import { Pen, type Picture } from '../drawing/Pen';
import { type Frame, TILE_PX, tileBox } from '../geometry/frame';
import type { Box } from '../geometry/plane';
import { BLEED_PX, outlinePixels, shareInside } from './coverage';

export function toSharp({ pixels, width, height }: Picture): Sharp {
    return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Copies one tile out of a frame's picture. Where the frame falls short, it is transparent. */
export function tileFrom(picture: Picture, frame: Frame, tile: Tile): Picture {
    const [tileLeft, tileTop, tileRight, tileBottom] = tileBox(tile);
    const [left, top, right, bottom] = frame.box;
    const fromX = Math.max(left, tileLeft);
    const rowBytes = 4 * (Math.min(right, tileRight) - fromX);
    const pixels = new Uint8ClampedArray(4 * TILE_PX ** 2);
    for (let y = Math.max(top, tileTop); y < Math.min(bottom, tileBottom); y++) {
        const start = 4 * ((y - top) * picture.width + fromX - left);
        pixels.set(
            picture.pixels.subarray(start, start + rowBytes),
            4 * ((y - tileTop) * TILE_PX + fromX - tileLeft),
        );
    }
    return { pixels, width: TILE_PX, height: TILE_PX };
}

/** Makes a tile, of either size, transparent beyond the outline and its bleed. */
export function trimmed(picture: Picture, tile: Tile, outline: Outline): Picture {
    const scale = picture.width / TILE_PX;
    const zoom = tile.z + Math.log2(scale);
    const box = tileBox(tile).map((edge) => edge * scale) as Box;
    const ring = outlinePixels(outline, zoom);
    if (shareInside(ring, box) === 1) return picture;

    const stencil = new Pen({ zoom, box });
    stencil.fill([ring], 'black');
    stencil.stroke([[...ring, ring[0]!]], { colour: 'black', widthPx: 2 * BLEED_PX });
    const mask = stencil.picture().pixels;
    const pixels = picture.pixels.slice();
    const colours = new Uint32Array(pixels.buffer);
    for (let index = 0; index < colours.length; index++) {
        if (mask[4 * index + 3]! < 128) colours[index] = 0;
    }
    return { ...picture, pixels };
}

export function isOpaque({ pixels }: Picture): boolean {
    for (let alpha = 3; alpha < pixels.length; alpha += 4) if (pixels[alpha] !== 255) return false;
    return true;
}

/** WebP. It halves colour's resolution; `smartSubsample` keeps thin lines from turning grey. */
export function encodeTile(picture: Picture, options: WebpOptions): Promise<Buffer> {
    return toSharp(picture)
        .webp({ smartSubsample: true, ...options })
        .toBuffer();
}
