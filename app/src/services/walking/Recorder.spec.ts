import { averageSpeedMPerS, tallySegments, trackFigures } from '@hachure/core';
import { fakePhones } from '../../../../test/support/fakePhones';
import { offsetBy } from '../../../../test/support/gpsWalk';
import { TestWalker } from '../../../../test/support/TestWalker';
import { settingsChanged } from '../../reducer/settings.reducer';
import { elapsedMs } from './recordingSteps';

const HOUR_S = 3600;
const { newPhone } = fakePhones();
let phone, walker;

const current = () => phone.state.recording.current;
const setIntervalS = (gps_interval_s) =>
    phone.app.store.dispatch(settingsChanged({ gps_interval_s }));
const saved = async () =>
    (await phone.app.library.open(await phone.app.recorder.save('Ridge'))).item.record;
const lengths = (track) => track.segments.map((segment) => segment.length);
const kmh = (tally) => (averageSpeedMPerS(tally) * 3.6).toFixed(1);

beforeEach(async () => {
    phone = await newPhone();
    walker = new TestWalker(phone);
    setIntervalS(1);
    await phone.app.recorder.start();
});

test("a guest's walk is saved pending, with the sums of its points, and the GPS is let go", async () => {
    await walker.north(61);
    expect(phone.gps.background).toMatchObject({ intervalS: 1, maxDelayS: 30 });
    const track = await saved();
    expect(track).toMatchObject({
        ...trackFigures(track.segments),
        distance_m: expect.closeTo(60, 1),
        moving_s: 60,
    });
    expect(await phone.app.library.newest('track')).toMatchObject([
        { name: 'Ridge', sync_state: 'pending', user_id: null },
    ]);
    await phone.until(() => phone.gps.background === null);
});

test.each([
    [
        'a pause of 30 minutes',
        1800,
        () => phone.app.recorder.pause(),
        () => phone.app.recorder.resume(),
    ],
    ['a kill of 10 minutes', 600, () => phone.kill(), () => phone.start()],
])('%s is in neither the time nor the speed, live or saved', async (_, awayS, leave, comeBack) => {
    walker.speedMPerS = 5 / 3.6;
    await walker.north(121);
    await leave();
    walker.northUnseen(awayS);
    await comeBack();
    await walker.north(121);
    expect(kmh(current().tally)).toBe('5.0');
    expect(elapsedMs(current(), phone.clock.nowMs())).toBe(240_000);
    const tally = tallySegments((await saved()).segments);
    expect([kmh(tally), tally.timeMs]).toEqual(['5.0', 240_000]);
});

test('a flat battery loses no fix, and a short silence is joined', async () => {
    await walker.north(200);
    await phone.kill();
    walker.northUnseen(20);
    await phone.start();
    expect(phone.state.recording.line.settled).toHaveLength(1);
    await walker.north(10);
    const track = await saved();
    expect([lengths(track), Math.round(track.distance_m)]).toEqual([[210], 229]);
});

test('90 seconds of poor accuracy lose neither distance nor ascent', async () => {
    walker.speedMPerS = 1.4;
    await walker.north(61, { climbMPerS: 0.3 });
    await walker.north(90, { climbMPerS: 0.3, acc_m: 60 });
    await walker.north(60, { climbMPerS: 0.3 });
    const track = await saved();
    expect(track.distance_m).toBeCloseTo(294, 0);
    expect(track.ascent_m).toBeGreaterThanOrEqual(60);
});

test('a poor height adds no ascent', async () => {
    await walker.north(1);
    await walker.north(1, { ele: 190, ele_acc_m: 60 });
    await walker.north(1, { ele: 102 });
    const { segments, ascent_m } = await saved();
    expect([segments[0].map(({ ele }) => ele), ascent_m]).toEqual([[100, null, 102], 0]);
});

test('a background launch records at the set interval, even with a new process for each fix', async () => {
    setIntervalS(2);
    for (let fix = 0; fix < 5; fix++) {
        await phone.relaunchInBackground();
        await walker.north(1);
    }
    expect(lengths(await saved())).toEqual([3]);
});

test('Pause and Stop keep the stretch that only the screen has had fixes for', async () => {
    setIntervalS(30);
    for (const end of [() => phone.app.recorder.pause(), () => undefined]) {
        await phone.app.recorder.resume();
        await walker.north(61);
        walker.northUnseen(24);
        phone.gps.foreground.emit(walker.stepTo(offsetBy(0, 1, walker.at)));
        await end();
    }
    expect(phone.gps.background.intervalS).toBe(30);
    const { segments, distance_m } = await saved();
    const seconds = segments.map((points) => points.map(({ t }) => (t - points[0].t) / 1000));
    expect(seconds).toEqual([0, 1].map(() => [0, 30, 60, 85]));
    expect(distance_m).toBeCloseTo(170, 0);
});

describe.each([
    ['the user', () => phone.restart()],
    ['the system', () => phone.relaunchInBackground()],
])('opened at home by %s, 15 hours after the battery died', (_, relaunch) => {
    let stoppedAtMs;
    beforeEach(async () => {
        await walker.north(101);
        stoppedAtMs = phone.clock.nowMs();
        walker.northUnseen(15 * HOUR_S);
        await relaunch();
        await walker.north(31);
        await phone.restart();
    });

    it('can end where it stopped', async () => {
        expect(current().interruption.at_ms).toBe(stoppedAtMs);
        await phone.app.recorder.endAtInterruption();
        const track = await saved();
        expect([lengths(track), Math.round(track.distance_m)]).toEqual([[101], 100]);
        expect(Date.parse(track.ended_at)).toBe(stoppedAtMs);
    });

    it('can carry on, having missed nothing meanwhile', async () => {
        await phone.app.recorder.carryOn();
        expect(current().interruption).toBeNull();
        expect(lengths(await saved())).toEqual([101, 31]);
    });
});

test('a night of poor fixes outweighs a lunch', async () => {
    await walker.north(20);
    walker.northUnseen(0.75 * HOUR_S);
    await walker.north(20);
    const stoppedAtMs = phone.clock.nowMs();
    for (let check = 0; check < 10; check++) {
        walker.northUnseen(0.6 * HOUR_S);
        await walker.north(1, { acc_m: 200 });
    }
    await walker.north(1);
    expect(current().interruption).toMatchObject({ at_ms: stoppedAtMs, segment: 2 });
});

test('what follows an unanswered interruption is saved as a track of its own', async () => {
    await walker.north(51);
    walker.northUnseen(HOUR_S);
    walker.speedMPerS = 25;
    await walker.north(11, { speed_ms: 25 });
    await saved();
    expect(await phone.app.library.newest('track')).toMatchObject([
        { distance_m: expect.closeTo(250, 0), max_speed_ms: 25 },
        { distance_m: expect.closeTo(50, 0), max_speed_ms: 1, name: 'Ridge' },
    ]);
});

describe('at 24 hours', () => {
    beforeEach(async () => {
        await walker.north(10);
        walker.northUnseen(24 * HOUR_S);
    });

    it('it stops and saves in a pocket, and says so at the next launch', async () => {
        await phone.relaunchInBackground();
        await walker.north(1);
        expect(phone.gps.background).toBeNull();
        await phone.restart();
        const [track] = await phone.app.library.newest('track');
        expect(phone.state.recording).toMatchObject({ current: null, cappedTrack: track.name });
        expect(track.distance_m).toBeCloseTo(9, 1);
    });

    it('a name that was being typed is still the one saved', async () => {
        await walker.north(1);
        expect((await saved()).name).toBe('Ridge');
        expect(phone.state.recording.cappedTrack).toBeNull();
    });

    it("a later walk's name is never given to it", async () => {
        const { recorder, library } = phone.app;
        await walker.north(1);
        const [{ name }] = await library.newest('track');
        await recorder.start().then(() => recorder.discard());
        expect(await recorder.save('Later')).toBeUndefined();
        expect(await library.newest('track')).toMatchObject([{ name }]);
    });
});

describe('while points cannot be written', () => {
    beforeEach(async () => {
        await walker.north(2);
        await phone.app.database.run(`CREATE TRIGGER full BEFORE INSERT ON recording_points
            BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
        await walker.north(98);
    });

    it('a fix makes no more calls as they pile up, and all are stored once they can be', async () => {
        async function callsForFix() {
            phone.life.callsLeft = 1e6;
            await walker.north(1);
            return 1e6 - phone.life.callsLeft;
        }
        const early = await callsForFix();
        await walker.north(598);
        expect(await callsForFix()).toBe(early);
        expect(phone.state.recording.writeFailure).toMatch(/no free space/);

        await phone.app.database.run('DROP TRIGGER full');
        await walker.north(1);
        expect(phone.state.recording.writeFailure).toBeNull();
        await phone.restart();
        expect(lengths(await saved())).toEqual([701]);
    });

    it('Pause and Save work, and lose nothing', async () => {
        await phone.app.recorder.pause();
        expect(current().state).toBe('paused');
        expect(lengths(await saved())).toEqual([100]);
    });

    it('Discard works, and leaves nothing for the next walk', async () => {
        await phone.app.recorder.discard();
        await phone.app.recorder.start();
        await walker.north(3);
        expect(lengths(await saved())).toEqual([3]);
    });
});

test.each(['{"state":"recor', '{"state":7}'])(
    'a document damaged to %s loses no point',
    async (json) => {
        await walker.north(50);
        await phone.app.recorder.pause();
        await phone.app.database.run("UPDATE documents SET json = ? WHERE key = 'recording'", json);
        await phone.restart();
        await phone.app.recorder.resume();
        await walker.north(11);
        const track = await saved();
        expect([lengths(track), Math.round(track.distance_m)]).toEqual([[50, 11], 59]);
    },
);

test("a device whose clock runs ahead of the GPS's loses no fix", async () => {
    for (let fix = 0; fix < 30; fix++) await walker.north(1, { t: phone.clock.nowMs() - 600_000 });
    expect(lengths(await saved())).toEqual([30]);
});

test('signing out saves the walk to the account that was walking it', async () => {
    await phone.signUp();
    const { userId } = phone.app.session;
    await walker.north(5);
    await phone.app.account.signOut();
    expect(current()).toBeNull();
    expect(phone.query('SELECT user_id FROM records')).toEqual([{ user_id: userId }]);
});
