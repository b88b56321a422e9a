import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { toWorld } from '../../geometry/frame';
import type { Point } from '../../geometry/plane';
import { reading } from '../../InputError';

export interface Hill {
    name: string;
    /** In world units. */
    at: Point;
    heightM: number;
    /** How far one must descend to reach higher ground. */
    dropM: number;
}

type Row = Record<'Name' | 'Metres' | 'Drop' | 'Latitude' | 'Longitude', string>;

/** The Database of British and Irish Hills, the most prominent first. */
export async function readHills(path: string): Promise<Hill[]> {
    const rows = await reading(path, 'a table of hills', async () =>
        parse<Row>(await readFile(path), { columns: true, trim: true, bom: true }),
    );
    return rows
        .map((row) => ({
            // Other names and spellings follow a dash, or come in brackets.
            name: row.Name.split(/ - | [[(]/)[0]!,
            at: toWorld([Number(row.Longitude), Number(row.Latitude)]),
            heightM: Math.round(Number(row.Metres)),
            dropM: Number(row.Drop),
        }))
        .sort((a, b) => b.dropM * b.heightM - a.dropM * a.heightM);
}
