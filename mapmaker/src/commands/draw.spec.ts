import {
    heightAtM,
    HEIGHTS_ZOOM,
    heightsFile,
    PREVIEW_FILE,
    THUMBNAIL_FILE,
    toTilePoint,
} from '@hachure/core';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { scratchFolders } from '../../../test/support/scratch';
import { rollingFells, writeMadeUpGround } from '../../test/madeUpGround';
import { compareJoin, gridErrorsM } from '../../test/measures';
import { filesIn, mapmaker, unpack } from '../../test/support';
import { multiples } from '../geometry/plane';
import { gridNamed } from '../grid/Grid';

const scratch = scratchFolders();
const ground = writeMadeUpGround(scratch());
const grid = gridNamed('national');
const [apart, out] = [scratch(), scratch()];
const draw = (options) =>
    mapmaker(['draw'], { ...ground, out, 'max-zoom': 12, threads: 1, ...options });
let region, west, east, both, alone;

beforeAll(async () => {
    [region] = await Promise.all([
        draw({ region: 'NY10:NY30', out: apart, threads: 2 }),
        draw({ sheet: 'NY10:NY20', id: 'both', 'no-heights': true }),
        draw({ sheet: 'ny 20', summit: 'The Pikes@54.45,-3.1', 'max-zoom': 14 }),
    ]);
    west = unpack(join(apart, 'gb.25k.ny10.zip'));
    east = unpack(join(apart, 'gb.25k.ny20.zip'));
    both = unpack(join(out, 'both.zip'));
    alone = unpack(join(out, 'gb.25k.ny20.zip'));
});

it('draws each sheet of a region that the data covers, and says which it skipped', () => {
    expect(region.failed).toBe(false);
    expect(filesIn(apart)).toEqual(['gb.25k.ny10.zip', 'gb.25k.ny20.zip']);
    expect(region.stderr).toMatch(/Skipped NY30 .*partly outside the vector tiles/);
    expect(region.stderr).toMatch(/NY20 \(2 of 3\): (\d+) of \1 tiles/);
});

it('resumes a region without drawing its finished sheets again, unless they are of another edition', async () => {
    const folder = scratch();
    copyFileSync(join(apart, 'gb.25k.ny10.zip'), join(folder, 'gb.25k.ny10.zip'));
    async function resume(options) {
        const { stdout } = await draw({ out: folder, resume: true, 'no-enrich': true, ...options });
        return stdout.match(/^gb\S+/gm);
    }
    expect(await resume({ region: 'NY10:NY20' })).toEqual(['gb.25k.ny20']);
    expect(await resume({ region: 'NY10:NY10', edition: 2 })).toEqual(['gb.25k.ny10']);
});

it('describes a sheet for the shop, and names it after its landmarks', async () => {
    const { manifest, files } = east;
    expect(manifest).toMatchObject({ code: 'NY20', country: 'GB', scale: 25000, min_zoom: 10 });
    expect(manifest.landmarks).toHaveLength(20);
    expect(manifest.lacks).toEqual(['rights_of_way', 'crags', 'walls']);
    expect(alone.manifest.landmarks.at(-1)).toEqual({
        name: 'The Pikes',
        kind: 'summit',
        lat: 54.45,
        lon: -3.1,
    });
    expect(manifest.name).toContain(manifest.landmarks[0].name);
    expect(manifest.attribution).toContain('OpenStreetMap');
    expect(await sharp(files[PREVIEW_FILE]).metadata()).toMatchObject({
        width: 1024,
        height: 1024,
    });
    expect(await sharp(files[THUMBNAIL_FILE]).metadata()).toMatchObject({
        width: 216,
        height: 216,
    });
});

it.each([10, 11, 12])('joins neighbours as if they were one drawing, at zoom %i', async (zoom) => {
    const { gaps, mean, worst } = await compareJoin(west, east, both, zoom);
    expect(gaps).toBe(0);
    // Out of 255. A letter or a dash that only one of them had would differ by 130 or more.
    expect(mean).toBeLessThan(8);
    expect(worst).toBeLessThan(80);
});

it('bleeds two pixels past the outline, and is transparent beyond', async () => {
    const [x, y] = west.pixelOf(grid.toLonLat([320_000, 500_500]), 12);
    const alphas = await Promise.all(
        [-1, 0, 1, 4, 40].map(async (px) => (await west.rgbaAt([x + px, y], 12))[3]),
    );
    expect(alphas).toEqual([255, 255, 255, 0, 0]);
});

it('carries heights that follow the terrain', () => {
    const errorsM = multiples(7, 0, 10_000).map((stepM) => {
        const point: [number, number] = [320_000 + stepM, 500_000 + ((stepM * 37) % 10_000)];
        const [lon, lat] = grid.toLonLat(point);
        const file = east.files[heightsFile(toTilePoint({ lon, lat }, HEIGHTS_ZOOM))];
        return Math.abs(heightAtM(file, { lon, lat })! - rollingFells(...point));
    });
    expect(Math.max(...errorsM)).toBeLessThan(1);
});

it('gives the same bytes alone on one thread as in a region on several', () => {
    const hashes = ({ manifest }) =>
        manifest.parts
            .filter(({ id }) => !/^(preview|tiles.1[34])/.test(id))
            .map(({ sha256 }) => sha256);
    expect(hashes(east).length).toBeGreaterThan(4);
    expect(hashes(alone)).toEqual(hashes(east));
});

it("rules the grid within 5 m of the app's readout", async () => {
    const errorsM = await gridErrorsM(alone, 'national', [320_000, 500_000]);
    expect(errorsM).toHaveLength(18);
    expect(Math.max(...errorsM)).toBeLessThan(5);
});
