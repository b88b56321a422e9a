import { bboxOf, type Outline, type Tile, tilesIn } from '@hachure/core';
import { polygon as clipRing } from 'lineclip';
import { type Frame, tileBox, toPixels, toWorld } from '../geometry/frame';
import { areaOf, type Box, boxOf, cornersOf, grown, type Line } from '../geometry/plane';
import { addTo } from '../groups';

/** Pictures run this far past the outline, so that no hairline shows where two sheets meet. */
export const BLEED_PX = 2;
/** Tiles are drawn 4 by 4, which shares the work at their edges and keeps the canvas small. */
const BLOCK_LEVELS = 2;

export function outlinePixels(outline: Outline, zoom: number): Line {
    return toPixels(outline.map(toWorld), zoom);
}

/** The share of a box, from 0 to 1, that lies inside a ring. */
export function shareInside(ring: Line, box: Box): number {
    // Measured from the box's corner, as products of world pixels would lose their precision.
    const area = (points: Line) => areaOf([points.map(([x, y]) => [x - box[0], y - box[1]])]);
    return Number((area(clipRing(ring, box)) / area(cornersOf(box))).toFixed(9));
}

export function tilesUnder(outline: Outline, zoom: number): Tile[] {
    const ring = outlinePixels(outline, zoom);
    const bleedDeg = (360 / 2 ** zoom) * 0.01;
    return tilesIn(grown(bboxOf(outline), bleedDeg), zoom).filter(
        (tile) => shareInside(ring, grown(tileBox(tile), BLEED_PX)) > 0,
    );
}

/** False for a tile that the outline barely touches, which other tools leave out. */
export function isNeeded(tile: Tile, outline: Outline): boolean {
    return shareInside(outlinePixels(outline, tile.z), tileBox(tile)) >= 0.01;
}

export function intoBlocks(tiles: Tile[]): Tile[][] {
    const blocks = new Map<string, Tile[]>();
    for (const tile of tiles) {
        const key = `${tile.z}/${tile.x >> BLOCK_LEVELS}/${tile.y >> BLOCK_LEVELS}`;
        addTo(blocks, key, tile);
    }
    return [...blocks.values()];
}

/** The least frame that holds a block of tiles, or as much of them as an outline shows. */
export function frameFor(block: Tile[], outline?: Outline): Frame {
    const zoom = block[0]!.z;
    const all = boxOf(block.flatMap((tile) => cornersOf(tileBox(tile))));
    const shown = outline ? grown(boxOf(outlinePixels(outline, zoom)), 2 * BLEED_PX) : all;
    const box = all.map((edge, side) =>
        (side < 2 ? Math.max : Math.min)(edge, Math.round(shown[side]!)),
    );
    return { zoom, box: box as Box };
}
