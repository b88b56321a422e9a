import { type SheetManifest, type Tile, tileFile, toTilePoint } from '@hachure/core';
import { unzipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

/** Runs the built command, as an operator does. `npm test` builds it first. */
export function mapmaker(words: string[], options: Record<string, string | number | true> = {}) {
    const flags = Object.entries(options).flatMap(([name, value]) =>
        value === true ? [`--${name}`] : [`--${name}`, String(value)],
    );
    return new Promise<{ failed: boolean; stdout: string; stderr: string }>((resolve) => {
        execFile(
            process.execPath,
            [join(__dirname, '../dist/main.js'), ...words, ...flags],
            (error, stdout, stderr) => resolve({ failed: error !== null, stdout, stderr }),
        );
    });
}

export function filesIn(folder: string): string[] {
    return existsSync(folder) ? readdirSync(folder) : [];
}

export type Unpacked = ReturnType<typeof unpack>;

/** Opens a package with an ordinary zip library. */
export function unpack(path: string) {
    const files = unzipSync(readFileSync(path));
    const manifest: SheetManifest = JSON.parse(Buffer.from(files['manifest.json']!).toString());
    const sizePx = manifest.tile_size_px;
    const decoded = new Map<string, Promise<Buffer>>();
    const pixelsOf = (tile: Tile) => {
        const name = tileFile(tile);
        if (files[name] && !decoded.has(name))
            decoded.set(name, sharp(files[name]).ensureAlpha().raw().toBuffer());
        return decoded.get(name);
    };
    return {
        files,
        manifest,
        /** Where a position falls, in pixels from the corner of the world. */
        pixelOf([lon, lat]: number[], zoom: number): [number, number] {
            const { x, y } = toTilePoint({ lon: lon!, lat: lat! }, zoom);
            return [Math.floor(x * sizePx), Math.floor(y * sizePx)];
        },
        async rgbaAt([x, y]: number[], z: number): Promise<number[]> {
            const pixels = await pixelsOf({
                z,
                x: Math.floor(x! / sizePx),
                y: Math.floor(y! / sizePx),
            });
            const start = 4 * ((y! % sizePx) * sizePx + (x! % sizePx));
            return pixels ? [...pixels.subarray(start, start + 4)] : [0, 0, 0, 0];
        },
    };
}
