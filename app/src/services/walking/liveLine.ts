import { countPoints, type Position, runSteps, runStepsAsync, simplifyTo } from '@hachure/core';
import { type LiveLine, NO_LINE } from '../../reducer/recording.reducer';
import { simplifiedLines } from '../../storage/sketch';
import { yieldToUi } from '../../concurrency/yieldToUi';

// iOS rebuilds a whole line on any change, so only a short tail changes with each fix.
const TAIL_POINTS = 60;
const TAIL_KEEPS_POINTS = 20;
const PIECE_POINTS = 200;
/** A map redraws all its lines when one changes, so a long walk is thinned from the first to the second. */
const SETTLED_POINTS = { most: 3000, thinned: 2000 };

export function extendLine(line: LiveLine, point: Position, afterGap: boolean): LiveLine {
    const { settled, tail } = line;
    if (!afterGap && tail.length < TAIL_POINTS) return { settled, tail: [...tail, point] };

    const nextTail = afterGap ? [point] : [tail.at(-1)!, point];
    if (tail.length < 2) return { settled, tail: nextTail };
    const pieces = append(settled, simplifyTo(tail, TAIL_KEEPS_POINTS), PIECE_POINTS);
    if (countPoints(pieces) <= SETTLED_POINTS.most) return { settled: pieces, tail: nextTail };

    const segments = pieces.reduce((joined, piece) => append(joined, piece), NO_LINE.settled);
    return { settled: runSteps(simplifiedLines(segments, SETTLED_POINTS.thinned)), tail: nextTail };
}

export async function drawLine(segments: Position[][]): Promise<LiveLine> {
    const lines = simplifiedLines(segments, SETTLED_POINTS.thinned);
    return {
        settled: await runStepsAsync(lines, yieldToUi),
        tail: segments.at(-1)?.slice(-1) ?? [],
    };
}

function append(pieces: Position[][], next: Position[], maxPoints = Infinity): Position[][] {
    const last = pieces.at(-1);
    return last && last.length < maxPoints && last.at(-1) === next[0]
        ? [...pieces.slice(0, -1), last.concat(next.slice(1))]
        : [...pieces, next];
}
