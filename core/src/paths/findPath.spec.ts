import fc from 'fast-check';
import {
    ACCESS,
    CELL_UNITS,
    findPath,
    hazardsAlong,
    lineDistanceM,
    metresPerPathUnit,
    PathNetwork,
    pathsFile,
    positionIn,
    tileBbox,
    writePathCell,
} from '..';

const CELL = { z: 13, x: 4020, y: 2610 };
const EAST = { ...CELL, x: CELL.x + 1 };
const UNIT_M = metresPerPathUnit(positionIn(CELL, 0, 0));
const units = (metres) => Math.round(metres / UNIT_M);

/** Places are in metres from the cell's north-west corner. */
const at = (x, y, cell = CELL) => positionIn(cell, units(x), units(y));
const way = (points, more = {}) => ({
    line: points.map((point) => point.map((metres) => Math.min(units(metres), CELL_UNITS))),
    kind: 'path',
    access: ACCESS.walk,
    hazard: null,
    climbsM: [0, 0],
    ...more,
});

function sheetOf(edges, cell = CELL, cut = (file) => file) {
    const bbox = tileBbox(cell);
    const [west, south, east, north] = bbox;
    return {
        bbox,
        outline: [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
        ],
        read: jest.fn(async (name) =>
            name === pathsFile(cell) ? cut(writePathCell(cell, edges)) : null,
        ),
    };
}

async function lengthM(sheets, from, to, travel = 'walk') {
    const path = await findPath(new PathNetwork(sheets), { from, to, travel });
    return typeof path === 'string' ? path : Math.round(lineDistanceM(path) / 10) * 10;
}

const [A, B] = [
    [500, 500],
    [1500, 500],
];
const [atA, atB] = [at(...A), at(...B)];
const longWay = (more = {}) => way([A, [500, 1000], [1500, 1000], B], more);

test('a leg runs between points part of the way along edges, in either direction', async () => {
    const sheets = [sheetOf([longWay(), way([B, [2000, 500]])])];
    for (const [from, to, expectedM] of [
        [at(510, 800), at(900, 990), 600],
        [at(510, 800), at(1800, 480), 2000],
    ]) {
        expect(await lengthM(sheets, from, to)).toBe(expectedM);
        expect(await lengthM(sheets, to, from)).toBe(expectedM);
    }
});

test('a scramble is avoided unless it is tapped, or is the only way', async () => {
    const scramble = way([A, B], { hazard: 'scramble', name: 'The Edge' });
    const sheets = [sheetOf([scramble, longWay()])];
    expect(await lengthM(sheets, atA, atB)).toBe(2000);
    expect(await lengthM(sheets, atA, at(1400, 500))).toBe(900);
    expect(await lengthM(sheets, atA, { ...at(1460, 500), snapM: 240 })).toBe(2000);
    expect(await lengthM([sheetOf([scramble])], atA, atB)).toBe(1000);
});

test('a scramble with no name can be chosen too, but not by a tap that is far from it', async () => {
    const sheets = [sheetOf([way([A, B], { hazard: 'scramble' }), longWay()])];
    expect(await lengthM(sheets, at(800, 500), atB)).toBe(700);
    expect(await lengthM(sheets, atA, { ...at(1280, 680), snapM: 40 })).toBe(1820);
});

test('a short rock step is marked on a line along it, but not on one that passes its foot', async () => {
    const [foot, top] = [B, [1520, 500]];
    const edges = [way([A, foot]), way([foot, top], { hazard: 'scramble' }), longWay()];
    const ground = {
        paths: new PathNetwork([sheetOf(edges)]),
        heights: { slopeDeg: async () => 0 },
    };
    const stretchesOf = async (...points) => (await hazardsAlong(ground, points)).stretches;
    expect(await stretchesOf(atA, atB, at(...top))).toMatchObject([{ kind: 'scramble' }]);
    expect(await stretchesOf(atA, atB, at(1500, 1000))).toEqual([]);
});

test('a narrow crag is marked on a line that cuts across its path, but not on the path', async () => {
    const ground = {
        paths: new PathNetwork([sheetOf([way([A, B])])]),
        heights: { slopeDeg: async () => 50 },
    };
    const stretchesOf = async (...points) => (await hazardsAlong(ground, points)).stretches;
    expect(await stretchesOf(at(900, 490), at(900, 510))).toMatchObject([{ kind: 'steep' }]);
    expect(await stretchesOf(at(600, 510), at(900, 510))).toEqual([]);
});

test('a rider goes round a footpath', async () => {
    const sheets = [sheetOf([way([A, B]), longWay({ access: ACCESS.walk | ACCESS.cycle })])];
    expect(await lengthM(sheets, atA, atB)).toBe(1000);
    expect(await lengthM(sheets, atA, atB, 'cycle')).toBe(2000);
});

test('a rider keeps to a one-way road, which a walker may take either way', async () => {
    const access = ACCESS.walk | ACCESS.cycle;
    const sheets = [
        sheetOf([way([A, B], { access: access | ACCESS.oneWay }), longWay({ access })]),
    ];
    const [west, east] = [at(800, 500), at(1200, 500)];
    expect(await lengthM(sheets, west, east, 'cycle')).toBe(400);
    expect(await lengthM(sheets, east, west, 'cycle')).toBe(2600);
    expect(await lengthM(sheets, east, west)).toBe(400);

    const alone = [sheetOf([way([A, B], { access: access | ACCESS.oneWay })])];
    expect(await lengthM(alone, east, west, 'cycle')).toBe('not_connected');
    expect(await lengthM(alone, at(1510, 500), at(490, 500), 'cycle')).toBe('not_connected');
});

test('a tap on a scrap of path that joins nothing uses the next nearest', async () => {
    const sheets = [
        sheetOf([
            way([A, B]),
            way([
                [1380, 560],
                [1420, 560],
            ]),
        ]),
    ];
    expect(await lengthM(sheets, atA, at(1400, 560))).toBe(900);
    expect(await lengthM(sheets, at(1400, 560), atA)).toBe(900);
});

test('sheets join though their data differs a little, and the fullest copy of a cell is used', async () => {
    const west = sheetOf([way([A, [9999, 500]])]);
    const east = sheetOf(
        [
            way([
                [0, 504],
                [300, 504],
            ]),
        ],
        EAST,
    );
    const far = sheetOf([], { ...CELL, x: 10 });
    const expectedM = CELL_UNITS * UNIT_M - 200;
    const sheets = [far, sheetOf([], EAST), west, east];
    expect(await lengthM(sheets, atA, at(300, 504, EAST))).toBeCloseTo(expectedM, -1.5);
    expect(far.read).not.toHaveBeenCalled();
});

test('it says why there is no path', async () => {
    const sheets = [sheetOf([way([A, [600, 500]]), way([B, [1600, 500]])])];
    expect(await lengthM(sheets, atA, atB)).toBe('not_connected');
    expect(await lengthM(sheets, atA, at(500, 900))).toBe('no_path_near');
    expect(await lengthM(sheets, atA, at(100, 100, EAST))).toBe('no_data');
    const distant = { ...CELL, x: CELL.x + 20 };
    expect(await lengthM([...sheets, sheetOf([], distant)], atA, at(9, 9, distant))).toBe(
        'too_far',
    );
    const torn = sheetOf([way([A, B])], CELL, (file) => file.subarray(0, 70));
    expect(await lengthM([torn], atA, atB)).toBe('no_path_near');
});

test('on any network it finds the shortest way', () => {
    const nodes = Array.from({ length: 25 }, (_, n) => [
        300 + (n % 5) * 560 + ((n * 7) % 11),
        300 + Math.floor(n / 5) * 530 + ((n * 5) % 13),
    ]);
    const lattice = nodes.flatMap((_, n) => [
        ...(n % 5 < 4 ? [[n, n + 1]] : []),
        ...(n < 20 ? [[n, n + 5]] : []),
    ]);
    const property = fc.asyncProperty(
        fc.shuffledSubarray(lattice, { minLength: 20 }),
        async (pairs) => {
            const [start, goal] = [pairs[0][0], pairs.at(-1)[1]];
            const bestM = nodes.map((_, n) => (n === start ? 0 : Infinity));
            for (const [a, b] of nodes.flatMap(() => [
                ...pairs,
                ...pairs.map(([a, b]) => [b, a]),
            ])) {
                bestM[b] = Math.min(
                    bestM[b],
                    bestM[a] + lineDistanceM([at(...nodes[a]), at(...nodes[b])]),
                );
            }
            const sheet = sheetOf(pairs.map((pair) => way(pair.map((n) => nodes[n]))));
            const foundM = await lengthM([sheet], at(...nodes[start]), at(...nodes[goal]));
            if (bestM[goal] === Infinity) expect(foundM).toBe('not_connected');
            else expect(Math.abs(foundM - bestM[goal])).toBeLessThan(6);
        },
    );
    return fc.assert(property, { seed: 16, numRuns: 60 });
});
