import { clamp, multiples } from '../geometry/plane';

/** A cubic B-spline through raw cells blurs them by this much. */
const OWN_BLUR_CELLS = Math.sqrt(1 / 3);

/** The filter that, with the spline after it, blurs by the amount asked for. */
function kernel(blurCells: number): number[] {
    const extra = blurCells ** 2 - OWN_BLUR_CELLS ** 2;
    const reach = reachCells(blurCells) - 2;
    // At its full strength, √3 - 2, this pole makes the spline pass through every cell exactly.
    const pole = ((Math.sqrt(3) - 2) * extra) / -(OWN_BLUR_CELLS ** 2);
    const weights = multiples(1, -reach, reach).map((offset) =>
        extra > 0 ? Math.exp(-(offset ** 2) / (2 * extra)) : pole ** Math.abs(offset),
    );
    const total = weights.reduce((sum, weight) => sum + weight);
    return weights.map((weight) => weight / total);
}

/** Filters along rows and writes them as columns, so that two passes do both directions. */
function filterAndTurn(cells: Float32Array, width: number, weights: number[]): Float32Array {
    const height = cells.length / width;
    const reach = weights.length >> 1;
    const turned = new Float32Array(cells.length);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const own = cells[y * width + x]!;
            let sum = 0;
            for (let tap = 0; tap < weights.length; tap++) {
                const cell = cells[y * width + clamp(x + tap - reach, 0, width - 1)]!;
                sum += weights[tap]! * (Number.isNaN(cell) ? own : cell);
            }
            turned[x * height + y] = sum;
        }
    }
    return turned;
}

function cubic(a: number, b: number, c: number, d: number, t: number): number {
    const slope = 3 * (c - a);
    const bend = 3 * (a - 2 * b + c);
    const twist = d - a + 3 * (b - c);
    return (a + 4 * b + c + t * (slope + t * (bend + t * twist))) / 6;
}

/** How far from a point the cells that shape the surface there can lie. */
export function reachCells(blurCells: number): number {
    return Math.max(4, Math.ceil(blurCells * 3)) + 2;
}

/** A surface over the cells with no creases, so that neither shading nor contours show the grid. */
export function splineOver(cells: Float32Array, width: number, blurCells: number) {
    const height = cells.length / width;
    const weights = kernel(blurCells);
    const knots = filterAndTurn(filterAndTurn(cells, width, weights), height, weights);
    const rows = new Float64Array(4);
    return (x: number, y: number): number => {
        const column = Math.floor(x);
        const row = Math.floor(y);
        const a = clamp(column - 1, 0, width - 1);
        const b = clamp(column, 0, width - 1);
        const c = clamp(column + 1, 0, width - 1);
        const d = clamp(column + 2, 0, width - 1);
        for (let index = 0; index < 4; index++) {
            const at = clamp(row + index - 1, 0, height - 1) * width;
            rows[index] = cubic(
                knots[at + a]!,
                knots[at + b]!,
                knots[at + c]!,
                knots[at + d]!,
                x - column,
            );
        }
        return cubic(rows[0]!, rows[1]!, rows[2]!, rows[3]!, y - row);
    };
}
