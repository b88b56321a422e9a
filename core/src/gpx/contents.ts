import type { Position } from '../geo/position';
import type { Route, RoutePoint, RouteStop, Track, TrackPoint } from '../records';

/** The optional figures are those that its points do not give. Only our own exports hold them. */
export interface GpxRoute extends Partial<
    Pick<Route, 'distance_m' | 'ascent_m' | 'ascent_partial'>
> {
    name: string | null;
    points: RoutePoint[];
    stops?: RouteStop[];
}

export interface GpxTrack extends Partial<Pick<Track, 'started_at' | 'ended_at' | 'max_speed_ms'>> {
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
    /** Points that were left out for a missing or impossible latitude or longitude. */
    unreadablePoints?: number;
    /** It has descriptions or comments, which are not read. */
    hasNotes?: true;
    /** It has heart rate, cadence, power or temperature, which are not read. */
    hasSensorData?: true;
    /** Its waypoints have heights or times, which are not kept. */
    hasWaypointReadings?: true;
    isOwnExport?: true;
}

/** The `creator` of our own exports. */
export const GPX_CREATOR = 'Hachure';
