import Database from 'better-sqlite3';
import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolders } from '../../../test/support/scratch';
import { TWO_SHEETS, writeMadeUpGround } from '../../test/madeUpGround';
import { filesIn, mapmaker, unpack } from '../../test/support';
import { gridNamed } from '../grid/Grid';

const scratch = scratchFolders();
const ground = writeMadeUpGround(scratch());

const damaged = writeMadeUpGround(scratch());
new Database(damaged.vectors)
    .exec("UPDATE tiles SET tile_data = x'1f8b00' WHERE tile_column = 8048")
    .close();
truncateSync(damaged.terrain, 200_000);

const holed = writeMadeUpGround(scratch(), TWO_SHEETS, (eastingM) =>
    eastingM > 325_000 ? -9999 : 100,
);
const narrow = writeMadeUpGround(scratch(), [309_000, 499_000, 323_000, 511_000]);

it.concurrent.each([
    ['missing tiles', { vectors: 'nowhere.mbtiles' }, /nowhere.mbtiles .*does not exist/],
    ['missing terrain', { terrain: 'nowhere.tif' }, /nowhere.tif .*does not exist/],
    ['terrain given as tiles', { vectors: ground.terrain }, /ground.tif as vector MBTiles/],
    ['tiles given as terrain', { terrain: ground.vectors }, /ground.mbtiles as a GeoTIFF/],
    ['a damaged tile', { vectors: damaged.vectors }, /14\/8048\/\d+ is not a gzipped vector tile/],
    ['terrain that is cut short', { terrain: damaged.terrain }, /ground.tif .*cut short/],
    ['terrain with a hole in it', { terrain: holed.terrain }, /NY20: the terrain does not cover/],
    [
        'terrain that stops part way',
        { terrain: narrow.terrain },
        /NY20: the terrain does not cover/,
    ],
    ['a sheet outside the data', { sheet: 'TQ38' }, /TQ38: it lies outside the vector tiles/],
    ['a square that is not one', { sheet: 'Scafell' }, /"Scafell" is not a 10 km square/],
    ['a scale that is not sold', { scale: '1:10,000' }, /Give 25000 or 50000/],
])('refuses %s in one line, and writes nothing', async (_, change, message) => {
    const out = scratch();
    const { failed, stderr } = await mapmaker(['draw'], {
        ...ground,
        sheet: 'NY20',
        out,
        threads: 1,
        'max-zoom': 10,
        ...change,
    });
    expect(failed).toBe(true);
    expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
    expect(filesIn(out)).toEqual([]);
});

it.concurrent.each([
    ['an empty bay is sea', (e, n) => (Math.hypot(e - 324_550, n - 500_000) < 300 ? -2 : 30), true],
    ['a fen with roads on it is land', () => -2, false],
])('below sea level, in tiles without a coastline, %s', async (_, heightM, isSea) => {
    const out = scratch();
    const low = writeMadeUpGround(scratch(), TWO_SHEETS, heightM);
    await mapmaker(['draw'], {
        ...low,
        sheet: 'NY20',
        out,
        threads: 1,
        'max-zoom': 11,
        'no-heights': true,
    });
    const sheet = unpack(join(out, 'gb.25k.ny20.zip'));
    const [red, , blue] = await sheet.rgbaAt(
        sheet.pixelOf(gridNamed('national').toLonLat([324_550, 500_040]), 11),
        11,
    );
    expect(blue > red + 40).toBe(isSea);
});
