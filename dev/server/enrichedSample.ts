import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { cachedPackage, runMapmaker } from './cachedPackage';

/** The folder under `geodata/` that each sample was drawn from. */
const AREAS: [fileName: RegExp, area: string][] = [
    [/^gb\.\d+k\.ny/, 'lake-district'],
    [/^fr\.25k\.32tlr/, 'chamonix'],
];

/** A copy of a sample with names, heights and paths, or the sample itself if its data is missing. */
export async function enrichedSample(zipPath: string, openDataDir: string): Promise<string> {
    const name = basename(zipPath);
    const area = AREAS.find(([pattern]) => pattern.test(name))?.[1];
    const folder = area && join(openDataDir, 'geodata', area);
    if (!folder || !existsSync(folder)) return zipPath;
    const files = readdirSync(folder).map((file) => join(folder, file));
    const vectors = files.find((file) => file.endsWith('.mbtiles'));
    const terrain = files.find((file) => file.endsWith('.tif'));
    if (!vectors || !terrain) return zipPath;
    return cachedPackage(name, [zipPath, vectors, terrain], (out) =>
        runMapmaker('enrich', zipPath, '--vectors', vectors, '--terrain', terrain, '--out', out),
    );
}
