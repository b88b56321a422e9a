import * as Location from 'expo-location';
import {
    addOrientationChangeListener,
    getOrientationAsync,
    Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { compass } from './compass';
import { defineLocationTask, gps } from './gps';

jest.mock('expo-location');
jest.mock('expo-screen-orientation');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sensors', () => ({
    Magnetometer: { isAvailableAsync: jest.fn(async () => true) },
    DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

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

async function headingOn(os: string, reading) {
    jest.replaceProperty(Platform, 'OS', os);
    const listener = jest.fn();
    await compass.watch(listener);
    Location.watchHeadingAsync.mock.lastCall[0](reading);
    return listener;
}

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
    getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
    const listener = await headingOn('ios', { magHeading: 270, trueHeading: -1, accuracy: 1 });
    expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 0, trueDeg: null, reliable: false });
});

test("Android's negative true heading is a real one, and follows a turn of the screen", async () => {
    const listener = await headingOn('android', { magHeading: 1, trueHeading: -2, accuracy: 3 });
    expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 1, trueDeg: 358, reliable: true });
    DeviceMotion.addListener.mock.lastCall[0]({ orientation: -90 });
    expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 271, trueDeg: 268, reliable: true });
});

test('a compass that iOS stops is marked unreliable and started again, until it is not wanted', async () => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'ios');
    getOrientationAsync.mockResolvedValue(Orientation.PORTRAIT_UP);
    addOrientationChangeListener.mockReturnValue({ remove() {} });
    const watch = Location.watchHeadingAsync;
    watch.mockClear();
    watch.mockResolvedValue({ remove() {} });
    const listener = jest.fn();
    const cancel = await compass.watch(listener);

    const [read, fail] = watch.mock.lastCall;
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
    jest.useRealTimers();
});

test('a device with no magnetometer has no compass', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await compass.watch(jest.fn())).toBeNull();
});
