import axios from 'axios';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { defineLocationTask } from './src/native/gps';
import { nativeMapView } from './src/native/map/nativeMapView';
import { nativeDevice } from './src/native/nativeDevice';
import { noBilling } from './src/native/noBilling';
import { httpApi } from './src/services/api/httpApi';
import { secureAddress } from './src/services/api/secureAddress';
import { createServices } from './src/services/createServices';

const api = httpApi(axios.create({ baseURL: secureAddress(process.env.EXPO_PUBLIC_API_URL) }));
const services = createServices(nativeDevice({ api, billing: noBilling }));

defineLocationTask(services.onBackgroundFixes);
registerRootComponent(() => createElement(App, { services, mapView: nativeMapView }));
