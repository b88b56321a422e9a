import { type SheetManifest, sheetOf } from '@hachure/core';
import { checkingChanged, mapRemoved, progressed } from '../../reducer/installs.reducer';
import { sheetAdded } from '../../reducer/map.reducer';
import { deleteInstalledMap } from '../../storage/installedMaps';
import type { PartRecords } from '../../storage/PartRecords';
import type { Context } from '../Context';
import { mapFolder } from './folders';
import type { Inspection, Inspector } from './Inspector';
import type { InstalledMaps } from './InstalledMaps';
import type { Installer, InstallOptions, PartSource } from './Installer';
import { progressMeter } from './progressMeter';
import { measureFreeBytes } from './space';

/** A filling map is redrawn no oftener than this, because each redraw flickers. */
const REDRAW_EVERY_MS = 3000;

/** Changes a sheet's files, and keeps its record, its progress and its drawing in step. */
export class SheetInstaller {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly records: PartRecords,
        private readonly installer: Installer,
        private readonly inspector: Inspector,
    ) {}

    async install(
        source: PartSource & { manifest: SheetManifest },
        options: InstallOptions,
    ): Promise<void> {
        const { store, device } = this.context;
        const sheet = sheetOf(source.manifest);
        const { id, version, size_bytes } = sheet;
        const isFirst = this.installedMaps.get(id)?.version === 0;
        const meter = progressMeter(device.clock, (progress) =>
            store.dispatch(progressed({ id, ...progress })),
        );
        let drawnAtMs = -Infinity;

        await this.installedMaps.change(id, {
            wanted_version: version,
            size_bytes,
            ...(isFirst && { sheet }),
        });
        await this.installer.install(source, {
            ...options,
            onProgress(doneBytes, neededBytes) {
                // A resumed download carries on from where it was. An update counts what changed.
                if (isFirst) meter(size_bytes - neededBytes + doneBytes, size_bytes);
                else meter(doneBytes, neededBytes);
            },
            onPartInstalled: async (part) => {
                await options.onPartInstalled?.(part);
                await this.installedMaps.change(id, {
                    bytes_done: await this.records.installedBytes(id),
                });
                if (!isFirst || device.clock.nowMs() - drawnAtMs < REDRAW_EVERY_MS) return;
                drawnAtMs = device.clock.nowMs();
                this.installedMaps.publishTileSources([this.installedMaps.get(id)!]);
            },
        });
        await this.installedMaps.change(id, {
            state: 'installed',
            version,
            sheet,
            bytes_done: size_bytes,
            damaged: false,
            problem: null,
        });
        this.installedMaps.publishTileSources([this.installedMaps.get(id)!]);
        if (isFirst) store.dispatch(sheetAdded(id));
        await measureFreeBytes(this.context);
    }

    /** Marks a map as damaged if it was complete and turns out not to be. */
    async inspect(id: string, inspection: Inspection): Promise<void> {
        const show = (checking: boolean) => {
            if (inspection !== 'glance')
                this.context.store.dispatch(checkingChanged({ id, checking }));
        };
        show(true);
        try {
            if (!(await this.inspector.findsDamage(id, inspection))) return;
            const damaged = (this.installedMaps.get(id)?.version ?? 0) > 0;
            await this.installedMaps.change(id, {
                damaged,
                bytes_done: await this.records.installedBytes(id),
            });
        } finally {
            show(false);
        }
    }

    /** The records go first: a folder that nothing records is swept away at the next launch. */
    async erase(id: string): Promise<void> {
        const { database, device, store } = this.context;
        const unrecord = () => database.transaction((sql) => deleteInstalledMap(sql, id));
        // Unless the disk is too full even for that, when the files have to make the room.
        await unrecord().catch(() => device.files.remove(mapFolder(id)).then(unrecord));
        store.dispatch(mapRemoved(id));
        await device.files.remove(mapFolder(id));
        await measureFreeBytes(this.context);
    }
}
