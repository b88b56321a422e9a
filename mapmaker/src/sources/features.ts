import type { Named, SpotKind } from '@hachure/core';
import type { Line, Point } from '../geometry/plane';

export type { FacilityKind, Named, SettlementKind, SpotKind } from '@hachure/core';

export type AreaKind =
    | 'fields'
    | 'town'
    | 'sand'
    | 'marsh'
    | 'scrub'
    | 'wood'
    | 'conifers'
    | 'scree'
    | 'rock'
    | 'glacier'
    | 'lake'
    | 'sea'
    | 'building';

export const PATH_KINDS = ['path', 'bridleway', 'cycleway', 'track'] as const;

export type WayKind =
    | 'ditch'
    | 'stream'
    | 'river'
    | (typeof PATH_KINDS)[number]
    | 'drive'
    | 'street'
    | 'lane'
    | 'tertiary'
    | 'secondary'
    | 'primary'
    | 'motorway'
    | 'railway'
    | 'lift'
    | 'ferry'
    | 'border'
    | 'wall'
    | 'fence'
    | 'hedge'
    /** The ground falls away on the right of the line. */
    | 'cliff';

/** The public rights of way of England and Wales. */
export type RightOfWay = 'footpath' | 'bridleway' | 'restrictedByway' | 'byway';

export type Hazard = 'scramble' | 'glacier';

export interface Area {
    kind: AreaKind;
    rings: Line[];
}

/** A property that is left out is not known: most sources have few of them. */
export interface Way extends Named {
    kind: WayKind;
    line: Line;
    /** A road's number. */
    ref?: string;
    structure?: 'bridge' | 'tunnel';
    rightOfWay?: RightOfWay;
    /** On foot. A right of way has neither. */
    access?: 'permissive' | 'private';
    bicycle?: boolean;
    /** The only way along its line that a rider may go. */
    oneWay?: 'forwards' | 'backwards';
    steps?: boolean;
    /** A footway that only runs beside a road, or crosses one. */
    pavement?: boolean;
    /** The Swiss Alpine Club's hiking grade, from 1 to 6. */
    sacScale?: number;
    hazard?: Hazard;
    /** The long-distance route that follows it: "Pennine Way", "GR 5". */
    trail?: string;
}

export interface Spot extends Named {
    kind: SpotKind;
    at: Point;
    heightM?: number;
}

/** What stands on a piece of ground, in world units. */
export interface Features {
    areas: Area[];
    ways: Way[];
    spots: Spot[];
}

export function isPath({ kind }: Pick<Way, 'kind'>): boolean {
    return PATH_KINDS.some((path) => path === kind);
}
