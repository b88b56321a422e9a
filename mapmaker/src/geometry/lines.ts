import { between, distance, type Line, type Point } from './plane';

export function lengthOf(line: Line): number {
    return line.slice(1).reduce((sum, to, index) => sum + distance(line[index]!, to), 0);
}

/** Points an even `step` apart along the line, from its start. */
export function resampled(line: Line, step: number): Line {
    const points: Line = [];
    let ahead = 0;
    for (let i = 1; i < line.length; i++) {
        const length = distance(line[i - 1]!, line[i]!);
        for (; ahead < length; ahead += step) {
            points.push(between(line[i - 1]!, line[i]!, ahead / length));
        }
        ahead -= length;
    }
    return points;
}

/** Averages each point with up to `reach` neighbours on either side. The ends stay put. */
export function smoothed(line: Line, reach: number): Line {
    return line.map((_, index): Point => {
        const span = Math.min(reach, index, line.length - 1 - index);
        const near = line.slice(index - span, index + span + 1);
        const mean = (axis: 0 | 1) => near.reduce((sum, at) => sum + at[axis], 0) / near.length;
        return [mean(0), mean(1)];
    });
}

/** Mends a river or road that its source broke at every junction and tile edge. */
export function joined(pieces: Line[], tolerance: number): Line[] {
    const loose = [...pieces];
    const takeFrom = (end: Point): Line | undefined => {
        const touches = (point: Point) => distance(point, end) <= tolerance;
        const index = loose.findIndex((piece) => touches(piece[0]!) || touches(piece.at(-1)!));
        if (index < 0) return undefined;
        const piece = loose.splice(index, 1)[0]!;
        return touches(piece[0]!) ? piece : piece.toReversed();
    };
    const extended = (line: Line): Line => {
        for (let next; (next = takeFrom(line.at(-1)!));) line = line.concat(next.slice(1));
        return line;
    };
    const lines: Line[] = [];
    while (loose.length > 0) lines.push(extended(extended(loose.shift()!).toReversed()));
    return lines;
}

/** The unbroken stretches of a line whose points pass a test. */
export function stretches(line: Line, keep: (point: Point) => boolean): Line[] {
    const kept: Line[] = [[]];
    for (const point of line) {
        if (keep(point)) kept.at(-1)!.push(point);
        else if (kept.at(-1)!.length > 0) kept.push([]);
    }
    return kept.filter((stretch) => stretch.length > 1);
}

/** Cuts every corner off a closed ring. */
export function rounded(ring: Line): Line {
    const cut = ring
        .slice(1)
        .flatMap((to, index) => [0.2, 0.8].map((share) => between(ring[index]!, to, share)));
    return [...cut, cut[0]!];
}

/** Drops points that lie within `gap` of the last one kept. The ends stay. */
export function thinned(line: Line, gap: number): Line {
    const kept = line.slice(0, 1);
    for (const point of line) if (distance(point, kept.at(-1)!) >= gap) kept.push(point);
    return kept.at(-1) === line.at(-1) ? kept : [...kept, line.at(-1)!];
}
