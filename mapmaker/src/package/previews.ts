import { type Outline, type PackageFile, PREVIEW_FILE, THUMBNAIL_FILE } from '@hachure/core';
import { polygonCentroid } from 'd3-polygon';
import type { Sharp } from 'sharp';
import { type Frame, type LonLat, toPixel, toWorld } from '../geometry/frame';
import { between, boxAround, multiples, type Point } from '../geometry/plane';
import { outlinePixels, shareInside } from './coverage';

export const PAGE_PX = 1024;
/** A thumbnail is made from a crop this wide, and halved. */
export const THUMBNAIL_CROP_PX = 432;

/** A square as near to `focus` as it can be while still full of map. */
export function previewFrame(
    outline: Outline,
    zoom: number,
    sidePx: number,
    focus?: LonLat,
): Frame {
    const ring = outlinePixels(outline, zoom);
    const middle = toPixel(toWorld(polygonCentroid(outline)), zoom);
    const wanted = focus ? toPixel(toWorld(focus), zoom) : middle;
    const boxes = multiples(1 / 32, 0, 1).map((share) =>
        boxAround(between(wanted, middle, share).map(Math.round) as Point, sidePx),
    );
    return { zoom, box: boxes.find((box) => shareInside(ring, box) === 1) ?? boxes.at(-1)! };
}

export async function previewFiles(page: Sharp, thumbnailCrop: Sharp): Promise<PackageFile[]> {
    const encode = (image: Sharp) =>
        image.jpeg({ quality: 80, chromaSubsampling: '4:4:4', mozjpeg: true }).toBuffer();
    return [
        { name: PREVIEW_FILE, bytes: await encode(page) },
        { name: THUMBNAIL_FILE, bytes: await encode(thumbnailCrop.resize(THUMBNAIL_CROP_PX / 2)) },
    ];
}
