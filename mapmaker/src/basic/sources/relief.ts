import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { toLonLat } from '../../geometry/frame';
import { reading } from '../../InputError';
import type { Raster } from '../../terrain/resample';

const TILE_CELLS = 675;
const [ACROSS, DOWN] = [16, 8];
const [WIDTH, HEIGHT] = [ACROSS * TILE_CELLS, DOWN * TILE_CELLS];

// Marble gives no scale for its greys. This one is read off places whose height is known.
// prettier-ignore
const SCALE: [grey: number, heightM: number][] = [
    [0, -9000], [33, -4000], [70, -200], [84, 0], [100, 8], [116, 70], [130, 190], [155, 550],
    [173, 1000], [188, 1600], [216, 3400], [231, 5000], [256, 8000],
];

const HEIGHTS_M = Float32Array.from({ length: 256 }, (_, grey) => {
    const next = SCALE.findIndex(([stop]) => stop > grey);
    const [[from, fromM], [to, toM]] = [SCALE[next - 1]!, SCALE[next]!];
    return fromM + ((toM - fromM) * (grey - from)) / (to - from);
});

function rasterOf(greys: Buffer, width: number, height: number): Raster {
    return {
        width,
        height,
        cellM: 20_000_000 / height,
        cellAt: (world) => [
            world[0] * width - 0.5,
            (0.5 - toLonLat(world)[1] / 180) * height - 0.5,
        ],
        async read([left, top, right, bottom]) {
            const across = right - left;
            return new Float32Array(across * (bottom - top)).map((_, index) => {
                const cell = (top + Math.floor(index / across)) * width + left + (index % across);
                return HEIGHTS_M[greys[cell]!]!;
            });
        },
    };
}

/**
 * Marble's grey picture of the Earth's heights and depths, at a size for each of zooms 0 to 4. It
 * is good for colour and shading only.
 */
export async function readRelief(folder: string): Promise<Raster[]> {
    const greys = Buffer.alloc(WIDTH * HEIGHT);
    const padded = (index: number) => String(index).padStart(6, '0');
    for (let row = 0; row < DOWN; row++) {
        for (let column = 0; column < ACROSS; column++) {
            const path = join(folder, padded(row), `${padded(row)}_${padded(column)}.jpg`);
            const tile = await reading(path, 'a picture', async () =>
                sharp(await readFile(path))
                    .greyscale()
                    .raw()
                    .toBuffer(),
            );
            for (let y = 0; y < TILE_CELLS; y++) {
                const start = (row * TILE_CELLS + y) * WIDTH + column * TILE_CELLS;
                tile.copy(greys, start, y * TILE_CELLS, (y + 1) * TILE_CELLS);
            }
        }
    }
    const whole = sharp(greys, { raw: { width: WIDTH, height: HEIGHT, channels: 1 } });
    return Promise.all(
        [16, 8, 4, 2, 1].map(async (shrink) => {
            const [width, height] = [WIDTH / shrink, Math.round(HEIGHT / shrink)];
            const shrunk = whole.clone().resize(width, height, { fit: 'fill' }).greyscale();
            return rasterOf(await shrunk.raw().toBuffer(), width, height);
        }),
    );
}
