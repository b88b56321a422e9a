import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { gpxText, trk, wpt } from '../../support/gpxText';
import { wander } from '../../support/walks';
import { capture } from '../support/capture';
import { test } from '../support/fixtures';

const PAUSE_MS = 30 * 60_000;
const fixes = wander(3600, Date.UTC(2026, 5, 13, 9));
const walk = fixes
    .map((fix, second) => (second < 1800 ? fix : { ...fix, t: fix.t + PAUSE_MS }))
    .with(900, { ...fixes[900], lat: 0, lon: 0 });
const course = wander(6000, 3)
    .filter((_, second) => second % 40 === 0)
    .map((fix, index) => ({ ...fix, t: fixes[0].t + index * 20 }));
const FILE = gpxText(
    wpt({ ...fixes[0], name: 'Car park', xml: '<desc>Pay and display</desc>' }),
    wpt({ ...fixes[2000], name: 'Last water' }),
    trk('Corridor Route', course),
    trk('Lingmell in the rain', walk),
);

function drop(phone, name: string, text: string) {
    return phone.page.evaluate(
        ([fileName, contents]) => {
            const dataTransfer = new DataTransfer();
            dataTransfer.items.add(new File([contents], fileName));
            window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
        },
        [name, text],
    );
}
const confirm = (phone, name: string) =>
    phone.page.getByRole('alertdialog').getByRole('button', { name }).click();

test('screens: a file is opened and added, its track trimmed, and everything moved to a new phone', async ({
    phone,
    secondPhone,
}) => {
    await drop(await phone.open(), 'walk.kml', '<kml/>');
    await expect(phone.text(/^This is a KML file/)).toBeVisible();
    await capture(phone, 'import-refused');
    await drop(phone, 'weekend.gpx', FILE);
    await expect(phone.text('1 point with a position that cannot be right.')).toBeVisible();
    await capture(phone, 'import');
    await phone.tap('Add 1 route, 1 track and 2 waypoints');
    await expect(phone.group('Corridor Route')).toContainText('Pending');

    await phone.visit('Routes & Tracks', 'Tracks');
    await phone.group('Lingmell in the rain').click();
    await expect(phone.text(/· 1.h with rests$/)).toBeVisible();
    await expect(phone.text(/^4\.6.km\/h on average/)).toBeVisible();
    await expect(phone.text(/^1 gap/)).toBeVisible();
    await capture(phone, 'track-gap');
    await phone.tap('Trim');
    const finish = await phone.page.getByRole('slider', { name: 'Finish' }).boundingBox();
    await phone.page.mouse.move(finish.x + finish.width - 10, finish.y + finish.height / 2);
    await phone.page.mouse.down();
    await phone.page.mouse.move(finish.x + finish.width * 0.4, finish.y, { steps: 5 });
    await phone.page.mouse.up();
    await phone.tap('Start later');
    await expect(phone.group(/^Moving time: 2\d.min/)).toBeVisible();
    await capture(phone, 'trim');
    await phone.tap('Keep this part');
    await confirm(phone, 'Trim');
    await expect(phone.text(/· 2\d.min with rests$/)).toBeVisible();
    await expect(phone.text(/^4\.\d.km\/h on average/)).toBeVisible();
    await expect(phone.text(/^1 gap/)).toBeHidden();

    await phone.tap('More');
    await phone.tap('Make a route');
    await phone.tap('Save');
    await expect(phone.button('Edit')).toBeVisible();
    await phone.visit('Routes & Tracks', 'Routes');
    await phone.field('Search routes').fill('ling');
    await expect(phone.group('Corridor Route')).toBeHidden();
    await capture(phone, 'routes-search');

    await phone.button('Export').first().click();
    const [download] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.tap('Export everything'),
    ]);
    const zip = { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
    await (await secondPhone.open()).tap('Routes');
    await secondPhone.pickFile('Import GPX', zip);
    await secondPhone.tap('Add 2 routes, 1 track and 2 waypoints');
    await secondPhone.pickFile('Import GPX', zip);
    await expect(secondPhone.text('You already have these waypoints')).toBeVisible();
    await capture(secondPhone, 'import-again');
    await secondPhone.tap('Done');

    await secondPhone.page.evaluate(() =>
        window.hachure.services.database.run(`UPDATE record_lines SET json = '['`),
    );
    await secondPhone.group('Corridor Route').click();
    await expect(secondPhone.text('This route is damaged')).toBeVisible();
    await capture(secondPhone, 'route-damaged');
    await secondPhone.tap('Delete');
    await confirm(secondPhone, 'Delete');
    await expect(secondPhone.group('Lingmell in the rain')).toBeVisible();
    await expect(secondPhone.group('Corridor Route')).toBeHidden();
});
