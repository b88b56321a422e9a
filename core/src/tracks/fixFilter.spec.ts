import {
    averageSpeedMPerS,
    endSegment,
    filterFix,
    isGap,
    lineDistanceM,
    newFixFilter,
    tallySegments,
} from '..';
import { eachSecond, gpsNoise, offsetBy, seededRandom } from '../../../test/support/gpsWalk';

const SEEDS = Array.from({ length: 10 }, (_, seed) => seed);
const ZIGZAG = Array.from({ length: 21 }, (_, leg) => offsetBy((leg % 2) * 30, leg * 10));

const asFixes = (places) =>
    places.map((at, second) => ({ ...at, t: second * 1000, acc_m: 5, ele: null, speed_ms: null }));
const north = (metres, speedMPerS = 1) =>
    asFixes(eachSecond([offsetBy(0, 0), offsetBy(0, metres - 0.001)], speedMPerS));

function record(fixes, intervalS = 5) {
    const segments = [[]];
    let filter = newFixFilter(0);
    const apply = (step) => {
        filter = step.filter;
        for (const point of step.points) {
            if (point) segments.at(-1).push(point);
            else segments.push([]);
        }
    };
    for (const fix of fixes) apply(filterFix(filter, fix, intervalS * 1000));
    apply(endSegment(filter, 0));
    return { segments: segments.slice(0, -1), ...tallySegments(segments) };
}

describe.each([1, 5, 30])('at an interval of %i s', (intervalS) => {
    it.each([
        ['slowly', 20],
        ['from each fix to the next', 0.1],
    ])('half an hour of standing, with fixes that wander %s, is under 20 m', (_, memoryS) => {
        for (const seed of SEEDS) {
            const noise = gpsNoise(2, seededRandom(seed), memoryS);
            const track = record(asFixes(Array(1801).fill(offsetBy(0, 0)).map(noise)), intervalS);
            expect(track.distanceM).toBeLessThan(20);
            expect(track).toMatchObject({ timeMs: 1800_000, movingMs: 0 });
            const [points] = track.segments;
            expect(points.slice(1).some((point, index) => isGap(points[index], point))).toBe(false);
        }
    });

    it('the stretch since the last point is kept when the segment ends', () => {
        const track = record(north(250, 5 / 3.6).slice(0, -2), intervalS);
        expect(track.distanceM).toBeCloseTo(247, 0);
        expect(averageSpeedMPerS(track) * 3.6).toBeCloseTo(5, 1);
    });
});

it.each([
    [0, 1],
    [0, 5],
    [2, 1],
    [2, 5],
])('a zigzag climb at 0.3 m/s, with %i m of noise, every %i s, keeps its length', (noiseM, s) => {
    for (const seed of SEEDS) {
        const fixes = asFixes(eachSecond(ZIGZAG, 0.3).map(gpsNoise(noiseM, seededRandom(seed))));
        const share = record(fixes, s).distanceM / lineDistanceM(ZIGZAG);
        expect(share).toBeGreaterThan(0.97);
        expect(share).toBeLessThan(1.12);
    }
});

it('a silence of up to ten minutes is joined, and a longer one is left out of the time', () => {
    const silentFor = (seconds) => record(north(1000).toSpliced(101, seconds - 1));
    expect(silentFor(600)).toMatchObject({ timeMs: 1000_000, distanceM: expect.closeTo(1000) });
    expect(silentFor(601)).toMatchObject({ timeMs: 399_000, distanceM: expect.closeTo(399) });
});

it.each([1, 15])('%i fixes that leap 400 m away and back are left out', (count) => {
    const leapt = north(200).map((fix, second) =>
        second >= 50 && second < 50 + count ? { ...fix, ...offsetBy(400, 0, fix) } : fix,
    );
    expect(record(leapt)).toMatchObject({
        segments: { length: 1 },
        distanceM: expect.closeTo(200),
    });
});

it.each([
    ['a leap that the next fixes bear out', (fix) => offsetBy(5000, 0, fix)],
    ['a clock that is put back', (fix) => ({ t: fix.t - 3600_000 })],
])('%s starts a segment, and loses no fix', (_, change) => {
    const fixes = north(99).map((fix, second) => (second < 50 ? fix : { ...fix, ...change(fix) }));
    expect(record(fixes, 1).segments.map(({ length }) => length)).toEqual([50, 50]);
});

it('fixes that are poor, repeated or cached from before the start are left out', () => {
    const [first, second, third] = north(2);
    const cached = { ...first, ...offsetBy(90, 0), t: -600_000 };
    const fixes = [cached, first, first, { ...second, acc_m: 51 }, { ...third, acc_m: 50 }];
    expect(record(fixes, 1).segments).toEqual([[first, fixes[4]]]);
});
