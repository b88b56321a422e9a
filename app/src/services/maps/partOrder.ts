import { bboxesMeet, type Camera, gapM, type Part, partExtent, viewBbox } from '@hachure/core';
import type { Extent } from '../../reducer/installs.reducer';

/** The deepest two zooms are fifteen sixteenths of a map. */
export const DETAIL_ZOOMS = 2;
/** In points. A larger screen has this much of its middle first. */
const PHONE_SCREEN = { width: 400, height: 850 };
/** Added to a distance, this ranks a part behind all those without it. */
export const RANK_PENALTY_M = 1e8;

/** Hands out the lowest rank first, and ranks what is left again whenever the camera has moved. */
export function* byRank<Item>(
    items: Item[],
    rank: (item: Item, camera: Camera) => number,
    currentCamera: () => Camera,
): Generator<Item> {
    const left = [...items];
    let sortedFor: Camera | undefined;
    while (left.length > 0) {
        const camera = currentCamera();
        if (camera !== sortedFor) {
            const ranks = new Map(left.map((item) => [item, rank(item, camera)]));
            left.sort((a, b) => ranks.get(b)! - ranks.get(a)!);
            sortedFor = camera;
        }
        yield left.pop()!;
    }
}

/** Whether a camera shows these very tiles, rather than the same ground at another zoom. */
export function isOnScreen({ zoom, bbox }: Extent, maxZoom: number, camera: Camera): boolean {
    return (
        Math.abs(zoom - Math.min(camera.zoom, maxZoom)) < 1 &&
        bboxesMeet(bbox, viewBbox(camera, PHONE_SCREEN))
    );
}

/**
 * Orders parts so that a map is usable as it fills: what is on the screen, then the overview, then
 * the nearest detail, and last whatever is not a tile.
 */
export function inUsefulOrder(parts: Part[], maxZoom: number, currentCamera: () => Camera) {
    function rank(part: Part, camera: Camera): number {
        const extent = partExtent(part);
        if (!extent) return Number.MAX_VALUE;
        if (isOnScreen(extent, maxZoom, camera)) return extent.zoom - RANK_PENALTY_M;
        if (extent.zoom <= maxZoom - DETAIL_ZOOMS) return extent.zoom - maxZoom;
        return gapM(extent.bbox, camera.centre) + extent.zoom;
    }
    return byRank(parts, rank, currentCamera);
}
