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

export interface Route extends NamedRecord {
    points: RoutePoint[];
    distance_m: number;
    ascent_m: number | null;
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
