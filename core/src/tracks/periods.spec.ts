import { execFileSync } from 'node:child_process';

/** Jest cannot change its own time zone, so the period is worked out in another process. */
function periodIn(zone, kind, periodsBack, now) {
    const script = `JSON.stringify(require('./periods.ts').statisticsPeriod('${kind}', ${periodsBack}, new Date('${now}')))`;
    const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
        cwd: __dirname,
        env: { ...process.env, TZ: zone },
    });
    const { start, end, bars } = JSON.parse(printed);
    expect([...bars.map((bar) => bar.start), end]).toEqual([start, ...bars.map((bar) => bar.end)]);
    return {
        start,
        hours: bars.map((bar) => (Date.parse(bar.end) - Date.parse(bar.start)) / 3_600_000),
    };
}

describe('statisticsPeriod', () => {
    it('ends a week on the Sunday when the clocks go forward', () => {
        expect(periodIn('Europe/London', 'week', 0, '2026-03-29T22:59Z')).toEqual({
            start: '2026-03-23T00:00:00.000Z',
            hours: [24, 24, 24, 24, 24, 24, 23],
        });
    });

    it('starts the next at local midnight, while it is still Sunday in UTC', () => {
        expect(periodIn('Europe/London', 'week', 0, '2026-03-29T23:00Z').start).toBe(
            '2026-03-29T23:00:00.000Z',
        );
    });

    it('keeps a week whole across the new year', () => {
        expect(periodIn('Europe/Paris', 'week', 1, '2027-01-07T12:00Z')).toEqual({
            start: '2026-12-27T23:00:00.000Z',
            hours: Array(7).fill(24),
        });
    });

    it('gives October its long day', () => {
        expect(periodIn('Europe/Paris', 'month', 3, '2027-01-07T12:00Z')).toEqual({
            start: '2026-09-30T22:00:00.000Z',
            hours: Array(31).fill(24).with(24, 25),
        });
    });

    it('steps back from 31 March to a leap February', () => {
        expect(periodIn('Europe/London', 'month', 1, '2028-03-31T12:00Z')).toEqual({
            start: '2028-02-01T00:00:00.000Z',
            hours: Array(29).fill(24),
        });
    });

    it('divides a year into months', () => {
        expect(periodIn('Europe/London', 'year', 1, '2027-01-01T00:00Z')).toEqual({
            start: '2026-01-01T00:00:00.000Z',
            hours: [744, 672, 743, 720, 744, 720, 744, 744, 720, 745, 720, 744],
        });
    });
});
