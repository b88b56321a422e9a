import { distanceM } from '../geo/position';
import type { RoutePoint, RouteStop } from '../records';
import { eachPoint, type Steps } from '../steps';
import { lineToRoute } from '../tracks/lineToRoute';
import { findBadHeights, findSpikes } from './badValues';
import type { GpxRoute } from './contents';
import type { LeftOut, PlannedRoute } from './ImportPlan';
import { joinPieces } from './joinPieces';
import { groupBy, isSerialName, numbered, shortName } from './names';
import { pointsWhere } from './runs';

/** A route on its way from the file to the plan, with all of the file's points. */
export type Line = GpxRoute & Pick<PlannedRoute, 'asTrack' | 'pieceCount' | 'widestJoinM'>;

/** A plan can have a long leg out to a summit and back, but not one as long as this. */
const STRAY_ROUTE_POINT_M = 20_000;
/** Two lines that share a name and an end are as likely to be alternatives. */
const TRAIL_MIN_PIECES = 3;
const LOOP_M = 100;
const PIECE_NUMBER = /[\s_#(:-]*((part|section|segment|tron[cç]on)\s*)?\d+(\s*(of|\/)\s*\d+)?\)?$/i;
/** People keep a tour's days apart on purpose. */
const STAGE = /(^|[\s_-])(day|stage|jour|[eé]tape)$/i;

/** The routes that some pieces make, numbered if there are several. */
export function* linesFrom(name: string | null, pieces: RoutePoint[][]): Steps<Line[]> {
    const lines: Line[] = [];
    for (const { widestJoinM, ...chain } of yield* joinPieces(pieces)) {
        const points = yield* pointsWhere(chain.pieces, () => true);
        const pieceCount = chain.pieces.length;
        lines.push({ name, points, ...(pieceCount > 1 && { pieceCount, widestJoinM }) });
    }
    const count = lines.filter(({ points }) => points.length > 1).length;
    return name && count > 1
        ? lines.map((line, index) => ({ ...line, name: numbered(name, index, count) }))
        : lines;
}

/** Leaves out each line that has the same two ends as an earlier one. */
function* withoutAlternatives(lines: Line[]): Steps<Line[]> {
    const kept: Line[] = [];
    for (const line of lines) {
        const sharesEnd = (other: Line, end: number) =>
            [0, -1].some(
                (otherEnd) =>
                    distanceM(line.points.at(end)!, other.points.at(otherEnd)!) <= LOOP_M / 2,
            );
        if (!kept.some((other) => sharesEnd(other, 0) && sharesEnd(other, -1))) kept.push(line);
        yield;
    }
    return kept;
}

/** Joins lines called "Dales Way 1", "Dales Way 2" and so on, where they really are one trail. */
export function* joinTrails(lines: Line[]): Steps<Line[]> {
    const isPiece = ({ points, stops, asTrack }: Line) =>
        !stops && !asTrack && distanceM(points[0]!, points.at(-1)!) > LOOP_M;
    const trailName = ({ name }: Line) => shortName(name).replace(PIECE_NUMBER, '');
    const replacements = new Map<Line, Line[]>();
    for (const [name, namesakes] of groupBy(lines.filter(isPiece), trailName)) {
        const pieces = yield* withoutAlternatives(namesakes);
        if (pieces.length < TRAIL_MIN_PIECES || STAGE.test(name)) continue;
        const trails = yield* linesFrom(
            name || null,
            pieces.map(({ points }) => points),
        );
        if (trails.length <= pieces.length / TRAIL_MIN_PIECES)
            pieces.forEach((piece, index) => replacements.set(piece, index === 0 ? trails : []));
    }
    return lines.flatMap((line) => replacements.get(line) ?? [line]);
}

/** The line without stray points, bad heights or serial numbers for names. It counts in `leftOut`. */
export function* cleanLine(line: Line, leftOut: LeftOut): Steps<Line> {
    const strays = yield* findSpikes([line.points], STRAY_ROUTE_POINT_M);
    const badHeights = yield* findBadHeights([line.points]);
    const named = line.stops?.filter(({ name }) => !name || !isSerialName(name)) ?? [];
    const stopAt = new Map(named.map((stop) => [line.points[stop.index], stop]));
    const points: RoutePoint[] = [];
    const stops: RouteStop[] = [];
    yield* eachPoint([line.points], (point) => {
        if (strays.has(point)) return;
        if (stopAt.has(point)) stops.push({ ...stopAt.get(point)!, index: points.length });
        points.push(badHeights.has(point) ? { ...point, ele: null } : point);
    });
    leftOut.strayPoints += strays.size;
    leftOut.unreadableValues += badHeights.size;
    leftOut.pointNames += (line.stops?.length ?? 0) - named.length;
    return { ...line, points, stops: stops.length > 0 ? stops : undefined };
}

const countNames = (stops: RouteStop[] = []) => stops.filter(({ name }) => name).length;

export function* planRoute({ points, stops = [], ...rest }: Line, leftOut: LeftOut) {
    const fitted = stops.map(({ name, ...stop }) =>
        shortName(name) ? { ...stop, name: shortName(name) } : stop,
    );
    const route = yield* lineToRoute([points], fitted);
    leftOut.pointNames += countNames(fitted) - countNames(route.stops);
    const simplifiedFrom = route.points.length < points.length ? points.length : null;
    return { ...route, simplifiedFrom, ...rest };
}
