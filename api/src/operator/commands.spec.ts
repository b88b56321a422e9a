import { PREVIEW_FILE } from '@hachure/core';
import { unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';
import { type SheetRecipe, writeNoiseSheet } from '../../../test/support/packages';
import { runOperator } from '../../../test/support/runOperator';
import { scratchFolders } from '../../../test/support/scratch';
import { parsePrice } from './price';

const scratch = scratchFolders();
let backend: SpecBackend;
beforeAll(async () => (backend = await startSpecBackend()));
afterAll(() => backend.close());

const operator = (...words: string[]) => runOperator(backend, ...words);
const zipOf = async (recipe: SheetRecipe) =>
    (await writeNoiseSheet(join(scratch(), 'a.zip'), recipe)).path;
const onSale = async (id: string) =>
    (await backend.guest.get('/maps')).body.products.find((map) => map.id === id);
const storedFolders = (id = '') => readdirSync(join(backend.options.dataDir, 'maps', id));

describe('publishing', () => {
    it('keeps the price through editions, and the files of the last two', async () => {
        const id = 'gb.25k.editions';
        const said = await operator('publish', await zipOf({ id }), '--price', '£1.99');
        expect(said).toMatch(/gb.25k.editions +edition 1 .* £1.99 +on sale +Test Fells/);
        await operator('price', id, '2,49 €');
        await operator('publish', await zipOf({ id, version: 2 }), await zipOf({ id, version: 5 }));
        expect(await onSale(id)).toMatchObject({
            version: 5,
            price: { amount_minor: 249, currency: 'EUR' },
        });
        expect(storedFolders(id)).toEqual(['2', '5']);
        await expect(operator('publish', await zipOf({ id, version: 5 }))).rejects.toThrow(
            'higher number',
        );
    });

    it('carries on past what an interrupted batch had already published', async () => {
        const zips = [await zipOf({ id: 'gb.25k.first' }), await zipOf({ id: 'gb.25k.second' })];
        await operator('publish', zips[0], '--price', '£1.99');
        expect(await operator('publish', ...zips, '--price', '£1.99')).toMatch(
            /already published.*gb.25k.second +edition 1/s,
        );
    });

    it.each([
        ['needs a price', {}, (zip) => zip],
        ['has no preview/page.jpg', { leftOut: (name) => name === PREVIEW_FILE }, (zip) => zip],
        ['does not match its hash', {}, (zip) => zip.fill(0, 100, 110)],
        ['cut short', {}, (zip) => zip.subarray(0, 5000)],
        ['zipped again', {}, (zip) => zipSync(unzipSync(zip))],
    ])('says "%s", and leaves nothing behind', async (reason, recipe, spoil) => {
        const [path, before] = [await zipOf({ id: 'gb.25k.bad', ...recipe }), storedFolders()];
        writeFileSync(path, spoil(readFileSync(path)));
        await expect(operator('publish', path)).rejects.toThrow(reason);
        expect(storedFolders()).toEqual(before);
        expect(await onSale('gb.25k.bad')).toBeUndefined();
    });
});

describe('ownership', () => {
    it('outlasts a withdrawal, as does a purchase that was under way', async () => {
        const id = 'gb.25k.withdrawn';
        await backend.publishNoise({ id });
        const { calls } = await backend.signUp();
        await operator('withdraw', id);
        await backend.publishNoise({ id, version: 2 });

        expect(await onSale(id)).toBeUndefined();
        expect(await operator('list')).toMatch(/gb.25k.withdrawn .* withdrawn/);
        const { body } = await calls.post('/maps/purchases').send(backend.appStore.sell(id));
        expect(body.product.for_sale).toBe(false);
        await calls.get(`/maps/${id}/download`).expect(200);
        await operator('offer', id);
        expect(await onSale(id)).toBeDefined();
    });

    it('is revoked beyond the reach of Restore, and can be granted again', async () => {
        const id = 'gb.25k.revoked';
        await backend.publishNoise({ id });
        const [{ calls, email }, receipt] = [await backend.signUp(), backend.appStore.sell(id)];
        await calls.post('/maps/purchases').send(receipt).expect(200);

        expect(await operator('revoke', email, id)).toContain('no longer owns');
        await calls.post('/maps/purchases').send(receipt).expect(422);
        expect(await operator('list', email)).toBe('No maps.');
        await operator('grant', email.toUpperCase(), id);
        await calls.get(`/maps/${id}/download`).expect(200);
    });

    it('names an account or a map that does not exist', async () => {
        const { email } = await backend.signUp();
        await expect(operator('grant', 'no@example.com', 'x')).rejects.toThrow(
            'no account for no@',
        );
        await expect(operator('grant', email, 'gb.none')).rejects.toThrow('no map gb.none');
        await expect(operator('withdraw', 'gb.none')).rejects.toThrow('no map gb.none');
    });
});

it.each(['1.99', '£', '£0', '£-1', '£1.999', '$2', '£1,000', '£1 EUR'])(
    '%s is not a price',
    (text) => {
        expect(() => parsePrice(text)).toThrow('such as £1.99');
    },
);
