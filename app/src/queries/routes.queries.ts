import type { Sheet } from '@hachure/core';
import { routesServedBy, selectCompleteSheets } from '../services/routes/coverage';
import { fromServices, listTag, queries } from '../store/queries';

export const { useRoutesServedQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        /** `installedIds` is there to run the query again when a sheet is installed or deleted. */
        routesServed: build.query({
            queryFn: fromServices(
                ({ library, store }, { sheet }: { sheet: Sheet; installedIds: string[] }) =>
                    routesServedBy(sheet, selectCompleteSheets(store.getState()), library),
            ),
            providesTags: [listTag('route')],
        }),
    }),
});
