import type { Device } from '../ports/Device';
import { PartRecords } from '../storage/PartRecords';
import { Account } from './account/Account';
import { Session } from './account/Session';
import { createContext } from './Context';
import { createStartup } from './launch';
import { Library } from './library/Library';
import { BasicMap } from './maps/BasicMap';
import { DownloadQueue } from './maps/DownloadQueue';
import { Inspector } from './maps/Inspector';
import { Installer } from './maps/Installer';
import { MyMaps } from './maps/MyMaps';
import { InstalledMaps } from './maps/InstalledMaps';
import { SideLoader } from './maps/SideLoader';
import { Drafts } from './routes/Drafts';
import { Terrain } from './routes/Terrain';
import { Catalogue } from './shop/Catalogue';
import { Entitlements } from './shop/Entitlements';
import { Purchases } from './shop/Purchases';
import { RouteSync } from './sync/RouteSync';
import { Recorder } from './walking/Recorder';
import { LocationService } from './walking/LocationService';

function buildServices(device: Device, getServices: () => unknown) {
    const context = createContext(device, getServices);
    const session = new Session(context);
    const entitlements = new Entitlements(context, session);

    const partRecords = new PartRecords(context.database, device.clock);
    const installer = new Installer(context, partRecords);
    const inspector = new Inspector(context, partRecords);
    const installedMaps = new InstalledMaps(context, partRecords, installer, inspector);
    const myMaps = new MyMaps(context, installedMaps);

    const library = new Library(context, session);
    const recorder = new Recorder(context, library);
    const account = new Account(context, session, library, recorder);
    const terrain = new Terrain(context);

    return {
        ...context,
        session,
        entitlements,
        partRecords,
        myMaps,
        library,
        terrain,
        account,
        routeSync: new RouteSync(context, session, library, account),
        drafts: new Drafts(context, library, terrain),
        location: new LocationService(context),
        recorder,
        basicMap: new BasicMap(context, installer, inspector),
        downloadQueue: new DownloadQueue(context, session, installedMaps),
        sideLoader: new SideLoader(context, installedMaps, installer, entitlements),
        catalogue: new Catalogue(context),
        purchases: new Purchases(context, session, account, entitlements, myMaps),
    };
}

export type BuiltServices = ReturnType<typeof buildServices>;

/** Builds all of the app's logic on a device. Nothing runs until `startup` is asked. */
export function createServices(device: Device) {
    const services: BuiltServices = buildServices(device, () => services);
    return { ...services, startup: createStartup(services) };
}

export type Services = ReturnType<typeof createServices>;
