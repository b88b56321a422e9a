import { bboxOf, parseReference } from '@hachure/core';
import { expect } from '@playwright/test';
import { bigCatalogue } from '../support/bigCatalogue';
import { newRoute } from '../support/walks';
import { capture } from './support/capture';
import { SCAFELL, test, WASDALE } from './support/fixtures';

const LAKES = 'gb.25k.lakes';
const installedIds = async (phone) =>
    Object.values((await phone.state()).installs.maps)
        .filter(({ state }) => state === 'installed')
        .map(({ product_id }) => product_id)
        .sort();

test('a collection is downloaded for a route, then by sheet, then whole, and deleted as one', async ({
    phone,
    signedIn,
}) => {
    test.slow();
    await signedIn(LAKES);
    const points = ['NY 187 088', 'NY 215 072'].map((text) => ({
        ...parseReference(text),
        ele: null,
    }));
    await phone.add(newRoute('Scafell Pike from Wasdale', points));
    await phone.visit('My Maps', 'Bought');
    const row = phone.group('Lake District');

    await test.step('one space check covers it all', async () => {
        await phone.set({ freeBytes: 220_000_000 });
        await phone.tap('Download');
        await capture(phone, 'collection-ways');
        await phone.tap(/^Download all/);
        await expect(phone.page.getByRole('alertdialog')).toContainText(/4\d.MB for these maps/);
        await phone.tap('OK');
        await phone.set({ freeBytes: 38e9 });
    });

    await test.step('a route needs two of its sheets', async () => {
        await row.click();
        await capture(phone, 'collection-owned');
        await phone.tap('For a route');
        await capture(phone, 'collection-routes');
        await phone.tap(/^Scafell Pike from Wasdale/);
        await expect(phone.text(/^2 sheets/)).toBeVisible();
        await capture(phone, 'collection-for-a-route');
        await phone.tap('Download');
        await expect.poll(() => installedIds(phone)).toEqual([WASDALE, SCAFELL]);
        await expect(phone.group('Get this map')).toContainText('2 of 4 installed');
    });

    await test.step('one more is tapped on the map', async () => {
        await phone.tap('Choose sheets');
        await phone.mapDrawn();
        await phone.text('Borrowdale').click();
        await expect(phone.text(/^1 sheet/)).toBeVisible();
        await capture(phone, 'collection-choose');
        await phone.tap('Download');
        await expect(phone.group('Get this map')).toContainText('3 of 4 installed');
    });

    await test.step('the rest has one bar, which a pause and a restart leave where it was', async () => {
        await phone.set({ linkBytesPerS: 300_000 });
        await phone.tap(/^Download the rest/);
        await phone.tap('Back');
        await expect(row).toContainText('Keep Hachure open');
        await expect(row.getByRole('progressbar')).toHaveCount(1);
        await phone.tap('List its sheets');
        await capture(phone, 'collection-downloading');
        await row.getByRole('button', { name: 'Pause', exact: true }).click();
        await expect(row).toContainText('Paused');
        const figures = await row.getByText(/sheet.4.of.4/).textContent();
        await phone.relaunch();
        await phone.visit('My Maps', 'Bought');
        await expect(row).toContainText(figures);
        await phone.set({ linkBytesPerS: 0 });
        await phone.tap('Resume');
        await expect(row).toContainText('Installed');
    });

    await phone.tap('More');
    await phone.tap('Delete from this device');
    await phone.tap('Delete');
    await expect(row).toContainText('Not installed');
    expect(await phone.page.evaluate(`hachure.services.device.files.list('shared')`)).toEqual([]);
});

test('3,000 owned sheets are one row, which can be listed, searched, picked from and queued', async ({
    phone,
    signedIn,
}) => {
    test.slow();
    const sheets = bigCatalogue(3000).map((sheet) => ({ ...sheet, size_bytes: 10e6 }));
    const [west, south, east, north] = bboxOf(sheets.flatMap(({ outline }) => outline));
    const france = {
        ...sheets[0],
        id: 'fr.25k.all',
        name: 'France',
        sheet_ids: sheets.map(({ id }) => id),
        bbox: [west, south, east, north],
        outlines: [
            [
                [west, south],
                [east, south],
                [east, north],
                [west, north],
            ],
        ],
        size_bytes: 30e9,
    };
    await signedIn();
    await phone.page.route('**/maps/entitlements', async (route) => {
        const json = {
            entitlements: sheets.map((product) => ({ product })),
            collections: [{ product: france }],
        };
        await route.fulfill({ response: await route.fetch(), status: 200, json });
    });
    await phone.set({ connection: 'mobile' });
    await phone.visit('My Maps', 'Bought');
    const row = phone.group('France');
    await expect(row).toContainText('3,000 sheets');

    await phone.tap('Download');
    await phone.tap('Choose sheets');
    await expect(phone.text('Tap an area to see its sheets')).toBeVisible();
    for (const shown of ['Tap the sheets that you want', /^1 sheet/]) {
        await phone.mapDrawn();
        await phone.map.click({ position: { x: 190, y: 320 } });
        await expect(phone.text(shown)).toBeVisible();
    }
    await capture(phone, 'collection-country');
    await phone.tap('Back');

    await phone.tap('Download');
    await phone.tap(/^Download all/);
    await expect(row).toContainText('Waiting for Wi-Fi');
    await phone.tap('List its sheets');
    await capture(phone, 'collection-country-queued');
    expect(await phone.group(/^Forêt/).count()).toBeLessThan(30);
    await phone.field('Search your maps').fill('foret 2999');
    await expect(phone.group(/^Forêt/)).toHaveText([/Forêt 2999.*Waiting for Wi-Fi/]);
    await phone.tap('Clear search');
    await row.getByRole('button', { name: 'More' }).click();
    await phone.tap('Cancel');
    await expect(row).toContainText('Not installed', { timeout: 120_000 });
});
