import { distanceM } from '../geo/position';
import type { Landmark } from '../mapPackage/manifest';
import type { SheetName } from '../mapPackage/names';
import type { Place } from '../wire/places';
import { searchKey } from './searchKey';

const CITY_POPULATION = 100_000;
const TOWN_POPULATION = 2500;
const SAME_PLACE_M = 2000;
/**
 * Buttermere is a lake and a village, and Edale a village and a station. Other kinds vary by source:
 * one's town is another's village.
 */
const DISTINCT_KINDS: Place['kind'][] = [
    'summit',
    'water',
    'station',
    'parking',
    'campsite',
    'pub',
];

export function settlementKind(population: number): 'city' | 'town' | 'village' {
    if (population >= CITY_POPULATION) return 'city';
    return population >= TOWN_POPULATION ? 'town' : 'village';
}

export function placeOf(named: SheetName | Landmark): Place {
    const { name, other_names, kind, lat, lon, height_m = null } = named;
    return {
        name: other_names?.length ? `${name} (${other_names.join(', ')})` : name,
        kind: kind === 'settlement' ? 'village' : kind,
        county: null,
        lat,
        lon,
        height_m,
    };
}

/** The separate names in "Yr Wyddfa (Snowdon)" or "Snowdon - Yr Wyddfa". */
export function namesIn(name: string): string[] {
    if (!name.includes('(') && !name.includes(' - ')) return [name];
    return name.split(/ - | ?\(|, |\)/).filter(Boolean);
}

function isDuplicate(a: Place, b: Place): boolean {
    if (a.kind.startsWith('postcode')) return searchKey(a.name) === searchKey(b.name);
    if (distanceM(a, b) >= SAME_PLACE_M) return false;
    if (a.kind !== b.kind && [a, b].some(({ kind }) => DISTINCT_KINDS.includes(kind))) return false;
    const keysOf = ({ name }: Place) =>
        namesIn(name).map((each) => searchKey(each).replaceAll(' ', ''));
    return keysOf(a).some((key) => keysOf(b).includes(key));
}

/** The first few different places. Several sources may hold the same one. */
export function distinctPlaces<Kind extends Place>(places: Kind[], most: number): Kind[] {
    const kept: Kind[] = [];
    for (const place of places) {
        if (kept.length === most) break;
        if (!kept.some((other) => isDuplicate(other, place))) kept.push(place);
    }
    return kept;
}
