import { bboxOf, outlineOfBbox, type Sheet, type Tile, tileBbox, tileFile } from '@hachure/core';
import type { Files } from '../../../ports/Files';
import type { InstalledMap } from '../../../storage/installedMaps';
import { mapFolder } from '../folders';
import { newRecord } from '../InstalledMaps';
import { listPackageFiles, packedBytes } from '../packageFiles';

/** The byte of a PNG that counts its width in 256s. */
const PNG_WIDTH_BYTE = 18;

function tilesAmong(names: string[]): Tile[] {
    return names
        .filter((name) => name.startsWith('tiles/'))
        .map((name) => name.split('/').map(Number))
        .map(([, z = 0, x = 0, y = 0]) => ({ z, x, y }))
        .sort((a, b) => a.z - b.z);
}

/** The first release downloaded coarse zooms first, so a tile with none beneath it means a gap. */
function looksComplete(tiles: Tile[], maxZoom: number): boolean {
    const parents = new Set(
        tiles.map(({ z, x, y }) => tileFile({ z: z - 1, x: x >> 1, y: y >> 1 })),
    );
    return tiles.every((tile) => tile.z === maxZoom || parents.has(tileFile(tile)));
}

/**
 * A record that is good enough to draw by, for a folder that the first release installed and that
 * nothing describes any more. It stands until the account's own description arrives.
 */
export async function inferRecord(files: Files, id: string): Promise<InstalledMap | null> {
    const pathOf = (name: string) => `${mapFolder(id)}/${name}`;
    const names = await listPackageFiles(files, mapFolder(id));
    const tiles = tilesAmong(names);
    const [coarsest] = tiles;
    if (!coarsest) return null;

    const max_zoom = tiles.at(-1)!.z;
    const isComplete = looksComplete(tiles, max_zoom);
    const outermost = tiles.filter(({ z }) => z === (isComplete ? max_zoom : coarsest.z));
    const bbox = bboxOf(outermost.flatMap((tile) => outlineOfBbox(tileBbox(tile))));
    // The outline cuts the coarsest tiles, which makes them PNGs.
    const png = await files.read(pathOf(tileFile(coarsest)));
    // By convention an id is its country, scale and code, as in gb.25k.ny20.
    const words = id.split('.');
    const code = words.at(-1)!.toUpperCase();
    const sheet: Sheet = {
        id,
        name: `Sheet ${code}`,
        code,
        country: words[0] === 'fr' ? 'FR' : 'GB',
        scale: words.includes('50k') ? 50000 : 25000,
        version: 1,
        bbox,
        outline: outlineOfBbox(bbox),
        min_zoom: coarsest.z,
        max_zoom,
        tile_size_px: png?.[PNG_WIDTH_BYTE] === 1 ? 256 : 512,
        size_bytes: await packedBytes(files, names, pathOf),
        attribution: '',
        landmarks: [],
        has_heights: names.some((name) => name.startsWith('heights/')),
    };
    return {
        ...newRecord(sheet),
        inferred: true,
        bytes_done: sheet.size_bytes,
        ...(isComplete && { state: 'installed', version: sheet.version }),
    };
}
