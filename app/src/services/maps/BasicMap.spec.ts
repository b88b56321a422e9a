import { tileFile, tilesIn } from '@hachure/core';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { scratchFolders } from '../../../../test/support/scratch';
import { shippedBasicMap } from '../../../../test/support/shippedBasicMap';
import { TestPhone } from '../../../../test/support/TestPhone';
import { mapMoved } from '../../reducer/map.reducer';
import { FLUSHED_AFTER_MS } from '../../storage/PartRecords';
import { watch } from '../../store/store';
import { suitableZoom } from '../places/suitableZoom';
import { BASIC_IDS } from './basicLayers';
import { mapFolder } from './folders';

const GRENOBLE = { lat: 45.19, lon: 5.72 };
const AVIEMORE = { lat: 57.19, lon: -3.83 };
const PENZANCE = { lat: 50.12, lon: -5.54 };

const scratch = scratchFolders();
const openBundled = jest.fn(shippedBasicMap);
let phone: TestPhone;

const groundTile = ({ lat, lon }) =>
    `${mapFolder(BASIC_IDS.atlasGround)}/${tileFile(tilesIn([lon, lat, lon, lat], 10)[0])}`;
const hasGround = (at) => existsSync(join(phone.folder, 'files', groundTile(at)));
const lookAt = (centre) =>
    phone.app.store.dispatch(mapMoved({ camera: { centre, zoom: 10.7 }, atRest: true }));

/** Which of the three places had their ground, each time that the map was told to redraw it. */
const redraws: boolean[][] = [];

beforeAll(async () => {
    phone = new TestPhone(scratch(), new FakeApi(), { openBundled }).build();
    phone.connect('offline');
    await phone.app.startup.load();
    lookAt(GRENOBLE);
    watch(
        phone.app.store,
        (state) => state.installs.tileSources[BASIC_IDS.atlasGround],
        () => {
            redraws.push([GRENOBLE, AVIEMORE, PENZANCE].map(hasGround));
            lookAt(AVIEMORE);
        },
    );
    await phone.app.startup.start();
    await phone.app.startup.settled();
});
afterAll(() => phone.kill());

it('shows the area in view before the rest is unpacked, and follows the user', () => {
    expect(redraws).toEqual([
        [true, false, false],
        [true, true, false],
        [true, true, true],
    ]);
});

it('finds its towns offline, the nearest first', async () => {
    const firstFrom = async (near) => (await phone.app.placeNames.search('newport', near))[0];
    expect(await firstFrom({ lat: 50.9, lon: -1.4 })).toMatchObject({
        kind: 'town',
        lat: expect.closeTo(50.7, 1),
        height_m: expect.any(Number),
    });
    expect(await firstFrom({ lat: 51.5, lon: -3.2 })).toMatchObject({
        kind: 'city',
        lat: expect.closeTo(51.6, 1),
    });
});

it('is shown no closer than it is sharp', () => {
    expect(suitableZoom(phone.state, AVIEMORE, 14)).toBe(10.7);
    expect(suitableZoom(phone.state, { lat: 28, lon: 87 }, 14)).toBe(4.7);
});

it('opens the bundle again only to mend a loss', async () => {
    await phone.clock.advance(2 * FLUSHED_AFTER_MS);
    await phone.app.partRecords.markFlushed();
    await phone.files.remove(`${mapFolder(BASIC_IDS.atlasGround)}/places`);
    openBundled.mockClear();
    await phone.restart();
    expect(await phone.app.placeNames.nearest(PENZANCE, 1000)).toMatchObject({ name: 'Penzance' });
    expect(openBundled.mock.calls).toEqual([['atlasGround']]);
});
