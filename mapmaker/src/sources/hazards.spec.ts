import { toWorld, worldM } from '../geometry/frame';
import { lengthOf } from '../geometry/lines';
import { cornersOf, multiples } from '../geometry/plane';
import { markGlacierPaths, markSteepPaths } from './hazards';

const ORIGIN = toWorld([6.9, 45.9]);
const METRE = 1 / worldM(ORIGIN);
const at = ([eastM, southM]) => [ORIGIN[0] + eastM * METRE, ORIGIN[1] + southM * METRE];
const path = (pointsM, more = {}) => ({ kind: 'path', line: pointsM.map(at), ...more });
const EASTWARDS = [
    [100, 500],
    [900, 500],
];
const inHundredsOfM = (ways) =>
    ways.map(({ hazard, line }) => [hazard, Math.round(lengthOf(line) / METRE / 100)]);

/** A kilometre square, whose height depends on the distance east. */
const terrain = (heightM) => ({
    width: 100,
    height: 100,
    cellM: 10,
    cellAt: (point) => point.map((value, axis) => (value - ORIGIN[axis]) / METRE / 10),
    read: async ([left, top, right, bottom]) =>
        new Float32Array((right - left) * (bottom - top)).map((_, index) =>
            heightM(10 * (left + (index % (right - left)))),
        ),
});
const wall = terrain((eastM) => Math.min(600, Math.max(400, eastM)));

it('marks only the stretch of a path that is on ice, though it has no point there', () => {
    const areas = [{ kind: 'glacier', rings: [cornersOf([300, 0, 600, 1000]).map(at)] }];
    const ways = markGlacierPaths({ areas, ways: [path(EASTWARDS)], spots: [] });
    expect(inHundredsOfM(ways)).toEqual([
        [undefined, 2],
        ['glacier', 3],
        [undefined, 3],
    ]);
});

it('marks the stretch that goes straight up a slope of 45°', async () => {
    const ways = await markSteepPaths([path(EASTWARDS)], wall);
    expect(inHundredsOfM(ways)).toEqual([
        [undefined, 3],
        ['scramble', 2],
        [undefined, 3],
    ]);
});

it.each([
    ['zigzags', path(multiples(1, 0, 20).map((bend) => [300 + bend * 20, 500 + (bend % 2) * 60]))],
    ['a path that a mapper has graded', path(EASTWARDS, { sacScale: 2 })],
    ['steps', path(EASTWARDS, { steps: true })],
])('leaves %s on that slope alone', async (_, way) => {
    expect(await markSteepPaths([way], wall)).toEqual([way]);
});

it('marks a level path above the snow line', async () => {
    const ways = await markSteepPaths(
        [path(EASTWARDS)],
        terrain(() => 3600),
    );
    expect(inHundredsOfM(ways)).toEqual([['scramble', 8]]);
});
