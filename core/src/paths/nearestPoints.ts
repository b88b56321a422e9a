import type { Position } from '../geo/position';
import type { TilePoint } from '../geo/tiles';
import type { Travel } from '../records';
import { ACCESS, CELL_UNITS, metresPerPathUnit, type PathCell, toPathUnits } from './PathCell';
import type { PathNetwork } from './PathNetwork';

/** The point of one edge that is nearest to some position. `x` and `y` are in its cell's units. */
export interface EdgePoint extends TilePoint {
    cell: PathCell;
    edge: number;
    /** It lies between this one of the cell's `points` and the next. */
    afterPoint: number;
    /** How far along the edge it is, from 0 to 1. */
    share: number;
    /** How far it is from the position. */
    offM: number;
}

function nearestOn(cell: PathCell, edge: number, x: number, y: number, unitM: number): EdgePoint {
    const { points, firstPoint } = cell;
    const nearest = { cell, edge, afterPoint: 0, share: 0, offM: 0, x: 0, y: 0 };
    let leastSquared = Infinity;
    let length = 0;
    for (let point = firstPoint[edge]!, last = firstPoint[edge + 1]! - 1; point < last; point++) {
        const fromX = points[2 * point]!;
        const fromY = points[2 * point + 1]!;
        const dx = points[2 * point + 2]! - fromX;
        const dy = points[2 * point + 3]! - fromY;
        const stepSquared = dx * dx + dy * dy;
        const step = Math.sqrt(stepSquared);
        const along = ((x - fromX) * dx + (y - fromY) * dy) / (stepSquared || 1);
        const part = along < 0 ? 0 : along > 1 ? 1 : along;
        const offX = fromX + dx * part - x;
        const offY = fromY + dy * part - y;
        const offSquared = offX * offX + offY * offY;
        if (offSquared < leastSquared) {
            leastSquared = offSquared;
            nearest.afterPoint = point;
            nearest.share = length + step * part;
            nearest.x = x + offX;
            nearest.y = y + offY;
        }
        length += step;
    }
    nearest.share /= length || 1;
    nearest.offM = Math.sqrt(leastSquared) * unitM;
    return nearest;
}

/** A point on every edge within reach that is open to a traveller, or is a hazard. Nearest first. */
export async function nearestPoints(
    network: PathNetwork,
    position: Position,
    reachM: number,
    wanted: Travel | 'any' | 'hazard',
): Promise<EdgePoint[]> {
    const at = toPathUnits(position);
    const unitM = metresPerPathUnit(position);
    const reach = reachM / unitM;
    const access =
        wanted === 'walk' || wanted === 'cycle' ? ACCESS[wanted] : ACCESS.walk | ACCESS.cycle;
    const found: EdgePoint[] = [];
    for (const cell of await network.cellsNear(at, reach)) {
        const { boxes } = cell;
        const x = at.x - cell.x * CELL_UNITS;
        const y = at.y - cell.y * CELL_UNITS;
        const left = Math.floor(x - reach);
        const top = Math.floor(y - reach);
        const right = Math.ceil(x + reach);
        const bottom = Math.ceil(y + reach);
        const listed = wanted === 'hazard' && cell.hazardEdges;
        for (let index = 0, count = (listed || cell.kinds).length; index < count; index++) {
            const box = 4 * (listed ? listed[index]! : index);
            if (boxes[box]! > right || boxes[box + 2]! < left) continue;
            if (boxes[box + 1]! > bottom || boxes[box + 3]! < top) continue;
            if (!(cell.access[box >> 2]! & access)) continue;
            const point = nearestOn(cell, box >> 2, x, y, unitM);
            if (point.offM <= reachM) found.push(point);
        }
    }
    return found.sort((a, b) => a.offM - b.offM);
}
