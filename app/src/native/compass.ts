import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Cancel } from '../ports/Clock';
import type { Compass, Heading } from '../ports/Sensors';
import { watchScreenRotation } from './screenRotation';

type Listener = (heading: Heading) => void;

/** Of 0 to 3. Below it, iOS's error is 35° or more, and Android calls its sensor unreliable. */
const RELIABLE_ACCURACY = 2;
/** Only this means unknown: where north lies to the west, Android gives other negatives. */
const NO_TRUE_HEADING = -1;
const RESTART_AFTER_MS = 1000;
/** The Earth's field is within this everywhere, and about 48 µT in Britain and France. */
const EARTH_FIELD_UT = { least: 22, most: 67 };
/** Android reads about every 200 ms. A throttle as long as that would drop each early reading. */
const THROTTLE_MS = 100;
/** How much of the way to the newest heading each sample moves. */
const SMOOTHING_SHARE = 0.35;

function toHeading({ magHeading, trueHeading, accuracy }: LocationHeadingObject): Heading {
    return {
        magneticDeg: magHeading,
        trueDeg: trueHeading === NO_TRUE_HEADING ? null : trueHeading,
        reliable: accuracy >= RELIABLE_ACCURACY,
    };
}

function turnedBy(turnDeg: number, { magneticDeg, trueDeg, reliable }: Heading): Heading {
    const turn = (deg: number) => (deg + turnDeg + 720) % 360;
    return {
        magneticDeg: turn(magneticDeg),
        trueDeg: trueDeg === null ? null : turn(trueDeg),
        reliable,
    };
}

/** iOS ends a watch for good at its first error, and a magnet near the phone is enough for that. */
async function watchOnIos(listener: Listener): Promise<Cancel> {
    let last: Heading | undefined;
    let restart: ReturnType<typeof setTimeout> | undefined;
    const start = () =>
        watchHeadingAsync((reading) => listener((last = toHeading(reading))), recover);
    const stop = () => void watching.then((subscription) => subscription?.remove());
    function recover() {
        if (last) listener({ ...last, reliable: false });
        stop();
        restart = setTimeout(() => (watching = start().catch(() => null)), RESTART_AFTER_MS);
    }
    let watching: Promise<{ remove(): void } | null> = start();
    await watching;
    return () => {
        clearTimeout(restart);
        stop();
    };
}

/**
 * Android's headings are unfiltered, and their accuracy is that of whichever sensor last reported
 * one, which may be the accelerometer. So each magnetometer sample checks the field's strength, and
 * moves a smoothed heading on: headings themselves stop coming while the phone is still.
 */
async function watchOnAndroid(listener: Listener): Promise<Cancel> {
    let raw: Heading | undefined;
    let smoothed: Heading | undefined;
    const headings = await watchHeadingAsync((reading) => (raw = toHeading(reading)));
    Magnetometer.setUpdateInterval(THROTTLE_MS);
    const samples = Magnetometer.addListener(({ x, y, z }) => {
        if (!raw) return;
        const fieldUt = Math.hypot(x, y, z);
        const isEarths = fieldUt >= EARTH_FIELD_UT.least && fieldUt <= EARTH_FIELD_UT.most;
        const lagDeg = (((smoothed ?? raw).magneticDeg - raw.magneticDeg + 540) % 360) - 180;
        smoothed = turnedBy(lagDeg * (1 - SMOOTHING_SHARE), raw);
        listener({ ...smoothed, reliable: raw.reliable && isEarths });
    });
    return () => [headings, samples].forEach((subscription) => subscription.remove());
}

export const compass: Compass = {
    async watch(listener) {
        if (!(await Magnetometer.isAvailableAsync())) return null;
        let rotationDeg = 0;
        let heading: Heading | undefined;
        const report = () => heading && listener(turnedBy(rotationDeg, heading));
        const watchHeading = Platform.OS === 'android' ? watchOnAndroid : watchOnIos;
        const stops = [
            await watchHeading((next) => {
                heading = next;
                report();
            }),
            await watchScreenRotation((next) => {
                rotationDeg = next;
                report();
            }),
        ];
        return () => stops.forEach((stop) => stop());
    },
};
