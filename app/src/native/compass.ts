import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import {
    addOrientationChangeListener,
    getOrientationAsync,
    Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Compass } from '../ports/Sensors';

/** Of 0 to 3. Below it, iOS admits to 35° or more, and Android calls its sensor unreliable. */
const RELIABLE_ACCURACY = 2;
const NO_TRUE_HEADING = -1;
const RESTART_AFTER_MS = 1000;
const IOS_ROTATIONS_DEG = {
    [Orientation.UNKNOWN]: 0,
    [Orientation.PORTRAIT_UP]: 0,
    [Orientation.LANDSCAPE_RIGHT]: 90,
    [Orientation.PORTRAIT_DOWN]: 180,
    [Orientation.LANDSCAPE_LEFT]: 270,
};

/** How far the top of the screen is, clockwise, from the top of the device, which sensors go by. */
async function watchScreenRotation(listener: (turnDeg: number) => void) {
    if (Platform.OS === 'android') {
        // "Landscape" will not do here: many Android tablets have their top on a long edge.
        DeviceMotion.setUpdateInterval(250);
        return DeviceMotion.addListener(({ orientation }) => listener(orientation));
    }
    listener(IOS_ROTATIONS_DEG[await getOrientationAsync()]);
    return addOrientationChangeListener(({ orientationInfo }) =>
        listener(IOS_ROTATIONS_DEG[orientationInfo.orientation]),
    );
}

/** iOS ends a watch for good at its first error, and a magnet near the phone is enough for that. */
async function watchHeadingWithRestarts(listener: (reading: LocationHeadingObject) => void) {
    let last: LocationHeadingObject | undefined;
    let restart: ReturnType<typeof setTimeout> | undefined;
    const start = () => watchHeadingAsync((reading) => listener((last = reading)), recover);
    const stop = () => void watching.then((subscription) => subscription?.remove());
    function recover() {
        if (last) listener({ ...last, accuracy: 0 });
        stop();
        restart = setTimeout(() => (watching = start().catch(() => null)), RESTART_AFTER_MS);
    }
    let watching: Promise<{ remove(): void } | null> = start();
    await watching;
    return {
        remove() {
            clearTimeout(restart);
            stop();
        },
    };
}

export const compass: Compass = {
    async watch(listener) {
        if (!(await Magnetometer.isAvailableAsync())) return null;
        let turnDeg = 0;
        let report: (() => void) | undefined;
        const turned = (deg: number) => (deg + turnDeg + 720) % 360;

        const screen = await watchScreenRotation((deg) => {
            if (deg === turnDeg) return;
            turnDeg = deg;
            report?.();
        });
        const sensor = await watchHeadingWithRestarts(({ magHeading, trueHeading, accuracy }) => {
            // Only -1 means unknown: where north lies to the west, Android gives other negatives.
            report = () =>
                listener({
                    magneticDeg: turned(magHeading),
                    trueDeg: trueHeading === NO_TRUE_HEADING ? null : turned(trueHeading),
                    reliable: accuracy >= RELIABLE_ACCURACY,
                });
            report();
        });
        return () => [screen, sensor].forEach((subscription) => subscription.remove());
    },
};
