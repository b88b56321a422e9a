import { type Sheet, type SheetManifest, sheetOf } from '@hachure/core';
import {
    checkingChanged,
    mapRemoved,
    mapsChanged,
    tileSourcesChanged,
    progressed,
} from '../../reducer/installs.reducer';
import { BASIC_MAP, layerChosen } from '../../reducer/map.reducer';
import {
    deleteInstalledMap,
    type InstalledMap,
    saveInstalledMap,
} from '../../storage/installedMaps';
import type { PartRecords } from '../../storage/PartRecords';
import type { Context } from '../Context';
import { mapFolder } from './folders';
import type { Inspection, Inspector } from './Inspector';
import type { Installer, InstallOptions, PartSource } from './Installer';
import { tileSourceOf } from './tileSourceOf';
import { progressMeter } from './progressMeter';
import { measureFreeBytes } from './space';

/** A filling map is redrawn no oftener than this, because each redraw flickers. */
const REDRAW_EVERY_MS = 3000;

/** The sheets on this device: their records, their folders, and whose turn it is to change one. */
export class InstalledMaps {
    private readonly turns = new Map<string, { done: Promise<unknown>; stop: AbortController }>();

    constructor(
        private readonly context: Context,
        private readonly records: PartRecords,
        private readonly installer: Installer,
        private readonly inspector: Inspector,
    ) {}

    get(id: string): InstalledMap | undefined {
        return this.context.store.getState().installs.maps[id];
    }

    /** Tells whatever is working on a map to stop, waits for it, and then has the map to itself. */
    takeOver<Result>(id: string, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
        const previous = this.turns.get(id);
        const stop = new AbortController();
        const result = Promise.resolve(previous?.done).then(() => work(stop.signal));
        const done = result
            .catch(() => undefined)
            .then(() => this.turns.get(id)?.stop === stop && this.turns.delete(id));
        this.turns.set(id, { done, stop });
        previous?.stop.abort();
        return result;
    }

    /** Like `takeOver`, for the app's own work, which gives way to the user's. */
    async whenFree<Result>(
        id: string,
        work: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result> {
        while (this.turns.has(id)) await this.turns.get(id)!.done;
        return this.takeOver(id, work);
    }

    /** Begins a record of the sheet, or renews the one that there is. */
    async request(
        sheet: Sheet,
        how: Pick<InstalledMap, 'state' | 'source' | 'mobile_data_agreed'>,
    ) {
        const fresh = {
            product_id: sheet.id,
            path: mapFolder(sheet.id),
            version: 0,
            bytes_done: 0,
            damaged: false,
            sheet,
        };
        await this.save({
            ...(this.get(sheet.id) ?? fresh),
            ...how,
            wanted_version: sheet.version,
            size_bytes: sheet.size_bytes,
            queued_at_ms: this.context.device.clock.nowMs(),
            paused: false,
            problem: null,
        });
    }

    async change(id: string, changes: Partial<InstalledMap>): Promise<void> {
        const map = this.get(id);
        if (map) await this.save({ ...map, ...changes });
    }

    publishTileSources(maps: InstalledMap[]): void {
        const drawable = maps.filter((map) => map.version > 0 || map.bytes_done > 0);
        this.context.store.dispatch(
            tileSourcesChanged(
                drawable.map((map) => tileSourceOf(map.sheet, map.version === 0 || map.damaged)),
            ),
        );
    }

    async install(
        source: PartSource & { manifest: SheetManifest },
        options: InstallOptions,
    ): Promise<void> {
        const { store, device } = this.context;
        const sheet = sheetOf(source.manifest);
        const { id, version, size_bytes } = sheet;
        const isFirst = this.get(id)?.version === 0;
        const meter = progressMeter(device.clock, (progress) =>
            store.dispatch(progressed({ id, ...progress })),
        );
        let drawnAtMs = -Infinity;

        await this.change(id, { wanted_version: version, size_bytes, ...(isFirst && { sheet }) });
        await this.installer.install(source, {
            ...options,
            onProgress(doneBytes, neededBytes) {
                // A resumed download carries on from where it was. An update counts what changed.
                if (isFirst) meter(size_bytes - neededBytes + doneBytes, size_bytes);
                else meter(doneBytes, neededBytes);
            },
            onPartInstalled: async (part) => {
                await options.onPartInstalled?.(part);
                await this.change(id, { bytes_done: await this.records.installedBytes(id) });
                if (!isFirst || device.clock.nowMs() - drawnAtMs < REDRAW_EVERY_MS) return;
                drawnAtMs = device.clock.nowMs();
                this.publishTileSources([this.get(id)!]);
            },
        });
        await this.change(id, {
            state: 'installed',
            version,
            sheet,
            bytes_done: size_bytes,
            damaged: false,
            problem: null,
        });
        this.publishTileSources([this.get(id)!]);
        if (isFirst && store.getState().map.saved.chosenLayer === BASIC_MAP)
            store.dispatch(layerChosen(id));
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
            const damaged = (this.get(id)?.version ?? 0) > 0;
            await this.change(id, { damaged, bytes_done: await this.records.installedBytes(id) });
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

    private async save(map: InstalledMap): Promise<void> {
        const saved = saveInstalledMap(this.context.database, map);
        this.context.store.dispatch(mapsChanged([map]));
        await saved;
    }
}
