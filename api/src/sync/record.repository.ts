import type { RecordKind, ServerCopy, SyncItem, Write } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { DataSource, In, LessThanOrEqual, QueryFailedError } from 'typeorm';
import { ENTITY_OF, type RecordEntity } from './interfaces/record.entity';

/** Raised by the `count_stored_bytes` trigger. */
const SQLSTATE_OVER_QUOTA = '53400';

/** A record's latest write, without its contents. Within an account, each has its own version. */
export interface Change {
    kind: RecordKind;
    version: Date;
    size_bytes: number;
    write_id: string | null;
    run_id: string | null;
}

/** An edit by plain SQL clears `write_id`, but leaves behind the `run_id` of the last push. */
const changesOf = (kind: RecordKind) =>
    `SELECT '${kind}' AS kind, version, size_bytes, write_id,
        CASE WHEN write_id IS NOT NULL THEN run_id END AS run_id
    FROM ${kind}s WHERE user_id = $1`;

const versionIn = ({ raw }: { raw: { version: Date }[] }) => raw[0]?.version.toISOString();

export function isOverQuota(error: unknown): boolean {
    return error instanceof QueryFailedError && error.driverError.code === SQLSTATE_OVER_QUOTA;
}

/** Each write is one statement, so it locks its record and then, by the trigger, its user. */
@Injectable()
export class RecordRepository {
    constructor(private readonly database: DataSource) {}

    /** Gives the new version, or nothing if the record is already there. */
    async add(user_id: string, { kind, record, write_id }: Write, run_id: string | null) {
        const insert = this.tableOf(kind).createQueryBuilder().insert();
        insert.values({ ...record, user_id, write_id, run_id }).orIgnore();
        return versionIn(await insert.returning('version').updateEntity(false).execute());
    }

    /** Gives the new version, or nothing if the record has changed since the write's base version. */
    async replace(user_id: string, write: Write, run_id: string | null) {
        const { kind, record, write_id, base_version } = write;
        if (!base_version) return undefined;
        // The row is older than the base only when it has come back from a backup.
        const version = LessThanOrEqual(base_version);
        const update = this.tableOf(kind).createQueryBuilder().update();
        update.set({ ...record, write_id, run_id }).where({ user_id, id: record.id, version });
        return versionIn(await update.returning('version').execute());
    }

    /** Oldest first. A record that has been written again since its change is left out. */
    async read(user_id: string, changes: Change[]): Promise<ServerCopy[]> {
        const versions = In(changes.map(({ version }) => version.toISOString()));
        const copies: ServerCopy[] = [];
        for (const kind of new Set(changes.map((change) => change.kind))) {
            const rows = await this.tableOf(kind).findBy({ user_id, version: versions });
            for (const { user_id, run_id, version, write_id, ...record } of rows)
                copies.push({ kind, record, version, write_id } as ServerCopy);
        }
        return copies.sort((a, b) => (a.version < b.version ? -1 : 1));
    }

    async latestChange(userId: string, { kind, record }: SyncItem): Promise<Change | undefined> {
        return (
            await this.database.query(`${changesOf(kind)} AND id = $2`, [userId, record.id])
        )[0];
    }

    /** Oldest first. */
    changesAfter(userId: string, version: string | null, limit: number): Promise<Change[]> {
        const next = 'version > $2 ORDER BY version LIMIT $3';
        return this.database.query(
            `(${changesOf('route')} AND ${next})
             UNION ALL (${changesOf('track')} AND state = 'saved' AND ${next})
             UNION ALL (${changesOf('waypoint')} AND ${next})
             ORDER BY version LIMIT $3`,
            [userId, version ?? '-infinity', limit],
        );
    }

    async newestVersion(userId: string): Promise<string | undefined> {
        const query = 'SELECT sync_clock AS version FROM users WHERE id = $1';
        return versionIn({ raw: await this.database.query(query, [userId]) });
    }

    /**
     * If this database never issued `version`, it has been restored from a backup made before then.
     * Gives the backup's last version, or nothing if `version` is its own.
     */
    async restorePointBefore(userId: string, version: string): Promise<string | undefined> {
        const raw = await this.database.query(
            `SELECT sync_clock AS version FROM users WHERE id = $1 AND sync_clock < $2
             UNION ALL
             SELECT previous FROM (
                 SELECT * FROM issued_versions WHERE user_id = $1 AND version >= $2
                 ORDER BY version LIMIT 1
             ) following WHERE previous < $2 AND version > $2`,
            [userId, version],
        );
        return versionIn({ raw });
    }

    private tableOf(kind: RecordKind) {
        return this.database.getRepository<RecordEntity>(ENTITY_OF[kind]);
    }
}
