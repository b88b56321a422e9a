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
