import { cpSync, existsSync, rmSync, truncateSync } from 'node:fs';
import { filesOf, filesOn, pathOn, realWorld, statusOn } from '../../../../../test/support/world';

const world = realWorld();
let phone, credentials, near, far;

const both = () => ({ ...filesOf(near), ...filesOf(far) });
const partRecords = () =>
    phone.query(
        `SELECT product_id, id, sha256, length_bytes FROM map_parts WHERE product_id LIKE 'gb.%' ORDER BY 1, 2`,
    );
const statuses = () => [near, far].map(({ id }) => statusOn(phone, id));

async function emptyDatabase() {
    await phone.kill();
    truncateSync(`${phone.folder}/hachure.db`);
}
async function afterSql(sql: string) {
    await phone.app.database.run(sql);
    await phone.kill();
}

beforeEach(async () => {
    phone = await (await world.phone()).start();
    credentials = await phone.signUp();
    near = await world.give(phone, { version: 3 });
    far = await world.give(phone, { bbox: [-5.1, 56.7, -4.95, 56.78] });
    await phone.app.myMaps.download([near.product, far.product]);
    await phone.until(() => phone.state.notice.text);
    phone.proxy.faultFor = () => 'drop';
    phone.connect('offline');
});

test.each([
    ['is emptied', emptyDatabase],
    ['loses its maps', () => afterSql('DELETE FROM installed_maps')],
    ['loses some parts', () => afterSql('DELETE FROM map_parts WHERE rowid % 2')],
    ['has broken JSON', () => afterSql(`UPDATE installed_maps SET details = '{"sheet":'`)],
    ['has the wrong JSON', () => afterSql(`UPDATE installed_maps SET details = '{"sheet":7}'`)],
])('if the database %s, sheets in a shared folder come back with no network', async (_, lose) => {
    const { tileSources } = phone.state.installs;
    const before = partRecords();
    expect(tileSources[near.id].sharedFolder).toBe(tileSources[far.id].sharedFolder);
    await lose();
    await phone.start();

    expect([statuses(), filesOn(phone), partRecords()]).toEqual([
        ['installed', 'installed'],
        both(),
        before,
    ]);
    expect(phone.state.installs.tileSources[near.id]).toMatchObject({
        ...tileSources[near.id],
        revision: expect.any(Number),
    });
    await phone.app.myMaps.delete(near.id);
    expect(filesOn(phone)).toEqual(filesOf(far));
});

test('a tile that was truncated along with the database is found too', async () => {
    const path = pathOn(phone, near.id, near.names.at(-1));
    await emptyDatabase();
    truncateSync(path, 10);
    await phone.start();
    expect([phone.state.installs.maps[near.id].damaged, existsSync(path)]).toEqual([true, false]);
});

describe('a folder as the first release left it, with no record anywhere', () => {
    let ranges;
    async function loseEverythingBut(remove: (folder: string) => void) {
        await phone.app.myMaps.delete(far.id);
        const own = `${phone.folder}/files/maps/${near.id}`;
        cpSync(pathOn(phone, near.id, 'tiles'), `${own}/tiles`, { recursive: true });
        await emptyDatabase();
        rmSync(`${phone.folder}/files/shared`, { recursive: true });
        rmSync(`${own}/record.json`);
        remove(own);
        await phone.start();
    }
    async function signInAgain() {
        ranges = 0;
        phone.proxy.faultFor = ({ headers }) => void (headers.range && ranges++);
        phone.connect('wifi');
        await phone.app.session.begin(await phone.api.signIn(credentials));
        await phone.until(() => !phone.state.installs.maps[near.id].inferred);
        await phone.app.mapLocks.whenFree(near.id, async () => undefined);
        expect(phone.state.installs.maps[near.id]).toMatchObject({
            state: 'installed',
            version: 3,
            sheet: { name: 'Test Fells' },
        });
        expect(filesOn(phone)).toEqual(filesOf(near));
    }

    test('is drawn by what its tiles show, and gets its name and edition back at sign-in', async () => {
        await loseEverythingBut(() => undefined);
        expect(statusOn(phone, near.id)).toBe('installed');
        expect(phone.state.installs.tileSources[near.id]).toMatchObject({
            bbox: near.manifest.bbox.map((deg) => expect.closeTo(deg, 1)),
            min_zoom: 10,
            max_zoom: 14,
            scale: 25000,
        });
        await signInAgain();
        expect(ranges).toBe(0);
    });

    test('is finished, not fetched again, if it was half downloaded', async () => {
        const column = near.names.at(-1).replace(/\/\d+$/, '');
        const before = column.replace(/\d+$/, (x) => x - 1);
        await loseEverythingBut((own) =>
            [column, before].forEach((name) => rmSync(`${own}/${name}`, { recursive: true })),
        );
        expect([
            statusOn(phone, near.id),
            phone.state.installs.tileSources[near.id].incomplete,
        ]).toEqual(['signed_out', true]);
        await signInAgain();
        expect(ranges).toBeLessThan(near.manifest.parts.length / 2);
    });
});
