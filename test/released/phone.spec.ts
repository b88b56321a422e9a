// phone.zip was written by the code of commit a628088, and is never made again. It holds the disk
// and key-value stores of a phone that was killed during a download, what that app could then see
// (seen.json), and the server that it had been talking to.
import axios, { AxiosError } from 'axios';
import { unzipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { httpApi } from '../../app/src/services/api/httpApi';
import { startBackend } from '../../dev/server/startBackend';
import { createTestDatabase } from '../support/database';
import { nodeSqlite } from '../support/nodeSqlite';
import { scratchFolders } from '../support/scratch';
import { TestPhone } from '../support/TestPhone';
import { reaches, statusOn } from '../support/world';

const INSTALLED = ['gb.25k.west', 'gb.50k.east'];
const HALF_DOWNLOADED = 'gb.25k.half';
const PAID_FOR = 'gb.25k.paid';

const fixture = unzipSync(readFileSync(join(__dirname, 'phone.zip')));
const json = (name: string) => JSON.parse(Buffer.from(fixture[name]).toString());
const seen = json('seen.json');

const closers = [];
afterEach(async () => {
    for (const close of closers.splice(0).reverse()) await close();
});
const scratch = scratchFolders();

function unpack(prefix: string): string {
    const folder = scratch();
    for (const name of Object.keys(fixture).filter((each) => each.startsWith(prefix))) {
        const path = join(folder, name.slice(prefix.length));
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, fixture[name]);
    }
    return folder;
}

async function upgradedServer() {
    const database = await createTestDatabase();
    execFileSync('psql', [database.url], { input: fixture['server/database.sql'] });
    const backend = await startBackend({
        databaseUrl: database.url,
        dataDir: unpack('server/'),
        settings: { appStore: json('server/appStore.json') },
    });
    closers.push(database.drop, backend.close);
    return backend;
}

/** Not yet started, with its clock a minute on. Without a server's address it has no signal. */
async function releasedPhone(baseURL?: string) {
    const http = axios.create({ baseURL, proxy: false });
    if (!baseURL) http.interceptors.request.use(() => Promise.reject(new AxiosError('No signal')));
    const phone = new TestPhone(unpack('disk/'), httpApi(http));
    if (!baseURL) phone.connect('offline');
    phone.clock.offsetMs = seen.at_ms + 60_000 - Date.now();
    for (const [store, values] of Object.entries(json('keyValues.json')))
        for (const key in values) await phone[store].setItem(key, values[key]);
    closers.push(() => phone.kill());
    return phone;
}

async function recordsOn({ app: { library } }: TestPhone) {
    const records = [];
    for (const kind of ['route', 'track', 'waypoint'])
        for (const { id, sync_state } of await library.newest(kind))
            records.push({ sync_state, ...(await library.open(id)).item });
    return records;
}

/** The contents of every tile, wherever it is kept. */
function tilesOn(phone: TestPhone): string[] {
    return readdirSync(join(phone.folder, 'files'), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && /^(?!.*basic\.).*\/tiles\//.test(entry.parentPath))
        .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'base64'))
        .sort();
}

test('a released phone opens whole, with no signal', async () => {
    const phone = await releasedPhone();
    const tiles = tilesOn(phone);

    await phone.start();

    expect(phone.state.account).toMatchObject({ user: seen.user, expired: false });
    expect(phone.state.settings).toMatchObject(seen.settings);
    expect(phone.state.map.saved).toMatchObject(seen.map);
    expect(await recordsOn(phone)).toMatchObject(seen.records);
    expect(Object.keys(phone.state.shop.owned).sort()).toEqual(
        [...INSTALLED, HALF_DOWNLOADED].sort(),
    );
    expect(INSTALLED.map((id) => statusOn(phone, id))).toEqual(['installed', 'installed']);
    expect(phone.state.installs.maps[HALF_DOWNLOADED].bytes_done).toBe(seen.half_bytes);
    expect(tiles.length).toBeGreaterThan(100);
    expect(tilesOn(phone)).toEqual(tiles);
    expect(await phone.app.log.read()).toBe('');
});

test('its draft and its paused recording can be saved', async () => {
    const phone = await (await releasedPhone()).start();
    const { drafts, recorder } = phone.app;
    expect(phone.state.recording.current.state).toBe('paused');

    await drafts.save('Drafted');
    await recorder.save('Recorded');

    const records = await recordsOn(phone);
    const named = (name) => records.find(({ record }) => record.name === name).record;
    const positions = (points) => points.map(({ lat, lon }) => [lat, lon]);
    expect(named('Drafted').id).toBe(seen.map.shown.route);
    expect(positions(named('Drafted').points)).toEqual(positions(seen.draft_points));
    expect(named('Recorded').segments).toEqual(seen.recorded_segments);
    expect(named('Recorded').distance_m).toBeCloseTo(seen.recorded_m);
});

test('it finishes its sync, its download and its purchase against the upgraded server', async () => {
    const backend = await upgradedServer();
    const phone = await (await releasedPhone(backend.apiUrl)).start();

    await phone.app.routeSync.run('asked');
    await reaches(phone, HALF_DOWNLOADED, 'installed');
    await reaches(phone, PAID_FOR, 'installed');

    const states = (await recordsOn(phone)).map((each) => [each.record.name, each.sync_state]);
    expect(states.sort()).toEqual([
        ['Crête & col', 'synced'],
        ['Edited since', 'synced'],
        ['Guest cairn', 'local'],
        ['Kept apart', 'local'],
        ['My name', 'conflict'],
        ['Never sent', 'synced'],
        ['Not yet pulled', 'synced'],
        ['Reply lost', 'synced'],
        ['Synced cairn', 'synced'],
        ['Synced route', 'synced'],
    ]);
    const deleted = 'SELECT count(*)::int FROM tracks WHERE deleted';
    expect(await backend.operator.database.query(deleted)).toEqual([{ count: 1 }]);
});

describe('if its database is damaged before the new app first runs', () => {
    /** Closing folds the write-ahead log into the file. */
    async function closeDatabase(phone: TestPhone) {
        const path = join(phone.folder, 'hachure.db');
        const sqlite = nodeSqlite(path);
        await sqlite.all('SELECT 1 FROM records');
        sqlite.database.close();
        return path;
    }

    test('a zeroed header loses no record', async () => {
        const phone = await releasedPhone();
        writeFileSync(await closeDatabase(phone), new Uint8Array(100), { flag: 'r+' });
        await phone.start();
        expect(await recordsOn(phone)).toMatchObject(seen.records);
    });

    test('an emptied file loses no installed sheet', async () => {
        const phone = await releasedPhone();
        const tiles = tilesOn(phone);
        truncateSync(await closeDatabase(phone));
        await phone.start();
        expect(INSTALLED.map((id) => statusOn(phone, id))).toEqual(['installed', 'installed']);
        expect(phone.state.installs.tileSources[HALF_DOWNLOADED]).toBeDefined();
        expect(tilesOn(phone)).toEqual(tiles);
    });
});
