// eslint-disable-next-line @typescript-eslint/triple-slash-reference
/// <reference path="./vt-pbf.d.ts" />
import Database from 'better-sqlite3';
import { writeArrayBuffer } from 'geotiff';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from 'vt-pbf';
import { toWorld } from '../src/geometry/frame';
import { type Box, boxAround, boxOf, cornersOf, type Line, multiples } from '../src/geometry/plane';
import { gridNamed } from '../src/grid/Grid';

const CELL_M = 50;
const ACROSS = 2 ** 14;
const grid = gridNamed('national');

/** Eastings and northings round NY10 and NY20. */
export const TWO_SHEETS: Box = [309_000, 499_000, 331_000, 511_000];

export function rollingFells(eastingM: number, northingM: number): number {
    return 450 + 380 * Math.cos(eastingM / 420) * Math.cos(northingM / 640);
}

export type Feature = [layer: string, type: 1 | 2 | 3, tags: object, line: Line];

/** The same things in every 2 km square, so that some fall on or across every sheet's edge. */
function* repeatedFeatures([westM, southM, eastM, northM]: Box): Generator<Feature> {
    for (const n of multiples(2000, southM, northM - 1000)) {
        for (const e of multiples(2000, westM + 1000, eastM - 1000)) {
            const named = (kind: string) => ({ 'name:latin': `${kind} ${e / 1000} ${n / 1000}` });
            const patch = (northOfM: number, sideM: number): Line => {
                const corners = cornersOf(boxAround([e, n + northOfM], sideM));
                return [...corners, corners[0]!];
            };
            const wavy = (northOfM: number): Line =>
                multiples(50, e - 1000, e + 1000).map((x) => [
                    x,
                    n + northOfM + 60 * Math.sin(x / 300),
                ]);
            const ele = Math.round(rollingFells(e, n + 300));
            yield [
                'mountain_peak',
                1,
                { class: 'peak', ele, ...named('Pike') },
                [[e + 3, n + 300]],
            ];
            yield ['place', 1, { class: 'village', ...named('Village') }, [[e - 40, n + 1250]]];
            yield ['poi', 1, { class: 'parking' }, [[e + 10, n + 1400]]];
            yield ['waterway', 2, { class: 'river', 'name:latin': `River ${n / 1000}` }, wavy(700)];
            yield ['transportation', 2, { class: 'primary', ref: `A${n / 1000}` }, wavy(1100)];
            yield ['transportation', 2, { class: 'path' }, wavy(450)];
            yield ['landcover', 3, { class: n % 4000 ? 'wood' : 'ice' }, patch(1700, 500)];
            yield ['water', 3, { class: 'lake' }, patch(850, 200)];
            yield ['water_name', 1, { class: 'lake', ...named('Tarn') }, [[e + 20, n + 850]]];
            yield ['building', 3, {}, patch(1250, 20)];
        }
    }
}

function writeVectors(path: string, boxM: Box, features: Iterable<Feature>): void {
    const tiles = new Map<number, Record<string, { features: unknown[] }>>();
    for (const [layer, type, tags, line] of features) {
        const points = line.map(grid.toLonLat).map(toWorld);
        const [left, top, right, bottom] = boxOf(points).map((edge) =>
            Math.floor(edge * ACROSS),
        ) as Box;
        for (const x of multiples(1, left, right)) {
            for (const y of multiples(1, top, bottom)) {
                const local = points.map(([px, py]) =>
                    [px * ACROSS - x, py * ACROSS - y].map((share) => Math.round(share * 4096)),
                );
                const layers = tiles.get(x * ACROSS + y) ?? {};
                (layers[layer] ??= { features: [] }).features.push({
                    type,
                    tags,
                    geometry: type === 1 ? local : [local],
                });
                tiles.set(x * ACROSS + y, layers);
            }
        }
    }
    const db = new Database(path).exec(`
        BEGIN;
        CREATE TABLE metadata (name, value);
        CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data,
            PRIMARY KEY (zoom_level, tile_column, tile_row));`);
    const bounds = boxOf(cornersOf(boxM).map(grid.toLonLat)).join();
    const ids = new Set([...tiles.values()].flatMap(Object.keys));
    const json = JSON.stringify({ vector_layers: [...ids].map((id) => ({ id })) });
    db.prepare("INSERT INTO metadata VALUES ('format', 'pbf'), ('bounds', ?), ('json', ?)").run(
        bounds,
        json,
    );
    const insert = db.prepare('INSERT INTO tiles VALUES (14, ?, ?, ?)');
    for (const [key, layers] of tiles) {
        insert.run(
            Math.floor(key / ACROSS),
            ACROSS - 1 - (key % ACROSS),
            gzipSync(fromGeojsonVt(layers)),
        );
    }
    db.exec('COMMIT').close();
}

function writeTerrain(
    path: string,
    [westM, southM, eastM, northM]: Box,
    heightM: typeof rollingFells,
): void {
    const [width, height] = [(eastM - westM) / CELL_M, (northM - southM) / CELL_M];
    const cells = new Float32Array(width * height).map((_, index) =>
        heightM(
            westM + ((index % width) + 0.5) * CELL_M,
            northM - (Math.floor(index / width) + 0.5) * CELL_M,
        ),
    );
    const tiff = writeArrayBuffer(cells, {
        width,
        height,
        GTModelTypeGeoKey: 1,
        ProjectedCSTypeGeoKey: 27700,
        ModelPixelScale: [CELL_M, CELL_M, 0],
        ModelTiepoint: [0, 0, 0, westM, northM, 0],
        GDAL_NODATA: '-9999',
    });
    writeFileSync(path, Buffer.from(tiff));
}

/** Writes vector tiles and terrain for invented country, laid out on the National Grid. */
export function writeMadeUpGround(
    folder: string,
    boxM = TWO_SHEETS,
    heightM = rollingFells,
    features: Iterable<Feature> = repeatedFeatures(boxM),
) {
    const paths = { vectors: join(folder, 'ground.mbtiles'), terrain: join(folder, 'ground.tif') };
    writeVectors(paths.vectors, boxM, features);
    writeTerrain(paths.terrain, boxM, heightM);
    return paths;
}
