import type { Bbox, Camera } from '@hachure/core';
import { namesBetween } from '../services/maps/bareGround';
import type { Footprint } from '../services/maps/covers';
import { fromServices, queries } from '../store/queries';

export const { useImageUriQuery, useNamesBetweenQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        imageUri: build.query({
            queryFn: fromServices(({ device }, path: string) => device.files.imageUri(path)),
        }),
        namesBetween: build.query({
            queryFn: fromServices(
                ({ device }, scene: { sheets: Footprint[]; view: Camera & { bbox: Bbox } }) =>
                    namesBetween(scene.sheets, scene.view, device.files),
            ),
        }),
    }),
});
