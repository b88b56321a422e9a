/** Degrees on WGS84. */
export interface Position {
    lat: number;
    lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEG = Math.PI / 180;
export const METRES_PER_DEG = EARTH_RADIUS_M * RADIANS_PER_DEG;

/** The haversine distance. It allocates nothing, since a track calls it for every fix. */
export function distanceM(from: Position, to: Position): number {
    const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEG) / 2);
    const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEG) / 2);
    const narrowing = Math.cos(from.lat * RADIANS_PER_DEG) * Math.cos(to.lat * RADIANS_PER_DEG);
    const haversine = north * north + narrowing * east * east;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
