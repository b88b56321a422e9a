// Dangerous paths that no tag marks, found from the ground that they cross.
import { toPixel, toPixels, worldM } from '../geometry/frame';
import { resampled } from '../geometry/lines';
import {
    between,
    boxesMeet,
    boxOf,
    distance,
    type Line,
    multiples,
    type Point,
} from '../geometry/plane';
import { gradientOf } from '../terrain/hachures';
import { type Raster, resample } from '../terrain/resample';
import { coverTest } from './areas';
import { type Features, isPath, type Way } from './features';

const STEEP_PATH = gradientOf(40);
/** The gradient is measured along the path, over this length, so zigzags count as easy. */
const WINDOW_M = 50;
/** In the Alps, what is mapped as a path above this height is a mountaineers' route. */
const SNOW_LINE_M = 3200;
/** A hazard starts and ends within this distance of where it should. */
const STEP_M = 15;
/** Two lines simplified from the same way stay this close together. */
const SAME_WAY_M = 3;
/** Heights are sampled every 2 pixels of this zoom: about 25 m. */
const HEIGHTS_ZOOM = 12;

function densified(line: Line): Line {
    const step = STEP_M / worldM(line[0]!);
    return line.flatMap((from, index) => {
        const to = line[index + 1];
        if (!to) return [from];
        const count = Math.ceil(distance(from, to) / step);
        return multiples(1, 0, count - 1).map((part) => between(from, to, part / count));
    });
}

/** Cuts a way wherever a hazard starts or ends. `marked` has a value for each segment of `line`. */
function splitAtHazard(
    way: Way,
    marking: Pick<Way, 'hazard' | 'name'>,
    line: Line,
    marked: boolean[],
): Way[] {
    if (!marked.includes(true)) return [way];
    const starts = [...marked.keys()].filter((index) => marked[index] !== marked[index - 1]);
    return starts.map((start, piece) => ({
        ...way,
        line: line.slice(start, (starts[piece + 1] ?? marked.length) + 1),
        ...(marked[start] && marking),
    }));
}

/** The ways, with each stretch of path that lies on ice cut out and marked. */
export function markGlacierPaths(features: Features): Way[] {
    if (!features.areas.some(({ kind }) => kind === 'glacier')) return features.ways;
    const isIce = coverTest(features, 'glacier');
    return features.ways.flatMap((way) => {
        if (!isPath(way) || way.structure) return way;
        const line = densified(way.line);
        const onIce = line.slice(1).map((to, index) => isIce(between(line[index]!, to)));
        return splitAtHazard(way, { hazard: 'glacier' }, line, onIce);
    });
}

/** The ways, with each stretch of path that runs along a scramble's line cut out and marked. */
export function markPathsAlong(ways: Way[], scramble: Way): Way[] {
    const reach = SAME_WAY_M / worldM(scramble.line[0]!);
    const points = resampled(scramble.line, reach);
    const isAlong = (at: Point) => points.some((point) => distance(point, at) <= reach);
    return ways.flatMap((way) => {
        if (!isPath(way) || way.hazard || !boxesMeet(boxOf(way.line), boxOf(points))) return way;
        const line = densified(way.line);
        const along = line.slice(1).map((to, index) => isAlong(line[index]!) && isAlong(to));
        return splitAtHazard(way, { hazard: 'scramble', name: scramble.name }, line, along);
    });
}

function steepSegments(line: Line, heightsM: number[]): boolean[] {
    const lengthsM = line.slice(1).map((to, index) => distance(line[index]!, to) * worldM(to));
    const steep = lengthsM.map((_, index) => heightsM[index]! > SNOW_LINE_M);
    for (const start of lengthsM.keys()) {
        let [end, runM] = [start, 0];
        while (runM < WINDOW_M && end < lengthsM.length) runM += lengthsM[end++]!;
        const riseM = Math.abs(heightsM[end]! - heightsM[start]!);
        if (riseM >= STEEP_PATH * Math.max(runM, WINDOW_M)) steep.fill(true, start, end);
    }
    return steep;
}

/** The ways, with each very steep or very high stretch of ungraded path marked as a scramble. */
export async function markSteepPaths(ways: Way[], terrain: Raster): Promise<Way[]> {
    const isUngraded = ({ kind, sacScale, hazard, structure, steps }: Way) =>
        kind === 'path' && !(sacScale ?? hazard ?? structure ?? steps);
    const points = ways.filter(isUngraded).flatMap(({ line }) => line);
    if (points.length === 0) return ways;
    const frame = { zoom: HEIGHTS_ZOOM, box: boxOf(toPixels(points, HEIGHTS_ZOOM)) };
    const heights = await resample(terrain, frame, 2, 0);
    return ways.flatMap((way) => {
        if (!isUngraded(way)) return way;
        const line = densified(way.line);
        const heightsM = line.map((point) => heights.at(toPixel(point, HEIGHTS_ZOOM)));
        return splitAtHazard(way, { hazard: 'scramble' }, line, steepSegments(line, heightsM));
    });
}
