import {
    distanceM,
    METRES_PER_DEG,
    type Position,
    positionBetween,
    RADIANS_PER_DEG,
} from '@hachure/core';

const ORIGIN = { lat: 54.45, lon: -3.21 };

export function offsetBy(eastM: number, northM: number, from: Position = ORIGIN): Position {
    return {
        lat: from.lat + northM / METRES_PER_DEG,
        lon: from.lon + eastM / (METRES_PER_DEG * Math.cos(from.lat * RADIANS_PER_DEG)),
    };
}

/** Numbers from 0 to 1 that the seed repeats. */
export function seededRandom(seed: number): () => number {
    let state = Math.imul(seed + 1, 0x9e3779b1);
    return () => {
        state = (Math.imul(state, 1664525) + 1013904223) | 0;
        return (((state ^ (state >>> 15)) >>> 0) + 1) / (2 ** 32 + 1);
    };
}

/**
 * A receiver's error, to be applied once a second. It wanders about the truth by `spreadM` each
 * way, and takes some `memoryS` to forget where it was.
 */
export function gpsNoise(spreadM: number, random: () => number, memoryS = 20) {
    const gaussian = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    const carried = Math.exp(-1 / memoryS);
    const next = (errorM: number) =>
        carried * errorM + Math.sqrt(1 - carried ** 2) * spreadM * gaussian();
    let [eastM, northM] = [spreadM * gaussian(), spreadM * gaussian()];
    return (truth: Position) => offsetBy((eastM = next(eastM)), (northM = next(northM)), truth);
}

/** Where someone who walks the line is at each second, ending at its end. */
export function eachSecond(line: Position[], speedMPerS: number): Position[] {
    const places: Position[] = [];
    let alongM = 0;
    for (const [index, to] of line.slice(1).entries()) {
        const legM = distanceM(line[index]!, to);
        for (; alongM < legM; alongM += speedMPerS)
            places.push(positionBetween(line[index]!, to, alongM / legM));
        alongM -= legM;
    }
    return [...places, line.at(-1)!];
}
