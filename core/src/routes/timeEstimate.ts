import type { Route, Track, Travel } from '../records';

/** Naismith's rule: 5 km in an hour, and another hour for every 600 m climbed. */
export const NAISMITH_PACE_KMH = 5;
const LEVEL_M_PER_CLIMBED_M = 5000 / 600;
/** A rider covers level ground this many times faster than they walk, and climbs no faster. */
const CYCLING_SPEEDUP = 3;

/** A track outside these paces was a ride, a run or mostly standing about. */
export const WALKING_PACE_KMH = { least: 2, most: 8 };
const PACE_MIN_DISTANCE_M = 2000;
/** Ten minutes' rest for each hour on the move. */
export const RESTS_SHARE = 1 / 6;

interface Effort {
    distance_m: number;
    ascent_m: number | null;
}

/** The distance on the level that takes as long on foot. */
export function levelEquivalentM(
    { distance_m, ascent_m }: Effort,
    travel: Travel = 'walk',
): number {
    const speedup = travel === 'cycle' ? CYCLING_SPEEDUP : 1;
    return distance_m / speedup + (ascent_m ?? 0) * LEVEL_M_PER_CLIMBED_M;
}

/** Time on the move. `paceKmh` is walking speed on the level: a slower walker also climbs slower. */
export function estimateTimeS(effort: Effort, paceKmh: number, travel: Travel = 'walk'): number {
    return (levelEquivalentM(effort, travel) / paceKmh) * 3.6;
}

type Walk = Effort & Pick<Track, 'moving_s' | 'started_at' | 'ended_at'>;

/** Moving time leaves out a steep climb, which is slower than 0.5 m/s, so it is only the least. */
function timeOnTheMoveS({ moving_s, started_at, ended_at }: Walk): number {
    const elapsedS = (Date.parse(ended_at ?? started_at) - Date.parse(started_at)) / 1000;
    return Math.max(moving_s, elapsedS / (1 + RESTS_SHARE));
}

/** The median pace at which the rule, with rests, gives these walks' times. Null if none is a walk. */
export function ownPaceKmh(tracks: Walk[]): number | null {
    const paces = tracks
        .filter(({ distance_m }) => distance_m >= PACE_MIN_DISTANCE_M)
        // A ride with a long stop would otherwise pass for a brisk walk.
        .filter(
            ({ distance_m, moving_s }) => (distance_m / moving_s) * 3.6 <= WALKING_PACE_KMH.most,
        )
        .map((track) => (levelEquivalentM(track) / timeOnTheMoveS(track)) * 3.6)
        .filter((pace) => pace >= WALKING_PACE_KMH.least && pace <= WALKING_PACE_KMH.most)
        .sort((a, b) => a - b);
    const median = paces[(paces.length - 1) >> 1];
    return median === undefined ? null : Number(median.toFixed(1));
}

/** A route is a ride only if all the paths that it follows were chosen for a bicycle. */
export function travelOf({ stops = [] }: Pick<Route, 'stops'>): Travel {
    const modes = new Set(stops.slice(1).map(({ leg }) => leg));
    return modes.has('cycle') && !modes.has('walk') ? 'cycle' : 'walk';
}
