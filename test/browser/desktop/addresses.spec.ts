import { expect } from '@playwright/test';
import { test } from './fixtures';

test('a product is called withdrawn only once the shop has answered', async ({ desktop }) => {
    const { page } = desktop;
    await page.route('**/maps', (route) => route.abort());
    await desktop.open('/shop/gb.25k.nowhere');
    await expect(desktop.text('Needs a connection')).toBeVisible();
    await desktop.capture('product-unknown');
    await page.unroute('**/maps');
    await desktop.tap('Try again');
    await expect(desktop.text('No longer on sale')).toBeVisible();
});

test('a first visit to the import page offers a file, and says why the map is still blank', async ({
    desktop,
}) => {
    const held = [];
    await desktop.page.context().route('**/*.zip', (route) => held.push(route));
    await desktop.open('/import');
    await expect(desktop.text('No basic map yet')).toBeVisible();
    await expect(desktop.button('Choose a file')).toBeVisible();
    await desktop.capture('import-empty');
    for (const route of held) await route.continue();
    await expect(desktop.text('No basic map yet')).toBeHidden();
});
