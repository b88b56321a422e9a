import { z } from 'zod';
import type { Device } from '../ports/Device';
import type { Sql } from './Database';
import { Document } from './Document';
import { parseStored } from './parseStored';

/** The count of cursors saved tells an older copy of the database from the current one. */
const databaseIdSchema = z.object({ id: z.string(), saves: z.int() });

const cursorSchema = z.object({
    last_pulled_at: z.string().nullable(),
    synced_at_ms: z.number().nullable(),
    /** Until a pull reaches its last page: where it began, and how far the account had got. */
    unfinished: z
        .object({ since: z.string().nullable(), newest_version: z.string() })
        .nullable()
        .default(null),
});
const storedSchema = cursorSchema.extend({
    // The first release's cursors name no database. A migration gave its databases this id.
    database: databaseIdSchema.default({ id: 'first', saves: 0 }),
});

export type SyncCursor = z.infer<typeof cursorSchema>;

const NO_CURSOR: SyncCursor = { last_pulled_at: null, synced_at_ms: null, unfinished: null };
const keyOf = (userId: string | null) => `sync/${userId}`;

/**
 * How far each account has been pulled. Cursors are kept in preferences, which can outlive the
 * database, so each counts only for the database that it was saved with.
 */
export class SyncCursors {
    private readonly databaseId;

    constructor(
        private readonly sql: Sql,
        private readonly device: Pick<Device, 'preferences' | 'newId'>,
    ) {
        this.databaseId = new Document(sql, 'database_id', databaseIdSchema);
    }

    async read(userId: string | null): Promise<SyncCursor> {
        const json = await this.device.preferences.getItem(keyOf(userId));
        const stored = json && parseStored(this.sql.log, storedSchema, json);
        if (!stored) return NO_CURSOR;
        const { database, ...cursor } = stored;
        const current = await this.databaseId.read();
        return current?.id === database.id && current.saves >= database.saves ? cursor : NO_CURSOR;
    }

    /** Call it after the page is committed, so that a kill repeats a page and never skips one. */
    async save(userId: string, cursor: SyncCursor): Promise<void> {
        const { id, saves } = (await this.databaseId.read()) ?? { id: this.device.newId(), saves: 0 };
        const database = { id, saves: saves + 1 };
        await this.databaseId.write(database);
        await this.device.preferences.setItem(keyOf(userId), JSON.stringify({ ...cursor, database }));
    }

    forget(userId: string | null): Promise<void> {
        return this.device.preferences.removeItem(keyOf(userId));
    }
}
