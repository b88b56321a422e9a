import { fakePhones } from '../../../../test/support/fakePhones';
import { TestWalker } from '../../../../test/support/TestWalker';

const { newPhone } = fakePhones();
let phone, walker;

function subscribe(activity, intervalS, maxDelayS) {
    const stop = new AbortController();
    const onFixes = jest.fn(async () => undefined);
    const selectIntervalS = () => intervalS;
    phone.app.location.subscribe({ activity, maxDelayS, selectIntervalS, onFixes }, stop.signal);
    return { onFixes, stop: () => stop.abort() };
}
const background = () => phone.app.location.runsInBackground().then(() => phone.gps.background);

beforeEach(async () => {
    phone = await newPhone();
    walker = new TestWalker(phone);
});

test('the task meets the most demanding subscriber, and runs until the last one leaves', async () => {
    const [slow, prompt] = [subscribe('Slow', 2, 30), subscribe('Prompt', 5, 0)];
    expect(await background()).toEqual({ activity: 'Slow · Prompt', intervalS: 2, maxDelayS: 0 });
    prompt.stop();
    expect(await background()).toEqual({ activity: 'Slow', intervalS: 2, maxDelayS: 30 });
    await phone.app.recorder.start();
    await phone.app.recorder.discard();
    expect(await background()).toMatchObject({ activity: 'Slow' });
    slow.stop();
    expect(await background()).toBeNull();
});

test("one subscriber's failure costs another nothing", async () => {
    const [failing, sound] = [subscribe('Failing', 1, 0), subscribe('Sound', 1, 0)];
    failing.onFixes.mockRejectedValue(new TypeError('Broken'));
    await walker.north(3);
    expect(sound.onFixes).toHaveBeenCalledTimes(3);
});

test.each([
    [true, 0],
    [false, 1],
])(
    "with the background allowed: %s, %i of the screen's fixes is passed on",
    async (allows, count) => {
        phone.gps.allowsBackground = allows;
        const { onFixes } = subscribe('Any', 1, 0);
        expect(await phone.app.location.runsInBackground()).toBe(allows);
        phone.gps.foreground.emit(walker.stepTo(walker.at));
        expect(onFixes).toHaveBeenCalledTimes(count);
    },
);

test('a background launch keeps a task that is needed, and stops one that is not', async () => {
    await phone.app.recorder.start();
    await background();
    await phone.relaunchInBackground();
    await walker.north(2);
    expect([await background(), phone.gps.foreground.listeners.size]).toMatchObject([{}, 0]);

    await phone.app.recorder.discard();
    await phone.relaunchInBackground();
    phone.gps.background = { activity: 'Left over' };
    await walker.north(1);
    expect(phone.gps.background).toBeNull();
});

test('stopping the service lets go of the GPS, and starting it again takes it once', async () => {
    await phone.app.recorder.start();
    phone.app.startup.stop();
    expect([await background(), phone.gps.foreground.listeners.size]).toEqual([null, 0]);
    await phone.app.startup.start();
    await phone.app.startup.settled();
    expect([await background(), phone.gps.foreground.listeners.size]).toMatchObject([{}, 1]);
});

test('the compass runs only while a screen in view wants it', async () => {
    let watches = 0;
    phone.app.device.compass.watch = async () => ++watches && (() => watches--);
    const cancels = [phone.app.compass.subscribe(), phone.app.compass.subscribe()];
    await phone.until(() => watches === 1);
    phone.setForeground(false);
    await phone.until(() => watches === 0);
    phone.setForeground(true);
    await phone.until(() => watches === 1);
    cancels.forEach((cancel) => cancel());
    await phone.until(() => watches === 0);
    expect(phone.state.position.hasCompass).toBe(true);
});
