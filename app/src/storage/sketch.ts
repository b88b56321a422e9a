import {
    type Bbox,
    bboxOf,
    type Outline,
    outlineOf,
    type Position,
    simplifyTo,
    type SyncItem,
} from '@hachure/core';
import { linesOf } from './recordLines';

/** Enough of a line to draw its thumbnail, without reading the line. */
export interface Sketch {
    bbox: Bbox;
    lines: Outline[];
}

const SKETCH_POINTS = 48;

/** A record's lines, sharing about this many points between them. */
export function simplifiedLines(item: SyncItem, maxPoints: number): Position[][] {
    const lines: Position[][] = linesOf(item).filter((line) => line.length > 0);
    const count = lines.reduce((sum, line) => sum + line.length, 0);
    return lines.map((line) => simplifyTo(line, Math.ceil((maxPoints * line.length) / count)));
}

export function sketchOf(item: SyncItem): Sketch | null {
    const lines = simplifiedLines(item, SKETCH_POINTS).map(outlineOf);
    return lines.length > 0 ? { bbox: bboxOf(lines.flat()), lines } : null;
}
