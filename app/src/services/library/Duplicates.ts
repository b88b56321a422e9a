import {
    type ImportPlan,
    isSameLine,
    isSamePlace,
    lineDistanceM,
    type PlannedRoute,
    type PlannedTrack,
    type Position,
} from '@hachure/core';
import type { Sql } from '../../storage/Database';
import { readLines } from '../../storage/recordLines';
import type { Summary } from '../../storage/summaries';
import { findNewest, findRoutesOfLength, findTracksStarted } from '../../storage/visibleRecords';

type Span = Pick<PlannedTrack, 'started_at' | 'ended_at' | 'distance_m'>;

/** Files round positions, which moves a point or a length by less than this. */
const ROUNDING_M = 2;
/** A recording starts when its button is pressed, and another program's copy at its first fix. */
const FIRST_FIX_MS = 10 * 60_000;

function isSameWalk(a: Span, b: Span): boolean {
    const apartMs = (key: 'started_at' | 'ended_at') =>
        Math.abs(Date.parse(a[key] ?? a.started_at) - Date.parse(b[key] ?? b.started_at));
    const sameLength = Math.abs(a.distance_m - b.distance_m) <= ROUNDING_M + a.distance_m / 1000;
    return (
        Math.max(apartMs('started_at'), apartMs('ended_at')) <= (sameLength ? FIRST_FIX_MS : 1000)
    );
}

/** Whether a saved track begins at one of this track's own fixes, as a trimmed copy of it does. */
function isTrimmedFrom(
    { started_at, sketch }: Summary<'track'>,
    segments: PlannedTrack['segments'],
): boolean {
    const [lon = NaN, lat = NaN] = sketch?.lines[0]?.[0] ?? [];
    const startMs = Date.parse(started_at);
    return segments.some((fixes) =>
        fixes.some((fix) => fix.t === startMs && isSamePlace(fix, { lat, lon })),
    );
}

/** Finds what an import holds that the user already has, or that it has already offered. */
export class Duplicates {
    private readonly offered = new Set<string>();
    private readonly offeredTracks: (Span & { name: string; startMs: number })[] = [];
    private knowsWaypoints = false;

    constructor(
        private readonly sql: Sql,
        private readonly userId: string | null,
    ) {}

    /** The name of the same track, or null. */
    async ofTrack(track: Omit<PlannedTrack, 'name'>, name: string): Promise<string | null> {
        const { started_at, ended_at, distance_m, segments } = track;
        const startMs = Date.parse(started_at);
        const untilMs = Date.parse(ended_at ?? started_at) + FIRST_FIX_MS;
        const near = await findTracksStarted(
            this.sql,
            this.userId,
            startMs - FIRST_FIX_MS,
            untilMs,
        );
        const same =
            near.find((saved) => isSameWalk(saved, track) || isTrimmedFrom(saved, segments)) ??
            this.offeredTracks.find(
                (other) =>
                    Math.abs(other.startMs - startMs) <= FIRST_FIX_MS && isSameWalk(other, track),
            );
        this.offeredTracks.push({ name, startMs, started_at, ended_at, distance_m });
        return same?.name ?? null;
    }

    /** The name of a route with the same line, or null. */
    async ofRoute({ name, points, distance_m, asTrack }: PlannedRoute): Promise<string | null> {
        const [fromM, toM] = [lineDistanceM(points) - ROUNDING_M, distance_m + ROUNDING_M];
        for (const saved of await findRoutesOfLength(this.sql, this.userId, fromM, toM)) {
            const [line = []] = (await readLines(this.sql, saved.key)) ?? [];
            if (isSameLine(line, points)) return saved.name;
        }
        return asTrack ? this.ofTrack(asTrack, name) : this.offer(name, points[0], distance_m);
    }

    async newWaypoints(waypoints: ImportPlan['waypoints']): Promise<ImportPlan['waypoints']> {
        if (waypoints.length > 0 && !this.knowsWaypoints) {
            for (const saved of await findNewest(this.sql, this.userId, 'waypoint'))
                this.offerWaypoint(saved);
            this.knowsWaypoints = true;
        }
        return waypoints.filter((waypoint) => this.offerWaypoint(waypoint) === null);
    }

    /** Rounded as an export rounds it. */
    private offerWaypoint({ name, lat, lon }: Position & { name: string }): string | null {
        return this.offer(name, lat.toFixed(7), lon.toFixed(7));
    }

    /** Notes a record, and gives its name if it has been seen before. */
    private offer(name: string, ...traits: unknown[]): string | null {
        const key = JSON.stringify([name, ...traits]);
        if (this.offered.has(key)) return name;
        this.offered.add(key);
        return null;
    }
}
