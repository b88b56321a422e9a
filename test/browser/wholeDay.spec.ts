import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const WALKER = { email: 'day@example.com', password: 'over the hills' };

test('a whole day: plan, buy the maps, walk offline, sync, and see it on a second device', async ({
    phone,
    secondPhone,
}) => {
    test.slow();
    await test.step('plan a route as a guest', async () => {
        await (await phone.open()).centreOn(54.46, -3.235, 13);
        await phone.tap('Routes');
        await phone.tap('New route');
        await expect(phone.text('Tap the map where the route starts.')).toBeVisible();
        for (const position of [
            { x: 70, y: 280 },
            { x: 180, y: 400 },
            { x: 330, y: 400 },
        ])
            await phone.map.click({ position });
        await phone.tap('Save');
        await phone.field('Name').fill('Scafell Pike');
        await phone.tap('Save');
    });

    await test.step('buy the two sheets that it crosses', async () => {
        await phone.group('Scafell Pike').click();
        await phone.choose('Most detailed');
        await phone.tap('Buy 2 maps for £3.98');
        await phone.tap('New here? Create an account');
        await phone.field('E-mail').fill(WALKER.email);
        await phone.field('Password').fill(WALKER.password);
        await phone.tap('Create account');
        await phone.tap('Attach');
        await expect(phone.text('Your installed maps cover all of it.')).toBeVisible({
            timeout: 90_000,
        });
    });

    await test.step('walk it with no signal', async () => {
        await phone.set({ connection: 'offline' });
        await phone.relaunch();
        await phone.tap('Record a track');
        await phone.page.evaluate(() => window.hachure.walkUpScafellPike(30));
        await expect(phone.group('Map centre')).toContainText('1:25,000');
        await expect(phone.group(/^km: (?!0\.0)/)).toBeVisible();
        await phone.tap('Stop');
        await phone.field('Name').fill('In cloud');
        await phone.tap('Save');
        await phone.tap('Route Sync');
        await expect(phone.text(/^Not synced/)).toBeVisible();
    });

    await test.step('come home, sync, and sign in on a tablet', async () => {
        await phone.set({ connection: 'wifi' });
        await phone.tap('Route Sync');
        await expect(phone.text('Synced: 1 sent.')).toBeVisible();
        await secondPhone.page.setViewportSize({ width: 1180, height: 820 });
        await (await secondPhone.open()).signIn(WALKER);
        await secondPhone.visit('Routes & Tracks');
        await expect(secondPhone.group('Scafell Pike')).toContainText('Synced');
        await secondPhone.visit('Routes & Tracks', 'Tracks');
        await expect(secondPhone.group('In cloud')).toContainText('Synced');
        await secondPhone.visit('My Maps');
        await expect(secondPhone.button(/^Download all/)).toBeVisible();
    });
});
