import type { TilePoint } from '../geo/tiles';

/** The basic map's place names are filed by the tile of this zoom that they stand in. */
export const PLACES_ZOOM = 8;

/** A places file is a JSON list of these, largest first. */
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
