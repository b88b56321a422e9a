import type { Device } from '../ports/Device';
import { Account } from './account/Account';
import { Session } from './account/Session';
import { createContext } from './Context';
import { createStartup } from './launch';
import { Library } from './library/Library';
import { createMapServices } from './maps/createMapServices';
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
    const maps = createMapServices(context, session, entitlements);

    const library = new Library(context, session);
    const recorder = new Recorder(context, library);
    const account = new Account(context, session, library, recorder);
    const terrain = new Terrain(context);

    return {
        ...context,
        ...maps,
        session,
        entitlements,
        library,
        terrain,
        account,
        routeSync: new RouteSync(context, session, library, account),
        drafts: new Drafts(context, library, terrain),
        location: new LocationService(context),
        recorder,
        catalogue: new Catalogue(context),
        purchases: new Purchases(context, session, account, entitlements, maps.myMaps),
    };
}

export type BuiltServices = ReturnType<typeof buildServices>;

/** Builds all of the app's logic on a device. Nothing runs until `startup` is asked. */
export function createServices(device: Device) {
    const services: BuiltServices = buildServices(device, () => services);
    return { ...services, startup: createStartup(services) };
}

export type Services = ReturnType<typeof createServices>;
