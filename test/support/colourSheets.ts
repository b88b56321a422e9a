import { type Bbox, type Tile, tileFile, tilesIn, toTilePoint } from '@hachure/core';
import sharp from 'sharp';
import type { SpecBackend } from '../../dev/server/specBackend';

const TILE_PX = 256;
const COLUMNS = 20;
/** About 10 km each way, starting just east of the Scafell sample. */
const [WEST, SOUTH, WIDTH_DEG, HEIGHT_DEG] = [-3.08, 54.39, 0.155, 0.09];
export const COLOUR_ZOOMS = [10, 11, 12];

export interface ColourSheet {
    id: string;
    bbox: Bbox;
    colour: number[];
}

function drawTile({ bbox: [west, south, east, north], colour }: ColourSheet, tile: Tile) {
    const [first, last] = [
        { lon: west, lat: north },
        { lon: east, lat: south },
    ].map((corner) => {
        const { x, y } = toTilePoint(corner, tile.z);
        const toPx = (tiles: number) => Math.round(Math.min(1, Math.max(0, tiles)) * TILE_PX);
        return { x: toPx(x - tile.x), y: toPx(y - tile.y) };
    });
    const [pixels, ink] = [Buffer.alloc(4 * TILE_PX ** 2), Buffer.from([...colour, 255])];
    for (let y = first!.y; y < last!.y; y++)
        pixels.fill(ink, 4 * (y * TILE_PX + first!.x), 4 * (y * TILE_PX + last!.x));
    const raw = { width: TILE_PX, height: TILE_PX, channels: 4 } as const;
    return sharp(pixels, { raw }).png({ compressionLevel: 1 }).toBuffer();
}

/** Publishes adjoining sheets, each of one flat colour that no other has, as one collection. */
export async function publishColourSheets(backend: SpecBackend, count: number) {
    const sheets = Array.from({ length: count }, (_, index): ColourSheet => {
        const [column, row] = [index % COLUMNS, Math.floor(index / COLUMNS)];
        const [west, south] = [WEST + column * WIDTH_DEG, SOUTH + row * HEIGHT_DEG];
        return {
            id: `gb.25k.c${index}`,
            bbox: [west, south, west + WIDTH_DEG, south + HEIGHT_DEG],
            colour: [10 * column, 10 * row, 255],
        };
    });
    for (const sheet of sheets) {
        const tiles = COLOUR_ZOOMS.flatMap((zoom) => tilesIn(sheet.bbox, zoom));
        const images = await Promise.all(tiles.map((tile) => drawTile(sheet, tile)));
        await backend.publishNoise({
            id: sheet.id,
            bbox: sheet.bbox,
            max_zoom: COLOUR_ZOOMS.at(-1),
            tile_size_px: TILE_PX,
            contents: new Map(tiles.map((tile, index) => [tileFile(tile), images[index]!])),
        });
    }
    const { catalogue, collections } = backend.operator;
    const { id } = await collections.create(
        { id: 'gb.25k.colours', name: 'Colours', price: { amount_minor: 999, currency: 'GBP' } },
        await catalogue.list(sheets.map((sheet) => sheet.id)),
    );
    return { collectionId: id, sheets };
}
