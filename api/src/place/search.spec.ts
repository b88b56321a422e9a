import { distanceM } from '@hachure/core';
import { importFoundPlaces } from '../../../dev/server/places';
import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';
import { dataPath, describeWithData } from '../../../test/support/sharedData';

const PIKE = { name: 'Scafell Pike', kind: 'summit', lat: 54.4542, lon: -3.2116 } as const;
const LAKE = { name: 'Wast Water', kind: 'water', lat: 54.4416, lon: -3.2927 } as const;

let backend: SpecBackend;
beforeAll(async () => {
    backend = await startSpecBackend({ withPlaces: true });
    await backend.publishNoise({ id: 'gb.25k.ny20', landmarks: [PIKE] });
    await backend.publishNoise({ id: 'gb.50k.ny10', landmarks: [PIKE, LAKE] });
});
afterAll(() => backend.close());

const search = async (q: string, kinds?: string) =>
    (await backend.guest.get('/places').query({ q, kinds }).expect(200)).body;
async function expectFirst(q: string, expected: string) {
    const [{ name, kind, county }] = (await search(q)).places;
    expect([name, kind, county].join(', ')).toBe(expected);
}

describe('searching the bundled places', () => {
    it.each([
        ['keswick', 'Keswick, town, Cumbria'],
        ['  KESW ', 'Keswick, town, Cumbria'],
        ['lon', 'London, city, Greater London'],
        ['leeds', 'Leeds, city, Leeds'],
        ['chamonix', 'Chamonix-Mont-Blanc, town, Haute-Savoie'],
        ['briancon', 'Briançon, town, Hautes-Alpes'],
        ['St. Etienne', 'Saint-Étienne, city, Loire'],
        ['bourg st maurice', 'Bourg-Saint-Maurice, town, Savoie'],
        ['saint albans', 'St Albans, town, Hertfordshire'],
        ['kings lynn', "King's Lynn, town, Norfolk"],
        ['King’s Lynn', "King's Lynn, town, Norfolk"],
        ['newcastle tyne', 'Newcastle upon Tyne, city, Newcastle upon Tyne'],
        ['newport isle of wight', 'Newport, town, Isle of Wight'],
        ['Keswick, Lake District', 'Keswick, town, Cumbria'],
        ['kezwick', 'Keswick, town, Cumbria'],
        ['fort wiliam', 'Fort William, town, Highland'],
        ['Yrok', 'York, city, York'],
        ['edinborough', 'Edinburgh, city, Edinburgh'],
        ['wastwater', 'Wast Water, water, Cumbria'],
        ['Keswick CA12 5JR', 'Keswick, town, Cumbria'],
        ['Chamonix France', 'Chamonix-Mont-Blanc, town, Haute-Savoie'],
        ['Chamonix 74400', '74400 Chamonix-Mont-Blanc, postcode, Haute-Savoie'],
        ['74400', '74400 Chamonix-Mont-Blanc, postcode, Haute-Savoie'],
        ['F-74 400 Chamonix', '74400 Chamonix-Mont-Blanc, postcode, Haute-Savoie'],
    ])('finds for "%s" %s', expectFirst);

    it("places a city's postcode in its own arrondissement", async () => {
        const { places } = await search('75018');
        expect(places).toHaveLength(1);
        expect(distanceM(places[0], { lat: 48.892, lon: 2.345 })).toBeLessThan(1000);
    });

    it('lists a landmark once, though two sheets have it', async () => {
        expect(await search('Scafell Pike')).toEqual({
            places: [{ ...PIKE, county: 'Cumbria', height_m: null, match: 'whole' }],
            caveat: null,
        });
    });

    it('finds a landmark by the county that it is listed with', () =>
        expectFirst('Scafell Pike Cumbria', `Scafell Pike, ${PIKE.kind}, Cumbria`));

    it('answers text that grows as it is spelt out', async () => {
        expect((await search('&'.repeat(100))).places).toEqual([]);
    });

    it('forgets a landmark that a new edition drops', async () => {
        await backend.publishNoise({ id: 'gb.50k.ny10', version: 2 });
        expect((await search('Wast Water')).places).not.toContainEqual(
            expect.objectContaining(LAKE),
        );
    });

    it('marks what is only a guess', async () => {
        const { places } = await search('kezwick');
        expect(new Set(places.map(({ match }) => match))).toEqual(new Set(['guess']));
    });

    it('finds every name on a sheet, and gives the lesser kinds only when asked', async () => {
        const hut = { ...PIKE, name: 'Testers Hut', kind: 'hut', height_m: 410 };
        await backend.publishNoise({
            id: 'gb.25k.ny21',
            placeNames: [{ ...hut, other_names: [] }],
        });
        expect((await search('testers hut', 'all')).places).toMatchObject([hut]);
        expect((await search('testers hut')).places).toEqual([]);
    });

    it('says when it has no British postcodes', async () => {
        expect(await search('CA12 5JR')).toEqual({ places: [], caveat: 'no_british_postcodes' });
    });

    it.each(['', '%', '_\\\0', '🥾', 'xqzzyv', '99999'])('finds nothing for %j', async (q) => {
        expect(await search(q)).toEqual({ places: [], caveat: null });
    });

    it.each(['', `?q=${'a'.repeat(101)}`, '?q=a&q=b'])(
        'refuses a bad query (%#)',
        async (query) => {
            await backend.guest.get(`/places${query}`).expect(400);
        },
    );
});

describeWithData('searching the published files', () => {
    beforeAll(() => importFoundPlaces(backend.operator, dataPath()), 300_000);

    it.each([
        ['ben nev', 'Ben Nevis, summit, Highland'],
        ['rosthwaite', 'Rosthwaite, village, Cumbria'],
        ['CA12 5JR', 'CA12, postcode_district, Cumbria'],
        ['CA12 5JR, UK', 'CA12, postcode_district, Cumbria'],
        ['Keswick CA12 5JR', 'Keswick, town, Cumbria'],
        ['SE10', 'SE10, postcode_district, Greater London'],
        ['74660', '74660 Vallorcine, postcode, Haute-Savoie'],
        ['Edale', 'Edale, village, Derbyshire'],
    ])('finds for "%s" %s', expectFirst);

    it.each([
        ['wyddfa', 53.068, -4.076],
        ['Snowdon', 53.068, -4.076],
        ['Cairngorm', 57.117, -3.644],
        ['Penyghent', 54.156, -2.248],
        ['Penyfan', 51.884, -3.437],
        ['Mt Blanc', 45.833, 6.865],
        ['Mont Blanc', 45.833, 6.865],
        ['Mont Ventoux', 44.174, 5.279],
        ['Puy de Dome', 45.772, 2.964],
    ])('finds "%s" at %d, %d', async (q, lat, lon) => {
        const [first] = (await search(q)).places;
        expect(first.match).not.toBe('guess');
        expect(distanceM(first, { lat, lon })).toBeLessThan(500);
    });

    it('finds a village that no source places exactly, and says so', async () => {
        expect(await search("Robin Hood's Bay")).toMatchObject({
            places: [{ name: "Robin Hood's Bay", county: 'North Yorkshire' }],
            caveat: 'district_only',
        });
    });

    it('offers Garsdale Head for Wasdale Head only as a guess', async () => {
        expect((await search('Wasdale Head')).places[0]).toMatchObject({
            name: 'Garsdale Head',
            match: 'guess',
        });
    });
});
