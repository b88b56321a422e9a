import { searchKey } from '@hachure/core';
import { z } from 'zod';
import { type Entry, summitAt } from '../interfaces/entry';
import { decimal, latitude, longitude, placeName, utf8Text } from './cells';
import { readRows } from './table';

const format = {
    row: z.object({ name: placeName, county: utf8Text, metres: decimal, latitude, longitude }),
};

/** The Database of British and Irish Hills. "Snowdon - Yr Wyddfa" is filed under both names. */
export async function* readHills(paths: string[]): AsyncGenerator<Entry> {
    for await (const { name, county, metres, latitude: lat, longitude: lon } of readRows(
        paths,
        format,
    )) {
        const shown = name.replaceAll('[', '(').replaceAll(']', ')');
        const summit = summitAt(
            { source: 'hills', name: shown, county: county || null, lat, lon },
            metres,
        );
        for (const key of new Set(name.split(/ - |\[/).map(searchKey))) yield { ...summit, key };
    }
}
