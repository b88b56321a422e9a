import { distanceM, type Position } from '../geo/position';
import { parseLatLon } from './latLon';
import { degreesInLink, LINK } from './mapLinks';
import { parseLetteredGrid, parseNumericGrid } from './nationalGrid';
import { tidyReference } from './tidy';
import { parseUtm } from './utm';

/** Room for the longest links to web maps. */
export const REFERENCE_MAX_CHARS = 1000;
/** Room for one place written three ways, with no word between them. */
const RUN_MAX_CHARS = 120;
/** The diagonal of a six-figure reference's square. */
const SAME_POSITION_M = 150;

export interface Reference {
    at: Position;
    /** As it was written, to the same figures, in capitals. */
    text: string;
    grid: 'osgb' | 'utm' | 'latlon';
}

const LETTERS = 'A-ZÀ-Ž';
/** Few figures, so that a reference keeps its last ones before "Miles Platting". */
const MILES = String.raw`\d\d?(?:\.\d\d?)? ?MI(?:LES?)?`;
const QUANTITY = String.raw`(?<![\d.])(?:\d{1,4}(?:\.\d+)? ?(?:K?M|METRES|FT|YDS?|YARDS|[AP]M)|${MILES})\b`;
const REFERENCE_LETTERS = [
    String.raw`(?:LAT|LON|[NSEWOXY]|M[EN])(?![${LETTERS}'])`,
    String.raw`[HNST][A-Z] ?\d{3}`, // A National Grid square
    String.raw`(?<=(?<![\d.])\d\d? ?[C-X]? ?)[A-Z]{1,3}(?: [A-Z]{2})? ?\d{3}`, // A UTM band or square
].join('|');
/** What may stand round a reference, and is no part of one: a word, a height or a time. */
const OTHER_TEXT = new RegExp(
    String.raw`${QUANTITY}|(?<![${LETTERS}])(?!${REFERENCE_LETTERS})[${LETTERS}][${LETTERS}']*|[^${LETTERS}\d .,°'"+-]`,
);
/** Tidying leaves these of the words in "NY 215 072 West Wall" and "le refuge est 45.83, 6.86". */
const STRAY_COMPASS_LETTER =
    /^E (?![^A-Z]*[NS]\b)|^[NSW] (?=[A-Z]{2})|(?<=[HNST][A-Z][\d ]+),? [NSEW]$/g;

const digitsIn = (text: string) => text.replace(/\D/g, '').length;

function readTidied(text: string): Reference | null {
    const as = (grid: Reference['grid'], at: Position | null) => at && { at, text, grid };
    return (
        as('osgb', parseLetteredGrid(text) ?? parseNumericGrid(text)) ??
        as('utm', parseUtm(text)) ??
        as('latlon', parseLatLon(text))
    );
}

/** Among words, "10.30, 11.45" and "07700 900123" are more likely times or a phone number. */
function readUnmistakable(text: string): Reference | null {
    const isUnmistakable =
        digitsIn(text) >= 6 && /[A-Z°]|[ ,]-\d|[.,]\d{3}|\d{6}\D*\d{6}/.test(text);
    return isUnmistakable ? readTidied(text) : null;
}

/** Reads one or more references side by side. None unless they account for the whole run. */
function readRun(untrimmed: string): Reference[] {
    const run = tidyReference(untrimmed.replace(/^[ ,.-]* |[ -]+$/g, '')).replace(
        STRAY_COMPASS_LETTER,
        '',
    );
    if (run.length > RUN_MAX_CHARS) return [];
    const whole = readUnmistakable(run);
    if (whole) return [whole];
    for (const { index } of run.matchAll(/[,.]? /g)) {
        const first = readUnmistakable(run.slice(0, index));
        const rest = first ? readRun(run.slice(index)) : [];
        if (first && rest.length > 0) return [first, ...rest];
    }
    return [];
}

/** Each different position that a text gives, as a reference or a link, alone or among words. */
export function referencesIn(text: string): Reference[] {
    if (text.length > REFERENCE_MAX_CHARS) return [];
    const linked = (text.match(LINK) ?? []).flatMap(
        (link) => readTidied(degreesInLink(link) ?? '') ?? [],
    );
    const tidied = tidyReference(text.replace(LINK, ' '));
    const written = readTidied(tidied) ?? tidied.split(OTHER_TEXT).flatMap(readRun);
    return linked.concat(written).filter(({ at, text: own }, index, all) =>
        all.every((other, otherIndex) => {
            const isFiner = (digitsIn(other.text) - digitsIn(own) || otherIndex - index) > 0;
            return !isFiner || distanceM(at, other.at) > SAME_POSITION_M;
        }),
    );
}

/**
 * The place that a National Grid, UTM or latitude and longitude reference names. A grid reference
 * names a square, and gives its centre. Null if the text gives no position, or more than one.
 */
export function parseReference(text: string): Position | null {
    const [only, another] = referencesIn(text);
    return only && !another ? only.at : null;
}
