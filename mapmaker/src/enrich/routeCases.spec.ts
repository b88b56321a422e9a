import { parse } from 'csv-parse/sync';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dataPath, describeWithData } from '../../../test/support/sharedData';

const AREAS = [
    ['lake-district', 'osm-2021-z14.mbtiles', 'dem-terrain50.tif'],
    ['chamonix', 'osm-2022-z16.mbtiles', 'dem-srtm1.tif'],
];

async function plan(rows, sources, simplified) {
    const end = (row, side) => ({ lat: row[`${side}_lat`], lon: row[`${side}_lon`], snapM: 250 });
    const legs = rows.map((row) => ({ from: end(row, 'from'), to: end(row, 'to') }));
    const command = ['--import=tsx', join(__dirname, '../../test/planCases.ts')];
    const input = JSON.stringify({ sources, simplified, legs });
    return JSON.parse((await promisify(execFile)(process.execPath, [...command, input])).stdout);
}

function isRight(row, { length_m, warnings }) {
    if (row.glacier_m !== 0) return warnings.includes('Glacier');
    const longerBy = length_m / row.length_m - 1;
    if (row.named_hazard) return longerBy > 0.03 || warnings.length > 0;
    return Math.abs(longerBy) <= 0.03 && warnings.length === 0;
}

describeWithData(
    'well-known walks are within 3%, or have their hazards avoided or warned of',
    () => {
        const cases = parse(readFileSync(dataPath('reference/route-cases.csv')), {
            columns: true,
            cast: true,
        });

        describe.each([
            ['as supplied', false],
            ['simplified as Planetiler does', true],
        ])('on tiles %s', (_, simplified) => {
            it.each(AREAS)(
                'in %s',
                async (area, ...files) => {
                    const [vectors, terrain] = files.map((file) => dataPath('geodata', area, file));
                    const rows = cases.filter((row) => row.area === area);
                    const results = await plan(rows, { vectors, terrain }, simplified);
                    const pairs = rows.map((row, index) => [row, results[index]]);
                    expect(pairs.length).toBeGreaterThan(5);
                    expect(pairs.filter(([row, result]) => !isRight(row, result))).toEqual([]);
                },
                300_000,
            );
        });
    },
);
