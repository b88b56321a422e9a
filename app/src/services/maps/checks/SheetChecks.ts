import { checkingChanged } from '../../../reducer/installs.reducer';
import type { InstalledMap } from '../../../storage/installedMaps';
import type { PartRecords } from '../../../storage/PartRecords';
import type { Context } from '../../Context';
import { mapFolder } from '../folders';
import type { Inspection, Inspector } from '../Inspector';
import type { InstalledMaps } from '../InstalledMaps';
import { listPackageFiles, listSharedTiles, packedBytes } from '../packageFiles';
import { filePaths } from '../sharedFolders';
import type { SheetInstaller } from '../SheetInstaller';
import type { UnflushedParts } from './UnflushedParts';

/** Brings a sheet's records into line with its files. The caller holds the sheet's lock. */
export class SheetChecks {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly records: PartRecords,
        private readonly inspector: Inspector,
        private readonly unflushed: UnflushedParts,
        private readonly sheetInstaller: SheetInstaller,
    ) {}

    /** Marks a sheet as damaged if it was complete and turns out not to be. */
    async inspect(id: string, inspection: Inspection): Promise<void> {
        await this.unflushed.readBack(id);
        const before = this.installedMaps.get(id)!;
        const show = (checking: boolean) =>
            inspection === 'full' && this.context.store.dispatch(checkingChanged({ id, checking }));
        show(true);
        try {
            const isShort = await this.recoverPartRecords(before);
            const damaged = (await this.inspector.findsDamage(id, inspection)) || isShort;
            if (damaged && before.version > 0) await this.installedMaps.change(id, { damaged });
            await this.sheetInstaller.recount(id);
            if (this.installedMaps.get(id)!.bytes_done !== before.bytes_done)
                this.installedMaps.redraw([id]);
        } finally {
            show(false);
        }
    }

    /** Records any parts that the database has lost. Says whether files are missing as well. */
    private async recoverPartRecords(map: InstalledMap): Promise<boolean> {
        const { files } = this.context.device;
        const { product_id: id, sheet } = map;
        if ((await this.records.installedBytes(id)) >= sheet.size_bytes) return false;

        const names = [
            ...(await listPackageFiles(files, mapFolder(id))),
            ...(await listSharedTiles(files, map)),
        ];
        // An unfinished install or update has no known length.
        const isShort =
            map.version === map.wanted_version &&
            (await packedBytes(files, names, filePaths(id, map))) < sheet.size_bytes;
        await this.inspector.recordFound(id, names, isShort);
        return isShort;
    }
}
