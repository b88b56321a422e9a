import { z } from 'zod';
import type { Device } from '../../ports/Device';
import type { Sql } from '../../storage/Database';
import { Document } from '../../storage/Document';
import { draftOf } from '../../storage/drafts';
import { eraseAccount, markRecordsClosed } from '../../storage/recordOwners';
import { type RecordTransaction, writeItem } from '../../storage/records';
import { draftAsRecord } from '../routes/routeFromDraft';

/** Written before a deletion is requested, since the reply may be lost. */
export const eraseChoiceDocument = (sql: Sql, userId: string) =>
    new Document(sql, `erase_when_closed/${userId}`, z.boolean());

/** Keeps a closed account's records off every other account, or erases them if the user chose to. */
export async function closeAccount(sql: RecordTransaction, userId: string, device: Device) {
    // Saved as a route, since the guest may have a draft, and a guest's goes to whoever signs in.
    const draft = await draftOf(sql, userId).read();
    const metadata = { user_id: userId, sync_state: 'local', server_version: null } as const;
    if (draft) await writeItem(sql, draftAsRecord(draft, device), metadata);
    await draftOf(sql, userId).write(null);

    const erased = await eraseChoiceDocument(sql, userId).read();
    await (erased ? eraseAccount : markRecordsClosed)(sql, userId);
    return { erased };
}
