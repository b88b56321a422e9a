import type { Receipt } from '@hachure/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import type { Device } from '../../../app/src/ports/Device';
import { httpApi } from '../../../app/src/services/api/httpApi';
import { browserDevice } from '../../../desktop/src/device/browserDevice';
import { saveToDisk } from '../../../desktop/src/device/outsideFiles';
import { FakeBilling } from '../../../test/fakes/FakeBilling';
import { controlServer } from '../controlServer';
import { simulation } from '../simulation';
import { notifications } from './notifications';
import { compass, gps, watchSettingsVisits } from './sensors';
import { simulatedFiles } from './simulatedFiles';

const PAYMENT_DELAY_MS = 700;
const isOnline = () => simulation.get().connection !== 'offline';

export const billing = new FakeBilling({
    ledger: AsyncStorage,
    sign: async (product_id, account_id) =>
        (await controlServer.post<Receipt>('/vendor/receipts', { product_id, account_id })).data,
    prices: async (product_ids) =>
        (await controlServer.post('/vendor/prices', { product_ids })).data,
    decide: () =>
        new Promise((resolve) =>
            setTimeout(() => resolve(simulation.get().vendorAnswer), PAYMENT_DELAY_MS),
        ),
    isReachable: isOnline,
});

/** The desktop's browser device, with stand-ins for all that a phone has besides. */
export async function simulatedPhone(apiUrl: string): Promise<Device> {
    const http = axios.create({ baseURL: apiUrl });
    http.interceptors.request.use((request) =>
        isOnline()
            ? request
            : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    );
    const browser = browserDevice(httpApi(http), await simulatedFiles());
    return {
        ...browser,
        billing,
        compass,
        gps,
        network: {
            current: async () => simulation.get().connection,
            watch: (listener) => simulation.watch(() => listener(simulation.get().connection)),
        },
        notifications,
        mapboxToken: simulation.get().mapboxToken,
        composeSms: async (text) => (saveToDisk('Text message.txt', [text]), true),
        watchForeground(listener) {
            const stops = [browser.watchForeground(listener), watchSettingsVisits(listener)];
            return () => stops.forEach((stop) => stop());
        },
        keepAwake: (on) => void document.body.toggleAttribute('data-awake', on),
    };
}
