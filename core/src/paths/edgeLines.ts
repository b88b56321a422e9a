// Whole and part edges as positions.
import type { Position } from '../geo/position';
import type { EdgePoint } from './nearestPoints';
import { type PathCell, positionIn } from './PathCell';

const positionOf = ({ cell, x, y }: EdgePoint) => positionIn(cell, x, y);

/** A cell's points from `first` up to, and without, `end`. */
function pointsOf(cell: PathCell, first: number, end: number): Position[] {
    const line: Position[] = [];
    for (let point = first; point < end; point++) {
        line.push(positionIn(cell, cell.points[2 * point]!, cell.points[2 * point + 1]!));
    }
    return line;
}

/** Without its first point, at which the link before it ended. */
export function lineOfLink(cell: PathCell, link: number): Position[] {
    const first = cell.firstPoint[link >> 1]!;
    const end = cell.firstPoint[(link >> 1) + 1]!;
    return link & 1 ? pointsOf(cell, first, end - 1).reverse() : pointsOf(cell, first + 1, end);
}

/** From a point on an edge back to the node that `link` leaves from. */
export function lineToNode(point: EdgePoint, link: number): Position[] {
    const { cell, edge, afterPoint } = point;
    return [positionOf(point)].concat(
        link & 1
            ? pointsOf(cell, afterPoint + 1, cell.firstPoint[edge + 1]!)
            : pointsOf(cell, cell.firstPoint[edge]!, afterPoint + 1).reverse(),
    );
}

/** Between two points on the same edge. */
export function lineBetween(from: EdgePoint, to: EdgePoint): Position[] {
    if (from.share > to.share) return lineBetween(to, from).reverse();
    const between = pointsOf(from.cell, from.afterPoint + 1, to.afterPoint + 1);
    return [positionOf(from), ...between, positionOf(to)];
}
