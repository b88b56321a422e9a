import { expect } from '@playwright/test';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startSpecBackend } from '../../../dev/server/specBackend';
import { ROOT } from '../../phoneBuild/expo';
import { test as base } from './fixtures';

/** Serves a copy of the build, which the test may change. */
const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    backend: async ({}, provide, { outputDir: desktopDir }) => {
        cpSync(join(ROOT, 'desktop/dist'), desktopDir, { recursive: true });
        const backend = await startSpecBackend({ settings: { desktopDir } });
        await provide(backend);
        await backend.close();
    },
});

test('it can be installed, asks for lasting storage, and keeps a draft through a new version', async ({
    desktop,
    backend,
}, { outputDir }) => {
    const { page } = desktop;
    function edit(name: string, from: RegExp, to: string) {
        const path = join(outputDir, name);
        writeFileSync(path, readFileSync(path, 'utf8').replaceAll(from, to));
    }
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
    await (await desktop.open()).tap('New route');
    await desktop.map.press('Enter');
    await expect(desktop.picture('Stop 1')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    expect(await page.evaluate(() => window.asked)).toBe(true);
    const browser = await page.context().newCDPSession(page);
    // Every test's window is a private one, and nothing else stands in the way.
    expect((await browser.send('Page.getInstallabilityErrors')).installabilityErrors).toMatchObject(
        [{ errorId: 'in-incognito' }],
    );

    edit('index.html', /<body>/g, '<body id="next">');
    edit('service-worker.js', /"[0-9a-f]{40}"/g, '"next"');
    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    await expect(desktop.text(/^A new version of Hachure is ready/)).toBeVisible();
    await expect(page.locator('#next')).toHaveCount(0);

    await backend.stopApi();
    await page.reload();
    await expect(page.locator('#next').getByRole('img', { name: 'Stop 1' })).toBeVisible();
});
