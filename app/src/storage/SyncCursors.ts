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
    /** The first release's cursors name no database. A migration gave its databases this id. */
    database: databaseIdSchema.nullable().default({ id: 'first', saves: 0 }),
});

export type SyncCursor = z.infer<typeof cursorSchema>;

const NOTHING_PULLED = { last_pulled_at: null, synced_at_ms: null, unfinished: null };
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
        const cursor = json ? parseStored(this.sql.log, cursorSchema, json) : null;
        const database = await this.databaseId.read();
        return database &&
            cursor?.database?.id === database.id &&
            cursor.database.saves <= database.saves
            ? cursor
            : { ...NOTHING_PULLED, database };
    }

    /** Call it after the page is committed, so that a kill repeats a page and never skips one. */
    async save(userId: string, cursor: SyncCursor): Promise<SyncCursor> {
        const current = await this.databaseId.read();
        // The database has been repaired since the cursor was read.
        if (current?.id !== cursor.database?.id) return { ...NOTHING_PULLED, database: current };
        const database = {
            id: current?.id ?? this.device.newId(),
            saves: (current?.saves ?? 0) + 1,
        };
        const saved = { ...cursor, database };
        await this.databaseId.write(database);
        await this.device.preferences.setItem(keyOf(userId), JSON.stringify(saved));
        return saved;
    }

    forget(userId: string | null): Promise<void> {
        return this.device.preferences.removeItem(keyOf(userId));
    }
}
