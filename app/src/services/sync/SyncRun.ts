import type { SyncOptions } from '../../ports/Api';
import { syncChanged, type SyncCounts } from '../../reducer/sync.reducer';
import { newestHeldVersion } from '../../storage/serverVersions';
import type { SyncCursor, SyncCursors } from '../../storage/SyncCursors';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import type { Library } from '../library/Library';

export interface SyncServices extends Context {
    session: Session;
    library: Library;
    cursors: SyncCursors;
}

export class Cancelled extends Error {}

/** What the push and the pull of one sync share. */
export class SyncRun {
    private readonly id: string;

    constructor(
        readonly services: SyncServices,
        readonly userId: string,
        public cursor: SyncCursor,
        readonly prompted: Prompted,
        private readonly signal: AbortSignal,
    ) {
        this.id = services.device.newId();
    }

    async call<Result>(request: (token: string, options: SyncOptions) => Promise<Result>) {
        const options = {
            run_id: this.id,
            newest_version: await this.newestVersion(),
            signal: this.signal,
        };
        this.stopIfCancelled();
        return this.services.session
            .call(this.prompted, (token) => request(token, options))
            .finally(() => this.stopIfCancelled());
    }

    async saveCursor(changes: Partial<SyncCursor>): Promise<void> {
        this.cursor = await this.services.cursors.save(this.userId, { ...this.cursor, ...changes });
    }

    get counts(): SyncCounts {
        return this.services.store.getState().sync.counts;
    }

    count(what: keyof SyncCounts, more: number): void {
        const counts = { ...this.counts, [what]: this.counts[what] + more };
        if (this.isSameUser) this.services.store.dispatch(syncChanged({ counts }));
    }

    private get isSameUser(): boolean {
        return this.userId === this.services.session.userId;
    }

    /** One account's records must never travel under the token of the next to sign in. */
    private stopIfCancelled(): void {
        if (this.signal.aborted || !this.isSameUser) throw new Cancelled();
    }

    private async newestVersion(): Promise<string | undefined> {
        const { last_pulled_at, unfinished } = this.cursor;
        const held = await newestHeldVersion(this.services.database, this.userId);
        return [held, last_pulled_at, unfinished?.newest_version]
            .flatMap((version) => version ?? [])
            .sort()
            .at(-1);
    }
}
