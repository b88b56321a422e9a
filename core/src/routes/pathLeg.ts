import { distanceM, type Position } from '../geo/position';
import type { Pause } from '../mapPackage/SheetFiles';
import { findPath, type Leg, type NoPath } from '../paths/findPath';
import type { LegEnd } from '../paths/legEnds';
import type { RoutePoint } from '../records';
import { pointsAlong } from '../tracks/lines';
import { DENSE_HEIGHTS_M } from './GroundHeights';
import type { Ground } from './hazards';

const SAME_POINT_M = 0.5;

export function roundedPosition({ lat, lon }: Position): Position {
    return { lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 };
}

/**
 * A leg along paths, with both its ends. Its points carry their heights, so it keeps its ascent
 * on a device that lacks the sheets. `offPathM` is how much of it is straight, to reach its ends.
 */
export async function pathLeg(
    { paths, heights }: Ground,
    leg: Leg,
    pause?: Pause,
): Promise<{ points: RoutePoint[]; offPathM: number } | NoPath> {
    const path = await findPath(paths, leg, pause);
    if (typeof path === 'string') return path;
    await pause?.();
    const offPath = (end: LegEnd, onPath: Position) =>
        distanceM(end, onPath) > Math.max(end.snapM ?? 0, SAME_POINT_M) ? [end] : [];
    const line = [...offPath(leg.from, path[0]!), ...path, ...offPath(leg.to, path.at(-1)!)];
    const offPathM = distanceM(line[0]!, path[0]!) + distanceM(line.at(-1)!, path.at(-1)!);
    const end = line.pop()!;
    const distinct = line.filter(
        (at, index) => index === 0 || distanceM(at, line[index + 1] ?? end) > SAME_POINT_M,
    );
    const points: RoutePoint[] = [];
    for (const at of pointsAlong([...distinct, end], DENSE_HEIGHTS_M)) {
        const heightM = await heights.at(at);
        const ele = heightM === null ? null : Math.round(heightM * 10) / 10;
        if (points.push({ ...roundedPosition(at), ele }) % 100 === 0) await pause?.();
    }
    return { points, offPathM };
}
