import { expect } from '@playwright/test';
import { capture } from '../support/capture';
import { CENTRAL_FELLS, install, SCAFELL, test, WASDALE } from '../support/fixtures';

test('screens: a first visit to the shop', async ({ phone }) => {
    await phone.open({ connection: 'offline' });
    await expect(phone.map).toHaveAttribute('data-layers', /atlas/);
    await capture(phone, 'map-first-run');
    await phone.tap('Browse walking maps');
    await capture(phone, 'shop-offline');
    await phone.set({ connection: 'wifi' });
    await expect(phone.text('£1.99').first()).toBeVisible();
    await capture(phone, 'shop-map');
    await phone.tap('Show as a list');
    await capture(phone, 'shop-list');
    await phone.group('Wasdale').click();
    await capture(phone, 'product');
    await phone.text('Where it lies').evaluate((title) => title.scrollIntoView());
    await capture(phone, 'product-foot');
    await phone.tap('Buy for £1.99');
    await phone.tap('Sign in');
    await capture(phone, 'sign-in-errors');
    await phone.tap('New here? Create an account');
    await capture(phone, 'sign-up');
    await phone.visit('My Maps', 'Bought');
    await capture(phone, 'my-maps-empty');
    await phone.visit('Map');
    await phone.centreOn(54.42, -3.32, 12.4);
    await capture(phone, 'map-offer');
    await phone.tap('Menu');
    await capture(phone, 'menu');
});

test('screens: owning maps', async ({ phone, signedIn }) => {
    await signedIn(SCAFELL, CENTRAL_FELLS);
    await phone.visit('My Maps', 'Bought');
    await phone.set({ freeBytes: 150_000_000 });
    await phone.tap(/^Download all/);
    await capture(phone, 'not-enough-space');
    await phone.tap('OK');
    await phone.set({ freeBytes: 38_200_000_000 });
    await install(phone, 'Scafell and Langdale');
    await capture(phone, 'my-maps-notice');

    await phone.visit('My Maps', 'Shop');
    await phone.map.getByText('Wasdale', { exact: true }).click();
    await capture(phone, 'shop-selection');
    await phone.set({ vendorAnswer: 'declined', linkBytesPerS: 100_000 });
    await phone.tap('Buy for £1.99');
    await expect(phone.text(/^Payment declined/)).toBeVisible();
    await capture(phone, 'shop-declined');
    await phone.group('Wasdale').click();
    await phone.set({ vendorAnswer: 'paid' });
    await phone.tap('Buy for £1.99');
    await expect(phone.text(/left$/)).toBeVisible();
    await capture(phone, 'product-downloading');

    await phone.visit('My Maps', 'Bought');
    await phone.tap('Download');
    await capture(phone, 'my-maps');
    await phone.group('Scafell and Langdale').getByLabel('More').click();
    await capture(phone, 'my-maps-menu');
    await phone.tap('Show on map');
    await capture(phone, 'map-merged');
    await phone.set({ linkBytesPerS: 0 });
    await expect
        .poll(async () => (await phone.state()).installs.maps[CENTRAL_FELLS].state)
        .toBe('installed');
    await phone.centreOn(54.458, -3.228, 14.2);
    await expect.poll(() => phone.layers()).toContain(WASDALE);
    await capture(phone, 'map-join');
    await phone.tap('Layers');
    await capture(phone, 'layers');
    await phone.tap('Legend');
    await capture(phone, 'legend');
});
