import { strFromU8 } from 'fflate';
import { METRES_PER_DEG, type Position, RADIANS_PER_DEG } from '../geo/position';
import { fromTilePoint, type TilePoint, toTilePoint } from '../geo/tiles';

/**
 * The path graph is filed by the tile of this zoom, called a cell. A sheet carries the whole of each
 * cell that it touches, so sheets of any shape or scale meet along the cells' own borders.
 */
export const PATHS_ZOOM = 13;
/** Coordinates run from 0 to this across a cell, east and south: about 9 cm a unit. */
export const CELL_UNITS = 32_768;
/** Cells drawn from different data still join where a path crosses their border within 7 m. */
export const JOIN_UNITS = 80;
/** A cell's ice is a bitmap with this many rows and columns. */
export const ICE_COLUMNS = 64;

export const EDGE_KINDS = ['path', 'track', 'road', 'main_road'] as const;
export const EDGE_HAZARDS = [null, 'scramble', 'glacier'] as const;
/**
 * Bits. `unrecorded` is a way that is no right of way, where the data records those that are.
 * A rider may take a `oneWay` edge only in the direction of its line.
 */
export const ACCESS = { walk: 1, cycle: 2, unrecorded: 4, oneWay: 8 } as const;

/** One cell of the graph. Edges run between nodes, and either way. */
export interface PathCell extends TilePoint {
    toPosition(x: number, y: number): Position;

    /** Each node's x and y. Those on the cell's border come first. */
    nodes: Uint16Array;
    borderNodeCount: number;
    /** Node n's links are those from `firstLink[n]` up to `firstLink[n + 1]`. */
    firstLink: Uint32Array;
    /** A link is one direction of an edge: twice the edge's number, plus 1 for backwards. */
    links: Uint32Array;
    /** By link: the node that it leaves from. So `link ^ 1` gives the one that it reaches. */
    linkStarts: Uint32Array;
    /** By link. */
    climbsM: Uint16Array;

    lengthsM: Float32Array;
    kinds: Uint8Array;
    access: Uint8Array;
    hazards: Uint8Array;
    /** Left, top, right and bottom of each edge. */
    boxes: Uint16Array;
    /** Edge e's line, with both ends, is the points from `firstPoint[e]` up to `firstPoint[e + 1]`. */
    firstPoint: Uint32Array;
    /** Each point's x and y. */
    points: Uint16Array;

    /** The edges that have a hazard, and their names in UTF-8, one a line. */
    hazardEdges: Uint32Array;
    hazardNames: Uint8Array;
    /** Rows from the north-west, lowest bit first. Empty where there is no glacier. */
    ice: Uint8Array;
}

export const isSameCell = (a: TilePoint, b: TilePoint) => a.x === b.x && a.y === b.y;

/** A position in cell units, counted from the world's corner. */
export function toPathUnits(at: Position): TilePoint {
    const { x, y } = toTilePoint(at, PATHS_ZOOM);
    return { x: x * CELL_UNITS, y: y * CELL_UNITS };
}

export function positionIn(cell: TilePoint, x: number, y: number): Position {
    return fromTilePoint({ x: cell.x + x / CELL_UNITS, y: cell.y + y / CELL_UNITS }, PATHS_ZOOM);
}

/** `positionIn` for one cell, without the trigonometry: across a cell, a parabola is right to a millimetre. */
export function projectionOf(cell: TilePoint): PathCell['toPosition'] {
    const { lat: north, lon: west } = positionIn(cell, 0, 0);
    const half = CELL_UNITS / 2;
    const middle = positionIn(cell, half, half);
    const bend = (positionIn(cell, 0, CELL_UNITS).lat - 2 * middle.lat + north) / (2 * half * half);
    const latPerUnit = (middle.lat - north) / half - bend * half;
    const lonPerUnit = (middle.lon - west) / half;
    return (x, y) => ({ lat: north + y * (latPerUnit + y * bend), lon: west + x * lonPerUnit });
}

export function metresPerPathUnit({ lat }: Position): number {
    return (360 * METRES_PER_DEG * Math.cos(lat * RADIANS_PER_DEG)) / 2 ** PATHS_ZOOM / CELL_UNITS;
}

export function hazardNameOf(cell: PathCell, edge: number): string | undefined {
    return strFromU8(cell.hazardNames).split('\n')[cell.hazardEdges.indexOf(edge)] || undefined;
}

export function isOnIce({ ice }: PathCell, { x, y }: TilePoint): boolean {
    const index = (units: number) => Math.floor(((units % CELL_UNITS) / CELL_UNITS) * ICE_COLUMNS);
    const bit = index(y) * ICE_COLUMNS + index(x);
    return ice.length > 0 && (ice[bit >> 3]! & (1 << (bit & 7))) !== 0;
}
