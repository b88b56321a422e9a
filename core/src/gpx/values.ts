import { decodeXML } from 'entities/decode';

/** NaN for what is no number. Programs on French phones sometimes write a decimal comma. */
export function readDecimal(text = ''): number {
    return Number(text) || (text.trim() ? Number(text.replace(',', '.')) : NaN);
}

const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const ANY_TIME =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([-+]\d\d):?(\d\d)?)?$/i;

/**
 * Milliseconds since 1970, or NaN. Engines agree on only one spelling, so others are put into it.
 * A time with no zone is UTC in GPX, where JavaScript would take it as local.
 */
export function readTimeMs(text: string): number {
    if (UTC_TIME.test(text)) return Date.parse(text);
    const parts = ANY_TIME.exec(text.trim());
    if (!parts) return NaN;
    const [, day, minute, second = '00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] =
        parts;
    const ms = fraction.padEnd(3, '0').slice(0, 3);
    return Date.parse(`${day}T${minute}:${second}.${ms}${zoneHours}:${zoneMinutes}`);
}

/** Space round a name is only layout, unless it was written as a character reference. */
export function readName(xml: string): string | null {
    return decodeXML(xml.trim().replace(/\r\n?/g, '\n')) || null;
}
