import { eachPoint, type Steps } from '../steps';

/** A fault in a file lasts for this many points in a row at most. */
export const GLITCH_POINTS = 3;

/** Cuts lines into runs wherever two neighbours do not belong together. No run is empty. */
export function* splitWhere<Point>(
    lines: Point[][],
    isBreak: (from: Point, to: Point) => boolean,
): Steps<Point[][]> {
    const runs: Point[][] = [];
    let run: Point[] = [];
    yield* eachPoint(lines, (point, previous) => {
        if (!previous || isBreak(previous, point)) runs.push((run = []));
        run.push(point);
    });
    return runs;
}

/** The lines with the given points changed, or left out where `change` gives null. */
export function* changePoints<Point>(
    lines: Point[][],
    points: Set<Point>,
    change: (point: Point) => Point | null,
): Steps<Point[][]> {
    if (points.size === 0) return lines;
    const changed: Point[][] = [];
    yield* eachPoint(lines, (point, previous) => {
        if (!previous) changed.push([]);
        const kept = points.has(point) ? change(point) : point;
        if (kept) changed[changed.length - 1]!.push(kept);
    });
    return changed.filter((line) => line.length > 0);
}

/** Those of the lines' points that pass, as one list. */
export function* pointsWhere<Point>(
    lines: Point[][],
    passes: (point: Point) => boolean,
): Steps<Point[]> {
    const points: Point[] = [];
    yield* eachPoint(lines, (point) => passes(point) && points.push(point));
    return points;
}
