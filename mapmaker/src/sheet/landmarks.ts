import type { Landmark } from '@hachure/core';
import { toLonLat } from '../geometry/frame';
import type { Point } from '../geometry/plane';
import { roundedDeg } from '../grid/extent';
import type { Features, Spot, SpotKind } from '../sources/features';
import { type Expanse, expansesOf, type Summit, summitsOf } from './importance';

const MOST_LANDMARKS = 10;
const SETTLEMENT_FAME: Partial<Record<SpotKind, number>> = {
    city: 4,
    town: 2.5,
    village: 0.7,
    hamlet: 0.4,
};
/** Each further landmark of one kind counts for this much less, which keeps the list varied. */
const FADING = 0.88;

// All on one scale, on which a 900 m mountain and a lake of 2 km² each count as 1.
const settlementFame = ({ kind }: Spot) => SETTLEMENT_FAME[kind] ?? 0;
const summitFame = ({ heightM = 0, isolationM }: Summit) =>
    Math.min(heightM / 900, (heightM / 900) ** 0.5) * (isolationM / 2000) ** 0.2;
const lakeFame = ({ areaM2 }: Expanse) => Math.min(1.05, (areaM2 / 2e6) ** 0.3);

/** The best-known summits, lakes and settlements on a sheet, judged by their size. */
export function landmarksOf(features: Features, isOnSheet: (at: Point) => boolean): Landmark[] {
    const ranked = <Kind extends Spot>(
        kind: Landmark['kind'],
        spots: Kind[],
        fameOf: (spot: Kind) => number,
    ) =>
        spots
            .filter((spot) => spot.name && isOnSheet(spot.at))
            .sort((a, b) => fameOf(b) - fameOf(a))
            .map((spot, place) => ({ kind, spot, fame: fameOf(spot) * FADING ** place }));

    return [
        ...ranked('settlement', features.spots.filter(settlementFame), settlementFame),
        ...ranked('summit', summitsOf(features), summitFame),
        ...ranked('water', expansesOf(features, 'lake'), lakeFame),
    ]
        .sort((a, b) => b.fame - a.fame)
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
