import FlatQueue from 'flatqueue';
import type { TilePoint } from '../geo/tiles';
import { type LinkCost, NO_WAY } from './costs';
import { CELL_UNITS, JOIN_UNITS, type PathCell } from './PathCell';
import { cellKey } from './PathNetwork';

/** A node's id in a search is its cell's number, and then its own in this many bits. */
const NODE_BITS = 18;
const NODE_MASK = (1 << NODE_BITS) - 1;
/** How a node was reached, where that was not by a link. */
const AT_START = -1;
const ACROSS_BORDER = -2;

const side = (units: number) => (units === 0 ? -1 : units === CELL_UNITS ? 1 : 0);

/** What a search knows of one cell's nodes. */
interface Visited {
    cell: PathCell;
    firstId: number;
    /** The goal, in this cell's units. */
    goalX: number;
    goalY: number;
    costs: Int32Array;
    settled: Uint8Array;
    previousIds: Int32Array;
    arrivalLinks: Int32Array;
    /** For the few nodes from which the goal is reached along one edge: the cost of that. */
    finishCosts: Map<number, number> | null;
}

export interface Step {
    cell: PathCell;
    node: number;
    /** The link that led here. Negative at the start, and after crossing a border. */
    link: number;
}

/** A* over cells that are loaded as it reaches them. It runs a slice at a time. */
export class Search {
    /** A cell that it needs, through `addCell`, before it can go on. */
    wantedCell: TilePoint | null = null;
    private finishId: number | null = null;
    private readonly queue = new FlatQueue<number>();
    private readonly visited: Visited[] = [];
    private readonly byKey = new Map<number, Visited | null>();

    constructor(
        private readonly goal: TilePoint,
        /** The least that it can cost to go one cell unit. */
        private readonly unitCost: number,
        private readonly costOf: LinkCost,
        /** Only a way that costs less than this is of interest. */
        private bestCost: number,
    ) {}

    addCell({ x, y }: TilePoint, cell: PathCell | null): Visited | null {
        const known = this.byKey.get(cellKey(x, y));
        if (known) return known;
        const count = (cell?.nodes.length ?? 0) / 2;
        const visited = cell && {
            cell,
            firstId: this.visited.length << NODE_BITS,
            goalX: Math.round(this.goal.x) - x * CELL_UNITS,
            goalY: Math.round(this.goal.y) - y * CELL_UNITS,
            costs: new Int32Array(count).fill(NO_WAY),
            settled: new Uint8Array(count),
            previousIds: new Int32Array(count),
            arrivalLinks: new Int32Array(count),
            finishCosts: null,
        };
        if (visited) this.visited.push(visited);
        this.byKey.set(cellKey(x, y), visited);
        return visited;
    }

    startAt(cell: PathCell, node: number, cost: number): void {
        const visited = this.addCell(cell, cell)!;
        if (cost < visited.costs[node]!) this.reach(visited, node, cost, -1, AT_START);
    }

    finishAt(cell: PathCell, node: number, cost: number): void {
        const costs = (this.addCell(cell, cell)!.finishCosts ??= new Map());
        costs.set(node, Math.min(cost, costs.get(node) ?? NO_WAY));
    }

    /** Looks at up to `count` nodes, and says whether the search is over. */
    advance(count: number): boolean {
        const { queue, costOf } = this;
        this.wantedCell = null;
        for (let left = count; left > 0; left--) {
            if (queue.length === 0 || queue.peekValue()! >= this.bestCost) return true;
            const id = queue.peek()!;
            const visited = this.visited[id >> NODE_BITS]!;
            const node = id & NODE_MASK;
            const { cell, costs, settled } = visited;
            const hasCrossed = visited.arrivalLinks[node] === ACROSS_BORDER;
            const onBorder = node < cell.borderNodeCount && !hasCrossed;
            if (onBorder && this.across(cell, node) === undefined) return false;
            queue.pop();
            if (settled[node]) continue;
            settled[node] = 1;

            const cost = costs[node]!;
            if (visited.finishCosts) this.tryFinish(id, cost, visited.finishCosts.get(node));
            if (onBorder) this.crossBorder(cell, node, cost, id);
            const { firstLink, links, linkStarts, borderNodeCount } = cell;
            for (let index = firstLink[node]!, end = firstLink[node + 1]!; index < end; index++) {
                const link = links[index]!;
                const next = linkStarts[link ^ 1]!;
                if (settled[next]) continue;
                const isDeadEnd =
                    firstLink[next + 1]! - firstLink[next]! === 1 && next >= borderNodeCount;
                if (isDeadEnd && !visited.finishCosts?.has(next)) continue;
                const total = cost + costOf(cell, link);
                if (total < costs[next]!) this.reach(visited, next, total, id, link);
            }
        }
        return false;
    }

    /** The nodes of the best way, in order. Empty if none was found. */
    steps(): Step[] {
        const steps: Step[] = [];
        for (let id = this.finishId ?? -1; id >= 0;) {
            const { cell, arrivalLinks, previousIds } = this.visited[id >> NODE_BITS]!;
            const node = id & NODE_MASK;
            steps.push({ cell, node, link: arrivalLinks[node]! });
            id = previousIds[node]!;
        }
        return steps.reverse();
    }

    private tryFinish(id: number, cost: number, finishCost = NO_WAY): void {
        if (cost + finishCost >= this.bestCost) return;
        this.bestCost = cost + finishCost;
        this.finishId = id;
    }

    private reach(visited: Visited, node: number, cost: number, fromId: number, link: number) {
        const { nodes } = visited.cell;
        const dx = nodes[2 * node]! - visited.goalX;
        const dy = nodes[2 * node + 1]! - visited.goalY;
        visited.costs[node] = cost;
        visited.previousIds[node] = fromId;
        visited.arrivalLinks[node] = link;
        this.queue.push(
            visited.firstId + node,
            cost + ((Math.sqrt(dx * dx + dy * dy) * this.unitCost) | 0),
        );
    }

    /** The cell on the other side of a border node. Undefined, and then wanted, if not yet added. */
    private across(cell: PathCell, node: number): Visited | null | undefined {
        const x = cell.x + side(cell.nodes[2 * node]!);
        const y = cell.y + side(cell.nodes[2 * node + 1]!);
        const neighbour = this.byKey.get(cellKey(x, y));
        if (neighbour === undefined) this.wantedCell = { x, y };
        return neighbour;
    }

    private crossBorder(cell: PathCell, node: number, cost: number, id: number): void {
        const neighbour = this.across(cell, node);
        if (!neighbour) return;
        const { nodes, borderNodeCount } = neighbour.cell;
        const x = cell.nodes[2 * node]! + (cell.x - neighbour.cell.x) * CELL_UNITS;
        const y = cell.nodes[2 * node + 1]! + (cell.y - neighbour.cell.y) * CELL_UNITS;
        for (let other = 0; other < borderNodeCount; other++) {
            const dx = nodes[2 * other]! - x;
            if (dx > JOIN_UNITS || dx < -JOIN_UNITS) continue;
            const gap = Math.abs(dx) + Math.abs(nodes[2 * other + 1]! - y);
            if (gap > JOIN_UNITS) continue;
            const total = cost + Math.ceil(gap * this.unitCost);
            if (total < neighbour.costs[other]! && !neighbour.settled[other]) {
                this.reach(neighbour, other, total, id, ACROSS_BORDER);
            }
        }
    }
}
