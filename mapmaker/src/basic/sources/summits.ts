import { toLonLat, worldM } from '../../geometry/frame';
import { distance } from '../../geometry/plane';
import type { Spot } from '../../sources/features';
import { type Hill, readHills } from '../../sources/hills';

export type Summit = Omit<Hill, 'otherNames'>;

/** The hill list covers everything north of this, and France has no high ground there. */
const HILL_LIST_SOUTH_DEG = 49.8;
/** A summit with nothing higher this near is taken to stand clear by its whole height. */
const FULL_ISOLATION_M = 80_000;

/** OpenStreetMap gives no drop, so it is estimated from the distance to a higher summit. */
function frenchSummits(spots: Spot[]): Summit[] {
    const highestFirst = spots
        .filter(({ kind, heightM }) => kind === 'summit' && heightM)
        .filter(({ at }) => toLonLat(at)[1] < HILL_LIST_SOUTH_DEG)
        .sort((a, b) => b.heightM! - a.heightM!);
    return highestFirst.map(({ name, at, heightM }, index) => {
        let gap = Infinity;
        for (let higher = 0; higher < index; higher++)
            gap = Math.min(gap, distance(at, highestFirst[higher]!.at));
        const share = Math.min(1, (gap * worldM(at)) / FULL_ISOLATION_M);
        return { name: name!, at, heightM: heightM!, dropM: heightM! * share };
    });
}

/** The most imposing first. */
export async function readSummits(hillListPath: string, spots: Spot[]): Promise<Summit[]> {
    return [...(await readHills(hillListPath)), ...frenchSummits(spots)].sort(
        (a, b) => b.dropM * b.heightM - a.dropM * a.heightM,
    );
}
