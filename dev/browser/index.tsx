import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../app/src/App';
import { createServices } from '../../app/src/services/createServices';
import { browserMapView } from '../../desktop/src/map/browserMapView';
import { controlServer, type Setup } from './controlServer';
import { simulation } from './simulation';
import { DevPanel } from './panel/DevPanel';
import { backgroundFixes } from './standIns/sensors';
import { simulatedPhone } from './standIns/simulatedPhone';
import * as walker from './walker';
import '../../desktop/src/navigation/coveredScreens.css';

async function main() {
    const setup = (await controlServer.get<Setup>('/setup')).data;
    const services = createServices(await simulatedPhone(setup.api_url));
    // A browser's flush to disk is slow, and a tab has no battery to go flat.
    await services.database.run('PRAGMA synchronous = OFF');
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
