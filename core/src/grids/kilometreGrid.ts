import { type Bbox, centreOf } from '../geo/outline';
import { distanceM, type Position, positionBetween } from '../geo/position';
import { type GridInView, gridsInView } from './gridsInView';
import type { GridPoint } from './squares';

export interface GridLine {
    /** The same for a line wherever the view is, such as 'osgb:E321' or 'utm31:N5411'. */
    id: string;
    points: Position[];
}

/** From the centre to a corner. Beyond it the lines would be too close together to draw. */
const VIEW_MAX_RADIUS_M = 75_000;
/** Only blocks' corners are projected. Straight lines between them stray by under a metre. */
const BLOCK_KM = 4;
/** Grid north is at most 6° from true north, so a line drifts across the view by this share. */
const MAX_TILT = 0.11;

/**
 * The 1 km lines across a view: the National Grid's, or UTM's outside Great Britain. They run on
 * to the edge of a block, so their points stay the same through a short pan.
 */
export function kilometreGrid(view: Bbox): GridLine[] {
    const radiusM = distanceM(centreOf(view), { lon: view[0], lat: view[1] });
    return radiusM <= VIEW_MAX_RADIUS_M ? gridsInView(view).flatMap(linesOf) : [];
}

/** The kilometres in view along one axis, and those of the block edges that enclose them. */
interface Span {
    linesKm: number[];
    edgesKm: number[];
}

function linesOf(grid: GridInView): GridLine[] {
    const centre = centreOf(grid.view);
    const halfWidthM = distanceM(centre, { ...centre, lon: grid.view[0] });
    const halfHeightM = distanceM(centre, { ...centre, lat: grid.view[1] });
    const eastings = spanOf(grid, 'easting', halfWidthM + halfHeightM * MAX_TILT);
    const northings = spanOf(grid, 'northing', halfHeightM + halfWidthM * MAX_TILT);

    const rows = northings.edgesKm.map((northKm) =>
        eastings.edgesKm.map((eastKm) =>
            grid.toPosition({ easting: eastKm * 1000, northing: northKm * 1000 }),
        ),
    );
    const columns = eastings.edgesKm.map((_, column) => rows.map((row) => row[column]!));
    return [
        ...linesAcross(rows, eastings, `${grid.name}:E`),
        ...linesAcross(columns, northings, `${grid.name}:N`),
    ]
        .map(({ id, points }) => ({ id, points: clip(points, grid.meridians) }))
        .filter(({ points }) => points.length > 1);
}

function spanOf({ centre, limits }: GridInView, axis: keyof GridPoint, reachM: number): Span {
    const firstKm = Math.floor(Math.max(limits[0][axis], centre[axis] - reachM) / 1000);
    const lastKm = Math.ceil(Math.min(limits[1][axis], centre[axis] + reachM) / 1000);
    const multiplesOf = (stepKm: number) => {
        const first = Math.floor(firstKm / stepKm);
        const length = Math.ceil(lastKm / stepKm) - first + 1;
        return Array.from({ length }, (_, index) => (first + index) * stepKm);
    };
    return { linesKm: multiplesOf(1), edgesKm: multiplesOf(BLOCK_KM) };
}

/** Each rank is a row or a column of block corners, and gives every line one point. */
function linesAcross(ranks: Position[][], { linesKm, edgesKm }: Span, prefix: string): GridLine[] {
    return linesKm.map((km) => {
        const blocks = (km - edgesKm[0]!) / BLOCK_KM;
        const before = Math.floor(blocks);
        const after = Math.ceil(blocks);
        return {
            id: `${prefix}${km}`,
            points: ranks.map((rank) => positionBetween(rank[before]!, rank[after]!, blocks % 1)),
        };
    });
}

function clip(points: Position[], [west, east]: GridInView['meridians']): Position[] {
    const inside = ({ lon }: Position) => lon >= west && lon <= east;
    if (points.every(inside)) return points;
    return points.flatMap((to, index) => {
        const from = points[index - 1];
        const kept = inside(to) ? [to] : [];
        if (!from || inside(from) === inside(to)) return kept;
        const edge = Math.min(from.lon, to.lon) < west ? west : east;
        return [positionBetween(from, to, (edge - from.lon) / (to.lon - from.lon)), ...kept];
    });
}
