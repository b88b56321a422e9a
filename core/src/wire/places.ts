import type { Position } from '../geo/position';

export const PLACE_QUERY_MAX_CHARS = 100;

export interface Place extends Position {
    name: string;
    kind: 'city' | 'town' | 'village' | 'summit' | 'water' | 'postcode' | 'postcode_district';
    /** Or département. */
    county: string | null;
}

/** `GET /places?q=` */
export interface PlaceResults {
    places: Place[];
    /** Why a full British postcode was not found as typed. */
    caveat: 'district_only' | 'no_british_postcodes' | null;
}
