import { expect } from '@playwright/test';
import { capture } from '../support/capture';
import { install, test } from '../support/fixtures';

async function asWalker(phone, backend) {
    const { logins } = (await backend.control.get('/setup')).body;
    await phone.signIn(logins.at(-1));
    await install(phone, 'Scafell and Langdale');
    await phone.visit('Routes & Tracks');
    return logins.at(-1);
}
const firstRow = (phone) =>
    phone.page.getByRole('group').filter({ hasText: 'Synced', visible: true }).first();

test('screens: routes and tracks', async ({ phone, backend }) => {
    await (await phone.open()).tap('Routes');
    await capture(phone, 'routes-empty');
    const { email } = await asWalker(phone, backend);
    await capture(phone, 'routes');
    await firstRow(phone).click();
    await capture(phone, 'route-detail');
    await phone.text('Hazards').evaluate((title) => title.scrollIntoView());
    await capture(phone, 'route-coverage');
    await phone.tap('Show on map');
    await capture(phone, 'map-route');

    await phone.tap('Routes');
    await firstRow(phone).click();
    await phone.tap('Edit');
    await phone.map.click({ position: { x: 200, y: 500 } });
    await capture(phone, 'editor');
    await phone.tap(/^[\d,]+ stops$/);
    await capture(phone, 'editor-points');
    await phone.tap('Save');
    await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Save' }).click();
    await expect(phone.button('Export GPX')).toBeVisible();
    await backend.control.post('/desktop/routes').send({ email, action: 'edit' });
    await phone.tap('Back');
    await phone.tap('Route Sync');
    await expect(phone.button('Settle 1 conflict')).toBeVisible();
    await capture(phone, 'routes-conflict');
    await phone.tap('Settle 1 conflict');
    await capture(phone, 'conflict');
});

test('screens: statistics, settings and account', async ({ phone, backend }) => {
    await (await phone.open()).visit('Account');
    await capture(phone, 'account-guest');
    await phone.tap('Sign in or sign up');
    await phone.tap('Reset password');
    await phone.field('E-mail').fill('someone@example.com');
    await phone.tap('Send code');
    await expect(phone.field('Code')).toBeVisible();
    await capture(phone, 'reset-password');
    await phone.visit('Statistics');
    await capture(phone, 'statistics-empty');

    await asWalker(phone, backend);
    await phone.visit('Routes & Tracks', 'Tracks');
    await capture(phone, 'tracks');
    await firstRow(phone).click();
    await capture(phone, 'track-detail');
    for (const period of ['Week', 'Month', 'Year']) {
        await phone.visit('Statistics', period);
        await phone.tap(`Earlier ${period.toLowerCase()}`);
        await capture(phone, `statistics-${period.toLowerCase()}`);
    }
    await phone.visit('Settings');
    await capture(phone, 'settings');
    await phone.group('About').scrollIntoViewIfNeeded();
    await capture(phone, 'settings-foot');
    await phone.group('About').click();
    await capture(phone, 'about');
    await phone.visit('Account');
    await capture(phone, 'account');
    await phone.tap('Request data deletion');
    await expect(phone.text(/^The list of maps that you bought/)).toBeVisible();
    await capture(phone, 'deletion');
});
