import type { Position } from '../geo/position';
import type { Travel } from '../records';
import { type EdgePoint, nearestPoints } from './nearestPoints';
import type { PathNetwork } from './PathNetwork';

/** An end farther than this from every path is out on open ground. */
export const PATH_REACH_M = 250;
const CLEARLY_NEARER_M = 5;
/** An end farther than this from a hazard, and than it snaps, does not ask for it. */
const ON_HAZARD_M = 30;

export interface LegEnd extends Position {
    /** It moves on to a path that is this near. From one farther off, it is reached straight. */
    snapM?: number;
}

export interface PathsMeant {
    points: EdgePoint[];
    hazards: EdgePoint[];
}

/**
 * The paths that an end may mean, nearest first, and the hazard that it asks for by lying on it. A
 * tap at a summit easily lands on the scramble that ends there, so any doubt goes to the easy way.
 */
export async function pathsMeant(
    network: PathNetwork,
    end: LegEnd,
    travel: Travel,
    reachM: number,
): Promise<PathsMeant> {
    const points = await nearestPoints(network, end, Math.max(reachM, end.snapM ?? 0), travel);
    const [nearest] = points;
    if (!nearest && reachM < PATH_REACH_M) return pathsMeant(network, end, travel, PATH_REACH_M);
    const easy = points.filter(({ cell, edge }) => !cell.hazards[edge]);
    const doubtM = Math.max(CLEARLY_NEARER_M, (end.snapM ?? 0) / 3);
    const isAskedFor =
        nearest &&
        nearest.offM <= Math.max(ON_HAZARD_M, end.snapM ?? 0) &&
        (easy[0]?.offM ?? Infinity) - nearest.offM >= doubtM;
    if (isAskedFor) return { points, hazards: [nearest] };
    return { points: easy.length > 0 ? easy : points, hazards: [] };
}
