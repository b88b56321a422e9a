import { strFromU8, strToU8 } from 'fflate';
import type { Position } from '../geo/position';
import { PackageError } from './PackageError';

/** Every named thing on a sheet, whether or not there was room to letter it. */
export const NAMES_FILE = 'names/list.json';

export const NAME_KINDS = [
    'city',
    'town',
    'village',
    'hamlet',
    'farm',
    'summit',
    'pass',
    'crag',
    'water',
    'river',
    'glacier',
    'wood',
    'path',
    'road',
    'hut',
    'hostel',
    'campsite',
    'pub',
    'parking',
    'station',
    'locality',
] as const;

export type NameKind = (typeof NAME_KINDS)[number];

export interface SheetName extends Position {
    name: string;
    /** Such as Snowdon, for Yr Wyddfa. */
    other_names: string[];
    kind: NameKind;
    height_m: number | null;
}

type NameRow = [
    kind: NameKind,
    lon: number,
    lat: number,
    heightM: number | null,
    name: string,
    ...otherNames: string[],
];

// Checked by hand because a phone reads thousands of rows a sheet, without a JIT.
function isNameRow(row: unknown): row is NameRow {
    return (
        Array.isArray(row) &&
        row.length >= 5 &&
        Number.isFinite(row[1]) &&
        Number.isFinite(row[2]) &&
        (row[3] === null || Number.isFinite(row[3])) &&
        row.slice(4).every((name) => typeof name === 'string')
    );
}

export function writeNames(names: SheetName[]): Uint8Array {
    const toMetre = (deg: number) => Number(deg.toFixed(5));
    const rows = names.map(({ kind, lon, lat, height_m, name, other_names }): NameRow => {
        return [kind, toMetre(lon), toMetre(lat), height_m, name, ...other_names];
    });
    return strToU8(JSON.stringify(rows));
}

/** A kind that a later release added is read as a locality. */
export function readNames(file: Uint8Array): SheetName[] {
    let rows: unknown;
    try {
        rows = JSON.parse(strFromU8(file));
    } catch {
        throw new PackageError('corrupt', `${NAMES_FILE} is not JSON`);
    }
    if (!Array.isArray(rows) || !rows.every(isNameRow)) {
        throw new PackageError('corrupt', `${NAMES_FILE} is not a list of names`);
    }
    return rows.map((row) => ({
        name: row[4],
        other_names: row.slice(5) as string[],
        kind: NAME_KINDS.includes(row[0]) ? row[0] : 'locality',
        lon: row[1],
        lat: row[2],
        height_m: row[3],
    }));
}
