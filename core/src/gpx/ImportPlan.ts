import type { Route, Track, Waypoint } from '../records';

type Unsaved<Saved> = Omit<Saved, 'id' | 'updated_at' | 'deleted' | 'origin'>;

export type PlannedTrack = Unsaved<Track>;

export interface PlannedRoute extends Unsaved<Route> {
    /** How many points the file gave it, where that was more than a route can hold. */
    simplifiedFrom: number | null;
    /** How many pieces it was joined from, if several. */
    pieceCount?: number;
    /** The longest straight leg that was added between two of its pieces. */
    widestJoinM?: number;
    /** What it would be as a track, where it has times that look made up. */
    asTrack?: Omit<PlannedTrack, 'name'>;
}

/** Counts of what an import leaves out of a file. */
export interface LeftOut {
    /** Routes and tracks that draw no line. */
    emptyLines: number;
    /** Heights, times and speeds that cannot be right. Their points are kept. */
    unreadableValues: number;
    /** Points with an impossible position, or far from their neighbours. */
    strayPoints: number;
    repeatedPoints: number;
    /** Routes that are also written, as finely or more so, as a track. */
    routeCopies: number;
    /** Nameless or numbered waypoints that only mark where a planner's user clicked. */
    plannerClicks: number;
    /** Names of route points that are only serial numbers, or that simplifying had no room for. */
    pointNames: number;
}

export const NOTHING_LEFT_OUT: Readonly<LeftOut> = {
    emptyLines: 0,
    unreadableValues: 0,
    strayPoints: 0,
    repeatedPoints: 0,
    routeCopies: 0,
    plannerClicks: 0,
    pointNames: 0,
};

/** What to add, and what to tell the user of how that differs from the file. */
export interface ImportPlan extends LeftOut {
    routes: PlannedRoute[];
    tracks: PlannedTrack[];
    waypoints: Unsaved<Waypoint>[];
    /** Tracks that became routes, because they have no times. */
    untimedTracks: number;
    /** Whether a route was also written as a track or as waypoints, which are left out. */
    hadRepeats: boolean;
}
