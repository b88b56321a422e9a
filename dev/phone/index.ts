// A phone's development build: the real adapters, with fake billing in place of `noBilling`.
import type { Receipt } from '@hachure/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Alert } from 'react-native';
import { App } from '../../app/src/App';
import { defineLocationTask } from '../../app/src/native/gps';
import { nativeMapView } from '../../app/src/native/map/nativeMapView';
import { nativeDevice } from '../../app/src/native/nativeDevice';
import { httpApi } from '../../app/src/services/api/httpApi';
import { createServices } from '../../app/src/services/createServices';
import { FakeBilling } from '../../test/fakes/FakeBilling';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const controlUrl = process.env.EXPO_PUBLIC_DESK_URL;
if (!apiUrl || !controlUrl) {
    throw new Error(
        'Set EXPO_PUBLIC_API_URL and EXPO_PUBLIC_DESK_URL to what "npm run dev" prints.',
    );
}

const billing = new FakeBilling({
    ledger: AsyncStorage,
    sign: async (product_id, account_id) =>
        (await axios.post<Receipt>(`${controlUrl}/vendor/receipts`, { product_id, account_id }))
            .data,
    prices: async (product_ids) =>
        (await axios.post(`${controlUrl}/vendor/prices`, { product_ids })).data,
    decide: (productId) =>
        new Promise((resolve) =>
            Alert.alert('Fake store', `Buy ${productId}?`, [
                { text: 'Cancel', onPress: () => resolve('cancelled') },
                { text: 'Decline', onPress: () => resolve('declined') },
                { text: 'Pay', onPress: () => resolve('paid') },
            ]),
        ),
    isReachable: (): boolean => services.store.getState().device.connection !== 'offline',
});
const services = createServices(
    nativeDevice({ api: httpApi(axios.create({ baseURL: apiUrl })), billing }),
);

defineLocationTask(services.onBackgroundFixes);
registerRootComponent(() => createElement(App, { services, mapView: nativeMapView }));
