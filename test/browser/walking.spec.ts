import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { capture } from './support/capture';
import { test } from './support/fixtures';
import { pan } from './support/renders';

const SEARCH = 'Place, postcode or grid reference';

async function find(phone, text: string) {
    await phone.tap('Find');
    await phone.field(SEARCH).fill(text);
}

test('acceptance 2, grid readout', async ({ phone }) => {
    await find(await phone.open({ connection: 'offline' }), '54.4500, −3.2100');
    await phone.field(SEARCH).press('Enter');
    await expect(phone.readout).toHaveAccessibleName('NY 21640 06741');
});

test('acceptance 3, outside Great Britain', async ({ phone }) => {
    await (await phone.open()).centreOn(48.8566, 2.3522, 9);
    await expect(phone.group('Map centre').getByText('—', { exact: true })).toBeVisible();
    await expect(phone.readout).toHaveAccessibleName('31U 452482 5411717');
});

test('acceptance 4, grid parsing', async ({ phone }) => {
    await find(await phone.open({ connection: 'offline' }), 'sd 37142 0747');
    await expect(phone.text('Not a recognised reference')).toBeVisible();
    await phone.field(SEARCH).fill('sd 37142 07478');
    await expect(phone.text('Not a recognised reference')).toBeHidden();
    await phone.group('SD 37142 07478').click();
    await expect(phone.readout).toHaveAccessibleName('SD 37142 07478');
});

test('acceptance 5, offline recording', async ({ phone }) => {
    const { clock } = phone.page;
    const walk = async (seconds: number) => {
        for (let second = 0; second < seconds; second++) await clock.fastForward(1000);
    };
    await clock.install();
    await phone.open({ connection: 'offline' });
    await phone.tap('Record a track');
    await expect(phone.button('Pause')).toBeVisible();
    await phone.page.evaluate(() => window.hachure.walkUpScafellPike(1.3));
    await phone.tap('Find');
    await walk(300);

    await phone.relaunch();
    await expect(phone.group(/^Elapsed: 0:0[5-9]/)).toBeVisible();
    await phone.tap('Stop');
    await phone.field('Name').fill('Ridge');
    await phone.tap('Save');
    await expect(phone.group('Recording')).toBeHidden();
    const [track] = await phone.page.evaluate(() =>
        window.hachure.services.library.newest('track'),
    );
    expect(track).toMatchObject({ name: 'Ridge', sync_state: 'pending' });
    expect(track.distance_m).toBeGreaterThan(300);
});

test('a place is found online, and needs a connection offline', async ({ phone }) => {
    await find(await phone.open({ connection: 'offline' }), 'scafel pike');
    await expect(phone.text('Needs a connection')).toBeVisible();
    await phone.set({ connection: 'mobile' });
    await phone.group('Scafell Pike').click();
    await expect(phone.readout).toHaveAccessibleName(/^NY 215\d\d 072\d\d$/);
});

test('a long press gives three grids, a waypoint and a way to go', async ({ phone, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await (await phone.open({ gpsWander: 0 })).centreOn(54.4542, -3.2116, 14);
    await phone.map.click({ button: 'right' });
    await expect(phone.button(/^Copy/)).toHaveCount(3);
    await phone.tap(/^Copy 30U/);
    expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toMatch(
        /^30U 4862\d\d 60340\d\d$/,
    );
    await phone.tap('Add waypoint');
    await phone.field('Name').fill('Café stop');
    await phone.tap('Save');

    await find(phone, 'cafe');
    await phone.group('Café stop').click();
    await phone.picture('Waypoint Café stop').click();
    await phone.tap('Go to');
    await expect(phone.page.getByTestId('way-arrow')).toHaveAttribute('style', /rotate\(-25deg\)/);
    await phone.tap(/^Café stop\s*3\.2.km away · 113° magnetic/);
    await phone.choose('True north');
    await expect(phone.text(/^3\.2.km away · 115°.true/).last()).toBeVisible();

    await phone.tap('Back');
    await phone.picture('Waypoint Café stop').click();
    await phone.tap('Rename');
    await phone.field('Name').fill('x'.repeat(61));
    await expect(phone.text(/^Use 60 characters at most/)).toBeVisible();
    await phone.field('Name').fill('Cairn');
    await phone.tap('Save');
    await expect(phone.button('Stop going to Cairn')).toBeVisible();
    await phone.picture('Waypoint Cairn').click();
    await phone.tap('Delete waypoint');
    await phone.tap('Delete');
    await expect(phone.picture('Waypoint Cairn')).toBeHidden();
});

test('the map follows the walker until it is panned, and a lost signal greys the dot', async ({
    phone,
}) => {
    await phone.page.clock.install();
    await (await phone.open({ gpsWander: 0, hasSignal: false })).tap('Locate me');
    await expect(phone.text('Finding your position')).toBeVisible();
    await phone.page.clock.fastForward(20_000);
    await expect(phone.text('No GPS signal')).toBeVisible();
    await phone.set({ hasSignal: true });
    await expect(phone.readout).toHaveAccessibleName(/^NY 1866\d 0863\d$/);
    await phone.set({ position: { lat: 54.45, lon: -3.21 } });
    await expect(phone.readout).toHaveAccessibleName('NY 21640 06741');
    await pan(phone);
    await expect(phone.button('Locate me')).toBeVisible();

    await phone.set({ hasSignal: false });
    await phone.page.clock.fastForward(120_000);
    await expect(phone.picture('Your last known position')).toBeAttached();
    await phone.tap('Show me my own reference');
    await expect(phone.picture('NY 21640 06741')).toBeVisible();
    await expect(phone.group(/^Age of fix: 2.min/)).toBeVisible();
    await expect(phone.text(/^No GPS signal. This is where you were 2.min ago/)).toBeVisible();
    await phone.tap('Mark spot');
    await phone.tap('Save');
    await expect(phone.text(/^Marked at .* is saved as a waypoint/)).toBeVisible();
    const [sms] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.tap('Send by text message'),
    ]);
    expect(readFileSync(await sms.path(), 'utf8')).toContain('NY 21640 06741');
    await phone.tap('Close');
    await phone.visit('Compass & GPS');
    await expect(phone.group('km/h now: —')).toBeVisible();
});

test('refused permissions are explained, and the map works on', async ({ phone }) => {
    await phone.open({ location: 'refused' });
    for (const button of ['Locate me', 'Record a track']) {
        await phone.tap(button);
        await expect(phone.button('Open Settings')).toBeVisible();
        await phone.tap('Not now');
    }
    await phone.set({ location: 'foreground_only' });
    await phone.tap('Record a track');
    await expect(phone.text(/recording continues only while the screen is on/)).toBeVisible();
    await expect
        .poll(async () => (await phone.state()).recording.line.tail.length)
        .toBeGreaterThan(0);
    await phone.set({ accuracyM: 120 });
    await expect(phone.text('Waiting for a good GPS signal.')).toBeVisible();
    await expect(phone.button('Settings')).toBeVisible();
});

test('a double tap on Record only records, and a flat battery ends the walk where it died', async ({
    phone,
}) => {
    const { page } = phone;
    await page.clock.install();
    await phone.open();
    for (const hand of ['Left-handed', 'Right-handed']) {
        await phone.visit('Settings');
        await phone.choose(hand);
        await phone.tap('Back');
        await phone.button('Record a track').dblclick({ delay: 80 });
        await expect(phone.group(/^Elapsed: 0:00:(?!0[01])/)).toBeVisible();
        await expect(page.getByRole('alertdialog')).toBeHidden();

        await phone.set({ hasSignal: false });
        await page.clock.fastForward('15:00:00');
        await phone.relaunch();
        await phone.set({ hasSignal: true });
        await expect(phone.text(/^Recording broke off at \d\d:\d\d$/)).toBeVisible();
        await capture(phone, 'recording-interrupted');
        await phone.tap('End there');
        await phone.tap('Save');
        await expect(phone.group('Recording')).toBeHidden();
    }
});

test('the rose takes the short way through north, and gives way when it cannot be trusted', async ({
    phone,
}) => {
    await (await phone.open({ headingDeg: 352 })).visit('Compass & GPS');
    await expect(phone.picture('350°')).toBeVisible();
    const leastCosine = phone.page.getByTestId('rose').evaluate(async (rose) => {
        const cosines = [];
        window.hachure.simulation.set({ headingDeg: 22 });
        while (Math.abs(cosines.at(-1) - Math.cos(Math.PI / 9)) > 0.001 || cosines.length === 0) {
            await new Promise(requestAnimationFrame);
            cosines.push(new DOMMatrix(getComputedStyle(rose).transform).a);
        }
        return Math.min(...cosines);
    });
    expect(await leastCosine).toBeGreaterThan(0.9);
    await phone.set({ compass: 'poor' });
    await expect(phone.text(/figure of eight/)).toBeVisible();
    await phone.set({ compass: 'absent' });
    await expect(phone.text('Heading from GPS movement')).toBeVisible();
});
