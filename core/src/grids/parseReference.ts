import type { Position } from '../geo/position';
import { parseLatLon } from './latLon';
import { degreesInLink } from './mapLinks';
import { parseLetteredGrid, parseNumericGrid } from './nationalGrid';
import { tidyReference } from './tidy';
import { parseUtm } from './utm';

/** Room for the longest links to web maps. */
export const REFERENCE_MAX_CHARS = 1000;

/**
 * The place that a National Grid, UTM or latitude and longitude reference names, or null. A grid
 * reference names a square, and gives its centre.
 */
export function parseReference(text: string): Position | null {
    if (text.length > REFERENCE_MAX_CHARS) return null;
    const tidied = degreesInLink(text.trim()) ?? tidyReference(text);
    return (
        parseLetteredGrid(tidied) ??
        parseNumericGrid(tidied) ??
        parseUtm(tidied) ??
        parseLatLon(tidied)
    );
}
