import { expect } from '@playwright/test';
import { capture } from '../support/capture';
import { install, SCAFELL, test, WASDALE } from '../support/fixtures';

test('screens: on the hill', async ({ phone, signedIn }) => {
    await signedIn(WASDALE, SCAFELL);
    await install(phone, 'Wasdale', 'Scafell and Langdale');
    await phone.visit('Find Place');
    await capture(phone, 'find-empty');
    const search = phone.field('Place, postcode or grid reference');
    await search.fill('NY 123 45');
    await capture(phone, 'find-malformed');
    await search.fill('sca');
    await expect(phone.group('Scafell Pike')).toBeVisible();
    await capture(phone, 'find-results');
    await phone.group('Scafell Pike').click();
    await phone.tap('Show me my own reference');
    await expect(phone.text('Age of fix')).toBeVisible();
    await capture(phone, 'own-position');
    await phone.tap('Close');
    await phone.page.getByRole('img', { name: 'Scafell Pike' }).click();
    await capture(phone, 'point-sheet');
    await phone.tap('Go to');

    await phone.tap('Record a track');
    await phone.page.evaluate(() => window.hachure.walkUpScafellPike(30));
    await expect(phone.group(/^km: 0\.[3-9]/)).toBeVisible();
    await capture(phone, 'recording');
    await phone.visit('Compass & GPS');
    await capture(phone, 'compass');
    await phone.set({ compass: 'absent', location: 'foreground_only' });
    await capture(phone, 'compass-absent');
    await phone.tap('Back');
    await capture(phone, 'recording-screen-on');
    await phone.tap('Stop');
    await capture(phone, 'save-track');
});
