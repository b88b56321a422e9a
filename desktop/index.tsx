import axios from 'axios';
import { registerRootComponent } from 'expo';
import { AppProviders } from '../app/src/AppProviders';
import { httpApi } from '../app/src/services/api/httpApi';
import { createServices } from '../app/src/services/createServices';
import { showTabMessage } from './src/components/Tabs/showTabMessage';
import { browserDevice } from './src/device/browserDevice';
import { browserFiles } from './src/device/browserFiles';
import { clearIfRequested, requestClear } from './src/device/clearComputer';
import { trapFocus } from './src/device/trapFocus';
import { browserMapView } from './src/map/browserMapView';
import { DesktopNavigator } from './src/navigation/DesktopNavigator';
import { syncAutomatically } from './src/services/syncAutomatically';
import { becomeWorkingTab, onHandOver } from './src/services/workingTab';
import './src/desktop.css';

async function main() {
    await becomeWorkingTab(showTabMessage);
    await clearIfRequested();
    // Otherwise a browser that is short of space may delete the maps and any unsynced work.
    void navigator.storage.persist();

    const services = createServices({
        ...browserDevice(httpApi(axios.create({ baseURL: location.origin })), await browserFiles()),
        desktop: { clearComputer: requestClear, trapFocus },
    });
    const stopSyncing = new AbortController();
    window.addEventListener('focus', syncAutomatically(services, stopSyncing.signal));
    onHandOver(async () => {
        stopSyncing.abort();
        services.startup.stop();
        await services.database.idle();
    });
    registerRootComponent(() => (
        <AppProviders services={services} mapView={browserMapView}>
            <DesktopNavigator />
        </AppProviders>
    ));
}

main().catch(() => showTabMessage('failed').then(() => location.reload()));
