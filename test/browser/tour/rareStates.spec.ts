import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { WALKER_LOGIN } from '../../../dev/server/seed/logins';
import { WALKS } from '../../../dev/server/seed/walks';
import { newWaypoint } from '../../support/walks';
import { capture } from '../support/capture';
import { SAMPLES, SCAFELL, test } from '../support/fixtures';

const runSql = (phone, sql: string) =>
    phone.page.evaluate((text) => window.hachure.services.database.run(text), sql);

test('screens: an iPhone offers Always once, and ending a walk early asks first', async ({
    phone,
}) => {
    const { page } = phone;
    await page.clock.install();
    await (await phone.open({ location: 'while_in_use' })).tap('Record a track');
    await expect(phone.text('Allow location always?')).toBeVisible();
    await capture(phone, 'offer-always');
    await phone.tap('Not now');
    await expect(phone.text('Leave Hachure open')).toBeVisible();
    await capture(phone, 'without-always');
    await phone.tap('OK');
    await expect.poll(async () => (await phone.state()).recording.current.segment).toBe(1);

    await phone.set({ hasSignal: false });
    await page.clock.fastForward('03:00:00');
    await phone.relaunch();
    await phone.set({ hasSignal: true });
    await page.evaluate(() => window.hachure.walkUpScafellPike(30));
    await expect(phone.text(/Ending there deletes/)).toBeVisible();
    await page.evaluate(() => window.hachure.standStill());
    await phone.tap('End there');
    await capture(phone, 'end-there');
    await phone.tap('End it');
    await phone.tap('Save');
    await phone.tap('Record a track');
    await expect(phone.group(/^Elapsed: 0:00:(?!0[01])/)).toBeVisible();
    await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('screens: a sheet of a pending collection, and an import that is cut off', async ({
    phone,
    signedIn,
}) => {
    await signedIn(SCAFELL);
    await phone.visit('My Maps', 'Shop');
    await phone.tap('Show as a list');
    await phone.group('Lake District').click();
    await phone.set({ vendorAnswer: 'awaiting_approval' });
    await phone.tap(/^Buy for/);
    await expect(phone.button('Check again')).toBeVisible();
    await phone.tap('Back');
    await phone.group('Wasdale').click();
    await phone.tap(/^Buy/);
    await expect(phone.text('You may pay twice')).toBeVisible();
    await capture(phone, 'pay-twice');
    await phone.tap('Wait');
    await phone.tap('It was turned down');
    await expect(phone.button('Check again')).toBeHidden();

    await phone.visit('My Maps', 'Bought');
    await phone.page.evaluate(
        'void (hachure.services.device.files.replace = () => new Promise(() => {}))',
    );
    await phone.pickFile('Import from file', `${SAMPLES}/${SCAFELL}.zip`);
    await expect
        .poll(async () => (await phone.state()).installs.maps[SCAFELL]?.state)
        .toBe('downloading');
    await phone.relaunch();
    await phone.visit('My Maps', 'Bought');
    await expect(phone.group('Scafell and Langdale')).toContainText('Import cut off');
    await capture(phone, 'import-cut-off');
});

test('screens: sorting, a pace of one’s own, a waypoint, and records that cannot be read', async ({
    phone,
}) => {
    await (await phone.open()).signIn(WALKER_LOGIN);
    await phone.visit('Routes & Tracks');
    await expect(phone.text(/^Last synced/)).toBeVisible();
    await phone.tap('Sort: Newest first');
    await capture(phone, 'sort');
    await phone.tap('By name');
    const names = WALKS.slice(0, 4).map(({ name }) => name);
    await expect(phone.group(new RegExp(`^(${names.join('|')})$`))).toContainText(names.toSorted());

    await phone.visit('Settings');
    await phone.button('Use my own pace').scrollIntoViewIfNeeded();
    await capture(phone, 'own-pace');
    await phone.tap('Use my own pace');
    await expect(phone.button('Use my own pace')).toBeHidden();

    await phone.add(newWaypoint('Last water'));
    await phone.visit('Find Place');
    await phone.group('Last water').click();
    await phone.picture('Waypoint Last water').click();
    await capture(phone, 'waypoint');
    const [file] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.tap('Export GPX'),
    ]);
    expect(readFileSync(await file.path(), 'utf8')).toContain('<name>Last water</name>');
    await phone.tap('Close');

    await runSql(phone, 'ALTER TABLE record_lines RENAME TO lost');
    await phone.tap('Routes');
    await phone.group(names[0]).click();
    await expect(phone.text('Could not open it')).toBeVisible();
    await capture(phone, 'route-unreadable');
    await runSql(phone, `UPDATE lost SET json = '['`);
    await runSql(phone, 'ALTER TABLE lost RENAME TO record_lines');
    await phone.tap('Try again');
    await expect(phone.button('Delete everywhere')).toBeVisible();
    await capture(phone, 'route-damaged-synced');
    await phone.tap('Fetch it from your account');
    await expect(phone.button('Follow')).toBeVisible();
});
