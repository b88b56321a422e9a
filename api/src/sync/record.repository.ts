import type { RecordKind, ServerCopy, Write } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { DataSource, type FindOptionsWhere } from 'typeorm';
import { ENTITY_OF, type RecordEntity } from './interfaces/record.entity';

export interface Change {
    kind: RecordKind;
    version: Date;
    size_bytes: number;
}

const versionIn = ({ raw }: { raw: { version: Date }[] }) => raw[0]?.version.toISOString();

/** Each write is one statement, so it locks its record and then, by the trigger, its user. */
@Injectable()
export class RecordRepository {
    constructor(private readonly database: DataSource) {}

    /** Gives the new version, or nothing if the record is already there. */
    async add(user_id: string, { kind, record, write_id }: Write): Promise<string | undefined> {
        const insert = this.tableOf(kind).createQueryBuilder().insert();
        insert.values({ ...record, user_id, write_id }).orIgnore();
        return versionIn(await insert.returning('version').updateEntity(false).execute());
    }

    /** Gives the new version, or nothing unless the record is at the write's base version. */
    async replace(user_id: string, write: Write): Promise<string | undefined> {
        const { kind, record, write_id, base_version: version } = write;
        if (!version) return undefined;
        const update = this.tableOf(kind).createQueryBuilder().update();
        update.set({ ...record, write_id }).where({ user_id, id: record.id, version });
        return versionIn(await update.returning('version').execute());
    }

    async read(
        user_id: string,
        kind: RecordKind,
        where: FindOptionsWhere<RecordEntity>,
    ): Promise<ServerCopy[]> {
        const rows = await this.tableOf(kind).findBy({ ...where, user_id });
        return rows.map(
            ({ user_id, version, write_id, ...record }) =>
                ({ kind, record, version, write_id }) as ServerCopy,
        );
    }

    /** Oldest first, and without reading any points. */
    changesAfter(user_id: string, version: string | null, limit: number): Promise<Change[]> {
        const next = 'user_id = $1 AND version > $2 ORDER BY version LIMIT $3';
        return this.database.query(
            `(SELECT 'route' AS kind, version, size_bytes FROM routes WHERE ${next})
             UNION ALL
             (SELECT 'track', version, size_bytes FROM tracks WHERE state = 'saved' AND ${next})
             UNION ALL
             (SELECT 'waypoint', version, 0 FROM waypoints WHERE ${next})
             ORDER BY version LIMIT $3`,
            [user_id, version ?? '-infinity', limit],
        );
    }

    private tableOf(kind: RecordKind) {
        return this.database.getRepository<RecordEntity>(ENTITY_OF[kind]);
    }
}
