import { distanceM, type Position } from '../geo/position';
import type { RoutePoint } from '../records';
import { isAccurateFix } from '../tracks/fixRules';
import { type Candidate, nextCandidates } from './candidates';
import { remainingM, type RoutePlace } from './routeAhead';
import { nearestOf, RouteLine } from './RouteLine';
import { nextStraying, ON_ROUTE, ON_ROUTE_SHARE, type Straying } from './straying';

export const OFF_ROUTE_M = 50;
const ARRIVAL_M = 25;
/** Candidates are carried forward only after a move this long, so that drift is never evidence. */
const STRIDE_M = 15;
const DROPOUT_MS = 25_000;
/** How fast the walker may have gone between two fixes. */
const UNSEEN_M_PER_S = 2;
/** What counts as having set out: round a loop, and along any other route. */
const SET_OUT_M = { loop: 1000, linear: 60 };

export interface RouteFix extends Position {
    t: number;
    acc_m: number;
}

/** All that is known of a walk along a route. It is plain data, to be stored and resumed from. */
export interface RouteProgress {
    /** Where along the route the walker last was, or null until they first reach it. */
    readonly place: RoutePlace | null;
    /** The route's nearest point to the last fix. */
    readonly nearest: Position & { alongM: number };
    readonly straying: Straying;
    readonly arrived: boolean;
    readonly match: {
        readonly candidates: readonly Candidate[];
        /** Where the walker was when those were carried forward. */
        readonly from: Position;
        readonly lastMs: number;
        readonly joinedAt: Position;
        /** How far from there the walker has been, on the route. */
        readonly farthestM: number;
    } | null;
}

/** Matches a walker's fixes to a route, one at a time. Give it an earlier `progress` to resume. */
export function followRoute(
    points: RoutePoint[],
    options: { offRouteM?: number; progress?: RouteProgress } = {},
) {
    const line = new RouteLine(points);
    let progress: RouteProgress = options.progress ?? {
        place: null,
        nearest: { ...line.positionAt(0), alongM: 0 },
        straying: ON_ROUTE,
        arrived: false,
        match: null,
    };
    return {
        get progress() {
            return progress;
        },
        take(fix: RouteFix): { remainingM: number; offRoute: boolean; arrived: boolean } {
            if (!progress.arrived && Number.isFinite(fix.lat + fix.lon))
                progress = advance(line, progress, fix, options.offRouteM ?? OFF_ROUTE_M);
            const { place, straying, arrived } = progress;
            const leftM = place ? remainingM(line.lengthM, place) : line.lengthM;
            return { remainingM: arrived ? 0 : leftM, offRoute: straying.offRoute, arrived };
        },
    };
}

function advance(line: RouteLine, before: RouteProgress, fix: RouteFix, offRouteM: number) {
    const { passes, earlier, isNewStride } = search(line, before.match, fix, offRouteM);
    const { alongM, offsetM } =
        passes.length > 0 ? nearestOf(passes) : line.nearestPass(fix, before.nearest.alongM);
    const { t, acc_m, lat, lon } = fix;
    const nearest = { ...line.positionAt(alongM), alongM };
    const straying = before.match
        ? nextStraying(before.straying, { t, acc_m, offsetM }, offRouteM)
        : ON_ROUTE;
    const isNear = offsetM <= offRouteM * (before.match ? 1 : ON_ROUTE_SHARE);
    if (!isNear || straying.offRoute || !isAccurateFix(fix))
        return { ...before, nearest, straying };

    const here = { lat, lon };
    const last = before.match ?? {
        candidates: [],
        from: here,
        lastMs: t,
        joinedAt: here,
        farthestM: 0,
    };
    const unseenM = (UNSEEN_M_PER_S * Math.max(0, t - last.lastMs)) / 1000;
    const candidates = nextCandidates(line, earlier, {
        passes,
        accuracyM: acc_m,
        unseenM: before.straying.offRoute ? 0 : unseenM,
        mayBeWrong: !before.straying.offRoute && t - last.lastMs < DROPOUT_MS,
    });
    const match = {
        ...last,
        ...(isNewStride && { candidates, from: here }),
        lastMs: t,
        farthestM: Math.max(last.farthestM, distanceM(last.joinedAt, here)),
    };
    const { cost, ...place } = candidates[0]!;
    const arrived = remainingM(line.lengthM, place) <= ARRIVAL_M && hasSetOut(line, match, place);
    return { place, nearest, straying, arrived, match };
}

/** Within a stride, a fix that is near the leading candidate needs only that stretch searched. */
function search(line: RouteLine, match: RouteProgress['match'], fix: RouteFix, offRouteM: number) {
    const earlier = match?.candidates ?? [];
    const strideM = Math.max(STRIDE_M, 2 * fix.acc_m);
    const isNewStride =
        !match || fix.t - match.lastMs >= DROPOUT_MS || distanceM(match.from, fix) >= strideM;
    if (!isNewStride && earlier[0]) {
        const { alongM } = earlier[0];
        const radiusM = offRouteM * ON_ROUTE_SHARE;
        const passes = line.passesNear(fix, radiusM, alongM - strideM, alongM + strideM);
        if (passes.length > 0) return { passes, earlier: [earlier[0]], isNewStride };
    }
    return { passes: line.passesNear(fix, offRouteM), earlier, isNewStride };
}

/** Being at the finish is not arriving, for someone who joined the route there. */
function hasSetOut(line: RouteLine, match: NonNullable<RouteProgress['match']>, place: RoutePlace) {
    if (match.farthestM >= Math.min(SET_OUT_M.loop, line.reachM / 2)) return true;
    // A short walk back to the start is how people reach it from where they parked.
    if (line.isLoop || place.reversed) return false;
    return distanceM(match.joinedAt, line.positionAt(place.alongM)) >= SET_OUT_M.linear;
}
