// The server versions that the device holds, by which it recovers from a restore of the server.
import type { Sql } from './Database';
import { type RecordTransaction, updateRecords } from './records';

const SYNCED = `user_id = ? AND sync_state = 'synced'`;
const CONFLICT_COPIES = `rivals CROSS JOIN records USING (key) WHERE user_id = ?`;
const COPY_VERSION = `iif(json_valid(json), json ->> 'version', NULL)`;

/** A pending record's base is left out: the server takes an edit of a version that it has lost. */
export async function newestHeldVersion(sql: Sql, userId: string): Promise<string | null> {
    const [row] = await sql.all<{ version: string | null }>(
        `SELECT max(version) AS version FROM (
            SELECT max(server_version) AS version FROM records WHERE ${SYNCED}
            UNION ALL SELECT ${COPY_VERSION} FROM ${CONFLICT_COPIES}
        )`,
        userId,
        userId,
    );
    return row!.version;
}

/** The other side of a conflict is dropped if it is newer: the device that wrote it sends it again. */
export async function markNewerAsPending(sql: RecordTransaction, userId: string, version: string) {
    const pending = { sync_state: 'pending' } as const;
    const newerCopy = `key IN (SELECT key FROM ${CONFLICT_COPIES} AND ${COPY_VERSION} > ?)`;
    await updateRecords(sql, pending, `${SYNCED} AND server_version > ?`, userId, version);
    await updateRecords(sql, pending, newerCopy, userId, version);
    await sql.run(`DELETE FROM rivals WHERE ${newerCopy}`, userId, version);
}
