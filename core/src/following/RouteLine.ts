import { distanceM, METRES_PER_DEG, type Position, RADIANS_PER_DEG } from '../geo/position';
import { lineDistanceM } from '../tracks/lines';

/** A route whose ends are this close is a loop. */
export const LOOP_ENDS_M = 200;
const STEP_M = 10;
const STEPS_MAX = 100_000;
/** Flat-earth distances overstate long ones a little, so a skip stops short by this share. */
const SKIP_SHARE = 0.8;

/** A place where the route comes nearest to a position, before it moves away again. */
export interface Pass {
    alongM: number;
    offsetM: number;
}

/**
 * A route, sampled at even steps. A sample that is far from a position then rules out a known number
 * of those after it, so a search needs no index, and its cost does not depend on the route's points.
 */
export class RouteLine {
    readonly lengthM: number;
    /** How far the route gets from its start. */
    readonly reachM: number;
    readonly isLoop: boolean;
    private readonly stepM: number;
    private readonly lats: Float64Array;
    private readonly lons: Float64Array;

    constructor(points: readonly Position[]) {
        const [start] = points;
        if (!start) throw new RangeError('A route needs at least one point to be followed.');
        this.lengthM = lineDistanceM(points);
        this.reachM = points.reduce((most, point) => Math.max(most, distanceM(start, point)), 0);
        this.isLoop = distanceM(start, points.at(-1)!) <= LOOP_ENDS_M;
        const steps = Math.min(STEPS_MAX, Math.ceil(this.lengthM / STEP_M) || 1);
        this.stepM = this.lengthM / steps;
        this.lats = new Float64Array(steps + 1).fill(points.at(-1)!.lat);
        this.lons = new Float64Array(steps + 1).fill(points.at(-1)!.lon);

        for (let index = 1, sample = 0, legStartM = 0; index < points.length; index++) {
            const [from, to] = [points[index - 1]!, points[index]!];
            const legM = distanceM(from, to);
            for (; sample < steps && sample * this.stepM < legStartM + legM; sample++) {
                const share = (sample * this.stepM - legStartM) / legM;
                this.lats[sample] = from.lat + (to.lat - from.lat) * share;
                this.lons[sample] = from.lon + (to.lon - from.lon) * share;
            }
            legStartM += legM;
        }
    }

    positionAt(alongM: number): Position {
        const { lats, lons } = this;
        const steps = alongM / (this.stepM || 1);
        const index = Math.min(lats.length - 2, Math.floor(steps));
        return {
            lat: lats[index]! + (lats[index + 1]! - lats[index]!) * (steps - index),
            lon: lons[index]! + (lons[index + 1]! - lons[index]!) * (steps - index),
        };
    }

    /** Every pass within the radius, in the route's order, on all of it or on one stretch. */
    passesNear({ lat, lon }: Position, radiusM: number, fromM = 0, toM = Infinity): Pass[] {
        const { lats, lons } = this;
        const stepM = this.stepM || 1;
        const end = Math.min(lats.length - 1, toM / stepM);
        const metresPerDegEast = METRES_PER_DEG * Math.cos(lat * RADIANS_PER_DEG);
        const passes: Pass[] = [];
        let closing: Pass | null = null;
        let lastM = Infinity;
        for (let index = Math.max(0, Math.floor(fromM / stepM)); index < end;) {
            const x = (lon - lons[index]!) * metresPerDegEast;
            const y = (lat - lats[index]!) * METRES_PER_DEG;
            const legX = (lons[index + 1]! - lons[index]!) * metresPerDegEast;
            const legY = (lats[index + 1]! - lats[index]!) * METRES_PER_DEG;
            const along = (x * legX + y * legY) / (legX * legX + legY * legY || 1);
            const share = along < 0 ? 0 : along > 1 ? 1 : along;
            const offsetM = Math.sqrt((x - legX * share) ** 2 + (y - legY * share) ** 2);

            if (offsetM > lastM && closing) passes.push(closing);
            const isClosing = offsetM <= lastM && offsetM <= radiusM;
            closing = isClosing ? { alongM: (index + share) * stepM, offsetM } : null;
            lastM = offsetM;
            index += Math.max(1, Math.floor((offsetM * SKIP_SHARE - radiusM) / stepM));
        }
        return closing ? [...passes, closing] : passes;
    }

    /** The nearest pass of all. A good guess at where it is makes the search quick. */
    nearestPass(to: Position, guessM: number): Pass {
        for (let radiusM = distanceM(to, this.positionAt(guessM)) + 1; ; radiusM *= 1.1) {
            const passes = this.passesNear(to, radiusM);
            if (passes.length > 0) return nearestOf(passes);
        }
    }
}

export function nearestOf(passes: Pass[]): Pass {
    return passes.reduce((best, pass) => (pass.offsetM < best.offsetM ? pass : best));
}
