import { expect } from '@playwright/test';
import { publishColourSheets } from '../../support/colourSheets';
import { newRoute } from '../../support/walks';
import { capture } from '../support/capture';
import { test } from '../support/fixtures';

test('screens: partway round a loop, Follow asks where the walk will finish', async ({ phone }) => {
    await (await phone.open()).tap('Locate me');
    await expect.poll(async () => (await phone.state()).position.fix).not.toBeNull();
    const { lat, lon } = (await phone.state()).position.fix;
    // A square with sides of 1 km, and the walker at the corner opposite its start.
    const corners = ['1 1', '1 0', '0 0', '0 1', '1 1'].map((corner) => {
        const [north, east] = corner.split(' ').map(Number);
        return { lat: lat + north * 0.009, lon: lon + east * 0.0155, ele: null };
    });
    await phone.add(newRoute('Mosedale round', corners));
    for (const [answer, left] of [
        ['At its finish', /^To go: 2\.0/],
        ['Back here', /^To go: 4\.0/],
    ] as const) {
        await phone.visit('Routes & Tracks');
        await phone.group('Mosedale round').click();
        await phone.tap('Follow');
        await capture(phone, 'where-to-finish');
        await phone.tap(answer);
        await expect(phone.group(left)).toBeVisible();
    }
    await capture(phone, 'loop-restarted');
});

test('screens: the sheets of a collection that is no longer owned are deleted together', async ({
    phone,
    backend,
    signedIn,
}) => {
    const { collectionId } = await publishColourSheets(backend, 12);
    await signedIn(collectionId);
    await phone.set({ connection: 'mobile' });
    await phone.visit('My Maps', 'Bought');
    await phone.tap('Download');
    await phone.tap(/^Download all/);
    await expect(phone.group('Colours')).toContainText('Waiting for Wi-Fi');
    await backend.sql('DELETE FROM entitlements');
    await phone.relaunch();
    await phone.visit('My Maps', 'Bought');
    await expect(phone.button(/^Delete 12.sheets/)).toBeVisible();
    await capture(phone, 'unowned-sheets');
    await phone.tap(/^Delete 12.sheets/);
    await phone.tap('Delete');
    await expect(phone.text('No maps yet')).toBeVisible();
});
