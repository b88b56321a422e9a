import { statisticsPeriod } from '@hachure/core';
import { fakePhones } from '../../../../test/support/fakePhones';
import { newRoute, newTrack } from '../../../../test/support/walks';

const { newPhone } = fakePhones();
let phone;

beforeEach(async () => {
    phone = await newPhone();
});

test('a long track with gaps is stored as plain JSON, and read back whole', async () => {
    const track = newTrack('Long', 9000);
    const [fixes] = track.record.segments;
    const segments = [fixes.slice(0, 1), [], fixes.slice(1, 3001), fixes.slice(3001)];
    const [id] = await phone.app.library.add([{ ...track, record: { ...track.record, segments } }]);
    expect(phone.query('SELECT json FROM record_lines')).toEqual([
        { json: JSON.stringify(segments) },
    ]);
    expect((await phone.app.library.open(id)).item.record.segments).toEqual(segments);
});

test("trimming changes a track's points, figures and date, and leaves it to be synced", async () => {
    const { library, routeSync } = phone.app;
    const track = newTrack('Gable', 601);
    await phone.signUp();
    const [id] = await library.add([track]);
    await routeSync.run('asked');
    const seen = await library.summary(id);
    phone.clock.offsetMs += 1000;
    await library.trim(seen, 60, 360);
    await expect(library.trim(seen, 60, 360)).rejects.toThrow('changed');
    expect(await library.open(id)).toMatchObject({
        summary: {
            name: 'Gable',
            sync_state: 'pending',
            started_at: '2027-01-04T09:01:00.000Z',
            moving_s: 300,
            distance_m: expect.closeTo(388, -1),
        },
        item: { record: { segments: [track.record.segments[0].slice(60, 361)] } },
    });
});

test("a new route's origin is the device's, and an edit elsewhere keeps it", async () => {
    const { library, device } = phone.app;
    const [fromPhone] = await library.add([newRoute('Corridor')]);
    device.desktop = {};
    const [fromDesktop] = await library.add([newRoute('Sty Head')]);
    await library.rename(fromPhone, 'Corridor Route');
    expect([await library.summary(fromPhone), await library.summary(fromDesktop)]).toMatchObject([
        { origin: 'phone' },
        { origin: 'desktop' },
    ]);
});

test('running out of memory while reading points is not called damage', async () => {
    const [id] = await phone.app.library.add([newTrack('Gable', 5)]);
    const { parse } = JSON;
    const spy = jest.spyOn(JSON, 'parse').mockImplementation((text) => {
        if (text.startsWith('[{"t"')) throw new RangeError('Out of memory');
        return parse(text);
    });
    await expect(phone.app.library.open(id).finally(() => spy.mockRestore())).rejects.toThrow(
        'Out of memory',
    );
});

test.each([
    ['', 'newest', ['100%', 'day 9', 'Day 10']],
    ['', 'oldest', ['Crête de l’Aigle', 'Day 10', 'day 9']],
    ['', 'name', ['100%', 'Crête de l’Aigle', 'day 9']],
    ['', 'longest', ['Day 10', '100%', 'Crête de l’Aigle']],
    ['DAY ', 'shortest', ['day 9', 'Day 10']],
    ["l'aigle crete", 'newest', ['Crête de l’Aigle']],
    ['100%', 'newest', ['100%']],
])('a list searched for %j, %s first, gives its first page', async (search, order, names) => {
    const pointsByName = { 'Crête de l’Aigle': 20, 'Day 10': 40, 'day 9': 10, '100%': 30 };
    await phone.app.library.add(
        Object.entries(pointsByName).map((track, day) => newTrack(...track, day * 86_400_000)),
    );
    const found = await phone.app.recordLists.page({ kind: 'track', search, order, count: 3 });
    expect(found.map(({ name }) => name)).toEqual(names);
});

test('statistics put each track on its local day, across the new year, and leave out the deleted', async () => {
    const starts = [
        new Date(2026, 11, 27, 23, 59),
        new Date(2026, 11, 28, 0, 0),
        new Date(2027, 0, 3, 23, 59),
        new Date(2027, 0, 1, 12),
    ];
    const ids = await phone.app.library.add(starts.map((start) => newTrack('Walk', 101, +start)));
    await phone.app.library.remove(ids[3]);
    const now = new Date(2027, 0, 7);
    const week = await phone.app.library.statistics(statisticsPeriod('week', 1, now));
    expect(week.bars.map(({ tracks }) => tracks)).toEqual([1, 0, 0, 0, 0, 0, 1]);
    expect(week.totals).toMatchObject({
        tracks: 2,
        moving_s: 200,
        distance_m: expect.closeTo(258, -1),
    });
    expect(
        (await phone.app.library.statistics(statisticsPeriod('year', 0, now))).totals.tracks,
    ).toBe(1);
});
