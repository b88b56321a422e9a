import { copyFileSync, writeFileSync } from 'node:fs';
import { recordsOn, signInAndSync } from '../../../../test/support/accounts';
import { fakePhones } from '../../../../test/support/fakePhones';
import { newRoute, newTrack, newWaypoint } from '../../../../test/support/walks';
import { describeOutcome } from '../../components/Sync/syncMessages';
import { ApiError } from '../../ports/Api';

const { api, newPhone } = fakePhones();
let phone, credentials;

const sync = (which = phone) => which.app.routeSync.run('asked');
const visible = (which = phone) => recordsOn(which);
const secondDevice = async () => signInAndSync(await newPhone(), credentials);

beforeEach(async () => {
    phone = await newPhone();
    credentials = await phone.signUp();
    await phone.app.library.add([newRoute('Corridor'), newTrack('Gable', 5), newWaypoint('Cairn')]);
});
afterEach(jest.restoreAllMocks);
const all = (state) => ['Cairn', 'Corridor', 'Gable'].map((name) => `${name} ${state}`);

test('a new device gets everything, points and all, and a second sync moves nothing', async () => {
    await phone.app.recorder.start();
    await sync();
    const other = await secondDevice();
    const [{ id }] = await other.app.library.newest('track');
    expect((await other.app.library.open(id)).item).toEqual(
        (await phone.app.library.open(id)).item,
    );
    await sync(other);
    expect([await visible(other), other.state.sync.counts]).toEqual([
        all('synced'),
        { toSend: 0, sent: 0, received: 0, refused: 0 },
    ]);
});

test.each(['timeout', 401, 507])(
    'after a %s, records stay pending and the failure is shown',
    async (fault) => {
        api.faultFor = (call) => (call === 'push' ? fault : undefined);
        await sync();
        expect(await visible()).toEqual(all('pending'));
        expect(phone.state.sync).toMatchObject({
            phase: 'idle',
            failure: expect.any(String),
            lastSyncedAtMs: null,
        });
        expect(phone.state.account.signInWanted).toBe(fault === 401);
    },
);

test('a phone whose reply was lost does not conflict with itself', async () => {
    api.faultFor = jest.fn().mockReturnValueOnce('lost_reply');
    await sync();
    const [{ id }] = await phone.app.library.newest('route');
    await phone.app.library.rename(id, 'Corridor again');
    await sync();
    expect(await visible(await secondDevice())).toContain('Corridor again synced');
});

test('a record that the server refuses, even by refusing its whole batch, holds up no other', async () => {
    await phone.app.library.add([newRoute(''), newTrack('Huge', 5)]);
    const { push } = api;
    jest.spyOn(api, 'push').mockImplementation((token, writes) =>
        writes.some(({ record }) => record.name === 'Huge')
            ? Promise.reject(new ApiError('too_large'))
            : push(token, writes),
    );
    await sync();
    expect([await visible(), phone.state.sync.counts.refused]).toEqual([
        [' pending', ...all('synced'), 'Huge pending'],
        2,
    ]);
    expect(describeOutcome(phone.state.sync, {})).toBe('Not synced. 2 changes could not be sent.');
    expect(phone.state.sync.lastSyncedAtMs).toBeNull();
});

test("saving from the editor does not overwrite another device's edit that arrived meanwhile", async () => {
    await sync();
    const [{ id }] = await phone.app.library.newest('route');
    const opened = (await phone.app.library.open(id)).item.record;
    const other = await secondDevice();
    await other.app.library.rename(opened.id, 'Theirs');
    await sync(other).then(() => sync());
    await phone.app.library.replace(opened, newRoute('Mine'));
    await sync().then(() => sync(other));
    expect([(await visible()).at(-1), (await visible(other)).at(-1)]).toEqual([
        'Mine conflict',
        'Theirs synced',
    ]);
});

test("a second account, even one that signs in mid-sync, neither sees nor uploads the first's", async () => {
    await phone.app.library.add(
        Array.from({ length: 250 }, (_, index) => newWaypoint(`W${index}`)),
    );
    const { push } = api;
    jest.spyOn(api, 'push').mockImplementationOnce((...values) =>
        phone.signUp().then((second) => ((credentials = second), push(...values))),
    );
    await sync();
    await sync();
    expect([await visible(), await visible(await secondDevice())]).toEqual([[], []]);
});

test('a long track that cannot get through holds up neither the rest nor the pull', async () => {
    const other = await secondDevice();
    await other.app.library.add([newRoute('Tomorrow')]).then(() => sync(other));
    await phone.app.library.add([newTrack('Huge', 8000), newWaypoint('Later')]);
    const { push } = api;
    jest.spyOn(api, 'push').mockImplementation((token, writes) =>
        JSON.stringify(writes).length > 500_000
            ? Promise.reject(new ApiError('unreachable'))
            : push(token, writes),
    );
    await sync();
    expect(await visible()).toEqual([
        ...all('synced'),
        'Huge pending',
        'Later synced',
        'Tomorrow synced',
    ]);
});

test.each(['timeout', 'lost_reply'])(
    'a track deleted after a %s is not uploaded again',
    async (fault) => {
        api.faultFor = (call) => (call === 'push' ? fault : 'timeout');
        await sync();
        api.faultFor = () => undefined;
        await phone.app.library.remove((await phone.app.library.newest('track'))[0].id);
        const push = jest.spyOn(api, 'push');
        await sync();
        expect(
            push.mock.calls.flatMap(([, writes]) =>
                writes.flatMap(({ record }) => record.segments ?? []),
            ),
        ).toEqual([]);
        const left = ['Cairn synced', 'Corridor synced'];
        expect([await visible(), await visible(await secondDevice())]).toEqual([left, left]);
    },
);

test('a refused record is sent again only when the user asks', async () => {
    await phone.app.library.add([newRoute('')]).then(() => sync());
    const push = jest.spyOn(api, 'push');
    await phone.app.routeSync.run('unasked');
    expect([push.mock.calls, phone.state.sync.counts.refused]).toEqual([[], 1]);
    await sync();
    expect(push).toHaveBeenCalledTimes(1);
});

describe('the cursor', () => {
    const database = () => `${phone.folder}/hachure.db`;

    test('outlasts a restart', async () => {
        await sync();
        await phone.restart();
        const pull = jest.spyOn(api, 'pull');
        await sync();
        expect(await pull.mock.results[0].value).toMatchObject({ changes: [] });
    });

    test('does not count for an emptied database', async () => {
        await sync();
        await phone.kill();
        writeFileSync(database(), '');
        await signInAndSync(await phone.start(), credentials);
        expect(await visible()).toEqual(all('synced'));
    });

    test('does not count for a database that is repaired during a sync', async () => {
        await sync();
        const { pull } = api;
        jest.spyOn(api, 'pull').mockImplementationOnce(async (...values) => {
            await phone.app.database.run("DELETE FROM records WHERE kind = 'track'");
            await phone.app.database.run("REPLACE INTO documents VALUES ('database_id', 'null')");
            return pull(...values);
        });
        await sync().then(() => sync());
        expect(await visible()).toEqual(all('synced'));
    });

    test('does not count for an older copy of the database', async () => {
        await sync();
        await phone.kill();
        copyFileSync(database(), `${database()}.old`);
        await (await phone.start()).app.library.add([newWaypoint('Later')]);
        await sync();
        await phone.kill();
        copyFileSync(`${database()}.old`, database());
        await sync(await phone.start());
        expect(await visible()).toEqual([...all('synced'), 'Later synced']);
    });
});
