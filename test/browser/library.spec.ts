import { readGpx, writeGpx } from '@hachure/core';
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { newRoute, newTrack, wander } from '../support/walks';
import { SCAFELL, test } from './support/fixtures';

const gpxFile = (items) => ({ name: 'walk.gpx', buffer: Buffer.from(writeGpx(items)) });

test('acceptance 1, empty state', async ({ phone }) => {
    await phone.open({ connection: 'offline' });
    await expect(phone.map).toHaveAttribute('data-layers', /basic\.atlas/);
    await phone.tap('Routes');
    await expect(phone.text('No routes yet')).toBeVisible();
    await phone.visit('Routes & Tracks', 'Tracks');
    await expect(phone.text('No tracks yet')).toBeVisible();
});

test('acceptance 12, handedness', async ({ phone }) => {
    const controls = phone.page.getByRole('toolbar', { name: 'Map controls' });
    await phone.open();
    expect((await controls.boundingBox()).x).toBe(390 - 16 - 50);
    await phone.visit('Settings');
    await phone.choose('Left-handed');
    await phone.tap('Back');
    expect((await controls.boundingBox()).x).toBe(16);
    await phone.relaunch();
    await phone.tap('Menu');
    await expect
        .poll(
            async () =>
                (await phone.page.getByRole('navigation', { name: 'Menu' }).boundingBox()).x,
        )
        .toBe(0);
});

test('a route is drawn, edited, kept through a kill, saved, covered, exported and deleted', async ({
    phone,
    signedIn,
}) => {
    await signedIn(SCAFELL);
    await phone.centreOn(54.455, -3.235, 13);
    await phone.set({ connection: 'offline' });
    await phone.map.click({ button: 'right', position: { x: 100, y: 250 } });
    await phone.tap('Start route here');
    for (const position of [
        { x: 340, y: 330 },
        { x: 300, y: 500 },
    ])
        await phone.map.click({ position });
    await expect(phone.text('Straight, as your maps have no routing data here.')).toBeVisible();
    await expect(phone.text('Your maps have no heights here')).toBeVisible();
    await expect(phone.group(/^Distance: [3-9]\.\d/)).toBeVisible();
    const distance = await phone.group(/^Distance/).textContent();
    await phone.picture('Stop 2').dragTo(phone.map, { targetPosition: { x: 250, y: 150 } });
    await expect(phone.group(/^Distance/)).not.toHaveText(distance);
    await phone.tap('Undo');
    await expect(phone.group(/^Distance/)).toHaveText(distance);
    await phone.tap('Back');
    await phone.tap('Keep editing');

    await phone.relaunch();
    await phone.tap('Routes');
    await phone.tap(/Not saved yet · 3 points/);
    await phone.tap('Save');
    await phone.field('Name').fill('Up & over');
    await phone.tap('Save');
    await expect(phone.group('Up & over')).toContainText('Pending');

    await phone.relaunch();
    for (const end of ['Start', 'Finish']) await expect(phone.picture(end)).toBeAttached();
    await expect(phone.page.getByTestId('direction').first()).toBeAttached();
    await phone.tap(/^Up & over/);
    await expect(phone.group('Wasdale')).toContainText('Covers');
    await expect(phone.group('Scafell and Langdale')).toContainText('Yours');
    await expect(phone.button('Buy for £1.99')).toBeVisible();
    await phone.group('Wasdale').click();
    await expect(phone.text(/of the missing .* of Up & over$/)).toBeVisible();
    await phone.tap('Back');

    const [download] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.tap('Export GPX'),
    ]);
    expect(readGpx(readFileSync(await download.path())).routes).toMatchObject([
        { name: 'Up & over', points: [{}, {}, {}] },
    ]);
    await phone.tap('More');
    await phone.tap('Delete');
    await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await phone.tap('Routes');
    await expect(phone.text('No routes yet')).toBeVisible();
});

test('an imported route of 2,000 points opens in the editor with only a few handles', async ({
    phone,
}) => {
    await (await phone.open()).tap('Routes');
    await phone.pickFile(
        'Import GPX',
        gpxFile({ routes: [{ name: 'Long', points: wander(6000, 0) }] }),
    );
    await expect(phone.text(/simplified from 6,000 points to 2,000/)).toBeVisible();
    await phone.tap('Add 1 route');
    await phone.group('Long').filter({ hasText: 'Pending' }).click();
    await phone.tap('Edit');
    await expect(phone.button('2,000 stops')).toBeVisible();
    expect(await phone.picture(/^Stop /).count()).toBeLessThanOrEqual(70);
    await phone.tap('More');
    await phone.tap('Reverse');
    await phone.tap('Back');
    await phone.tap('Discard');
    await expect(phone.button('Export GPX')).toBeVisible();
});

test('statistics sum the tracks, go back in time, and follow the units', async ({ phone }) => {
    await (await phone.open()).tap('Routes');
    const tracks = [
        newTrack('Today', 3601, Date.now()),
        newTrack('Last year', 601, +new Date(new Date().getFullYear() - 1, 5)),
    ];
    await phone.pickFile('Import GPX', gpxFile({ tracks: tracks.map(({ record }) => record) }));
    await phone.tap('Add 2 tracks');
    await expect(phone.group('Today')).toContainText('Pending');
    await phone.visit('Settings');
    await phone.choose('Miles and feet');
    await phone.visit('Statistics');
    await expect(phone.page.getByRole('radio', { name: /^2\.9.mi\s*Distance/ })).toBeVisible();
    await phone.choose(/^1.h\s*Moving time/);
    await expect(phone.text('Moving time, hours')).toBeVisible();
    await phone.page.getByRole('tab', { name: 'Year' }).click();
    await phone.tap('Earlier year');
    await expect(phone.page.getByRole('radio', { name: /^10.min\s*Moving time/ })).toBeVisible();
});

test('the list is drawn after the account changes twice while it is hidden', async ({
    phone,
    signedIn,
}) => {
    // Rows of two heights, whose average does not round exactly.
    const names = ['Scafell Pike by the Corridor Route and Mickledore', 'Gable', 'Sty Head'];
    const user = await signedIn();
    await phone.add(...names.map((name) => newRoute(name)));
    await phone.tap('Routes');
    await expect(phone.group('Gable')).toBeVisible();
    await phone.visit('Account');
    for (let change = 0; change < 2; change++) {
        await phone.tap('Sign out');
        await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
        await phone.tap('Sign in or sign up');
        await phone.signIn(user, { fromMenu: false });
    }
    await phone.tap('Back');
    for (const name of names) await expect(phone.group(name)).toBeInViewport();
});
