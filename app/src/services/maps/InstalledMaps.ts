import type { Sheet } from '@hachure/core';
import { mapsRemoved, mapsChanged, tileSourcesChanged } from '../../reducer/installs.reducer';
import {
    deleteInstalledMaps,
    type InstalledMap,
    loadInstalledMaps,
    saveInstalledMaps,
} from '../../storage/installedMaps';
import { isDiskFull } from '../../storage/diskErrors';
import type { Context } from '../Context';
import { mapFolder } from './folders';
import { stoppedState } from './mapStatus';
import { writeRecordCopy } from './recordCopies';
import { tileSourceOf } from './tileSourceOf';

/** A change to one of these is copied to the map's folder: recovery must know them. */
const COPIED_FIELDS = ['sheet', 'wanted_version', 'shared_folder', 'moving_tiles'] as const;

export function newRecord(sheet: Sheet): InstalledMap {
    return {
        product_id: sheet.id,
        path: mapFolder(sheet.id),
        version: 0,
        state: 'queued',
        bytes_done: 0,
        source: 'cloud',
        sheet,
        wanted_version: sheet.version,
        size_bytes: sheet.size_bytes,
        queued_at_ms: 0,
        paused: false,
        mobile_data_agreed: false,
        damaged: false,
        problem: null,
    };
}

/** A map's state after the app was killed while working on it. */
function afterRestart(map: InstalledMap): InstalledMap {
    if (map.state !== 'downloading') return map;
    if (map.source === 'cloud') return { ...map, state: 'queued' };
    const state = stoppedState(map);
    return { ...map, state, problem: state === 'installed' ? null : 'import_stopped' };
}

/** The records of the sheets on this device, in SQLite and in redux. */
export class InstalledMaps {
    constructor(private readonly context: Context) {}

    get(id: string): InstalledMap | undefined {
        return this.context.store.getState().installs.maps[id];
    }

    all(): InstalledMap[] {
        return Object.values(this.context.store.getState().installs.maps);
    }

    async load(): Promise<void> {
        const maps = await loadInstalledMaps(this.context.database);
        this.context.store.dispatch(mapsChanged(maps.map(afterRestart)));
    }

    addRecovered(maps: InstalledMap[]): Promise<void> {
        return this.save(maps.map(afterRestart));
    }

    /** Begins or renews the sheets' records. They are downloaded in the order given. */
    request(sheets: Sheet[], how: Pick<InstalledMap, 'state' | 'source' | 'mobile_data_agreed'>) {
        const nowMs = this.context.device.clock.nowMs();
        return this.save(
            sheets.map((sheet, index) => ({
                ...(this.get(sheet.id) ?? newRecord(sheet)),
                ...how,
                wanted_version: sheet.version,
                size_bytes: sheet.size_bytes,
                // The queue takes the latest request first.
                queued_at_ms: nowMs - index,
                paused: false,
                problem: null,
            })),
        );
    }

    async change(id: string, changes: Partial<InstalledMap>): Promise<void> {
        await this.changeAll([id], () => changes);
        const map = this.get(id);
        if (map && COPIED_FIELDS.some((field) => field in changes))
            await writeRecordCopy(this.context, map);
    }

    /** The copy is written first, so that a sheet that shows as installed is recovered as such. */
    async markInstalled(sheet: Sheet): Promise<void> {
        const changes: Partial<InstalledMap> = {
            state: 'installed',
            version: sheet.version,
            sheet,
            inferred: false,
            bytes_done: sheet.size_bytes,
            damaged: false,
            problem: null,
        };
        await writeRecordCopy(this.context, { ...this.get(sheet.id)!, ...changes });
        await this.changeAll([sheet.id], ({ state }) => (state === 'deleting' ? {} : changes));
    }

    changeAll(ids: string[], changesTo: (map: InstalledMap) => Partial<InstalledMap>) {
        const maps = ids.flatMap((id) => this.get(id) ?? []);
        return this.save(maps.map((map) => ({ ...map, ...changesTo(map) })));
    }

    /** Comes before their files are removed, so that the next launch finishes a cut-off deletion. */
    async markDeleting(ids: string[]): Promise<void> {
        const mark = () => this.changeAll(ids, () => ({ state: 'deleting' }));
        // With no room even for this, removing the files makes the room.
        await this.context.reserve
            .use(mark)
            .catch((error) => isDiskFull(error) || Promise.reject(error));
    }

    /** Skips any that has been imported again since it was marked. */
    async removeDeleted(ids: string[]): Promise<void> {
        const { database, reserve, store } = this.context;
        const deleted = ids.filter((id) => this.get(id)?.state === 'deleting');
        const removed = reserve.use(() =>
            database.transaction((sql) => deleteInstalledMaps(sql, deleted)),
        );
        store.dispatch(mapsRemoved(deleted));
        await removed;
    }

    /** Has map views load these sheets' tiles afresh, if there are any yet. */
    redraw(ids: string[]): void {
        const sources = ids
            .flatMap((id) => this.get(id) ?? [])
            .filter((map) => map.version > 0 || map.bytes_done > 0)
            .map((map) => ({
                ...tileSourceOf(map.sheet, map.version === 0 || map.damaged),
                sharedFolder: map.shared_folder,
            }));
        this.context.store.dispatch(tileSourcesChanged(sources));
    }

    /** Redux is told before the write ends, so that the next change builds on this one. */
    private async save(maps: InstalledMap[]): Promise<void> {
        if (maps.length === 0) return;
        const saved = saveInstalledMaps(this.context.database, maps);
        this.context.store.dispatch(mapsChanged(maps));
        await saved;
    }
}
