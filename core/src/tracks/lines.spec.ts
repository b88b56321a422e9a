import fc from 'fast-check';
import {
    distanceM,
    heightProfile,
    lineDistanceM,
    METRES_PER_DEG,
    pointsAlong,
    simplifyTo,
} from '..';

const at = (eastM, northM, ele = null) => ({
    lat: northM / METRES_PER_DEG,
    lon: eastM / METRES_PER_DEG,
    ele,
});

describe('lineDistanceM', () => {
    it('sums the legs on a sphere of 6,371 km', () => {
        expect(
            lineDistanceM([
                { lat: 54, lon: -3 },
                { lat: 55, lon: -3 },
            ]),
        ).toBeCloseTo(111_194.93);
        expect(lineDistanceM([at(0, 0), at(300, 400), at(300, 0)])).toBeCloseTo(900);
        expect(lineDistanceM([])).toBe(0);
    });
});

describe('pointsAlong', () => {
    it('keeps every corner and divides each leg evenly', () => {
        const line = [at(0, 0), at(90, 0), at(90, 10)];
        const along = pointsAlong(line, 40);
        expect(along.slice(1).map((to, index) => Math.round(distanceM(along[index], to)))).toEqual([
            30, 30, 30, 10,
        ]);
        expect(along).toEqual(expect.arrayContaining(line));
    });

    it('refuses a step that would never arrive', () => {
        expect(() => pointsAlong([at(0, 0), at(1, 1)], 0)).toThrow(RangeError);
    });
});

describe('simplifyTo', () => {
    it('keeps the corners that matter most', () => {
        const line = [at(0, 0), at(500, 5), at(1000, 0), at(1003, 500), at(1000, 1000)];
        expect(simplifyTo(line, 3)).toEqual([line[0], line[2], line[4]]);
        expect(simplifyTo(line, 4)).toEqual([line[0], line[1], line[2], line[4]]);
    });

    it.each([0, 100])('keeps the turn of an out-and-back that ends %i m from its start', (endM) => {
        const line = [at(0, 0), at(1000, 0), at(endM, 0)];
        expect(simplifyTo(pointsAlong(line, 10), 50)).toEqual(line);
    });

    it("keeps the length of a day's winding track in 2,000 points", () => {
        const line = Array.from({ length: 86_400 }, (_, step) =>
            at(step, 200 * Math.sin(step / 150)),
        );
        const simple = simplifyTo(line, 2000);
        expect(simple).toHaveLength(2000);
        expect(lineDistanceM(simple) / lineDistanceM(line)).toBeGreaterThan(0.995);
    });

    it("gives the line's own points in order, with both ends, and all of them if they fit", () => {
        const anyLine = fc.array(fc.tuple(fc.nat(50), fc.nat(50)), { size: 'medium' });
        const property = fc.property(
            anyLine,
            fc.integer({ min: 2, max: 40 }),
            (pairs, maxPoints) => {
                const line = pairs.map((pair) => at(...pair));
                const simple = simplifyTo(line, maxPoints);
                expect(simple.length).toBeLessThanOrEqual(maxPoints);
                expect(simple).toEqual(
                    line.filter((point) => line.length <= maxPoints || simple.includes(point)),
                );
                expect([simple[0], simple.at(-1)]).toEqual([line[0], line.at(-1)]);
            },
        );
        fc.assert(property, { seed: 1 });
    });
});

describe('heightProfile', () => {
    const rounded = (profile) =>
        profile.map(({ distance_m, ele }) => `${Math.round(distance_m)}:${Math.round(ele)}`);

    it('samples evenly by distance, bridging unknown heights', () => {
        const line = [at(0, 0, 100), at(50, 0), at(200, 0, 300), at(400, 0, 200)];
        expect(rounded(heightProfile([line], 5))).toEqual([
            '0:100',
            '100:200',
            '200:300',
            '300:250',
            '400:200',
        ]);
    });

    it('gives a gap between segments no length', () => {
        const segments = [
            [at(0, 0, 0), at(150, 0, 30)],
            [at(9000, 0, 500), at(9150, 0, 530)],
        ];
        expect(rounded(heightProfile(segments, 4))).toEqual([
            '0:0',
            '100:20',
            '200:510',
            '300:530',
        ]);
    });

    it('is empty where there is no slope to draw', () => {
        expect(heightProfile([], 10)).toEqual([]);
        expect(heightProfile([[at(0, 0, 100), at(50, 0)]], 10)).toEqual([]);
    });
});
