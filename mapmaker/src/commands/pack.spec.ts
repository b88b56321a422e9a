import { tileFile, tilesIn } from '@hachure/core';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { writeNoiseSheet } from '../../../test/support/packages';
import { scratchFolders } from '../../../test/support/scratch';
import { describeWithProgram } from '../../../test/support/sharedData';
import { TWO_SHEETS, writeMadeUpGround } from '../../test/madeUpGround';
import { filesIn, mapmaker, unpack } from '../../test/support';
import { gridNamed } from '../grid/Grid';

const scratch = scratchFolders();
const product = {
    id: 'gb.25k.licensed',
    name: 'Licensed',
    scale: 25000,
    attribution: '© A survey',
};
const [middle] = tilesIn([-3.16, 54.435, -3.16, 54.435], 13);

async function xyzFolder() {
    const folder = scratch();
    const green = await sharp({
        create: { width: 256, height: 256, channels: 3, background: '#00c800' },
    })
        .jpeg()
        .toBuffer();
    for (const { z, x, y } of [12, 13].flatMap((zoom) => tilesIn([-3.3, 54.35, -3, 54.52], zoom))) {
        mkdirSync(join(folder, `${z}/${x}`), { recursive: true });
        writeFileSync(join(folder, `${z}/${x}/${y}.jpg`), green);
    }
    return { folder, middlePath: join(folder, `13/${middle.x}/${middle.y}.jpg`) };
}

async function pack(tiles: string, where: object = { sheet: 'NY20' }) {
    const out = scratch();
    const result = await mapmaker(['pack', tiles], { ...product, ...where, out });
    return { ...result, out, path: join(out, `${product.id}.zip`) };
}

function colourAt(sheet, eastingM: number, northingM: number) {
    const zoom = sheet.manifest.max_zoom;
    return sheet.rgbaAt(
        sheet.pixelOf(gridNamed('national').toLonLat([eastingM, northingM]), zoom),
        zoom,
    );
}

function outlineFile(ring: number[][]): string {
    const path = join(scratch(), 'outline.geojson');
    const geometry = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
    writeFileSync(path, `\ufeff${JSON.stringify({ type: 'Feature', geometry })}`);
    return path;
}

describe('pack', () => {
    it('clips an XYZ folder to a square, and turns its tiles into WebP', async () => {
        const sheet = unpack((await pack((await xyzFolder()).folder)).path);
        expect(sheet.manifest).toMatchObject({
            ...product,
            code: 'NY20',
            tile_size_px: 256,
            min_zoom: 12,
            max_zoom: 13,
        });
        expect((await sharp(sheet.files[tileFile(middle)]).metadata()).format).toBe('webp');
        expect((await colourAt(sheet, 320_000, 505_000))[3]).toBe(255);
        expect((await colourAt(sheet, 319_940, 505_000))[3]).toBe(0);
    });

    it('clips to a GeoJSON outline', async () => {
        const ring = [
            [-3.25, 54.4],
            [-3.05, 54.4],
            [-3.15, 54.5],
        ];
        const { path } = await pack((await xyzFolder()).folder, {
            outline: outlineFile(ring),
            country: 'GB',
        });
        const sheet = unpack(path);
        expect(sheet.manifest.outline).toEqual(ring);
        expect((await sheet.rgbaAt(sheet.pixelOf([-3.195, 54.45], 13), 13))[3]).toBe(255);
        expect((await sheet.rgbaAt(sheet.pixelOf([-3.205, 54.45], 13), 13))[3]).toBe(0);
    });

    it('refuses an outline in eastings and northings', async () => {
        const outline = outlineFile([
            [320_000, 500_000],
            [330_000, 500_000],
            [325_000, 510_000],
        ]);
        expect((await pack(scratch(), { outline, country: 'GB' })).stderr).toMatch(
            /longitude and latitude/,
        );
    });

    it.each([
        ['missing', (path) => rmSync(path)],
        ['torn', (path) => writeFileSync(path, readFileSync(path).subarray(0, 400))],
    ])('names a tile that is %s, and leaves no package', async (_, spoil) => {
        const { folder, middlePath } = await xyzFolder();
        spoil(middlePath);
        const { failed, stderr, out } = await pack(folder);
        expect(failed).toBe(true);
        expect(stderr).toContain(tileFile(middle));
        expect(filesIn(out)).toEqual([]);
    });
});

describeWithProgram('gdal2tiles.py', 'pack, on output from GDAL', () => {
    // White to the north-east of the middle of NY20, and black elsewhere.
    const { terrain } = writeMadeUpGround(scratch(), TWO_SHEETS, (e, n) =>
        e > 325_000 && n > 505_000 ? 250 : 5,
    );
    const picture = join(scratch(), 'map.tif');
    const gdal = (program: string, flags: string, ...paths: string[]) =>
        execFileSync(program, ['-q', ...flags.split(' '), ...paths], { stdio: 'pipe' });
    beforeAll(() => void gdal('gdal_translate', '-ot Byte -a_nodata none', terrain, picture));

    it.each([
        ['gdal_translate', '-of MBTILES'],
        ['gdal2tiles.py', '--xyz -z 10-11'],
        ['gdal2tiles.py', '-z 10-11'],
    ])('puts the mapping from %s %s in the right place', async (program, flags) => {
        const tiles = join(scratch(), 'tiles');
        gdal(program, flags, picture, tiles);
        const sheet = unpack((await pack(tiles)).path);
        expect((await colourAt(sheet, 325_150, 505_150))[0]).toBeGreaterThan(220);
        expect((await colourAt(sheet, 324_850, 505_150))[0]).toBeLessThan(35);
        expect((await colourAt(sheet, 325_150, 504_850))[0]).toBeLessThan(35);
    });
});

describe('verify', () => {
    it('passes a sound package, and names the fault in each of the others', async () => {
        const { path } = await pack((await xyzFolder()).folder);
        const [flipped, short, noise] = ['flipped', 'short', 'noise'].map((name) =>
            join(scratch(), `${name}.zip`),
        );
        const bytes = readFileSync(path);
        writeFileSync(short, bytes.subarray(0, bytes.length / 2));
        bytes[200] ^= 1;
        writeFileSync(flipped, bytes);
        await writeNoiseSheet(noise);

        const { failed, stdout, stderr } = await mapmaker(['verify', flipped, short, noise, path]);
        expect(failed).toBe(true);
        expect(stdout).toMatch(/^Sound: gb.25k.licensed/);
        expect(stderr.trim().split('\n')).toEqual([
            expect.stringMatching(/flipped.zip: .*part preview does not match its hash/),
            expect.stringMatching(/short.zip: .*cut short/),
            expect.stringMatching(/noise.zip: tiles\/10\/.* is damaged/),
        ]);
    });
});
