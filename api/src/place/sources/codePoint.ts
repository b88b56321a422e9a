import { parseReference } from '@hachure/core';
import { z } from 'zod';
import { type Entry, postcodeEntry } from '../interfaces/entry';
import { readPostcode } from '../postcodes';
import { Districts } from './Districts';
import { readRows } from './table';

const metres = z.string().regex(/^\d{1,7}$/, 'is not whole metres');

const format = {
    row: z.object({
        postcode: z
            .string()
            .regex(/^[a-z]{1,2}\d[a-z\d]?\s*\d[a-z]{2}$/i, 'is not a full postcode'),
        eastings: metres,
        northings: metres,
    }),
    unheaded:
        'postcode quality eastings northings country nhs_region nhs county district ward'.split(
            ' ',
        ),
};

/** Ordnance Survey's Code-Point Open. Each area is a source, since each comes as its own file. */
export async function* readCodePoint(paths: string[]): AsyncGenerator<Entry> {
    const districts = new Districts();
    for await (const { postcode, eastings, northings } of readRows(paths, format)) {
        const at = parseReference(`${eastings.padStart(6, '0')}, ${northings.padStart(6, '0')}`);
        // One that has not been surveyed is given as 0, 0.
        if (!at) continue;
        const { key, district } = readPostcode(postcode)!;
        const source = `code-point ${key.replace(/\d.*/, '')}`;
        const site = { source, name: key.toUpperCase(), county: null, ...at };
        districts.add(district!, site);
        yield postcodeEntry(site, key);
    }
    yield* districts.entries();
}
