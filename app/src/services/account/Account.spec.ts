import { randomUUID } from 'node:crypto';
import { recordsOn, signInAndSync } from '../../../../test/support/accounts';
import { fakePhones } from '../../../../test/support/fakePhones';
import { TestWalker } from '../../../../test/support/TestWalker';
import { newRoute, newWaypoint } from '../../../../test/support/walks';
import { draftStarted } from '../../reducer/draft.reducer';
import { pinChanged, targetChosen } from '../../reducer/map.reducer';

const { api, newPhone } = fakePhones();
const HOME = { name: 'Home', at: { lat: 54.45, lon: -3.21 } };
let phone, credentials;

const sync = () => phone.app.routeSync.run('asked');
const onServer = async (whose = credentials) =>
    recordsOn(await signInAndSync(await newPhone(), whose));

async function signUp(email = `${randomUUID()}@example.com`) {
    const chosen = { email, password: randomUUID() };
    await phone.app.account.signIn(await api.signUp(chosen));
    return chosen;
}
async function draw(pointCount: number, basedOn = null) {
    const { store, planner } = phone.app;
    store.dispatch(draftStarted(basedOn));
    for (let index = 0; index < pointCount; index++)
        planner.add({ lat: 54 + index / 100, lon: -3 });
    await planner.settled();
}
async function draftAfterRestart() {
    await recordsOn(phone);
    await phone.restart();
    return phone.state.draft.current;
}
async function record() {
    await phone.app.recorder.start();
    await new TestWalker(phone).north(30);
}

beforeEach(async () => {
    phone = await newPhone();
    credentials = await signUp();
    await phone.app.library.add([newWaypoint('Home')]);
    await sync();
});
afterEach(jest.restoreAllMocks);

describe('signing out', () => {
    test("keeps the account's draft for its return", async () => {
        await draw(3);
        await phone.app.account.signOut();
        expect(await draftAfterRestart()).toBeNull();
        await signInAndSync(phone, credentials);
        expect(phone.state.draft.current.points).toHaveLength(3);
    });

    test('takes its pin and target off the map', async () => {
        phone.app.store.dispatch(pinChanged({ ...HOME, panelOpen: false }));
        phone.app.store.dispatch(targetChosen(HOME));
        await phone.app.account.signOut();
        expect(phone.state.map).toMatchObject({ pin: null, saved: { target: null } });
    });

    test('while offline ends the session later, even after a restart', async () => {
        const token = await phone.app.session.call('asked', async (token) => token);
        api.faultFor = () => 'timeout';
        phone.connect('offline');
        await phone.app.account.signOut();
        await phone.restart();
        await phone.app.account.refresh();
        api.faultFor = () => undefined;
        expect(await api.account(token)).toMatchObject({ email: credentials.email });
        phone.connect('mobile');
        await phone.until(() => api.account(token).then(() => false, Boolean));
    });

    test('by signing in as another saves the recording to the first account, and says so', async () => {
        await record();
        await signUp();
        expect(JSON.stringify(phone.state.notice)).toContain('recording was stopped, and saved');
        expect(await recordsOn(phone)).toEqual([]);
        expect(await recordsOn(await signInAndSync(phone, credentials))).toHaveLength(2);
    });
});

test.each([
    ['attached', true, 'synced', 3],
    ['kept apart', false, 'local', 1],
    ['left undecided', null, 'pending', 1],
])(
    "a guest's route and running recording, %s, are uploaded or not together",
    async (_, attach, state, uploaded) => {
        await phone.app.account.signOut();
        await phone.app.library.add([newRoute('Plan')]);
        await record();
        await signInAndSync(phone, credentials);
        expect(await phone.app.guestData.count('pending')).toMatchObject({
            route: 1,
            recording: 1,
        });
        if (attach !== null) await phone.app.guestData.decide('pending', attach);
        await phone.restart();
        await phone.app.recorder.save('Walk');
        await sync();
        expect(await recordsOn(phone)).toEqual(['Home synced', `Plan ${state}`, `Walk ${state}`]);
        expect(await onServer()).toHaveLength(uploaded);
    },
);

test("both tracks of a guest's interrupted recording are kept apart", async () => {
    await phone.app.account.signOut();
    await record();
    await signInAndSync(phone, credentials);
    await phone.app.guestData.decide('pending', false);
    const walker = new TestWalker(phone);
    walker.northUnseen(3600);
    await walker.north(300);
    await phone.app.recorder.save('Walk');
    const tracks = await phone.app.library.newest('track');
    expect(tracks.map(({ user_id }) => user_id)).toEqual([null, null]);
});

describe('a route with a draft', () => {
    let id;
    beforeEach(async () => {
        [id] = await phone.app.library.add([newRoute('Old')]);
        await sync();
        await draw(1, (await phone.app.library.open(id)).item.record);
    });

    test.each([
        [undefined, 'Renamed'],
        ['Third', 'Third'],
    ])(
        'that is renamed and synced does not conflict with itself, saved as %s',
        async (typed, name) => {
            await phone.app.library.rename(id, 'Renamed');
            await sync();
            const { basedOn } = await draftAfterRestart();
            await phone.app.drafts.save(typed ?? basedOn.name);
            await sync();
            expect(await recordsOn(phone)).toEqual(['Home synced', `${name} synced`]);
        },
    );

    test('that is deleted and synced comes back as a new route', async () => {
        await phone.app.library.remove(id).then(sync);
        await phone.app.drafts.save('Old').then(sync);
        expect(await recordsOn(phone)).toEqual(['Home synced', 'Old synced']);
    });
});

describe('after a deletion request', () => {
    test('the records show while signed out, and another address neither sees nor uploads them', async () => {
        const [id] = await phone.app.library.add([newRoute('Plan')]);
        await phone.app.account.requestDeletion();
        expect(await recordsOn(phone)).toEqual(['Home local', 'Plan local']);
        phone.app.store.dispatch(targetChosen(HOME));
        await draw(1, (await phone.app.library.open(id)).item.record);

        const next = await signUp();
        for (const state of ['pending', 'local']) await phone.app.guestData.decide(state, true);
        await sync();
        expect([await recordsOn(phone), await onServer(next)]).toEqual([[], []]);
        expect([phone.state.map.saved.target, phone.state.draft.current]).toEqual([null, null]);

        await phone.app.account.signOut();
        await phone.app.library.remove(id);
        expect(await recordsOn(phone)).toEqual(['Home local']);
    });

    test('its route is no longer followed once another account signs in', async () => {
        const [id] = await phone.app.library.add([newRoute('Plan')]);
        await phone.app.account.requestDeletion();
        await phone.app.follower.follow((await phone.app.library.open(id)).item.record);
        expect(phone.state.following.route).toMatchObject({ id });
        await signUp();
        await phone.until(() => phone.state.following.route === null);
    });

    test("the account's draft becomes a route, and the guest's is untouched", async () => {
        await draw(3);
        await phone.app.account.signOut();
        await draw(2);
        await signInAndSync(phone, credentials);
        await phone.app.account.requestDeletion();
        expect((await draftAfterRestart()).points).toHaveLength(2);
        expect(await recordsOn(phone)).toEqual(['Home local', 'Unsaved route local']);
    });

    test.each([
        ['signed in', false],
        ['signed in', true],
        ['signed out', false],
        ['signed out', true],
    ])('a tablet that is %s shows its records, the purge being over: %s', async (state, purged) => {
        const tablet = await signInAndSync(await newPhone(), credentials);
        if (state === 'signed out') await tablet.app.account.signOut();
        await tablet.kill();
        await phone.app.account.requestDeletion();
        if (purged) api.purge(credentials.email);
        await tablet.start();
        await tablet.until(async () => (await recordsOn(tablet))[0] === 'Home local');
        expect(tablet.state.account.user).toBeNull();
    });

    test('the same address can attach them to a new account, once from each device', async () => {
        const tablet = await signInAndSync(await newPhone(), credentials);
        await phone.app.account.requestDeletion();
        api.purge(credentials.email);
        credentials = await signUp(credentials.email);
        expect(await recordsOn(phone)).toEqual(['Home local']);
        await phone.app.guestData.decide('local', true).then(sync);
        expect(await recordsOn(await signInAndSync(tablet, credentials))).toEqual(['Home synced']);
    });

    test('that was refused, its choice to erase does not apply to a later one', async () => {
        const { token } = await api.signIn(credentials);
        api.faultFor = (call) => (call === 'requestDeletion' ? 401 : undefined);
        await expect(phone.app.account.requestDeletion({ eraseHere: true })).rejects.toThrow();
        api.faultFor = () => undefined;
        await api.requestDeletion(token);
        await phone.app.account.refresh();
        expect(await recordsOn(phone)).toEqual(['Home local']);
    });

    test('a lost reply is checked, and counts as done', async () => {
        api.faultFor = (call) => (call === 'requestDeletion' ? 'lost_reply' : undefined);
        await phone.app.account.requestDeletion();
        expect([phone.state.account.user, await recordsOn(phone)]).toEqual([null, ['Home local']]);
    });

    test.each([
        ['arrived', 'lost_reply', []],
        ['did not arrive', 'timeout', ['Home local']],
    ])(
        'with no answer the app says it cannot tell; erasing follows only if it %s',
        async (_, fault, left) => {
            const { token } = await api.signIn(credentials);
            api.faultFor = (call) => (call === 'requestDeletion' ? fault : 'timeout');
            await expect(phone.app.account.requestDeletion({ eraseHere: true })).rejects.toThrow(
                'may have arrived',
            );
            await phone.restart();
            api.faultFor = () => undefined;
            await phone.app.account.refresh();
            if (fault === 'timeout') await api.requestDeletion(token).then(sync);
            expect([phone.state.account.user, await recordsOn(phone)]).toEqual([null, left]);
        },
    );
});
