import type { Bbox } from './outline';
import { type Position, RADIANS_PER_DEG } from './position';
import { fromTilePoint, toTilePoint } from './tiles';

export const MAX_ZOOM = 18;

/** At zoom 0 the world is one tile, 256 points wide. North is always up. */
export interface Camera {
    centre: Position;
    zoom: number;
}

/** In points. */
export interface Size {
    width: number;
    height: number;
}

export const TILE_PT = 256;
const EQUATOR_M = 40_075_017;

export function viewBbox({ centre, zoom }: Camera, { width, height }: Size): Bbox {
    const { x, y } = toTilePoint(centre, zoom);
    const [across, down] = [width / TILE_PT / 2, height / TILE_PT / 2];
    const northWest = fromTilePoint({ x: x - across, y: y - down }, zoom);
    const southEast = fromTilePoint({ x: x + across, y: y + down }, zoom);
    return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function cameraToFit(
    [west, south, east, north]: Bbox,
    size: Size,
    marginPt = 0,
    maxZoom = MAX_ZOOM,
): Camera {
    const from = toTilePoint({ lon: west, lat: north }, 0);
    const to = toTilePoint({ lon: east, lat: south }, 0);
    const fit = (sidePt: number, span: number) =>
        Math.log2(Math.max(1, sidePt - 2 * marginPt) / (span * TILE_PT));
    return {
        centre: fromTilePoint({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
        zoom: Math.max(
            0,
            Math.min(maxZoom, fit(size.width, to.x - from.x), fit(size.height, to.y - from.y)),
        ),
    };
}

export function metresPerPoint({ centre, zoom }: Camera): number {
    return (EQUATOR_M * Math.cos(centre.lat * RADIANS_PER_DEG)) / (TILE_PT * 2 ** zoom);
}
