import { distanceM } from '../geo/position';
import type { RoutePoint } from '../records';
import { eachPoint, runSteps, type Steps } from '../steps';

export interface ProfilePoint {
    distance_m: number;
    ele: number;
}

type Segments = readonly (readonly RoutePoint[])[];

/**
 * Heights at evenly spaced distances, from the first known height to the last. A gap between
 * segments has no length. Empty unless heights are known at two different distances.
 */
export function heightProfile(segments: Segments, samples: number): ProfilePoint[] {
    return runSteps(heightProfileSteps(segments, samples));
}

export function* heightProfileSteps(segments: Segments, samples: number): Steps<ProfilePoint[]> {
    const known = yield* knownHeights(segments);
    const startM = known[0]?.distance_m ?? 0;
    const lengthM = (known[known.length - 1]?.distance_m ?? 0) - startM;
    if (lengthM === 0) return [];

    let next = 1;
    return Array.from({ length: samples }, (_, sample) => {
        const distance_m = startM + lengthM * (sample / Math.max(1, samples - 1));
        while (next < known.length - 1 && known[next]!.distance_m < distance_m) next++;
        const from = known[next - 1]!;
        const to = known[next]!;
        const legM = to.distance_m - from.distance_m;
        const share = legM > 0 ? (distance_m - from.distance_m) / legM : 0;
        return { distance_m, ele: from.ele + (to.ele - from.ele) * share };
    });
}

function* knownHeights(segments: Segments): Steps<ProfilePoint[]> {
    const known: ProfilePoint[] = [];
    let distance_m = 0;
    yield* eachPoint(segments, (point, previous) => {
        if (previous) distance_m += distanceM(previous, point);
        if (point.ele !== null) known.push({ distance_m, ele: point.ele });
    });
    return known;
}
