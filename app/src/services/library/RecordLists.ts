import { findByIds, findNewest, listRecords } from '../../storage/visibleRecords';
import type { Session } from '../account/Session';
import type { Context } from '../Context';
import { type ListOrder, searchAndSort } from './listOrder';

type LineKind = 'route' | 'track';

export interface ListRequest {
    kind: LineKind;
    search?: string;
    order?: ListOrder;
    count: number;
}

/** The library's records as lists, without their points. */
export class RecordLists {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
    ) {}

    async page({ kind, search = '', order = 'newest', count }: ListRequest) {
        const [{ database }, { userId }] = [this.context, this.session];
        // This one needs only the index, so it opens as quickly however many records there are.
        if (!search && order === 'newest') return findNewest(database, userId, kind, count);
        const ids = searchAndSort(await listRecords(database, userId, kind), search, order);
        return findByIds<LineKind>(database, userId, ids.slice(0, count));
    }

    async idsOldestFirst(kind: LineKind): Promise<string[]> {
        const records = await listRecords(this.context.database, this.session.userId, kind);
        return searchAndSort(records, '', 'oldest');
    }

    async waypoints() {
        const all = await findNewest(this.context.database, this.session.userId, 'waypoint');
        return {
            sound: all.filter(({ damaged, deleted }) => !damaged && !deleted),
            damaged: all.filter(({ damaged }) => damaged),
        };
    }
}
