import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Phone } from './Phone';

const SIZES = {
    small: { width: 320, height: 568 },
    tablet: { width: 1180, height: 820 },
    landscape: { width: 844, height: 390 },
    phone: { width: 390, height: 844 },
};
const THEMES = ['dark', 'contrast', 'light'];
/** `npm test` checks one look. `npm run screens` sets this to match them all. */
const WANTED = new RegExp(process.env.SCREENS ?? 'phone-light');

/** Saves a picture of the screen as it stands, in each size and theme, and runs axe on it. */
export async function capture(phone: Phone, name: string): Promise<void> {
    const { page } = phone;
    async function dress(size: keyof typeof SIZES, theme: string) {
        await page.setViewportSize(SIZES[size]);
        await page.evaluate(
            (payload) =>
                void window.hachure.services.store.dispatch({
                    type: 'settings/settingsChanged',
                    payload,
                }),
            { theme },
        );
        await phone.mapDrawn();
    }
    if (!name.includes('notice'))
        await page.evaluate(
            () =>
                void window.hachure.services.store.dispatch({
                    type: 'notice/noticeShown',
                    payload: null,
                }),
        );
    await phone.basicMapUnpacked();
    // For panels and the drawer to finish sliding.
    await page.waitForTimeout(400);
    for (const size in SIZES) {
        for (const theme of THEMES.filter((each) => WANTED.test(`${size}-${each}`))) {
            await dress(size, theme);
            await page.screenshot({ path: `screens/${size}-${theme}/${name}.png` });
            if (size !== 'phone') continue;
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const serious = violations.filter(
                ({ impact }) => impact === 'serious' || impact === 'critical',
            );
            expect
                .soft(
                    serious.map(
                        ({ id, nodes }) =>
                            `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].any[0]?.message}`,
                    ),
                    `${name}, ${theme}`,
                )
                .toEqual([]);
        }
    }
    await dress('phone', 'light');
}
