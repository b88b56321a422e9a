import { parseReference } from '@hachure/core';
import { expect } from '@playwright/test';
import { bigCatalogue } from '../support/bigCatalogue';
import { capture } from './support/capture';
import { SCAFELL, test, WASDALE } from './support/fixtures';
import { seeThroughPixels, shareOfMap, stripToSheets } from './support/pixels';

const ON_THE_JOIN = parseReference('NY 20000 07500');
const ON_THE_OUTER_EDGE = parseReference('NY 20000 10000');
const isSea = ([red, , blue]) => blue > red + 20;

async function openProduct(phone, name: string) {
    await phone.visit('My Maps', 'Shop');
    await expect(phone.button(/^Show as a/)).toBeVisible();
    if (await phone.button('Show as a list').isVisible()) await phone.tap('Show as a list');
    await phone.group(name).click();
}

test('a guest buys two neighbouring sheets, which merge with the basic map and work offline', async ({
    phone,
    backend,
}) => {
    await test.step('with the API unreachable, the basic map and the readout work', async () => {
        await backend.stopApi();
        await phone.open({ linkBytesPerS: 4_000_000 });
        await expect.poll(() => shareOfMap(phone, isSea)).toBeGreaterThan(0.2);
        expect(await shareOfMap(phone, isSea)).toBeLessThan(0.8);
        await phone.centreOn(54.45, -3.21, 9);
        await expect(phone.readout).toHaveAccessibleName('NY 21640 06741');
        await phone.tap('Browse walking maps');
        await expect(phone.text('Needs a connection')).toBeVisible();
    });

    await test.step('online, they pick a sheet, and the purchase carries on once they sign up', async () => {
        await backend.startApi();
        await phone.tap('Try again');
        await openProduct(phone, 'Scafell and Langdale');
        await phone.tap('Buy for £1.99');
        await phone.tap('New here? Create an account');
        await phone.field('E-mail').fill(' Walker@Example.com ');
        await phone.field('Password').fill('over the hills');
        await phone.tap('Create account');
        await expect(
            phone.page.getByRole('heading', { name: 'Scafell and Langdale' }),
        ).toBeVisible();
        await expect(phone.text(/MB of .*left$/)).toBeVisible();
        await expect(phone.text('Installed')).toBeVisible();
    });

    await test.step('Show on map draws it inside the basic map, and its neighbour joins it', async () => {
        await phone.tap('Show on map');
        await expect.poll(() => phone.layers()).toBe(`backdrop basic.atlas.ground ${SCAFELL}`);
        await openProduct(phone, 'Wasdale');
        await expect(phone.text('Joins Scafell and Langdale')).toBeVisible();
        await phone.tap('Buy for £1.99');
        await expect(phone.text('Installed')).toBeVisible();
        await phone.tap('Show on map');
        await phone.centreOn(54.45, -3.21, 5);
    });

    await test.step('with the API stopped and the app reopened, both draw with no seam, to zoom 18', async () => {
        await backend.stopApi();
        await phone.relaunch();
        await stripToSheets(phone);
        for (const zoom of [12.6, 13, 13.37, 14, 14.9, 15, 16.5, 18]) {
            await phone.centreOn(ON_THE_JOIN.lat - 0.01, ON_THE_JOIN.lon + 0.0003, zoom);
            await expect.poll(() => phone.layers()).toBe(`backdrop ${SCAFELL} ${WASDALE}`);
            expect(await seeThroughPixels(phone), `at zoom ${zoom}`).toBe(0);
        }
        // The same check does see a hole, where there is one.
        await phone.centreOn(ON_THE_OUTER_EDGE.lat, ON_THE_OUTER_EDGE.lon, 14);
        expect(await seeThroughPixels(phone)).toBeGreaterThan(10_000);
    });
});

test('the store’s own price is shown, and a forged receipt grants nothing', async ({
    phone,
    backend,
    signedIn,
}) => {
    const { calls } = await signedIn();
    const [header, , signature] = (await backend.appStore.sell(SCAFELL)).proof.split('.');
    const claims = (await backend.appStore.sell(WASDALE)).proof.split('.')[1];
    const json = { store: 'apple', product_id: WASDALE, proof: `${header}.${claims}.${signature}` };
    await phone.page.route('**/vendor/receipts', (route) => route.fulfill({ json }));
    const prices = { [WASDALE]: { amount: 400, currency: 'JPY', text: '¥400' } };
    await phone.page.route('**/vendor/prices', (route) => route.fulfill({ json: prices }));

    await openProduct(phone, 'Wasdale');
    await phone.tap('Buy for ¥400');
    await expect(phone.group('Get this map').getByRole('alert')).toContainText('did not issue');
    expect((await calls.get('/maps/entitlements')).body.entitlements).toEqual([]);
    expect((await calls.get(`/maps/${WASDALE}/download`)).status).toBe(403);
});

test('every answer from the store has its own state, and approval brings the map', async ({
    phone,
    signedIn,
}) => {
    await signedIn();
    await openProduct(phone, 'Wasdale');
    const answers = {
        cancelled: /^Purchase cancelled/,
        declined: /^Payment declined/,
        unavailable: /^The store is unavailable/,
        awaiting_approval: /^Awaiting approval/,
    };
    for (const [vendorAnswer, said] of Object.entries(answers)) {
        await phone.set({ vendorAnswer });
        await phone.tap('Buy for £1.99');
        await expect(phone.text(said)).toBeVisible();
    }
    await phone.set({ vendorAnswer: 'cancelled' });
    await phone.tap('Buy for £1.99');
    await expect(phone.button('Waiting for the store')).toBeVisible();
    await expect(phone.text(answers.awaiting_approval)).toBeVisible();
    await phone.tap('Back');
    await expect(phone.group('Wasdale')).toContainText('Awaiting approval');
    await phone.visit('My Maps', 'Bought');
    await expect(phone.group('Wasdale').first()).toContainText('Awaiting approval');
    await capture(phone, 'bought-awaiting-approval');

    await phone.page.evaluate(() => window.hachure.services.device.billing.approveAll());
    await phone.relaunch();
    await phone.visit('My Maps', 'Bought');
    await expect(phone.group('Wasdale')).toContainText('Installed');
});

test('the map offers the sheet for a place that only the basic map covers', async ({
    phone,
    signedIn,
}) => {
    await signedIn(SCAFELL);
    await phone.centreOn(54.44, -3.3, 13);
    await expect(phone.button(/Wasdale/)).toHaveText(['See Wasdale']);
    await phone.tap('Not now');
    await expect(phone.button(/^Buy Wasdale/)).toBeVisible();
    await phone.centreOn(54.45, -3.21, 13);
    await phone.tap(/^Download Scafell and Langdale/);
    await expect(phone.text('Scafell and Langdale is ready to use offline.')).toBeVisible();
    await expect(phone.button(/^(Buy|Download) /)).toBeHidden();
});

test('a shop of 8,000 sheets opens offline, nearest first, keeps its place, and is searched', async ({
    phone,
    backend,
}) => {
    const { products, ...rest } = (await backend.guest.get('/maps')).body;
    const far = bigCatalogue(8000);
    await phone.page.route('**/maps', (route) =>
        route.fulfill({ json: { ...rest, products: [...far, ...products] } }),
    );
    await phone.open();
    await phone.centreOn(54.44, -3.3, 11);
    await expect
        .poll(
            () =>
                phone.page.evaluate(
                    () => window.hachure.services.store.getState().shop.catalogueStatus,
                ),
            { timeout: 90_000 },
        )
        .toBe('fresh');
    await phone.set({ connection: 'offline' });
    await phone.relaunch();

    await phone.visit('My Maps', 'Shop');
    await expect(phone.text(/^Offline/)).toBeVisible();
    await phone.text('£1.99').first().click();
    await expect(phone.button('Buy for £1.99')).toBeVisible();
    await phone.tap('Show as a list');
    await expect(phone.group('Wasdale')).toBeInViewport();
    await phone.group('Wasdale').hover();
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.group('Wasdale')).toBeHidden();
    await phone.mapDrawn();
    const name = await phone
        .group(/^Forêt/)
        .evaluateAll(
            (rows) =>
                rows.find((row) => Math.abs(row.getBoundingClientRect().y - 500) < 100).ariaLabel,
        );
    const before = await phone.group(name).boundingBox();
    await phone.group(name).click();
    await expect(phone.text('Where it lies')).toBeVisible();
    expect(await phone.page.locator('[aria-label^=Forêt]').count()).toBeLessThan(30);
    await phone.tap('Back');
    await expect.poll(() => phone.group(name).boundingBox()).toEqual(before);

    await phone.field('Search maps').fill('foret 7777');
    await expect(phone.group(/^Forêt/)).toHaveText([/Forêt 7777/]);
    await phone.choose('Britain');
    await expect(phone.text('No maps match')).toBeVisible();
});
