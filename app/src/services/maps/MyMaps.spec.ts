import { filesOf, filesOn, realWorld, reaches, statusOn } from '../../../../test/support/world';
import { BASIC_MAP, layerChosen } from '../../reducer/map.reducer';
import { settingsChanged } from '../../reducer/settings.reducer';

const world = realWorld();
let phone, sheet, id, credentials, ranges;

const download = (options?) => phone.app.myMaps.download([phone.state.shop.owned[id]], options);
const install = () => download().then(() => reaches(phone, id, 'installed'));
const held = () => phone.state.installs.maps[id];
const setFreeBytes = (freeBytes) =>
    (phone.files.space = async () => ({ freeBytes, totalBytes: 64e9 }));

/** Lets some more parts through, and does `fault` to the rest. */
function allowParts(count: number, fault: unknown = 'hang') {
    ranges = [];
    phone.proxy.faultFor = ({ headers }) =>
        headers.range && ranges.push(headers.range) > count ? fault : undefined;
}
async function downloadPartly(options?) {
    const before = phone.query('SELECT sha256 FROM map_parts').map(({ sha256 }) => sha256);
    allowParts(3);
    await download(options);
    await phone.until(
        () =>
            ranges.length === 7 &&
            phone
                .query('SELECT sha256 FROM map_parts WHERE sha256 NOT NULL')
                .filter(({ sha256 }) => !before.includes(sha256)).length === 3,
    );
}
async function publishEdition(recipe) {
    const next = await world.publish({ id, version: 2, ...recipe });
    await phone.app.entitlements.refresh('asked');
    return next;
}

beforeEach(async () => {
    phone = await (await world.phone()).start();
    credentials = await phone.signUp();
    sheet = await world.give(phone);
    id = sheet.id;
    allowParts(Infinity);
});

describe('downloading', () => {
    test('a map installed, then killed, offline and signed out, is still drawn', async () => {
        await install();
        await phone.app.session.end();
        phone.connect('offline');
        await phone.restart();
        expect(phone.state.installs.tileSources[id]).toMatchObject({
            incomplete: false,
            max_zoom: 14,
        });
        expect(filesOn(phone)).toEqual(filesOf(sheet));
    });

    test('it is drawn as it fills, keeps the screen on, and a restart carries on from its parts', async () => {
        await downloadPartly();
        expect([
            statusOn(phone, id),
            phone.state.installs.tileSources[id].incomplete,
            phone.awake,
        ]).toEqual(['downloading', true, true]);
        await phone.kill();
        allowParts(Infinity);
        await phone.start();
        await reaches(phone, id, 'installed');
        expect(ranges).toHaveLength(sheet.manifest.parts.length - 3);
        expect(phone.awake).toBe(false);
    });

    test('a pause outlives a restart, and cancelling a first install leaves nothing', async () => {
        await downloadPartly();
        await phone.app.myMaps.pause(id);
        await reaches(phone, id, 'paused');
        await phone.restart();
        expect(statusOn(phone, id)).toBe('paused');
        await phone.app.myMaps.cancel(id);
        expect([statusOn(phone, id), filesOn(phone), phone.state.installs.tileSources[id]]).toEqual(
            ['not_installed', {}, undefined],
        );
    });

    test('a transfer that stalls is given up and tried again', async () => {
        await downloadPartly();
        allowParts(Infinity);
        phone.clock.advance(30_000);
        await reaches(phone, id, 'installed');
        expect(filesOn(phone)).toEqual(filesOf(sheet));
    });

    test('after failing for good it keeps its parts, and starts again on a new connection', async () => {
        allowParts(3, 'drop');
        await download();
        await reaches(phone, id, 'failed');
        expect(held()).toMatchObject({ problem: 'connection', bytes_done: expect.any(Number) });
        allowParts(Infinity);
        phone.connect('offline');
        phone.connect('wifi');
        await reaches(phone, id, 'installed');
        expect(ranges).toHaveLength(sheet.manifest.parts.length - 3);
    });

    test('a map that failed under another account carries on when its owner returns', async () => {
        phone.connect('offline');
        await download();
        await phone.signUp();
        phone.connect('wifi');
        await reaches(phone, id, 'failed');
        await phone.app.session.begin(await phone.api.signIn(credentials));
        await reaches(phone, id, 'installed');
        expect(held().problem).toBeNull();
    });

    test('an expired session opens sign-in after a tap, and the download follows it', async () => {
        phone.proxy.faultFor = ({ url }) => (url.includes(id) ? 401 : undefined);
        await download();
        await reaches(phone, id, 'signed_out');
        expect(phone.state.account).toMatchObject({
            signInWanted: true,
            user: { email: credentials.email },
        });
        allowParts(Infinity);
        await phone.app.session.begin(await phone.api.signIn(credentials));
        await reaches(phone, id, 'installed');
    });

    test('an unknown error is logged and called unknown, and a full disk is called that', async () => {
        for (const [error, problem] of [
            [new TypeError('x is not a function'), 'unknown'],
            [new Error('ENOSPC'), 'no_space'],
        ]) {
            phone.files.download = () => Promise.reject(error);
            await download();
            await reaches(phone, id, 'failed');
            expect(held().problem).toBe(problem);
        }
        expect(await phone.app.log.read()).toContain('TypeError');
    });

    test('a later request goes ahead of a long queue, which ends with one notice', async () => {
        const sheets = [await world.give(phone), await world.give(phone)];
        phone.connect('offline');
        await phone.app.myMaps.download(sheets.map(({ product }) => product));
        phone.clock.advance(1000);
        await download();
        const asked = new Set();
        phone.proxy.faultFor = ({ url, headers }) =>
            void (headers.range && asked.add(url.split('/')[2]));
        phone.connect('wifi');
        await phone.until(() => phone.state.notice.text);
        expect([...asked]).toEqual([id, ...sheets.map((each) => each.id)]);
        expect(phone.state.notice.text).toMatch(/^3.maps are ready/);
    });

    test.each([
        ['server', () => allowParts(0, 500)],
        ['no_space', () => setFreeBytes(0)],
        ['not_owned', () => phone.signUp()],
    ])('a queue-wide problem, %s, fails every sheet at the first', async (problem, cause) => {
        const second = await world.give(phone);
        phone.connect('offline');
        await phone.app.myMaps.download([sheet.product, second.product]);
        await cause();
        phone.connect('wifi');
        await reaches(phone, id, 'failed');
        expect(phone.state.installs.maps[second.id].problem).toBe(problem);
        expect(phone.state.notice.text).toMatch(/^2.maps did not finish/);
    });

    test('a package that is corrupt on the server is not fetched again each minute', async () => {
        const { download: real } = phone.files;
        phone.files.download = async (request) => {
            await real(request);
            const { length } = await phone.files.read(request.toPath);
            await phone.files.write(request.toPath, new Uint8Array(length));
        };
        await download();
        await reaches(phone, id, 'failed');
        const changes = jest.spyOn(phone.app.installedMaps, 'changeAll');
        phone.clock.advance(60_000);
        expect([held().problem, changes.mock.lastCall[0]]).toEqual(['corrupt', []]);
    });

    test('a refund fails the download for good, and takes the sheet off the list of those owned', async () => {
        await world.backend.sql('DELETE FROM entitlements WHERE product_id = $1', id);
        await download();
        await reaches(phone, id, 'failed');
        expect([held().problem, id in phone.state.shop.owned]).toEqual(['not_owned', false]);
    });

    test('after a long outage the queue tries again by itself', async () => {
        allowParts(3, 'drop');
        await download();
        await reaches(phone, id, 'failed');
        allowParts(Infinity);
        phone.clock.advance(60_000);
        await reaches(phone, id, 'installed');
        expect(filesOn(phone)).toEqual(filesOf(sheet));
    });

    test('an install ends the choice of the basic map alone', async () => {
        phone.app.store.dispatch(layerChosen(BASIC_MAP));
        await install();
        await phone.until(() => phone.state.map.saved.chosenLayer !== BASIC_MAP);
        expect(phone.state.map.saved.chosenLayer).toBe(id);
    });
});

describe('mobile data', () => {
    test.each([
        [true, 'wifi'],
        [false, 'mobile_data'],
    ])('with Wi-Fi-only %s, losing Wi-Fi holds it as %s', async (wifi_only, hold) => {
        phone.app.store.dispatch(settingsChanged({ wifi_only }));
        await downloadPartly();
        phone.connect('mobile');
        await reaches(phone, id, hold);
        allowParts(Infinity);
        await phone.restart();
        expect([statusOn(phone, id), ranges]).toEqual([hold, []]);
        phone.connect('wifi');
        await reaches(phone, id, 'installed');
    });

    test('it is used once the user agrees, but never against Wi-Fi-only', async () => {
        phone.connect('mobile');
        await download({ mobileDataAgreed: true });
        expect(statusOn(phone, id)).toBe('wifi');
        phone.app.store.dispatch(settingsChanged({ wifi_only: false }));
        await reaches(phone, id, 'installed');
    });
});

describe('space', () => {
    test('the refusal shows the sum, counts the queue, and writes nothing', async () => {
        setFreeBytes(1_300_000_000);
        phone.connect('offline');
        await phone.app.myMaps.download([
            { ...sheet.product, id: 'gb.25k.other', size_bytes: 300e6 },
        ]);
        const refusal = await phone.app.myMaps
            .download([{ ...sheet.product, size_bytes: 900e6 }])
            .catch((error) => error);
        expect(refusal.title).toBe('Not enough space');
        expect(refusal.message.replace(/\s/g, ' ')).toBe(
            '900 MB for this map + 300 MB already queued + 200 MB to spare = 1.4 GB, and 1.3 GB is free. Clear 100 MB and try again.',
        );
        expect([held(), filesOn(phone)]).toEqual([undefined, {}]);
    });

    test('a map can be deleted from a disk too full for the database', async () => {
        await install();
        const { remove } = phone.files;
        const writes = jest
            .spyOn(phone.app.database, 'run')
            .mockRejectedValue(new Error('database or disk is full'));
        phone.files.remove = (path) => remove(path).then(() => writes.mockRestore());
        await phone.app.myMaps.delete(id);
        expect([held(), filesOn(phone)]).toEqual([undefined, {}]);
    });

    test('resuming needs room only for what is still to come', async () => {
        await downloadPartly();
        await phone.app.myMaps.pause(id);
        await reaches(phone, id, 'paused');
        setFreeBytes(200e6 + sheet.product.size_bytes - held().bytes_done);
        allowParts(Infinity);
        await install();
        expect(filesOn(phone)).toEqual(filesOf(sheet));
    });
});

describe('updating', () => {
    test('it fetches only what changed, and is not offered again after a restart', async () => {
        await install();
        const next = await publishEdition({ revised: (name) => name === sheet.names.at(-1) });
        expect(statusOn(phone, id)).toBe('outdated');
        allowParts(Infinity);
        await install();
        await phone.restart();
        expect([ranges.length, statusOn(phone, id), filesOn(phone)]).toEqual([
            1,
            'installed',
            filesOf(next),
        ]);
    });

    test('cancelled, it leaves a complete map that is marked outdated', async () => {
        await install();
        await publishEdition({ revised: () => true });
        await downloadPartly();
        expect([statusOn(phone, id), phone.state.installs.tileSources[id].incomplete]).toEqual([
            'updating',
            false,
        ]);
        await phone.app.myMaps.cancel(id);
        await phone.restart();
        expect(statusOn(phone, id)).toBe('outdated');
        expect(Object.keys(filesOn(phone)).sort()).toEqual(Object.keys(filesOf(sheet)).sort());
    });
});
