import { strFromU8 } from 'fflate';
import type { TilePoint } from '../geo/tiles';
import { settlementKind } from '../places/place';
import type { Place } from '../wire/places';

/** The basic map's towns are filed by the tile of this zoom that they stand in. */
export const PLACES_ZOOM = 8;

/** A places file is a JSON list of these, largest first. The first edition had no heights. */
export type PlaceRow = [
    name: string,
    lon: number,
    lat: number,
    population: number,
    heightM?: number | null,
];

export function placesFile({ x, y }: TilePoint): string {
    return `places/${x}/${y}`;
}

export function readTowns(file: Uint8Array): Place[] {
    return (JSON.parse(strFromU8(file)) as PlaceRow[]).map(
        ([name, lon, lat, population, height_m = null]) => ({
            name,
            kind: settlementKind(population),
            county: null,
            lat,
            lon,
            height_m,
        }),
    );
}
