import { readCodePoint } from './codePoint';
import { readGeoNamesPostal } from './geoNamesPostal';
import { readHills } from './hills';

/** The files that an operator can import. Each one's sources begin with its name here. */
export const PLACE_READERS = {
    postal: readGeoNamesPostal,
    'code-point': readCodePoint,
    hills: readHills,
};

export type PlaceFormat = keyof typeof PLACE_READERS;
