import {
    addOrientationChangeListener,
    getOrientationAsync,
    Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import type { Cancel } from '../ports/Clock';

type Listener = (rotationDeg: number) => void;

const POLL_MS = 1000;
const IOS_ROTATIONS_DEG = {
    [Orientation.UNKNOWN]: 0,
    [Orientation.PORTRAIT_UP]: 0,
    [Orientation.LANDSCAPE_RIGHT]: 90,
    [Orientation.PORTRAIT_DOWN]: 180,
    [Orientation.LANDSCAPE_LEFT]: 270,
};

// Once it has been used, DeviceMotion restarts its sensors at each return to the app, even with no
// listener. Only losing its last listener stops them again.
AppState.addEventListener('change', (state) => {
    if (state === 'active' && Platform.OS === 'android')
        DeviceMotion.addListener(() => undefined).remove();
});

/**
 * The orientation will not do here, since many tablets have their top on a long edge. DeviceMotion
 * gives the rotation but runs five sensors, so it is read once whenever the orientation changes.
 */
function watchOnAndroid(listener: Listener): Cancel {
    let known: Orientation | undefined;
    let motion: { remove(): void } | undefined;
    let isStopped = false;
    async function check() {
        // It rejects while there is no window, when there is no rotation to know either.
        const current = await getOrientationAsync().catch(() => known);
        if (isStopped || current === known) return;
        known = current;
        motion?.remove();
        motion = DeviceMotion.addListener(({ orientation }) => {
            motion?.remove();
            listener(orientation);
        });
    }
    // A half turn leaves the window's size alone, and so sends no orientation event.
    const timer = setInterval(check, POLL_MS);
    void check();
    return () => {
        isStopped = true;
        clearInterval(timer);
        motion?.remove();
    };
}

/** How far the top of the screen is, clockwise, from the top of the device, which sensors go by. */
export async function watchScreenRotation(listener: Listener): Promise<Cancel> {
    if (Platform.OS === 'android') return watchOnAndroid(listener);
    listener(IOS_ROTATIONS_DEG[await getOrientationAsync()]);
    const subscription = addOrientationChangeListener(({ orientationInfo }) =>
        listener(IOS_ROTATIONS_DEG[orientationInfo.orientation]),
    );
    return () => subscription.remove();
}
