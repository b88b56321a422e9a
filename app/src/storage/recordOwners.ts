// Moves records between the guest and an account.
import { eraseRecord, type RecordTransaction, updateRecords } from './records';
import { selectSummaries } from './summaries';
import { deleteConflictCopy, removeFromOutbox, UNSYNCED } from './syncTables';

/** A guest's record is `pending` until the user is asked to attach it, and `local` if they decline. */
export type GuestState = 'pending' | 'local';

export function attachGuestRecords(sql: RecordTransaction, state: GuestState, user_id: string) {
    return updateRecords(sql, { user_id, sync_state: 'pending' }, UNSYNCED, null, state);
}

export function keepGuestRecordsLocal(sql: RecordTransaction) {
    return updateRecords(sql, { sync_state: 'local' }, UNSYNCED, null, 'pending');
}

/** Each gets a new id, or two devices' copies would clash if both were attached to a new account. */
export async function moveRecordsToGuest(
    sql: RecordTransaction,
    userId: string,
    newId: () => string,
): Promise<void> {
    const guest = { user_id: null, sync_state: 'local', server_version: null } as const;
    for (const summary of await selectSummaries(sql, 'user_id = ?', userId)) {
        await removeFromOutbox(sql, summary);
        await deleteConflictCopy(sql, summary);
        if (summary.deleted) await eraseRecord(sql, summary);
        else
            await updateRecords(
                sql,
                { ...guest, id: newId(), refusal: null },
                'key = ?',
                summary.key,
            );
    }
}
