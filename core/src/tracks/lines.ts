import { distanceM, type Position, positionBetween } from '../geo/position';

export function lineDistanceM(points: readonly Position[]): number {
    let totalM = 0;
    for (let index = 1; index < points.length; index++) {
        totalM += distanceM(points[index - 1]!, points[index]!);
    }
    return totalM;
}

/** The line's own points, with each leg divided evenly so that none is over `stepM` from the next. */
export function pointsAlong(points: readonly Position[], stepM: number): Position[] {
    if (!(stepM > 0)) throw new RangeError(`A step must be above 0 m, not ${stepM}.`);
    const along = points.slice(0, 1);
    for (let index = 1; index < points.length; index++) {
        const from = points[index - 1]!;
        const to = points[index]!;
        const steps = Math.ceil(distanceM(from, to) / stepM);
        for (let step = 1; step < steps; step++)
            along.push(positionBetween(from, to, step / steps));
        along.push(to);
    }
    return along;
}

/** A short length of a line. Its own position is its middle. */
export interface Stretch extends Position {
    from: Position;
    to: Position;
    lengthM: number;
}

/** Cuts a line into stretches of up to `stepM`, or longer ones if it would take over `countMax`. */
export function* stretchesOf(points: readonly Position[], stepM: number, countMax: number) {
    const along = pointsAlong(points, Math.max(stepM, lineDistanceM(points) / countMax));
    for (let index = 1; index < along.length; index++) {
        const from = along[index - 1]!;
        const to = along[index]!;
        const { lat, lon } = positionBetween(from, to, 0.5);
        yield { lat, lon, from, to, lengthM: distanceM(from, to) } satisfies Stretch;
    }
}
