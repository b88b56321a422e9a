import { writeGpx } from '@hachure/core';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { ISLAND_SHEET } from '../../../dev/server/madeUpIsland';
import { EMPTY_LOGIN, WALKER_LOGIN } from '../../../dev/server/seed/logins';
import { WALKS } from '../../../dev/server/seed/walks';
import { newRoute, newTrack } from '../../support/walks';
import { install, WASDALE } from '../support/fixtures';
import { Desktop, test } from './fixtures';

const SEARCH = 'Place, postcode or grid reference';

async function colourCount(desktop) {
    await desktop.mapDrawn();
    const { data } = await sharp(await desktop.map.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return new Set(new Uint32Array(data.buffer, data.byteOffset, data.length / 4)).size;
}

test('a route planned at a desk reaches the phone, whose track comes back, and all opens offline', async ({
    desktop,
    phone,
    backend,
}) => {
    test.slow();
    const { page } = desktop;
    const user = await backend.signUp();
    await backend.control.post('/island').expect(200);
    await backend.grant(user.email, ISLAND_SHEET.id);
    await (await desktop.open()).signIn(user);
    await install(desktop, ISLAND_SHEET.name);
    await desktop.tap(/^More/);
    const [saved] = await Promise.all([
        page.waitForEvent('download'),
        desktop.tap('Save for your phone'),
    ]);
    expect(saved.suggestedFilename()).toBe(`${ISLAND_SHEET.id}.zip`);
    await desktop.tap('OK');

    await page.keyboard.press('/');
    await expect(desktop.field(SEARCH)).toBeFocused();
    await page.keyboard.type('Fiction Pike');
    await desktop.group('Fiction Pike').click();
    await desktop.visit('Routes');
    await desktop.tap('New route');
    await expect(desktop.text('Click the map where the route starts.')).toBeVisible();
    for (const [x, y] of [
        [420, 280],
        [250, 420],
        [600, 400],
    ])
        await desktop.map.click({ position: { x, y } });
    await expect(desktop.picture('Stop 3')).toBeVisible();
    await page.keyboard.press('Control+z');
    await expect(desktop.picture('Stop 3')).toBeHidden();
    await page.keyboard.press('Control+Shift+z');
    await desktop.picture('Stop 3').click({ button: 'right' });
    await expect(desktop.button('Insert a stop before')).toBeVisible();
    await page.keyboard.press('Escape');
    await desktop.picture(/^Between/).hover();
    await expect(desktop.picture('Place on the profile')).toBeVisible();
    await page.keyboard.press('Delete');
    await expect(desktop.picture('Stop 3')).toBeHidden();
    const before = await desktop.picture('Stop 2').boundingBox();
    await desktop.picture('Stop 2').dragTo(desktop.map, { targetPosition: { x: 600, y: 200 } });
    await expect
        .poll(async () => (await desktop.picture('Stop 2').boundingBox())?.x)
        .toBeGreaterThan(before.x + 200);
    await desktop.tap('Save');
    await desktop.field('Name').fill('From the desk');
    await desktop.tap('Save');
    await expect(desktop.group('From the desk')).toContainText('Synced');
    await desktop.group('From the desk').click();
    await expect(page).toHaveTitle('From the desk · Hachure');
    await expect(desktop.group('Profile').getByRole('img', { name: /^Between/ })).toBeVisible();

    await (await phone.open()).signIn(user);
    await phone.visit('Routes & Tracks');
    await expect(phone.group('From the desk')).toContainText('Synced · from desktop');
    await phone.add(newTrack('From the hill', 300));
    await expect(phone.button('Route Sync')).toHaveAttribute('aria-busy', 'false');
    await phone.tap('Route Sync');
    await phone.visit('My Maps', 'Bought');
    await phone.pickFile('Import from file', await saved.path());
    await expect(phone.group(ISLAND_SHEET.name)).toContainText('Installed');

    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    const routeAddress = page.url();
    await page.goBack();
    await page.getByRole('tab', { name: 'Tracks' }).click();
    await expect(desktop.group('From the hill')).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(desktop.button('Import GPX')).toBeFocused();

    await backend.stopApi();
    await desktop.open(routeAddress);
    await expect(page.getByRole('heading', { name: 'From the desk' })).toBeVisible();
    await expect(desktop.group('Map centre')).toContainText('1:25,000');
    await expect.poll(() => colourCount(desktop)).toBeGreaterThan(5000);
});

test('a second tab takes over the draft, a purchase is noticed, and signing out can clear it all', async ({
    desktop: first,
    backend,
}) => {
    test.slow();
    const user = await backend.signUp();
    await (await first.open()).signIn(user);
    await first.visit('Routes');
    await first.tap('New route');
    await expect(first.text('Click the map where the route starts.')).toBeVisible();
    await first.map.press('Enter');
    await expect(first.picture('Stop 1')).toBeVisible();

    const second = await new Desktop(await first.page.context().newPage(), '').open('/plan');
    await expect(second.picture('Stop 1')).toBeVisible();
    await first.tap('Use it here');
    await expect(first.picture('Stop 1')).toBeVisible();
    await expect(second.text('Hachure is open in another tab')).toBeVisible();
    await second.capture('other-tab');

    await first.open(`/shop/${WASDALE}`);
    await first.tap(/^Buy for/);
    await expect(first.text(`hachure://shop/${WASDALE}`)).toBeVisible();
    await backend.grant(user.email, WASDALE);
    await expect(first.button('Download')).toBeVisible();

    const gpx = writeGpx({ routes: [newRoute('Dropped').record] });
    await first.page.evaluate((text) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([text], 'walk.gpx'));
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    }, gpx);
    await first.tap(/^Add /);
    await expect
        .poll(() => backend.sql(`SELECT origin FROM routes WHERE name = 'Dropped'`))
        .toEqual([{ origin: 'desktop' }]);

    await first.signOut('Clear');
    await expect(first.text('No routes yet')).toBeVisible();
    await backend.sql('DELETE FROM routes');
    await first.signIn(user);
    await first.visit('Routes');
    await expect(first.text(/^Last synced/)).toBeVisible();
    await expect(first.text('No routes yet')).toBeVisible();
});

test('the list of routes outlasts two changes of account made while it is hidden', async ({
    desktop,
}) => {
    await (await desktop.open()).signIn(WALKER_LOGIN);
    await desktop.visit('Routes');
    await expect(desktop.group(WALKS[0].name)).toBeVisible();
    for (const login of [EMPTY_LOGIN, WALKER_LOGIN]) {
        await desktop.signOut('Keep');
        await desktop.signIn(login);
    }
    await desktop.visit('Routes');
    await expect(desktop.group(WALKS[0].name)).toBeVisible();
});

test("the server's own page deletes an account", async ({ desktop, backend }) => {
    const user = await backend.signUp();
    await desktop.page.goto('/privacy');
    await expect(desktop.page.getByText('is run by the developer of this copy')).toBeVisible();
    await desktop.capture('privacy');
    await desktop.page.getByRole('link', { name: 'request deletion' }).click();
    await desktop.field('E-mail').fill(user.email);
    await desktop.field('Password').fill('a wrong one');
    await desktop.tap('Delete my account');
    await expect(desktop.text('Wrong e-mail address or password')).toBeVisible();
    await desktop.capture('delete-account');
    await desktop.field('Password').fill(user.password);
    await desktop.tap('Delete my account');
    await expect(desktop.text(/^Your account is closed/)).toBeVisible();
    await user.calls.get('/account').expect(410);
});
