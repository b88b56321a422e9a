import { parseReference } from '@hachure/core';
import { expect } from '@playwright/test';
import { newRoute } from '../support/walks';
import { capture } from './support/capture';
import { SCAFELL, test, WASDALE } from './support/fixtures';

const LAKES = 'gb.25k.lakes';
const UP_SCAFELL_PIKE = ['NY 182 074', 'NY 195 074', 'NY 209 075', 'NY 215 072'].map(
    (reference) => ({
        ...parseReference(reference),
        ele: null,
    }),
);

test('a guest far away finds the Lake District, previews it, and buys it with little space', async ({
    phone,
    backend,
}) => {
    const tileAt = (zoom: number) =>
        phone.page.waitForResponse(
            (response) => response.url().includes(`/tiles/25000/${zoom}/`) && response.ok(),
        );

    await test.step('the shop says that nothing is near, and then shows the sheets themselves', async () => {
        await phone.open({ freeBytes: 100_000_000 });
        await phone.centreOn(57.19, -3.83, 9);
        await phone.visit('My Maps', 'Shop');
        await expect(phone.text('No 1:25,000 maps on sale here yet')).toBeVisible();
        await capture(phone, 'shop-nothing-near');
        await Promise.all([
            phone.page.waitForResponse(
                (response) => /tiles\/25000/.test(response.url()) && response.ok(),
            ),
            phone.tap('Go to the nearest'),
        ]);
        await capture(phone, 'shop-sheets');
    });

    await test.step('a search finds the sheets of both scales that cover it, and their collection', async () => {
        await phone.tap('Show as a list');
        for (const [text, covering, other] of [
            ['NY21', 'Borrowdale', 'Wasdale'],
            ['Wasdale Head', 'Wasdale', 'Borrowdale'],
            ['NY 2154 0721', 'Scafell and Langdale', 'Wasdale'],
            ['Lake District', 'Wasdale', 'Chamonix'],
            ['Langdale Pikes', 'Scafell and Langdale', 'Wasdale'],
        ]) {
            await phone.field('Search maps').fill(text);
            await expect(phone.group(other)).toBeHidden();
            for (const name of [covering, 'Central Fells', 'Lake District'])
                await expect(phone.group(name)).toBeVisible();
        }
        await capture(phone, 'shop-search');
        await phone.group('Scafell and Langdale').click();
        await expect(phone.text('Does not show rights of way, crags or walls.')).toBeVisible();
        await capture(phone, 'sheet-page');
    });

    await test.step('the preview has full detail', async () => {
        await Promise.all([tileAt(15), phone.tap('Preview')]);
        await capture(phone, 'sheet-preview');
        await phone.tap('Back');
        await phone.text('Where it lies').evaluate((title) => title.scrollIntoView());
        await capture(phone, 'sheet-page-scrolled');
    });

    await test.step('buying carries on after sign-in, warns of space first, and is confirmed', async () => {
        await phone.group('Lake District').click();
        await expect(phone.text('Saves £2.97 on buying them one by one.')).toBeVisible();
        await capture(phone, 'collection');
        await phone.tap('Buy for £4.99');
        await phone.signIn(await backend.signUp(), { fromMenu: false });
        await expect(phone.text('Not enough space')).toBeVisible();
        expect(await backend.sql('SELECT 1 FROM purchases')).toEqual([]);
        await capture(phone, 'buy-without-space');
        await phone.tap('Buy anyway');
        await expect(phone.text('This collection is yours.')).toBeVisible();
        await capture(phone, 'collection-owned');
        expect((await phone.state()).shop.owned).toMatchObject({ [WASDALE]: {}, [SCAFELL]: {} });
    });
});

test('one button buys the cheapest maps for a route, and installs just those that it needs', async ({
    phone,
    backend,
    signedIn,
}) => {
    await backend.operator.catalogue.setPrice(LAKES, { amount_minor: 349, currency: 'GBP' });
    await signedIn();
    await phone.add(newRoute('Scafell Pike', UP_SCAFELL_PIKE));
    await phone.visit('Routes & Tracks');
    await phone.group('Scafell Pike').click();
    await expect(phone.group('Central Fells')).toContainText('£2.99');
    await phone.choose('Most detailed');
    await phone.button('Buy for £3.49').scrollIntoViewIfNeeded();
    await capture(phone, 'route-offer');
    await phone.tap('Buy for £3.49');
    await expect(phone.text('Your installed maps cover all of it.')).toBeVisible({
        timeout: 90_000,
    });
    expect(Object.keys((await phone.state()).installs.maps).sort()).toEqual([WASDALE, SCAFELL]);
});
