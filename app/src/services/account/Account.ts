import type { SessionGrant } from '@hachure/core';
import { z } from 'zod';
import { ApiError } from '../../ports/Api';
import { selectSignedIn } from '../../reducer/account.reducer';
import { targetChosen } from '../../reducer/map.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { Document } from '../../storage/Document';
import { moveDraft } from '../../storage/drafts';
import {
    attachGuestRecords,
    type GuestState,
    keepGuestRecordsLocal,
    moveRecordsToGuest,
} from '../../storage/recordOwners';
import { countUnsynced, findUnsynced } from '../../storage/syncTables';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Library } from '../library/Library';
import type { Recorder } from '../walking/Recorder';
import { suggestTrackName } from '../walking/trackName';
import type { Session } from './Session';

/** Signing in, signing out and deleting the account, and what each does to local records. */
export class Account {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly library: Library,
        private readonly recorder: Recorder,
    ) {}

    async signIn(grant: SessionGrant): Promise<void> {
        const before = this.context.store.getState().account.user;
        if (grant.user.deletion_requested_at) {
            await this.moveToGuest(grant.user.id);
            throw new UserError(
                'Account closed',
                'This account is being deleted. Its address can be used again within 30 days.',
            );
        }
        if (before && before.id !== grant.user.id) await this.signOut();
        // The same address with a new id: the old account was purged without this device knowing.
        const knownId = new Document(
            this.context.database,
            `user_id/${grant.user.email}`,
            z.string(),
        );
        const oldId = await knownId.read();
        if (oldId && oldId !== grant.user.id) await this.moveToGuest(oldId);
        await knownId.write(grant.user.id);
        await this.session.begin(grant);
    }

    /** A walk in progress is saved first, or it would go to whoever signs in next. */
    async signOut(): Promise<void> {
        const walk = this.context.store.getState().recording.current;
        if (walk)
            await (walk.segment > 0
                ? this.recorder.save(suggestTrackName(walk.started_at_ms))
                : this.recorder.discard());
        await this.session.end();
        // It may name one of the account's waypoints.
        this.context.store.dispatch(targetChosen(null));
    }

    guestRecords(state: GuestState) {
        return findUnsynced(this.context.database, null, state);
    }

    decideGuestRecords(state: GuestState, attach: boolean): Promise<void> {
        const { userId } = this.session;
        return this.library.change((sql) =>
            attach && userId ? attachGuestRecords(sql, state, userId) : keepGuestRecordsLocal(sql),
        );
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

    /** Checks whether another device has asked for the account's deletion. */
    async refresh(): Promise<void> {
        const { store, device } = this.context;
        if (!selectSignedIn(store.getState())) return;
        const user = await this.session
            .call('unasked', device.api.account)
            .catch((error) => (error instanceof ApiError ? null : Promise.reject(error)));
        if (user?.deletion_requested_at) await this.leaveDeleted(user.id);
    }

    async leaveDeleted(userId: string): Promise<void> {
        await this.moveToGuest(userId);
        if (this.session.userId === userId) await this.session.end();
        this.context.store.dispatch(
            noticeShown('Your account is being deleted. What is on this device stays here.'),
        );
    }

    /** The account's records and draft become the guest's. */
    private moveToGuest(userId: string): Promise<void> {
        return this.library.change(async (sql) => {
            await moveDraft(sql, userId, null);
            await moveRecordsToGuest(sql, userId, this.context.device.newId);
        });
    }
}
