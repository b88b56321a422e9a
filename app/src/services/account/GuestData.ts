import {
    attachGuestRecords,
    findAttachable,
    guestRecordingDocument,
    type GuestState,
    keepGuestRecordsLocal,
} from '../../storage/recordOwners';
import { countUnsynced } from '../../storage/syncTables';
import type { Context } from '../Context';
import type { Library } from '../library/Library';
import type { Session } from './Session';

/** What is on the device but on no account, and the user's choice of whether to attach it. */
export class GuestData {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly library: Library,
    ) {}

    /** How many there are of each. */
    async count(state: GuestState) {
        const { database } = this.context;
        const claimed = await guestRecordingDocument(database).read();
        const isRecording =
            claimed?.sync_state === state && claimed.started_at === this.recordingStart;
        const counts = { route: 0, track: 0, waypoint: 0, recording: Number(isRecording) };
        for (const { kind } of await findAttachable(database, state, this.session.userId))
            counts[kind]++;
        return counts;
    }

    /** Whether the signed-in account has records from an earlier one at its address. */
    async hasInherited(): Promise<boolean> {
        return (await countUnsynced(this.context.database, this.session.userId, 'local')) > 0;
    }

    decide(state: GuestState, attach: boolean): Promise<void> {
        const { userId } = this.session;
        return this.library.change(async (sql) => {
            const attaching = attach && userId !== null;
            if (attaching) await attachGuestRecords(sql, state, userId);
            else if (state === 'pending') await keepGuestRecordsLocal(sql);
            const claimed = await guestRecordingDocument(sql).read();
            if (claimed?.sync_state === state)
                await guestRecordingDocument(sql).write(
                    attaching ? null : { ...claimed, sync_state: 'local' },
                );
        });
    }

    /** Call it as a guest signs in. Their recording is then saved as the guest's, unless attached. */
    async claimRecording(): Promise<void> {
        const started_at = this.recordingStart;
        if (started_at)
            await guestRecordingDocument(this.context.database).write({
                started_at,
                sync_state: 'pending',
            });
    }

    private get recordingStart(): string | null {
        const recording = this.context.store.getState().recording.current;
        return recording && new Date(recording.started_at_ms).toISOString();
    }
}
