import { fromServices, queries } from '../store/queries';

export const { useImageUriQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        imageUri: build.query({
            queryFn: fromServices(({ device }, path: string) => device.files.imageUri(path)),
        }),
    }),
});
