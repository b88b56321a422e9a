import { isSameLine } from '@hachure/core';
import { onAbort } from '../../ports/Clock';
import { selectUserId } from '../../reducer/account.reducer';
import { draftOpened, selectUnsavedDraft } from '../../reducer/draft.reducer';
import { selectIsGuiding } from '../../reducer/following.reducer';
import { shownChanged } from '../../reducer/map.reducer';
import type { Sql } from '../../storage/Database';
import { draftOf, takeGuestDraft } from '../../storage/drafts';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import type { Follower } from '../following/Follower';
import type { Library } from '../library/Library';
import { routeFromDraft } from './routeFromDraft';
import type { Terrain } from './Terrain';

/** Keeps the route being drawn through a kill, one for each account, and saves it when it is done. */
export class Drafts {
    private stopKeeping?: () => void;

    constructor(
        private readonly context: Context,
        private readonly library: Library,
        private readonly terrain: Terrain,
        private readonly follower: Follower,
    ) {}

    async start(signal: AbortSignal): Promise<void> {
        const { store } = this.context;
        watch(store, selectUserId, () => this.context.reportFailure(this.load()), signal);
        onAbort(signal, () => this.stopKeeping?.());
        await this.load();
    }

    /** The saved route becomes the current one, and a new line is followed if the old one was. */
    async save(name: string): Promise<void> {
        const { store } = this.context;
        const draft = store.getState().draft.current!;
        const { basedOn } = draft;
        const item = routeFromDraft(draft, name, await this.terrain.heightsAlong(draft.points));
        const forget = (sql: Sql) => draftOf(sql, selectUserId(store.getState())).write(null);
        const [id] = basedOn
            ? [await this.library.replace(basedOn, item, forget)]
            : await this.library.add([item], forget);
        store.dispatch(shownChanged({ route: id }));
        store.dispatch(draftOpened(null));
        const isFollowed = basedOn && basedOn.id === store.getState().following.route?.id;
        if (!isFollowed || isSameLine(draft.points, basedOn.points)) return;
        // After arriving, the old line is only taken off the map.
        if (!selectIsGuiding(store.getState())) return this.follower.stop();
        await this.follower.follow({ ...basedOn, ...item.record, id: id! });
    }

    private async load(): Promise<void> {
        const { store, database } = this.context;
        const userId = selectUserId(store.getState());
        const saved = draftOf(database, userId);
        this.stopKeeping?.();
        store.dispatch(draftOpened(null));
        this.stopKeeping = watch(store, selectUnsavedDraft, (unsaved) =>
            this.context.reportFailure(saved.write(unsaved)),
        );
        const draft = await database.transaction(async (sql) => {
            if (userId) await takeGuestDraft(sql, userId);
            return draftOf(sql, userId).read();
        });
        const state = store.getState();
        if (selectUserId(state) === userId && !state.draft.current)
            store.dispatch(draftOpened(draft));
    }
}
