import type { OpenPackage } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { advisoryLock } from '../database/advisoryLock';
import { type Entry, placeEntries } from './interfaces/entry';
import { BUNDLED_SOURCE, bundledPlaces } from './sources/bundled';
import { placesOn } from './sources/sheetNames';

const BATCH_ROWS = 5000;

type Entries = AsyncIterable<Entry> | Iterable<Entry>;

function insert(manager: EntityManager, entries: Entry[]): Promise<void> {
    const columns = 'source, key, name, kind, county, lat, lon, height_m, weight';
    return manager.query(
        `INSERT INTO places (${columns})
         SELECT ${columns} FROM json_populate_recordset(NULL::places, $1)`,
        [JSON.stringify(entries)],
    );
}

/** Fills the gazetteer. */
@Injectable()
export class GazetteerService {
    constructor(private readonly database: DataSource) {}

    /** Replaces the sources that the entries name, wholly or not at all. Gives the count of rows. */
    async load(entries: Entries): Promise<number> {
        const count = await this.database.transaction((manager) =>
            this.loadWithin(manager, entries),
        );
        await this.database.query('VACUUM ANALYZE places');
        return count;
    }

    /** Replaces the names of a sheet's last edition. */
    async loadSheet(transaction: EntityManager, sheet: OpenPackage): Promise<void> {
        const source = `map ${sheet.manifest.id}`;
        const entries = (await placesOn(sheet)).flatMap((place) => placeEntries(source, place));
        await this.clear(transaction, source);
        await insert(transaction, entries);
    }

    private async loadWithin(transaction: EntityManager, entries: Entries): Promise<number> {
        const cleared = new Set<string>();
        const batch: Entry[] = [];
        let count = 0;
        for await (const entry of entries) {
            if (!cleared.has(entry.source)) await this.clear(transaction, entry.source);
            cleared.add(entry.source);
            count++;
            if (batch.push(entry) === BATCH_ROWS) await insert(transaction, batch.splice(0));
        }
        await insert(transaction, batch);
        return count;
    }

    private async clear(transaction: EntityManager, source: string): Promise<void> {
        await advisoryLock(transaction, `places from ${source}`);
        await transaction.query('DELETE FROM places WHERE source = $1', [source]);
    }

    async loadBundledOnce(): Promise<void> {
        if (!(await this.sources()).includes(BUNDLED_SOURCE)) await this.load(bundledPlaces());
    }

    async sources(): Promise<string[]> {
        const rows: Entry[] = await this.database.query('SELECT DISTINCT source FROM places');
        return rows.map(({ source }) => source);
    }
}
