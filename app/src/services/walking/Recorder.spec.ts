import { METRES_PER_DEG, trackFigures } from '@hachure/core';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { scratchFolders } from '../../../../test/support/scratch';
import { TestPhone } from '../../../../test/support/TestPhone';
import { settingsChanged } from '../../reducer/settings.reducer';

const scratch = scratchFolders();
let phone, walkedM;

/** A second's walk due north at 1 m/s. */
function step(changes = {}) {
    phone.clock.offsetMs += 1000;
    const at = { lat: 54 + ++walkedM / METRES_PER_DEG, lon: -3 };
    return {
        ...at,
        t: phone.clock.nowMs(),
        acc_m: 5,
        ele: 100,
        ele_acc_m: 8,
        speed_ms: 1,
        course_deg: 0,
        ...changes,
    };
}
async function walk(seconds: number, changes?) {
    for (let second = 0; second < seconds; second++)
        await phone.app.recorder.addFixes([step(changes)]);
}
const walkUnseen = (seconds: number) => Array.from({ length: seconds }, () => step());
const saved = async () =>
    (await phone.app.library.open(await phone.app.recorder.save('Ridge'))).item.record;
const lengths = (track) => track.segments.map((segment) => segment.length);

beforeEach(async () => {
    walkedM = 0;
    phone = new TestPhone(scratch(), new FakeApi());
    phone.clock.nowMs = () => Date.UTC(2027, 0, 7, 9) + phone.clock.offsetMs;
    await phone.start();
    phone.app.store.dispatch(settingsChanged({ gps_interval_s: 1 }));
    await phone.app.recorder.start();
});
afterEach(() => phone.kill());

test("a guest's walk is saved pending, with the sums of its points, and the GPS is let go", async () => {
    await walk(61);
    expect(phone.gps.backgroundIntervalS).toBe(1);
    const track = await saved();
    expect(track).toMatchObject({
        ...trackFigures(track.segments),
        distance_m: expect.closeTo(60, 1),
        moving_s: 60,
    });
    expect(await phone.app.library.newest('track')).toMatchObject([
        { name: 'Ridge', sync_state: 'pending', user_id: null },
    ]);
    await phone.until(() => phone.gps.backgroundIntervalS === null);
});

test('a flat battery loses nothing, and no line is drawn across the gap', async () => {
    await walk(200);
    await phone.kill();
    walkUnseen(20);
    await phone.start();
    expect(phone.state.recording.line.tail.at(-1).t).toBe(phone.clock.nowMs() - 20_000);
    await walk(10);
    const track = await saved();
    expect([lengths(track), Math.round(track.distance_m)]).toEqual([[200, 10], 208]);
});

test('it records with no screen, even when each fix comes to a new process', async () => {
    for (let fix = 0; fix < 5; fix++) {
        await phone.kill();
        await phone.build().app.recorder.addFixes([step()]);
    }
    expect(lengths(await saved())).toEqual([5]);
});

test('a pause and a long loss of signal each start a segment; a short loss does not', async () => {
    await walk(5);
    await phone.app.recorder.pause();
    await walk(5);
    await phone.app.recorder.resume();
    await walk(3);
    walkUnseen(30);
    await walk(3);
    walkUnseen(90);
    await walk(2);
    expect(lengths(await saved())).toEqual([5, 6, 2]);
});

test('fixes that are poor, repeated or from before the start are dropped, and poor heights add no ascent', async () => {
    const first = step();
    await phone.app.recorder.addFixes([first, first, { ...first, lat: 51, t: first.t - 600_000 }]);
    await walk(1, { acc_m: 51, lon: -3.1 });
    await walk(1, { acc_m: 50, ele: 190, ele_acc_m: 60 });
    await walk(1, { ele: 102 });
    const track = await saved();
    expect([track.segments[0].map(({ ele }) => ele), track.ascent_m]).toEqual([
        [100, null, 102],
        0,
    ]);
});

test('the set interval is kept however often fixes come, and a change applies at once', async () => {
    phone.app.store.dispatch(settingsChanged({ gps_interval_s: 30 }));
    await walk(91);
    expect(phone.gps.backgroundIntervalS).toBe(30);
    const [points] = (await saved()).segments;
    expect(points.map(({ t }) => t - points[0].t)).toEqual([0, 30_000, 60_000, 90_000]);
});

test('at 24 hours it stops and saves in a pocket, and says so at the next launch', async () => {
    await walk(10);
    await phone.kill();
    phone.clock.offsetMs += 24 * 3600_000;
    await phone.build().app.recorder.addFixes([step()]);
    expect(phone.gps.backgroundIntervalS).toBeNull();
    await phone.restart();
    const [track] = await phone.app.library.newest('track');
    expect(phone.state.recording).toMatchObject({ current: null, cappedTrack: track.name });
    expect(track.distance_m).toBeCloseTo(9, 1);
});

test('fixes that the disk refuses are held, and stored once it can', async () => {
    await walk(2);
    await phone.app.database.run('PRAGMA query_only = ON');
    await walk(3);
    expect(phone.state.recording.cannotWrite).toBe(true);
    await phone.app.database.run('PRAGMA query_only = OFF');
    expect(lengths(await saved())).toEqual([5]);
});

test('a clock that is put back, or that runs ahead of the GPS, costs one fix and no more', async () => {
    for (let fix = 0; fix < 5; fix++) await walk(1, { t: phone.clock.nowMs() - 600_000 });
    phone.clock.offsetMs -= 3600_000;
    await walk(10);
    expect(lengths(await saved())).toEqual([4, 9]);
});

test('signing out saves the walk to the account that was walking it', async () => {
    await phone.signUp();
    const { userId } = phone.app.session;
    await walk(5);
    await phone.app.account.signOut();
    expect([phone.state.recording.current, phone.query('SELECT user_id FROM records')]).toEqual([
        null,
        [{ user_id: userId }],
    ]);
});
