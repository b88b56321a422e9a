import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { toWorld, worldM } from '../geometry/frame';
import { distance, type Point } from '../geometry/plane';
import { reading } from '../InputError';
import type { Spot } from './features';

export interface Hill {
    name: string;
    otherNames: string[];
    /** In world units. */
    at: Point;
    heightM: number;
    /** How far one must descend to reach higher ground. */
    dropM: number;
}

const COLUMNS = ['Name', 'Metres', 'Drop', 'Latitude', 'Longitude'] as const;
type Row = Record<(typeof COLUMNS)[number], string>;

const SAME_SUMMIT_M = 80;

function toHill(row: Row): Hill {
    const missing = COLUMNS.find((column) => !(column in row));
    if (missing) throw new Error(`it has no ${missing} column.`);
    // Other names follow a dash or are in square brackets. Round ones tell namesakes apart.
    const [name = '', ...otherNames] = row.Name.replace(/ \(.*?\)/g, '')
        .split(/ - |[[\]]/)
        .map((part) => part.trim())
        .filter(Boolean);
    return {
        name,
        otherNames,
        at: toWorld([Number(row.Longitude), Number(row.Latitude)]),
        heightM: Math.round(Number(row.Metres)),
        dropM: Number(row.Drop),
    };
}

/** The Database of British and Irish Hills, the highest and most prominent first. */
export async function readHills(path: string): Promise<Hill[]> {
    const hills = await reading(path, 'a table of hills', async () =>
        parse<Hill, Row>(await readFile(path), {
            columns: true,
            trim: true,
            bom: true,
            on_record: toHill,
        }),
    );
    return hills.sort((a, b) => b.dropM * b.heightM - a.dropM * a.heightM);
}

/** Gives a named summit the names that the table has for the hill at the same place. */
export function withHillNames(spot: Spot, hills: Hill[]): Spot {
    if (spot.kind !== 'summit' || !spot.name) return spot;
    const reach = SAME_SUMMIT_M / worldM(spot.at);
    const hill = hills.find(({ at }) => distance(at, spot.at) < reach);
    if (!hill) return spot;
    const [, ...otherNames] = new Set([
        spot.name,
        ...(spot.otherNames ?? []),
        hill.name,
        ...hill.otherNames,
    ]);
    return otherNames.length > 0 ? { ...spot, otherNames } : spot;
}
