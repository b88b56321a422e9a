import * as Expo from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

test('an alert sounds and vibrates at once, in view or not, and a delayed one only waits', async () => {
    const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldPlaySound: true });

    const alert = { id: 'route', title: 'Off', body: 'There' };
    Expo.getPermissionsAsync.mockResolvedValue({ granted: true });
    await notifications.show(alert);
    await notifications.show({ ...alert, delayS: 120 });
    const requests = Expo.scheduleNotificationAsync.mock.calls.flat();
    expect(requests[0]).toMatchObject({ identifier: 'route', content: { sound: true } });
    expect(requests.map(({ trigger }) => trigger)).toEqual([
        { channelId: 'route-alerts' },
        { channelId: 'route-alerts', type: 'timeInterval', seconds: 120 },
    ]);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);

    Expo.getPermissionsAsync.mockResolvedValue({ granted: false });
    await notifications.show(alert);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
    expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('Android gets its channel before the prompt', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await notifications.ask();
    expect(Expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        Expo.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
});

test.each([
    ['android', { granted: true }, { importance: 6 }, true],
    ['android', { granted: true }, { importance: 4 }, false],
    ['android', { granted: false }, null, false],
    ['ios', { granted: true, ios: { allowsSound: true } }, null, true],
    ['ios', { granted: true, ios: { allowsSound: false } }, null, false],
])(
    'on %s, with %j and channel %j, alerts are heard: %s',
    async (os, permission, channel, heard) => {
        jest.replaceProperty(Platform, 'OS', os);
        Expo.getPermissionsAsync.mockResolvedValue(permission);
        Expo.getNotificationChannelAsync.mockResolvedValue(channel);
        expect(await notifications.allowed()).toBe(heard);
    },
);
