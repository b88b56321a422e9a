// Planners write times on a route so that watches accept it. Their `creator` is no guide, since the
// same programs export real recordings, so the times themselves are judged.
import type { TrackPoint } from '../records';
import { IMPOSSIBLE_M_PER_S } from '../tracks/fixRules';
import { type Leg, legBetween, quantile, sampleLegs } from './legs';

/** A receiver can give two fixes at once that differ by this much. */
const JITTER_M = 5;
const OPENING_LEGS = 20;
/** Fewer legs than this can agree by chance. */
const EVIDENCE_LEGS = 8;

const speedOf = ({ lengthM, timeS }: Leg) => lengthM / timeS;
const isTimed = ({ lengthM, timeS }: Leg) => timeS > 0 && lengthM > 0;

function isOftenImpossible(legs: Leg[]): boolean {
    // Times rounded to the second can be equal for two fixes that are most of a second apart.
    const impossible = legs.filter(
        ({ lengthM, timeS }) =>
            lengthM > JITTER_M && lengthM / (timeS === 0 ? 1 : timeS) > IMPOSSIBLE_M_PER_S,
    );
    return impossible.length >= Math.max(3, legs.length / 3);
}

/** Every leg at one speed, to the second, though some legs take far longer than others. */
function hasOneSpeed(legs: Leg[]): boolean {
    const timesS = legs.map(({ timeS }) => timeS);
    const [shortS, longS] = [quantile(timesS, 0.1), quantile(timesS, 0.9)];
    if (legs.length < EVIDENCE_LEGS || longS < Math.max(shortS * 1.5, shortS + 5)) return false;
    const speed = quantile(legs.filter(({ timeS }) => timeS >= longS).map(speedOf), 0.5);
    const others = legs.filter(
        ({ lengthM, timeS }) => Math.abs(timeS - lengthM / speed) > 1.1 + timeS / longS,
    );
    return others.length <= legs.length / 100;
}

/** Legs of different lengths at exactly their neighbour's speed: a pace for each kind of path. */
function hasExactSpeeds(legs: ReturnType<typeof sampleLegs>): boolean {
    const differ = (a: number, b: number, share: number) => Math.abs(a / b - 1) > share;
    const unlike = legs.filter(
        (leg) => leg.next && isTimed(leg.next) && differ(leg.lengthM, leg.next.lengthM, 0.25),
    );
    const exact = unlike.filter((leg) => !differ(speedOf(leg), speedOf(leg.next!), 0.005));
    return exact.length >= Math.max(EVIDENCE_LEGS, unlike.length / 2);
}

export function hasMadeUpTimes(segments: TrackPoint[][]): boolean {
    const legs = sampleLegs(segments);
    const timed = legs.filter(isTimed);
    // Garmin Connect's courses set off at thousands of km/h, and slow down as they go.
    const opening = segments[0]!.slice(0, OPENING_LEGS + 1);
    const openingLegs = opening.slice(1).map((to, index) => legBetween(opening[index]!, to));
    return (
        isOftenImpossible(openingLegs) ||
        isOftenImpossible(legs) ||
        hasOneSpeed(timed) ||
        hasExactSpeeds(timed)
    );
}
