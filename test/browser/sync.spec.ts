import { expect } from '@playwright/test';
import { newRoute, newTrack } from '../support/walks';
import { capture } from './support/capture';
import { test } from './support/fixtures';

const SEARCH = 'Place, postcode or grid reference';

async function sync(phone) {
    await expect(phone.button('Route Sync')).toHaveAttribute('aria-busy', 'false');
    await phone.tap('Route Sync');
}

test('acceptance 6, upload', async ({ phone, backend, signedIn }) => {
    const user = await signedIn();
    await phone.visit('Routes & Tracks', 'Tracks');
    await expect(phone.text(/^Last synced/).last()).toBeVisible();
    await phone.add(newTrack('Ridge', 300));
    await expect(phone.group('Ridge')).toContainText('Pending');
    await sync(phone);
    await expect(phone.group('Ridge')).toContainText('Synced');
    expect(await backend.sql('SELECT name FROM tracks WHERE user_id = $1', user.id)).toEqual([
        { name: 'Ridge' },
    ]);
});

test('acceptance 7, desktop route arrives', async ({ phone, backend, signedIn }) => {
    const user = await signedIn();
    await phone.tap('Routes');
    await expect(phone.text(/^Last synced/)).toBeVisible();
    await backend.sql(
        `INSERT INTO routes (id, user_id, name, points, distance_m, ascent_m, updated_at, deleted, sync_state, origin)
        VALUES (gen_random_uuid(), $1, 'Planned at home', $2, 1200, NULL, now(), false, 'synced', 'desktop')`,
        user.id,
        JSON.stringify(newRoute('').record.points),
    );
    await sync(phone);
    await expect(phone.group('Planned at home')).toContainText('Synced · from desktop');
});

test('acceptance 8, delete syncs', async ({ phone, secondPhone, backend, signedIn }) => {
    const user = await signedIn();
    await phone.tap('Routes');
    await phone.add(newRoute('Mistake'), newRoute('Keeper'));
    await sync(phone);
    await expect(phone.group('Mistake')).toContainText('Synced');
    await phone.group('Mistake').click();
    await phone.tap('More');
    await phone.tap('Delete');
    await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await sync(phone);
    await expect
        .poll(() => backend.sql(`SELECT deleted FROM routes WHERE name = 'Mistake'`))
        .toEqual([{ deleted: true }]);

    await (await secondPhone.open()).signIn(user);
    await secondPhone.visit('Routes & Tracks');
    await expect(secondPhone.group('Keeper')).toBeVisible();
    await expect(secondPhone.group('Mistake')).toBeHidden();
});

test('a conflict shows both versions, the later first, and the chosen one reaches the server', async ({
    phone,
    backend,
    signedIn,
}) => {
    const user = await signedIn();
    await phone.tap('Routes');
    await phone.add(newRoute('Shared'));
    await sync(phone);
    await expect(phone.group('Shared')).toContainText('Synced');
    await phone.group('Shared').click();
    await phone.tap('More');
    await phone.tap('Rename');
    await phone.field('Name').fill('Mine');
    await phone.tap('Save');
    await phone.tap('Back');
    await backend.sql(`UPDATE routes SET name = 'Theirs' WHERE user_id = $1`, user.id);
    await sync(phone);
    await phone.tap('Settle 1 conflict');
    await expect(phone.group(/device$/)).toHaveText([/Theirs/, /Mine/]);
    await phone.group('This device').getByRole('button', { name: 'Keep this version' }).click();
    await phone.tap('Keep');
    await expect(phone.group('Mine')).toContainText('Synced');
    expect(await backend.sql('SELECT name FROM routes WHERE user_id = $1', user.id)).toEqual([
        { name: 'Mine' },
    ]);
});

test('a forgotten password is reset by a mailed code, with errors beside their fields', async ({
    phone,
    backend,
}) => {
    const { email } = await backend.signUp();
    await (await phone.open()).tap('Route Sync');
    await phone.field('E-mail').fill(email);
    await phone.field('Password').fill('forgotten');
    await phone.tap('Sign in');
    await expect(phone.text('Wrong e-mail address or password')).toBeVisible();
    await phone.tap('Reset password');
    await phone.tap('Send code');
    await expect.poll(() => backend.mailbox.newestFirst.length).toBe(1);
    await phone.tap('Back to signing in');
    await phone.tap('Reset password');
    await capture(phone, 'reset-again');
    await phone.tap('I already have a code');
    await phone.field('Code').fill(/\d{8}/.exec(backend.mailbox.newestFirst[0].text)[0]);
    await phone.field('New password').fill('remembered now');
    await phone.tap('Change password');
    await expect(phone.readout).toBeVisible();
    await phone.visit('Account');
    await expect(phone.button('Sign out')).toBeVisible();
});

test('signing out warns of unsynced work; after a deletion it stays, and the next account sees none of it', async ({
    phone,
    backend,
    signedIn,
}) => {
    const user = await signedIn();
    await phone.tap('Find');
    await phone.field(SEARCH).fill('My house');
    await phone.visit('Account');
    await expect(phone.text(/^Last synced/)).toBeVisible();
    await phone.add(newRoute('Unsynced'));
    await phone.tap('Sign out');
    await expect(phone.text(/^1 change will stay unsynced/)).toBeVisible();
    await phone.tap('Cancel');
    await phone.tap('Request data deletion');
    await expect(phone.text('What goes, within 30 days')).toBeVisible();
    await capture(phone, 'deletion-choice');
    await phone.tap('Request data deletion');
    await phone.tap('Delete');
    await expect(phone.text('You are not signed in')).toBeVisible();
    await phone.visit('Routes & Tracks');
    await expect(phone.group('Unsynced')).toContainText('On this device only');
    expect(
        await backend.sql('SELECT id FROM users WHERE deletion_requested_at IS NOT NULL'),
    ).toEqual([{ id: user.id }]);

    await phone.signIn(await backend.signUp());
    await phone.visit('Routes & Tracks');
    await expect(phone.text('No routes yet')).toBeVisible();
    await phone.tap('Find');
    await expect(phone.field(SEARCH)).toHaveValue('');
});

test('a hung sync can be cancelled, and the next one goes through', async ({ phone, signedIn }) => {
    await signedIn();
    await phone.add(newRoute('Corridor'));
    await phone.page.route('**/sync/push*', () => undefined, { times: 1 });
    await sync(phone);
    await capture(phone, 'sync-on-the-map');
    await phone.visit('Routes & Tracks');
    await capture(phone, 'sync-under-way');
    await phone.tap('Cancel sync');
    await expect(phone.text(/^Not synced. The sync was cancelled/)).toBeVisible();
    await capture(phone, 'sync-cancelled-notice');
    await sync(phone);
    await expect(phone.group('Corridor')).toContainText('Synced');
});
