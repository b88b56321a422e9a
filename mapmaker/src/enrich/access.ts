// Which ways the router may use, and for whom.
import { ACCESS, type PathEdge } from '@hachure/core';
import type { Way, WayKind } from '../sources/features';

const EDGE_KINDS: Partial<Record<WayKind, PathEdge['kind']>> = {
    path: 'path',
    bridleway: 'path',
    cycleway: 'road',
    track: 'track',
    drive: 'track',
    street: 'road',
    lane: 'road',
    tertiary: 'road',
    secondary: 'road',
    primary: 'main_road',
};

/** Undefined for what nobody walks: rivers, walls, railways, motorways and main roads' tunnels. */
export function edgeKindOf({ kind, structure }: Way): PathEdge['kind'] | undefined {
    return kind === 'primary' && structure === 'tunnel' ? undefined : EDGE_KINDS[kind];
}

/** A plain path counts as a footpath unless the data says that cycles may use it. */
function mayCycle({ kind, bicycle, steps, rightOfWay, access, hazard }: Way): boolean {
    if (steps || hazard) return false;
    if (bicycle !== undefined) return bicycle;
    return rightOfWay ? rightOfWay !== 'footpath' : kind !== 'path' && access !== 'private';
}

/** A way's `ACCESS` bits: 0 if it is closed to all. */
export function accessOf(way: Way, hasRightsOfWay: boolean): number {
    const bits = (way.access === 'private' ? 0 : ACCESS.walk) | (mayCycle(way) ? ACCESS.cycle : 0);
    // Where rights of way are mapped, a farm track that is not one is usually private.
    const isDoubtful =
        hasRightsOfWay &&
        edgeKindOf(way) === 'track' &&
        !(way.rightOfWay ?? way.access ?? way.trail);
    const oneWay = way.oneWay && bits & ACCESS.cycle ? ACCESS.oneWay : 0;
    return bits && bits | oneWay | (isDoubtful ? ACCESS.unrecorded : 0);
}
