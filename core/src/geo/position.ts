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

/** The direction in which to set off, clockwise from true north: at least 0 and under 360. */
export function bearingDeg(from: Position, to: Position): number {
    const fromLatRad = from.lat * RADIANS_PER_DEG;
    const toLatRad = to.lat * RADIANS_PER_DEG;
    const acrossRad = (to.lon - from.lon) * RADIANS_PER_DEG;
    const east = Math.sin(acrossRad) * Math.cos(toLatRad);
    const north =
        Math.cos(fromLatRad) * Math.sin(toLatRad) -
        Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(acrossRad);
    return (Math.atan2(east, north) / RADIANS_PER_DEG + 360) % 360;
}

/** The same meridian, from -180 up to but not including 180. */
export function wrapLonDeg(lon: number): number {
    return lon - 360 * Math.floor((lon + 180) / 360);
}

/** The place a `share` of the way, from 0 to 1, along a leg short enough to be taken as flat. */
export function positionBetween(from: Position, to: Position, share: number): Position {
    return {
        lat: from.lat + (to.lat - from.lat) * share,
        lon: from.lon + (to.lon - from.lon) * share,
    };
}
