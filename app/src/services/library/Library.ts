import { type Bbox, type RecordKind, type Route, type SyncItem } from '@hachure/core';
import { libraryChanged } from '../../reducer/library.reducer';
import type { Sql } from '../../storage/Database';
import {
    eraseRecord,
    findSummaries,
    readItem,
    type Summary,
    writeItem,
} from '../../storage/records';
import { isInOutbox, saveConflictCopy, UNSYNCED } from '../../storage/syncTables';
import type { Session } from '../account/Session';
import type { Context } from '../Context';

type Stamps = 'id' | 'updated_at' | 'deleted';
type Unstamped<Item> = Item extends SyncItem
    ? { kind: Item['kind']; record: Omit<Item['record'], Stamps> }
    : never;
export type NewItem = Unstamped<SyncItem>;

export const LIST_PAGE = 30;

/** A guest's records show to everyone. A deletion that is in dispute has to show, to be settled. */
const VISIBLE = `(user_id IS NULL OR user_id = ?) AND (NOT deleted OR sync_state = 'conflict')`;

/** The routes, tracks and waypoints that whoever is using the app may see. */
export class Library {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
    ) {}

    newest<Kind extends RecordKind>(kind: Kind, count = -1) {
        return this.find<Kind>('kind = ? ORDER BY dated_ms DESC LIMIT ?', kind, count);
    }

    conflicts() {
        return findSummaries(this.context.database, UNSYNCED, this.session.userId, 'conflict');
    }

    routesNear([west, south, east, north]: Bbox) {
        const edge = (index: number) => `brief ->> '$.sketch.bbox[${index}]'`;
        const meets = `${edge(0)} <= ? AND ${edge(1)} <= ? AND ${edge(2)} >= ? AND ${edge(3)} >= ?`;
        return this.find<'route'>(
            `kind = 'route' AND ${meets} ORDER BY dated_ms DESC LIMIT 50`,
            east,
            north,
            west,
            south,
        );
    }

    summary(id: string): Promise<Summary | undefined> {
        return this.byId(this.context.database, id);
    }

    open(id: string): Promise<{ summary: Summary; item: SyncItem } | null> {
        return this.context.database.transaction(async (sql) => {
            const summary = await this.byId(sql, id);
            return summary ? { summary, item: await readItem(sql, summary) } : null;
        });
    }

    /** Adds them all or none, along with whatever `alongside` does. Gives their ids. */
    add(items: NewItem[], alongside?: (sql: Sql) => Promise<void>): Promise<string[]> {
        return this.change(async (sql) => {
            const ids = items.map(() => this.context.device.newId());
            for (const [index, item] of items.entries()) await this.write(sql, ids[index]!, item);
            await alongside?.(sql);
            return ids;
        });
    }

    /** Saves an edit that began from `basedOn`, never over one that a sync has brought since. */
    replace(
        basedOn: Route,
        item: NewItem,
        alongside?: (sql: Sql) => Promise<void>,
    ): Promise<string> {
        return this.change(async (sql) => {
            let { id } = basedOn;
            const now = await this.byId(sql, id);
            const saved = now && (await readItem(sql, now));
            const redrawn =
                saved?.kind === 'route' &&
                JSON.stringify(saved.record.points) !== JSON.stringify(basedOn.points);
            if (saved && now.sync_state === 'synced' && (redrawn || now.name !== basedOn.name)) {
                await saveConflictCopy(sql, now, {
                    ...saved,
                    version: now.server_version!,
                    write_id: null,
                });
            } else if (redrawn) {
                // A third version cannot join the dispute, so it becomes a route of its own.
                id = this.context.device.newId();
            }
            await this.write(sql, id, item);
            await alongside?.(sql);
            return id;
        });
    }

    rename(id: string, name: string): Promise<void> {
        return this.change(async (sql) => {
            const summary = await this.byId(sql, id);
            if (!summary) return;
            const { kind, record } = await readItem(sql, summary);
            await this.write(
                sql,
                id,
                { kind, record: { ...record, name } } as NewItem,
                record.deleted,
            );
        });
    }

    remove(id: string): Promise<void> {
        return this.change(async (sql) => {
            const summary = await this.byId(sql, id);
            if (!summary) return;
            const serverMayHaveIt =
                summary.server_version !== null ||
                summary.sync_state === 'conflict' ||
                (await isInOutbox(sql, summary));
            if (!serverMayHaveIt) return eraseRecord(sql, summary);
            const item = await readItem(sql, summary);
            if (item.kind === 'route') item.record.points = [];
            if (item.kind === 'track') item.record.segments = [];
            await this.write(sql, id, item, true);
        });
    }

    /** Runs a transaction, and then has the screens read the library again. */
    async change<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
        await this.session.load();
        const result = await this.context.database.transaction(work);
        this.context.store.dispatch(libraryChanged());
        return result;
    }

    private async write(
        sql: Sql,
        id: string,
        { kind, record }: NewItem,
        deleted = false,
    ): Promise<void> {
        const updated_at = new Date(this.context.device.clock.nowMs()).toISOString();
        const metadata = (await this.byId(sql, id)) ?? {
            user_id: this.session.userId,
            sync_state: 'pending' as const,
            server_version: null,
        };
        const sync_state = metadata.sync_state === 'synced' ? 'pending' : metadata.sync_state;
        await writeItem(sql, { kind, record: { ...record, id, updated_at, deleted } } as SyncItem, {
            ...metadata,
            sync_state,
        });
    }

    private async byId(sql: Sql, id: string): Promise<Summary | undefined> {
        return (await findSummaries(sql, `${VISIBLE} AND id = ?`, this.session.userId, id))[0];
    }

    private find<Kind extends RecordKind>(condition: string, ...values: (string | number)[]) {
        return findSummaries<Kind>(
            this.context.database,
            `${VISIBLE} AND ${condition}`,
            this.session.userId,
            ...values,
        );
    }
}
