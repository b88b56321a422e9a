import { type Ground, GroundHeights, PathNetwork, type SheetFiles } from '@hachure/core';
import { runEnrichTask } from '../src/enrich/tasks';
import { cornersOf } from '../src/geometry/plane';
import type { Sources } from '../src/sources/Sources';

/** All that the sources cover as one sheet, whose files are made only when they are read. */
export function groundFrom(sources: Sources): Ground {
    const bbox = sources.vectors.bounds!;
    const sheet: SheetFiles = {
        bbox,
        outline: cornersOf(bbox),
        async read(name) {
            const [kind, x, y] = name.split('/') as ['heights' | 'paths', string, string];
            const tiles = [{ z: 13, x: Number(x), y: Number(y) }];
            return (await runEnrichTask(sources, { kind, tiles }))[0]!.bytes;
        },
    };
    return { paths: new PathNetwork([sheet]), heights: new GroundHeights([sheet]) };
}
