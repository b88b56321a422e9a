import { type Position, simplifyTo } from '@hachure/core';
import { type LiveLine, NO_LINE } from '../../reducer/recording.reducer';
import { yieldToUi } from '../yieldToUi';

// iOS rebuilds a whole line on any change, so only a short tail changes with each fix.
const TAIL_POINTS = 60;
const TAIL_KEEPS_POINTS = 20;
const PIECE_POINTS = 400;

export function extendLine(line: LiveLine, point: Position, afterGap: boolean): LiveLine {
    const { settled, tail } = line;
    if (!afterGap && tail.length < TAIL_POINTS) return { settled, tail: [...tail, point] };

    const nextTail = afterGap ? [point] : [tail.at(-1)!, point];
    if (tail.length < 2) return { settled, tail: nextTail };
    const kept = simplifyTo(tail, TAIL_KEEPS_POINTS);
    const last = settled.at(-1);
    const joinsLast = last && last.length < PIECE_POINTS && last.at(-1) === kept[0];
    return {
        settled: joinsLast
            ? [...settled.slice(0, -1), last.concat(kept.slice(1))]
            : [...settled, kept],
        tail: nextTail,
    };
}

export async function drawLine(segments: Position[][]): Promise<LiveLine> {
    let line = NO_LINE;
    for (const segment of segments) {
        for (const [index, point] of segment.entries()) {
            line = extendLine(line, point, index === 0);
            if (index % 500 === 499) await yieldToUi();
        }
    }
    return line;
}
