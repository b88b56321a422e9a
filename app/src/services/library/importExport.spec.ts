import { readGpx, writeGpx } from '@hachure/core';
import { gzipSync, unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { fakePhones } from '../../../../test/support/fakePhones';
import { gpxText, rte, trk, wpt } from '../../../../test/support/gpxText';
import { dataPath, describeWithData } from '../../../../test/support/sharedData';
import { newRoute, newTrack, newWaypoint, wander } from '../../../../test/support/walks';
import { realWorld } from '../../../../test/support/world';
import { importChoiceMade } from '../../reducer/import.reducer';
import { exportEverything, exportGpx, exportWaypoints } from './exportGpx';

const { newPhone, scratch } = fakePhones();
const world = realWorld();
const walk = wander(300, Date.UTC(2027, 0, 4, 9));
const line = walk.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
const course = walk.map((fix, index) => ({
    ...fix,
    lat: 54 + index / 2000,
    t: walk[0].t + index * 10,
}));
let phone;

async function open(bytes, name = 'walk.gpx') {
    if (bytes) writeFileSync((phone.picked = `${scratch()}/${name}`), bytes);
    await phone.app.gpxImporter.open([await phone.app.device.pickFile()]);
    return phone.state.import;
}
async function add(...choices) {
    choices.forEach((choice, id) =>
        phone.app.store.dispatch(importChoiceMade({ id: `${id}`, choice })),
    );
    await phone.app.gpxImporter.add();
    await phone.app.gpxImporter.close();
}
const saved = () =>
    phone
        .query(`SELECT kind || ' ' || (brief ->> 'name') AS line FROM records ORDER BY 1`)
        .map(({ line }) => line);

beforeEach(async () => {
    phone = await newPhone();
});

test('a file is shown before anything is added, and the user can swap route and track', async () => {
    const { rows } = await open(
        gpxText(wpt({ ...line[0], name: 'Cairn' }), trk('Course', course), trk('Gable', walk)),
    );
    expect(rows).toMatchObject([
        { name: 'Course', choice: 'route', notes: [expect.stringContaining('made up')] },
        { name: 'Gable', choice: 'track' },
        { name: '1 waypoint', choice: 'waypoint' },
    ]);
    expect(saved()).toEqual([]);
    await add('track', 'route', null);
    expect([saved(), phone.openFileCount]).toEqual([['route Gable', 'track Course'], 0]);
});

test('the report says whatever is left out', async () => {
    const fixes = walk
        .with(9, { ...walk[9], lat: 0, lon: 0 })
        .with(20, { ...walk[20], ele: -32768, xml: '<extensions><g:hr>90</g:hr></extensions>' });
    const gpx = gpxText(
        wpt({ ...line[0], name: 'Inn', xml: '<desc>Shut</desc>' }),
        wpt(line[5]),
        rte('Plan', line),
        rte('Dot', [line[0]]),
        trk(null, line),
        trk('Gable', fixes, fixes.slice(100)),
    );
    const zip = zipSync({
        'a.gpx.gz': gzipSync(Buffer.from(gpx)),
        'b.fit': Buffer.from('-'),
        'c.fit': Buffer.from('-'),
    });
    expect((await open(zip, 'all.zip')).report).toEqual([
        expect.stringMatching(/^b.fit and 1 more file. This is a FIT file/),
        '1 point with a position that cannot be right.',
        '1 height or time that cannot be right.',
        '200 points that the file repeats.',
        '1 unnamed waypoint that a planner left along the route.',
        'The second copy of 1 route.',
        '1 line with fewer than two points.',
        'Descriptions and comments.',
        'Waypoints’ heights and times.',
        'Heart rate and other sensors’ readings.',
    ]);
});

test('importing twice adds nothing, even after a rename, unless the user insists', async () => {
    const gpx = gpxText(
        wpt({ ...line[0], name: 'Cairn' }),
        rte(
            'Long',
            wander(5000, 0).map(({ t, ...point }) => point),
        ),
        trk('Gable', walk),
    );
    expect((await open(gpx)).rows[0].notes).toEqual([
        'It was simplified from 5,000 points to 2,000.',
    ]);
    await add();
    await phone.app.library.rename((await phone.app.library.newest('route'))[0].id, 'Round');
    expect((await open(gpx)).rows.map(({ duplicate }) => duplicate)).toEqual([
        'You already have this route, as “Round”',
        'You already have this track',
        'You already have this waypoint',
    ]);
    await add();
    expect(saved()).toEqual(['route Round', 'track Gable', 'waypoint Cairn']);
    await open(gpx).then(() => add('route'));
    expect(saved()).toContain('route Long');
});

test("the same path on another day, or a companion's recording, is no duplicate", async () => {
    await open(gpxText(trk('Gable', walk))).then(() => add());
    const nextWeek = walk.map((fix) => ({ ...fix, t: fix.t + 7 * 86_400_000 }));
    const { rows } = await open(gpxText(trk('Gable', nextWeek), trk('Gable', walk.slice(20))));
    expect(rows.map(({ choice }) => choice)).toEqual(['track', 'track']);
});

test('a walk is known under another name in the same import, and after it has been trimmed', async () => {
    const gpx = gpxText(trk('walk', walk), trk('walk (1)', walk));
    await open(gpx).then(() => add());
    await phone.app.library.trim((await phone.app.library.newest('track'))[0], 100, 200);
    await open(gpx).then(() => add());
    expect(saved()).toEqual(['track walk']);
});

test('one refused file among several stops no other', async () => {
    const files = [];
    for (const [name, bytes] of [
        ['a.kmz', zipSync({ 'doc.kml': Buffer.from('-') })],
        ['b.gpx', gpxText(rte('B', line))],
    ]) {
        writeFileSync((phone.picked = `${scratch()}/${name}`), bytes);
        files.push(await phone.app.device.pickFile());
    }
    await phone.app.gpxImporter.open(files);
    expect(phone.state.import).toMatchObject({
        rows: [{ name: 'B' }],
        report: [expect.stringMatching(/^a.kmz. This is a KMZ/)],
    });
});

test('an exported track is known again, whatever is in its name', async () => {
    const [id] = await phone.app.library.add([newTrack('Tom & Jerry’s <ridge>/2', 2500)]);
    await exportGpx(phone.app, (await phone.app.library.open(id)).item);
    expect(phone.shared.fileName).toMatch(/^[^/<>]+\.gpx$/);
    expect((await open(phone.shared.bytes)).rows).toMatchObject([
        { name: 'Tom & Jerry’s <ridge>/2', duplicate: 'You already have this track' },
    ]);
});

test('a file that is cut short, or over 50 MB, adds nothing', async () => {
    const whole = writeGpx({
        waypoints: [{ name: 'Whole', lat: 54, lon: -3 }],
        tracks: [newTrack('Cut', 50).record],
    });
    expect(await open(whole.slice(0, -300))).toMatchObject({
        rows: [],
        failure: expect.stringContaining('cut short'),
    });
    truncateSync(phone.picked, 50_000_001);
    expect((await open(null)).failure).toContain('over 50 MB');
    await add();
    expect([saved(), phone.openFileCount]).toEqual([[], 0]);
});

test('leaving while a file is read stops it, and closes the file', async () => {
    const reading = open(gpxText(trk('Long', wander(40_000, 0))));
    await phone.until(() => phone.state.import.phase !== 'closed');
    await phone.app.gpxImporter.close();
    await reading;
    expect([phone.state.import.phase, phone.state.import.rows, phone.openFileCount]).toEqual([
        'closed',
        [],
        0,
    ]);
});

test('after a failure, adding carries on from the file that failed', async () => {
    await open(
        zipSync({
            'a.gpx': Buffer.from(gpxText(rte('A', line))),
            'b.gpx': Buffer.from(gpxText(trk('B', walk))),
        }),
    );
    const { library } = phone.app;
    const realAdd = library.add.bind(library);
    jest.spyOn(library, 'add')
        .mockImplementationOnce(realAdd)
        .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(phone.app.gpxImporter.add()).rejects.toThrow('ENOSPC');
    await add();
    expect(saved()).toEqual(['route A', 'track B']);
});

test('an archive too large to keep in memory is read again to be added', async () => {
    const padded = (name) => [
        Buffer.from(gpxText(rte(name, line)).padEnd(26_000_000)),
        { level: 0 },
    ];
    await open(zipSync({ 'a.gpx': padded('A'), 'b.gpx': padded('B') })).then(() => add());
    expect(saved()).toEqual(['route A', 'route B']);
});

test('waypoints can be exported by themselves', async () => {
    await phone.app.library.add([newWaypoint('Cairn'), newRoute('Corridor')]);
    await exportWaypoints(phone.app);
    expect(readGpx(phone.shared.bytes)).toMatchObject({
        waypoints: [newWaypoint('Cairn').record],
        routes: [],
    });
});

test("a guest's export of everything restores it all on a new phone, less what is damaged", async () => {
    const stops = [0, 7, 299].map((index) => ({
        index,
        lat: line[index].lat,
        lon: line[index].lon,
        leg: 'walk',
        name: `Stop ${index}`,
    }));
    const route = {
        kind: 'route',
        record: { ...newRoute('corridor', line).record, stops, ascent_m: 985 },
    };
    const items = [newRoute('Corridor'), route, newTrack('Gable', 2500), newWaypoint('Cairn')];
    await phone.app.library.add([...items, newTrack('Broken', 5)]);
    await phone.app.database.run(`UPDATE record_lines SET json = '' WHERE key = 5`);
    expect(await exportEverything(phone.app)).toBe(1);
    const { bytes } = phone.shared;
    expect(Object.keys(unzipSync(bytes)).map((path) => path.toLowerCase())).toEqual([
        'waypoints.gpx',
        'routes/corridor.gpx',
        'routes/corridor 2.gpx',
        'tracks/2027-01-04 gable.gpx',
    ]);

    phone = await newPhone();
    expect((await open(bytes, 'Hachure.zip')).report).toEqual([]);
    await add();
    for (const { kind, record } of items) {
        const { id } = (await phone.app.library.newest(kind)).find(
            ({ name }) => name === record.name,
        );
        const segments = record.segments?.map((fixes) =>
            fixes.map(({ acc_m, speed_ms, ...fix }) => fix),
        );
        expect((await phone.app.library.open(id)).item.record).toMatchObject({
            ...record,
            ...(segments && { segments }),
        });
    }
});

test('a track with a time in the year 0, and named route points, sync through the real server', async () => {
    phone = await (await world.phone()).start();
    const credentials = await phone.signUp();
    const fixes = walk.with(0, { ...walk[0], t: Date.parse('0000-01-01T00:00Z') });
    await open(
        gpxText(rte('Plan', line.with(4, { ...line[4], name: 'Stile' })), trk('Gable', fixes)),
    ).then(() => add());
    await phone.app.routeSync.run('asked');

    const other = await (await world.phone()).start();
    await other.app.session.begin(await other.api.signIn(credentials));
    await other.app.routeSync.run('asked');
    expect(await other.app.library.newest('track')).toMatchObject([
        { started_at: '2027-01-04T09:00:01.000Z' },
    ]);
    expect((await other.app.library.newest('route'))[0].stops[1]).toMatchObject({
        index: 4,
        name: 'Stile',
    });
});

describeWithData('files from real programs', () => {
    test('all import, and each is known the second time', async () => {
        const files = readdirSync(dataPath('reference/gpx')).filter((name) =>
            name.endsWith('.gpx'),
        );
        expect(files.length).toBeGreaterThan(10);
        for (const name of files) {
            const bytes = readFileSync(dataPath('reference/gpx', name));
            expect((await open(bytes, name)).rows[0].choice).not.toBeNull();
            await add();
            expect((await open(bytes, name)).rows.filter(({ choice }) => choice)).toEqual([]);
        }
    });

    test.each(['walk.gpx.gz', 'walk.zip'])('%s is the walk', async (name) => {
        expect(
            (await open(readFileSync(dataPath('reference/imports', name)), name)).rows,
        ).toMatchObject([
            { choice: 'track', figures: { distance_m: expect.closeTo(667, 0), ascent_m: 80 } },
        ]);
    });
});
