import { type OperatorContext, PLACE_READERS, type PlaceFormat } from '@hachure/api';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

const FILE_NAMES: [PlaceFormat, RegExp][] = [
    ['postal', /^gazetteer.(postcodes-|GB[._]|FR\.)/i],
    ['code-point', /^gazetteer.codepo/i],
    ['hills', /^gazetteer.(hill|DoBIH)/i],
    ['vectors', /^national.+\.mbtiles$/],
];

/** Imports the files of names under a folder of open data, unless their kind is loaded already. */
export async function importFoundPlaces({ gazetteer }: OperatorContext, openDataDir: string) {
    const folder = join(openDataDir, 'geodata');
    const names = existsSync(folder) ? await readdir(folder, { recursive: true }) : [];
    const loaded = await gazetteer.sources();
    for (const [format, pattern] of FILE_NAMES) {
        const paths = names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
        if (paths.length === 0 || loaded.some((source) => source.startsWith(format))) continue;
        await gazetteer.load(PLACE_READERS[format](paths));
    }
}
