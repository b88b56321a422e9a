import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { BuiltServices } from '../services/createServices';
import type { RecordRef } from '../storage/records';

/**
 * What screens read from SQLite and files. Each feature injects its own endpoints, in `queries/`.
 * An error is the message to show.
 */
export const queries = createApi({
    reducerPath: 'queries',
    baseQuery: fakeBaseQuery<string>(),
    tagTypes: ['route', 'track', 'waypoint'],
    // Reading the device again is cheap, and a cached track can be megabytes.
    keepUnusedDataFor: 0,
    endpoints: () => ({}),
});

/** An endpoint's `queryFn`. The store hands it the services as the thunk's extra argument. */
export function fromServices<Arg, Data>(
    read: (services: BuiltServices, arg: Arg) => Promise<Data>,
) {
    return async (
        arg: Arg,
        { extra }: { extra: unknown },
    ): Promise<{ data: Data } | { error: string }> => {
        const services = (extra as () => BuiltServices)();
        try {
            return { data: await read(services, arg) };
        } catch (error) {
            return { error: services.errorMessage(error) };
        }
    };
}

/** The tag of one record. */
export const recordTag = ({ kind, id }: RecordRef) => ({ type: kind, id });

/** The tag of a query that any record of this kind can change. */
export const listTag = (kind: RecordRef['kind']) => recordTag({ kind, id: 'LIST' });

export function recordsChanged(records: RecordRef[]) {
    const kinds = [...new Set(records.map(({ kind }) => kind))];
    return queries.util.invalidateTags([...kinds.map(listTag), ...records.map(recordTag)]);
}
