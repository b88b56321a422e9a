import type { Position } from '../geo/position';
import { inGreatBritain } from './greatBritain';
import { parseReference, REFERENCE_MAX_CHARS } from './parseReference';
import { tidyReference } from './tidy';

export type ClassifiedQuery =
    | { kind: 'reference'; at: Position }
    /** 'SK17' is both Buxton and a 10 km square. */
    | { kind: 'referenceOrPostcode'; at: Position }
    /** Meant as a reference, but naming no place. */
    | { kind: 'malformed' }
    /** A name or a postcode, or the start of one. */
    | { kind: 'words' };

/** Areas that begin like the National Grid's squares are listed, so that 'NY 216' is no postcode. */
const AREA = '(?:[A-Z]|[A-GI-MO-RU-Z][A-Z]|H[ADGPRSUX]|N[EGNPRW]|S[AEGK-PRSTWY]|T[ADFNQRSW])';
const BRITISH_POSTCODE_START = new RegExp(String.raw`^${AREA} ?\d[A-Z\d]?(?: ?\d ?[A-Z]{0,2})?$`);
const FRENCH_POSTCODE_START = /^(?:F-?)?(?:\d{1,5}|\d\d \d{3})$/;

const ATTEMPTS = [
    /^[A-Z]{2} ?\d[\dOIL ,.-]*[A-Z]?$/, // Letters and figures, perhaps with O for 0 or I for 1
    /^[A-Z]{1,3} ?\d{3,},? \d{3,}/,
    /^\d\d? ?[A-Z](?: ?[A-Z]{2})?,? ?\d{3}/, // A zone, a band and figures
    /^(?=.*\d)(?:[-+\d .,°'"]|LAT|LON|[NSEWO](?![A-Z]))+$/, // Numbers, marks and compass letters
    /^[-+]?\d+(?:\.\d{2}|°)/,
];

/** Decides what someone is looking for, from what they have put in the search box. */
export function classifyQuery(text: string): ClassifiedQuery {
    const at = parseReference(text);
    const tidied = tidyReference(text.slice(0, REFERENCE_MAX_CHARS));
    if (BRITISH_POSTCODE_START.test(tidied) || FRENCH_POSTCODE_START.test(tidied)) {
        return at && inGreatBritain(at) ? { kind: 'referenceOrPostcode', at } : { kind: 'words' };
    }
    if (at) return { kind: 'reference', at };
    return { kind: ATTEMPTS.some((form) => form.test(tidied)) ? 'malformed' : 'words' };
}
