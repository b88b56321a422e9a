import { expect } from '@playwright/test';
import { extractTextItems, getDocumentProxy } from 'unpdf';
import { aRoute, push, writeOf } from '../../../dev/server/specRecords';
import { test } from './fixtures';

const mm = (points) => (points * 25.4) / 72;
const spacingMm = (places) => (Math.max(...places) - Math.min(...places)) / (places.length - 1);
const sizeMm = async (pdf) => (await pdf.getPage(1)).view.slice(2).map(mm).map(Math.round);

/** Presses Print, and gives what the browser's dialog would. */
async function print({ page, tap }) {
    await page.evaluate('window.asked = false; void (window.print = () => (window.asked = true))');
    await tap(/^Print \d+ map/);
    await expect.poll(() => page.evaluate('window.asked')).toBe(true);
    return getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
}

test('a kilometre prints 40 mm long at 1:25,000', async ({ desktop, backend }) => {
    const { page } = desktop;
    const user = await backend.signUp();
    // Six kilometres due north, which takes two pages.
    const route = aRoute({ points: [54.42, 54.474].map((lat) => ({ lat, lon: -3.2, ele: null })) });
    await push(user, writeOf(route));
    await (await desktop.open()).signIn(user);
    await desktop.visit('Routes');
    await desktop.group(route.record.name).click();
    await page.getByRole('main').getByRole('button', { name: 'Print' }).click();

    const pdf = await print(desktop);
    expect(await sizeMm(pdf)).toEqual([210, 297]);
    const { items: pages } = await extractTextItems(pdf);
    const numbers = pages[0]
        .filter(({ str }) => /^\d\d$/.test(str))
        .map(({ x, y, width }) => ({ x: mm(x + width / 2), y: 297 - mm(y) }));
    expect(spacingMm(numbers.filter(({ y }) => y < 13).map(({ x }) => x)) / 40).toBeCloseTo(1, 2);
    expect(spacingMm(numbers.filter(({ x }) => x < 12).map(({ y }) => y)) / 40).toBeCloseTo(1, 2);
    expect(pages.map((items) => items.map(({ str }) => str).join(''))).toEqual([
        expect.stringMatching(/Map 1 of 2.*1 km.*OpenStreetMap/),
        expect.stringContaining('Map 2 of 2'),
        expect.stringContaining('Route card'),
    ]);

    for (const choice of ['The view', '1:50,000', 'Landscape']) await desktop.choose(choice);
    expect(await sizeMm(await print(desktop))).toEqual([297, 210]);
});
