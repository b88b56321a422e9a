import { routeAhead } from '@hachure/core';
import { fakePhones } from '../../../../test/support/fakePhones';
import { offsetBy } from '../../../../test/support/gpsWalk';
import { TestWalker } from '../../../../test/support/TestWalker';
import { newRoute } from '../../../../test/support/walks';
import { draftStarted } from '../../reducer/draft.reducer';
import { settingsChanged } from '../../reducer/settings.reducer';
import { gapWarning } from './alerts';
import { sunsetBeforeMs, timeLeftS } from './arrival';

const OFF = 'You are off the route';
const BACK = 'Back on the route';
const LOST = 'GPS signal lost';
const ARRIVED = 'You have arrived';

const { newPhone } = fakePhones();
let phone, walker;

const titles = () => phone.notifications.sounded.map(({ title }) => title);
const place = () => phone.state.following.guidance.progress.place;
const leftM = () => routeAhead(phone.state.following.route, place()).distance_m;

async function follow(...northM: number[]) {
    const points = northM.map((north) => ({ ...offsetBy(0, north), ele: null }));
    const [id] = await phone.app.library.add([newRoute('Corridor', points)]);
    await phone.app.follower.follow((await phone.app.library.open(id)).item.record);
}

beforeEach(async () => {
    phone = await newPhone();
    phone.connect('offline');
    walker = new TestWalker(phone);
});

test('it says when the walker strays, is back and has arrived, and then lets the GPS go', async () => {
    await follow(0, 600);
    walker.at = offsetBy(200, 0);
    await walker.to([0, 0], [0, 200]);
    expect(phone.gps.background).toMatchObject({ intervalS: 5, maxDelayS: 0 });
    expect([titles(), leftM()]).toEqual([[], expect.closeTo(400, 0)]);

    await walker.to([90, 200]);
    expect(phone.notifications.sounded[0].body).toMatch(/^It is (65|70)\sm away · 270°\strue$/);
    await walker.to([0, 200], [0, 600]);
    walker.northUnseen(600);
    expect([titles(), phone.gps.background]).toEqual([[OFF, BACK, ARRIVED], null]);
});

test('a background launch, with no screen, raises the alert at the distance in Settings', async () => {
    phone.app.store.dispatch(settingsChanged({ off_route_m: 100 }));
    await follow(0, 600);
    await walker.to([0, 100], [95, 100], [95, 150]);
    for (const eastM of [110, 120, 130]) {
        expect(titles()).toEqual([]);
        await phone.relaunchInBackground();
        walker.northUnseen(5);
        await phone.gps.send([walker.stepTo(offsetBy(eastM, 150))]);
    }
    expect([titles(), phone.gps.foreground.listeners.size]).toEqual([[OFF], 0]);
});

test('a kill loses neither the route nor which leg of it the walker is on', async () => {
    await follow(0, 300, 0);
    await walker.to([0, 300], [0, 200]);
    await phone.app.library.remove(phone.state.following.route.id);
    await phone.restart();
    await walker.to([0, 195]);
    expect(leftM()).toBeCloseTo(195, 0);
});

test.each([
    ['no fixes', () => walker.northUnseen(125)],
    ['only poor fixes', () => walker.north(125, { acc_m: 120 })],
    ['a dead app', () => phone.relaunchInBackground().then(() => walker.northUnseen(125))],
])('two minutes of %s do not pass for being on the route', async (_, wait) => {
    await follow(0, 900);
    await walker.to([0, 300]);
    expect(titles()).toEqual([]);
    await wait();
    expect(titles()).toEqual([LOST]);
});

test('the alert repeats until it is silenced, and sounds again at the next straying', async () => {
    await follow(0, 2000);
    await walker.to([0, 50], [200, 50]);
    expect(titles()).toEqual([OFF, OFF]);
    await phone.app.follower.silence();
    await phone.restart();
    await walker.to([200, 300], [0, 300], [80, 300]);
    expect(titles()).toEqual([OFF, OFF, BACK, OFF]);
});

test('the alert is not repeated with a bearing from a poor fix', async () => {
    await follow(0, 2000);
    await walker.to([0, 50], [80, 50]);
    await walker.north(200, { acc_m: 800 });
    expect(titles()).toEqual([OFF, LOST]);
});

test('saving an edit of the followed route follows the new line', async () => {
    await follow(0, 600);
    const { library, store, planner, drafts } = phone.app;
    const { item } = await library.open(phone.state.following.route.id);
    store.dispatch(draftStarted(item.record));
    planner.move(1, offsetBy(300, 0));
    await planner.settled();
    await drafts.save('Escape');
    await walker.to([0, 0], [200, 0]);
    expect([titles(), leftM()]).toEqual([[], expect.closeTo(100, 0)]);
});

test('renaming the followed route leaves its alert in force', async () => {
    await follow(0, 600);
    await walker.to([0, 50], [80, 50]);
    const { library, store, drafts } = phone.app;
    const { item } = await library.open(phone.state.following.route.id);
    store.dispatch(draftStarted(item.record));
    await drafts.save('Renamed');
    expect(phone.state.following.guidance.progress.straying.offRoute).toBe(true);
});

test('silencing does not switch off the alert for a lost GPS', async () => {
    await follow(0, 600);
    await walker.to([0, 50], [80, 50]);
    await phone.app.follower.silence();
    await walker.to([80, 100]);
    walker.northUnseen(125);
    expect(titles()).toEqual([OFF, LOST]);
});

test("the time left adjusts to a rider's pace, even on a line not planned for a bicycle", async () => {
    await follow(0, 50_000);
    walker.speedMPerS = 25 / 3.6;
    for (let minute = 0; minute < 60; minute++) {
        walker.northUnseen(59);
        await walker.north(1);
    }
    const { route, guidance } = phone.state.following;
    expect(timeLeftS(route, place(), guidance.pace, 5) / 60).toBeLessThan(75);
});

test("a track's gaps are warned of, but not a pause on one spot", () => {
    const segments = [
        [0, 100],
        [110, 200],
        [600, 700],
    ].map((ends) => ends.map((north) => offsetBy(0, north)));
    expect(gapWarning(segments.slice(0, 2))).toBeNull();
    expect(gapWarning(segments)).toMatch(/^It has 1 gap,/);
});

test('a full disk does not stop the alert', async () => {
    await follow(0, 600);
    await phone.app.database.run(`CREATE TRIGGER full BEFORE INSERT ON documents
        BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
    await walker.to([0, 50], [80, 50]);
    expect([titles(), phone.state.notice.text]).toEqual([[OFF], null]);
});

test("the time left comes to match today's pace, and leaves out a stop for lunch", async () => {
    await follow(0, 6000);
    const leftMin = () => {
        const { route, guidance } = phone.state.following;
        return timeLeftS(route, place(), guidance.pace, 5) / 60;
    };
    await walker.north(1);
    expect(leftMin()).toBeCloseTo(72, 0);
    walker.speedMPerS = 3 / 3.6;
    for (let minute = 0; minute < 60; minute++) {
        if (minute === 30) phone.clock.offsetMs += 3600_000;
        walker.northUnseen(59);
        await walker.north(1);
    }
    // Three kilometres take 36 minutes at the set pace, and 60 at today's.
    expect(leftMin()).toBeGreaterThan(50);
    expect(leftMin()).toBeLessThan(60);
});

test('sunset in Wasdale on 7 January is at about five past four', () => {
    const at = (hour) => Date.UTC(2027, 0, 7, hour);
    expect(sunsetBeforeMs(at(16), at(9), walker.at)).toBeNull();
    expect((sunsetBeforeMs(at(17), at(9), walker.at) - at(16)) / 60_000).toBeCloseTo(5, -1);
});

test('the way back follows the recording in reverse, and each leaves the other its GPS', async () => {
    const { recorder, follower } = phone.app;
    await recorder.start();
    await walker.to([0, 300], [200, 300]);
    expect(phone.gps.background.maxDelayS).toBe(30);
    await follower.retrace(await recorder.segments());
    await walker.to([100, 300]);
    expect([phone.gps.background.maxDelayS, leftM()]).toEqual([0, expect.closeTo(400, -1)]);

    const id = await recorder.save('There');
    await walker.to([0, 300], [0, 0]);
    expect(titles()).toEqual([ARRIVED]);

    await follower.follow((await phone.app.library.open(id)).item.record);
    await walker.to([0, 50]);
    expect(leftM()).toBeCloseTo(550, -1);
});

test('signing out stops following, and leaves no alert waiting', async () => {
    await phone.signUp();
    await follow(0, 600);
    await phone.app.account.signOut();
    await phone.until(() => phone.gps.background === null && !phone.state.following.route);
    await phone.restart();
    walker.northUnseen(600);
    expect([phone.state.following.route, titles()]).toEqual([null, []]);
});
