import { readGpx, statisticsPeriod, writeGpx } from '@hachure/core';
import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { fakePhones } from '../../../../test/support/fakePhones';
import { dataPath, describeWithData } from '../../../../test/support/sharedData';
import { newTrack, wander } from '../../../../test/support/walks';
import { exportGpx } from './exportGpx';
import { importGpx } from './gpxFiles';

const { newPhone, scratch } = fakePhones();
let phone;

function pick(text: string) {
    writeFileSync((phone.picked = `${scratch()}/walk.gpx`), text);
}

beforeEach(async () => {
    phone = await newPhone();
});

test('an exported track imports as the same track, whatever is in its name', async () => {
    const track = newTrack('Tom & Jerry’s <ridge>/2', 50);
    const [id] = await phone.app.library.add([track]);
    await exportGpx(phone.app, (await phone.app.library.open(id)).item);
    const [fileName, xml] = phone.handedOver;
    expect(fileName).toMatch(/^[^/<>]+\.gpx$/);
    expect(readGpx(Buffer.from(xml)).tracks[0].segments[0]).toHaveLength(50);
    pick(xml);
    expect((await importGpx(phone.app)).report).toBe('Added the track “Tom & Jerry’s <ridge>/2”.');
    const { segments, max_speed_ms, ...figures } = track.record;
    expect(await phone.app.library.newest('track')).toMatchObject([figures, figures]);
});

test('a route past 2,000 points is simplified, and the report says so', async () => {
    pick(writeGpx({ routes: [{ name: 'Long', points: wander(5000, 0) }] }));
    expect((await importGpx(phone.app)).report).toContain('simplified from 5,000 points to 2,000');
});

test('a file that is cut short, or over 50 MB, adds nothing', async () => {
    pick(
        writeGpx({
            waypoints: [{ name: 'Whole', lat: 54, lon: -3 }],
            tracks: [newTrack('Cut', 50).record],
        }).slice(0, -300),
    );
    await expect(importGpx(phone.app)).rejects.toThrow('cut short');
    truncateSync(phone.picked, 50_000_001);
    await expect(importGpx(phone.app)).rejects.toThrow('over 50 MB');
    expect([phone.query('SELECT * FROM records'), phone.openFileCount]).toEqual([[], 0]);
});

describeWithData('files from real programs', () => {
    test('all import, and a walk that is written three times becomes one route', async () => {
        const reports = {};
        for (const name of readdirSync(dataPath('reference/gpx')).filter((each) =>
            each.endsWith('.gpx'),
        )) {
            phone.picked = dataPath(`reference/gpx/${name}`);
            reports[name] = (await importGpx(phone.app)).report;
        }
        expect(Object.keys(reports)).toHaveLength(13);
        expect(reports['osmaps-derwentwater.gpx']).toMatch(
            /^Added the route “[^”]+”\. The file gave the same walk more than once/,
        );
    });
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
