import { readHills } from './hills';
import { TerrainSource } from './TerrainSource';
import { VectorSource } from './VectorSource';

export interface SourcePaths {
    vectors: string;
    terrain: string;
    /** A table of hills, for their second names. */
    hills?: string;
}

export interface Sources {
    vectors: VectorSource;
    terrain: TerrainSource;
}

export async function openSources(paths: SourcePaths): Promise<Sources> {
    return {
        vectors: await VectorSource.open(
            paths.vectors,
            paths.hills ? await readHills(paths.hills) : [],
        ),
        terrain: await TerrainSource.open(paths.terrain),
    };
}
