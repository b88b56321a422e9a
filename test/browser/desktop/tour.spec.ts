import { expect } from '@playwright/test';
import { WALKER_LOGIN } from '../../../dev/server/seed/logins';
import { WALKS } from '../../../dev/server/seed/walks';
import { CENTRAL_FELLS, install, WASDALE } from '../support/fixtures';
import { type Desktop, test } from './fixtures';

const THEMES = {
    light: 'Light',
    ...(process.env.SCREENS && { dark: 'Dark', contrast: 'High contrast' }),
};
const [{ name: ROUTE }, { name: CONTESTED }] = WALKS;

async function renameHereAndElsewhere(desktop: Desktop, backend) {
    await desktop.visit('Routes');
    await expect(desktop.text(/^Last synced/)).toBeVisible();
    await desktop.group(CONTESTED).click();
    await desktop.page.context().setOffline(true);
    await desktop.tap('More');
    await desktop.tap('Rename');
    await desktop.field('Name').fill('Side Pike');
    await desktop.tap('Save');
    await expect(desktop.text('Pending')).toBeVisible();
    await backend.sql(`UPDATE routes SET name = 'Blea Tarn' WHERE name = $1`, CONTESTED);
    await desktop.page.context().setOffline(false);
}

test('every page of the desktop', async ({ desktop, backend }) => {
    test.slow();
    const { page } = desktop;
    await backend.grant(WALKER_LOGIN.email, WASDALE);
    await (await desktop.open()).signIn(WALKER_LOGIN);
    await install(desktop, 'Wasdale', 'Scafell and Langdale');
    await renameHereAndElsewhere(desktop, backend);

    for (const [theme, label] of Object.entries(THEMES)) {
        desktop.theme = theme;
        await desktop.visit('Settings');
        await desktop.choose(label);
        for (const name of ['Settings', 'Statistics', 'My Maps', 'Routes']) {
            await desktop.visit(name);
            await desktop.capture(name.toLowerCase().replace(' ', '-'));
        }
        await desktop.tap('Settle 1 conflict');
        await expect(desktop.button('Keep this version')).toHaveCount(2);
        await desktop.capture('conflict');
        await page.goBack();
        await desktop.group(ROUTE).click();
        await desktop.picture(/^Between/).hover();
        await desktop.capture('route');
        await page.keyboard.press('Control+p');
        await expect(desktop.button('Print 1 map')).toBeVisible();
        await desktop.capture('print');
        await page.goBack();
        await desktop.tap('Edit');
        await desktop.picture('Stop 8').click({ button: 'right' });
        await desktop.capture('plan');
        await page.keyboard.press('Escape');
        await desktop.open(`/shop/${CENTRAL_FELLS}`);
        await desktop.tap(/^Buy for/);
        await desktop.capture('buy');
        await desktop.tap('Close');
    }
});
