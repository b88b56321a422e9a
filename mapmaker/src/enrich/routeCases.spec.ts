import { hazardsAlong, hazardTotals, lineDistanceM, pathLeg } from '@hachure/core';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { dataPath, describeWithData } from '../../../test/support/sharedData';
import { groundFrom } from '../../test/groundFrom';
import { simplifiedTile } from '../../test/simplifiedTiles';
import { MbTiles } from '../sources/MbTiles';
import { openSources } from '../sources/Sources';

const AREAS = [
    ['lake-district', 'osm-2021-z14.mbtiles', 'dem-terrain50.tif'],
    ['chamonix', 'osm-2022-z16.mbtiles', 'dem-srtm1.tif'],
];

/** What is wrong with the route for a case, if anything. */
async function faultOf(ground, row) {
    const end = (side) => ({ lat: row[`${side}_lat`], lon: row[`${side}_lon`], snapM: 250 });
    const points = await pathLeg(ground, { from: end('from'), to: end('to'), travel: 'walk' });
    if (typeof points === 'string') return row.length_m !== 'none' && points;
    const longerBy = lineDistanceM(points) / row.length_m - 1;
    const warnings = hazardTotals((await hazardsAlong(ground, points)).stretches).map(
        ({ title }) => title,
    );
    if (row.glacier_m !== 0) return !warnings.includes('Glacier') && 'no warning of the glacier';
    if (row.named_hazard)
        return longerBy < 0.03 && warnings.length === 0 && 'neither avoided nor warned of';
    return (Math.abs(longerBy) > 0.03 && `longer by ${longerBy}`) || warnings.join();
}

describeWithData('well-known walks', () => {
    const cases = parse(readFileSync(dataPath('reference/route-cases.csv')), {
        columns: true,
        cast: true,
    });
    const { read } = MbTiles.prototype;
    afterEach(() => jest.restoreAllMocks());

    describe.each(['as supplied', 'simplified as Planetiler does'])('on tiles %s', (how) => {
        it.each(AREAS)(
            'in %s are within 3%%, or have their hazards avoided or warned of',
            async (area, vectors, terrain) => {
                if (how !== 'as supplied') {
                    jest.spyOn(MbTiles.prototype, 'read').mockImplementation(function (tile) {
                        const bytes = read.call(this, tile);
                        return bytes?.length ? simplifiedTile(bytes) : bytes;
                    });
                }
                const ground = groundFrom(
                    await openSources({
                        vectors: dataPath('geodata', area, vectors),
                        terrain: dataPath('geodata', area, terrain),
                    }),
                );
                const faults = [];
                for (const row of cases.filter((each) => each.area === area))
                    faults.push([row.name, await faultOf(ground, row)]);
                expect(faults.length).toBeGreaterThan(5);
                expect(faults.filter(([, fault]) => fault)).toEqual([]);
            },
            600_000,
        );
    });
});
