import { recordsOn, signInAndSync } from '../../../../test/support/accounts';
import { until } from '../../../../test/support/until';
import { newTrack, newWaypoint } from '../../../../test/support/walks';
import { realWorld } from '../../../../test/support/world';
import { ProxyError, SilenceError } from '../../ports/Api';

const world = realWorld();
let phone, credentials;

const sync = (which = phone) => which.app.routeSync.run('asked');
const onPush = (fault) =>
    (phone.proxy.faultFor = ({ url }) => (url.startsWith('/sync/push') ? fault() : undefined));

beforeEach(async () => {
    phone = await (await world.phone()).start();
    credentials = await phone.signUp();
    await phone.app.library.add([newWaypoint('Cairn')]);
});

test.each([
    ['on request', () => phone.app.routeSync.cancel(), expect.stringContaining('cancelled')],
    [
        'by a change of network',
        () => phone.connect('mobile'),
        expect.stringContaining('connection changed'),
    ],
    ['by signing out', () => phone.app.account.signOut(), null],
])('a hung sync, and one queued behind it, are cancelled %s', async (_, cancel, failure) => {
    const hang = jest.fn(() => 'hang');
    onPush(hang);
    const runs = Promise.all([sync(), sync()]);
    await until(() => hang.mock.lastCall);
    await cancel();
    await runs;
    expect(phone.state.sync).toMatchObject({ phase: 'idle', failure });
    expect(hang).toHaveBeenCalledTimes(1);

    onPush(() => undefined);
    expect(await recordsOn(await signInAndSync(phone, credentials))).toEqual(['Cairn synced']);
});

test('a push that meets silence is not followed by a pull that would wait as long', async () => {
    jest.spyOn(phone.api, 'push').mockRejectedValue(new SilenceError());
    const pull = jest.spyOn(phone.api, 'pull');
    await sync();
    expect([phone.state.sync.failure, pull.mock.calls]).toEqual([new SilenceError().message, []]);
});

test.each([
    [507, 'no room'],
    [502, 'not working just now (error 502)'],
    [410, 'not working just now (error 410)'],
    ['portal', 'Check your connection'],
])("a proxy's own %s is reported as '%s', and loses nothing", async (fault, words) => {
    onPush(() => fault);
    await sync();
    expect(phone.state.sync.failure).toContain(words);
    expect(await recordsOn(phone)).toEqual(['Cairn pending']);
});

test('a track goes up in under a fifth of its size, and does not come back', async () => {
    const track = newTrack('Round', 20_000);
    await phone.app.library.add([track]);
    let sentBytes = 0;
    phone.proxy.faultFor = ({ headers }) =>
        void (sentBytes += Number(headers['content-length'] ?? 0));
    const pull = jest.spyOn(phone.api, 'pull');
    await sync();
    await sync();
    expect(await recordsOn(phone)).toEqual(['Cairn synced', 'Round synced']);
    expect(sentBytes).toBeLessThan(JSON.stringify(track).length / 5);
    expect(await Promise.all(pull.mock.results.map(({ value }) => value))).toMatchObject([
        { changes: [] },
        { changes: [] },
    ]);
});

test('conflicts too large for one reply all reach the user in one sync', async () => {
    const ids = await phone.app.library.add(['A', 'B', 'C'].map((name) => newTrack(name, 8000)));
    await sync();
    await world.backend.sql("UPDATE tracks SET name = 'Theirs' WHERE id = ANY($1)", ids);
    for (const id of ids) await phone.app.library.remove(id);
    await sync();
    expect(phone.state.sync).toMatchObject({ failure: null, counts: { refused: 0 } });
    expect(await phone.app.library.conflicts()).toHaveLength(3);
});

test('a token that only a proxy refused is signed out once the server can be reached', async () => {
    const token = await phone.app.session.call('asked', async (token) => token);
    const refusal = new ProxyError('signed_out');
    const spies = ['push', 'signOut'].map((call) =>
        jest.spyOn(phone.api, call).mockRejectedValue(refusal),
    );
    await sync();
    await phone.app.account.refresh();
    await until(() => spies[1].mock.lastCall);
    for (const spy of spies) spy.mockRestore();
    await phone.app.account.refresh();
    await until(() => phone.api.account(token).then(() => false, Boolean));
});
