import { expect } from '@playwright/test';
import { newRoute } from '../../support/walks';
import { capture } from '../support/capture';
import { CENTRAL_FELLS, install, SCAFELL, test, WASDALE } from '../support/fixtures';

test('screens: setbacks with maps', async ({ phone, backend, signedIn }) => {
    await signedIn(WASDALE, SCAFELL, CENTRAL_FELLS);
    await install(phone, 'Wasdale');
    await backend.control.post('/editions').send({ product_id: WASDALE });
    await phone.page.route(`**/${CENTRAL_FELLS}/manifest`, (route) =>
        route.fulfill({ json: { format: 2 } }),
    );
    await phone.group('Central Fells').getByLabel('Download').click();
    await phone.visit('Map');
    await expect(phone.button(/Download failed/)).toBeVisible();
    await phone.centreOn(46.5, 11.3, 13);
    await capture(phone, 'map-abroad-download-failed');

    await phone.set({ connection: 'mobile' });
    await phone.visit('My Maps');
    await phone.tap('Download');
    await expect(phone.button('Update')).toBeVisible();
    await capture(phone, 'my-maps-setbacks');
    await phone.toggle('Download on Wi-Fi only');
    await phone.tap('Update');
    await capture(phone, 'mobile-data-warning');
    await phone.tap('Not now');
    await phone.pickFile('Import from file', {
        name: 'photo.jpg',
        buffer: Buffer.from('not a map'),
    });
    await expect(phone.text(/not a map package/)).toBeVisible();
    await capture(phone, 'import-refused');
    await phone.tap('OK');

    await phone.visit('My Maps', 'Shop');
    await phone.tap('Show as a list');
    await phone.group('Chamonix').click();
    await phone.set({ vendorAnswer: 'awaiting_approval' });
    await phone.tap('Buy for €2.49');
    await expect(phone.button('Check again')).toBeVisible();
    await capture(phone, 'product-awaiting-approval');
    await phone.tap('Back');
    await phone.page.evaluate('hachure.services.device.billing.connected = false');
    await phone.group('Chamonix').click();
    await expect(phone.text(/no store connected/)).toBeVisible();
    await capture(phone, 'product-no-store');
});

test('screens: setbacks on the hill', async ({ phone, backend }) => {
    await phone.page.clock.install();
    await (await phone.open({ location: 'refused', connection: 'offline' })).tap('Locate me');
    await capture(phone, 'location-refused');
    await phone.tap('Not now');
    await phone.visit('Compass & GPS');
    await capture(phone, 'compass-refused');
    await phone.set({ location: 'granted', compass: 'poor' });
    await expect(phone.text('Altitude')).toBeVisible();
    await capture(phone, 'compass-poor');
    await phone.visit('Find Place');
    await phone.field('Place, postcode or grid reference').fill('Honister');
    await expect(phone.text('Needs a connection')).toBeVisible();
    await capture(phone, 'find-offline');

    await phone.visit('Routes & Tracks', 'Tracks');
    await capture(phone, 'tracks-empty');
    await phone.tap('Record');
    await expect.poll(async () => (await phone.state()).recording.current?.segment).toBe(1);
    await phone.set({ hasSignal: false });
    await phone.page.clock.fastForward('24:00:01');
    await expect(phone.text('Recording stopped after 24 hours')).toBeVisible();
    await capture(phone, 'recording-capped');
    await phone.tap('OK');
    await phone.tap('Show me my own reference');
    await capture(phone, 'own-position-stale');
    await phone.tap('Close');

    await phone.add(newRoute('As a guest'));
    await phone.set({ connection: 'wifi' });
    await phone.signIn(await backend.signUp());
    await expect(phone.text(/^This device has 1 route and 1 track/)).toBeVisible();
    await capture(phone, 'attach-guest-data');
    await phone.set({ connection: 'offline' });
    await phone.tap('Keep apart');
    await expect(phone.button('Attach 1 route and 1 track')).toBeVisible();
    await capture(phone, 'account-sync-failed');
});
