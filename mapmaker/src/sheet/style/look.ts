import type { Country, Scale } from '@hachure/core';

/** All that decides how a piece of ground is drawn. Which sheet it is on does not. */
export interface Look {
    country: Country;
    scale: Scale;
    zoom: number;
}

export const ZOOMS: Record<Scale, [min: number, max: number]> = { 25000: [10, 15], 50000: [9, 14] };

export const BUILDINGS_ZOOM = 12;

/** Each value holds from its zoom up to the next one's. Below the first, the thing is left out. */
export type ByZoom<Value> = Record<number, Value>;

export function atZoom<Value>(steps: ByZoom<Value>, zoom: number): Value | undefined {
    return zoom < 0 ? undefined : (steps[zoom] ?? atZoom(steps, zoom - 1));
}

/** The zoom that selects minor features. A 1:50,000 shows them one zoom later, to stay uncluttered. */
export function detailZoom({ scale, zoom }: Look): number {
    return scale === 50000 && zoom > 12 ? zoom - 1 : zoom;
}
