import { distanceM, type Position, positionBetween } from '../geo/position';

/** A function that finds the place some way along lines laid end to end, with no length between them. */
export function positionAtDistance(...lines: Position[][]): (alongM: number) => Position {
    const points = lines.flat();
    let totalM = 0;
    const distancesM = lines.flatMap((line) =>
        line.map((point, index) => (totalM += distanceM(line[index - 1] ?? point, point))),
    );
    return (alongM) => {
        const next = distancesM.findIndex((reachedM) => reachedM > alongM);
        if (next <= 0) return points.at(next)!;
        const [fromM, toM] = [distancesM[next - 1]!, distancesM[next]!];
        return positionBetween(points[next - 1]!, points[next]!, (alongM - fromM) / (toM - fromM));
    };
}
