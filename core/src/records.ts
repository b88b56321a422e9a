import type { Position } from './geo/position';

export interface RoutePoint extends Position {
    /** Metres above sea level. */
    ele: number | null;
}

export interface TrackPoint extends RoutePoint {
    /** Milliseconds since 1970. Null, like the accuracy, where an imported file had none. */
    t: number | null;
    acc_m: number | null;
    speed_ms: number | null;
}

/** What routes, tracks and waypoints share. Times are ISO 8601, in UTC. */
export interface NamedRecord {
    id: string;
    name: string;
    updated_at: string;
    deleted: boolean;
}

export const LEG_MODES = ['walk', 'cycle', 'straight'] as const;
/** Along paths, on foot or by bicycle, or straight from each of the leg's points to the next. */
export type LegMode = (typeof LEG_MODES)[number];
export type Travel = Exclude<LegMode, 'straight'>;

/** A point of a route that was named, or that a leg along paths starts or ends at. */
export interface RouteStop extends Position {
    /** Its place in the route's `points`. The position shows whether that still holds. */
    index: number;
    /** How the route arrives here. */
    leg: LegMode;
    name?: string;
}

export interface Route extends NamedRecord {
    /** The whole line. */
    points: RoutePoint[];
    /** Read them with `stopsOf`, which allows for a line that was changed without them. */
    stops?: RouteStop[];
    distance_m: number;
    ascent_m: number | null;
    /** True where part of the line had no heights, so the real ascent may be more. */
    ascent_partial?: boolean;
    origin: 'phone' | 'desktop';
}

export interface TrackFigures {
    distance_m: number;
    moving_s: number;
    ascent_m: number | null;
    max_speed_ms: number;
}

export interface Track extends NamedRecord, TrackFigures {
    started_at: string;
    ended_at: string | null;
    /** Nothing is summed or drawn between one segment and the next. */
    segments: TrackPoint[][];
}

export interface Waypoint extends NamedRecord, Position {}
