import fc from 'fast-check';
import {
    ascentM,
    EMPTY_TALLY,
    METRES_PER_DEG,
    tallyFigures,
    tallyFix,
    tallyGap,
    tallySegments,
    trackFigures,
} from '..';

const fix = (seconds, northM, more = {}) => ({
    t: seconds === null ? null : seconds * 1000,
    lat: 54 + northM / METRES_PER_DEG,
    lon: -3,
    ele: null,
    acc_m: 5,
    speed_ms: null,
    ...more,
});

describe('ascentM', () => {
    it.each([
        ['nothing for wobble on the flat', [100, 102, 99, 103, 97, 100], 0],
        ['the small steps of a gentle slope', [100, 101, 102, 103, 104, 106, 108], 8],
        ['each climb, and no descent', [100, 150, 120, 160, 90], 90],
        ['across unknown heights', [null, 100, null, 110], 10],
        ['no figure without heights', [null, null], null],
    ])('counts %s', (_, heights, expected) => expect(ascentM(heights)).toBe(expected));

    it('gives a noisy ride up 140 m about 140 m', () => {
        const heights = Array.from({ length: 2801 }, (_, step) => step / 20 + 1.4 * Math.sin(step));
        expect(Math.abs(ascentM(heights) - 140)).toBeLessThan(4);
    });
});

describe('trackFigures', () => {
    it('gives noughts for an empty track', () => {
        expect(trackFigures([[]])).toEqual({
            distance_m: 0,
            moving_s: 0,
            ascent_m: null,
            max_speed_ms: 0,
        });
    });

    it('counts as moving only the intervals faster than 0.5 m/s', () => {
        expect(trackFigures([[fix(0, 0), fix(10, 20), fix(110, 69), fix(210, 120)]])).toMatchObject(
            {
                distance_m: expect.closeTo(120),
                moving_s: 110,
                max_speed_ms: expect.closeTo(2),
            },
        );
    });

    it('drops fixes worse than 50 m', () => {
        const good = [fix(0, 0), fix(20, 30, { acc_m: 50 })];
        const figures = trackFigures([[good[0], fix(10, 900, { acc_m: 51, ele: 5 }), good[1]]]);
        expect(figures).toEqual(trackFigures([good]));
        expect(figures.distance_m).toBeCloseTo(30);
    });

    it('sums nothing between segments', () => {
        const before = [fix(0, 0, { ele: 100 }), fix(10, 10, { ele: 105 })];
        const after = [fix(100, 5000, { ele: 900 }), fix(110, 5010, { ele: 905 })];
        expect(trackFigures([before, after])).toEqual({
            distance_m: expect.closeTo(20),
            moving_s: 20,
            ascent_m: 10,
            max_speed_ms: expect.closeTo(1),
        });
    });

    it('takes no time or speed from times that are missing, repeat or run backwards', () => {
        expect(
            trackFigures([[fix(null, 0), fix(9, 10), fix(9, 20), fix(5, 30), fix(null, 40)]]),
        ).toMatchObject({
            distance_m: expect.closeTo(40),
            moving_s: 0,
            max_speed_ms: 0,
        });
    });

    it('carries the time across a fix that has none, and takes no speed from an instant', () => {
        const points = [fix(0, 0), fix(null, 10), fix(20, 20), fix(20.01, 21)];
        expect(tallySegments([points])).toMatchObject({
            timeMs: 20_010,
            maxSpeedMPerS: expect.closeTo(1),
        });
    });

    it("prefers the receiver's speed to a leap in position", () => {
        expect(trackFigures([[fix(0, 0), fix(1, 40, { speed_ms: 1.5 })]]).max_speed_ms).toBe(1.5);
    });
});

it('a tally restored from JSON after every fix ends with the figures of the whole track', () => {
    const anyFix = fc
        .tuple(
            fc.nat(1000),
            fc.nat(1000),
            fc.record({ ele: fc.option(fc.nat(20)), acc_m: fc.nat(70) }),
        )
        .map((parts) => fix(...parts));
    const property = fc.property(fc.array(fc.array(anyFix)), (segments) => {
        let stored = JSON.stringify(EMPTY_TALLY);
        for (const segment of segments) {
            for (const next of segment) stored = JSON.stringify(tallyFix(JSON.parse(stored), next));
            stored = JSON.stringify(tallyGap(JSON.parse(stored)));
        }
        expect(tallyFigures(JSON.parse(stored))).toEqual(trackFigures(segments));
    });
    fc.assert(property, { seed: 1 });
});
