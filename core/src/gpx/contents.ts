import type { Position } from '../geo/position';
import type { RoutePoint, TrackPoint } from '../records';

export interface GpxRoute {
    name: string | null;
    points: RoutePoint[];
}

export interface GpxTrack {
    name: string | null;
    segments: TrackPoint[][];
}

export interface GpxWaypoint extends Position {
    name: string | null;
}

export interface GpxItems {
    routes: GpxRoute[];
    tracks: GpxTrack[];
    waypoints: GpxWaypoint[];
}

/** What a file holds, with its repeats and its empty parts. */
export interface GpxContents extends GpxItems {
    /** The title that the file gives itself. */
    name: string | null;
    /** Heights, times and speeds that made no sense, and were read as unknown. */
    unreadableValues: number;
}
