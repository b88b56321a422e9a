import axios from 'axios';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { httpApi } from '../../app/src/services/api/httpApi';
import { selectMapStatus } from '../../app/src/services/maps/mapStatus';
import { filePaths } from '../../app/src/services/maps/sharedFolders';
import { startSpecBackend } from '../../dev/server/specBackend';
import { FaultyProxy } from './FaultyProxy';
import { type SheetRecipe, writeNoiseSheet } from './packages';
import { scratchFolders } from './scratch';
import { TestPhone } from './TestPhone';

type NoiseSheet = Awaited<ReturnType<typeof writeNoiseSheet>>;

/** Call at the top of a spec, for the real API on a database of its own, and phones to use it. */
export function realWorld() {
    const phones: (TestPhone & { proxy: FaultyProxy })[] = [];
    let sheetCount = 0;

    const world = {
        backend: undefined! as Awaited<ReturnType<typeof startSpecBackend>>,

        async phone() {
            const proxy = new FaultyProxy(world.backend.apiUrl);
            const api = httpApi(axios.create({ baseURL: await proxy.listen(), proxy: false }));
            phones.push(Object.assign(new TestPhone(scratch(), api), { proxy }));
            return phones.at(-1)!;
        },
        write: (recipe: SheetRecipe = {}) =>
            writeNoiseSheet(join(scratch(), 'sheet.zip'), {
                id: `gb.25k.t${++sheetCount}`,
                ...recipe,
            }),
        async publish(recipe: SheetRecipe = {}) {
            const sheet = await world.write(recipe);
            await world.backend.publish(sheet.path);
            return { ...sheet, id: sheet.manifest.id };
        },
        /** Publishes a sheet, and puts it on the account that the phone is signed in to. */
        async give(phone: TestPhone, recipe: SheetRecipe = {}) {
            const sheet = await world.publish(recipe);
            await world.backend.grant(phone.state.account.user!.email, sheet.id);
            await phone.until(() =>
                phone.app.entitlements
                    .refresh('asked')
                    .then(() => phone.state.shop.owned[sheet.id]),
            );
            return { ...sheet, product: phone.state.shop.owned[sheet.id]! };
        },
        async publishCollection(recipes: SheetRecipe[]) {
            const { catalogue, collections } = world.backend.operator;
            const sheets = [];
            for (const recipe of recipes) sheets.push(await world.publish(recipe));
            const price = { amount_minor: 299, currency: 'GBP' } as const;
            const collection = await collections.create(
                { id: `gb.set${++sheetCount}`, name: 'Test Park', price },
                await catalogue.list(sheets.map(({ id }) => id)),
            );
            return { collection, sheets };
        },
        async giveCollection(phone: TestPhone, recipes: SheetRecipe[]) {
            const published = await world.publishCollection(recipes);
            await world.backend.grant(phone.state.account.user!.email, published.collection.id);
            await phone.app.entitlements.refresh('asked');
            return published;
        },
        async dropPhones() {
            for (const phone of phones.splice(0)) {
                phone.proxy.close();
                await phone.kill();
            }
        },
    };

    beforeAll(async () => {
        world.backend = await startSpecBackend();
    });
    afterEach(world.dropPhones);
    afterAll(() => world.backend.close());
    const scratch = scratchFolders();
    return world;
}

export const statusOn = (phone: TestPhone, id: string) => selectMapStatus(phone.state, id);

export const reaches = (phone: TestPhone, id: string, status: string) =>
    phone.until(() => statusOn(phone, id) === status);

/** Where one of a sheet's files, or a folder of them, is on the disk. */
export const pathOn = (phone: TestPhone, id: string, name: string) =>
    join(phone.folder, 'files', filePaths(id, phone.state.installs.maps[id])(name));

/**
 * Every file on a phone with its contents, less the basic map and the copies of records. A tile in
 * a shared folder is listed as if it were in its sheet's own.
 */
export function filesOn(phone: TestPhone): Record<string, string> {
    const root = join(phone.folder, 'files');
    const paths = readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)))
        .filter((path) => !/^(maps\/basic\.|backdrop)|\/record\.json$/.test(path));
    function underOwner(path: string) {
        const name = path.split('/').slice(2).join('/');
        const ids = Object.keys(phone.state.installs.maps);
        const owner = ids.find((id) => pathOn(phone, id, name) === join(root, path));
        return owner ? `maps/${owner}/${name}` : path;
    }
    return Object.fromEntries(
        paths.map((path) => [underOwner(path), readFileSync(join(root, path), 'base64')]),
    );
}

export function filesOf({ names, manifest, file }: NoiseSheet): Record<string, string> {
    return Object.fromEntries(
        names.map((name) => [
            `maps/${manifest.id}/${name}`,
            Buffer.from(file(name).bytes).toString('base64'),
        ]),
    );
}
