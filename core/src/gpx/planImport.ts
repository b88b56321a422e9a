import type { Position } from '../geo/position';
import type { TrackPoint } from '../records';
import { runSteps, type Steps } from '../steps';
import { type MeasuredTrack, measureTrack } from '../tracks/editTrack';
import { findBadHeights, findSpikes, isNullIsland } from './badValues';
import { cleanRecording, silenceTest, STRAY_FIX_M } from './cleanRecording';
import type { GpxContents, GpxTrack } from './contents';
import { GpxError } from './GpxError';
import { type ImportPlan, type LeftOut, NOTHING_LEFT_OUT } from './ImportPlan';
import { hasMadeUpTimes } from './madeUpTimes';
import { shortName, withNames } from './names';
import { cleanLine, joinTrails, type Line, linesFrom, planRoute } from './planRoutes';
import { mergeCopies, withoutClicks } from './repeats';
import { changePoints, pointsWhere, splitWhere } from './runs';

/** A file's lines, sorted into plans and recordings. */
interface Sorted {
    lines: Line[];
    recordings: (GpxTrack & MeasuredTrack)[];
    untimedTracks: number;
}

const NO_DATE = new Date(0).toISOString();
const withoutHeight = (point: TrackPoint): TrackPoint => ({ ...point, ele: null });
const isLine = (points: Position[]) => points.length > 1;

/** Decides what a file adds. It throws a `GpxError` if that is nothing. */
export function planImport(contents: GpxContents, fileName: string): ImportPlan {
    return runSteps(planImportSteps(contents, fileName));
}

export function* planImportSteps(contents: GpxContents, fileName: string): Steps<ImportPlan> {
    const placed = contents.waypoints.filter((waypoint) => !isNullIsland(waypoint));
    const leftOut = {
        ...NOTHING_LEFT_OUT,
        unreadableValues: contents.unreadableValues,
        strayPoints: (contents.unreadablePoints ?? 0) + contents.waypoints.length - placed.length,
    };
    const { lines, recordings, untimedTracks } = contents.isOwnExport
        ? yield* takeAsWritten(contents)
        : yield* sortLines(contents, leftOut);

    const routes = [];
    for (const line of lines) {
        if (isLine(line.points)) routes.push(yield* planRoute(line, leftOut));
        else leftOut.emptyLines++;
        yield;
    }
    const waypoints = contents.isOwnExport ? placed : yield* withoutClicks(placed, routes);
    leftOut.plannerClicks = placed.length - waypoints.length;
    if (routes.length + recordings.length + waypoints.length === 0)
        throw new GpxError('nothing_to_add');

    const title =
        shortName(contents.name) || shortName(fileName.replace(/(\.(gpx|xml|txt|gz))+$/i, ''));
    return {
        routes: withNames(routes, title || 'Imported route'),
        tracks: withNames(recordings, title || 'Imported track'),
        waypoints: withNames(waypoints, title || 'Imported waypoint'),
        untimedTracks,
        hadRepeats: leftOut.routeCopies + leftOut.plannerClicks > 0,
        ...leftOut,
    };
}

/** Our own exports need no guessing or cleaning, so they come back as they were. */
function* takeAsWritten({ routes, tracks }: GpxContents): Steps<Sorted> {
    const recordings = [];
    for (const track of tracks)
        recordings.push({ ...(yield* measureTrack(track.segments, NO_DATE)), ...track });
    return { lines: routes, recordings, untimedTracks: 0 };
}

function* sortLines(contents: GpxContents, leftOut: LeftOut): Steps<Sorted> {
    const sorted: Sorted = { lines: [], recordings: [], untimedTracks: 0 };
    const routes: Line[] = [];
    for (const route of contents.routes) routes.push(yield* cleanLine(route, leftOut));

    for (const { name, segments: all } of contents.tracks) {
        const segments = all.filter((segment) => segment.length > 0);
        const isTimed = timePasses(segments);
        const recording = isTimed && (yield* asRecording(segments, leftOut));
        if (recording) {
            sorted.recordings.push({ name, ...recording });
            continue;
        }
        const plans = isTimed
            ? [yield* asTimedPlan(name, segments)]
            : yield* linesFrom(name, segments);
        const linesBefore = sorted.lines.length;
        for (const plan of plans) {
            const line = yield* cleanLine(plan, leftOut);
            if (!isLine(line.points)) leftOut.emptyLines++;
            else if (yield* mergeIntoCopy(routes, line)) leftOut.routeCopies++;
            else sorted.lines.push(line);
        }
        if (plans.length === 0) leftOut.emptyLines++;
        if (!isTimed && sorted.lines.length > linesBefore) sorted.untimedTracks++;
    }
    const drawn = routes.filter(({ points }) => isLine(points));
    leftOut.emptyLines += routes.length - drawn.length;
    return { ...sorted, lines: yield* joinTrails([...drawn, ...sorted.lines]) };
}

/** False where a planner stamped only the first point, or all of them alike. */
function timePasses(segments: TrackPoint[][]): boolean {
    let firstMs: number | null = null;
    return segments.some((segment) => segment.some(({ t }) => t !== null && t !== (firstMs ??= t)));
}

/** Null if its times are made up. */
function* asRecording(written: TrackPoint[][], leftOut: LeftOut): Steps<MeasuredTrack | null> {
    const spikes = yield* findSpikes(written, STRAY_FIX_M);
    const steady = yield* changePoints(written, spikes, () => null);
    if (!timePasses(steady) || hasMadeUpTimes(steady)) return null;
    const segments = yield* cleanRecording(steady, leftOut);
    const badHeights = yield* findBadHeights(segments);
    leftOut.strayPoints += spikes.size;
    leftOut.unreadableValues += badHeights.size;
    const clean = yield* changePoints(segments, badHeights, withoutHeight);
    return yield* measureTrack(clean, NO_DATE);
}

/** A plan with made-up times, which the user may still choose to add as a track. */
function* asTimedPlan(name: string | null, segments: TrackPoint[][]): Steps<Line> {
    const steady = yield* changePoints(
        segments,
        yield* findSpikes(segments, STRAY_FIX_M),
        () => null,
    );
    const clean = yield* changePoints(steady, yield* findBadHeights(steady), withoutHeight);
    // Made-up times are full of leaps, so only a silence is a gap.
    const cut = yield* splitWhere(clean, silenceTest(clean));
    const asTrack = { ...(yield* measureTrack(cut, NO_DATE)), max_speed_ms: 0 };
    return { name, points: yield* pointsWhere(segments, () => true), asTrack };
}

/** Merges a line into the route that is a copy of it, and says whether there was one. */
function* mergeIntoCopy(routes: Line[], line: Line): Steps<boolean> {
    for (const [index, route] of routes.entries()) {
        const merged = isLine(route.points) && (yield* mergeCopies(route, line));
        if (!merged) continue;
        routes[index] = merged;
        return true;
    }
    return false;
}
