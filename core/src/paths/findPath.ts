import { distanceM, type Position } from '../geo/position';
import type { TilePoint } from '../geo/tiles';
import type { Pause } from '../mapPackage/SheetFiles';
import type { Travel } from '../records';
import { HAZARD_FACTOR, type LinkCost, linkCosts } from './costs';
import { lineBetween, lineOfLink, lineToNode } from './edgeLines';
import { type LegEnd, pathsMeant } from './legEnds';
import type { EdgePoint } from './nearestPoints';
import { CELL_UNITS, metresPerPathUnit, positionIn, toPathUnits } from './PathCell';
import type { PathNetwork } from './PathNetwork';
import { NO_LINK, Search, type Step } from './Search';

export const PATH_LEG_MAX_M = 50_000;
/** Open ground costs more than any hazard, so a path other than the nearest must be far better. */
const OFF_PATH_FACTOR = 2 * HAZARD_FACTOR;
/** The search gives up on ground that would add more than this, plus the leg's own length. */
const DETOUR_MAX_M = 15_000;
const NODES_PER_SLICE = 500;
/** Mercator's scale varies over a long leg, and A* must never overestimate what is left. */
const SCALE_MARGIN = 0.99;

/** Why two positions cannot be joined along paths. */
export type NoPath = 'no_data' | 'too_far' | 'no_path_near' | 'not_connected';

/** One way on to the graph: from a tap to a point on an edge, and along that to one of its nodes. */
interface Entrance {
    point: EdgePoint;
    node: number;
    /** The link that leaves that node along the edge. */
    link: number;
    cost: number;
}

const isSameCell = (a: TilePoint, b: TilePoint) => a.x === b.x && a.y === b.y;

const offPathCost = (point: EdgePoint, nearest: EdgePoint) =>
    point.offM + (point.offM - nearest.offM) * OFF_PATH_FACTOR;

function entrancesOf(points: EdgePoint[], costOf: LinkCost, end: 'start' | 'finish'): Entrance[] {
    return points.flatMap((point) =>
        [point.share, 1 - point.share].map((share, side) => {
            const link = 2 * point.edge + side;
            const alongCost = share * costOf(point.cell, end === 'start' ? link ^ 1 : link);
            const cost = offPathCost(point, points[0]!) + alongCost;
            return { point, node: point.cell.linkStarts[link]!, link, cost };
        }),
    );
}

function entranceAt({ cell, node }: Step, entrances: Entrance[]): Entrance {
    return entrances
        .filter((entrance) => entrance.node === node && isSameCell(entrance.point.cell, cell))
        .reduce((best, entrance) => (entrance.cost < best.cost ? entrance : best));
}

/** The best way that stays on one edge, which a search from node to node would miss. */
function alongOneEdge(starts: EdgePoint[], finishes: EdgePoint[], costOf: LinkCost) {
    let best: { from: EdgePoint; to: EdgePoint; cost: number } | undefined;
    for (const from of starts) {
        const to = finishes.find(
            ({ cell, edge }) => edge === from.edge && isSameCell(cell, from.cell),
        );
        if (!to) continue;
        const link = 2 * from.edge + Number(to.share < from.share);
        const offCost = offPathCost(from, starts[0]!) + offPathCost(to, finishes[0]!);
        const cost = offCost + Math.abs(to.share - from.share) * costOf(from.cell, link);
        if (!best || cost < best.cost) best = { from, to, cost };
    }
    return best;
}

/**
 * The best line along paths, from the path by one position to the path by another. Every path near
 * each end is tried at once, so a scrap that joins nothing does no harm.
 */
export async function findPath(
    network: PathNetwork,
    { from, to, travel }: { from: LegEnd; to: LegEnd; travel: Travel },
    pause?: Pause,
): Promise<Position[] | NoPath> {
    const straightM = distanceM(from, to);
    if (!network.covers(from) || !network.covers(to)) return 'no_data';
    if (straightM > PATH_LEG_MAX_M) return 'too_far';
    const { points: starts, hazards: fromHazards } = await pathsMeant(network, from, travel);
    const { points: finishes, hazards: toHazards } = await pathsMeant(network, to, travel);
    if (starts.length === 0 || finishes.length === 0) return 'no_path_near';

    const costOf = linkCosts(travel, [...fromHazards, ...toHazards]);
    const direct = alongOneEdge(starts, finishes, costOf);
    const entrances = entrancesOf(starts, costOf, 'start');
    const exits = entrancesOf(finishes, costOf, 'finish');
    const unitM = metresPerPathUnit(to) * SCALE_MARGIN;
    const search = new Search(toPathUnits(to), unitM, costOf, direct?.cost ?? Infinity);
    for (const { point, node, cost } of entrances) search.startAt(point.cell, node, cost);
    for (const { point, node, cost } of exits) search.finishAt(point.cell, node, cost);

    while (!search.advance(NODES_PER_SLICE)) {
        await pause?.();
        const wanted = search.wantedCell;
        if (!wanted) continue;
        const middle = positionIn(wanted, CELL_UNITS / 2, CELL_UNITS / 2);
        const viaM = distanceM(from, middle) + distanceM(middle, to);
        const isInRange = viaM <= 2 * straightM + DETOUR_MAX_M;
        search.addCell(wanted, isInRange ? await network.cell(wanted.x, wanted.y) : null);
    }

    const steps = search.steps();
    if (steps.length === 0) return direct ? lineBetween(direct.from, direct.to) : 'not_connected';
    const entrance = entranceAt(steps[0]!, entrances);
    const exit = entranceAt(steps.at(-1)!, exits);
    return lineToNode(entrance.point, entrance.link).concat(
        ...steps.map(({ cell, link }) => (link === NO_LINK ? [] : lineOfLink(cell, link))),
        lineToNode(exit.point, exit.link).reverse(),
    );
}
