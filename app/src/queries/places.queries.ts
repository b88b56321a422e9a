import type { Bbox, Position } from '@hachure/core';
import { BASIC_IDS } from '../services/maps/basicLayers';
import { fromServices, queries } from '../store/queries';
import type { State } from '../store/store';

/** Further off than this, a name says nothing of where a point is. */
const NEAREST_NAME_M = 10_000;

/** Changes when towns or landmarks arrive. As an argument, it makes a query run again. */
export function selectNamesRevision({ installs, shop }: State): string {
    return `${installs.tileSources[BASIC_IDS.atlasGround]?.revision} ${shop.catalogue.length}`;
}

export const { useOfflinePlacesQuery, useLandmarksQuery, useSurroundingsQuery } =
    queries.injectEndpoints({
        endpoints: (build) => ({
            offlinePlaces: build.query({
                queryFn: fromServices(
                    (
                        { placeNames },
                        { text, near }: { text: string; near: Position; revision: string },
                    ) => placeNames.search(text, near),
                ),
            }),
            landmarks: build.query({
                queryFn: fromServices(
                    async ({ placeNames }, { bbox }: { bbox: Bbox; revision: string }) =>
                        Object.freeze(await placeNames.landmarksIn(bbox)),
                ),
                structuralSharing: false,
            }),
            surroundings: build.query({
                queryFn: fromServices(async ({ placeNames, terrain }, at: Position) => ({
                    heightM: await terrain.heightAt(at),
                    nearest: await placeNames.nearest(at, NEAREST_NAME_M),
                })),
            }),
        }),
    });
