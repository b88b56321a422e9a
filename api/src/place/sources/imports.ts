import { readCodePoint } from './codePoint';
import { readGeoNamesPostal } from './geoNamesPostal';
import { readHills } from './hills';
import { readVectorTiles } from './vectorTiles';

/** The files that an operator can import. Each one's sources begin with its name here. */
export const PLACE_READERS = {
    postal: readGeoNamesPostal,
    'code-point': readCodePoint,
    hills: readHills,
    vectors: readVectorTiles,
};

export type PlaceFormat = keyof typeof PLACE_READERS;
