import { centreOf, tileBbox, viewBbox } from '@hachure/core';
import { existsSync, rmSync, truncateSync } from 'node:fs';
import sharp from 'sharp';
import {
    filesOf,
    filesOn,
    pathOn,
    realWorld,
    reaches,
    statusOn,
} from '../../../../../test/support/world';
import { mapMoved } from '../../../reducer/map.reducer';
import { watch } from '../../../store/store';
import { foldersInView } from '../foldersInView';
import { isTruncatedTile } from './isTruncatedTile';

const world = realWorld();
let phone, sheet, id, lastTile;

const held = () => phone.state.installs.maps[id];
const flushed = () =>
    phone.until(() => {
        phone.clock.advance(120_000);
        return phone.query('SELECT 1 FROM map_parts WHERE unsettled_since_ms').length === 0;
    });

beforeEach(async () => {
    phone = await (await world.phone()).start();
    await phone.signUp();
    sheet = await world.give(phone, { max_zoom: 15 });
    id = sheet.id;
    await phone.app.myMaps.download([sheet.product]);
    await phone.until(() => phone.state.notice.text);
    lastTile = pathOn(phone, id, sheet.names.at(-1));
});

test.each([
    ['files that vanish', () => rmSync(pathOn(phone, id, 'tiles/13'), { recursive: true })],
    ['one truncated tile', () => truncateSync(lastTile, 150)],
])('the launch notices %s, says so and repairs the map', async (_, damage) => {
    await flushed();
    damage();
    phone.connect('offline');
    await phone.restart();
    expect([held().damaged, phone.state.notice.text]).toEqual([
        true,
        expect.stringContaining('missing or damaged'),
    ]);
    phone.connect('wifi');
    await reaches(phone, id, 'installed');
    expect(filesOn(phone)).toEqual(filesOf(sheet));
});

test('it notices even when the basic map fails to unpack', async () => {
    await flushed();
    await phone.kill();
    rmSync(lastTile);
    phone.connect('offline');
    phone.build().app.basicMap.unpack = () => Promise.reject(new Error('No bundle'));
    await phone.app.startup.start();
    await phone.app.startup.settled();
    expect(held().damaged).toBe(true);
});

test('after a flat battery the view is drawn first, without its truncated tile, as checks go on', async () => {
    const [, z, x, y] = sheet.names.at(-1).split('/').map(Number);
    const camera = { centre: centreOf(tileBbox({ z, x, y })), zoom: 16 };
    const view = { ...camera, bbox: viewBbox(camera, { width: 390, height: 844 }) };
    phone.app.store.dispatch(mapMoved({ camera, atRest: true }));
    await phone.kill();
    truncateSync(lastTile, 10);
    phone.connect('offline');

    await phone.build().app.startup.load();
    const isDrawn = ({ installs }) =>
        foldersInView({ ...installs, chosenLayer: null, view }).folders.length > 0;
    expect(isDrawn(phone.state)).toBe(false);
    const whenDrawn = new Promise((resolve) =>
        watch(phone.app.store, isDrawn, () =>
            resolve([
                existsSync(lastTile),
                statusOn(phone, id),
                phone.state.installs.tileSources[id].unchecked.length > 3,
            ]),
        ),
    );
    await phone.app.startup.start();
    expect(await whenDrawn).toEqual([false, 'checking', true]);
});

test('with the checks stopped, a download still reads back its own unflushed parts first', async () => {
    const next = await world.publish({
        id,
        version: 2,
        max_zoom: 15,
        revised: (name) => name.startsWith('preview'),
    });
    await phone.app.entitlements.refresh('asked');
    phone.connect('offline');
    await phone.app.myMaps.download([phone.state.shop.owned[id]]);
    await phone.kill();
    // Zeros, at the right length.
    [0, 300].forEach((length) => truncateSync(lastTile, length));
    phone.connect('wifi');
    await phone.build().app.startup.start(['device', 'downloads']);
    await reaches(phone, id, 'installed');
    expect(filesOn(phone)).toEqual(filesOf(next));
});

test('Repair finds one bad tile of the right length, and fetches only its part', async () => {
    [0, 300].forEach((length) => truncateSync(lastTile, length));
    let ranges = 0;
    phone.proxy.faultFor = ({ headers }) => void (headers.range && ranges++);
    await phone.app.myMaps.repair(id);
    await reaches(phone, id, 'installed');
    expect([ranges, filesOn(phone)]).toEqual([1, filesOf(sheet)]);
});

test('a delete that is cut off is finished at the next launch', async () => {
    phone.life.callsLeft = 2;
    void phone.app.myMaps.delete(id);
    await phone.until(() => phone.life.signal.aborted);
    expect(existsSync(lastTile)).toBe(true);
    await phone.restart();
    expect([held(), filesOn(phone)]).toEqual([undefined, {}]);
});

test.each(['jpeg', 'png', 'webp'])(
    'a whole %s tile is told from a truncated one',
    async (format) => {
        const create = { width: 64, height: 64, channels: 4, background: 'tan' };
        const bytes = await sharp({ create }).toFormat(format).toBuffer();
        const verdicts = [bytes, bytes.subarray(0, -3), bytes.subarray(0, 0)].map((each) =>
            isTruncatedTile({ name: 'tiles/1/0/0', bytes: each }),
        );
        expect(verdicts).toEqual([false, true, true]);
    },
);
