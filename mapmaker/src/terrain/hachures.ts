import {
    between,
    clamp,
    type Line,
    multiples,
    type Point,
    scatter,
    towards,
} from '../geometry/plane';
import type { HeightGrid } from './HeightGrid';
import { lightOn } from './light';

export const STEEP_DEG = 38;
export const STEEP = Math.tan((STEEP_DEG * Math.PI) / 180);
/** Strokes are at their heaviest from this gradient, about 54°. */
const SHEER = 1.4;

/** A wedge that hangs down the fall line, heavier on sheer ground and in shadow. */
function hachure(
    heights: HeightGrid,
    top: Point,
    lengthPx: number,
    spacingPx: number,
): Line | null {
    const gradient = heights.gradientAt(top);
    const slope = Math.hypot(...gradient);
    if (!(slope >= STEEP)) return null;
    const sheerness = clamp((slope - STEEP) / (SHEER - STEEP), 0, 1);
    const chance = scatter(Math.round(top[0]), Math.round(top[1]));
    const downRad = Math.atan2(-gradient[1], -gradient[0]);
    const halfWidthPx = spacingPx * (0.13 + 0.17 * sheerness) * (1 - 0.25 * lightOn(gradient, 1));
    return [
        towards(top, downRad + Math.PI / 2, halfWidthPx),
        towards(top, downRad - Math.PI / 2, halfWidthPx),
        towards(top, downRad, lengthPx * (0.3 + 0.6 * Math.sqrt(sheerness) + 0.4 * chance)),
    ];
}

/**
 * Strokes for steep ground, in rows `dropM` apart in height, as an engraver hung them from the
 * contours. A stroke starts wherever a row crosses a lattice fixed to the world, which spaces them
 * evenly without any regard to where the frame begins.
 */
export function hachuresOf(heights: HeightGrid, dropM: number, spacingPx: number): Line[] {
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
        const lengthPx = (dropM / Math.abs(toM - fromM)) * spacingPx * alignment;
        const stroke = hachure(heights, start, lengthPx, spacingPx);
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
