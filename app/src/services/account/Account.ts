import type { SessionGrant } from '@hachure/core';
import { ApiError, isApiError } from '../../ports/Api';
import { selectSignedIn } from '../../reducer/account.reducer';
import { pinChanged, targetChosen } from '../../reducer/map.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { createMutex } from '../../concurrency/mutex';
import {
    findOpenAccounts,
    holdsClosedRecords,
    moveRecords,
    userIdDocument,
} from '../../storage/recordOwners';
import { SyncCursors } from '../../storage/SyncCursors';
import { countUnsynced } from '../../storage/syncTables';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Library } from '../library/Library';
import type { Recorder } from '../walking/Recorder';
import { suggestTrackName } from '../walking/trackName';
import { closeAccount, eraseChoiceDocument } from './closeAccount';
import type { GuestData } from './GuestData';
import type { Session } from './Session';

const ignoreRefusal = (error: unknown) =>
    error instanceof ApiError ? false : Promise.reject(error);

/** Signing in, signing out and deleting the account, and what each does to local records. */
export class Account {
    private readonly mutex = createMutex();
    private isRequestingDeletion = false;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly library: Library,
        private readonly recorder: Recorder,
        private readonly guestData: GuestData,
    ) {
        session.onClosed = (userId) => this.close(userId);
    }

    async signIn(grant: SessionGrant): Promise<void> {
        const { database } = this.context;
        const { id, email } = grant.user;
        if (this.session.userId && this.session.userId !== id) await this.signOut();
        if (!this.session.userId) {
            await this.guestData.claimRecording();
            if (await holdsClosedRecords(database)) this.clearMarkers();
        }
        // The same address with a new id: the old account has gone, and its records are this one's.
        const oldId = await userIdDocument(database, email).read();
        if (oldId && oldId !== id) {
            await this.close(oldId);
            await this.library.change((sql) => moveRecords(sql, oldId, id));
        }
        await userIdDocument(database, email).write(id);
        await this.session.begin(grant);
    }

    async signOut(): Promise<void> {
        const notice = await this.mutex(() => this.endSession());
        if (notice) this.context.store.dispatch(noticeShown(notice));
    }

    async unsyncedCount(): Promise<number> {
        const count = (state: 'pending' | 'conflict') =>
            countUnsynced(this.context.database, this.session.userId, state);
        return (await count('pending')) + (await count('conflict'));
    }

    async requestDeletion({ eraseHere = false } = {}): Promise<void> {
        const { database, device } = this.context;
        const userId = this.session.userId!;
        if ((await device.network.current()) === 'offline') throw new ApiError('unreachable');
        this.isRequestingDeletion = true;
        try {
            await eraseChoiceDocument(database, userId).write(eraseHere);
            await this.session.call('asked', device.api.requestDeletion);
        } catch (error) {
            if (isApiError(error, 'deletion_requested')) return;
            if (!isApiError(error, 'unreachable', 'server_error')) {
                await eraseChoiceDocument(database, userId).write(false);
                throw error;
            }
            if (!(await this.isClosed(userId)))
                throw new UserError(
                    'No answer came',
                    'The request may have arrived. If it did, this device signs out when it next reaches Hachure. It is safe to ask again.',
                );
        } finally {
            this.isRequestingDeletion = false;
        }
        await this.close(userId);
    }

    /** Sends waiting sign-outs, and learns whether any account that this device holds is closed. */
    async refresh(): Promise<void> {
        const { database, store } = this.context;
        this.session.sendSignOuts();
        if (selectSignedIn(store.getState())) await this.checkSession();
        for (const userId of await findOpenAccounts(database)) {
            const hasToken = userId === this.session.userId && selectSignedIn(store.getState());
            if (!hasToken && (await this.isClosed(userId))) await this.close(userId);
        }
    }

    private async checkSession(): Promise<void> {
        const { database, device } = this.context;
        const eraseChoice = eraseChoiceDocument(database, this.session.userId!);
        const wasChosen = await eraseChoice.read();
        const user = await this.session.call('unasked', device.api.account).catch(ignoreRefusal);
        // The account is still open, so the request that the choice was made for never arrived.
        if (user && wasChosen && !this.isRequestingDeletion) await eraseChoice.write(false);
    }

    private isClosed(userId: string): Promise<boolean> {
        return this.context.device.api.accountStatus(userId).then(
            () => false,
            (error) => isApiError(error, 'deletion_requested') || ignoreRefusal(error),
        );
    }

    /** If the app is killed part of the way through, the next `refresh` finishes it. */
    private close(userId: string): Promise<void> {
        const { database, device, store } = this.context;
        return this.mutex(async () => {
            const wasSignedIn = this.session.userId === userId;
            const walk = wasSignedIn ? await this.endSession() : '';
            await new SyncCursors(database, device).forget(userId);
            const { erased } = await this.library.change((sql) =>
                closeAccount(sql, userId, device),
            );
            const here = erased
                ? 'Its records are erased from this device.'
                : 'What is on this device stays here.';
            if (wasSignedIn)
                store.dispatch(
                    noticeShown(`Your account is being deleted. ${here} ${walk}`.trim()),
                );
        });
    }

    /** Saves a walk in progress, which would go to whoever signs in next. Gives what to say of it. */
    private async endSession(): Promise<string> {
        const walk = this.context.store.getState().recording.current;
        const name = walk?.segment ? suggestTrackName(walk.started_at_ms) : null;
        if (walk) await (name ? this.recorder.save(name) : this.recorder.discard());
        await this.session.end();
        this.clearMarkers();
        if (!walk) return '';
        return `The recording was stopped${name ? `, and saved as “${name}”` : ''}.`;
    }

    /** Clears the pin and the target, which may name the last account's waypoints. */
    private clearMarkers(): void {
        this.context.store.dispatch(pinChanged(null));
        this.context.store.dispatch(targetChosen(null));
    }
}
