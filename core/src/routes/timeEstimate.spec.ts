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

const lasting = (effort, movingH, elapsedH = movingH) => ({
    ...effort,
    moving_s: movingH * HOUR_S,
    started_at: new Date(0).toISOString(),
    ended_at: new Date(elapsedH * HOUR_S * 1000).toISOString(),
});

test("a user's own pace is the median of their walks, leaving out rides and strolls", () => {
    const walks = [2, 2.5, 4].map((hours) => lasting(uphill, hours));
    const ride = lasting({ distance_m: 20_000, ascent_m: null }, 1.2, 3.2);
    const stroll = lasting({ distance_m: 500, ascent_m: 0 }, 0.1);
    const untimed = lasting(uphill, 0);
    expect(ownPaceKmh([ride, ride, stroll, untimed, ...walks])).toBe(4);
    expect(ownPaceKmh([ride, stroll, untimed])).toBeNull();
});

test('a climb too slow to count as moving does not make the pace look quicker', () => {
    // Four hours at 4 km/h, half of it too steep to count, and 40 minutes of rests.
    const mountain = lasting({ distance_m: 8500, ascent_m: 900 }, 2, 4 + 40 / 60);
    expect(ownPaceKmh([mountain])).toBe(4);
});
