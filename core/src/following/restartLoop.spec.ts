import { followRoute, measureRoute, restartLoop, travelOf } from '..';
import { eachSecond, offsetBy } from '../../../test/support/gpsWalk';

const lineOf = (text: string) =>
    text.split(' ').map((corner) => ({ ...offsetBy(...corner.split(',').map(Number)), ele: null }));
const LOOP = '0,0 0,1000 1000,1000 1000,0 0,0';

it('a loop joined partway counts all the way round, and does not arrive at its old start', () => {
    const follower = followRoute(restartLoop({ points: lineOf(LOOP) }, offsetBy(1040, 600)).points);
    const results = eachSecond(lineOf('1000,600 1000,0 0,0 0,1000 1000,1000 1000,600'), 1).map(
        (at, second) => follower.take({ ...at, t: second * 1000, acc_m: 5 }),
    );
    expect(results[1600].remainingM).toBeCloseTo(2400, -1);
    expect(results.findIndex(({ arrived }) => arrived)).toBeGreaterThan(3950);
});

it('keeps the names of its stops, and how it is travelled', () => {
    const points = lineOf(LOOP);
    const stops = Object.entries({ 0: 'Inn', 2: 'Summit', 3: 'Ford', 4: undefined }).map(
        ([index, name]) => ({ ...points[index], index: Number(index), leg: 'cycle', name }),
    );
    const restarted = restartLoop({ points, stops }, offsetBy(1000, 600));
    expect(travelOf(restarted)).toBe('cycle');
    expect(measureRoute(restarted, []).stops).toEqual([
        { name: 'Ford', alongM: expect.closeTo(600, -1) },
        { name: 'Inn', alongM: expect.closeTo(1600, -1) },
        { name: 'Summit', alongM: expect.closeTo(3600, -1) },
    ]);
});

it.each([
    ['near its start', LOOP, '100,0'],
    ['far from it', LOOP, '3000,500'],
    ['on a linear route', '0,0 0,2000', '0,900'],
    ['on an out-and-back', '0,0 0,2000 0,0', '0,900'],
    ['on the stem of a loop', '0,0 0,1000 500,1500 0,2000 0,1000 0,0', '0,500'],
])('there is nothing to restart %s', (_, route, at) => {
    expect(restartLoop({ points: lineOf(route) }, lineOf(at)[0])).toBeNull();
});
