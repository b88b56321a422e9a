import * as Expo from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import type { Notifications } from '../ports/Notifications';

const CHANNEL = 'route-alerts';
const VIBRATION_MS = [0, 500, 250, 500, 250, 500];

// Without a handler, a notification is dropped while the app is in view.
Expo.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

export const notifications: Notifications = {
    async allowed() {
        const { granted, ios } = await Expo.getPermissionsAsync();
        if (Platform.OS === 'ios') return granted && ios?.allowsSound !== false;
        // The user can mute or block the one channel, and leave the app's permission on.
        const channel = await Expo.getNotificationChannelAsync(CHANNEL);
        return granted && (!channel || channel.importance >= Expo.AndroidImportance.DEFAULT);
    },
    async ask() {
        // Android 13 shows its prompt only once a channel exists.
        if (Platform.OS === 'android')
            await Expo.setNotificationChannelAsync(CHANNEL, {
                name: 'Route alerts',
                importance: Expo.AndroidImportance.HIGH,
                enableVibrate: true,
                vibrationPattern: VIBRATION_MS,
            });
        await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async show({ id, title, body, delayS }) {
        // This needs no permission, so an app in view vibrates even if notifications are refused.
        if (!delayS) Vibration.vibrate(VIBRATION_MS);
        // iOS can reject a notification that is not allowed, instead of dropping it.
        if (!(await Expo.getPermissionsAsync()).granted) return;
        const { TIME_INTERVAL } = Expo.SchedulableTriggerInputTypes;
        await Expo.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true, vibrate: VIBRATION_MS },
            trigger: delayS
                ? { channelId: CHANNEL, type: TIME_INTERVAL, seconds: delayS }
                : { channelId: CHANNEL },
        });
    },
    async cancel(id) {
        await Expo.cancelScheduledNotificationAsync(id);
        await Expo.dismissNotificationAsync(id);
    },
};
