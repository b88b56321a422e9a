import { distanceM } from '../geo/position';
import { remainingM, type RoutePlace } from './routeAhead';
import type { Pass, RouteLine } from './RouteLine';

/** One estimate of where along the route the walker is. A lower cost makes it likelier. */
export interface Candidate extends RoutePlace {
    readonly cost: number;
}

// Costs are in metres: each is how much disagreement with the fixes it takes to believe the event.
const COST = {
    /** Moving to another part of the route, which is likelier ahead than behind. */
    skip: 200,
    skipBack: 100,
    turnRound: 150,
    startReversed: 40,
    startMidway: 40,
    startAtFinish: 100,
    /** Treating a fix as wrong. */
    ignoreFix: 80,
    /** Charged to all but the leader at each step, so that noise cannot break a tie. */
    challenge: 4,
    /** Breaks ties in favour of having more of the route left. */
    wholeRoute: 20,
};
const NEAR_END_M = 100;
const KEPT = 8;

export interface Evidence {
    passes: Pass[];
    accuracyM: number;
    /** How far the walker may have gone while there were no fixes. */
    unseenM: number;
    /** False once other fixes have shown the walker to be away from where they were. */
    mayBeWrong: boolean;
}

/**
 * The candidates after a fix, likeliest first. Where a route passes a place twice, position cannot
 * tell the passes apart, so both are kept until movement does: this is one step of Viterbi's method.
 */
export function nextCandidates(
    line: RouteLine,
    before: readonly Candidate[],
    { passes, accuracyM, unseenM, mayBeWrong }: Evidence,
): Candidate[] {
    const places = before.map(({ alongM }) => line.positionAt(alongM));
    const next: Candidate[] = [];
    for (const { alongM, offsetM } of passes) {
        const place = line.positionAt(alongM);
        const reachesM = places.map((from) => distanceM(from, place) + unseenM);
        for (const reversed of [false, true]) {
            const to = { alongM, reversed };
            const costs = before.map(
                (from, rank) =>
                    from.cost +
                    (rank && COST.challenge) +
                    moveCost(line, from, to, reachesM[rank]!),
            );
            const cost = before.length > 0 ? Math.min(...costs) : startCost(line, to);
            next.push({ alongM, reversed, cost: cost + Math.max(0, offsetM - accuracyM) });
        }
    }
    if (before[0] && mayBeWrong) next.push({ ...before[0], cost: before[0].cost + COST.ignoreFix });

    next.sort((a, b) => a.cost - b.cost);
    return next.slice(0, KEPT).map((each) => ({ ...each, cost: each.cost - next[0]!.cost }));
}

function startCost(line: RouteLine, to: RoutePlace): number {
    const leftM = remainingM(line.lengthM, to);
    const nearM = Math.min(NEAR_END_M, line.lengthM / 2);
    return (
        (to.reversed ? COST.startReversed : 0) +
        (line.lengthM - leftM > nearM ? COST.startMidway : 0) +
        (leftM < nearM ? COST.startAtFinish : 0) -
        (COST.wholeRoute * leftM) / (line.lengthM || 1)
    );
}

function moveCost(line: RouteLine, from: Candidate, to: RoutePlace, directM: number) {
    const aheadM = to.reversed ? from.alongM - to.alongM : to.alongM - from.alongM;
    const turns = from.reversed !== to.reversed;
    const walking =
        (aheadM < 0 ? -2 * aheadM : Math.max(0, aheadM - directM)) + (turns ? COST.turnRound : 0);
    const skipping = COST.skip + (turns ? COST.startReversed : aheadM < 0 ? COST.skipBack : 0);
    return Math.min(walking, skipping) + (COST.wholeRoute * Math.abs(aheadM)) / (line.lengthM || 1);
}
