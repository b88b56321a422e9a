import { PartRecords } from '../../storage/PartRecords';
import type { Session } from '../account/Session';
import type { Context } from '../Context';
import type { Entitlements } from '../shop/Entitlements';
import { BasicMap } from './BasicMap';
import { DownloadQueue } from './DownloadQueue';
import { Inspector } from './Inspector';
import { InstalledMaps } from './InstalledMaps';
import { Installer } from './Installer';
import { MapLocks } from './MapLocks';
import { MyMaps } from './MyMaps';
import { SheetInstaller } from './SheetInstaller';
import { SideLoader } from './SideLoader';

export function createMapServices(context: Context, session: Session, entitlements: Entitlements) {
    const partRecords = new PartRecords(context.database, context.device.clock);
    const installer = new Installer(context, partRecords);
    const inspector = new Inspector(context, partRecords);
    const installedMaps = new InstalledMaps(context);
    const locks = new MapLocks();
    const sheetInstaller = new SheetInstaller(
        context,
        installedMaps,
        partRecords,
        installer,
        inspector,
    );
    return {
        partRecords,
        basicMap: new BasicMap(context, installer, inspector),
        myMaps: new MyMaps(context, installedMaps, locks, sheetInstaller),
        downloadQueue: new DownloadQueue(context, session, installedMaps, locks, sheetInstaller),
        sideLoader: new SideLoader(
            context,
            installedMaps,
            locks,
            sheetInstaller,
            installer,
            entitlements,
        ),
    };
}
