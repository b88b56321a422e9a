import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { Fix, Gps } from '../ports/Sensors';
import { geoidHeightM } from './geoid';

const TASK = 'hachure-recording';
const UNKNOWN_ERROR_M = 9999;
const PRECISE = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };

/** iOS gives what it does not know as negative. Android gives it as 0. */
function known(value: number | null): number | null {
    return value === null || value < 0 || (value === 0 && Platform.OS === 'android') ? null : value;
}

function toFix({ timestamp, coords }: Location.LocationObject): Fix {
    const { latitude: lat, longitude: lon, altitude, altitudeAccuracy, speed } = coords;
    const hasHeight = altitude !== null && altitude !== 0 && (altitudeAccuracy ?? 0) >= 0;
    return {
        t: timestamp,
        lat,
        lon,
        acc_m: known(coords.accuracy) ?? UNKNOWN_ERROR_M,
        ele: hasHeight ? altitude - (Platform.OS === 'android' ? geoidHeightM(lat, lon) : 0) : null,
        ele_acc_m: known(altitudeAccuracy),
        speed_ms: speed === 0 ? 0 : known(speed),
        course_deg: known(coords.heading),
    };
}

/** Call at the top level of an entry point: a background launch renders nothing. */
export function defineLocationTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
        onFixes(data?.locations?.map(toFix) ?? []),
    );
}

export const gps: Gps = {
    async access() {
        const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
        if (!(await Location.hasServicesEnabledAsync())) return 'switched_off';
        if (!granted)
            return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'refused';
        return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
            ? 'approximate'
            : 'granted';
    },
    ask: async () => void (await Location.requestForegroundPermissionsAsync()),
    lacksAlways: async () =>
        Platform.OS === 'ios' && !(await Location.getBackgroundPermissionsAsync()).granted,
    askAlways: async () => void (await Location.requestBackgroundPermissionsAsync()),
    async openSettings() {
        const switchedOff =
            Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
        await (switchedOff
            ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
            : Linking.openSettings());
    },
    async watch(listener) {
        const options = { ...PRECISE, timeInterval: 1000, mayShowUserSettingsDialog: false };
        const subscription = await Location.watchPositionAsync(options, (location) =>
            listener(toFix(location)),
        );
        return () => subscription.remove();
    },
    // Begun while the app is in view, this needs no "Always" permission on either platform.
    startBackground: ({ activity, intervalS, maxDelayS }) =>
        Location.startLocationUpdatesAsync(TASK, {
            ...PRECISE,
            timeInterval: intervalS * 1000,
            // Android runs a job for each delivery, and rations jobs from version 16.
            deferredUpdatesInterval: maxDelayS * 1000,
            activityType: Location.ActivityType.Fitness,
            // By default iOS stops the updates, for good, when the walker stands still.
            pausesUpdatesAutomatically: false,
            showsBackgroundLocationIndicator: true,
            foregroundService: {
                notificationTitle: activity,
                notificationBody: 'Open Hachure to stop.',
                killServiceOnDestroy: false,
            },
        }),
    async stopBackground() {
        if (await isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    },
};
