import { PREVIEW_FILE, sheetOf, THUMBNAIL_FILE } from '@hachure/core';
import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';

let backend: SpecBackend;
let sheet;
beforeAll(async () => {
    backend = await startSpecBackend({ settings: { logLevels: ['fatal'] } });
    sheet = await backend.publishNoise({ id: 'gb.25k.ny20' });
});
afterAll(() => backend.close());

describe('the shop', () => {
    it.each(['gzip', 'identity'])(
        'lists what is on sale to a guest who takes %s',
        async (coding) => {
            const { body, headers } = await backend.guest
                .get('/maps')
                .set('Accept-Encoding', coding);
            expect(headers['content-encoding'] ?? 'identity').toBe(coding);
            expect(body.products).toEqual([
                {
                    ...sheetOf(sheet.manifest),
                    price: { amount_minor: 199, currency: 'GBP' },
                    for_sale: true,
                },
            ]);
        },
    );

    it('answers 304 until something else changes the catalogue', async () => {
        const { etag } = (await backend.guest.get('/maps')).headers;
        const again = () =>
            backend.guest.get('/maps').set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' });
        await again().expect(304);
        await backend.sql('UPDATE map_products SET price_minor = 249');
        expect((await again().expect(200)).body.products[0].price.amount_minor).toBe(249);
    });

    it('leaves out a sheet whose row is damaged, and sells the rest', async () => {
        await backend.publishNoise({ id: 'gb.25k.damaged', max_zoom: 10 });
        await backend.sql(`UPDATE map_products SET sheet = '{}' WHERE id = 'gb.25k.damaged'`);
        expect((await backend.guest.get('/maps')).body.products).toMatchObject([
            { id: 'gb.25k.ny20' },
        ]);
    });

    it.each([
        ['preview', PREVIEW_FILE],
        ['thumbnail', THUMBNAIL_FILE],
    ])('serves the %s, to be kept only under the right edition', async (picture, file) => {
        const get = (query: string) =>
            backend.guest
                .get(`/maps/gb.25k.ny20/${picture}${query}`)
                .expect('Content-Type', 'image/jpeg')
                .expect(200, sheet.file(file).bytes);
        await get('?version=1').expect('Cache-Control', /immutable/);
        await get('?version=2').expect('Cache-Control', /no-cache/);
        await get('').expect('Cross-Origin-Resource-Policy', 'cross-origin');
    });

    it.each([
        ['gb.25k.zz00/preview', 'not_found'],
        ['..%2F..%2Fsecret/preview', 'invalid'],
        ['gb%00/preview', 'invalid'],
        ['%E0%A4%A/preview', 'invalid'],
        ['gb.25k.ny20/preview?version=soon', 'invalid'],
    ])('refuses %s as %s', async (path, code) => {
        expect((await backend.guest.get(`/maps/${path}`)).body.code).toBe(code);
    });
});
