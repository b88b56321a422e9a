import type { Device } from '../../../app/src/ports/Device';

const nothing = async () => undefined;
const noGps = () => Promise.reject(new Error('A desktop has no GPS'));

/** Recording, following and the compass stay on the phone, and the desktop's screens offer none. */
export const noSensors: Pick<Device, 'gps' | 'compass' | 'notifications'> = {
    gps: {
        access: async () => 'switched_off',
        ask: nothing,
        lacksAlways: async () => false,
        askAlways: nothing,
        openSettings: nothing,
        watch: noGps,
        startBackground: noGps,
        stopBackground: nothing,
    },
    compass: { watch: async () => null },
    notifications: { allowed: async () => false, ask: nothing, show: nothing, cancel: nothing },
};
