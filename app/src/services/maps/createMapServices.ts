import { PartRecords } from '../../storage/PartRecords';
import type { Session } from '../account/Session';
import type { Context } from '../Context';
import type { Entitlements } from '../shop/Entitlements';
import { BasicMap } from './BasicMap';
import { SheetChecks } from './checks/SheetChecks';
import { UnflushedParts } from './checks/UnflushedParts';
import { DownloadQueue } from './download/DownloadQueue';
import { SheetDownloader } from './download/SheetDownloader';
import { Inspector } from './Inspector';
import { InstalledMaps } from './InstalledMaps';
import { Installer } from './Installer';
import { MapLocks } from './MapLocks';
import { MyMaps } from './MyMaps';
import { SheetInstaller } from './SheetInstaller';
import { SideLoader } from './SideLoader';
import { TilePlacement } from './TilePlacement';

export function createMapServices(context: Context, session: Session, entitlements: Entitlements) {
    const records = new PartRecords(context.database, context.device.clock);
    const installer = new Installer(context, records);
    const inspector = new Inspector(context, records);

    const maps = new InstalledMaps(context);
    const locks = new MapLocks();
    const placement = new TilePlacement(context.device.files, maps);
    const unflushed = new UnflushedParts(context, maps, records, inspector);
    const sheets = new SheetInstaller(context, maps, records, installer, placement, unflushed);
    const checks = new SheetChecks(context, maps, records, inspector, unflushed, sheets);
    const downloader = new SheetDownloader(context, session, entitlements, maps, sheets, checks);

    return {
        partRecords: records,
        installedMaps: maps,
        mapLocks: locks,
        tilePlacement: placement,
        unflushedParts: unflushed,
        sheetInstaller: sheets,
        basicMap: new BasicMap(context, installer, inspector, unflushed),
        myMaps: new MyMaps(context, maps, locks, sheets, checks),
        downloadQueue: new DownloadQueue(context, maps, locks, downloader),
        sideLoader: new SideLoader(context, maps, locks, sheets, checks, installer, entitlements),
    };
}

export type MapServices = ReturnType<typeof createMapServices>;
