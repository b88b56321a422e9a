// The tilemaker profile, from OpenStreetMap's tags to the features that are drawn.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { scratchFolders } from '../../../test/support/scratch';
import { dataPath, describeWithData, describeWithProgram } from '../../../test/support/sharedData';
import { writeMadeUpGround } from '../../test/madeUpGround';
import { writeOsmExtract } from '../../test/osmExtract';
import { mapmaker, unpack } from '../../test/support';
import { toWorld } from '../geometry/frame';
import { boxOf, cornersOf } from '../geometry/plane';
import { VectorSource } from './VectorSource';

const scratch = scratchFolders();
const PROFILE = join(__dirname, '../../tilemaker');

async function makeTiles(extract: string) {
    const path = join(scratch(), 'tiles.mbtiles');
    const profile = ['--config', `${PROFILE}/config.json`, '--process', `${PROFILE}/process.lua`];
    execFileSync('tilemaker', ['--input', extract, '--output', path, ...profile], {
        stdio: 'pipe',
    });
    const source = await VectorSource.open(path);
    return { path, ...source.featuresIn(boxOf(cornersOf(source.bounds).map(toWorld))) };
}

const route = (network, more) => ({ type: 'route', route: 'hiking', network, ...more });

const WAYS = [
    [
        { highway: 'footway', designation: 'public_footpath' },
        { kind: 'path', rightOfWay: 'footpath' },
    ],
    [
        { highway: 'service', access: 'private', designation: 'public_bridleway' },
        { kind: 'drive', rightOfWay: 'bridleway', access: undefined },
    ],
    [{ highway: 'track', designation: 'byway_open_to_all_traffic' }, { rightOfWay: 'byway' }],
    [
        { highway: 'track', access: 'private' },
        { kind: 'track', access: 'private' },
    ],
    [{ highway: 'track', access: 'no', foot: 'permissive' }, { access: 'permissive' }],
    [
        { highway: 'path', sac_scale: 'mountain_hiking' },
        { sacScale: 2, hazard: undefined },
    ],
    [
        { highway: 'path', sac_scale: 'alpine_hiking' },
        { sacScale: 4, hazard: 'scramble' },
    ],
    [{ highway: 'via_ferrata' }, { kind: 'path', hazard: 'scramble' }],
    [{ highway: 'footway', name: 'Striding Edge' }, { hazard: 'scramble' }],
    [
        { highway: 'residential', name: 'Striding Edge' },
        { kind: 'street', hazard: undefined },
    ],
    [
        { highway: 'steps', bridge: 'yes', bicycle: 'no' },
        { steps: true, structure: 'bridge', bicycle: false },
    ],
    [
        { highway: 'trunk', tunnel: 'yes', ref: 'A66' },
        { kind: 'primary', structure: 'tunnel', ref: 'A66' },
    ],
    [{ highway: 'footway', footway: 'sidewalk' }, { pavement: true }],
    [{ highway: 'primary', junction: 'roundabout' }, { oneWay: 'forwards' }],
    [
        { highway: 'trunk', motorroad: 'yes' },
        { access: 'private', bicycle: false },
    ],
    [{ barrier: 'wall' }, { kind: 'wall' }],
    [{ barrier: 'fence' }, { kind: 'fence' }],
    [{ barrier: 'hedge' }, { kind: 'hedge' }],
    [{ natural: 'cliff' }, { kind: 'cliff' }],
    [{ aerialway: 'gondola' }, { kind: 'lift' }],
    [
        { highway: 'path' },
        { trail: 'Pennine Way' },
        [
            route('rwn', { name: 'Dales Way' }),
            route('nwn', { name: 'Pennine Way (Edale to Crowden)' }),
        ],
    ],
    [{ highway: 'path' }, { trail: 'GR 5' }, [route('nwn', { ref: 'GR5', name: 'Étape 3' })]],
    [{ highway: 'path' }, { trail: undefined }, [route('lwn', { name: 'Village stroll' })]],
    [
        { source: 'survey' },
        { kind: 'border' },
        [{ type: 'boundary', boundary: 'administrative', admin_level: '2' }],
    ],
].map(([tags, expected, relations], row) => ({
    tags,
    expected,
    relations,
    points: [
        [-3.15, 54.4 + row / 1000],
        [-3.149, 54.4 + row / 1000],
    ],
}));

const AREAS = [
    [{ natural: 'scree' }, { kind: 'scree' }],
    [{ natural: 'bare_rock' }, { kind: 'rock' }],
    [{ natural: 'glacier' }, { kind: 'glacier' }],
    [{ landuse: 'forest', leaf_type: 'needleleaved' }, { kind: 'conifers' }],
    [{ natural: 'wood', leaf_type: 'mixed' }, { kind: 'wood' }],
].map(([tags, expected], row) => {
    const corners = cornersOf([-3.15, 54.43 + row / 1000, -3.149, 54.4302 + row / 1000]);
    return { tags, expected, points: [...corners, corners[0]] };
});

const SPOTS = [
    [{ barrier: 'kissing_gate' }, { kind: 'gate' }],
    [{ barrier: 'stile' }, { kind: 'stile' }],
    [
        { mountain_pass: 'yes', name: 'Sty Head', ele: '488 m' },
        { kind: 'pass', heightM: 488 },
    ],
    [
        { natural: 'peak', ele: '2000 ft' },
        { kind: 'summit', heightM: undefined },
    ],
    [
        { natural: 'peak', name: 'Yr Wyddfa', 'name:en': 'Snowdon', ele: '1085' },
        { name: 'Yr Wyddfa', otherNames: ['Snowdon'], heightM: 1085 },
    ],
].map(([tags, expected], row) => ({ tags, expected, points: [[-3.15, 54.44 + row / 1000]] }));

describeWithProgram('tilemaker', 'the tilemaker profile', () => {
    const objects = [...WAYS, ...AREAS, ...SPOTS];
    let tiles;

    beforeAll(async () => {
        const extract = join(scratch(), 'made-up.osm.pbf');
        writeOsmExtract(extract, objects);
        tiles = await makeTiles(extract);
    });

    it.each(objects)('reads $tags as $expected', ({ points, expected }) => {
        const [, y] = toWorld(points[0]);
        const inRow = [...tiles.ways, ...tiles.areas, ...tiles.spots].filter(
            ({ at, line, rings }) => Math.abs((at ?? line?.[0] ?? rings[0][0])[1] - y) < 2e-6,
        );
        expect(inRow).toMatchObject([expected]);
    });

    it('gives a sheet that lacks nothing, and has passes and second names', async () => {
        const out = scratch();
        const { terrain } = writeMadeUpGround(scratch());
        await mapmaker(['draw'], {
            vectors: tiles.path,
            terrain,
            sheet: 'NY20',
            out,
            threads: 1,
            'max-zoom': 11,
        });
        expect(unpack(join(out, 'gb.25k.ny20.zip')).manifest).toMatchObject({
            lacks: [],
            landmarks: [
                { name: 'Yr Wyddfa', other_names: ['Snowdon'] },
                { name: 'Sty Head', kind: 'pass' },
            ],
        });
    });

    describeWithData('on whole extracts', () => {
        it.each([
            [
                'rutland',
                ['footpath', 'bridleway', 'byway', 'private', 'hedge', 'stile', 'Macmillan Way'],
            ],
            ['andorra', ['cliff', 'scree', 'rock', 'scramble', 'lift', 'pass', 'border', 'GR 11']],
        ])(
            'finds in %s: %j',
            async (name, expected) => {
                const { ways, areas, spots } = await makeTiles(
                    dataPath(`geodata/${name}/${name}.osm.pbf`),
                );
                const found = new Set([...ways, ...areas, ...spots].flatMap(Object.values));
                expect(expected.filter((value) => !found.has(value))).toEqual([]);
            },
            120_000,
        );
    });
});
