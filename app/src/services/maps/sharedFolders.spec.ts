import { tileFile, tilesIn, viewBbox } from '@hachure/core';
import fc from 'fast-check';
import { bigCatalogue } from '../../../../test/support/bigCatalogue';
import { filesOf, filesOn, realWorld, reaches } from '../../../../test/support/world';
import { stackLayers } from './layerStack';
import { chooseSharedFolder } from './sharedFolders';

describe('900 adjoining sheets, installed in any order', () => {
    const sheets = bigCatalogue(2700).filter((_, index) => index % 90 < 30);
    const [shuffled] = fc.sample(fc.shuffledSubarray(sheets, { minLength: 900 }), {
        seed: 1,
        numRuns: 1,
    });
    const maps = [];
    for (const sheet of shuffled)
        maps.push({ sheet, shared_folder: chooseSharedFolder(sheet, maps) });

    test('never put the same tile in the same folder', () => {
        const paths = maps.flatMap(({ sheet, shared_folder }) =>
            tilesIn(sheet.bbox, 10).map((tile) => `${shared_folder}/${tileFile(tile)}`),
        );
        expect(new Set(paths).size).toBe(paths.length);
    });

    // These sheets are under half a real one's area, so up to 35 meet in one tile of zoom 10.
    test.each([
        [10, 45],
        [15, 4],
    ])('at zoom %d all those in view are drawn, by at most %d layers', (zoom, most) => {
        const camera = { centre: { lat: 44.05, lon: 0.05 }, zoom };
        const [west, south, east, north] = viewBbox(camera, { width: 1180, height: 820 });
        const stack = stackLayers({
            tileSources: Object.fromEntries(
                maps.map(({ sheet, shared_folder }) => [
                    sheet.id,
                    { ...sheet, sharedFolder: shared_folder },
                ]),
            ),
            view: { ...camera, bbox: [west, south, east, north] },
            chosenLayer: null,
            mapboxToken: null,
        });
        const inView = sheets.filter(
            ({ bbox }) => bbox[0] < east && bbox[2] > west && bbox[1] < north && bbox[3] > south,
        );
        expect([stack.sheets.length, stack.outlined]).toEqual([inView.length, []]);
        expect(stack.layers.length - 1).toBeLessThanOrEqual(most);
    });
});

describe('on a phone', () => {
    const world = realWorld();
    let phone;
    /** A sheet in the middle of one tile of zoom 10, this many tiles to the east. */
    const inTile = (east: number) => ({
        bbox: [-3.4 + east * 0.3516, 54.45, -3.3 + east * 0.3516, 54.5],
        max_zoom: 12,
    });
    const folderOf = ({ id }) => phone.state.installs.maps[id].shared_folder;
    const filesOfAll = (...sheets) => Object.assign({}, ...sheets.map(filesOf));

    async function install(recipe) {
        const sheet = await world.give(phone, recipe);
        await phone.app.myMaps.download([sheet.product]);
        await reaches(phone, sheet.id, 'installed');
        await phone.app.mapLocks.whenFree(sheet.id, async () => undefined);
        return sheet;
    }
    beforeEach(async () => {
        phone = await (await world.phone()).start();
        await phone.signUp();
    });

    test('an edition that grows over its neighbour leaves their folder, and the neighbour whole', async () => {
        const [first, neighbour] = [await install(inTile(0)), await install(inTile(1))];
        expect(folderOf(first)).toBe(folderOf(neighbour));
        const grown = await install({
            id: first.id,
            version: 2,
            bbox: [-3.4, 54.45, -2.9, 54.5],
            max_zoom: 12,
        });
        expect(folderOf(first)).not.toBe(folderOf(neighbour));
        expect(filesOn(phone)).toEqual(filesOfAll(grown, neighbour));
        await phone.app.myMaps.delete(first.id);
        expect(filesOn(phone)).toEqual(filesOf(neighbour));
    });

    test("a package's tiles outside its own bounds cannot overwrite its neighbour's", async () => {
        const neighbour = await install(inTile(1));
        const stray = await install({ ...inTile(0), moreFiles: [neighbour.names.at(-1)] });
        expect(folderOf(stray)).toBe(folderOf(neighbour));
        expect(filesOn(phone)).toEqual(filesOfAll(stray, neighbour));
        await phone.app.myMaps.delete(stray.id);
        expect(filesOn(phone)).toEqual(filesOf(neighbour));
    });

    test('of ten sheets in folders of their own, the farthest two move in, however often the app is killed', async () => {
        const sheets = [];
        for (let east = 0; east < 10; east++) sheets.push(await install(inTile(east)));
        for (const { id } of sheets) {
            await phone.app.installedMaps.change(id, { moving_tiles: 'out' });
            await phone.app.tilePlacement.finishMove(id);
        }
        phone.connect('offline');
        const { replace } = phone.files;
        let [moves, kills] = [0, -1];
        phone.files.replace = (from, to) => {
            if (to.startsWith('shared') && ++moves % 3 === 0) phone.life.callsLeft = 1;
            return replace(from, to);
        };
        for (let started = false; !started; kills++) {
            await phone.kill();
            void phone.start().then(() => (started = true));
            await phone.until(() => started || phone.life.signal.aborted);
        }
        expect(kills).toBeGreaterThan(2);
        expect(sheets.filter(folderOf)).toEqual(sheets.slice(-2));
        expect(filesOn(phone)).toEqual(filesOfAll(...sheets));
        expect(phone.app.installedMaps.all().filter((map) => map.damaged)).toEqual([]);
    });
});
