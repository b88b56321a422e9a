import { type Camera, metresPerPoint, PATH_REACH_M } from '@hachure/core';

const FINGER_PT = 22;

/** How far from a path a tap can land and still have meant it. */
export function snapDistanceM(camera: Camera): number {
    return Math.min(FINGER_PT * metresPerPoint(camera), PATH_REACH_M);
}
