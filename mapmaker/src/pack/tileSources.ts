import type { Tile } from '@hachure/core';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { reading } from '../InputError';
import { MbTiles } from '../sources/MbTiles';

/** Finished map pictures, on the standard XYZ grid. */
export interface TileSource {
    minZoom: number;
    maxZoom: number;
    read(tile: Tile): Buffer | undefined;
}

const EXTENSIONS = ['.png', '.jpg', '.jpeg', '.webp', ''];

function xyzFolder(folder: string): TileSource {
    const zooms = readdirSync(folder)
        .filter((name) => /^\d{1,2}$/.test(name))
        .map(Number);
    if (zooms.length === 0) throw new Error('it has no folders named after zooms.');
    return {
        minZoom: Math.min(...zooms),
        maxZoom: Math.max(...zooms),
        read({ z, x, y }) {
            // gdal2tiles counts rows from the south unless told not to. That cannot be mistaken
            // for another tile, as it puts Britain and France in the Southern Ocean.
            const path = [y, 2 ** z - 1 - y]
                .flatMap((row) =>
                    EXTENSIONS.map((ending) => join(folder, `${z}/${x}/${row}${ending}`)),
                )
                .find(existsSync);
            return path === undefined ? undefined : readFileSync(path);
        },
    };
}

export function openTileSource(path: string): Promise<TileSource> {
    return reading(path, 'raster MBTiles or an XYZ folder', () => {
        if (statSync(path).isDirectory()) return xyzFolder(path);
        const file = new MbTiles(path);
        if (file.format === 'pbf') throw new Error('it holds vector tiles. Use "draw" for those.');
        return file;
    });
}
