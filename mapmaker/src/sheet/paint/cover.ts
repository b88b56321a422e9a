import type { SKRSContext2D } from '@napi-rs/canvas';
import {
    boxAround,
    boxesMeet,
    boxOf,
    type Line,
    multiples,
    type Point,
    ringsContain,
    scatter,
} from '../../geometry/plane';
import { shapesOf } from '../../sources/areas';
import type { Scene } from '../Scene';
import { detailZoom } from '../style/look';
import { PALETTES, WATER_LINE } from '../style/palette';

const ORNAMENT_ZOOM = 14;
const ORNAMENT_ROW_PX = 26;

/** Staggered, slightly irregular places within the shapes, on a lattice fixed to the world. */
function patternPoints(shapes: Line[][]): Point[] {
    const points = new Map<string, Point>();
    for (const rings of shapes) {
        const [left, top, right, bottom] = boxOf(rings.flat()).map((px) => px / ORNAMENT_ROW_PX);
        for (const row of multiples(1, top! - 1, bottom!)) {
            for (const column of multiples(1, left! - 1, right!)) {
                if ((row + column) % 2) continue;
                const at: Point = [
                    (column + scatter(column, row) * 0.6) * ORNAMENT_ROW_PX,
                    (row + scatter(row, column) * 0.6) * ORNAMENT_ROW_PX,
                ];
                if (ringsContain(rings, at)) points.set(`${column} ${row}`, at);
            }
        }
    }
    return [...points.values()];
}

function tree(ctx: SKRSContext2D): void {
    ctx.arc(0, -2, 3.6, Math.PI / 2, Math.PI * 2.5);
    ctx.lineTo(0, 5.5);
}

function tuft(ctx: SKRSContext2D): void {
    ctx.moveTo(-7, 3);
    ctx.lineTo(7, 3);
    for (const lean of [-1, 0, 1]) {
        ctx.moveTo(lean * 2.5, 0.5);
        ctx.lineTo(lean * 4.5, Math.abs(lean) * 1.5 - 5);
    }
}

/** The ground's colour: by height, then by what grows or stands on it. */
export function paintCover(scene: Scene): void {
    const { pen, heights, look } = scene;
    const palette = PALETTES[look.scale];
    pen.drawStretched(
        ...heights.coloured((column, row) => palette.heights(heights.post(column, row))),
    );
    for (const kind of ['town', 'fields', 'sand', 'marsh', 'wood'] as const) {
        const colour = palette[kind];
        if (colour) for (const rings of shapesOf(scene, kind)) pen.fill(rings, colour);
    }

    const drawPattern = (shapes: Line[][], ornament: typeof tree, colour: string) => {
        for (const at of patternPoints(shapes)) {
            if (!boxesMeet(boxAround(at, ORNAMENT_ROW_PX), pen.frame.box)) continue;
            pen.at(at, 0, (ctx) => {
                ctx.strokeStyle = colour;
                ctx.lineWidth = 1.2;
                ctx.beginPath();
                ornament(ctx);
                ctx.stroke();
            });
        }
    };
    if (detailZoom(look) >= ORNAMENT_ZOOM) drawPattern(shapesOf(scene, 'wood'), tree, palette.tree);
    if (look.zoom >= ORNAMENT_ZOOM) drawPattern(shapesOf(scene, 'marsh'), tuft, WATER_LINE);
}
