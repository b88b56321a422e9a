import type { Position } from '../geo/position';
import { inGreatBritain } from './greatBritain';
import { LINK, queryInLink } from './mapLinks';
import { withNearestLetters } from './nationalGrid';
import { type Reference, REFERENCE_MAX_CHARS, referencesIn } from './parseReference';
import { tidyReference } from './tidy';

export type ClassifiedQuery =
    | ({ kind: 'reference' } & Reference)
    /** 'SK17' is both Buxton and a 10 km square. */
    | ({ kind: 'referenceOrPostcode' } & Reference)
    /** Figures alone, given the letters of the nearest square that has them. */
    | ({ kind: 'lettersAssumed' } & Reference)
    | { kind: 'ambiguous'; references: Reference[] }
    /** Meant as a position, but naming none that can be read. */
    | { kind: 'malformed' | 'irishGrid' | 'linkWithoutPosition' }
    /** A name or a postcode, or the start of one. */
    | { kind: 'words'; text: string };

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

const FIGURES_ALONE = /^\d{3,5} ?\d{3,5}$/;
const IRISH_GRID = /^I?[A-HJ-Z] ?\d{3,5},? ?\d{3,5}$/;

/** Decides what someone is looking for, from what they typed and where their map is. */
export function classifyQuery(text: string, mapCentre?: Position): ClassifiedQuery {
    const references = referencesIn(text);
    const [first] = references;
    const start = text.slice(0, REFERENCE_MAX_CHARS);
    const tidied = tidyReference(start);
    if (BRITISH_POSTCODE_START.test(tidied) || FRENCH_POSTCODE_START.test(tidied)) {
        return first && inGreatBritain(first.at)
            ? { kind: 'referenceOrPostcode', ...first }
            : { kind: 'words', text };
    }
    // This comes first, as ten figures also read as metres from the grid's origin, off Scilly.
    if (mapCentre && FIGURES_ALONE.test(tidied)) {
        const [lettered] = referencesIn(withNearestLetters(tidied, mapCentre) ?? '');
        if (lettered) return { kind: 'lettersAssumed', ...lettered };
    }
    if (references.length > 1) return { kind: 'ambiguous', references };
    if (first) return { kind: 'reference', ...first };

    const [link] = start.match(LINK) ?? [];
    if (link) {
        const words = queryInLink(link);
        return words ? { kind: 'words', text: words } : { kind: 'linkWithoutPosition' };
    }
    if (IRISH_GRID.test(tidied)) return { kind: 'irishGrid' };
    return ATTEMPTS.some((form) => form.test(tidied))
        ? { kind: 'malformed' }
        : { kind: 'words', text };
}
