import { readFileSync } from 'node:fs';
import { dataPath, describeWithData } from '../../../test/support/sharedData';
import { planImport, readGpx, trackFigures, writeGpx } from '..';

describeWithData('GPX files from real programs', () => {
    const read = (name) => readGpx(readFileSync(dataPath('reference/gpx', `${name}.gpx`)));
    const table = readFileSync(dataPath('reference/gpx/README.md'), 'utf8')
        .split('\n')
        .filter((row) => /\| \d+ \/ \d+ \/ \d+ \|/.test(row))
        .map((row) =>
            row
                .split('|')
                .slice(1, 6)
                .map((cell) => cell.trim()),
        );

    function summarise({ waypoints, routes, tracks }) {
        const segments = tracks.flatMap((track) => track.segments);
        const counts = [waypoints, routes.flatMap(({ points }) => points), segments.flat()];
        const { distance_m, ascent_m, moving_s } = trackFigures(segments);
        return [
            counts.map(({ length }) => length).join(' / '),
            ...[distance_m, ascent_m, moving_s].map(Math.round),
        ];
    }

    it.each(table)(
        '%s has the listed figures, before and after export',
        (name, counts, ...figures) => {
            const expected = [counts, ...figures.map(Number)];
            expect(summarise(read(name))).toEqual(expected);
            expect(summarise(readGpx(Buffer.from(writeGpx(read(name)))))).toEqual(expected);
        },
    );

    it.each([
        ['osmaps-derwentwater', 1, 0, 0],
        ['gpsbabel-hike-multitrack', 1, 2, 2],
        ['garmin-basecamp-mixed', 2, 0, 3],
        ['opengpxtracker-empty-segment', 0, 1, 1],
    ])('%s adds %i routes, %i tracks and %i waypoints', (name, ...counts) => {
        const { routes, tracks, waypoints } = planImport(read(name), name);
        expect([routes.length, tracks.length, waypoints.length]).toEqual(counts);
    });
});

describeWithData('what people import', () => {
    const planOf = (name) =>
        planImport(readGpx(readFileSync(dataPath('reference', `${name}.gpx`))), name);
    const about = (expected, share = 0.005) => ({
        asymmetricMatch: (actual) => Math.abs(actual / expected - 1) <= share,
    });
    const route = (fields) => ({ routes: [fields], tracks: [] });
    const track = (fields) => ({ routes: [], tracks: [fields] });
    const walk = { distance_m: about(667), ascent_m: 80, moving_s: 600 };
    const onTheDay = { started_at: expect.stringMatching(/^2026-06-13/), distance_m: about(667) };
    const named = (...names) => names.map((name) => ({ name }));

    it.each([
        ['gpx/garmin-connect-course', route({ distance_m: about(10_000, 0.05) })],
        ['gpx/gpsies-plan', route({ distance_m: about(6998) })],
        ['gpx/garmin-basecamp-shaped', route({ distance_m: about(343_000) })],
        [
            'gpx/garmin-etrex32-stray-points',
            { ...track({ distance_m: about(14_900) }), strayPoints: 2 },
        ],
        ['imports/walk', track(walk)],
        ['imports/planned-course-with-made-up-times', route({ distance_m: about(667) })],
        ['imports/planner-clicks-as-waypoints', { ...route({}), waypoints: [] }],
        ['imports/planner-clicks-as-route', route({ distance_m: about(2870) })],
        [
            'imports/basecamp-shaping-points',
            route({ distance_m: about(2870), points: { length: 6 } }),
        ],
        [
            'imports/named-route-points',
            route({ stops: named('Car park', 'Last water', 'Bad step', 'Inn') }),
        ],
        ['imports/waypoints-named-in-desc', { waypoints: named('Spring', 'Shelter') }],
        ['imports/zero-position', { ...track(walk), strayPoints: 1 }],
        [
            'imports/off-then-on-far-away',
            track({ segments: { length: 2 }, distance_m: about(634), moving_s: 576 }),
        ],
        ['imports/repeated-segments', track(walk)],
        ['imports/zero-heights-at-start', track({ ...walk, ascent_m: 72 })],
        ['imports/void-height', track(walk)],
        ['imports/year-zero', track(onTheDay)],
        ['imports/first-time-1970', track(onTheDay)],
    ])('%s gives its right result', (name, expected) =>
        expect(planOf(name)).toMatchObject(expected),
    );

    it.each([
        'garmin-etrex32-hike-cevennes',
        'strava-ride-gard',
        'trekme-sceaux',
        'gpsbabel-hike-multitrack',
        'opengpxtracker-empty-segment',
    ])('%s, a clean recording, keeps every point, height and time', (name) => {
        expect(planOf(`gpx/${name}`)).toMatchObject({
            tracks: expect.arrayContaining([expect.anything()]),
            strayPoints: 0,
            repeatedPoints: 0,
            unreadableValues: 0,
        });
    });
});
