import { estimateTimeS, ownPaceKmh } from './timeEstimate';

const HOUR_S = 3600;
const uphill = { distance_m: 5000, ascent_m: 600 };

test('uphill takes longer than down, and a slow walker longer at both', () => {
    expect(estimateTimeS({ ...uphill, ascent_m: 0 }, 5)).toBeCloseTo(HOUR_S);
    expect(estimateTimeS(uphill, 5)).toBeCloseTo(2 * HOUR_S);
    expect(estimateTimeS(uphill, 2.5)).toBeCloseTo(4 * HOUR_S);
});

test('a rider is quicker on the level only', () => {
    expect(estimateTimeS({ ...uphill, distance_m: 15_000 }, 5, 'cycle')).toBeCloseTo(2 * HOUR_S);
});

test("a user's own pace is the median of their walks, leaving out rides and strolls", () => {
    const walks = [2, 2.5, 4].map((hours) => ({ ...uphill, moving_s: hours * HOUR_S }));
    const ride = { distance_m: 40_000, ascent_m: null, moving_s: 2 * HOUR_S };
    const stroll = { distance_m: 500, ascent_m: 0, moving_s: 300 };
    const untimed = { ...uphill, moving_s: 0 };
    expect(ownPaceKmh([ride, ride, stroll, untimed, ...walks])).toBe(4);
    expect(ownPaceKmh([ride, stroll, untimed])).toBeNull();
});
