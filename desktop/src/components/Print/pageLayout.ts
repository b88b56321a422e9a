import {
    type Bbox,
    type Camera,
    centreOf,
    fromTilePoint,
    metresPerPoint,
    pointsAlong,
    type Position,
    type Size,
    TILE_PT,
    type TilePoint,
    toTilePoint,
} from '@hachure/core';

/** CSS fixes this on paper. */
export const PT_PER_MM = 96 / 25.4;
/** The map on an A4 page, inside its margins, grid numbers and footer. */
export const MAP_MM = {
    portrait: { width: 184, height: 254 },
    landscape: { width: 271, height: 167 },
};
/** A route keeps this far from a page's edge, so neighbours overlap by twice as much. */
const CLEARANCE_MM = 10;
export const MAX_PAGES = 20;

export interface Paper {
    scale: 25000 | 50000;
    orientation: keyof typeof MAP_MM;
}

/** Web Mercator's scale changes with latitude, so each page has a zoom of its own. */
function pageAt(centre: Position, { scale }: Paper): Camera {
    const metresPerPt = scale / 1000 / PT_PER_MM;
    return { centre, zoom: Math.log2(metresPerPoint({ centre, zoom: 0 }) / metresPerPt) };
}

/** The part of a page inside its clearance, as a share of the world's width. */
function usableSize(at: Position, paper: Paper): Size {
    const worldMm = (TILE_PT * 2 ** pageAt(at, paper).zoom) / PT_PER_MM;
    const { width, height } = MAP_MM[paper.orientation];
    const share = (sideMm: number) => (sideMm - 2 * CLEARANCE_MM) / worldMm;
    return { width: share(width), height: share(height) };
}

/** Rows of pages over a view, from its north-west. Null if it takes more than `MAX_PAGES`. */
export function pagesOver(view: Bbox, paper: Paper): Camera[] | null {
    const { width, height } = usableSize(centreOf(view), paper);
    const from = toTilePoint({ lon: view[0], lat: view[3] }, 0);
    const to = toTilePoint({ lon: view[2], lat: view[1] }, 0);
    const columns = Math.ceil((to.x - from.x) / width);
    const rows = Math.ceil((to.y - from.y) / height);
    if (columns * rows > MAX_PAGES) return null;
    return Array.from({ length: columns * rows }, (_, index) => {
        const x = (from.x + to.x) / 2 + ((index % columns) - (columns - 1) / 2) * width;
        const y = (from.y + to.y) / 2 + (Math.floor(index / columns) - (rows - 1) / 2) * height;
        return pageAt(fromTilePoint({ x, y }, 0), paper);
    });
}

/** Pages along lines, in the order walked. Null if it takes more than `MAX_PAGES`. */
export function pagesAlong(lines: Position[][], paper: Paper): Camera[] | null {
    const stepM = paper.scale / 1000;
    const extents: { min: TilePoint; max: TilePoint; room: Size }[] = [];
    for (const at of lines.flatMap((line) => pointsAlong(line, stepM))) {
        const { x, y } = toTilePoint(at, 0);
        // Any page that can still take the point does, so a way back needs no pages of its own.
        const extent = extents.find(
            ({ min, max, room }) =>
                Math.max(x - min.x, max.x - x) <= room.width &&
                Math.max(y - min.y, max.y - y) <= room.height,
        );
        if (extent) {
            extent.min = { x: Math.min(extent.min.x, x), y: Math.min(extent.min.y, y) };
            extent.max = { x: Math.max(extent.max.x, x), y: Math.max(extent.max.y, y) };
        } else if (extents.length < MAX_PAGES) {
            extents.push({ min: { x, y }, max: { x, y }, room: usableSize(at, paper) });
        } else return null;
    }
    return extents.map(({ min, max }) =>
        pageAt(fromTilePoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0), paper),
    );
}
