import type { Line, Point } from '../geometry/plane';

export type AreaKind =
    'fields' | 'town' | 'sand' | 'marsh' | 'wood' | 'glacier' | 'lake' | 'sea' | 'building';

export type WayKind =
    | 'ditch'
    | 'stream'
    | 'river'
    | 'path'
    | 'bridleway'
    | 'cycleway'
    | 'track'
    | 'drive'
    | 'street'
    | 'lane'
    | 'tertiary'
    | 'secondary'
    | 'primary'
    | 'motorway'
    | 'railway'
    | 'tunnel'
    | 'lift'
    | 'ferry'
    | 'border';

export type SettlementKind = 'city' | 'town' | 'village' | 'suburb' | 'hamlet' | 'farm';

export type FacilityKind =
    | 'station'
    | 'hut'
    | 'hostel'
    | 'campsite'
    | 'parking'
    | 'liftStation'
    | 'pub'
    | 'shelter'
    | 'viewpoint'
    | 'church';

export type SpotKind =
    SettlementKind | FacilityKind | 'summit' | 'locality' | 'lake' | 'glacier' | 'wood';

export interface Area {
    kind: AreaKind;
    rings: Line[];
}

export interface Way {
    kind: WayKind;
    line: Line;
    name?: string;
    /** A road's number. */
    ref?: string;
}

export interface Spot {
    kind: SpotKind;
    at: Point;
    name?: string;
    heightM?: number;
}

/** What stands on a piece of ground, in world units. */
export interface Features {
    areas: Area[];
    ways: Way[];
    spots: Spot[];
}
