import { z } from 'zod';
import { type Entry, placeEntries } from '../interfaces/entry';
import { decimal, latitude, longitude, placeName, utf8Text } from './cells';
import { readRows } from './table';

const format = {
    row: z.object({ name: placeName, county: utf8Text, metres: decimal, latitude, longitude }),
};

/** The Database of British and Irish Hills. */
export async function* readHills(paths: string[]): AsyncGenerator<Entry> {
    for await (const row of readRows(paths, format)) {
        yield* placeEntries('hills', {
            // Other names are in square brackets. Round ones only tell namesakes apart.
            name: row.name
                .replace(/ \(.*?\)/g, '')
                .replaceAll('[', '(')
                .replaceAll(']', ')'),
            kind: 'summit',
            county: row.county || null,
            lat: row.latitude,
            lon: row.longitude,
            height_m: Math.round(row.metres),
        });
    }
}
