import type { Receipt } from '@hachure/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { systemClock } from '../../../app/src/ports/Clock';
import type { Device } from '../../../app/src/ports/Device';
import { httpApi } from '../../../app/src/services/api/httpApi';
import { FakeBilling } from '../../../test/fakes/FakeBilling';
import { controlServer } from '../controlServer';
import { simulation } from '../simulation';
import { browserFiles } from './browserFiles';
import { notifications } from './notifications';
import { openBundled, pickFile, saveToDisk, shareFile, watchOpenedFiles } from './outsideFiles';
import { compass, gps, watchSettingsVisits } from './sensors';

const PAYMENT_SHEET_MS = 700;
const isOnline = () => simulation.get().connection !== 'offline';

export const billing = new FakeBilling({
    ledger: AsyncStorage,
    sign: async (product_id, account_id) =>
        (await controlServer.post<Receipt>('/store/receipts', { product_id, account_id })).data,
    prices: async (product_ids) =>
        (await controlServer.post('/store/prices', { product_ids })).data,
    decide: () =>
        new Promise((resolve) =>
            setTimeout(() => resolve(simulation.get().storeAnswer), PAYMENT_SHEET_MS),
        ),
    isReachable: isOnline,
});

/** Stand-ins for all that a browser lacks. `shared` is what works there as it does on a phone. */
export async function browserDevice(
    apiUrl: string,
    shared: Pick<Device, 'sqlite' | 'sha256' | 'watchForeground'>,
): Promise<Device> {
    const http = axios.create({ baseURL: apiUrl });
    http.interceptors.request.use((request) =>
        isOnline() ? request : Promise.reject(new Error('No connection')),
    );
    return {
        ...shared,
        api: httpApi(http),
        billing,
        clock: systemClock,
        compass,
        files: await browserFiles(),
        gps,
        network: {
            current: async () => simulation.get().connection,
            watch: (listener) => simulation.watch(() => listener(simulation.get().connection)),
        },
        notifications,
        preferences: AsyncStorage,
        secrets: AsyncStorage,
        reserveBytes: 0,
        mapboxToken: simulation.get().mapboxToken,
        newId: () => crypto.randomUUID(),
        openBundled,
        pickFile,
        copyText: (text) => navigator.clipboard.writeText(text),
        composeSms: async (text) => (saveToDisk('Text message.txt', [text]), true),
        shareText: async (text) => saveToDisk('Hachure.txt', [text]),
        shareFile,
        watchOpenedFiles,
        watchForeground(listener) {
            const stops = [shared.watchForeground(listener), watchSettingsVisits(listener)];
            return () => stops.forEach((stop) => stop());
        },
        keepAwake: (on) => void document.body.toggleAttribute('data-awake', on),
    };
}
