import { type Manifest, openPackage, verifyPart } from '@hachure/core';
import { sha256 } from '@hachure/core/node';
import { InputError } from '../InputError';
import { withSourceCredits } from '../package/credits';
import { withPackageFile } from '../package/withPackageFile';
import { writePackage } from '../package/writePackage';
import { checkSources } from '../sheet/checkSources';
import type { Sources } from '../sources/Sources';
import { enrichTasks, runEnrichTask } from './tasks';

export interface EnrichOptions {
    edition?: number;
    terrainCredit?: string;
    hills?: string;
}

/** Writes a sheet's pictures, untouched, with fresh names, heights and paths. It may replace itself. */
export function enrichPackage(
    path: string,
    toPath: string,
    sources: Sources,
    options: EnrichOptions,
): Promise<Manifest> {
    return withPackageFile(path, async (file) => {
        const { manifest, readPart } = await openPackage(file);
        if (manifest.kind !== 'sheet') throw new InputError(`${path} is a basic map, not a sheet.`);
        const found = await checkSources(sources, manifest.outline);
        if ('problem' in found) throw new InputError(`Cannot enrich ${path}: ${found.problem}.`);

        const { format, parts, ...sheet } = manifest;
        const tasks = enrichTasks(sheet.outline);
        async function* contents() {
            for (const part of parts) {
                if (tasks.some(({ kind }) => part.id.startsWith(kind))) continue;
                const files = await readPart(part);
                // The new package hashes them afresh, which would hide any damage.
                await verifyPart(part, files, sha256);
                yield files;
            }
            for (const task of tasks) yield await runEnrichTask(sources, task);
        }
        const description = {
            ...sheet,
            version: options.edition ?? sheet.version,
            landmarks: sheet.landmarks.length > 0 ? sheet.landmarks : found.landmarks,
            attribution: withSourceCredits(
                sheet.attribution,
                sheet.country,
                options.terrainCredit,
                options.hills,
            ),
        };
        return writePackage(toPath, description, contents());
    });
}
