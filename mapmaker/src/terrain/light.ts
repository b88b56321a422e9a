import type { Point } from '../geometry/plane';

// Mostly from the north-west, by custom. The side lights model the ridges that run towards it.
const LIGHT_SOURCES = [
    { bearingDeg: 315, share: 0.6 },
    { bearingDeg: 265, share: 0.2 },
    { bearingDeg: 5, share: 0.2 },
].map(({ bearingDeg, share }) => ({
    east: Math.sin((bearingDeg * Math.PI) / 180),
    south: -Math.cos((bearingDeg * Math.PI) / 180),
    share,
}));

/** How much brighter than level ground a slope is, under lights 45° up: from -1 to about 0.4. */
export function lightOn(gradient: Point, exaggeration: number): number {
    const east = gradient[0] * exaggeration;
    const south = gradient[1] * exaggeration;
    let light = 0;
    for (const source of LIGHT_SOURCES) {
        light += source.share * Math.max(0, 1 - east * source.east - south * source.south);
    }
    return light / Math.sqrt(1 + east * east + south * south) - 1;
}
