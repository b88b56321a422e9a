import type { Sheet } from '@hachure/core';
import { mapsChanged, tileSourcesChanged } from '../../reducer/installs.reducer';
import { type InstalledMap, saveInstalledMap } from '../../storage/installedMaps';
import type { Context } from '../Context';
import { mapFolder } from './folders';
import { tileSourceOf } from './tileSourceOf';

/** The records of the sheets on this device, in SQLite and in redux. */
export class InstalledMaps {
    constructor(private readonly context: Context) {}

    get(id: string): InstalledMap | undefined {
        return this.context.store.getState().installs.maps[id];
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

    private async save(map: InstalledMap): Promise<void> {
        const saved = saveInstalledMap(this.context.database, map);
        this.context.store.dispatch(mapsChanged([map]));
        await saved;
    }
}
