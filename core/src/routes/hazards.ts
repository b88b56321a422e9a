import { bearingDeg, type Position, RADIANS_PER_DEG } from '../geo/position';
import type { Pause } from '../mapPackage/SheetFiles';
import { type EdgePoint, nearestPoints } from '../paths/nearestPoints';
import { EDGE_HAZARDS, hazardNameOf, isOnIce, toPathUnits } from '../paths/PathCell';
import type { PathNetwork } from '../paths/PathNetwork';
import { type Stretch, stretchesOf } from '../tracks/lines';
import type { GroundHeights } from './GroundHeights';

const STEP_M = 25;
const SAMPLES_MAX = 20_000;
/** A line that was recorded or drawn by hand is on a path if it is this near. */
const ON_PATH_M = 25;
const STEEP_GROUND_DEG = 35;
/** Less than this is a line brushing past the foot of a scramble, or a wobble of the GPS. */
const LEAST_LENGTHS_M = { scramble: 30, glacier: 10, steep: 10 };
/** A line this near a scramble was routed along it, so even a single rock step is marked. */
const ROUTED_M = 1;
/** A line within 45° of a path runs along it. */
const ALONG_COSINE = Math.SQRT1_2;
/** Stretches of one hazard with less than this between them count as one. */
const JOINED_GAP_M = 50;

export interface Ground {
    paths: PathNetwork;
    heights: GroundHeights;
}

export interface Hazard {
    /** `steep` is very steep ground away from any path. */
    kind: 'scramble' | 'glacier' | 'steep';
    name?: string;
}

export interface HazardStretch extends Hazard {
    /** How far along the route it starts. */
    start_m: number;
    length_m: number;
    points: Position[];
}

export interface HazardReport {
    stretches: HazardStretch[];
    /** How much of the route lies where no sheet has paths, so scrambles and ice cannot be seen. */
    unchecked_m: number;
}

const TITLES = { scramble: 'Scramble', glacier: 'Glacier', steep: 'Very steep ground' };

export function hazardTitle({ kind, name }: Hazard): string {
    return name ? `${TITLES[kind]}: ${name}` : TITLES[kind];
}

/** Each hazard once, in the order met, with the length of all its stretches. */
export function hazardTotals(stretches: HazardStretch[]) {
    const totals = new Map<string, { title: string; start_m: number; length_m: number }>();
    for (const stretch of stretches) {
        const title = hazardTitle(stretch);
        const total = totals.get(title) ?? { title, start_m: stretch.start_m, length_m: 0 };
        totals.set(title, { ...total, length_m: total.length_m + stretch.length_m });
    }
    return [...totals.values()];
}

async function openGroundHazard({ paths, heights }: Ground, at: Position): Promise<Hazard | null> {
    const units = toPathUnits(at);
    const [cell] = await paths.cellsNear(units, 0);
    if (cell && isOnIce(cell, units)) return { kind: 'glacier' };
    return ((await heights.slopeDeg(at)) ?? 0) >= STEEP_GROUND_DEG ? { kind: 'steep' } : null;
}

/** False for a step that only cuts across the path. */
function runsAlong({ cell, afterPoint }: EdgePoint, { from, to }: Stretch): boolean {
    const [x0, y0, x1, y1] = cell.points.subarray(2 * afterPoint);
    const turnDeg =
        bearingDeg(cell.toPosition(x0!, y0!), cell.toPosition(x1!, y1!)) - bearingDeg(from, to);
    return Math.abs(Math.cos(turnDeg * RADIANS_PER_DEG)) >= ALONG_COSINE;
}

async function hazardOf(
    ground: Ground,
    at: Stretch,
): Promise<(Hazard & { isRouted?: boolean }) | null> {
    const [risky] = await nearestPoints(ground.paths, at, ON_PATH_M, 'hazard');
    const ifOffPath = await openGroundHazard(ground, at);
    if (!risky && !ifOffPath) return null;
    const near = await nearestPoints(ground.paths, at, ON_PATH_M, 'any');
    // A rough line between a crest and the easy path below it may mean either, so it gets the warning.
    if (!risky || risky.offM > 2 * near[0]!.offM) {
        return near.some((point) => runsAlong(point, at)) ? null : ifOffPath;
    }
    const { cell, edge } = risky;
    const isRouted = risky.offM <= ROUTED_M && at.lengthM > 4 * ROUTED_M && runsAlong(risky, at);
    return { kind: EDGE_HAZARDS[cell.hazards[edge]!]!, name: hazardNameOf(cell, edge), isRouted };
}

/** The dangerous ground that the sheets know of under any line. Finding none does not make it safe. */
export async function hazardsAlong(
    ground: Ground,
    points: Position[],
    pause?: Pause,
): Promise<HazardReport> {
    const found: HazardStretch[] = [];
    const routed = new Set<HazardStretch>();
    const sinceLastHazard: Position[] = [];
    let [count, endM, unchecked_m] = [0, 0, 0];
    for (const stretch of stretchesOf(points, STEP_M, SAMPLES_MAX)) {
        const { from, to, lengthM } = stretch;
        const start_m = endM;
        endM += lengthM;
        if (!ground.paths.covers(stretch)) unchecked_m += lengthM;
        if (++count % 10 === 0) await pause?.();
        const under = await hazardOf(ground, stretch);
        sinceLastHazard.push(to);
        if (!under) continue;
        const { isRouted, ...hazard } = under;
        const onward = sinceLastHazard.splice(0);
        const before = found.at(-1);
        const carriesOn =
            before &&
            hazardTitle(before) === hazardTitle(hazard) &&
            start_m - (before.start_m + before.length_m) < JOINED_GAP_M;
        if (carriesOn) {
            before.length_m = endM - before.start_m;
            before.points.push(...onward);
        } else found.push({ ...hazard, start_m, length_m: lengthM, points: [from, to] });
        if (isRouted) routed.add(found.at(-1)!);
    }
    return {
        stretches: found.filter(
            (each) => routed.has(each) || each.length_m >= LEAST_LENGTHS_M[each.kind],
        ),
        unchecked_m,
    };
}
