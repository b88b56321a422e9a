import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test as base } from '../support/fixtures';
import { Phone } from '../support/Phone';

const LAPTOP = { width: 1280, height: 720 };
const SIZES = { monitor: { width: 1920, height: 1080 }, laptop: LAPTOP };

/** The production build, as the real server serves it. It has no simulator and exposes no state. */
export class Desktop extends Phone {
    theme = 'light';

    async open(path = '/') {
        await this.page.goto(path);
        await this.page.getByRole('navigation', { name: 'Menu' }).waitFor({ timeout: 60_000 });
        return this;
    }

    async signOut(computer: 'Keep' | 'Clear') {
        await this.visit('Account');
        await this.tap('Sign out');
        await this.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
        await this.tap(computer);
    }

    /** Saves a picture at each size, and runs axe. */
    async capture(name: string) {
        const { page } = this;
        for (const size of process.env.SCREENS ? Object.keys(SIZES) : ['laptop']) {
            await page.setViewportSize(SIZES[size]);
            await this.mapDrawn();
            await page.screenshot({ path: `screens/${size}-${this.theme}/${name}.png` });
        }
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft(serious, name).toEqual([]);
    }
}

export const test = base.extend<{ desktop: Desktop }>({
    desktop: async ({ browser, backend }, provide) => {
        const context = await browser.newContext({
            baseURL: backend.apiUrl,
            viewport: LAPTOP,
            deviceScaleFactor: 1,
        });
        const desktop = new Desktop(await context.newPage(), backend.controlUrl);
        await provide(desktop);
        await context.close();
        expect(desktop.errors).toEqual([]);
    },
});
