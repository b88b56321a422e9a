import type { Bbox } from '@hachure/core';
import { fromServices, listTag, queries } from '../store/queries';

export const { useRoutesNearQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        routesNear: build.query({
            queryFn: fromServices(({ library }, bbox: Bbox) => library.routesNear(bbox)),
            providesTags: [listTag('route')],
        }),
    }),
});
