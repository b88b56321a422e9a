import { searchKey } from '@hachure/core';

const OUTWARD = String.raw`[a-z]{1,2}\d[a-z\d]?`;
const BRITISH_WHOLE = new RegExp(String.raw`^(${OUTWARD})(\d[a-z]{1,2})$`);
const BRITISH_START = new RegExp(String.raw`^(${OUTWARD}) ?(\d)?$`);
/** Also as in an address: "F-74400 Chamonix". */
const FRENCH = /^(?:f ?)?(\d\d ?\d{3}\b|\d{1,4}$)/;
const WHOLE_IN_ADDRESS = new RegExp(String.raw`\b(${OUTWARD} ?\d[a-z]{2}|\d{5})\b`);

export interface Postcode {
    /** As it is filed: 'ca12 4ab', 'ca12 4', 'ca12' or '74400'. */
    key: string;
    /** Its first half, if it is British. */
    district?: string;
    isWhole: boolean;
}

/** Reads a postcode, or the start of one, in any case and spacing. */
export function readPostcode(text: string): Postcode | null {
    const typed = searchKey(text).replace(/^([a-z]{1,2}) (?=\d)/, '$1');
    const french = FRENCH.exec(typed)?.[1]?.replace(' ', '');
    if (french) return { key: french, isWhole: french.length === 5 };

    const british = BRITISH_WHOLE.exec(typed.replaceAll(' ', '')) ?? BRITISH_START.exec(typed);
    if (!british) return null;
    const [, district, inward = ''] = british;
    return { key: `${district} ${inward}`.trim(), district, isWhole: inward.length === 3 };
}

/** A whole postcode among other words. */
export function postcodeInAddress(text: string): Postcode | null {
    const [found] = WHOLE_IN_ADDRESS.exec(searchKey(text)) ?? [];
    return found ? readPostcode(found) : null;
}
