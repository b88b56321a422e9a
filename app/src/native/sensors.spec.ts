import * as Location from 'expo-location';
import {
    addOrientationChangeListener,
    getOrientationAsync,
    Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { compass } from './compass';
import { defineLocationTask, gps } from './gps';

jest.mock('expo-location');
jest.mock('expo-screen-orientation');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sensors', () => ({
    Magnetometer: {
        isAvailableAsync: jest.fn(async () => true),
        setUpdateInterval() {},
        addListener: jest.fn(() => ({ remove: jest.fn() })),
    },
    DeviceMotion: { addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

const [, changeAppState] = AppState.addEventListener.mock.lastCall;

async function fixOn(os: string, coords) {
    jest.replaceProperty(Platform, 'OS', os);
    const onFixes = jest.fn();
    defineLocationTask(onFixes);
    await defineTask.mock.lastCall[1]({
        data: {
            locations: [
                {
                    timestamp: 1,
                    coords: { latitude: 54.4542, longitude: -3.2116, accuracy: 5, ...coords },
                },
            ],
        },
    });
    return onFixes.mock.lastCall[0][0];
}

async function compassOn(os: string, orientation = Orientation.PORTRAIT_UP) {
    jest.replaceProperty(Platform, 'OS', os);
    getOrientationAsync.mockResolvedValue(orientation);
    addOrientationChangeListener.mockReturnValue({ remove() {} });
    Location.watchHeadingAsync.mockResolvedValue({ remove() {} });
    const listener = jest.fn();
    const cancel = await compass.watch(listener);
    const [read, fail] = Location.watchHeadingAsync.mock.lastCall;
    function sample(fieldUt = 48) {
        Magnetometer.addListener.mock.lastCall[0]({ x: 0, y: 0.6 * fieldUt, z: -0.8 * fieldUt });
        return listener.mock.lastCall[0];
    }
    return { listener, cancel, read, fail, sample };
}

jest.useFakeTimers();
afterEach(() => {
    jest.clearAllTimers();
    jest.clearAllMocks();
});

test("Android's heights are brought down to sea level, and iOS's are left alone", async () => {
    expect((await fixOn('android', { altitude: 1030, altitudeAccuracy: 4 })).ele).toBeCloseTo(
        978,
        -0.5,
    );
    expect((await fixOn('ios', { altitude: 978, altitudeAccuracy: 4 })).ele).toBe(978);
});

test("each platform's way of saying unknown becomes null", async () => {
    const unknown = { ele: null, ele_acc_m: null, course_deg: null };
    expect(
        await fixOn('ios', { altitude: 7, altitudeAccuracy: -1, speed: -1, heading: -1 }),
    ).toMatchObject({ ...unknown, speed_ms: null });
    expect(
        await fixOn('android', { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 }),
    ).toMatchObject(unknown);
});

test('the background task never pauses itself, runs as a service, and batches as asked', async () => {
    await gps.startBackground({ activity: 'Recording a track', intervalS: 5, maxDelayS: 30 });
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
        accuracy: Location.Accuracy.Highest,
        timeInterval: 5000,
        deferredUpdatesInterval: 30_000,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Recording a track', killServiceOnDestroy: false },
    });
});

test.each([
    ['ios', false, true],
    ['ios', true, false],
    ['android', false, false],
])('on %s, with Always granted: %s, it is worth offering: %s', async (os, granted, lacks) => {
    jest.replaceProperty(Platform, 'OS', os);
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted });
    expect(await gps.lacksAlways()).toBe(lacks);
});

test('a rough location is not taken for a real one', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue({
        granted: true,
        android: { accuracy: 'coarse' },
    });
    expect(await gps.access()).toBe('approximate');
});

test('an iPhone on its side, with its top to the west, faces north', async () => {
    const { listener, read } = await compassOn('ios', Orientation.LANDSCAPE_RIGHT);
    read({ magHeading: 270, trueHeading: -1, accuracy: 1 });
    expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 0, trueDeg: null, reliable: false });
});

test("Android's negative true heading is a real one", async () => {
    const { read, sample } = await compassOn('android');
    read({ magHeading: 1, trueHeading: -2, accuracy: 3 });
    expect(sample()).toEqual({ magneticDeg: 1, trueDeg: 358, reliable: true });
});

test("Android's high accuracy is not believed beside a magnet", async () => {
    const { read, sample } = await compassOn('android');
    read({ magHeading: 1, trueHeading: 1, accuracy: 3 });
    expect([48, 120, 10].map((fieldUt) => sample(fieldUt).reliable)).toEqual([true, false, false]);
});

test("Android's heading is smoothed through north, and settles after the last reading", async () => {
    const { read, sample } = await compassOn('android');
    const swingsDeg = [0, 350, 10, 350, 10, 350].map((magHeading) => {
        read({ magHeading, trueHeading: -1, accuracy: 3 });
        return 180 - Math.abs(sample().magneticDeg - 180);
    });
    expect(Math.max(...swingsDeg)).toBeLessThan(4);
    read({ magHeading: 90, trueHeading: -1, accuracy: 3 });
    expect(Array.from({ length: 15 }, () => sample()).at(-1).magneticDeg).toBeCloseTo(90, 0);
});

test("Android's motion sensors run for one sample after each turn of the screen", async () => {
    const { read, sample } = await compassOn('android');
    const motion = DeviceMotion.addListener.mock;
    read({ magHeading: 1, trueHeading: 1, accuracy: 3 });
    await jest.advanceTimersByTimeAsync(5000);
    motion.lastCall[0]({ orientation: 0 });
    getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_LEFT);
    await jest.advanceTimersByTimeAsync(5000);
    motion.lastCall[0]({ orientation: -90 });
    expect(sample().magneticDeg).toBe(271);
    expect(motion.results).toHaveLength(2);
    for (const { value } of motion.results) expect(value.remove).toHaveBeenCalled();
});

test("Android's motion sensors are stopped again on a return to any screen", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    ['background', 'active'].forEach(changeAppState);
    const { results } = DeviceMotion.addListener.mock;
    expect(results.map(({ value }) => value.remove.mock.calls.length)).toEqual([1]);
});

test('a compass that iOS stops is marked unreliable and started again, until it is not wanted', async () => {
    const { listener, cancel, read, fail } = await compassOn('ios');
    const watch = Location.watchHeadingAsync;
    read({ magHeading: 40, trueHeading: 41, accuracy: 3 });
    fail();
    expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 40, trueDeg: 41, reliable: false });
    await jest.runAllTimersAsync();
    const [readAgain, failAgain] = watch.mock.calls[1];
    readAgain({ magHeading: 90, trueHeading: 91, accuracy: 3 });
    expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 90, trueDeg: 91, reliable: true });

    failAgain();
    cancel();
    await jest.runAllTimersAsync();
    expect(watch.mock.calls).toHaveLength(2);
});

test('a device with no magnetometer has no compass', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await compass.watch(jest.fn())).toBeNull();
});
