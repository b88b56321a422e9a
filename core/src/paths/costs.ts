// What the router minimises. A cost is in decimetres of level path, and never less than the length.
// It is a whole number because, with no JIT, every fraction is an object to allocate.
import type { Travel } from '../records';
import type { EdgePoint } from './nearestPoints';
import { ACCESS, EDGE_KINDS, hazardNameOf, isSameCell, type PathCell } from './PathCell';

const KIND_FACTORS: Record<Travel, Record<(typeof EDGE_KINDS)[number], number>> = {
    walk: { path: 1, track: 1, road: 1, main_road: 1.1 },
    cycle: { path: 1.2, track: 1.1, road: 1, main_road: 1.3 },
};
const UNRECORDED_FACTOR = 1.5;
export const HAZARD_FACTOR = 10;

export const COST_PER_M = 10;
/** More than any route can cost. */
export const NO_WAY = 2 ** 29;

/** The cost of a link, or `NO_WAY` where this traveller may not go. */
export type LinkCost = (cell: PathCell, link: number) => number;

/** Hazards are avoided, except for the `wanted` edges and any others of the same name. */
export function linkCosts(travel: Travel, wanted: EdgePoint[] = []): LinkCost {
    const factors = EDGE_KINDS.map((kind) => KIND_FACTORS[travel][kind]);
    const { [travel]: allowed, unrecorded } = ACCESS;
    const notBackwards = travel === 'cycle' ? ACCESS.oneWay : 0;
    const names = wanted.flatMap(({ cell, edge }) => hazardNameOf(cell, edge) ?? []);
    const isWanted = (cell: PathCell, edge: number) =>
        wanted.some((point) => point.edge === edge && isSameCell(point.cell, cell)) ||
        (names.length > 0 && names.includes(hazardNameOf(cell, edge) ?? ''));
    return (cell, link) => {
        const edge = link >> 1;
        const access = cell.access[edge]!;
        if (!(access & allowed) || (access & notBackwards && link & 1)) return NO_WAY;
        let factor = factors[cell.kinds[edge]!]!;
        if (access & unrecorded) factor *= UNRECORDED_FACTOR;
        if (cell.hazards[edge] && !isWanted(cell, edge)) factor *= HAZARD_FACTOR;
        return ((cell.lengthsM[edge]! * factor + cell.climbsM[link]!) * COST_PER_M + 1) | 0;
    };
}
