import { type Frame, worldBox } from '../geometry/frame';
import type { Features, Way } from '../sources/features';
import { markSteepPaths } from '../sources/hazards';
import type { Sources } from '../sources/Sources';
import { summitsOf, withSurroundings } from './importance';
import { withoutMinorPaths } from './mainPaths';
import { inPixels } from './Scene';
import { MAIN_PATHS_ZOOM } from './style/paths';

const MOUNTAIN_ISOLATION_M = 2000;

function mainWays(features: Features): Way[] {
    const mountains = summitsOf(features).filter(
        ({ isolationM }) => isolationM >= MOUNTAIN_ISOLATION_M,
    );
    return withoutMinorPaths(
        features.ways,
        mountains.map(({ at }) => at),
    );
}

/** The features under a frame, in its pixels, with the paths chosen and graded for its zoom. */
export async function featuresToDraw(
    { vectors, terrain }: Sources,
    frame: Frame,
): Promise<Features> {
    const box = worldBox(frame);
    const features = vectors.featuresIn(box);
    if (frame.zoom < MAIN_PATHS_ZOOM) return inPixels(features, frame.zoom);
    const ways =
        frame.zoom === MAIN_PATHS_ZOOM
            ? mainWays(vectors.featuresIn(withSurroundings(box)))
            : features.ways;
    return inPixels({ ...features, ways: await markSteepPaths(ways, terrain) }, frame.zoom);
}
