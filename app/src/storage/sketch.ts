import {
    type Bbox,
    bboxOf,
    countPoints,
    type Outline,
    outlineOf,
    type Position,
    simplifySteps,
    type Steps,
} from '@hachure/core';

/** Enough of a line to draw its thumbnail, without reading the line. */
export interface Sketch {
    bbox: Bbox;
    lines: Outline[];
}

const SKETCH_POINTS = 48;

/** A record's lines, sharing about this many points between them. */
export function* simplifiedLines(allLines: Position[][], maxPoints: number): Steps<Position[][]> {
    const lines = allLines.filter((line) => line.length > 0);
    const share = maxPoints / countPoints(lines);
    const simplified: Position[][] = [];
    for (const line of lines) {
        simplified.push(yield* simplifySteps(line, Math.ceil(line.length * share)));
        if (share < 1 && lines.length > 1) yield;
    }
    return simplified;
}

export function* sketchSteps(allLines: Position[][]): Steps<Sketch | null> {
    const lines = (yield* simplifiedLines(allLines, SKETCH_POINTS)).map(outlineOf);
    return lines.length > 0 ? { bbox: bboxOf(lines.flat()), lines } : null;
}
