import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import { type Frame, sizeOf } from '../geometry/frame';
import { between, type Box, type Line, type Point } from '../geometry/plane';

export interface Stroke {
    colour: string;
    widthPx: number;
    dashPx?: number[];
    /** Round ends turn dashes of no length into dots. */
    cap?: 'round';
}

/** RGBA, in rows from the top. */
export interface Picture {
    pixels: Uint8ClampedArray;
    width: number;
    height: number;
}

/**
 * Draws on one frame, in the world's pixels. It subtracts the frame's corner itself: the canvas
 * works in 32-bit floats, which at walking zooms are wrong by a whole pixel.
 */
export class Pen {
    private readonly ctx: SKRSContext2D;

    constructor(readonly frame: Frame) {
        const { width, height } = sizeOf(frame.box);
        this.ctx = createCanvas(width, height).getContext('2d');
        this.ctx.lineJoin = 'round';
    }

    fill(rings: Line[], colour: string): void {
        this.trace(rings);
        this.ctx.fillStyle = colour;
        this.ctx.fill('evenodd');
    }

    stroke(lines: Line[], stroke: Stroke): void {
        this.setStroke(stroke);
        // Many short paths are drawn far faster than one that holds them all.
        for (const line of lines) {
            this.trace([line]);
            this.ctx.stroke();
        }
    }

    /** Fills shapes over their own outlines, which hides the edges where a source cut them up. */
    outlined(shapes: Line[][], colour: string, edge: Stroke): void {
        this.stroke(shapes.flat(), { ...edge, widthPx: 2 * edge.widthPx });
        for (const rings of shapes) this.fill(rings, colour);
    }

    /** Like `stroke`, but rounds every corner off. */
    curve(lines: Line[], stroke: Stroke): void {
        this.setStroke(stroke);
        for (const line of lines) {
            const points = line.map((point) => this.local(point));
            this.ctx.beginPath();
            this.ctx.moveTo(...points[0]!);
            points.forEach((point, index) =>
                this.ctx.quadraticCurveTo(...point, ...between(point, points[index + 1] ?? point)),
            );
            this.ctx.stroke();
        }
    }

    /** Stretches a coarse picture smoothly over a box. */
    drawStretched(
        picture: Picture,
        box: Box,
        blend: 'source-over' | 'multiply' = 'source-over',
    ): void {
        const small = createCanvas(picture.width, picture.height);
        small.getContext('2d').putImageData(new ImageData(picture.pixels, picture.width), 0, 0);
        const { width, height } = sizeOf(box);
        this.at([box[0], box[1]], 0, (ctx) => {
            ctx.globalCompositeOperation = blend;
            ctx.drawImage(small, 0, 0, width, height);
        });
    }

    /** Hands over the canvas, moved to a point and turned, for a symbol or a word. */
    at(point: Point, angleRad: number, draw: (ctx: SKRSContext2D) => void): void {
        this.ctx.save();
        this.ctx.translate(...this.local(point));
        this.ctx.rotate(angleRad);
        this.ctx.setLineDash([]);
        this.ctx.lineCap = 'round';
        draw(this.ctx);
        this.ctx.restore();
    }

    /** Keeps what `draw` draws inside the shapes. The canvas's own clipping is far slower. */
    within(shapes: Line[][], draw: (pen: Pen) => void): void {
        if (shapes.flat().length === 0) return;
        const [overlay, stencil] = [new Pen(this.frame), new Pen(this.frame)];
        draw(overlay);
        for (const rings of shapes) stencil.fill(rings, 'black');
        overlay.ctx.globalCompositeOperation = 'destination-in';
        overlay.ctx.drawImage(stencil.ctx.canvas, 0, 0);
        this.ctx.drawImage(overlay.ctx.canvas, 0, 0);
    }

    picture(): Picture {
        const { width, height } = this.ctx.canvas;
        return { pixels: this.ctx.getImageData(0, 0, width, height).data, width, height };
    }

    private local([x, y]: Point): Point {
        return [x - this.frame.box[0], y - this.frame.box[1]];
    }

    private setStroke({ colour, widthPx, dashPx, cap }: Stroke): void {
        this.ctx.strokeStyle = colour;
        this.ctx.lineWidth = widthPx;
        this.ctx.lineCap = cap ?? (dashPx ? 'butt' : 'round');
        this.ctx.setLineDash(dashPx ?? []);
    }

    private trace(lines: Line[]): void {
        const [left, top] = this.frame.box;
        this.ctx.beginPath();
        for (const line of lines) {
            line.forEach(([x, y], index) =>
                index ? this.ctx.lineTo(x - left, y - top) : this.ctx.moveTo(x - left, y - top),
            );
        }
    }
}
