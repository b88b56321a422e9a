import {
    type Bbox,
    measureTrack,
    type NamedRecord,
    type Period,
    type RecordKind,
    type Route,
    runStepsAsync,
    stopsOf,
    type SyncItem,
    type Track,
    trimSegments,
} from '@hachure/core';
import { routeRenamed } from '../../reducer/draft.reducer';
import type { Sql } from '../../storage/Database';
import {
    eraseRecord,
    itemOf,
    readItem,
    type RecordRef,
    type RecordTransaction,
} from '../../storage/records';
import { isOnServer, type Summary } from '../../storage/summaries';
import {
    findUnsynced,
    isInOutbox,
    readConflictCopy,
    saveConflictCopy,
} from '../../storage/syncTables';
import { findNewest, findRoutesNear, findVisible, trackTotals } from '../../storage/visibleRecords';
import { recordsChanged } from '../../store/queries';
import type { Session } from '../account/Session';
import type { Context } from '../Context';
import { UserError } from '../errors';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { statisticsOf } from './statistics';
import { type Edit, type NewItem, newMetadata, writeEdit } from './writeEdit';

/** More work for the same transaction. */
type TransactionWork = (sql: Sql) => Promise<void>;

export const LIST_PAGE = 30;
export const DAMAGED = 'Damaged on this device';

/** Listing the keys fixes their order, which a trip through the server may change. */
const lineJson = (route: Route) =>
    JSON.stringify([route.points, stopsOf(route)], ['lat', 'lon', 'ele', 'index', 'leg', 'name']);

/** The routes, tracks and waypoints that whoever is using the app may see. */
export class Library {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
    ) {}

    newest<Kind extends RecordKind>(kind: Kind, count?: number) {
        return findNewest(this.context.database, this.session.userId, kind, count);
    }

    conflicts() {
        return findUnsynced(this.context.database, this.session.userId, 'conflict');
    }

    /** The server's side of a conflict. Null if it is damaged. */
    conflictCopy(summary: Summary) {
        return readConflictCopy(this.context.database, summary);
    }

    routesNear(bbox: Bbox) {
        return findRoutesNear(this.context.database, this.session.userId, bbox);
    }

    async statistics(period: Period) {
        const totals = await trackTotals(this.context.database, this.session.userId, period.bars);
        return statisticsOf(period, totals);
    }

    summary(id: string, sql: Sql = this.context.database): Promise<Summary | null> {
        return findVisible(sql, this.session.userId, id);
    }

    /** Null if there is no such record. Its `item` is null if it is damaged. */
    open(id: string): Promise<{ summary: Summary; item: SyncItem | null } | null> {
        return this.context.database.transaction(async (sql) => {
            const summary = await this.summary(id, sql);
            return summary && { summary, item: await readItem(sql, summary) };
        });
    }

    /** Adds them all or none, and gives their ids. */
    add(items: NewItem[], moreWork?: TransactionWork): Promise<string[]> {
        return this.change(async (sql) => {
            const ids = items.map(() => this.context.device.newId());
            // They all have one owner: an interrupted recording is saved as two tracks.
            const ifNew = await newMetadata(sql, this.session.userId, items[0]);
            for (const [index, item] of items.entries()) {
                if (index > 0) await yieldToUi();
                await this.write(sql, ids[index]!, item, { ifNew });
            }
            await moreWork?.(sql);
            return ids;
        });
    }

    /** Saves an edit that began from `basedOn`, never over one that a sync has brought since. */
    replace(basedOn: Route, item: NewItem, moreWork?: TransactionWork): Promise<string> {
        return this.change(async (sql) => {
            let { id } = basedOn;
            const current = await this.summary(id, sql);
            const saved = current && (await readItem(sql, current));
            const redrawn = saved?.kind === 'route' && lineJson(saved.record) !== lineJson(basedOn);
            if (
                saved &&
                current.sync_state === 'synced' &&
                (redrawn || current.name !== basedOn.name)
            ) {
                const version = current.server_version!;
                await saveConflictCopy(sql, current, { ...saved, version, write_id: null });
            } else if (redrawn || !saved) {
                // A conflict holds two sound versions, so any other edit is saved as a new route.
                id = this.context.device.newId();
            }
            await this.write(sql, id, item);
            await moreWork?.(sql);
            return id;
        });
    }

    async rename(id: string, name: string): Promise<void> {
        await this.edit(id, async () => ({ name }));
        this.context.store.dispatch(routeRenamed({ id, name }));
    }

    /** Keeps a track's points from `first` to `last`, counting through all its segments. */
    trim({ id, updated_at }: NamedRecord, first: number, last: number): Promise<void> {
        return this.edit(id, ({ record }) => {
            if (record.updated_at !== updated_at)
                throw new UserError('It was not trimmed', 'A sync has just changed this track.');
            const { segments, started_at } = record as Track;
            const kept = trimSegments(segments, first, last);
            return runStepsAsync(measureTrack(kept, started_at), yieldToUi);
        });
    }

    /** Works on a full disk. */
    remove(id: string): Promise<void> {
        const remove = async (sql: RecordTransaction) => {
            const summary = await this.summary(id, sql);
            if (!summary) return;
            const serverMayHaveIt = isOnServer(summary) || (await isInOutbox(sql, summary));
            if (serverMayHaveIt) await this.write(sql, id, itemOf(summary, []), { deleted: true });
            else await eraseRecord(sql, summary);
        };
        return this.context.reserve.use(() => this.change(remove));
    }

    /** Runs a transaction, and then refreshes the queries of the records that it wrote. */
    async change<Result>(work: (sql: RecordTransaction) => Promise<Result>): Promise<Result> {
        const { database, store } = this.context;
        const changed: RecordRef[] = [];
        await this.session.load();
        const result = await database.transaction((sql) => work({ ...sql, changed }));
        if (changed.length > 0) store.dispatch(recordsChanged(changed));
        return result;
    }

    private edit(id: string, changesTo: (item: SyncItem) => Promise<object>): Promise<void> {
        return this.change(async (sql) => {
            const summary = await this.summary(id, sql);
            if (!summary) return;
            const item = await readItem(sql, summary);
            if (!item) throw new UserError(DAMAGED, `A damaged ${summary.kind} cannot be changed.`);
            const record = { ...item.record, ...(await changesTo(item)) };
            await this.write(sql, id, { kind: item.kind, record } as NewItem, {
                deleted: summary.deleted,
            });
        });
    }

    private write(sql: RecordTransaction, id: string, item: NewItem, more?: Partial<Edit>) {
        const { userId } = this.session;
        return writeEdit(sql, this.context.device, { id, item, userId, deleted: false, ...more });
    }
}
