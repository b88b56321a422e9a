import { type Part, partExtent, type SheetManifest, sheetOf } from '@hachure/core';
import { progressed } from '../../reducer/installs.reducer';
import { sheetAdded } from '../../reducer/map.reducer';
import type { PartRecords } from '../../storage/PartRecords';
import type { Context } from '../Context';
import type { UnflushedParts } from './checks/UnflushedParts';
import { KeptRanges } from './download/KeptRanges';
import { mapFolder } from './folders';
import type { InstalledMaps } from './InstalledMaps';
import type { Installer, PartSource } from './Installer';
import { isOnScreen } from './partOrder';
import { progressMeter } from './progressMeter';
import { measureFreeBytes } from './space';
import type { TilePlacement } from './TilePlacement';

/** Each redraw flickers, so one for tiles that are off the screen comes no oftener than this. */
const REDRAW_EVERY_MS = 3000;

/**
 * Changes a sheet's files, and keeps its record, its progress and its drawing in step. The caller
 * holds the sheet's lock.
 */
export class SheetInstaller {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly records: PartRecords,
        private readonly installer: Installer,
        private readonly placement: TilePlacement,
        private readonly unflushed: UnflushedParts,
    ) {}

    async install(source: PartSource & { manifest: SheetManifest }, signal: AbortSignal) {
        const { store, device } = this.context;
        const sheet = sheetOf(source.manifest);
        const { id, version, size_bytes } = sheet;
        const isFirst = this.installedMaps.get(id)!.version === 0;
        const meter = progressMeter(device.clock, (progress) =>
            store.dispatch(progressed({ id, ...progress })),
        );

        await this.placement.prepare(sheet);
        await this.installedMaps.change(id, { wanted_version: version, size_bytes });
        await this.installer.install(source, {
            signal,
            onProgress(doneBytes, neededBytes) {
                // A resumed download carries on from where it was. An update counts what changed.
                if (isFirst) meter(size_bytes - neededBytes + doneBytes, size_bytes);
                else meter(doneBytes, neededBytes);
            },
            onPartInstalled: isFirst ? this.drawAsItFills(source.manifest) : undefined,
        });
        await KeptRanges.removeAll(device.files, id);
        await this.installedMaps.markInstalled(sheet);
        this.installedMaps.redraw([id]);
        if (isFirst) store.dispatch(sheetAdded(id));
        await this.placement.shareIfCrowded(id);
        await measureFreeBytes(this.context);
    }

    /** Brings `bytes_done` up to date with what is on the disk. */
    async recount(id: string): Promise<void> {
        const ranges = await KeptRanges.open(this.context.device.files, id);
        const bytes_done = (await this.records.installedBytes(id)) + ranges.totalBytes();
        if (bytes_done !== this.installedMaps.get(id)?.bytes_done)
            await this.installedMaps.change(id, { bytes_done });
    }

    /** The record goes last: until then it keeps other sheets off these tiles' places. */
    async erase(id: string): Promise<void> {
        await this.installedMaps.markDeleting([id]);
        await this.removeFiles(id);
        await this.installedMaps.removeDeleted([id]);
    }

    async removeFiles(id: string): Promise<void> {
        if (this.installedMaps.get(id)?.state !== 'deleting') return;
        await this.unflushed.readBack(id);
        await this.placement.removeSharedTiles(id);
        await this.context.device.files.remove(mapFolder(id));
    }

    private drawAsItFills({ id, max_zoom }: SheetManifest) {
        const { store, device } = this.context;
        let drawnAtMs = -Infinity;
        return async (part: Part) => {
            const extent = partExtent(part);
            const isAwaited =
                extent && isOnScreen(extent, max_zoom, store.getState().map.saved.restingCamera);
            if (!isAwaited && device.clock.nowMs() - drawnAtMs < REDRAW_EVERY_MS) return;
            drawnAtMs = device.clock.nowMs();
            await this.recount(id);
            this.installedMaps.redraw([id]);
        };
    }
}
