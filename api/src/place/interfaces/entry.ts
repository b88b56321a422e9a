import { namesIn, type Place, type Position, searchKey, settlementKind } from '@hachure/core';

/** A row of the gazetteer. */
export interface Entry extends Site, Pick<Place, 'kind'> {
    key: string;
    /** How likely it is to be the one meant: 3 for a village of a thousand, 7 for London. */
    weight: number;
}

export interface Site extends Position {
    /** Loading a source again replaces its rows, and no others. */
    source: string;
    name: string;
    county: string | null;
    height_m?: number | null;
}

/** Marks a village of which only the postcode district is known. */
export const UNPLACED_WEIGHT = -1;
const HAMLET_POPULATION = 100;
const WEIGHTS: Partial<Record<Place['kind'], number>> = {
    city: 4.5,
    town: 3.3,
    water: 3,
    glacier: 3,
    pass: 3,
    hut: 2.5,
    village: 2.3,
    hamlet: 2,
    road: 0.5,
};
const OTHER_WEIGHT = 1.5;

function weightOf({ kind, height_m }: Place): number {
    if (kind !== 'summit') return WEIGHTS[kind] ?? OTHER_WEIGHT;
    // To a walker, a hill of 1,000 m ranks with a town of 10,000.
    return 2 + 2 * Math.log2(1 + Math.max(height_m ?? 0, 0) / 1000);
}

/** A place is filed under each of its names. */
export function placeEntries(source: string, place: Place): Entry[] {
    const keys = new Set(namesIn(place.name).map(searchKey).filter(Boolean));
    return [...keys].map((key) => ({ ...place, source, key, weight: weightOf(place) }));
}

export function settlementEntry(site: Site, population = 0): Entry {
    const weight = Math.log10(Math.max(population, HAMLET_POPULATION));
    return { ...site, key: searchKey(site.name), kind: settlementKind(population), weight };
}

export function postcodeEntry(site: Site, key: string, weight = 0): Entry {
    return { key, kind: 'postcode', weight, ...site };
}
