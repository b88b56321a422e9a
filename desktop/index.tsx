import axios from 'axios';
import { registerRootComponent } from 'expo';
import { AppProviders } from '../app/src/AppProviders';
import { noticeShown } from '../app/src/reducer/notice.reducer';
import { httpApi } from '../app/src/services/api/httpApi';
import { createServices } from '../app/src/services/createServices';
import { PopupMenu } from './src/components/Layout/PopupMenu';
import { BuyOnPhone } from './src/components/Shop/BuyOnPhone';
import { showTabMessage } from './src/components/Tabs/showTabMessage';
import { browserDevice } from './src/device/browserDevice';
import { browserFiles } from './src/device/browserFiles';
import { clearIfRequested, requestClear } from './src/device/clearComputer';
import { registerServiceWorker, saveDownload } from './src/device/serviceWorker';
import { trapFocus } from './src/device/trapFocus';
import { browserMapView } from './src/map/browserMapView';
import { DesktopNavigator } from './src/navigation/DesktopNavigator';
import { syncAutomatically } from './src/services/syncAutomatically';
import { becomeWorkingTab, onHandOver } from './src/services/workingTab';
import './src/desktop.css';
import './src/navigation/coveredScreens.css';

const NEW_VERSION = 'A new version of Hachure is ready. Reload when you like: your work is kept.';

async function main() {
    await becomeWorkingTab(showTabMessage);
    await clearIfRequested();
    // Otherwise a browser that is short of space may delete the maps and any unsynced work.
    void navigator.storage.persist();

    const services = createServices({
        ...browserDevice(httpApi(axios.create({ baseURL: location.origin })), await browserFiles()),
        desktop: {
            BuyOnPhone,
            Menu: PopupMenu,
            clearComputer: requestClear,
            saveDownload,
            trapFocus,
        },
    });
    const stopSyncing = new AbortController();
    window.addEventListener('focus', syncAutomatically(services, stopSyncing.signal));
    onHandOver(async () => {
        stopSyncing.abort();
        services.startup.stop();
        await services.database.idle();
    });
    registerServiceWorker(() => services.store.dispatch(noticeShown(NEW_VERSION))).catch((error) =>
        services.log.error('Registering the service worker', error),
    );
    // A reload can open on the editor, which closes unless it has its draft. If this fails, the
    // launch screen tries again and says why.
    await services.startup.start(['drafts']).then(
        () => services.startup.settled(),
        () => undefined,
    );
    registerRootComponent(() => (
        <AppProviders services={services} mapView={browserMapView}>
            <DesktopNavigator />
        </AppProviders>
    ));
}

main().catch(() => showTabMessage('failed').then(() => location.reload()));
