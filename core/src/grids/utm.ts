import Mgrs, { LatLon, Utm } from 'geodesy/mgrs.js';
import { type Position, wrapLonDeg } from '../geo/position';
import { type GridPoint, placeInSquare, readFigures, readMetres, type Square } from './squares';

/** UTM runs from 80° S to 84° N, but geodesy refuses the corners of the last few kilometres. */
export const UTM_SOUTH_DEG = -79.98;
export const UTM_NORTH_DEG = 83.96;

/** From the south. X is half as tall again as the others. */
const BANDS = 'CDEFGHJKLMNPQRSTUVWXX';
const BAND_DEG = 8;
/** A paper map gives one band for a sheet that may stray into the next. */
const BAND_SLACK_DEG = 0.5;
const BAND_S_NORTHINGS_M = [3_500_000, 4_480_000] as const;
const FALSE_NORTHING_M = 10_000_000;

const bandAt = (lat: number) => BANDS.charAt(Math.floor(lat / BAND_DEG) + BANDS.indexOf('N'));

/** '31U 452482 5411717', truncated to the metre. Null near the poles, where there is no UTM. */
export function toUtm({ lat, lon }: Position): string | null {
    if (!(lat >= UTM_SOUTH_DEG && lat <= UTM_NORTH_DEG)) return null;
    const { zone, easting, northing } = new LatLon(lat, wrapLonDeg(lon)).toUtm();
    return `${zone}${bandAt(lat)} ${Math.floor(easting)} ${String(Math.floor(northing)).padStart(7, '0')}`;
}

/** Northings here and in `fromUtm` are negative south of the equator, so that they run across it. */
export function projectUtm(at: Position, inZone?: number): GridPoint & { zone: number } {
    const { zone, easting, northing } = new LatLon(at.lat, wrapLonDeg(at.lon)).toUtm(inZone);
    return { zone, easting, northing: at.lat < 0 ? northing - FALSE_NORTHING_M : northing };
}

export function fromUtm(zone: number, { easting, northing }: GridPoint): Position {
    const utm =
        northing < 0
            ? new Utm(zone, 'S', easting, northing + FALSE_NORTHING_M)
            : new Utm(zone, 'N', easting, northing);
    const { lat, lon } = utm.toLatLon();
    return { lat, lon };
}

/** Reads tidied text such as '30U 486382 6033608', or its military form, '30U VF 863 336'. */
export function parseUtm(text: string): Position | null {
    const [, digits, letter, rest] = /^(\d\d?) ?([C-HJ-NP-X]),? ?(.+)$/.exec(text) ?? [];
    if (!letter || !rest) return null;
    const zone = Number(digits);
    try {
        const square = readMetres(rest) ?? readMilitarySquare(zone, letter, rest);
        return square && locate(zone, letter, square);
    } catch (error) {
        // This is how geodesy refuses a zone, a square or a distance that does not exist.
        if (error instanceof RangeError) return null;
        throw error;
    }
}

function readMilitarySquare(zone: number, band: string, text: string): Square | null {
    const [, column, row, figures = ''] = /^([A-Z])([A-Z])([\d ,]+)$/.exec(text) ?? [];
    const within = readFigures(figures);
    if (!column || !row || !within) return null;
    const corner = new Mgrs(zone, band, column, row, within.easting, within.northing).toUtm();
    return { easting: corner.easting, northing: corner.northing, sideM: within.sideM };
}

/** The letter is a band, which the northing must bear out, or else N or S for a hemisphere. */
function locate(zone: number, letter: string, square: Square): Position | null {
    const [bandSouthM, bandNorthM] = BAND_S_NORTHINGS_M;
    const fitsBandS = square.northing >= bandSouthM && square.northing <= bandNorthM;
    const namesSouth = letter === 'S' && !fitsBandS;
    const at = placeInSquare(
        {
            ...square,
            northing: square.northing - (namesSouth || letter < 'N' ? FALSE_NORTHING_M : 0),
        },
        (point) => fromUtm(zone, point),
        (place) => toUtm(place)?.startsWith(`${zone}${letter}`) ?? false,
    );
    const nearBands = [bandAt(at.lat - BAND_SLACK_DEG), bandAt(at.lat + BAND_SLACK_DEG)];
    return namesSouth || letter === 'N' || nearBands.includes(letter) ? at : null;
}
