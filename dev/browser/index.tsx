import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../app/src/App';
import { sha256 } from '../../app/src/native/crypto';
import { watchForeground } from '../../app/src/native/foreground';
import { createServices } from '../../app/src/services/createServices';
import { controlServer, type Setup } from './controlServer';
import { simulation } from './simulation';
import { browserMapView } from './map/browserMapView';
import { DevPanel } from './panel/DevPanel';
import { browserDevice } from './standIns/browserDevice';
import { browserSqlite } from './standIns/browserSqlite';
import { backgroundFixes } from './standIns/sensors';
import * as walker from './walker';

async function main() {
    const setup = (await controlServer.get<Setup>('/setup')).data;
    const sqlite = browserSqlite();
    // A browser can reopen a write-ahead log only in this mode, and the next pragma reads the file.
    await sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
    // A browser's flush to disk is slow, and a tab has no battery to go flat.
    await sqlite.exec('PRAGMA synchronous = OFF');
    const services = createServices(
        await browserDevice(setup.api_url, { sqlite, sha256, watchForeground }),
    );
    backgroundFixes.watch((fixes) => void services.onBackgroundFixes(fixes));
    // For the console, and for browser tests to change the panel's simulation.
    Object.assign(window, { hachure: { services, simulation, ...walker } });
    registerRootComponent(() => (
        <DevPanel setup={setup} services={services}>
            <App services={services} mapView={browserMapView} />
        </DevPanel>
    ));
}

main().catch(
    (error) =>
        (document.body.textContent = `Is "npm run dev" running, and is this its only tab? ${error}`),
);
