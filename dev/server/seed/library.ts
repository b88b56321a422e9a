import {
    ascentM,
    distanceM,
    lineDistanceM,
    type NamedRecord,
    parseReference,
    positionBetween,
    type Route,
    type RoutePoint,
    type SyncItem,
    type Track,
    trackFigures,
    type TrackPoint,
} from '@hachure/core';
import { hash } from 'node:crypto';
import { type Walk, WALKS } from './walks';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const HISTORY_DAYS = 130;
const SATURDAY = 6;
const FIX_INTERVAL_S = 30;
// Naismith's rule, for somebody who stops to look.
const FLAT_M_PER_S = 1.2;
const CLIMBING_S_PER_M = 2.5;

const WAYPOINTS = {
    'Lake Head car park': 'NY 1826 0747',
    'Sty Head stretcher box': 'NY 2188 0950',
    'Pitch by Angle Tarn': 'NY 2452 0775',
};

/** The id follows from the label, so that seeding again finds its own records. */
function named(name: string, label: string, atMs: number): NamedRecord {
    const id = hash('md5', label).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
    return { id, name, updated_at: new Date(atMs).toISOString(), deleted: false };
}

export function routeAlong(
    points: RoutePoint[],
): Pick<Route, 'points' | 'distance_m' | 'ascent_m'> {
    return {
        points,
        distance_m: lineDistanceM(points),
        ascent_m: ascentM(points.map(({ ele }) => ele)),
    };
}

function fixesAlong({ points }: Walk, startMs: number): TrackPoint[] {
    const fixes: TrackPoint[] = [];
    points.slice(1).forEach((to, leg) => {
        const from = points[leg]!;
        const [lengthM, riseM] = [distanceM(from, to), to.ele! - from.ele!];
        const legS = lengthM / FLAT_M_PER_S + Math.max(0, riseM) * CLIMBING_S_PER_M;
        const steps = Math.ceil(legS / FIX_INTERVAL_S);
        for (let step = 0; step < steps; step++) {
            const { lat, lon } = positionBetween(from, to, step / steps);
            fixes.push({
                // A few metres of wobble, so that it looks like a recorded track.
                lat: lat + Math.sin(fixes.length * 0.9) / 20_000,
                lon: lon + Math.sin(fixes.length * 0.5) / 10_000,
                ele: Math.round(from.ele! + (riseM * step) / steps),
                t: startMs + fixes.length * FIX_INTERVAL_S * 1000,
                acc_m: 4 + (fixes.length % 5),
                speed_ms: lengthM / legS,
            });
        }
    });
    return fixes;
}

function walkOn(day: number): Track {
    const walk = WALKS[(day + Math.floor(day / 7)) % WALKS.length]!;
    const startMs = day * DAY_MS + (8 + (day % 11) / 6) * HOUR_MS;
    const fixes = fixesAlong(walk, Math.round(startMs));
    const record = named(walk.name, `day ${day}`, fixes.at(-1)!.t!);
    return {
        ...record,
        ...trackFigures([fixes]),
        started_at: new Date(fixes[0]!.t!).toISOString(),
        ended_at: record.updated_at,
        segments: [fixes],
    };
}

/** Every Saturday, the odd other day, and the latest day on which a walk could be over by now. */
function walksUpTo(nowMs: number): Track[] {
    const today = Math.floor(nowMs / DAY_MS);
    const latest = Date.parse(walkOn(today).updated_at) <= nowMs ? today : today - 1;
    return Array.from({ length: HISTORY_DAYS }, (_, ago) => latest - ago)
        .filter(
            (day) =>
                day === latest || day % 17 === 0 || new Date(day * DAY_MS).getUTCDay() === SATURDAY,
        )
        .map(walkOn);
}

export function walkerLibrary(nowMs: number): SyncItem[] {
    const routes = WALKS.slice(0, 4).map(({ name, points }, index): Route => ({
        ...named(name, name, nowMs - (3 + index * 9) * DAY_MS),
        ...routeAlong(points),
        origin: index % 2 ? 'phone' : 'desktop',
    }));
    const waypoints = Object.entries(WAYPOINTS).map(([name, reference]) => ({
        ...named(name, name, nowMs - 30 * DAY_MS),
        ...parseReference(reference)!,
    }));
    return [
        ...routes.map((record) => ({ kind: 'route' as const, record })),
        ...walksUpTo(nowMs).map((record) => ({ kind: 'track' as const, record })),
        ...waypoints.map((record) => ({ kind: 'waypoint' as const, record })),
    ];
}
