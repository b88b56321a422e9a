import { distanceM, type Position } from '../geo/position';
import { countPoints } from '../tracks/editTrack';

type MaybeTimed = Position & { t?: number | null };

/** The step from one point to the next. Its time is NaN if either has none. */
export interface Leg {
    lengthM: number;
    timeS: number;
}

const SAMPLES = 400;

export function legBetween(from: MaybeTimed, to: MaybeTimed): Leg {
    return { lengthM: distanceM(from, to), timeS: ((to.t ?? NaN) - (from.t ?? NaN)) / 1000 };
}

/** A few hundred legs, evenly spread, each with the one after it. They show what is usual in a file. */
export function sampleLegs(lines: MaybeTimed[][]): (Leg & { next?: Leg })[] {
    const stride = Math.ceil(countPoints(lines) / SAMPLES);
    const legs = [];
    for (const line of lines) {
        for (let index = 1; index < line.length; index += stride) {
            const [from, to, after] = [line[index - 1]!, line[index]!, line[index + 1]];
            legs.push({ ...legBetween(from, to), next: after && legBetween(to, after) });
        }
    }
    return legs;
}

/** The value that this share of the positive ones lie below, or 0 if there are none. */
export function quantile(values: number[], share: number): number {
    const sorted = values.filter((value) => value > 0).sort((a, b) => a - b);
    return sorted[Math.floor((sorted.length - 1) * share)] ?? 0;
}
