import { type PeriodKind, type RecordKind, statisticsPeriod } from '@hachure/core';
import type { ListRequest } from '../services/library/RecordLists';
import type { GuestState } from '../storage/recordOwners';
import type { Summary } from '../storage/summaries';
import { fromServices, listTag, queries, recordTag } from '../store/queries';

const KINDS: RecordKind[] = ['route', 'track', 'waypoint'];

/** Tags the id under every kind, since the kind of a record that has yet to arrive is unknown. */
const tagsOfId = (_data: unknown, _error: unknown, id: string) =>
    KINDS.map((kind) => recordTag({ kind, id }));

// Large results are frozen and not shared, or Immer and structural sharing would each walk them.
export const libraryQueries = queries.injectEndpoints({
    endpoints: (build) => ({
        list: build.query<Summary<ListRequest['kind']>[], ListRequest>({
            queryFn: fromServices(({ recordLists }, request) => recordLists.page(request)),
            providesTags: (_data, _error, { kind }) => [listTag(kind)],
        }),
        waypoints: build.query({
            queryFn: fromServices(async ({ recordLists }, _: void) =>
                Object.freeze(await recordLists.waypoints()),
            ),
            structuralSharing: false,
            providesTags: [listTag('waypoint')],
        }),
        summary: build.query({
            queryFn: fromServices(({ library }, id: string) => library.summary(id)),
            providesTags: tagsOfId,
        }),
        record: build.query({
            queryFn: fromServices(async ({ library }, id: string) =>
                Object.freeze(await library.open(id)),
            ),
            structuralSharing: false,
            providesTags: tagsOfId,
        }),
        conflicts: build.query({
            queryFn: fromServices(({ library }, _: void) => library.conflicts()),
            providesTags: KINDS.map(listTag),
        }),
        conflict: build.query({
            queryFn: fromServices(async ({ library }, id: string) => {
                const opened = await library.open(id);
                if (opened?.summary.sync_state !== 'conflict') return null;
                const theirs = await library.conflictCopy(opened.summary);
                return Object.freeze({ summary: opened.summary, mine: opened.item, theirs });
            }),
            structuralSharing: false,
            providesTags: tagsOfId,
        }),
        guestRecords: build.query({
            queryFn: fromServices(({ guestData }, state: GuestState) => guestData.count(state)),
            providesTags: KINDS.map(listTag),
        }),
        statistics: build.query({
            queryFn: fromServices(
                ({ library, device }, at: { kind: PeriodKind; periodsBack: number }) => {
                    const today = new Date(device.clock.nowMs());
                    return library.statistics(statisticsPeriod(at.kind, at.periodsBack, today));
                },
            ),
            providesTags: [listTag('track')],
        }),
    }),
});

export const {
    useListQuery,
    useWaypointsQuery,
    useSummaryQuery,
    useRecordQuery,
    useConflictsQuery,
    useConflictQuery,
    useGuestRecordsQuery,
    useStatisticsQuery,
} = libraryQueries;
