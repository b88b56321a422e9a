import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { scratchFolders } from '../../../test/support/scratch';
import { TestPhone } from '../../../test/support/TestPhone';
import { TestWalker } from '../../../test/support/TestWalker';
import { newTrack, newWaypoint } from '../../../test/support/walks';

const RESERVE_FILES = 8;

/** Once `fillDisk` is called, the database takes no write until the app itself frees some space. */
class FullPhone extends TestPhone {
    capacityBytes = Infinity;

    usedBytes = () =>
        readdirSync(this.folder, { recursive: true })
            .map((name) => statSync(join(this.folder, name), { throwIfNoEntry: false })?.size ?? 0)
            .reduce((sum, bytes) => sum + bytes);

    fillDisk = () => (this.capacityBytes = this.usedBytes() - 100_000);

    build(inForeground) {
        super.build(inForeground);
        for (const name of ['exec', 'run', 'all']) {
            const send = this.sqlite[name];
            this.sqlite[name] = (sql, ...values) =>
                /^\s*(INSERT|REPLACE|UPDATE|DELETE)/.test(sql) &&
                this.usedBytes() > this.capacityBytes
                    ? Promise.reject(new Error('database or disk is full'))
                    : send(sql, ...values);
        }
        return this;
    }
}

let phone: FullPhone, walker: TestWalker;
afterEach(() => phone.kill());
const scratch = scratchFolders();
beforeEach(async () => {
    phone = new FullPhone(scratch(), new FakeApi(), { reserveBytes: RESERVE_FILES * 1e6 });
    walker = new TestWalker(phone);
    await phone.start();
});

const trackNames = async () => (await phone.app.library.newest('track')).map(({ name }) => name);

test('on a full disk a walk goes on, outlives a flat battery, and can be paused and saved', async () => {
    await phone.app.recorder.start();
    await walker.north(60);
    phone.fillDisk();
    await walker.north(120);
    expect(phone.state.notice.text).toMatch(/^This device is full/);

    await phone.kill();
    phone.fillDisk();
    await phone.start();
    await phone.app.recorder.pause();
    await phone.restart();
    expect(phone.state.recording.current.state).toBe('paused');
    phone.fillDisk();
    const id = await phone.app.recorder.save('Ridge');

    await phone.restart();
    expect((await phone.app.library.summary(id)).distance_m).toBeGreaterThan(170);
});

test('a recording can be discarded, and a track deleted', async () => {
    const { library, recorder } = phone.app;
    const [id] = await library.add([newTrack('Old', 2000), newTrack('Kept', 10)]);
    await recorder.start();
    await walker.north(60);

    phone.fillDisk();
    await recorder.discard();
    phone.fillDisk();
    await library.remove(id);

    await phone.restart();
    expect([phone.state.recording.current, await trackNames()]).toEqual([null, ['Kept']]);
});

test('other writes leave the reserve alone, and it is made up once there is room', async () => {
    const heldFiles = async () => (await phone.files.list('reserve')).length;
    phone.fillDisk();
    await expect(phone.app.library.add([newWaypoint('Cairn')])).rejects.toThrow('disk is full');
    expect(await heldFiles()).toBe(RESERVE_FILES);

    await phone.app.recorder.start();
    expect(await heldFiles()).toBe(RESERVE_FILES - 1);

    phone.capacityBytes = Infinity;
    await phone.restart();
    expect(await heldFiles()).toBe(RESERVE_FILES);
});
