// The kinds of fault that real files have, each on a walk written here.
import { wander } from '../../../test/support/walks';
import { gpxText, rte, trk, wpt } from '../../../test/support/gpxText';
import { distanceM, lineDistanceM, planImport, readGpx, trackFigures, writeGpx } from '..';

const START_MS = Date.UTC(2027, 4, 1, 9);
/** About 40 minutes' walking, with a fix every 4 to 16 seconds, at a pace that varies. */
const walk = wander(2400, START_MS)
    .filter((_, second) => [0, 4, 20, 27].includes(second % 40))
    .map((fix, index) => ({
        ...fix,
        t: fix.t + 1000 * Math.round(20 * Math.sin(index / 9)),
        acc_m: null,
        speed_ms: null,
    }));
const line = walk.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
const clean = trackFigures([walk]);

const importOf = (...parts) => planImport(readGpx(Buffer.from(gpxText(...parts))), 'Sunday.gpx');
const altered = (points, indexes, change) =>
    points.map((point, index) => (indexes.includes(index) ? { ...point, ...change } : point));
const moved = (points, northDeg, laterMs = 0) =>
    points.map((point) => ({
        ...point,
        lat: point.lat + northDeg,
        t: point.t && point.t + laterMs,
    }));

describe('telling a plan from a recording', () => {
    function timedAt(speedOfLeg, resolutionMs) {
        let t = START_MS;
        return line.map((point, index) => {
            if (index > 0) t += (1000 * distanceM(line[index - 1], point)) / speedOfLeg(index);
            return { ...point, t: Math.round(t / resolutionMs) * resolutionMs };
        });
    }

    it.each([
        ['starts at thousands of km/h', timedAt((leg) => 900 / leg, 1)],
        ['has every other leg in no time', timedAt((leg) => (leg % 2 ? 3000 : 8), 1)],
        ['goes at one speed, to the second', timedAt(() => 1.1, 1000)],
        ['has an exact pace for each stretch', timedAt((leg) => 0.8 + ((leg >> 3) % 5) / 6, 1)],
    ])('a track that %s is a route, which can still be added as a track', (_, points) => {
        expect(importOf(trk('Round', points))).toMatchObject({
            tracks: [],
            routes: [
                {
                    points: line,
                    asTrack: { started_at: '2027-05-01T09:00:00.000Z', max_speed_ms: 0 },
                },
            ],
        });
    });

    it.each([
        ['at uneven intervals', walk],
        ['every second, at a dead steady pace', wander(600, START_MS)],
        [
            'every quarter of an hour',
            wander(20_000, START_MS).filter((_, second) => second % 900 === 0),
        ],
        [
            'with some fixes written twice',
            walk.flatMap((fix, index) => (index % 7 ? [fix] : [fix, fix])),
        ],
    ])('a walk recorded %s is a track, whole', (_, points) => {
        const plan = importOf(trk('Round', points));
        expect(plan).toMatchObject({
            routes: [],
            strayPoints: 0,
            repeatedPoints: 0,
            unreadableValues: 0,
        });
        expect(plan.tracks[0].segments.map(({ length }) => length)).toEqual([points.length]);
    });

    it('a plan that is added as a track is cleaned too', () => {
        const course = timedAt((leg) => 900 / leg, 1);
        const spoiled = altered(altered(course, [50], { lat: 0, lon: 0 }), [70], { ele: 2900 });
        const points = [...spoiled.slice(0, 200), ...moved(spoiled.slice(200), 0.125, 3_600_000)];
        const { asTrack } = importOf(trk('Round', points)).routes[0];
        expect(asTrack.segments.map(({ length }) => length)).toEqual([199, 40]);
        expect(asTrack.ascent_m).toBeCloseTo(clean.ascent_m, -2);
    });

    it('a ride on a fast train is one gap in a walk', () => {
        const ride = Array.from(
            { length: 50 },
            (_, second) => moved([walk[119]], (second + 1) / 1600, (second + 1) * 1000)[0],
        );
        const points = [
            ...walk.slice(0, 120),
            ...ride,
            ...moved(walk.slice(120), 50 / 1600, 50_000),
        ];
        expect(importOf(trk('Round', points))).toMatchObject({
            tracks: [{ segments: { length: 2 } }],
            strayPoints: 49,
        });
    });

    it('our own exports come back as they were, whatever their times', () => {
        const figures = {
            started_at: '2027-05-01T08:59:30.000Z',
            ended_at: '2027-05-01T10:00:00.000Z',
            max_speed_ms: 1.7,
        };
        const tracks = [timedAt(() => 1.1, 1000), walk.slice(0, 1)].map((points) => ({
            name: 'Round',
            segments: [points],
            ...figures,
        }));
        const routes = [{ name: 'Round', points: line, ascent_m: 412.5, ascent_partial: true }];
        const waypoints = line
            .slice(0, 3)
            .map(({ lat, lon }, index) => ({ name: `00${index}`, lat, lon }));
        const file = Buffer.from(writeGpx({ tracks, routes, waypoints }));
        expect(planImport(readGpx(file), '')).toMatchObject({ tracks, routes, waypoints });
    });
});

describe('a recording with bad values', () => {
    it.each([
        ['at 0, 0', [50], { lat: 0, lon: 0 }],
        ['at 0, 0 until it has a fix', [0, 1, 2, 3, 4], { lat: 0, lon: 0 }],
        ['past the pole', [50], { lat: 91 }],
        ['half a kilometre off the path', [50], { lat: walk[50].lat + 0.005 }],
        ['in another county for a while', [50, 51, 52], { lat: 53 }],
        ['where it was last switched off', [0], { lat: 53, t: START_MS - 86_400_000 }],
        ['at home afterwards', [239], { lat: 54.3, t: START_MS + 9_000_000 }],
    ])('loses only its points %s', (_, indexes, change) => {
        const rest = walk.filter((_point, index) => !indexes.includes(index));
        expect(importOf(trk('Round', altered(walk, indexes, change)))).toMatchObject({
            tracks: [{ segments: [rest], ...trackFigures([rest]) }],
            strayPoints: indexes.length,
        });
    });

    it.each([
        ['a void', [50], -32768],
        ['noughts at the start', [0, 1, 2, 3, 4, 5], 0],
        ['noughts in the middle', [2, 3, 4], 0],
        ['a spike', [50, 51], 2900],
        ['a first height from before the fix', [0], 12],
    ])('loses only the heights that are %s', (_, indexes, ele) => {
        const expected = [altered(walk, indexes, { ele: null })];
        expect(importOf(trk('Round', altered(walk, indexes, { ele })))).toMatchObject({
            tracks: [{ segments: expected, ascent_m: trackFigures(expected).ascent_m }],
            unreadableValues: indexes.length,
        });
    });

    it('keeps real heights of 0 m along a shore', () => {
        const shore = walk.map((fix, index) => ({ ...fix, ele: Math.max(0, index - 100) }));
        expect(importOf(trk('Shore', shore)).tracks[0].segments).toEqual([shore]);
    });

    it.each([
        ['1970, first', [0], 0],
        ['the GPS epoch, for a few', [0, 1, 2, 3], Date.UTC(1980, 0, 6)],
        ['the year 0', [50], Date.parse('0000-06-13T09:00Z')],
        ['an hour out', [50], START_MS + 5_000_000],
        ['2046, last', [239], Date.UTC(2046, 11, 15)],
    ])('loses only a time of %s', (_, indexes, t) => {
        const { tracks, unreadableValues } = importOf(trk('Round', altered(walk, indexes, { t })));
        expect(tracks).toMatchObject([
            { segments: [altered(walk, indexes, { t: null })], distance_m: clean.distance_m },
        ]);
        expect([tracks[0].started_at, tracks[0].ended_at].join()).toMatch(
            /^2027-05-01T09.*,2027-05-01T09/,
        );
        expect(unreadableValues).toBe(indexes.length);
    });

    it.each([
        ['in a second segment', [walk, walk]],
        ['in the same segment', [[...walk, ...walk]]],
        ['in part', [[...walk.slice(0, 100), ...walk.slice(60)]]],
    ])('counts once what is repeated %s', (_, segments) => {
        expect(importOf(trk('Round', ...segments))).toMatchObject({
            tracks: [{ segments: [walk], ...clean }],
            repeatedPoints: segments.flat().length - walk.length,
        });
    });

    it.each([
        ['an hour later', 3_600_000],
        ['at an impossible speed', 0],
    ])('starts a segment where it carries on far away, %s', (_, laterMs) => {
        const segments = [walk.slice(0, 200), moved(walk.slice(200), 0.125, laterMs)];
        const [track] = importOf(trk('Round', segments.flat())).tracks;
        expect(track.segments.map(({ length }) => length)).toEqual([200, 40]);
        expect(track.distance_m).toBeLessThan(clean.distance_m);
    });
});

describe("a planner's file", () => {
    const clicks = [0, 60, 130, 239].map((index) => ({
        lat: line[index].lat + 0.0002,
        lon: line[index].lon,
    }));

    it('gives no waypoints for its clicks, but keeps those that someone named or put elsewhere', () => {
        const numbered = [5, 9].map((index) => ({ ...line[index], name: `WP${index}` }));
        const real = [
            { ...line[7], name: 'Camp 2' },
            { lat: 54.6, lon: -3.1 },
        ];
        const plan = importOf(...[...clicks, ...numbered, ...real].map(wpt), trk('Round', line));
        expect(plan).toMatchObject({
            routes: [{ points: line }],
            waypoints: [{ name: 'Camp 2' }, { lat: 54.6 }],
            plannerClicks: 6,
        });
    });

    it('gives no second route for its clicks, whose names move to the line', () => {
        const plan = importOf(
            rte(null, altered(clicks, [1], { name: 'Stile' })),
            trk('Round', line),
        );
        expect(plan).toMatchObject({ routes: [{ name: 'Round', points: line }], hadRepeats: true });
        expect(plan.routes[0].stops[1].name).toBe('Stile');
        expect(distanceM(plan.routes[0].stops[1], clicks[1])).toBeLessThan(25);
    });

    it('keeps a differently named route between the same ends', () => {
        expect(
            importOf(rte('Short cut', [line[0], line[239]]), trk('Round', line)).routes,
        ).toHaveLength(2);
    });

    it("follows Garmin's shaping points between its stops", () => {
        const shaping = line
            .slice(1, -1)
            .map(({ lat, lon }) => `<gpxx:rpt lat="${lat}" lon="${lon}"/>`);
        const xml = `<extensions><gpxx:RoutePointExtension>${shaping.join('')}</gpxx:RoutePointExtension></extensions>`;
        const [route] = importOf(
            rte('Round', [
                { ...line[0], xml },
                { ...line[239], name: 'Inn' },
            ]),
        ).routes;
        expect(route).toMatchObject({
            distance_m: lineDistanceM(line),
            stops: [{ index: 0 }, { index: 239, name: 'Inn' }],
        });
    });

    it("keeps its points' names, past a stray point and through an export, but not serial numbers", () => {
        const names = { 0: 'Car park', 3: 'RPT003', 100: 'Fish & chips' };
        const points = line.map((point, index) => ({ ...point, name: names[index] }));
        const plan = importOf(rte('Round', altered(points, [50], { lat: 0, lon: 0 })));
        expect(plan).toMatchObject({ strayPoints: 1, pointNames: 1 });
        expect(plan.routes[0].stops).toMatchObject([
            { name: 'Car park' },
            { name: 'Fish & chips', index: 99, lat: line[100].lat },
            { index: 238 },
        ]);
        plan.routes[0].stops[1].leg = 'cycle';
        expect(planImport(readGpx(Buffer.from(writeGpx(plan))), '').routes).toEqual(plan.routes);
    });

    it('names a waypoint by its description or comment', () => {
        const notes = [
            '<desc>&lt;b&gt;Spring&lt;/b&gt;</desc>',
            '<cmt>Shelter</cmt>',
            '<name>Inn</name><desc>Shut on Mondays</desc>',
        ];
        const { waypoints } = importOf(...notes.map((xml) => wpt({ ...line[0], xml })));
        expect(waypoints.map(({ name }) => name)).toEqual(['Spring', 'Shelter', 'Inn']);
    });

    it('keeps apart long names that differ only at the end', () => {
        const stem = 'The Cumbria Way from Ulverston to Carlisle by the high-level alternative';
        const names = ['north', 'middle', 'south'].map(
            (end) => importOf(rte(`${stem}, ${end}`, line)).routes[0].name,
        );
        expect(names[0]).toBe('The Cumbria Way from Ulverston to Carlis… alternative, north');
        expect(new Set(names).size).toBe(3);
        const unbroken = importOf(...['A', 'B'].map((end) => rte('x'.repeat(70) + end, line)));
        expect(unbroken.routes.map(({ name }) => name.slice(-3))).toEqual(['x 1', 'x 2']);
    });
});

it('a loop with a gap at its far end still starts where the file does', () => {
    const at = (lat, lon) => ({ lat, lon, ele: null });
    const up = [at(54, -3), at(54.01, -3.01), at(54.02, -3)];
    const down = [at(54.02, -2.999), at(54.01, -2.98), at(54, -3)];
    expect(importOf(trk('Round', up, down)).routes).toMatchObject([{ points: [...up, ...down] }]);
});

it('a short first piece that is written backwards is turned round', () => {
    const [start, join, end] = [54, 54.003, 54.1].map((lat) => ({ lat, lon: -3, ele: null }));
    const [route] = importOf(trk('Way', [join, start], [join, end])).routes;
    expect(route.distance_m).toBeCloseTo(distanceM(start, end));
});

it("our export's figures are not believed once another program has saved it", () => {
    const route = { name: 'Round', points: line, distance_m: 1234, ascent_m: 56 };
    const written = writeGpx({ routes: [route], tracks: [], waypoints: [] });
    const distances = [written, written.replace('creator="Hachure"', 'creator="Editor"')].map(
        (text) => planImport(readGpx(Buffer.from(text)), 'a.gpx').routes[0].distance_m,
    );
    expect(distances).toEqual([1234, expect.closeTo(lineDistanceM(line), 0)]);
});

describe('a long trail in 29 pieces', () => {
    const trail = Array.from({ length: 29 * 20 }, (_, step) => ({
        lat: 54 + step / 1000,
        lon: -3 + (step % 2) / 5000,
        ele: null,
    }));
    const pieces = Array.from({ length: 29 }, (_, piece) =>
        trail.slice(piece * 20, piece * 20 + 20),
    );
    const jumbled = pieces
        .map((_, index) => pieces[(index * 12) % 29])
        .map((piece, index) => (index % 3 === 1 ? piece.toReversed() : piece));

    it.each([
        ['with gaps between its segments', [trk('Dales Way', ...pieces)]],
        ['out of order, some backwards', [trk('Dales Way', ...jumbled)]],
        ['as numbered tracks', jumbled.map((piece, index) => trk(`Dales Way ${index + 1}`, piece))],
        ['as routes of one name', pieces.map((piece) => rte('Dales Way', piece))],
    ])('%s is one route, the way that most of them go', (_, parts) => {
        const { routes } = importOf(...parts);
        expect(routes).toMatchObject([
            {
                name: 'Dales Way',
                points: trail,
                pieceCount: 29,
                widestJoinM: expect.closeTo(112, 0),
            },
        ]);
    });

    it('leaves a spur as a route of its own', () => {
        const touching = pieces.map((_, piece) => trail.slice(piece * 20, piece * 20 + 21));
        const spur = [trail[200], { ...trail[200], lon: -2.997 }];
        const { routes } = importOf(trk('Dales Way', spur, ...touching.toReversed()));
        expect(routes.map(({ distance_m }) => distance_m)).toEqual([
            lineDistanceM(trail),
            lineDistanceM(spur),
        ]);
    });

    it('leaves alternatives between the same two ends apart', () => {
        const options = [1, 2, 3].map((option) =>
            trk(`Option ${option}`, [
                trail[0],
                { ...trail[10], lon: -3 + option / 100 },
                trail[20],
            ]),
        );
        expect(importOf(...options).routes).toHaveLength(3);
    });

    it("leaves a tour's days apart", () => {
        expect(
            importOf(...pieces.map((piece, index) => trk(`Day ${index + 1}`, piece))).routes,
        ).toHaveLength(29);
    });
});
