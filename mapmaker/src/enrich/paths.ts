import {
    ACCESS,
    ascentM,
    CELL_UNITS,
    ICE_COLUMNS,
    type PackageFile,
    type PathEdge,
    pathsFile,
    type Tile,
    writePathCell,
} from '@hachure/core';
import { toPixel, worldM } from '../geometry/frame';
import { resampled } from '../geometry/lines';
import { clamp, type Line, multiples, type Point } from '../geometry/plane';
import { coverTest } from '../sources/areas';
import { markSteepPaths } from '../sources/hazards';
import type { Sources } from '../sources/Sources';
import { heightsOver } from '../terrain/heights';
import { accessOf, edgeKindOf } from './access';
import { joinChains } from './chains';
import { splitAtJunctions } from './junctions';

const CLIMB_STEP_M = 25;
/** The borders of source tiles, down to zoom 16, fall on multiples of this. */
const SEAM_UNITS = CELL_UNITS / 8;

type Edge = Omit<PathEdge, 'climbsM'>;

const isOnSeam = ([x, y]: Point) => x % SEAM_UNITS === 0 || y % SEAM_UNITS === 0;
/** Joining can turn a line round, so one-way edges stay apart. */
const areAlike = (a: Edge, b: Edge) =>
    !(a.access & ACCESS.oneWay) &&
    a.kind === b.kind &&
    a.access === b.access &&
    a.hazard === b.hazard &&
    a.name === b.name;

/** One cell of the path graph. It depends on nothing but the sources, so every sheet's copy agrees. */
export async function pathsFor({ vectors, terrain }: Sources, cell: Tile): Promise<PackageFile> {
    const across = 2 ** cell.z;
    const toWorld = ([x, y]: Point): Point => [
        (cell.x + x / CELL_UNITS) / across,
        (cell.y + y / CELL_UNITS) / across,
    ];
    const toUnits = ([x, y]: Point) =>
        [x * across - cell.x, y * across - cell.y].map((share) =>
            Math.round(clamp(share, 0, 1) * CELL_UNITS),
        ) as Point;
    const unitM = worldM(toWorld([0, 0])) / across / CELL_UNITS;

    const features = vectors.featuresIn([
        ...toWorld([1, 1]),
        ...toWorld([CELL_UNITS - 1, CELL_UNITS - 1]),
    ]);
    const hasRightsOfWay = features.ways.some(({ rightOfWay }) => rightOfWay);
    const open = features.ways.filter((way) => edgeKindOf(way) && accessOf(way, hasRightsOfWay));
    const pieces = (await markSteepPaths(open, terrain)).map((way) => ({
        line: (way.oneWay === 'backwards' ? way.line.toReversed() : way.line).map(toUnits),
        structure: way.structure,
        kind: edgeKindOf(way)!,
        access: accessOf(way, hasRightsOfWay),
        hazard: way.hazard ?? null,
        name: way.hazard && way.name,
    }));
    const edges = joinChains(splitAtJunctions(pieces, unitM, isOnSeam), areAlike);

    const heights = await heightsOver(terrain, cell);
    const climbsOf = (line: Line): PathEdge['climbsM'] => {
        const heightsM = [...resampled(line, CLIMB_STEP_M / unitM), line.at(-1)!]
            .map((point) => heights.at(toPixel(toWorld(point), cell.z)))
            .filter(Number.isFinite);
        return [ascentM(heightsM) ?? 0, ascentM(heightsM.toReversed()) ?? 0];
    };
    const isIce = coverTest(features, 'glacier');
    const middles = multiples(1, 0, ICE_COLUMNS - 1).map(
        (column) => ((column + 0.5) * CELL_UNITS) / ICE_COLUMNS,
    );
    return {
        name: pathsFile(cell),
        bytes: writePathCell(
            cell,
            edges.map((edge) => ({ ...edge, climbsM: climbsOf(edge.line) })),
            middles.flatMap((y) => middles.map((x) => isIce(toWorld([x, y])))),
        ),
    };
}
