import type { Picture } from '../drawing/Pen';
import type { Rgb } from '../drawing/ramp';
import { fromPixel, worldM, worldPx } from '../geometry/frame';
import { type Box, grown, type Point } from '../geometry/plane';

/** Heights at posts `stepPx` apart, from one corner of `box` to the other. NaN where unknown. */
export class HeightGrid {
    readonly columns: number;
    readonly rows: number;
    readonly values: Float32Array;
    private readonly stepsM: number[];

    constructor(
        zoom: number,
        readonly box: Box,
        readonly stepPx: number,
    ) {
        this.columns = (box[2] - box[0]) / stepPx + 1;
        this.rows = (box[3] - box[1]) / stepPx + 1;
        this.values = new Float32Array(this.columns * this.rows);
        this.stepsM = Array.from(
            { length: this.rows },
            (_, row) => (worldM(fromPixel(this.pointOf(0, row), zoom)) / worldPx(zoom)) * stepPx,
        );
    }

    pointOf(column: number, row: number): Point {
        return [this.box[0] + column * this.stepPx, this.box[1] + row * this.stepPx];
    }

    post(column: number, row: number): number {
        const inside = column >= 0 && column < this.columns && row >= 0 && row < this.rows;
        return inside ? this.values[row * this.columns + column]! : NaN;
    }

    /** Metres climbed for each metre eastwards, and for each metre southwards. */
    postGradient(column: number, row: number): Point {
        const runM = 2 * (this.stepsM[row] ?? NaN);
        return [
            (this.post(column + 1, row) - this.post(column - 1, row)) / runM,
            (this.post(column, row + 1) - this.post(column, row - 1)) / runM,
        ];
    }

    at([x, y]: Point): number {
        return this.blend((x - this.box[0]) / this.stepPx, (y - this.box[1]) / this.stepPx);
    }

    gradientAt([x, y]: Point): Point {
        const column = (x - this.box[0]) / this.stepPx;
        const row = (y - this.box[1]) / this.stepPx;
        const runM = this.stepsM[Math.round(row)] ?? NaN;
        return [
            (this.blend(column + 0.5, row) - this.blend(column - 0.5, row)) / runM,
            (this.blend(column, row + 0.5) - this.blend(column, row - 0.5)) / runM,
        ];
    }

    /** A picture with one pixel for each post, and the box that it covers. */
    coloured(colourOf: (column: number, row: number) => Rgb): [Picture, Box] {
        const pixels = new Uint8ClampedArray(this.values.length * 4).fill(255);
        for (let row = 0, offset = 0; row < this.rows; row++) {
            for (let column = 0; column < this.columns; column++, offset += 4) {
                const colour = colourOf(column, row);
                pixels[offset] = colour[0];
                pixels[offset + 1] = colour[1];
                pixels[offset + 2] = colour[2];
            }
        }
        return [
            { pixels, width: this.columns, height: this.rows },
            grown(this.box, this.stepPx / 2),
        ];
    }

    private blend(column: number, row: number): number {
        const left = Math.floor(column);
        const top = Math.floor(row);
        const east = column - left;
        const upper = this.post(left, top) * (1 - east) + this.post(left + 1, top) * east;
        const lower = this.post(left, top + 1) * (1 - east) + this.post(left + 1, top + 1) * east;
        return upper + (lower - upper) * (row - top);
    }
}
