import { expect } from '@playwright/test';
import { CENTRAL_FELLS, install, SAMPLES, SCAFELL, test, WASDALE } from './support/fixtures';
import { mapPixels } from './support/pixels';

const sheetFolders = (phone) =>
    phone.page.evaluate(async () =>
        (await window.hachure.services.device.files.list('maps')).filter(
            (name) => !name.startsWith('basic'),
        ),
    );

test('acceptance 9, not enough space', async ({ phone, signedIn }) => {
    await phone.page.route('**/maps/entitlements', async (route) => {
        const json = await (await route.fetch()).json();
        json.entitlements[0].product.size_bytes = 900_000_000;
        await route.fulfill({ json });
    });
    await signedIn(WASDALE);
    await phone.set({ freeBytes: 100_000_000 });
    await phone.visit('My Maps', 'Bought');
    await phone.tap('Download');
    await expect(phone.page.getByRole('alertdialog', { name: 'Not enough space' })).toContainText(
        '900 MB for this map + 200 MB to spare = 1.1 GB',
    );
    expect(await sheetFolders(phone)).toEqual([]);
});

test('acceptance 10, mobile data guard', async ({ phone, signedIn }) => {
    await signedIn(WASDALE);
    await phone.set({ connection: 'mobile' });
    await phone.visit('My Maps', 'Bought');
    await phone.tap('Download');
    await expect(phone.group('Wasdale')).toContainText('Waiting for Wi-Fi');
    expect((await phone.state()).installs.maps[WASDALE].state).toBe('queued');

    await phone.relaunch();
    await phone.tap(/^Wasdale\s*Waiting for Wi-Fi/);
    await phone.set({ connection: 'wifi' });
    await expect(phone.group('Wasdale')).toContainText('Installed');
});

test('acceptance 11, layer switch keeps view', async ({ phone, signedIn }) => {
    await signedIn(SCAFELL, CENTRAL_FELLS);
    await install(phone, 'Scafell and Langdale', 'Central Fells');
    await phone.visit('Map');
    await phone.centreOn(54.45, -3.21, 13.37);
    const { camera } = (await phone.state()).map;
    const before = await mapPixels(phone);

    await phone.tap('Layers');
    await phone.choose(/^Central Fells\s*1:50,000/);
    await expect.poll(() => phone.layers()).toMatch(new RegExp(`${SCAFELL} ${CENTRAL_FELLS}$`));
    expect((await mapPixels(phone)).join() === before.join()).toBe(false);
    expect((await phone.state()).map.camera).toEqual(camera);

    await phone.relaunch();
    await expect(phone.group('Map centre')).toContainText('1:50,000');
    await expect(phone.readout).toHaveAccessibleName('NY 21640 06741');
});

test('on mobile data a size warning comes first; then pause, resume, update and delete', async ({
    phone,
    backend,
    signedIn,
}) => {
    await signedIn(WASDALE);
    await phone.set({ connection: 'mobile', linkBytesPerS: 1_000_000 });
    await phone.visit('My Maps', 'Bought');
    await phone.toggle('Download on Wi-Fi only');
    await phone.tap('Download');
    await expect(phone.text(/can use about [\d.]+.MB of mobile data/)).toBeVisible();
    await phone.tap('Download');
    await phone.button('Pause').click({ delay: 500 });
    const row = phone.group('Wasdale');
    await expect(row).toContainText('Paused');
    await phone.set({ connection: 'wifi', linkBytesPerS: 0 });
    await phone.button('Resume').click({ delay: 500 });
    await expect(row).toContainText('Installed');

    await backend.control.post('/editions').send({ product_id: WASDALE }).expect(200);
    await phone.visit('Map');
    await phone.visit('My Maps');
    await phone.tap('Update');
    await expect(row).toContainText('Installed');
    expect((await phone.state()).installs.maps[WASDALE].version).toBe(2);

    await phone.tap('More');
    await phone.tap('Delete from this device');
    await phone.tap('Delete');
    await expect(row).toContainText('Not installed');
    await expect.poll(() => sheetFolders(phone)).toEqual([]);
});

test('side-loading works offline, for maps on the account only', async ({ phone, signedIn }) => {
    await signedIn(WASDALE);
    await phone.visit('My Maps', 'Bought');
    await expect(phone.group('Wasdale')).toBeVisible();
    await phone.set({ connection: 'offline' });
    await phone.pickFile('Import from file', `${SAMPLES}/${SCAFELL}.zip`);
    await expect(phone.text('This map is not on your account')).toBeVisible();
    await phone.tap('OK');
    await phone.pickFile('Import from file', `${SAMPLES}/${WASDALE}.zip`);
    await expect(phone.group('Wasdale')).toContainText('Installed');
});

test('when Mapbox fails, the basic map stays', async ({ phone }) => {
    let refusedTiles = 0;
    await phone.page.route('https://api.mapbox.com/**', (route) => (refusedTiles++, route.abort()));
    await phone.open({ mapboxToken: 'a-token' });
    await expect(phone.map).toHaveAttribute('data-layers', /basic\.atlas mapbox$/);
    await expect
        .poll(async () => new Set((await mapPixels(phone)).map(String)).size)
        .toBeGreaterThan(1000);
    expect(refusedTiles).toBeGreaterThan(0);
});
