import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const PROFILE = join(__dirname, '../../mapmaker/tilemaker');
const PROGRAMS = ['tilemaker', 'gdalbuildvrt', 'unzip'];

/** The steps of docs/making-maps.md. It is given the extract, Terrain 50's zip and the profile. */
const SCRIPT = `set -e
tilemaker --input "$1" --output vectors.mbtiles --config "$3/config.json" --process "$3/process.lua"
unzip -q "$2" -d terrain50
find terrain50 -name '*.zip' -exec unzip -qoj {} '*.asc' -d terrain50 ';'
gdalbuildvrt -a_srs EPSG:27700 terrain50.vrt terrain50/*.asc
gdal_translate -co TILED=YES terrain50.vrt terrain.tif`;

/** The profile is written for tilemaker 2, and version 3 cannot run it. */
export const canPrepareSources = () =>
    PROGRAMS.every((name) => !spawnSync(name, ['--help']).error) &&
    !/tilemaker v?3\./.test(String(spawnSync('tilemaker', ['--help']).stdout));

/** Turns the producers' downloads into what mapmaker reads, for as long as `work` runs. */
export async function withPreparedSources(
    extract: string,
    terrainZip: string,
    work: (vectors: string, terrain: string) => Promise<unknown>,
): Promise<void> {
    const cwd = await mkdtemp(join(tmpdir(), 'hachure-'));
    try {
        await promisify(execFile)('sh', ['-c', SCRIPT, 'sh', extract, terrainZip, PROFILE], {
            cwd,
        });
        await work(join(cwd, 'vectors.mbtiles'), join(cwd, 'terrain.tif'));
    } finally {
        await rm(cwd, { recursive: true });
    }
}
