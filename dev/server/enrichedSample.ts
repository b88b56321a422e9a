import { existsSync, readdirSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { cachedPackage, runMapmaker } from './cachedPackage';
import { canPrepareSources, withPreparedSources } from './prepareSources';

/** The folder under `geodata/` that each sample was drawn from. */
const AREAS: [fileName: RegExp, area: string][] = [
    [/^gb\.\d+k\.ny/, 'lake-district'],
    [/^gb\.25k\.sk/, 'rutland'],
    [/^fr\.25k\.32tlr/, 'chamonix'],
];

/** A copy of a sample with names, heights and paths, or the sample itself if they cannot be made. */
export async function enrichedSample(zipPath: string, openDataDir: string): Promise<string> {
    const name = basename(zipPath);
    const area = AREAS.find(([pattern]) => pattern.test(name))?.[1];
    const folder = area && join(openDataDir, 'geodata', area);
    if (!folder || !existsSync(folder)) return zipPath;
    const files = readdirSync(folder).map((file) => resolve(folder, file));
    const [vectors, terrain, extract, terrainZip] = ['.mbtiles', '.tif', '.pbf', '.zip'].map(
        (ending) => files.find((file) => file.endsWith(ending)),
    );
    const enrichTo = (out: string) => (vectors: string, terrain: string) =>
        runMapmaker('enrich', zipPath, '--vectors', vectors, '--terrain', terrain, '--out', out);

    if (vectors && terrain)
        return cachedPackage(name, [zipPath, vectors, terrain], (out) =>
            enrichTo(out)(vectors, terrain),
        );
    if (extract && terrainZip && canPrepareSources())
        return cachedPackage(name, [zipPath, extract, terrainZip], (out) =>
            withPreparedSources(extract, terrainZip, enrichTo(out)),
        );
    return zipPath;
}
