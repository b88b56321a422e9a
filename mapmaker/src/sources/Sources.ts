import { TerrainSource } from './TerrainSource';
import { VectorSource } from './VectorSource';

export interface SourcePaths {
    vectors: string;
    terrain: string;
}

export interface Sources {
    vectors: VectorSource;
    terrain: TerrainSource;
}

export async function openSources(paths: SourcePaths): Promise<Sources> {
    return {
        vectors: await VectorSource.open(paths.vectors),
        terrain: await TerrainSource.open(paths.terrain),
    };
}
