import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { followRoute, lineDistanceM, readGpx, simplifyTo } from '..';
import { eachSecond, gpsNoise, offsetBy, seededRandom } from '../../../test/support/gpsWalk';
import { dataPath, describeWithData } from '../../../test/support/sharedData';
import { RouteLine } from './RouteLine';

const RUNS = 15;
const TURN_RAD = 2 * Math.PI;
const curve = (at: (share: number) => [number, number], count = 60) =>
    Array.from({ length: count + 1 }, (_, index) => at(index / count));
const outward = curve((share) => [0.15 * Math.sin(share * 9), 2 * share], 30);
const SHAPES = {
    loop: curve((share) => [1 - Math.cos(share * TURN_RAD), Math.sin(share * TURN_RAD)]),
    'out-and-back': [...outward, ...outward.toReversed()],
    'figure of eight': curve((share) => [
        Math.sin(share * TURN_RAD),
        Math.sin(2 * share * TURN_RAD) / 2,
    ]),
    // Legs much closer than these are within the noise of each other, and so are confused at times.
    zigzag: curve((share) => [(Math.round(share * 12) % 2) * 0.3, 1.5 * share], 12),
};

const anyWalk = fc.record({
    sizeM: fc.integer({ min: 300, max: 700 }),
    speedMPerS: fc.constantFrom(0.8, 1.4, 5),
    intervalS: fc.constantFrom(1, 5),
    noiseM: fc.integer({ min: 0, max: 8 }),
    seed: fc.nat(),
    backwards: fc.boolean(),
    /** Each starts at this percentage of the walk. */
    dropouts: fc.array(fc.record({ at: fc.integer({ min: 10, max: 70 }), lengthM: fc.nat(250) }), {
        maxLength: 2,
    }),
});

/** The result of each fix, beside how far the walker truly has left along `way`. */
function replay(route, way, { speedMPerS, intervalS, noiseM, seed, dropouts }) {
    const follower = followRoute(route);
    const places = eachSecond(way, speedMPerS);
    const isLost = (second) =>
        dropouts.some(({ at, lengthM }) => {
            const intoM = (second - (places.length * at) / 100) * speedMPerS;
            return intoM > 0 && intoM < lengthM;
        });
    return [...places, ...Array(60).fill(way.at(-1))]
        .map(gpsNoise(noiseM, seededRandom(seed)))
        .flatMap((at, second) =>
            second % intervalS > 0 || isLost(second)
                ? []
                : {
                      ...follower.take({ ...at, t: second * 1000, acc_m: 3 + 1.5 * noiseM }),
                      trulyLeftM: Math.max(0, places.length - 1 - second) * speedMPerS,
                  },
        );
}
const wrongShare = (results) =>
    results.filter((each) => Math.abs(each.remainingM - each.trulyLeftM) > 100).length /
    results.length;

describe.each(Object.entries(SHAPES))('on the %s', (_, shape) => {
    const routeOf = (sizeM) => shape.map(([east, north]) => offsetBy(east * sizeM, north * sizeM));
    const check = (holds) =>
        fc.assert(fc.property(anyWalk, holds), { seed: 1, numRuns: RUNS, endOnFailure: true });

    it('a walk with noise and dropouts, either way, never alerts and arrives at its end', () =>
        check((walk) => {
            const route = routeOf(walk.sizeM);
            const results = replay(route, walk.backwards ? route.toReversed() : route, walk);
            expect(results.filter(({ offRoute }) => offRoute)).toEqual([]);
            expect(results.find(({ arrived }) => arrived).trulyLeftM).toBeLessThan(60);
            expect(wrongShare(results)).toBeLessThan(0.05);
        }));

    it('a short cut is made good, and still arrives', () =>
        check((walk) => {
            const route = routeOf(walk.sizeM);
            const cut = (share) => Math.round(route.length * share);
            const way = [...route.slice(0, cut(0.3)), ...route.slice(cut(0.6))];
            const results = replay(route, way, { ...walk, dropouts: [] });
            const settledM = lineDistanceM(route.slice(cut(0.6))) - 200;
            const late = results.filter(({ trulyLeftM }) => trulyLeftM < settledM);
            expect(wrongShare(late)).toBeLessThan(0.05);
            expect(results.find(({ arrived }) => arrived).trulyLeftM).toBeLessThan(60);
        }));
});

describeWithData('real recordings, against their own simplified lines', () => {
    describe.each([
        'garmin-etrex32-hike-cevennes',
        'garmin-etrex32-stray-points',
        'gpsbabel-hike-multitrack',
        'strava-ride-gard',
        'trekme-sceaux',
    ])('%s', (name) => {
        let fixes, route;
        beforeAll(async () => {
            const { tracks } = await readGpx(
                readFileSync(dataPath('reference/gpx', `${name}.gpx`)),
            );
            fixes = tracks
                .flatMap(({ segments }) => segments.flat())
                .filter(({ t }) => t !== null)
                .map((point) => ({ ...point, acc_m: 8 }));
            route = simplifyTo(fixes, Math.round(fixes.length / 10));
        });

        it('raises no false alert, and arrives only near the end', () => {
            const follower = followRoute(route);
            const results = fixes.map((fix) => follower.take(fix));
            expect(results.filter(({ offRoute }) => offRoute)).toEqual([]);
            const rest = fixes.slice(results.findIndex(({ arrived }) => arrived));
            expect(results.at(-1).arrived).toBe(true);
            expect(lineDistanceM(rest)).toBeLessThan(150);
        });

        it('alerts within 30 s of passing the threshold, wherever a 150 m excursion starts', () => {
            const line = new RouteLine(route);
            const follower = followRoute(route);
            const delaysS = [];
            for (const [index, fix] of fixes.entries()) {
                if (follower.take(fix).arrived || index % 20 > 0) continue;
                const offsetM = (at) =>
                    line.nearestPass(at, follower.progress.nearest.alongM).offsetM;
                const [far] = curve(
                    (share) => [Math.sin(share * TURN_RAD), Math.cos(share * TURN_RAD)],
                    8,
                )
                    .map(([east, north]) => offsetBy(east * 150, north * 150, fix))
                    .sort((a, b) => offsetM(b) - offsetM(a));
                const way = eachSecond([fix, far], 1.2);
                const crossedS = way.findLastIndex((at) => offsetM(at) <= 50) + 1;
                if (offsetM(far) < 75) continue;
                const strayer = followRoute(route, { progress: follower.progress });
                const alertedS = way.findIndex(
                    (at, second) =>
                        second % 5 === 0 &&
                        strayer.take({ ...at, t: fix.t + second * 1000, acc_m: 8 }).offRoute,
                );
                delaysS.push(alertedS < 0 ? Infinity : alertedS - crossedS);
            }
            expect(delaysS.length).toBeGreaterThan(10);
            expect(Math.max(...delaysS)).toBeLessThanOrEqual(30);
        });
    });
});
