import { readFileSync, writeFileSync } from 'node:fs';
import { fakePhones } from '../../../../test/support/fakePhones';
import { newRoute, newTrack, newWaypoint } from '../../../../test/support/walks';

const { api, newPhone } = fakePhones();
let phone, credentials, trackId;

const sync = (which = phone) => which.app.routeSync.run('asked');
const open = () => phone.app.library.open(trackId);

async function onServer() {
    const { changes } = await api.pull((await api.signIn(credentials)).token, null);
    return Object.fromEntries(changes.map(({ record }) => [record.id, record]));
}
function damage(table, json = `substr(json, 1, 70)`) {
    const track = `key = (SELECT key FROM records WHERE id = ?)`;
    return phone.app.database.run(`UPDATE ${table} SET json = ${json} WHERE ${track}`, trackId);
}
/** SQLite refuses to write a malformed summary, so this changes the file's own bytes. */
async function damageSummary(name) {
    await phone.kill();
    const path = `${phone.folder}/hachure.db`;
    writeFileSync(
        path,
        readFileSync(path, 'latin1').replaceAll(`"${name}"`, `#${name}#`),
        'latin1',
    );
    await phone.start();
}

beforeEach(async () => {
    phone = await newPhone();
    credentials = await phone.signUp();
    [trackId] = await phone.app.library.add([
        newTrack('Gable', 5),
        newTrack('Pillar', 5),
        newRoute('Corridor'),
        newWaypoint('Cairn'),
    ]);
});

test.each([
    ['cut short', () => damage('record_lines')],
    ['of another shape', () => damage('record_lines', `replace(json, '"lat"', '"lot"')`)],
    ['emptied', () => damage('record_lines', `'[]'`)],
    ['missing', () => phone.app.database.run('DELETE FROM record_lines WHERE key = 1')],
    ['behind a damaged summary', () => damageSummary('Gable')],
])('a track with points %s stops no other, says so, and can be deleted', async (_, harm) => {
    await harm();
    await sync();
    expect(phone.state.sync).toMatchObject({ failure: null, counts: { sent: 3, refused: 1 } });
    expect(await open()).toMatchObject({
        item: null,
        summary: { refusal: 'Damaged on this device' },
    });
    await phone.app.library.remove(trackId);
    expect(await phone.app.library.newest('track')).toMatchObject([{ name: 'Pillar' }]);
});

describe.each([
    ['points', () => damage('record_lines')],
    ['summary', () => damageSummary('Renamed')],
])('a synced track, edited and then damaged in its %s,', (_, harm) => {
    let sound;
    beforeEach(async () => {
        await sync();
        sound = (await open()).item.record;
        await phone.app.library.rename(trackId, 'Renamed');
        await harm();
    });

    test("leaves the server's copy alone, and can be fetched from it", async () => {
        await expect(phone.app.library.rename(trackId, 'Again')).rejects.toThrow('damaged');
        await sync();
        expect((await onServer())[trackId]).toEqual(sound);
        await phone.app.routeSync.fetchAgain(trackId);
        expect(await open()).toMatchObject({
            item: { record: sound },
            summary: { sync_state: 'synced' },
        });
    });

    test('can be deleted from the account', async () => {
        await phone.app.library.remove(trackId);
        await sync();
        expect([(await onServer())[trackId].deleted, await open()]).toEqual([true, null]);
    });
});

test('a damaged summary stops neither the search for routes near a sheet, nor attaching', async () => {
    await phone.app.session.end();
    await phone.app.library.add([newRoute('Broken'), newRoute('Whole')]);
    await damageSummary('Broken');
    expect(await phone.app.library.routesNear([-4, 54, -3, 55])).toMatchObject([{ name: 'Whole' }]);
    await phone.signUp();
    await phone.app.guestData.decide('pending', true);
    await sync();
    expect(phone.state.sync.counts).toMatchObject({ sent: 1, refused: 1 });
});

test('a damaged outbox entry is made again, and does not conflict with its own lost reply', async () => {
    api.faultFor = (call) => (call === 'push' ? 'lost_reply' : 'timeout');
    await sync();
    api.faultFor = () => undefined;
    expect(await damage('outbox')).toMatchObject({ changes: 1 });
    await sync();
    expect((await open()).summary.sync_state).toBe('synced');
});

test("a damaged conflict copy is fetched again, and the server's version is not overwritten", async () => {
    await sync();
    const other = await newPhone();
    await other.app.account.signIn(await api.signIn(credentials));
    await sync(other);
    await other.app.library.rename(trackId, 'Theirs').then(() => sync(other));
    await phone.app.library.rename(trackId, 'Mine').then(() => sync());
    await damage('rivals');
    expect(await phone.app.library.conflictCopy((await open()).summary)).toBeNull();

    await phone.app.routeSync.fetchAgain(trackId);
    const [mine] = await phone.app.library.conflicts();
    const theirs = await phone.app.library.conflictCopy(mine);
    expect([mine.name, theirs.record.name, (await onServer())[trackId].name]).toEqual([
        'Mine',
        'Theirs',
        'Theirs',
    ]);
});
