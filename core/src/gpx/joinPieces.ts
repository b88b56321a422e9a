// A long trail often comes as dozens of pieces, out of order, some backwards, with small gaps.
import { distanceM, METRES_PER_DEG, type Position } from '../geo/position';
import type { RoutePoint } from '../records';
import { eachPoint, type Steps } from '../steps';

/** Pieces that follow one another. */
export interface Chain {
    pieces: RoutePoint[][];
    lengthM: number;
    /** How much of it runs the way that it did in the file. */
    forwardM: number;
    widestJoinM: number;
}

/** Ends this close are at the same junction. */
const JUNCTION_M = 30;
/** A gap is crossed if it is small beside the whole trail, as a ferry is. */
const GAP = { leastM: 500, share: 0.02, mostM: 5000 };
/** Reordering compares every pair, so more pieces than this are only joined in the file's order. */
const REORDER_MAX_PIECES = 1000;

const startOf = ({ pieces }: Chain) => pieces[0]![0]!;
const endOf = ({ pieces }: Chain) => pieces.at(-1)!.at(-1)!;

function reversed(chain: Chain): Chain {
    return {
        ...chain,
        forwardM: chain.lengthM - chain.forwardM,
        pieces: chain.pieces.map((piece) => [...piece].reverse()).reverse(),
    };
}

function joined(first: Chain, second: Chain): Chain {
    const gapM = distanceM(endOf(first), startOf(second));
    return {
        pieces: first.pieces.concat(second.pieces),
        lengthM: first.lengthM + second.lengthM,
        forwardM: first.forwardM + second.forwardM,
        widestJoinM: Math.max(first.widestJoinM, second.widestJoinM, gapM),
    };
}

/** Removes the chain with an end nearest to `at`, and gives it starting from that end. */
function takeNearest(chains: Chain[], at: Position, withinM: number): Chain | undefined {
    const gapTo = (end: Position) =>
        Math.abs(end.lat - at.lat) * METRES_PER_DEG > withinM ? Infinity : distanceM(at, end);
    let best: Chain | undefined;
    let bestM = withinM;
    for (const chain of chains) {
        const gapM = Math.max(JUNCTION_M, Math.min(gapTo(startOf(chain)), gapTo(endOf(chain))));
        // At a junction the longest piece is the trail, and the others are spurs.
        if (gapM < bestM || (gapM === bestM && chain.lengthM >= (best?.lengthM ?? 0)))
            [best, bestM] = [chain, gapM];
    }
    if (!best) return undefined;
    chains.splice(chains.indexOf(best), 1);
    return gapTo(startOf(best)) <= gapTo(endOf(best)) ? best : reversed(best);
}

/** Grows each chain at both ends. It ends up running the way that most of it did. */
function* joinNearest(loose: Chain[], withinM: number): Steps<Chain[]> {
    const rest = [...loose].sort((a, b) => b.lengthM - a.lengthM);
    const chains: Chain[] = [];
    for (let chain = rest.shift(); chain; chain = rest.shift()) {
        for (let next; (next = takeNearest(rest, endOf(chain), withinM)); yield)
            chain = joined(chain, next);
        for (let next; (next = takeNearest(rest, startOf(chain), withinM)); yield)
            chain = joined(reversed(next), chain);
        chains.push(chain.forwardM >= chain.lengthM / 2 ? chain : reversed(chain));
        yield;
    }
    return chains;
}

function carriesOn(first: Chain, second: Chain, withinM: number): boolean {
    const gapM = distanceM(endOf(first), startOf(second));
    const ifOneIsBackwardsM = [startOf, endOf].map((end) => distanceM(end(first), end(second)));
    return gapM <= Math.max(JUNCTION_M, Math.min(withinM, ...ifOneIsBackwardsM));
}

function joinInOrder(loose: Chain[], withinM: number): Chain[] {
    const chains: Chain[] = [];
    for (const chain of loose) {
        const follows = chains.length > 0 && carriesOn(chains.at(-1)!, chain, withinM);
        chains.push(follows ? joined(chains.pop()!, chain) : chain);
    }
    return chains;
}

/** As few lines as the pieces make, the longest first. */
export function* joinPieces(pieces: RoutePoint[][]): Steps<Chain[]> {
    const lengthsM: number[] = [];
    yield* eachPoint(pieces, (point, previous) => {
        lengthsM.push(previous ? lengthsM.pop()! + distanceM(previous, point) : 0);
    });
    const loose = lengthsM.map((lengthM, index) => ({
        pieces: [pieces[index]!],
        lengthM,
        forwardM: lengthM,
        widestJoinM: 0,
    }));
    const chains = joinInOrder(loose, JUNCTION_M);
    if (chains.length > REORDER_MAX_PIECES) return chains;
    const totalM = chains.reduce((sum, { lengthM }) => sum + lengthM, 0);
    const gapM = Math.min(GAP.mostM, Math.max(GAP.leastM, totalM * GAP.share));
    // Joining the nearest ends first would close a loop at its start, and leave it open at a gap.
    const inOrder = joinInOrder(chains, gapM);
    if (inOrder.length === 1) return inOrder;
    return yield* joinNearest(yield* joinNearest(chains, JUNCTION_M), gapM);
}
