import { type Place, type Position, searchKey } from '@hachure/core';

/** A row of the gazetteer. */
export interface Entry extends Place {
    /** Loading a source again replaces its rows, and no others. */
    source: string;
    key: string;
    /** How likely it is to be the one meant: 3 for a village of a thousand, 7 for London. */
    weight: number;
}

export interface Site extends Position {
    source: string;
    name: string;
    county: string | null;
}

const CITY_POPULATION = 100_000;
const TOWN_POPULATION = 2500;
const HAMLET_POPULATION = 100;

export function settlementAt(site: Site, population = 0): Entry {
    const lesserKind = population >= TOWN_POPULATION ? 'town' : 'village';
    const kind = population >= CITY_POPULATION ? 'city' : lesserKind;
    const weight = Math.log10(Math.max(population, HAMLET_POPULATION));
    return { ...site, key: searchKey(site.name), kind, weight };
}

/** To a walker, a hill of 1,000 m ranks with a town of 10,000. */
export function summitAt(site: Site, heightM = 0): Entry {
    const weight = 2 + 2 * Math.log2(1 + Math.max(heightM, 0) / 1000);
    return { ...site, key: searchKey(site.name), kind: 'summit', weight };
}

export function waterAt(site: Site): Entry {
    return { ...site, key: searchKey(site.name), kind: 'water', weight: 3 };
}

export function postcodeAt(site: Site, key: string, weight = 0): Entry {
    return { key, kind: 'postcode', weight, ...site };
}
