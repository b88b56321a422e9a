import type { Bbox } from './outline';
import { type Position, RADIANS_PER_DEG } from './position';

/** A place on the Web Mercator square, counted in tiles from its north-west corner. */
export interface TilePoint {
    x: number;
    y: number;
}

export interface Tile extends TilePoint {
    z: number;
}

const MERCATOR_LIMIT_DEG = 85.0511287798;

export function toTilePoint({ lat, lon }: Position, zoom: number): TilePoint {
    const across = 2 ** zoom;
    const latRad =
        Math.max(-MERCATOR_LIMIT_DEG, Math.min(MERCATOR_LIMIT_DEG, lat)) * RADIANS_PER_DEG;
    return {
        x: ((lon + 180) / 360) * across,
        y: ((1 - Math.asinh(Math.tan(latRad)) / Math.PI) / 2) * across,
    };
}

export function fromTilePoint({ x, y }: TilePoint, zoom: number): Position {
    const across = 2 ** zoom;
    return {
        lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / across))) / RADIANS_PER_DEG,
        lon: (x / across) * 360 - 180,
    };
}

export function tileBbox({ x, y, z }: Tile): Bbox {
    const northWest = fromTilePoint({ x, y }, z);
    const southEast = fromTilePoint({ x: x + 1, y: y + 1 }, z);
    return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function tilesIn([west, south, east, north]: Bbox, z: number): Tile[] {
    const index = (value: number) => Math.max(0, Math.min(2 ** z - 1, Math.floor(value)));
    const first = toTilePoint({ lon: west, lat: north }, z);
    const last = toTilePoint({ lon: east, lat: south }, z);
    const tiles: Tile[] = [];
    for (let x = index(first.x); x <= index(last.x); x++) {
        for (let y = index(first.y); y <= index(last.y); y++) tiles.push({ z, x, y });
    }
    return tiles;
}
