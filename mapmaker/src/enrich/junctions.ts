// Vector tiles hold lines, not a graph, and simplifying them can remove the point where two meet.
import { isOnCellBorder } from '@hachure/core';
import Flatbush from 'flatbush';
import {
    between,
    boxAround,
    boxOf,
    clamp,
    distance,
    type Line,
    type Point,
} from '../geometry/plane';
import { addTo } from '../groups';

const END_TO_END_M = 2;
/** Neighbouring tiles are rounded and simplified apart, so a line leaves one beside where it enters the next. */
const ACROSS_SEAM_M = 6;
const END_TO_LINE_M = 1;

/** In whole cell units. */
interface Piece {
    line: Line;
    /** A bridge or a tunnel, which joins nothing that it merely crosses. */
    structure?: string;
}

interface Segment {
    piece: Piece;
    index: number;
    from: Point;
    to: Point;
}

const rounded = ([x, y]: Point): Point => [Math.round(x), Math.round(y)];
const keyOf = ([x, y]: Point) => x * 2 ** 16 + y;
const endsOf = ({ line }: Piece) => [line[0]!, line.at(-1)!];
const cross = (ax: number, ay: number, bx: number, by: number) => ax * by - ay * bx;

/** How far along a segment, from 0 to 1, it comes nearest to a point. */
function nearestShare({ from, to }: Segment, [x, y]: Point): number {
    const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
    return clamp(((x - from[0]) * dx + (y - from[1]) * dy) / (dx * dx + dy * dy || 1), 0, 1);
}

/** Where two segments cross or touch. */
function crossing(a: Segment, b: Segment): Point | undefined {
    const [ax, ay] = [a.to[0] - a.from[0], a.to[1] - a.from[1]];
    const [bx, by] = [b.to[0] - b.from[0], b.to[1] - b.from[1]];
    const [dx, dy] = [b.from[0] - a.from[0], b.from[1] - a.from[1]];
    const alongA = cross(dx, dy, bx, by) / cross(ax, ay, bx, by);
    const alongB = cross(dx, dy, ax, ay) / cross(ax, ay, bx, by);
    const meets = alongA >= 0 && alongA <= 1 && alongB >= 0 && alongB <= 1;
    return meets ? rounded(between(a.from, a.to, alongA)) : undefined;
}

/** Sets of points that count as one. A point on the cell's border stands for its set. */
class MergedPoints {
    private readonly parents = new Map<number, Point>();

    find(point: Point): Point {
        const parent = this.parents.get(keyOf(point));
        return parent ? this.find(parent) : point;
    }

    merge(a: Point, b: Point): void {
        const [first, second] = [this.find(a), this.find(b)];
        if (keyOf(first) === keyOf(second)) return;
        if (isOnCellBorder(...first)) this.parents.set(keyOf(second), first);
        else this.parents.set(keyOf(first), second);
    }
}

function indexSegments(pieces: Piece[]) {
    const byPiece = pieces.map((piece) =>
        piece.line
            .slice(1)
            .map((to, index): Segment => ({ piece, index, from: piece.line[index]!, to })),
    );
    const all = byPiece.flat();
    const tree = new Flatbush(all.length);
    for (const { from, to } of all) tree.add(...boxOf([from, to]));
    tree.finish();
    return { byPiece, all, tree };
}

/** Cuts lines wherever they meet, so that they meet only at their ends, and there exactly. */
export function splitAtJunctions<Kind extends Piece>(
    pieces: Kind[],
    unitM: number,
    isOnSeam: (point: Point) => boolean,
): Kind[] {
    if (pieces.length === 0) return [];
    const { byPiece, all, tree } = indexSegments(pieces);
    const cuts = new Map<Segment, Point[]>();
    const merged = new MergedPoints();

    for (const [number, segment] of all.entries()) {
        if (segment.piece.structure) continue;
        for (const otherNumber of tree.search(...boxOf([segment.from, segment.to]))) {
            const other = all[otherNumber]!;
            const isNext = other.piece === segment.piece && otherNumber === number + 1;
            if (otherNumber <= number || isNext || other.piece.structure) continue;
            const point = crossing(segment, other);
            if (point) for (const cut of [segment, other]) addTo(cuts, cut, point);
        }
    }

    for (const piece of pieces) {
        for (const end of endsOf(piece)) {
            const near = tree.search(...boxAround(end, (2 * ACROSS_SEAM_M) / unitM));
            for (const segment of near.map((number) => all[number]!)) {
                if (segment.piece === piece) continue;
                const gapM = (point: Point) => distance(end, point) * unitM;
                const otherEnd = endsOf(segment.piece).sort((a, b) => gapM(a) - gapM(b))[0]!;
                const mostM = isOnSeam(end) && isOnSeam(otherEnd) ? ACROSS_SEAM_M : END_TO_END_M;
                const foot = rounded(between(segment.from, segment.to, nearestShare(segment, end)));
                const onLevel = !segment.piece.structure && !(piece.structure && isOnSeam(end));
                if (gapM(otherEnd) <= mostM) {
                    merged.merge(end, otherEnd);
                } else if (gapM(foot) <= (onLevel ? END_TO_LINE_M : 0)) {
                    addTo(cuts, segment, foot);
                    merged.merge(end, foot);
                }
            }
        }
    }

    return pieces.flatMap((piece, number) => {
        const lines: Line[] = [[piece.line[0]!]];
        for (const segment of byPiece[number]!) {
            const inOrder = (cuts.get(segment) ?? []).sort(
                (a, b) => distance(segment.from, a) - distance(segment.from, b),
            );
            for (const cut of inOrder) {
                lines.at(-1)!.push(cut);
                lines.push([cut]);
            }
            lines.at(-1)!.push(segment.to);
        }
        return lines
            .map((line) => [merged.find(line[0]!), ...line.slice(1, -1), merged.find(line.at(-1)!)])
            .filter(
                (line) =>
                    keyOf(line[0]!) !== keyOf(line.at(-1)!) ||
                    line.some((point) => distance(point, line[0]!) * unitM > ACROSS_SEAM_M),
            )
            .map((line) => ({ ...piece, line }));
    });
}
