import type { SyncItem } from '@hachure/core';
import type { Device } from '../../ports/Device';
import type { Sql } from '../../storage/Database';
import { guestRecordingDocument } from '../../storage/recordOwners';
import { type RecordTransaction, writeItem } from '../../storage/records';
import type { SyncMetadata } from '../../storage/summaries';
import { findVisible } from '../../storage/visibleRecords';

type GeneratedField = 'id' | 'updated_at' | 'deleted' | 'origin';
type Unsaved<Item> = Item extends SyncItem
    ? { kind: Item['kind']; record: Omit<Item['record'], GeneratedField> }
    : never;
export type NewItem = Unsaved<SyncItem>;

export interface Edit {
    id: string;
    item: NewItem;
    deleted: boolean;
    /** Null for a guest. */
    userId: string | null;
    /** For a record that is new. By default, its own `newMetadata`. */
    ifNew?: SyncMetadata;
}

/** A new record is the signed-in account's, unless it is a recording that the guest began. */
export async function newMetadata(
    sql: Sql,
    userId: string | null,
    item?: NewItem,
): Promise<SyncMetadata> {
    const guests = item?.kind === 'track' && (await guestRecordingDocument(sql).read());
    return guests && guests.started_at === item.record.started_at
        ? { user_id: null, sync_state: guests.sync_state, server_version: null }
        : { user_id: userId, sync_state: 'pending', server_version: null };
}

/** Saves a change made on this device, with its time and origin, for the next sync to send. */
export async function writeEdit(sql: RecordTransaction, { clock, desktop }: Device, edit: Edit) {
    const { id, item, deleted, userId } = edit;
    const updated_at = new Date(clock.nowMs()).toISOString();
    const saved = await findVisible(sql, userId, id);
    const ownOrigin = desktop ? 'desktop' : 'phone';
    const origin = saved?.kind === 'route' ? saved.origin : ownOrigin;
    const record = {
        ...item.record,
        id,
        updated_at,
        deleted,
        ...(item.kind === 'route' && { origin }),
    };
    const metadata = saved ?? edit.ifNew ?? (await newMetadata(sql, userId, item));
    const sync_state = metadata.sync_state === 'synced' ? 'pending' : metadata.sync_state;
    await writeItem(sql, { kind: item.kind, record } as SyncItem, { ...metadata, sync_state });
}
