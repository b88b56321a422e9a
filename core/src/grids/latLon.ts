import { type Position, wrapLonDeg } from '../geo/position';

/** '54.46575, -3.21548'. Five places are about a metre. */
export function toLatLon({ lat, lon }: Position): string {
    const printed = (deg: number) => deg.toFixed(5).replace('-0.00000', '0.00000');
    return `${printed(lat)}, ${printed(wrapLonDeg(Number(lon.toFixed(5))))}`;
}

/** One angle as it was written. O is the French west; LAT and LON only say which angle it is. */
interface Half {
    label?: string;
    angle?: string;
}

const LABEL = '(LAT|LON|[NSEWO])';
const LABELS_FIRST = new RegExp(`^${LABEL} ?([^A-Z,]+?),? ?${LABEL} ?([^A-Z,]+)$`);
const LABELS_LAST = new RegExp(`^([^A-Z,]+?) ?${LABEL},? ?([^A-Z,]+?) ?${LABEL}$`);

const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?|\.\d+)`;
const ANGLE = new RegExp(`^([-+])? ?${NUMBER}°?(?: ${NUMBER}'?(?: ${NUMBER}"?)?)?$`);

const AMBIGUOUS = [
    /^[\d ]+$/, // '021 067' may be a grid reference without its letters
    /^-?\d+,\d+,\d+$/, // '45,6,86' divides in two ways
    /[\d°'"] - /, // The dash in '45.83 - 6.86' may or may not be a minus
];

/** Reads tidied text: two angles in degrees, with or without minutes, seconds and compass letters. */
export function parseLatLon(text: string): Position | null {
    if (AMBIGUOUS.some((form) => form.test(text))) return null;

    const halves = splitInTwo(withPlainAngles(text));
    if (!halves) return null;
    const [north, east] = isLongitude(halves[0]) ? [halves[1], halves[0]] : halves;
    if (isLongitude(north) || (east.label && !isLongitude(east))) return null;

    const lat = readAngleDeg(north);
    const lon = readAngleDeg(east);
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

const isLongitude = ({ label = '' }: Half) => ['E', 'W', 'O', 'LON'].includes(label);

function withPlainAngles(text: string): string {
    const pointed = text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
    const unnamed = pointed.replace(/(LAT|LON) ?/g, '');
    return (/[NSEWO]/.test(unnamed) ? unnamed : pointed)
        .replace(/ ?([°'"]) ?/g, '$1 ')
        .replace(/ ,/g, ',')
        .trim();
}

function splitInTwo(text: string): [Half, Half] | null {
    const first = LABELS_FIRST.exec(text);
    if (first) {
        return [
            { label: first[1], angle: first[2] },
            { label: first[3], angle: first[4] },
        ];
    }
    const last = LABELS_LAST.exec(text);
    if (last) {
        return [
            { angle: last[1], label: last[2] },
            { angle: last[3], label: last[4] },
        ];
    }

    // The second angle starts at a comma, a sign or a number of degrees, or failing those, halfway.
    const marked = text.split(/, ?| (?=[-+]|[\d.]+°)/);
    const parts = marked.length > 1 ? marked : text.split(' ');
    if (marked.length > 2 || parts.length % 2 !== 0) return null;
    const half = parts.length / 2;
    return [{ angle: parts.slice(0, half).join(' ') }, { angle: parts.slice(half).join(' ') }];
}

/** NaN for what is no angle. */
function readAngleDeg({ label = '', angle = '' }: Half): number {
    const [, sign, degrees, minutes = 0, seconds = 0] = ANGLE.exec(angle) ?? [];
    const hasFractionBeforeEnd = /\..* /.test(angle);
    if (hasFractionBeforeEnd || Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
    const sizeDeg = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
    return sign === '-' || ['S', 'W', 'O'].includes(label) ? -sizeDeg : sizeDeg;
}
