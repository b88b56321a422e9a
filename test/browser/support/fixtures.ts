import { test as base, expect } from '@playwright/test';
import { join } from 'node:path';
import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';
import { Phone } from './Phone';

export const SAMPLES = join(__dirname, '../../../dev/maps');
export const WASDALE = 'gb.25k.ny10';
export const SCAFELL = 'gb.25k.ny20';
export const CENTRAL_FELLS = 'gb.50k.ny10';

interface Fixtures {
    /** The real API, with the sample maps, on a database of this test's own. */
    backend: SpecBackend;
    phone: Phone;
    secondPhone: Phone;
    /** Opens the phone, signed in to a new account that owns these maps. */
    signedIn(...productIds: string[]): ReturnType<SpecBackend['signUp']>;
}

export const test = base.extend<Fixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    backend: async ({}, provide) => {
        const backend = await startSpecBackend({ samplesDir: SAMPLES });
        await provide(backend);
        await backend.close();
    },
    phone: async ({ page, backend }, provide) => {
        const phone = new Phone(page, backend.controlUrl);
        await provide(phone);
        expect(phone.errors).toEqual([]);
    },
    secondPhone: async ({ browser, backend }, provide) => {
        const phone = new Phone(await browser.newPage(), backend.controlUrl);
        await provide(phone);
        await phone.page.close();
        expect(phone.errors).toEqual([]);
    },
    signedIn: ({ phone, backend }, provide) =>
        provide(async (...productIds) => {
            const user = await backend.signUp();
            for (const id of productIds) await backend.grant(user.email, id);
            await phone.open();
            await phone.signIn(user);
            await phone.tap('Back');
            await phone.page.waitForFunction(
                'hachure.services.store.getState().sync.lastSyncedAtMs',
            );
            return user;
        }),
});

export async function install(phone: Phone, ...names: string[]): Promise<void> {
    await phone.visit('My Maps', 'Bought');
    for (const name of names)
        await phone.group(name).getByRole('button', { name: 'Download', exact: true }).click();
    for (const name of names)
        await expect(phone.group(name).getByText('Installed', { exact: true })).toBeVisible({
            timeout: 90_000,
        });
}
