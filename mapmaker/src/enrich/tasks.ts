import {
    HEIGHTS_ZOOM,
    heightsFile,
    type Outline,
    type PackageFile,
    PATHS_ZOOM,
    pathsFile,
    type Tile,
} from '@hachure/core';
import { tilesUnder } from '../package/coverage';
import { intoParts } from '../package/writePackage';
import type { Sources } from '../sources/Sources';
import { heightsFor } from '../terrain/heights';
import { namesFor } from './names';
import { pathsFor } from './paths';

/** The work of making one part of a package. It is plain data, so a thread can be given it. */
export type EnrichTask =
    { kind: 'names'; outline: Outline } | { kind: 'heights' | 'paths'; tiles: Tile[] };

export function enrichTasks(outline: Outline): EnrichTask[] {
    return [
        { kind: 'names', outline },
        ...intoParts(tilesUnder(outline, HEIGHTS_ZOOM), heightsFile).map((tiles) => ({
            kind: 'heights' as const,
            tiles,
        })),
        ...intoParts(tilesUnder(outline, PATHS_ZOOM), pathsFile).map((tiles) => ({
            kind: 'paths' as const,
            tiles,
        })),
    ];
}

export async function runEnrichTask(sources: Sources, task: EnrichTask): Promise<PackageFile[]> {
    if (task.kind === 'names') return [await namesFor(sources, task.outline)];
    const files: PackageFile[] = [];
    for (const tile of task.tiles) {
        files.push(
            await (task.kind === 'paths'
                ? pathsFor(sources, tile)
                : heightsFor(sources.terrain, tile)),
        );
    }
    return files;
}
