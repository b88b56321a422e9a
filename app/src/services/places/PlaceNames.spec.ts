import { NAMES_FILE } from '@hachure/core';
import { realWorld } from '../../../../test/support/world';
import { mapFolder } from '../maps/folders';
import { suitableZoom } from './suitableZoom';

const world = realWorld();
const named = (name, kind, lat, lon, height_m = null, ...other_names) => ({
    name,
    kind,
    lat,
    lon,
    height_m,
    other_names,
});
const NAMES = [
    named('High Raise Tarn', 'water', 54.41, -3.2),
    named('High Raise', 'summit', 54.47, -3.2, 762),
    named('High Raise', 'summit', 54.42, -3.2, 802),
    named('Under High Raise', 'farm', 54.4, -3.2, 90),
    named('Scafell Pike', 'summit', 54.4542, -3.2116, 978, 'The Pikes'),
    named('Corridor Route', 'path', 54.456, -3.211),
];
const SNOWDON = named('Yr Wyddfa', 'summit', 53.0685, -4.0763, 1085, 'Snowdon');
const SOUTH = { lat: 54.39, lon: -3.2 };
let phone, sheet;

const search = (text) => phone.app.placeNames.search(text, SOUTH);

beforeAll(() => world.publish({ bbox: [-4.1, 53, -4, 53.1], landmarks: [SNOWDON] }));
beforeEach(async () => {
    phone = await (await world.phone()).start();
    await phone.signUp();
    sheet = await world.give(phone, { placeNames: NAMES, landmarks: [NAMES[4]] });
    phone.picked = sheet.path;
    await phone.app.sideLoader.importPicked();
    await phone.app.catalogue.refresh();
    phone.proxy.faultFor = () => 'drop';
    phone.connect('offline');
    await phone.restart();
    await phone.until(() => phone.state.shop.catalogue.length > 0);
});

test('offline, the closest matches come first, and the nearest among equals', async () => {
    expect((await search('high raise')).map(({ name, height_m }) => [name, height_m])).toEqual([
        ['High Raise', 802],
        ['High Raise', 762],
        ['High Raise Tarn', null],
        ['Under High Raise', 90],
    ]);
    expect(await search('the pikes')).toMatchObject([{ name: 'Scafell Pike (The Pikes)' }]);
    expect(await search('Snowdon, Wales')).toMatchObject([
        { kind: 'summit', height_m: 1085, match: 'whole' },
    ]);
    expect(await search('Scafel Pyke')).toEqual([]);
});

test('the phone and the server agree on what matches', async () => {
    const described = (places) =>
        places.map(({ name, lat, match }) => `${name} ${lat} ${match}`).sort();
    for (const q of ['highraise', 'high r', 'rai tar', 'SCAFELL', 'wyddfa', 'corridor route, uk']) {
        const { body } = await world.backend.guest.get('/places').query({ q, kinds: 'all' });
        expect(body.places).not.toEqual([]);
        expect(described(await search(q))).toEqual(described(body.places));
    }
});

test('the nearest name is of a place, never of a path, and is seen at a walking zoom', async () => {
    const at = { lat: 54.456, lon: -3.211 };
    expect(await phone.app.placeNames.nearest(at, 1000)).toMatchObject({
        height_m: 978,
        distanceM: expect.closeTo(204, 0),
    });
    expect(await phone.app.placeNames.nearest(at, 100)).toBeNull();
    expect(suitableZoom(phone.state, at, 14)).toBe(14);
});

test('a damaged list of names leaves the rest to be found', async () => {
    await phone.files.write(`${mapFolder(sheet.id)}/${NAMES_FILE}`, Buffer.from('[["sum'));
    expect(await search('high raise')).toEqual([]);
    expect(await search('s')).toMatchObject([{ height_m: 978 }, { height_m: 1085 }]);
});
