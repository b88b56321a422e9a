import { expect } from '@playwright/test';
import { ISLAND_SHEET, islandPackage, islandPosition } from '../../dev/server/madeUpIsland';
import { capture } from './support/capture';
import { install, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const SEARCH = 'Place, postcode or grid reference';

/** Presses the search key at once, before any result can have come. */
async function submit(phone: Phone, text: string) {
    await phone.tap('Find');
    await phone.field(SEARCH).fill(text);
    await phone.field(SEARCH).press('Enter');
}

const expectCamera = (phone: Phone, lat: number, zoom: number) =>
    expect
        .poll(async () => (await phone.state()).map.camera)
        .toMatchObject({ centre: { lat: expect.closeTo(lat, 1) }, zoom: expect.closeTo(zoom) });

test('offline, Find stops at a zoom that suits the map, and the basic map says its limit once', async ({
    phone,
    backend,
    signedIn,
}) => {
    await backend.publish(await islandPackage());
    await signedIn(ISLAND_SHEET.id);
    await install(phone, ISLAND_SHEET.name);
    await phone.set({ connection: 'offline' });

    await submit(phone, 'fictionpike');
    await expectCamera(phone, islandPosition('summit').lat, 14);
    await phone.map.click({ button: 'right', position: { x: 250, y: 380 } });
    await expect(phone.text(/^Height \d+\sm · \d+\sm E\w* of Fiction Pike$/)).toBeVisible();
    await capture(phone, 'point-surroundings');
    await phone.tap('Close');

    await submit(phone, 'Aviemore');
    await expectCamera(phone, 57.19, 10.7);
    await capture(phone, 'basic-map');

    await phone.tap('Find');
    await phone.field(SEARCH).fill('sca');
    await expect(phone.group('Scafell Pike')).toContainText(/Summit · 978\sm.*km from/);
    await capture(phone, 'find-offline-names');
    await phone.group('Scafell Pike').click();
    await expectCamera(phone, 54.45, 10.7);
    const limit = phone.text('Too coarse to walk by');
    await phone.centreOn(54.454, -3.211, 12.5);
    await expect(limit).toBeVisible();
    await expect(phone.button(/^See /)).toBeVisible();
    await capture(phone, 'basic-map-limit');
    for (const zoom of [10, 18]) await phone.centreOn(54.454, -3.211, zoom);
    await expect(limit).toBeHidden();
    await expect(phone.map).toHaveAttribute('data-layers', /basic\.atlas\.ground/);
});

test('the search key waits for the server, and never jumps to what is uncertain', async ({
    phone,
    backend,
}) => {
    const place = { source: 'test', county: null, weight: 2 };
    await backend.operator.gazetteer.load([
        { ...place, key: 'se10', name: 'SE10', kind: 'postcode_district', lat: 51.48, lon: 0 },
        {
            ...place,
            key: 'garsdale head',
            name: 'Garsdale Head',
            kind: 'village',
            lat: 54.32,
            lon: -2.33,
        },
    ]);
    await (await phone.open()).tap('Locate me');
    await expectCamera(phone, 54.46, 10.7);
    await submit(phone, 'SE10');
    await expectCamera(phone, 51.48, 10.7);

    await submit(phone, 'Barsdale Head');
    await expect(phone.text(/^No exact match/)).toBeVisible();
    await expect(phone.group('Garsdale Head')).toContainText('A guess');
    await capture(phone, 'find-guess');

    await submit(phone, 'From NY 215 072 to NY 342 151');
    await expect(phone.group(/^NY (215 072|342 151)$/)).toHaveCount(2);
    await capture(phone, 'find-ambiguous');

    await backend.sql('ALTER TABLE places RENAME TO lost_places');
    await submit(phone, 'Garsdale');
    await expect(phone.text('Search is not working')).toBeVisible();

    await phone.set({ connection: 'offline' });
    await submit(phone, 'NG14');
    await expect(phone.text(/^Needs a connection/)).toBeVisible();
    await capture(phone, 'find-postcode-offline');
    await expectCamera(phone, 51.48, 10.7);
});

test('a name with its county never leads to a nearer namesake', async ({ phone, backend }) => {
    const newport = { source: 'test', key: 'newport', name: 'Newport', kind: 'town', weight: 2 };
    await backend.operator.gazetteer.load([
        { ...newport, county: 'Isle of Wight', lat: 50.7, lon: -1.29 },
    ]);
    await (await phone.open()).basicMapUnpacked();
    await submit(phone, 'Newport, Isle of Wight, England');
    await expectCamera(phone, 50.7, 10.7);

    await phone.set({ connection: 'offline' });
    await submit(phone, 'Newport, Shropshire');
    await expect(phone.group('Newport').nth(1)).toBeVisible();
    await expect(phone.field(SEARCH)).toBeVisible();
});
