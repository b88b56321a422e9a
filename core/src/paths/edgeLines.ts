// Whole and part edges as positions.
import type { Position } from '../geo/position';
import type { EdgePoint } from './nearestPoints';
import type { PathCell } from './PathCell';

const positionOf = ({ cell, x, y }: EdgePoint) => cell.toPosition(x, y);

/** Adds a cell's points to a line, in either direction: those after `from`, as far as `to`. */
function addPoints(line: Position[], cell: PathCell, from: number, to: number): Position[] {
    const { points, toPosition } = cell;
    const step = Math.sign(to - from);
    for (let point = from; point !== to;) {
        point += step;
        line.push(toPosition(points[2 * point]!, points[2 * point + 1]!));
    }
    return line;
}

/** Carries a line on along a link that starts where it ends. */
export function addLink(line: Position[], cell: PathCell, link: number): void {
    const first = cell.firstPoint[link >> 1]!;
    const last = cell.firstPoint[(link >> 1) + 1]! - 1;
    if (link & 1) addPoints(line, cell, last, first);
    else addPoints(line, cell, first, last);
}

/** From a point on an edge back to the node that `link` leaves from. */
export function lineToNode(point: EdgePoint, link: number): Position[] {
    const { cell, edge, afterPoint } = point;
    return link & 1
        ? addPoints([positionOf(point)], cell, afterPoint, cell.firstPoint[edge + 1]! - 1)
        : addPoints([positionOf(point)], cell, afterPoint + 1, cell.firstPoint[edge]!);
}

/** Between two points on the same edge. */
export function lineBetween(from: EdgePoint, to: EdgePoint): Position[] {
    if (from.afterPoint > to.afterPoint) return lineBetween(to, from).reverse();
    return [
        ...addPoints([positionOf(from)], from.cell, from.afterPoint, to.afterPoint),
        positionOf(to),
    ];
}
