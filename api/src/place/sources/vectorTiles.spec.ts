import Database from 'better-sqlite3';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from 'vt-pbf';
import { scratchFolders } from '../../../../test/support/scratch';
import { readVectorTiles } from './vectorTiles';

const scratch = scratchFolders();
const point = (x, tags) => ({ type: 1, geometry: [[x, 2048]], tags });

function mbTilesOf(tile: Uint8Array): string {
    const path = join(scratch(), 'alps.mbtiles');
    const file = new Database(path).exec(
        'CREATE TABLE metadata (name, value); CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)',
    );
    file.prepare('INSERT INTO tiles VALUES (11, 1063, 1318, ?)').run(tile);
    file.close();
    return path;
}

it('files the named points of a tile under each of their names', () => {
    const tile = fromGeojsonVt({
        mountain_peak: {
            features: [
                point(224, { class: 'peak', 'name:latin': 'Mont Essai - Monte Prova', ele: 4808 }),
                point(900, { class: 'peak', ele: 3000 }),
            ],
        },
        place: {
            features: [
                point(100, { class: 'hamlet', name: 'Le Hameau' }),
                point(-20, { class: 'village', name: 'In the next tile' }),
                point(300, { class: 'country', name: 'France' }),
            ],
        },
    });
    const summit = {
        name: 'Mont Essai (Monte Prova)',
        kind: 'summit',
        height_m: 4808,
        lat: expect.closeTo(45.89, 2),
        lon: expect.closeTo(6.865, 3),
    };
    expect([...readVectorTiles([mbTilesOf(gzipSync(tile))])]).toMatchObject([
        { kind: 'hamlet', key: 'le hameau', height_m: null },
        { ...summit, key: 'mont essai' },
        { ...summit, key: 'monte prova' },
    ]);
});

it('names a file that holds pictures, or is no MBTiles', () => {
    const table = join(scratch(), 'hills.csv');
    writeFileSync(table, 'name,height\n');
    for (const path of [mbTilesOf(Buffer.from('\x89PNG')), table, join(scratch(), 'missing')])
        expect(() => [...readVectorTiles([path])]).toThrow(
            `Cannot import ${path} as vector MBTiles`,
        );
});
