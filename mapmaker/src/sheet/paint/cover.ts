import {
    type Box,
    boxOf,
    grown,
    type Line,
    multiples,
    type Point,
    ringsContain,
    scatter,
} from '../../geometry/plane';
import { shapesOf } from '../../sources/areas';
import type { Scene } from '../Scene';
import { PALETTES } from '../style/palette';
import { patternOf } from '../style/patterns';

/** In the order of drawing. */
const COVERS = [
    'town',
    'fields',
    'scrub',
    'sand',
    'marsh',
    'wood',
    'conifers',
    'scree',
    'rock',
] as const;

/** Staggered, slightly irregular places within the shapes, on a lattice fixed to the world. */
function patternPoints(shapes: Line[][], spacingPx: number, within: Box): Point[] {
    const points = new Map<string, Point>();
    for (const rings of shapes) {
        const [left, top, right, bottom] = boxOf(rings.flat()).map(
            (px, side) => (side < 2 ? Math.max : Math.min)(px, within[side]!) / spacingPx,
        ) as Box;
        for (const row of multiples(1, top - 1, bottom)) {
            for (const column of multiples(1, left - 1, right)) {
                if ((row + column) % 2) continue;
                const at: Point = [
                    (column + scatter(column, row) * 0.7) * spacingPx,
                    (row + scatter(row, column) * 0.7) * spacingPx,
                ];
                if (ringsContain(rings, at)) points.set(`${column} ${row}`, at);
            }
        }
    }
    return [...points.values()];
}

/** The ground's colour: by height, then by what grows or lies on it. */
export function paintCover(scene: Scene): void {
    const { pen, heights, look } = scene;
    const palette = PALETTES[look.scale];
    pen.drawStretched(
        ...heights.coloured((column, row) => palette.heights(heights.post(column, row))),
    );
    for (const kind of COVERS) {
        const shapes = shapesOf(scene, kind);
        const colour = palette[kind];
        if (colour) for (const rings of shapes) pen.fill(rings, colour);

        const pattern = patternOf(kind, look);
        if (!pattern) continue;
        const { spacingPx, ink, draw } = pattern;
        for (const at of patternPoints(shapes, spacingPx, grown(pen.frame.box, spacingPx))) {
            pen.at(at, 0, (ctx) => {
                ctx.strokeStyle = ctx.fillStyle = ink;
                ctx.lineWidth = 1.3;
                ctx.beginPath();
                draw(ctx, scatter(Math.round(at[0]), Math.round(at[1])));
            });
        }
    }
}
