import { readFile } from 'node:fs/promises';

/** Not by `import`, which would hold the megabytes for as long as the server runs. */
export async function readPackagedList<Item>(specifier: string): Promise<Item[]> {
    return JSON.parse(await readFile(require.resolve(specifier), 'utf8'));
}
