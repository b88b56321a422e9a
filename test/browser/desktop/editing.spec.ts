import { expect } from '@playwright/test';
import { test } from './fixtures';

const FIRST_HINT = 'Click the map where the route starts.';

test('a draft is closed by a shaky click, moved by keyboard, printed, and left by signing out', async ({
    desktop,
    backend,
}) => {
    const { page } = desktop;
    await (await desktop.open()).signIn(await backend.signUp());
    await desktop.visit('Find');
    await desktop.field('Place, postcode or grid reference').fill('NY 215 072');
    await page.keyboard.press('Enter');
    await expect(desktop.group('Map centre').getByRole('img', { name: /^NY 215/ })).toBeVisible();
    await desktop.visit('Routes');
    await desktop.tap('New route');
    await expect(desktop.text(FIRST_HINT)).toBeVisible();
    for (const position of [
        { x: 300, y: 200 },
        { x: 310, y: 260 },
        { x: 360, y: 210 },
    ])
        await desktop.map.click({ position });
    await expect(desktop.picture('Stop 3')).toBeVisible();

    const start = await desktop.picture('Stop 1').boundingBox();
    await page.mouse.move(start.x + 4, start.y + 4);
    await page.mouse.down();
    await page.mouse.move(start.x + 5, start.y + 6);
    await page.mouse.up();
    await expect(desktop.picture('Start and finish')).toBeVisible();

    await desktop.picture('Stop 2').click({ button: 'right' });
    await desktop.capture('stop-menu');
    await desktop.button('Move to the map’s centre').press('Enter');
    const map = await desktop.map.boundingBox();
    await expect
        .poll(() =>
            desktop
                .picture('Stop 2')
                .boundingBox()
                .then((box) => box && box.x + box.width / 2),
        )
        .toBeCloseTo(map.x + map.width / 2, -1);

    await page.keyboard.press('Control+p');
    await expect(page.getByRole('region', { name: 'Pages' })).toContainText('Unsaved route');
    await desktop.capture('print-draft');

    await desktop.signOut('Keep');
    await expect(desktop.text('You are not signed in')).toBeVisible();
    while (await desktop.button('Back').isVisible()) await desktop.tap('Back');
    await expect(desktop.text('No routes yet')).toBeVisible();
});
