import type { Landmark } from '@hachure/core';
import { toLonLat } from '../geometry/frame';
import type { Point } from '../geometry/plane';
import { roundedDeg } from '../grid/extent';
import type { Features, Spot, SpotKind } from '../sources/features';
import { type NamedArea, namedAreasOf, type Summit, summitsOf } from './importance';

const MOST_LANDMARKS = 10;
const SETTLEMENT_SCORES: Partial<Record<SpotKind, number>> = {
    city: 4,
    town: 2.5,
    village: 0.7,
    hamlet: 0.4,
};
/** Each further landmark of one kind counts for this much less, which keeps the list varied. */
const REPEAT_DISCOUNT = 0.88;

// All on one scale, on which a 900 m mountain and a lake of 2 km² each count as 1.
const settlementScore = ({ kind }: Spot) => SETTLEMENT_SCORES[kind] ?? 0;
const summitScore = ({ heightM = 0, isolationM }: Summit) =>
    Math.min(heightM / 900, (heightM / 900) ** 0.5) * (isolationM / 2000) ** 0.2;
const lakeScore = ({ areaM2 }: NamedArea) => Math.min(1.05, (areaM2 / 2e6) ** 0.3);

/** The best-known summits, lakes and settlements on a sheet, judged by their size. */
export function landmarksOf(features: Features, isOnSheet: (at: Point) => boolean): Landmark[] {
    const ranked = <Kind extends Spot>(
        kind: Landmark['kind'],
        spots: Kind[],
        scoreOf: (spot: Kind) => number,
    ) =>
        spots
            .filter((spot) => spot.name && isOnSheet(spot.at))
            .sort((a, b) => scoreOf(b) - scoreOf(a))
            .map((spot, place) => ({
                kind,
                spot,
                score: scoreOf(spot) * REPEAT_DISCOUNT ** place,
            }));

    return [
        ...ranked('settlement', features.spots.filter(settlementScore), settlementScore),
        ...ranked('summit', summitsOf(features), summitScore),
        ...ranked('water', namedAreasOf(features, 'lake'), lakeScore),
    ]
        .sort((a, b) => b.score - a.score)
        .filter(
            ({ spot }, index, all) =>
                all.findIndex((other) => other.spot.name === spot.name) === index,
        )
        .slice(0, MOST_LANDMARKS)
        .map(({ kind, spot }) => {
            const [lon, lat] = toLonLat(spot.at).map(roundedDeg) as Point;
            return { name: spot.name!, kind, lat, lon, height_m: spot.heightM };
        });
}

/** Two landmarks make the name if they fit on a phone's list, and otherwise one. */
export function nameFrom([first, second]: Landmark[]): string | undefined {
    const pair = first && second && `${first.name} and ${second.name}`;
    return pair && pair.length <= 30 ? pair : first?.name;
}
