import { distanceM, type Position } from '../geo/position';
import { ROUTE_MAX_POINTS } from '../limits';
import type { Route, RoutePoint, Track, Waypoint } from '../records';
import { ascentM } from '../tracks/ascent';
import { lineDistanceM } from '../tracks/lines';
import { simplifyTo } from '../tracks/simplify';
import { trackFigures } from '../tracks/tally';
import type { GpxContents, GpxRoute, GpxTrack } from './contents';
import { GpxError } from './GpxError';
import { fitName, numbered, withNames } from './names';
import { mergeRepeat, withoutRoutePoints } from './repeats';

type Unsaved<Saved> = Omit<Saved, 'id' | 'updated_at' | 'deleted' | 'origin'>;

export interface PlannedRoute extends Unsaved<Route> {
    /** How many points the file gave it, where that was more than a route can hold. */
    simplifiedFrom: number | null;
}

/** What to add, and what to tell the user of how that differs from the file. */
export interface ImportPlan {
    routes: PlannedRoute[];
    tracks: Unsaved<Track>[];
    waypoints: Unsaved<Waypoint>[];
    /** Tracks that became routes, because they have no times. */
    untimedTracks: number;
    /** Whether a route was also written as a track or as waypoints, which are left out. */
    hadRepeats: boolean;
    /** Routes and tracks left out because they draw no line. */
    emptyLines: number;
    unreadableValues: number;
}

/** Planners start a segment at each stop. Across a wider gap, a leg would be our invention. */
const JOIN_WITHIN_M = 100;

/** Decides what a file adds. It throws a `GpxError` if that is nothing. */
export function planImport(contents: GpxContents, fileName: string): ImportPlan {
    const routes = contents.routes.filter(({ points }) => isLine(points));
    const tracks = contents.tracks.filter(({ segments }) => segments.some(isLine));
    const recordings: Recording[] = [];
    let untimedTracks = 0;
    let repeatedTracks = 0;
    const emptyLines =
        contents.routes.length + contents.tracks.length - routes.length - tracks.length;

    for (const track of tracks) {
        const recording = asRecording(track);
        if (recording) recordings.push(recording);
        else if (mergeRepeat(routes, track)) repeatedTracks++;
        else {
            for (const route of asRoutes(track)) routes.push(route);
            untimedTracks++;
        }
    }
    const waypoints = withoutRoutePoints(contents.waypoints, routes);
    if (routes.length + recordings.length + waypoints.length === 0)
        throw new GpxError('nothing_to_add');

    const title =
        fitName(contents.name ?? '') || fitName(fileName.replace(/(\.(gpx|xml|txt))+$/i, ''));
    return {
        routes: withNames(routes.map(measured), title || 'Imported route'),
        tracks: withNames(recordings, title || 'Imported track'),
        waypoints: withNames(waypoints, title || 'Imported waypoint'),
        untimedTracks,
        hadRepeats: repeatedTracks > 0 || waypoints.length < contents.waypoints.length,
        emptyLines,
        unreadableValues: contents.unreadableValues,
    };
}

const isLine = (points: Position[]) => points.length > 1;

type Recording = GpxTrack & Omit<Unsaved<Track>, 'name'>;

/** Null where no time passes: planners stamp only the first point, or all of them alike. */
function asRecording({ name, segments }: GpxTrack): Recording | null {
    let startMs = Infinity;
    let endMs = -Infinity;
    for (const { t } of segments.flat()) {
        if (t !== null && t < startMs) startMs = t;
        if (t !== null && t > endMs) endMs = t;
    }
    if (endMs <= startMs) return null;
    return {
        name,
        segments: segments.filter((segment) => segment.length > 0),
        started_at: new Date(startMs).toISOString(),
        ended_at: new Date(endMs).toISOString(),
        ...trackFigures(segments),
    };
}

/** A route has no gaps, so a track with some becomes several. */
function asRoutes({ name, segments }: GpxTrack): GpxRoute[] {
    const lines: RoutePoint[][] = [];
    for (const segment of segments) {
        if (!segment[0]) continue;
        const end = lines.at(-1)?.at(-1);
        if (!end || distanceM(end, segment[0]) > JOIN_WITHIN_M) lines.push([]);
        const line = lines.at(-1)!;
        for (const { lat, lon, ele } of segment) line.push({ lat, lon, ele });
    }
    return lines.filter(isLine).map((points, index, { length }) => ({
        name: name && numbered(name, index, length),
        points,
    }));
}

function measured({ name, points: all }: GpxRoute) {
    const points = simplifyTo(all, ROUTE_MAX_POINTS);
    return {
        name,
        points,
        distance_m: lineDistanceM(points),
        ascent_m: ascentM(points.map(({ ele }) => ele)),
        simplifiedFrom: points.length < all.length ? all.length : null,
    };
}
