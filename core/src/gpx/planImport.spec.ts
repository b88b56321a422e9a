import { lineDistanceM, planImport } from '..';

const line = (length, lat = 54) =>
    Array.from({ length }, (_, step) => ({
        lat: lat + step / 1e4,
        lon: Math.sin(step / 30) / 1e3,
        ele: null,
    }));
const fixes = (points, timeAt = () => null) =>
    points.map((point, step) => ({ ...point, t: timeAt(step), acc_m: null, speed_ms: null }));
const plan = (contents, fileName = 'Sunday.GPX') =>
    planImport(
        { name: null, routes: [], tracks: [], waypoints: [], unreadableValues: 0, ...contents },
        fileName,
    );
const namesOf = (items) => items.map(({ name }) => name);

describe('planImport', () => {
    it('takes a timed track as a recording, with its figures and no empty segments', () => {
        const segment = fixes(line(11), (step) => step * 10_000);
        expect(plan({ tracks: [{ name: 'Ridge', segments: [[], segment] }] })).toMatchObject({
            routes: [],
            tracks: [
                {
                    name: 'Ridge',
                    segments: [segment],
                    started_at: '1970-01-01T00:00:00.000Z',
                    ended_at: '1970-01-01T00:01:40.000Z',
                    moving_s: 100,
                },
            ],
        });
    });

    it.each([
        ['no times', () => null],
        ['a time only at its start', (step) => (step ? null : 5)],
        ['one time throughout', () => 5],
    ])('takes a track with %s as a route', (_, timeAt) => {
        const planned = plan({ tracks: [{ name: null, segments: [fixes(line(5), timeAt)] }] });
        expect(planned).toMatchObject({ tracks: [], untimedTracks: 1 });
        expect(planned.routes.map(({ points }) => points)).toEqual([line(5)]);
    });

    it('joins segments that meet, and draws no leg across a gap', () => {
        const segments = [line(5), line(5, 54.0005), line(3, 55)].map((points) => fixes(points));
        const { routes } = plan({ tracks: [{ name: 'Tour', segments }] });
        expect(routes.map(({ name, points }) => `${name}: ${points.length}`)).toEqual([
            'Tour 1: 10',
            'Tour 2: 3',
        ]);
    });

    it('takes a walk written three times as one route, keeping what each copy adds', () => {
        const points = line(3);
        const withHeights = points.map((point, step) => ({ ...point, ele: step * 10 }));
        expect(
            plan({
                routes: [{ name: null, points }],
                tracks: [{ name: 'Ridge', segments: [fixes(withHeights)] }],
                waypoints: [null, 'WP02', 'Summit'].map((name, step) => ({
                    ...points[step],
                    name,
                })),
            }),
        ).toMatchObject({
            routes: [{ name: 'Ridge', points: withHeights, ascent_m: 20 }],
            tracks: [],
            waypoints: [{ name: 'Summit' }],
            hadRepeats: true,
        });
    });

    it('simplifies only a route past 2,000 points, and says so', () => {
        const { routes } = plan({
            routes: [2000, 9000].map((length) => ({ name: null, points: line(length) })),
        });
        expect(routes.map(({ simplifiedFrom }) => simplifiedFrom)).toEqual([null, 9000]);
        expect(routes[1].points).toHaveLength(2000);
        expect(routes[1].distance_m / lineDistanceM(line(9000))).toBeCloseTo(1, 3);
    });

    it('falls back on the title in the file, then on its name, and keeps to 60 characters', () => {
        const routes = [null, ' ', `Up\n  ${'x'.repeat(80)}`].map((name) => ({
            name,
            points: line(2),
        }));
        expect(namesOf(plan({ routes }).routes)).toEqual([
            'Sunday 1',
            'Sunday 2',
            `Up ${'x'.repeat(57)}`,
        ]);
        expect(plan({ routes, name: 'y'.repeat(80) }).routes[1].name).toBe(`${'y'.repeat(58)} 2`);
        expect(namesOf(plan({ routes: [routes[0]] }, '.gpx').routes)).toEqual(['Imported route']);
    });

    it('drops what draws no line, and refuses a file with nothing else', () => {
        const empty = {
            routes: [{ name: 'Dot', points: line(1) }],
            tracks: [{ name: 'None', segments: [[]] }],
        };
        const waypoints = [{ name: '001', lat: 54, lon: -3 }];
        expect(plan({ ...empty, waypoints })).toMatchObject({
            routes: [],
            tracks: [],
            waypoints,
            emptyLines: 2,
        });
        expect(() => plan(empty)).toThrow('holds no routes, tracks or waypoints');
    });
});
