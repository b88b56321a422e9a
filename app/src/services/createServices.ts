import type { Device } from '../ports/Device';
import type { Fix } from '../ports/Sensors';
import { Account } from './account/Account';
import { GuestData } from './account/GuestData';
import { Session } from './account/Session';
import { createContext } from './Context';
import { Follower } from './following/Follower';
import { BACKGROUND_SERVICES, createStartup } from './launch';
import { GpxImporter } from './library/GpxImporter';
import { Library } from './library/Library';
import { RecordLists } from './library/RecordLists';
import { createMapServices } from './maps/createMapServices';
import { PlaceNames } from './places/PlaceNames';
import { Drafts } from './routes/Drafts';
import { RoutePlanner } from './routes/RoutePlanner';
import { Terrain } from './routes/Terrain';
import { Catalogue } from './shop/Catalogue';
import { Entitlements } from './shop/Entitlements';
import { Prices } from './shop/Prices';
import { Purchases } from './shop/Purchases';
import { RouteSync } from './sync/RouteSync';
import { CompassService } from './walking/CompassService';
import { LocationService } from './walking/LocationService';
import { Recorder } from './walking/Recorder';

function buildServices(device: Device, getServices: () => unknown) {
    const context = createContext(device, getServices);
    const session = new Session(context);
    const catalogue = new Catalogue(context);
    const entitlements = new Entitlements(context, session);
    const maps = createMapServices(context, session, entitlements);

    const library = new Library(context, session);
    const location = new LocationService(context);
    const recorder = new Recorder(context, library, location);
    const guestData = new GuestData(context, session, library);
    const account = new Account(context, session, library, recorder, guestData);
    const placeNames = new PlaceNames(context);
    const terrain = new Terrain(context);
    const follower = new Follower(context, terrain);

    return {
        ...context,
        ...maps,
        session,
        entitlements,
        library,
        recordLists: new RecordLists(context, session),
        gpxImporter: new GpxImporter(context, session, library),
        terrain,
        placeNames,
        account,
        guestData,
        routeSync: new RouteSync(context, session, library),
        drafts: new Drafts(context, library, terrain, follower),
        planner: new RoutePlanner(context, terrain, placeNames),
        location,
        compass: new CompassService(context),
        recorder,
        follower,
        catalogue,
        prices: new Prices(context),
        purchases: new Purchases(context, session, catalogue, entitlements, maps.myMaps),
    };
}

export type BuiltServices = ReturnType<typeof buildServices>;

/** Builds all of the app's logic on a device. Nothing runs until `startup` is asked. */
export function createServices(device: Device) {
    const services: BuiltServices = buildServices(device, () => services);
    const startup = createStartup(services);

    async function onBackgroundFixes(fixes: Fix[]): Promise<void> {
        await startup.start([...BACKGROUND_SERVICES]);
        await services.location.deliver(fixes);
    }
    return { ...services, startup, onBackgroundFixes };
}

export type Services = ReturnType<typeof createServices>;
