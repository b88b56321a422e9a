import { areaKm2, type Bbox, outlineOfBbox } from '@hachure/core';
import { parse } from 'csv-parse/sync';
import { decodeJwt } from 'jose';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';
import { writeNoiseSheet } from '../../../test/support/packages';
import { runOperator } from '../../../test/support/runOperator';
import { scratchFolders } from '../../../test/support/scratch';

/** Four sheets in a row, from west to east. */
const [A, B, C, D] = ['gb.25k.a', 'gb.25k.b', 'gb.25k.c', 'gb.25k.d'];
const columns = (from: number, to: number): Bbox => [-3 + from / 8, 54, -3 + to / 8, 54.125];

const scratch = scratchFolders();
let backend: SpecBackend;
let buyer: SpecUser;
let serial = 0;
beforeAll(async () => {
    backend = await startSpecBackend();
    for (const [index, id] of [A, B, C, D].entries())
        await backend.publishNoise({ id, bbox: columns(index, index + 1), max_zoom: 10 });
    await backend.publishNoise({ id: 'gb.50k.a', scale: 50000, bbox: columns(0, 2), max_zoom: 10 });
});
beforeEach(async () => (buyer = await backend.signUp()));
afterAll(() => backend.close());

const operator = (...words: string[]) => runOperator(backend, ...words);
const shop = async () => (await backend.guest.get('/maps')).body;
const offered = async (id: string) => (await shop()).collections.find((found) => found.id === id);
const entitlements = async () => (await buyer.calls.get('/maps/entitlements')).body;
const ownedIds = async () =>
    (await entitlements()).entitlements.map(({ product_id }) => product_id).sort();

async function create(...words: string[]): Promise<string> {
    const id = `gb.set${++serial}`;
    await operator('collection', 'create', id, '--name', 'Fells', '--price', '£2.99', ...words);
    return id;
}

async function buy(id: string) {
    const receipt = backend.appStore.sell(id);
    const { body } = await buyer.calls.post('/maps/purchases').send(receipt).expect(200);
    const revoked = () =>
        backend.appStore.sell(id, { ...decodeJwt(receipt.proof), revocationDate: Date.now() });
    const refund = () =>
        backend.guest
            .post('/stores/apple/notifications')
            .send(backend.appStore.notify('REFUND', revoked()))
            .expect(204);
    return { body, refund };
}

function fileOf(contents: unknown): string {
    const path = join(scratch(), 'area.geojson');
    writeFileSync(
        path,
        typeof contents === 'string' ? contents : `\uFEFF${JSON.stringify(contents)}`,
    );
    return path;
}
const feature = (name: string, ...boxes: Bbox[]) => ({
    type: 'Feature',
    properties: { NAME: name },
    geometry: { type: 'MultiPolygon', coordinates: boxes.map((bbox) => [outlineOfBbox(bbox)]) },
});

describe('making a collection', () => {
    it('takes a list, and outlines each area that its sheets cover', async () => {
        const collection = await offered(await create(A, B, D, A));
        const sheets = (await shop()).products.filter(({ id }) => [A, B, D].includes(id));
        expect(collection).toMatchObject({
            name: 'Fells',
            sheet_ids: [A, B, D],
            bbox: columns(0, 4),
            size_bytes: sheets.reduce((sum, sheet) => sum + sheet.size_bytes, 0),
            price: { amount_minor: 299, currency: 'GBP' },
        });
        const sheetKm2 = areaKm2(sheets[0].outline);
        expect(collection.outlines.map((edge) => Math.round(areaKm2(edge) / sheetKm2))).toEqual([
            2, 1,
        ]);
    });

    it('takes the sheets of one scale that an outline overlaps, and not those it only touches', async () => {
        const features = [
            feature('West', columns(0.5, 1), columns(2.4, 2.6)),
            feature('East', columns(3.2, 9)),
        ];
        const area = ['--outline', fileOf({ type: 'FeatureCollection', features })];
        const idsOf = async (...words: string[]) =>
            (await offered(await create(...words))).sheet_ids;
        expect(await idsOf(...area)).toEqual([A, C, D]);
        expect(await idsOf(...area, '--feature', 'west')).toEqual([A, C]);
        expect(await idsOf(...area, '--scale', '50000')).toEqual(['gb.50k.a']);
        expect(await idsOf('--country', 'GB')).toEqual([A, B, C, D]);
        await expect(idsOf('--country', 'GB', '--feature', 'west')).rejects.toThrow(
            'needs --outline',
        );
    });

    it.each([
        ['cannot be read as GeoJSON', '{"type": "Feat'],
        ['has no polygon', { type: 'Point', coordinates: [0, 0] }],
        ['longitude and latitude', feature('In metres', [310000, 500000, 320000, 510000])],
        ['No published 1:25000 sheet', feature('At sea', columns(20, 21))],
    ])('says "%s" of a bad outline', async (reason, contents) => {
        await expect(create('--outline', fileOf(contents))).rejects.toThrow(reason);
    });

    it('keeps ids apart, and holds only sheets', async () => {
        const id = await create(A);
        const named = ['--name', 'Again', '--price', '£1'];
        await expect(operator('collection', 'create', B, A, ...named)).rejects.toThrow(
            'already a product',
        );
        await expect(
            operator('collection', 'create', 'Lake-District', A, ...named),
        ).rejects.toThrow('lower-case');
        await expect(operator('collection', 'add', B, A)).rejects.toThrow('no collection');
        await expect(create(id)).rejects.toThrow(`no map ${id}`);
        await expect(create()).rejects.toThrow('Name some sheets');
        await expect(backend.publishNoise({ id })).rejects.toThrow('id of a collection');
    });
});

describe('owning a collection', () => {
    it('gives one entitlement for each sheet, and the sheets that are added later', async () => {
        const id = await create(A, B);
        await buy(A);
        expect((await buy(id)).body).toMatchObject({
            product_id: id,
            product: { sheet_ids: [A, B] },
        });
        expect(await ownedIds()).toEqual([A, B]);
        await buyer.calls.get(`/maps/${B}/offer`).expect(200, { for_sale: true, owned: true });
        await buyer.calls.get(`/maps/${C}/download`).expect(403);

        const { etag } = (await buyer.calls.get('/maps/entitlements')).headers;
        const again = () => buyer.calls.get('/maps/entitlements').set('If-None-Match', etag);
        await again().expect(304);
        await operator('collection', 'add', id, B, C);
        expect((await again().expect(200)).body.collections).toMatchObject([
            { product: { sheet_ids: [A, B, C], bbox: columns(0, 3) } },
        ]);
        await buyer.calls.get(`/maps/${C}/download`).expect(200);
    });

    it('loses to a refund only what nothing else gives', async () => {
        const west = await buy(await create(A, B, C));
        const east = await buy(await create(C, D));
        await operator('grant', buyer.email, A);
        await west.refund();
        expect(await ownedIds()).toEqual([A, C, D]);
        await east.refund();
        expect(await ownedIds()).toEqual([A]);
        expect((await entitlements()).collections).toEqual([]);
    });

    it('is granted, outlasts a withdrawal, and is revoked', async () => {
        const id = await create(A, B);
        await operator('grant', buyer.email, id);
        await operator('withdraw', id);
        expect(await offered(id)).toBeUndefined();
        expect(await operator('list', buyer.email)).toMatch(
            /2 sheets .* withdrawn +Fells\ngb.25k.a/,
        );
        expect(await operator('revoke', buyer.email, A)).toContain(
            `still owns ${A}, through ${id}`,
        );
        await operator('revoke', buyer.email, id);
        expect(await ownedIds()).toEqual([]);
    });
});

it('sells a sheet only within collections, where the first app does not see it', async () => {
    const { path, manifest } = await writeNoiseSheet(join(scratch(), 'e.zip'), {
        id: 'fr.25k.e',
        country: 'FR',
        max_zoom: 10,
    });
    await operator('publish', path, '--price', '£1.99', '--collections-only');
    expect((await shop()).collection_only).toEqual([]);
    const id = await create(manifest.id, D);
    expect(await operator('withdraw', D)).toContain(`still sold within ${id}`);

    const { products, collection_only } = await shop();
    expect(products.map((sheet) => sheet.id)).toEqual([A, B, C, 'gb.50k.a']);
    expect(collection_only).toMatchObject([{ id: manifest.id, for_sale: false }, { id: D }]);
    await buyer.calls.get(`/maps/${D}/offer`).expect(200, { for_sale: false, owned: false });
    await buy(id);
    await buyer.calls.get(`/maps/${manifest.id}/download`).expect(200);
    await operator('offer', D);
});

it('exports every product as CSV, with names as text', async () => {
    const id = await create(A, B, '--name', '=Écrins, "nord"');
    await operator('price', id, '12,50 €');
    const path = join(scratch(), 'products.csv');
    await operator('export', path);
    const rows = parse(readFileSync(path), { columns: true });
    expect(rows).toHaveLength((await backend.sql('SELECT 1 FROM map_products')).length);
    expect(rows).toContainEqual({
        product_id: id,
        kind: 'collection',
        name: '\'=Écrins, "nord"',
        description: 'Offline walking maps, 2 sheets',
        price: '12.50',
        currency: 'EUR',
        status: 'on sale',
    });
});
