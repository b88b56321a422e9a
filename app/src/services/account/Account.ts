import type { SessionGrant } from '@hachure/core';
import { ApiError } from '../../ports/Api';
import { selectSignedIn } from '../../reducer/account.reducer';
import { targetChosen } from '../../reducer/map.reducer';
import { noticed } from '../../reducer/notice.reducer';
import { findSummaries } from '../../storage/records';
import { countUnsynced, dropRival, takeFromOutbox, UNSYNCED } from '../../storage/syncTables';
import type { Context } from '../Context';
import { Refusal } from '../explain';
import type { Library } from '../library/Library';
import type { Session } from './Session';

/** Whose the records on this device are, as people sign in, sign out and leave for good. */
export class Account {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly library: Library,
    ) {}

    async enter(grant: SessionGrant): Promise<void> {
        const before = this.context.store.getState().account.user;
        if (grant.user.deletion_requested_at) {
            await this.release(grant.user.id);
            throw new Refusal(
                'Account closed',
                'This account is being deleted. Its address can be used again within 30 days.',
            );
        }
        // The same address with a new id: the old account was purged before this device heard.
        if (before?.email === grant.user.email && before.id !== grant.user.id)
            await this.release(before.id);
        if (before && before.id !== grant.user.id) await this.signOut();
        await this.session.begin(grant);
    }

    async signOut(): Promise<void> {
        await this.session.end();
        // It may name one of the account's waypoints.
        this.context.store.dispatch(targetChosen(null));
    }

    /** What was saved as a guest, and has yet to be attached to an account or kept off it. */
    guestRecords() {
        return findSummaries(this.context.database, UNSYNCED, null, 'pending');
    }

    async decideGuestRecords(attach: boolean): Promise<void> {
        const standing = attach ? [this.session.userId, 'pending'] : [null, 'local'];
        await this.library.change((sql) =>
            sql.run(
                `UPDATE records SET user_id = ?, sync_state = ? WHERE ${UNSYNCED}`,
                ...standing,
                null,
                'pending',
            ),
        );
    }

    /** Moves one record that was kept off the account on to it. */
    async attach(key: number): Promise<void> {
        const update = `UPDATE records SET user_id = ?, sync_state = 'pending' WHERE key = ? AND user_id IS NULL`;
        await this.library.change((sql) => sql.run(update, this.session.userId, key));
    }

    async unsyncedCount(): Promise<number> {
        const count = (state: 'pending' | 'conflict') =>
            countUnsynced(this.context.database, this.session.userId, state);
        return (await count('pending')) + (await count('conflict'));
    }

    async requestDeletion(): Promise<void> {
        const { id } = await this.session.call('asked', this.context.device.api.requestDeletion);
        await this.leaveDeleted(id);
    }

    /** Hears whether another device has asked for the account's deletion. */
    async refresh(): Promise<void> {
        const { store, device } = this.context;
        if (!selectSignedIn(store.getState())) return;
        const user = await this.session
            .call('unasked', device.api.account)
            .catch((error) => (error instanceof ApiError ? null : Promise.reject(error)));
        if (user?.deletion_requested_at) await this.leaveDeleted(user.id);
    }

    async leaveDeleted(userId: string): Promise<void> {
        await this.release(userId);
        if (this.session.userId === userId) await this.session.end();
        this.context.store.dispatch(
            noticed('Your account is being deleted. What is on this device stays here.'),
        );
    }

    /** The records become the guest's. New ids part them from their twins on other devices. */
    private release(userId: string): Promise<void> {
        return this.library.change(async (sql) => {
            await sql.run('DELETE FROM records WHERE user_id = ? AND deleted', userId);
            await sql.run(
                `UPDATE OR REPLACE documents SET key = 'draft/null' WHERE key = ? AND json != 'null'`,
                `draft/${userId}`,
            );
            for (const summary of await findSummaries(sql, 'user_id = ?', userId)) {
                const id = this.context.device.newId();
                await takeFromOutbox(sql, summary);
                await dropRival(sql, summary);
                await sql.run(
                    `UPDATE records SET id = ?, brief = json_set(brief, '$.id', ?), user_id = NULL,
                    sync_state = 'local', server_version = NULL, refusal = NULL WHERE key = ?`,
                    id,
                    id,
                    summary.key,
                );
            }
        });
    }
}
