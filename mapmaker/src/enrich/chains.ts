import { isOnCellBorder } from '@hachure/core';
import { distance, type Line, type Point } from '../geometry/plane';
import { addTo } from '../groups';

/** Rounding to whole units moves a point of a straight line less than this far off it. */
const IN_LINE_UNITS = 1.2;

/** Drops repeated points, and those that lie straight between their neighbours. */
function withoutSparePoints(line: Line): Line {
    const kept = [line[0]!];
    for (let index = 1; index < line.length - 1; index++) {
        const [[ax, ay], [x, y], [bx, by]] = [kept.at(-1)!, line[index]!, line[index + 1]!];
        const area = Math.abs((x - ax) * (by - ay) - (y - ay) * (bx - ax));
        const turnsBack = (x - ax) * (bx - x) + (y - ay) * (by - y) < 0;
        if (turnsBack || area > IN_LINE_UNITS * distance([ax, ay], [bx, by])) kept.push([x, y]);
    }
    return [...kept, line.at(-1)!];
}

/** Joins edges that are alike and meet nothing else, which leaves the router fewer nodes to visit. */
export function joinChains<Edge extends { line: Line }>(
    edges: Edge[],
    areAlike: (a: Edge, b: Edge) => boolean,
): Edge[] {
    const edgesAt = new Map<string, Edge[]>();
    for (const edge of edges) {
        for (const end of [edge.line[0]!, edge.line.at(-1)!]) addTo(edgesAt, end.join(), edge);
    }
    const loose = new Set(edges);
    const takeNext = (edge: Edge, end: Point): Line | undefined => {
        const meeting = edgesAt.get(end.join())!;
        const next = meeting.find((other) => loose.has(other) && areAlike(edge, other));
        if (!next || meeting.length !== 2 || isOnCellBorder(...end)) return undefined;
        loose.delete(next);
        return distance(next.line[0]!, end) === 0 ? next.line : next.line.toReversed();
    };
    const extended = (edge: Edge, line: Line): Line => {
        for (let next; (next = takeNext(edge, line.at(-1)!));) line = line.concat(next.slice(1));
        return line;
    };
    return edges.flatMap((edge) => {
        if (!loose.delete(edge)) return [];
        const line = extended(edge, extended(edge, edge.line.toReversed()).toReversed());
        return { ...edge, line: withoutSparePoints(line) };
    });
}
