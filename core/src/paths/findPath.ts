import { distanceM, type Position } from '../geo/position';
import type { Pause } from '../mapPackage/SheetFiles';
import type { Travel } from '../records';
import { COST_PER_M, linkCosts, NO_WAY } from './costs';
import { addLink, lineBetween, lineToNode } from './edgeLines';
import { alongOneEdge, entranceAt, entrancesOf } from './entrances';
import { type LegEnd, PATH_REACH_M, pathsMeant } from './legEnds';
import { CELL_UNITS, metresPerPathUnit, positionIn, toPathUnits } from './PathCell';
import type { PathNetwork } from './PathNetwork';
import { Search } from './Search';

export const PATH_LEG_MAX_M = 50_000;
/** Paths this near each end are tried first. A town has hundreds within the full reach. */
const FIRST_REACH_M = 30;
/** The search gives up on ground that would add more than this, plus the leg's own length. */
const DETOUR_MAX_M = 15_000;
const NODES_PER_SLICE = 500;

/** Why two positions cannot be joined along paths. */
export type NoPath = 'no_data' | 'too_far' | 'no_path_near' | 'not_connected';

export interface Leg {
    from: LegEnd;
    to: LegEnd;
    travel: Travel;
}

async function finishSearch(
    search: Search,
    network: PathNetwork,
    { from, to }: Leg,
    pause?: Pause,
) {
    const rangeM = 2 * distanceM(from, to) + DETOUR_MAX_M;
    while (!search.advance(NODES_PER_SLICE)) {
        await pause?.();
        const wanted = search.wantedCell;
        if (!wanted) continue;
        const middle = positionIn(wanted, CELL_UNITS / 2, CELL_UNITS / 2);
        const isInRange = distanceM(from, middle) + distanceM(middle, to) <= rangeM;
        search.addCell(wanted, isInRange ? await network.cell(wanted.x, wanted.y) : null);
    }
}

async function findWithin(
    reachM: number,
    network: PathNetwork,
    leg: Leg,
    pause?: Pause,
): Promise<Position[] | NoPath> {
    const { from, to, travel } = leg;
    const start = await pathsMeant(network, from, travel, reachM);
    const finish = await pathsMeant(network, to, travel, reachM);
    if (start.points.length === 0 || finish.points.length === 0) return 'no_path_near';

    const costOf = linkCosts(travel, [...start.hazards, ...finish.hazards]);
    const direct = alongOneEdge(start.points, finish.points, costOf);
    const entrances = entrancesOf(start.points, costOf, 'start');
    const exits = entrancesOf(finish.points, costOf, 'finish');
    // Mercator's scale varies over a long leg, and A* must not overestimate what is left.
    const unitCost = Math.min(metresPerPathUnit(from), metresPerPathUnit(to)) * COST_PER_M;
    const search = new Search(toPathUnits(to), unitCost, costOf, direct?.cost ?? NO_WAY);
    for (const { point, node, cost } of entrances) search.startAt(point.cell, node, cost);
    for (const { point, node, cost } of exits) search.finishAt(point.cell, node, cost);
    await finishSearch(search, network, leg, pause);

    const steps = search.steps();
    if (steps.length === 0) return direct ? lineBetween(direct.from, direct.to) : 'not_connected';
    const entrance = entranceAt(steps[0]!, entrances);
    const exit = entranceAt(steps.at(-1)!, exits);
    const line = lineToNode(entrance.point, entrance.link);
    for (const { cell, link } of steps) if (link >= 0) addLink(line, cell, link);
    return line.concat(lineToNode(exit.point, exit.link).reverse());
}

/**
 * The best line along paths, from the path by one position to the path by another. Several paths
 * near each end are tried at once, so a scrap that joins nothing does no harm.
 */
export async function findPath(
    network: PathNetwork,
    leg: Leg,
    pause?: Pause,
): Promise<Position[] | NoPath> {
    if (!network.covers(leg.from) || !network.covers(leg.to)) return 'no_data';
    if (distanceM(leg.from, leg.to) > PATH_LEG_MAX_M) return 'too_far';
    const path = await findWithin(FIRST_REACH_M, network, leg, pause);
    return path === 'not_connected' ? findWithin(PATH_REACH_M, network, leg, pause) : path;
}
