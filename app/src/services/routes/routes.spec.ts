import {
    encodeHeight,
    fromTilePoint,
    HEIGHT_POSTS,
    HEIGHTS_ZOOM,
    heightsFile,
    sheetOf,
    tilesIn,
} from '@hachure/core';
import { intoParts, writePackage } from '@hachure/mapmaker';
import { buyAndSideLoad } from '../../../../test/support/buyAndSideLoad';
import { fakePhones } from '../../../../test/support/fakePhones';
import { writeNoiseSheet } from '../../../../test/support/packages';
import { newRoute } from '../../../../test/support/walks';
import { draftOpened, draftStarted } from '../../reducer/draft.reducer';
import { routesServedBy, totalM, uncovered } from './coverage';

const { api, newPhone, scratch } = fakePhones();
const at = (lon: number, ele = null) => ({ lat: 54.44, lon, ele });
let phone;

const draw = (points) =>
    phone.app.store.dispatch(draftOpened({ points, stops: [], basedOn: null, undo: [], redo: [] }));
const drawn = () => phone.state.draft.current.points.map(({ lon }) => lon);

/** Installs a format 1 sheet with a ridge, 500 m high, that runs north along 3.22° W. */
async function installRidge() {
    const { manifest } = await writeNoiseSheet(`${scratch()}/flat.zip`);
    const files = tilesIn(manifest.bbox, HEIGHTS_ZOOM).map((tile) => {
        const posts = Uint16Array.from({ length: HEIGHT_POSTS ** 2 }, (_, post) => {
            const { lon } = fromTilePoint(
                { ...tile, x: tile.x + (post % HEIGHT_POSTS) / (HEIGHT_POSTS - 1) },
                HEIGHTS_ZOOM,
            );
            return encodeHeight(Math.max(0, 500 - Math.abs(lon + 3.22) * 10_000));
        });
        return { name: heightsFile(tile), bytes: new Uint8Array(posts.buffer) };
    });
    const path = `${scratch()}/ridge.zip`;
    await writePackage(
        path,
        { ...manifest, format: 1 },
        intoParts(files, ({ name }) => name),
    );
    await buyAndSideLoad(phone, api, path);
}
async function savedAscentM(points) {
    draw(points);
    await phone.app.drafts.save('Over the top');
    return (await phone.app.library.summary(phone.state.map.saved.shown.route)).ascent_m;
}

beforeEach(async () => {
    phone = await newPhone();
});

test('a draft survives a kill; saved, it is pending, current, and a draft no more', async () => {
    draw([at(1), at(2)]);
    await phone.until(() => phone.query(`SELECT 1 FROM documents WHERE key LIKE 'draft%'`).length);
    await phone.restart();
    expect(drawn()).toEqual([1, 2]);
    await phone.app.drafts.save('Kept');
    await phone.restart();
    expect(phone.state.draft.current).toBeNull();
    expect(await phone.app.library.newest('route')).toMatchObject([
        { id: phone.state.map.saved.shown.route, sync_state: 'pending' },
    ]);
});

test("ascent comes from the points' own heights, or from along the legs, and is never a guess", async () => {
    const across = [at(-3.25), at(-3.19)];
    expect(await savedAscentM(across)).toBeNull();
    await installRidge();
    expect(Math.abs((await savedAscentM(across)) - 300)).toBeLessThan(5);
    expect(await savedAscentM([at(-3.222, 100), at(-3.218, 140)])).toBe(40);
    expect(await savedAscentM([at(-3.25, 100), at(-3.19, 100)])).toBeCloseTo(300, -1);
    expect(Math.abs((await savedAscentM([...across, at(-3)])) - 300)).toBeLessThan(5);
});

test('coverage finds a gap in the middle of a leg, and the routes that a sheet would serve', async () => {
    const sheet = async (id, west, east) =>
        sheetOf(
            (
                await writeNoiseSheet(`${scratch()}/s.zip`, {
                    id,
                    max_zoom: 10,
                    bbox: [west, 54.4, east, 54.5],
                })
            ).manifest,
        );
    const installed = [await sheet('west', -3.4, -3.3), await sheet('east', -3.2, -3.1)];
    const middle = await sheet('middle', -3.3, -3.2);
    const points = [at(-3.35), at(-3.15)];
    const gaps = uncovered(points, installed);
    expect(totalM(gaps)).toBeCloseTo(6467, -2);
    await phone.app.library.add([
        newRoute('Traverse', points),
        newRoute('Elsewhere', [at(1), at(2)]),
    ]);
    expect(await routesServedBy(middle, installed, phone.app.library)).toMatchObject([
        { name: 'Traverse', coveredM: totalM(gaps), missingM: totalM(gaps) },
    ]);
});

test("a guest's draft follows them when they sign in, and is hidden when they sign out", async () => {
    draw([at(1), at(2)]);
    await phone.signUp();
    await phone.until(() => phone.state.draft.current);
    expect(drawn()).toEqual([1, 2]);
    await phone.app.account.signOut();
    await phone.restart();
    expect(phone.state.draft.current).toBeNull();
});

test('naming a stop, on a device without its maps, loses none of its figures', async () => {
    const { library, store, planner, drafts } = phone.app;
    const { kind, record } = newRoute('Ridge', [at(-3.25), at(-3.19)]);
    const figures = { distance_m: 4100, ascent_m: 900 };
    const [id] = await library.add([{ kind, record: { ...record, ...figures } }]);
    store.dispatch(draftStarted((await library.open(id)).item.record));
    planner.rename(1, 'Inn');
    await planner.settled();
    await drafts.save('Ridge');
    expect((await library.open(id)).item.record).toMatchObject({
        ...figures,
        stops: [{}, { name: 'Inn' }],
    });
});
