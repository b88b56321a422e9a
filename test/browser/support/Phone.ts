import type { Page } from '@playwright/test';
import type { NewItem } from '../../../app/src/services/library/writeEdit';
import type { Simulation } from '../../../dev/browser/simulation';

/** The app in a browser, driven as its user would drive it, and the panel's simulation beside it. */
export class Phone {
    readonly errors: string[] = [];

    constructor(
        readonly page: Page,
        private readonly controlUrl: string,
    ) {
        page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
        page.on('console', (message) => {
            // The browser itself logs each refused request, and many tests mean them to be refused.
            if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
                this.errors.push(message.text());
        });
    }

    button = (name: string | RegExp) =>
        this.page.getByRole('button', { name, exact: true }).filter({ visible: true });
    text = (text: string | RegExp) =>
        this.page.getByText(text, { exact: true }).filter({ visible: true });
    field = (name: string) => this.page.getByLabel(name, { exact: true }).filter({ visible: true });
    group = (name: string | RegExp) =>
        this.page.getByRole('group', { name, exact: true }).filter({ visible: true });
    picture = (name: string | RegExp) =>
        this.page.getByRole('img', { name, exact: true }).filter({ visible: true });
    tap = (name: string | RegExp) => this.button(name).last().click();
    choose = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true }).click();
    toggle = (name: string) => this.page.getByRole('switch', { name }).click();

    get map() {
        return this.page
            .locator('[data-testid=map]:not([aria-hidden=true] *)')
            .filter({ visible: true })
            .last();
    }

    get readout() {
        return this.group('Map centre').getByRole('img');
    }

    async open(changes: Partial<Simulation> = {}): Promise<this> {
        await this.page.addInitScript(
            (json) => (localStorage['device-panel'] ??= json),
            JSON.stringify({ linkBytesPerS: 0, ...changes }),
        );
        await this.page.goto(`${process.env.APP_URL}/?panel=off&control=${this.controlUrl}`);
        await this.readout.waitFor();
        return this;
    }

    /** As good as killing the app and opening it again. */
    async relaunch(): Promise<void> {
        // No thumb is quick enough to kill the app before the write of its last tap.
        await this.page.evaluate(() => window.hachure.services.database.all('SELECT 1'));
        await this.page.reload();
        await this.readout.waitFor();
    }

    set(changes: Partial<Simulation>): Promise<void> {
        return this.page.evaluate((changes) => window.hachure.simulation.set(changes), changes);
    }

    basicMapUnpacked(): Promise<unknown> {
        return this.page.evaluate(() => window.hachure.services.startup.settled());
    }

    /** Saves records without going through the screens that make them. */
    add(...items: NewItem[]): Promise<string[]> {
        return this.page.evaluate((records) => window.hachure.services.library.add(records), items);
    }

    state() {
        return this.page.evaluate(() => window.hachure.services.store.getState());
    }

    /** The map's layers, lowest first, with each shared folder named by the sheets in it. */
    async layers(): Promise<string> {
        const { tileSources } = (await this.state()).installs;
        const sheetsIn = (folder: string) =>
            Object.keys(tileSources).filter((id) => tileSources[id]!.sharedFolder === folder);
        const folders = (await this.map.getAttribute('data-layers'))!.split(' ');
        return folders.map((folder) => sheetsIn(folder).join('+') || folder).join(' ');
    }

    /** Opens a screen from the menu, and then one of its tabs. */
    async visit(screen: string, tab?: string): Promise<void> {
        const menu = this.page.getByRole('navigation', { name: 'Menu' });
        while (!(await menu.isVisible()))
            await this.button(/^(Menu|Back)$/)
                .last()
                .click();
        await menu.getByRole('button', { name: screen, exact: true }).click();
        if (tab) await this.page.getByRole('tab', { name: tab }).click();
    }

    async signIn(
        { email, password }: { email: string; password: string },
        { fromMenu = true } = {},
    ): Promise<void> {
        if (fromMenu) {
            await this.visit('Account');
            await this.tap('Sign in or sign up');
        }
        await this.field('E-mail').fill(email);
        await this.field('Password').fill(password);
        await this.tap('Sign in');
        await this.field('Password').waitFor({ state: 'hidden' });
    }

    async centreOn(lat: number, lon: number, zoom: number): Promise<void> {
        const action = { type: 'map/mapRequested', payload: { centre: { lat, lon }, zoom } };
        await this.page.evaluate(
            (request) => void window.hachure.services.store.dispatch(request),
            action,
        );
        await this.mapDrawn();
    }

    /** Waits until no map in view has drawn anything for a few frames. */
    async mapDrawn(): Promise<void> {
        await this.page.evaluate(async () => {
            for (let quietFrames = 0; quietFrames < 12; quietFrames++) {
                await new Promise(requestAnimationFrame);
                if (
                    [...document.querySelectorAll('[data-drawing]')].some((map) =>
                        map.checkVisibility(),
                    )
                )
                    quietFrames = 0;
            }
        });
    }

    async pickFile(
        buttonName: string,
        file: string | { name: string; buffer: Buffer },
    ): Promise<void> {
        const [chooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.tap(buttonName),
        ]);
        await chooser.setFiles(
            typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' },
        );
    }
}
