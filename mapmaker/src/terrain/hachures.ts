import { between, type Line, multiples, type Point, scatter, towards } from '../geometry/plane';
import type { HeightGrid } from './HeightGrid';
import { lightOn } from './light';

export const STEEP_DEG = 38;
export const SHEER_DEG = 48;
export const STEEP = gradientOf(STEEP_DEG);
/** Strokes reach their full weight where the gradient is this much above their least. */
const FULL_WEIGHT_GRADIENT = 0.6;

export interface HachureStyle {
    fromDeg: number;
    /** The height between rows of strokes. */
    dropM: number;
    spacingPx: number;
    longestPx: number;
    widestPx: number;
}

export function gradientOf(slopeDeg: number): number {
    return Math.tan((slopeDeg * Math.PI) / 180);
}

/** A wedge that hangs down the fall line, heavier on sheer ground and in shadow. */
function hachure(
    heights: HeightGrid,
    top: Point,
    rowPx: number,
    { fromDeg, longestPx, widestPx }: HachureStyle,
): Line | null {
    const gradient = heights.gradientAt(top);
    const excess = Math.hypot(...gradient) - gradientOf(fromDeg);
    if (!(excess >= 0)) return null;
    const sheerness = Math.min(1, excess / FULL_WEIGHT_GRADIENT);
    const chance = scatter(Math.round(top[0]), Math.round(top[1]));
    const downRad = Math.atan2(-gradient[1], -gradient[0]);
    const halfWidthPx = widestPx * (0.22 + 0.28 * sheerness) * (1 - 0.25 * lightOn(gradient, 1));
    return [
        towards(top, downRad + Math.PI / 2, halfWidthPx),
        towards(top, downRad - Math.PI / 2, halfWidthPx),
        towards(
            top,
            downRad,
            Math.min(1.3 * rowPx, longestPx) * (0.3 + 0.45 * Math.sqrt(sheerness) + 0.25 * chance),
        ),
    ];
}

/**
 * Strokes for steep ground, in rows `dropM` apart in height, as an engraver hung them from the
 * contours. A stroke starts wherever a row crosses a lattice fixed to the world, which spaces them
 * evenly without any regard to where the frame begins.
 */
export function hachuresOf(heights: HeightGrid, style: HachureStyle): Line[] {
    const { dropM, spacingPx } = style;
    const [left, top, right, bottom] = heights.box;
    const xs = multiples(spacingPx, left, right);
    const strokes: Line[] = [];
    const cross = (from: Point, to: Point, axis: 0 | 1) => {
        const [fromM, toM] = [heights.at(from), heights.at(to)];
        const rowM = Math.floor(Math.max(fromM, toM) / dropM) * dropM;
        if (!(rowM > Math.min(fromM, toM))) return;
        const start = between(from, to, (rowM - fromM) / (toM - fromM));
        const gradient = heights.gradientAt(start);
        const alignment = Math.abs(gradient[axis]) / Math.hypot(...gradient);
        if (alignment < Math.SQRT1_2) return;
        const rowPx = (dropM / Math.abs(toM - fromM)) * spacingPx * alignment;
        const stroke = hachure(heights, start, rowPx, style);
        if (stroke) strokes.push(stroke);
    };
    for (const y of multiples(spacingPx, top, bottom)) {
        for (const x of xs) {
            cross([x, y], [x + spacingPx, y], 0);
            cross([x, y], [x, y + spacingPx], 1);
        }
    }
    return strokes;
}
