import { parseReference } from '@hachure/core';
import { expect } from '@playwright/test';
import { newRoute } from '../support/walks';
import { capture } from './support/capture';
import { install, test, WASDALE } from './support/fixtures';

const POINTS = Object.entries({
    'NY 1866 0863': 78,
    'NY 1866 0830': 74,
    'NY 1880 0780': 150,
    'NY 1905 0740': 215,
    'NY 1955 0742': 305,
}).map(([reference, ele]) => {
    const { lat, lon } = parseReference(reference);
    return { lat, lon, ele };
});

const NO_DOUBLE_TAP = { delay: 500 };

/** The share of the map that has no control, card or bar over it. */
const clearShare = (phone) =>
    phone.map.evaluate((map) => {
        let [clear, all] = [0, 0];
        for (let y = 2; y < map.clientHeight; y += 4) {
            for (let x = 2; x < innerWidth; x += 8, all++)
                clear += Number(map.contains(document.elementFromPoint(x, y)));
        }
        return clear / all;
    });

test('a route is followed, strayed from and finished, with a recording and a target', async ({
    phone,
    signedIn,
}) => {
    const { page } = phone;
    const alerts = () =>
        page.evaluate(() =>
            window.hachure.services.device.notifications.sounded.map(({ title }) => title),
        );
    async function walkUntil(sign) {
        while (!(await sign.isVisible())) await page.clock.fastForward(1000);
        await page.evaluate(() => window.hachure.standStill());
    }
    await page.clock.install();
    await signedIn(WASDALE);
    await install(phone, 'Wasdale');
    await phone.set({ connection: 'offline', allowsNotifications: false });
    await page.clock.setSystemTime(Date.UTC(new Date().getFullYear() + 1, 0, 7, 15, 55));
    const route = newRoute('Brown Tongue', POINTS);
    route.record.stops = [{ ...POINTS[3], index: 3, leg: 'straight', name: 'Lingmell Gill' }];
    await phone.add(route);

    await test.step('it starts from the map, and says that it cannot warn from a pocket', async () => {
        await phone.visit('Routes & Tracks');
        await phone.group('Brown Tongue').click();
        await expect(phone.button('Follow')).toBeVisible();
        await phone.tap('Show on map');
        await phone.mapDrawn();
        await phone.map.click({ button: 'right' });
        await phone.tap('Go to');
        await phone.tap('Record a track');
        await capture(phone, 'route-shown');
        await phone.tap('Follow');
        await expect(phone.text('Hachure cannot warn you from a pocket')).toBeVisible();
        await phone.tap('Not now');
        await phone.set({ allowsNotifications: true });
    });

    await test.step('it counts down, and leaves the map in view', async () => {
        await page.evaluate((points) => window.hachure.walkAlong(points, 12), POINTS);
        await walkUntil(phone.group(/^To go: 1\.[12].km/));
        await expect(phone.text('Lingmell Gill')).toBeVisible();
        await expect(phone.text('After sunset')).toBeVisible();
        await capture(phone, 'following');
        expect(await clearShare(phone)).toBeGreaterThan(0.7);

        await phone.tap('Show more');
        await capture(phone, 'following-expanded');
        for (const [width, height] of [
            [320, 568],
            [800, 360],
            [390, 844],
        ]) {
            await page.setViewportSize({ width, height });
            for (const toggle of ['Show less', 'Show more']) {
                for (const name of ['Show me my own reference', 'Layers', 'Stop', toggle])
                    await expect(phone.button(name)).toBeInViewport({ ratio: 0.99 });
                await phone.button(toggle).click(NO_DOUBLE_TAP);
            }
        }
        await phone.button('Show less').click(NO_DOUBLE_TAP);
    });

    await test.step('straying sounds an alert, and coming back another', async () => {
        await page.evaluate(() => window.hachure.stray());
        await walkUntil(phone.text('Off the route'));
        await capture(phone, 'off-route');
        await phone.tap('Silence');
        await page.evaluate(() => window.hachure.returnToLine());
        await walkUntil(phone.group(/^To go/));
        await expect.poll(alerts).toEqual(['You are off the route', 'Back on the route']);
    });

    await test.step('it survives a kill, arrives, and leads back', async () => {
        await phone.relaunch();
        await page.evaluate((rest) => {
            const { simulation, walkAlong } = window.hachure;
            walkAlong([{ ...simulation.get().position, ele: null }, ...rest], 25);
        }, POINTS.slice(2));
        await walkUntil(phone.text('You have arrived'));
        await phone.tap('Done');
        await phone.tap('Show more');
        await phone.tap('Back the way I came');
        await expect(phone.group(/^To go: (1\.9|2\.\d).km/)).toBeVisible();
    });
});
