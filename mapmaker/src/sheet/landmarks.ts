import type { Landmark } from '@hachure/core';
import { toLonLat } from '../geometry/frame';
import type { Point } from '../geometry/plane';
import { roundedDeg } from '../grid/extent';
import type { Features, Named, Spot, SpotKind } from '../sources/features';
import {
    type NamedArea,
    namedAreasOf,
    type Settlement,
    settlementsOf,
    type Summit,
    summitsOf,
} from './importance';

/** Few, as every sheet's landmarks travel in the catalogue. */
const MOST_OF_KIND: Record<Landmark['kind'], number> = {
    summit: 10,
    settlement: 6,
    water: 4,
    pass: 3,
};
const SETTLEMENT_SCORES: Partial<Record<SpotKind, number>> = {
    city: 4,
    town: 2.5,
    village: 0.6,
    hamlet: 0.4,
};
/** Each further landmark of one kind counts for this much less, which keeps the list varied. */
const REPEAT_DISCOUNT = 0.88;

// All on one scale, on which a 900 m mountain and a lake of 2 km² each count as 1.
const settlementScore = ({ kind, amenityKinds }: Settlement) =>
    (SETTLEMENT_SCORES[kind] ?? 0) + 0.04 * amenityKinds;
const summitScore = ({ heightM = 0, isolationM }: Summit) =>
    Math.min(heightM / 900, (heightM / 900) ** 0.5) * (isolationM / 2000) ** 0.35;
const lakeScore = ({ areaM2 }: NamedArea) => Math.min(1.05, (areaM2 / 2e6) ** 0.3);
const passScore = ({ heightM = 0 }: Spot) => 0.3 + heightM / 10_000;

const isFirstOfName = ({ name }: Named, index: number, all: Named[]) =>
    all.findIndex((other) => other.name === name) === index;

/** The best-known summits, passes, lakes and settlements on a sheet, judged by their size. */
export function landmarksOf(features: Features, isOnSheet: (at: Point) => boolean): Landmark[] {
    const best = <Kind extends Spot>(
        kind: Landmark['kind'],
        spots: Kind[],
        scoreOf: (spot: Kind) => number,
    ) =>
        spots
            .filter((spot) => spot.name && isOnSheet(spot.at))
            .sort((a, b) => scoreOf(b) - scoreOf(a))
            .filter(isFirstOfName)
            .slice(0, MOST_OF_KIND[kind])
            .map((spot, rank) => ({
                ...(spot as Spot),
                kind,
                score: scoreOf(spot) * REPEAT_DISCOUNT ** rank,
            }));

    const passes = features.spots.filter(({ kind }) => kind === 'pass');
    return [
        ...best('settlement', settlementsOf(features), settlementScore),
        ...best('summit', summitsOf(features), summitScore),
        ...best('water', namedAreasOf(features, 'lake'), lakeScore),
        ...best('pass', passes, passScore),
    ]
        .sort((a, b) => b.score - a.score)
        .filter(isFirstOfName)
        .map(({ name, otherNames, kind, at, heightM }) => {
            const [lon, lat] = toLonLat(at).map(roundedDeg) as Point;
            return { name: name!, other_names: otherNames, kind, lat, lon, height_m: heightM };
        });
}

/** Two landmarks make the name if they fit on a phone's list, and otherwise one. */
export function nameFrom([first, second]: Landmark[]): string | undefined {
    const pair = first && second && `${first.name} and ${second.name}`;
    return pair && pair.length <= 30 ? pair : first?.name;
}
