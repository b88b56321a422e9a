import type { Position } from '../geo/position';
import { NAME_KINDS } from '../mapPackage/names';
import { NAME_MATCHES } from '../places/NameIndex';

export const PLACE_QUERY_MAX_CHARS = 100;
export const PLACE_KINDS = [...NAME_KINDS, 'postcode', 'postcode_district'] as const;
/** The closest first. A guess does not match what was typed, but is spelt much like it. */
export const PLACE_MATCHES = [...NAME_MATCHES, 'guess'] as const;

export interface Place extends Position {
    /** With any other names after it: "Yr Wyddfa (Snowdon)". */
    name: string;
    kind: (typeof PLACE_KINDS)[number];
    /** Or département. */
    county: string | null;
    height_m: number | null;
}

export interface FoundPlace extends Place {
    match: (typeof PLACE_MATCHES)[number];
}

/** `GET /places?q=` */
export interface PlaceResults {
    places: FoundPlace[];
    /** `district_only`: of this postcode or village, only the postcode district is known. */
    caveat: 'district_only' | 'no_british_postcodes' | null;
}
