// How a leg gets on to the graph and off it again, since its ends lie part of the way along edges.
import { COST_PER_M, HAZARD_FACTOR, type LinkCost, NO_WAY } from './costs';
import type { EdgePoint } from './nearestPoints';
import { isSameCell } from './PathCell';
import type { Step } from './Search';

/** Open ground costs more than any hazard, so a path other than the nearest must be far better. */
const OFF_PATH_FACTOR = 2 * HAZARD_FACTOR;

/** From an end to a point on an edge, and along that to one of its nodes. */
export interface Entrance {
    point: EdgePoint;
    node: number;
    /** The link that leaves that node along the edge. */
    link: number;
    cost: number;
}

const offPathCost = (point: EdgePoint, nearest: EdgePoint) =>
    (point.offM + (point.offM - nearest.offM) * OFF_PATH_FACTOR) * COST_PER_M;

/** Part of a barred link is barred too. */
const partCost = (share: number, linkCost: number) =>
    linkCost === NO_WAY && share > 0 ? NO_WAY : share * linkCost;

export function entrancesOf(
    points: EdgePoint[],
    costOf: LinkCost,
    end: 'start' | 'finish',
): Entrance[] {
    return points.flatMap((point) =>
        [point.share, 1 - point.share].map((share, side) => {
            const link = 2 * point.edge + side;
            const alongCost = partCost(
                share,
                costOf(point.cell, end === 'start' ? link ^ 1 : link),
            );
            const cost = Math.ceil(offPathCost(point, points[0]!) + alongCost);
            return { point, node: point.cell.linkStarts[link]!, link, cost };
        }),
    );
}

export function entranceAt({ cell, node }: Step, entrances: Entrance[]): Entrance {
    return entrances
        .filter((entrance) => entrance.node === node && isSameCell(entrance.point.cell, cell))
        .reduce((best, entrance) => (entrance.cost < best.cost ? entrance : best));
}

/** The best way that stays on one edge, which a search from node to node would miss. */
export function alongOneEdge(starts: EdgePoint[], finishes: EdgePoint[], costOf: LinkCost) {
    let best: { from: EdgePoint; to: EdgePoint; cost: number } | undefined;
    for (const from of starts) {
        const to = finishes.find(
            ({ cell, edge }) => edge === from.edge && isSameCell(cell, from.cell),
        );
        if (!to) continue;
        const link = 2 * from.edge + Number(to.share < from.share);
        const offCost = offPathCost(from, starts[0]!) + offPathCost(to, finishes[0]!);
        const cost = Math.ceil(
            offCost + partCost(Math.abs(to.share - from.share), costOf(from.cell, link)),
        );
        if (cost < (best?.cost ?? NO_WAY)) best = { from, to, cost };
    }
    return best;
}
