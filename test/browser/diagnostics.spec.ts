import { expect } from '@playwright/test';
import { text } from 'node:stream/consumers';
import { capture } from './support/capture';
import { test } from './support/fixtures';

test("one screen's crash leaves the map and a recording running, and is logged", async ({
    phone,
}) => {
    const { page } = phone;
    await phone.open();
    await phone.tap('Record a track');
    await phone.visit('Settings');

    const setPace = (pace_kmh) =>
        page.evaluate((action) => void window.hachure.services.store.dispatch(action), {
            type: 'settings/settingsChanged',
            payload: { pace_kmh },
        });
    // Settings cannot turn this into a number.
    await setPace({ valueOf: null, toString: null });
    await expect(phone.text('This screen stopped working')).toBeVisible();
    await capture(phone, 'screen-crashed');
    await phone.tap('Back');
    await expect(phone.group('Recording')).toBeVisible();

    await setPace(5);
    await phone.visit('Settings');
    await phone.tap(/^About/);
    await capture(phone, 'about');
    const [shared] = await Promise.all([
        page.waitForEvent('download'),
        phone.tap('Share diagnostics'),
    ]);
    expect(await text(await shared.createReadStream())).toMatch(
        /^Hachure [^]*Drawing a screen: TypeError/,
    );
    expect(phone.errors.splice(0).join()).toMatch(/TypeError/);
});

test('a damaged database is repaired in the browser too, and the user is told', async ({
    phone,
}) => {
    await (await phone.open()).basicMapUnpacked();
    await phone.add({ kind: 'waypoint', record: { name: 'Cairn', lat: 54.45, lon: -3.21 } });
    await phone.page.evaluate(() =>
        window.hachure.services.database.all('PRAGMA wal_checkpoint(TRUNCATE)'),
    );
    const appUrl = phone.page.url();
    await phone.page.goto(new URL('metadata.json', appUrl).href);
    // The browser's SQLite puts 4 kB of its own before the database.
    const zeroSecondPage = () =>
        phone.page.evaluate(async () => {
            const root = await navigator.storage.getDirectory();
            for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
                if ((await handle.getFile()).size < 50_000) continue;
                const file = await handle.createWritable({ keepExistingData: true });
                await file.write({ type: 'write', position: 8192, data: new Uint8Array(4096) });
                await file.close();
            }
        });
    await expect(zeroSecondPage).toPass();

    await phone.page.goto(appUrl);

    await expect(phone.text('A damaged file was repaired')).toBeVisible();
    await capture(phone, 'database-repaired');
    await phone.tap('OK');
    await phone.tap('Find');
    await expect(phone.text('Cairn')).toBeVisible();
});
