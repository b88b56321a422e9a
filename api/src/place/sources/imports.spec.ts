import { strToU8, zipSync } from 'fflate';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { type SpecBackend, startSpecBackend } from '../../../../dev/server/specBackend';
import { PLACE_READERS, type PlaceFormat } from './imports';

const HILLS =
    'Number, Name, County, Metres, Latitude, Longitude\n1,Test Fell - Bryn Prŵf [Old Top],Testshire,700.5,54.1,-3.1\n';

let backend: SpecBackend;
beforeAll(async () => (backend = await startSpecBackend()));
beforeEach(() => backend.sql('DELETE FROM places'));
afterAll(() => backend.close());

function load(format: PlaceFormat, name: string, contents: string | Uint8Array) {
    const path = join(backend.options.dataDir, name);
    writeFileSync(path, contents);
    return backend.operator.gazetteer.load(PLACE_READERS[format]([path]));
}
const search = async (q: string) => (await backend.guest.get('/places').query({ q })).body;
const namesFor = async (q: string) => (await search(q)).places.map(({ name }) => name);
const codePoint = (postcode: string, at = '321640,506741') =>
    `"${postcode}",10,${at},"E92000001","","","","",""\r\n`;
const postal = (country: string, code: string, place: string, lat: number) =>
    [country, code, place, '', '', 'Testshire', '', '', '', lat, -3, '4\n'].join('\t');

describe('importing Code-Point Open', () => {
    beforeEach(() => {
        const rows = [codePoint('CA1 2AB'), codePoint('CA125JR'), codePoint('CA12 9ZZ', '0,0')];
        const files = {
            'Data/CSV/ca.csv': strToU8(rows.join('')),
            'Doc/licence.txt': strToU8('Terms'),
        };
        return load('code-point', 'codepo_gb.zip', zipSync(files));
    });

    it.each(['CA12 5JR', 'ca125jr', ' CA 12  5 JR', 'ca12 5', 'CA125J'])(
        'finds "%s"',
        async (q) => {
            const at = { lat: expect.closeTo(54.45, 4), lon: expect.closeTo(-3.21, 4) };
            expect(await search(q)).toMatchObject({
                places: [{ name: 'CA12 5JR', ...at }],
                caveat: null,
            });
        },
    );

    it('lists a district before what begins like it', async () => {
        expect(await namesFor('ca1')).toEqual(['CA1', 'CA1 2AB', 'CA12', 'CA12 5JR']);
    });

    it('says when it knows only the district', async () => {
        expect(await search('CA12 9ZZ')).toMatchObject({
            places: [{ name: 'CA12' }],
            caveat: 'district_only',
        });
        expect(await search('ZZ9 9ZZ')).toEqual({ places: [], caveat: null });
    });

    it('replaces the areas that it is given, and keeps the others', async () => {
        await load('code-point', 'la.csv', codePoint('LA22 9JU'));
        await load('code-point', 'ca.csv', codePoint('CA1 3CD'));
        expect(await namesFor('ca1')).toEqual(['CA1', 'CA1 3CD']);
        expect(await namesFor('la22 9')).toEqual(['LA22 9JU']);
    });
});

describe('importing GeoNames postal files', () => {
    it('takes districts, postcodes, and villages, preferring those with their own position', async () => {
        const rows = [
            postal('GB', 'CA12', 'Testby "Low"', 54.3),
            postal('GB', 'CA12', 'Testham', 54.6),
            postal('GB', 'CA12', 'Testwick', 54.6),
            postal('FR', '01001 CEDEX 2', 'Testville', 46),
        ];
        await load(
            'postal',
            'GB.zip',
            zipSync({ 'GB.txt': strToU8(rows.join('')), 'readme.txt': strToU8('Hello') }),
        );
        expect(await namesFor('test')).toEqual(['Testby "Low"']);
        expect(await search('testham')).toMatchObject({
            places: [{ name: 'Testham' }],
            caveat: 'district_only',
        });
        expect(await namesFor('01001')).toEqual(['01001 Testville']);
        expect((await search('CA12')).places).toMatchObject([
            { lat: expect.closeTo(54.5), county: 'Testshire' },
        ]);
    });
});

describe('importing hills', () => {
    it.each([
        ['plain.csv', HILLS],
        ['packed.csv.gz', gzipSync(HILLS)],
        ['windows.CSV', `\uFEFF${HILLS.replaceAll('\n', '\r\n')},,,,,\r\n\r\n`],
        ['semicolons.csv', HILLS.replaceAll(',', ';')],
        ['tabbed.txt', HILLS.replaceAll(',', '\t')],
    ])('files a hill from %s under each of its names', async (name, contents) => {
        await load('hills', name, contents);
        for (const q of ['test fell', 'bryn prwf', 'old top', 't']) {
            expect(await namesFor(q)).toEqual(['Test Fell - Bryn Prŵf (Old Top)']);
        }
    });

    it.each([
        ['a.csv: line 1 has no heading for metres', 'a.csv', HILLS.replace('Metres', 'Feet')],
        [
            '"54,1", which is not a number',
            'a.csv',
            HILLS.replaceAll(',', ';').replace('54.1', '54,1'),
        ],
        ['line 3 has the latitude "", which is not a number', 'a.csv', `${HILLS}2,Low,,1,,-3`],
        [
            'line 3 has the latitude "541", which is not a latitude',
            'a.csv',
            `${HILLS}2,Low,,1,541,-3`,
        ],
        ['line 3 has 2 columns, not 6', 'a.csv', `${HILLS}2,Lo`],
        ['is not UTF-8', 'a.csv', Buffer.from(`${HILLS}2,Càrn,,1,57,-3`, 'latin1')],
        ['a.zip: invalid zip', 'a.zip', HILLS],
    ])('says "%s", and keeps what it had', async (message, name, contents) => {
        await load('hills', 'good.csv', HILLS.replace(/Test Fell.*\]/, 'Kept'));
        await expect(load('hills', name, contents)).rejects.toThrow(message);
        expect(await backend.sql('SELECT name FROM places')).toEqual([{ name: 'Kept' }]);
    });
});
