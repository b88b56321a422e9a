import { decodeXML } from 'entities/decode';
import type { TrackPoint } from '../records';

export type Attributes = Record<string, string | undefined>;

const YEAR_2200_MS = Date.UTC(2200, 0);

// Programs write -32768, 9999 or the year 1 for a value that they do not have.
export const isHeightM = (heightM: number) => heightM > -500 && heightM < 9000;
export const isTimeMs = (timeMs: number) => timeMs >= 0 && timeMs < YEAR_2200_MS;
export const isSpeedMPerS = (speed: number) => speed >= 0 && speed < 340;

/** Null if its latitude or longitude is missing or impossible. */
export function readPoint(attributes: Attributes): TrackPoint | null {
    const lat = readDecimal(attributes.lat);
    const lon = readDecimal(attributes.lon);
    const isPossible = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
    return isPossible ? { lat, lon, ele: null, t: null, acc_m: null, speed_ms: null } : null;
}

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

/** A description as plain text. Web tools put HTML in them. */
export function readNote(xml: string): string | null {
    return (
        readName(xml)
            ?.replace(/<\/?[a-z][^<>]*>/gi, ' ')
            .trim() || null
    );
}

/** The attributes of our own <hachure:figures>, leaving out any that make no sense. */
export function readFigures(attributes: Attributes): Record<string, unknown> {
    const figures: Record<string, unknown> = {};
    for (const key of ['distance_m', 'ascent_m', 'max_speed_ms']) {
        const amount = readDecimal(attributes[key]);
        if (amount >= 0 && amount < Infinity) figures[key] = amount;
    }
    for (const key of ['started_at', 'ended_at']) {
        const timeMs = readTimeMs(attributes[key] ?? '');
        if (isTimeMs(timeMs)) figures[key] = new Date(timeMs).toISOString();
    }
    if (attributes.ascent_partial === 'true') figures.ascent_partial = true;
    return figures;
}
