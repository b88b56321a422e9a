import { followRoute, lineDistanceM } from '..';
import { eachSecond, offsetBy } from '../../../test/support/gpsWalk';

const lineOf = (text: string) =>
    text.split(' ').map((corner) => ({ ...offsetBy(...corner.split(',').map(Number)), ele: null }));
const STRAIGHT = '0,0 0,2000';
const LOOP = '0,0 0,500 500,500 500,0 0,0';
const OUT_AND_BACK = '0,0 0,1000 0,0';

/** `walk` goes along a line at 1 m/s, and gives the result of each fix. */
function follow(route: string, options?) {
    const follower = followRoute(lineOf(route), options);
    let t = options?.progress?.match.lastMs ?? 0;
    const take = (at, acc_m = 5) => follower.take({ ...at, t: (t += 1000), acc_m });
    const walk = (way: string, acc_m?) => eachSecond(lineOf(way), 1).map((at) => take(at, acc_m));
    return { follower, take, walk };
}
const left = (results) => Math.round(results.at(-1).remainingM / 10) * 10;
const changesOf = (results, key) =>
    results.map((result) => result[key]).filter((value, index, all) => value !== all[index - 1]);

it('counts down to the finish, and stays arrived', () => {
    const { walk } = follow(STRAIGHT);
    expect(walk('0,0 0,1200').at(-1)).toEqual({
        remainingM: expect.closeTo(800, 0),
        offRoute: false,
        arrived: false,
    });
    expect(walk('0,1200 0,2300').at(-1)).toEqual({ remainingM: 0, offRoute: false, arrived: true });
});

it.each([
    ['from its start', '0,0 0,100'],
    ['after coming to the start along its last leg', '200,0 0,0 0,100'],
    ['after going back for something', '0,0 0,200 0,0 0,100'],
])('a loop does not finish as it starts, %s', (_, way) => {
    const { walk } = follow(LOOP);
    const start = walk(way);
    expect([changesOf(start, 'arrived'), left(start)]).toEqual([[false], 1900]);
    expect(walk('0,100 0,500 500,500 500,0 0,0').at(-1).arrived).toBe(true);
});

it.each([
    ['joining an out-and-back outwards', OUT_AND_BACK, '0,400 0,450', 1550],
    ['joining an out-and-back homewards', OUT_AND_BACK, '0,400 0,350', 350],
    ['turning home early', OUT_AND_BACK, '0,0 0,600 0,480', 480],
    ['crossing its own line', '0,0 0,600 300,600 300,300 -300,300', '0,0 0,330', 1470],
    ['skipping a stretch', LOOP, '0,0 0,250 500,250', 750],
    ['starting midway', STRAIGHT, '0,1500 0,1510', 490],
    ['walking it backwards', STRAIGHT, '0,2000 0,1900', 1900],
    ['walking it backwards from the middle', STRAIGHT, '0,700 0,650', 650],
    ['going round a loop the other way', LOOP, '0,0 100,0', 1900],
    ['stepping back for a glove', STRAIGHT, '0,0 0,500 0,460', 1540],
])('%s leaves the right distance', (_, route, way, leftM) => {
    expect(left(follow(route).walk(way))).toBe(leftM);
});

it('walking back to the start from a car park along the route is not arriving', () => {
    const results = follow(STRAIGHT).walk('0,200 0,0 0,300');
    expect([changesOf(results, 'arrived'), left(results)]).toEqual([[false], 1700]);
});

it('the second of two laps is not taken for the first', () => {
    const laps = `${LOOP} 0,500 500,500 500,0 0,0`;
    const results = follow(laps).walk(laps);
    expect(results.findIndex(({ arrived }) => arrived)).toBeGreaterThan(3950);
    expect(results[2500].remainingM).toBeCloseTo(1500, -1);
});

it('keeps its leg of an out-and-back across a restart', () => {
    const first = follow(OUT_AND_BACK);
    first.walk('0,0 0,1000 0,700');
    const progress = JSON.parse(JSON.stringify(first.follower.progress));
    expect(left(follow(OUT_AND_BACK, { progress }).walk('0,700'))).toBe(700);
});

it('only points the way until the route is first reached', () => {
    const { follower, walk } = follow(STRAIGHT);
    const results = walk('900,300 100,300');
    expect([changesOf(results, 'offRoute'), left(results)]).toEqual([[false], 2000]);
    expect(lineDistanceM([follower.progress.nearest, offsetBy(0, 300)])).toBeLessThan(1);
});

it('one bad fix neither raises an alert nor moves the walker to another leg', () => {
    const { take, walk } = follow(LOOP);
    walk('0,0 0,250');
    for (const at of [offsetBy(250, 250), offsetBy(500, 250), offsetBy(0, 250)])
        expect(take(at)).toMatchObject({ offRoute: false, remainingM: expect.closeTo(1750, -1.5) });
});

it.each([
    [80, 45, false],
    [80, 5, true],
    [300, 80, true],
])('a minute at %i m off, with fixes good to %i m, alerts: %s', (offM, acc_m, alerts) => {
    const { walk } = follow(STRAIGHT);
    walk('0,0 0,100');
    expect(walk(`${offM},100 ${offM},160`, acc_m).at(-1).offRoute).toBe(alerts);
});

it('does not flap at the threshold', () => {
    const results = follow(STRAIGHT).walk('0,0 70,100 40,150 70,200 40,250 70,300 0,400');
    expect(changesOf(results, 'offRoute')).toEqual([false, true, false]);
});

it('takes another threshold', () => {
    const { walk } = follow(STRAIGHT, { offRouteM: 100 });
    expect(changesOf(walk('0,0 90,100 90,200'), 'offRoute')).toEqual([false]);
    expect(walk('90,200 130,200').at(-1).offRoute).toBe(true);
});

it('a route of one point is reached, and one of none is refused', () => {
    expect(changesOf(follow('0,0').walk('0,200 0,0'), 'arrived')).toEqual([false, true]);
    expect(() => followRoute([])).toThrow('at least one point');
});
