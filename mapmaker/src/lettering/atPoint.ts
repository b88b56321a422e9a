import { boxAround, type Point } from '../geometry/plane';
import { type Label, label, type Mark } from './label';
import { type Type, widthPx, wrapped } from './type';

/** One line of a label. */
export interface Row {
    text: string;
    type: Type;
}

const GAP_PX = 4;
const LEADING = 1.04;

// Which way from its point a label may lie, best first.
// prettier-ignore
const SIDES: Point[] = [
    [1, 0], [0, -1], [-1, 0], [0, 1], [1, -1], [-1, -1], [1, 1], [-1, 1],
    [0.5, -1], [-0.5, -1], [0.5, 1], [-0.5, 1],
];

export function rowsOf(name: string, type: Type, maxLetters = 14): Row[] {
    return wrapped(name, maxLetters).map((text) => ({ text, type }));
}

function onSides(
    rows: Row[],
    [x, y]: Point,
    sides: Point[],
    clearPx: number,
    mark?: Mark,
): Label[] {
    const widths = rows.map(({ text, type }) => widthPx(text, type));
    const heights = rows.map(({ type }) => type.sizePx * LEADING);
    const blockHeight = heights.reduce((sum, height) => sum + height, 0);
    return sides.map(([across, down]) => {
        const isFlush = Math.abs(across) === 1;
        const offPx = isFlush && down ? clearPx * 0.6 : clearPx;
        let bottom = y + down * (offPx + blockHeight / 2) - blockHeight / 2;
        const words = rows.map((row, index) => {
            const width = isFlush ? widths[index]! : Math.max(...widths);
            bottom += heights[index]!;
            const at: Point = [x + across * (offPx + width / 2), bottom - heights[index]! / 2];
            return { ...row, at };
        });
        const boxes = words.map(({ at }, index) => boxAround(at, widths[index]!, heights[index]));
        return label(words, mark ? [...boxes, ...alone(mark).boxes] : boxes, mark);
    });
}

export function alone(mark: Mark): Label {
    return label([], [boxAround(mark.at, mark.symbol.sizePx)], mark);
}

/** A mark where it belongs, and then moved by a little over half its size in each direction. */
export function nudged({ symbol, at: [x, y] }: Mark): Mark[] {
    const byPx = symbol.sizePx / 2 + GAP_PX * 1.5;
    return [[0, 0] as Point, ...SIDES.slice(0, 4)].map(([across, down]) => ({
        symbol,
        at: [x + across * byPx, y + down * byPx],
    }));
}

/** The ways to set a name beside its symbol. */
export function beside(mark: Mark, rows: Row[]): Label[] {
    return onSides(rows, mark.at, SIDES, mark.symbol.sizePx / 2 + GAP_PX, mark);
}

/** The ways to set a name near something, leaving the thing itself in view. */
export function around(at: Point, clearPx: number, rows: Row[]): Label[] {
    return onSides(rows, at, SIDES, clearPx + GAP_PX);
}

/** The ways to set a name over the ground that it belongs to, the centred one first. */
export function over(at: Point, rows: Row[]): Label[] {
    return onSides(rows, at, [[0, 0], [0.5, 0], [-0.5, 0], ...SIDES], 0);
}
