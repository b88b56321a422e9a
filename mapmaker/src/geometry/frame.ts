// Features are kept in world units, in which the Web Mercator square is 1 across. Drawing is in
// pixels counted from that square's corner, so a thing falls on the same pixel in every frame.
import { fromTilePoint, type Tile, toTilePoint } from '@hachure/core';
import type { Box, Line, Point } from './plane';

export const TILE_PX = 512;
const EQUATOR_M = 40_075_016.686;

export type LonLat = [lon: number, lat: number];

/** A rectangle of whole pixels that is drawn in one go. */
export interface Frame {
    zoom: number;
    box: Box;
}

export function worldPx(zoom: number): number {
    return TILE_PX * 2 ** zoom;
}

export function toWorld([lon, lat]: LonLat): Point {
    const { x, y } = toTilePoint({ lon, lat }, 0);
    return [x, y];
}

export function toLonLat([x, y]: Point): LonLat {
    const { lon, lat } = fromTilePoint({ x, y }, 0);
    return [lon, lat];
}

export function toPixel([x, y]: Point, zoom: number): Point {
    const sizePx = worldPx(zoom);
    return [x * sizePx, y * sizePx];
}

export function toPixels(line: Line, zoom: number): Line {
    const sizePx = worldPx(zoom);
    return line.map(([x, y]) => [x * sizePx, y * sizePx]);
}

export function fromPixel([x, y]: Point, zoom: number): Point {
    const sizePx = worldPx(zoom);
    return [x / sizePx, y / sizePx];
}

export function worldBox({ zoom, box }: Frame): Box {
    return box.map((edge) => edge / worldPx(zoom)) as Box;
}

/** The ground length of one world unit, which shrinks towards the poles. */
export function worldM([, y]: Point): number {
    return EQUATOR_M / Math.cosh(Math.PI * (1 - 2 * y));
}

export function tileBox({ x, y }: Tile): Box {
    return [x * TILE_PX, y * TILE_PX, (x + 1) * TILE_PX, (y + 1) * TILE_PX];
}

export function sizeOf([left, top, right, bottom]: Box): { width: number; height: number } {
    return { width: right - left, height: bottom - top };
}
