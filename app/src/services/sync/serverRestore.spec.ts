import { join } from 'node:path';
import { recordsOn, signInAndSync } from '../../../../test/support/accounts';
import { backUp, restore } from '../../../../test/support/backups';
import { newTrack } from '../../../../test/support/walks';
import { realWorld } from '../../../../test/support/world';

const world = realWorld();
let phone, credentials;

const sync = (which = phone) => which.app.routeSync.run('asked');
const newPhone = async () => (await world.phone()).start();
const addTracks = (names: string, points = 3, to = phone) =>
    to.app.library.add([...names].map((name) => newTrack(name, points)));
const synced = (names: string) => [...names].map((name) => `${name} synced`);

async function takeBackup() {
    const { databaseUrl, dataDir } = world.backend.options;
    await backUp(databaseUrl, join(dataDir, 'backup.sql'));
    return () => restore(databaseUrl, join(dataDir, 'backup.sql'));
}

beforeEach(async () => {
    phone = await newPhone();
    credentials = await phone.signUp();
});

test.each([
    ['', 'ABCFGHR'],
    ['Z', 'ABCFGHRZ'],
])(
    "a phone sends what a restore from pg_dump lost, after another device has added '%s'",
    async (added, all) => {
        const ids = await addTracks('ABCDE');
        await sync();
        const restoreBackup = await takeBackup();
        await addTracks('FGH');
        await phone.app.library.rename(ids[3], 'R');
        await phone.app.library.remove(ids[4]);
        await sync();

        await restoreBackup();
        const other = await signInAndSync(await newPhone(), credentials);
        expect(await recordsOn(other)).toEqual(synced('ABCDE'));
        await addTracks(added, 3, other).then(() => sync(other));
        await sync().then(() => sync(other));

        expect(phone.state.sync).toMatchObject({ failure: null, counts: { sent: 5 } });
        expect([await recordsOn(phone), await recordsOn(other)]).toEqual([
            synced(all),
            synced(all),
        ]);
    },
);

test('a pull that was cut off before a restore misses nothing after it', async () => {
    // Each is long enough to have a page to itself.
    const [first] = await addTracks('AB', 8000);
    await sync();
    const other = await newPhone();
    await other.app.account.signIn(await other.api.signIn(credentials));
    const restoreBackup = await takeBackup();
    await phone.app.library.rename(first, 'R').then(() => sync());

    other.proxy.faultFor = ({ url }) => (url.includes('since=') ? 'drop' : undefined);
    await sync(other);
    expect(await recordsOn(other)).toEqual(synced('B'));
    await restoreBackup();
    other.proxy.faultFor = () => undefined;
    await sync(other);
    expect(await recordsOn(other)).toEqual(synced('AB'));
});

test('an account newer than the backup is not taken for deleted, and its records can be attached again', async () => {
    const restoreBackup = await takeBackup();
    const newcomer = { ...credentials, email: `new-${credentials.email}` };
    const signUp = async () => phone.app.account.signIn(await phone.api.signUp(newcomer));
    await signUp();
    await addTracks('A').then(() => sync());

    await restoreBackup();
    await phone.app.account.refresh();
    expect(phone.state.account).toMatchObject({ user: { email: newcomer.email }, expired: true });
    await signUp();
    expect(await phone.app.guestData.hasInherited()).toBe(true);
    await phone.app.guestData.decide('local', true).then(() => sync());
    expect(await recordsOn(await signInAndSync(await newPhone(), newcomer))).toEqual(synced('A'));
});
