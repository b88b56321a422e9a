import {
    distanceM,
    EARTH_RADIUS_M,
    type Position,
    positionBetween,
    RADIANS_PER_DEG,
} from './position';

export type Bbox = [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** A polygon's corners. The first is not repeated at the end. */
export type Outline = [lon: number, lat: number][];

export function bboxOf(outline: Outline): Bbox {
    const bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lon, lat] of outline) {
        if (lon < bbox[0]) bbox[0] = lon;
        if (lat < bbox[1]) bbox[1] = lat;
        if (lon > bbox[2]) bbox[2] = lon;
        if (lat > bbox[3]) bbox[3] = lat;
    }
    return bbox;
}

export function centreOf(bbox: Bbox): Position {
    return { lon: (bbox[0] + bbox[2]) / 2, lat: (bbox[1] + bbox[3]) / 2 };
}

export function bboxesMeet(a: Bbox, b: Bbox): boolean {
    return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function bboxContains(bbox: Bbox, at: Position): boolean {
    return at.lon >= bbox[0] && at.lon <= bbox[2] && at.lat >= bbox[1] && at.lat <= bbox[3];
}

export function outlineContains(outline: Outline, { lat, lon }: Position): boolean {
    let inside = false;
    let from = outline[outline.length - 1]!;
    for (const to of outline) {
        if (from[1] > lat !== to[1] > lat) {
            const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
            if (lon < crossingLon) inside = !inside;
        }
        from = to;
    }
    return inside;
}

/** How far a position lies outside a box; 0 inside it. */
export function gapM([west, south, east, north]: Bbox, at: Position): number {
    const lat = Math.min(north, Math.max(south, at.lat));
    return distanceM(at, { lat, lon: Math.min(east, Math.max(west, at.lon)) });
}

export function cornersOf(outline: Outline): Position[] {
    return outline.map(([lon, lat]) => ({ lat, lon }));
}

export function outlineOf(corners: Position[]): Outline {
    return corners.map(({ lon, lat }) => [lon, lat]);
}

export function areaKm2(outline: Outline): number {
    let sum = 0;
    let from = outline[outline.length - 1]!;
    for (const to of outline) {
        sum +=
            (to[0] - from[0]) *
            (Math.sin(from[1] * RADIANS_PER_DEG) + Math.sin(to[1] * RADIANS_PER_DEG));
        from = to;
    }
    return (Math.abs(sum) / 2) * RADIANS_PER_DEG * (EARTH_RADIUS_M / 1000) ** 2;
}

/** Whether two sheets share ground, share an edge, or neither. A corner alone is not a join. */
export function relateOutlines(a: Outline, b: Outline): 'overlaps' | 'joins' | null {
    // Probes along one outline's edges, moved a little towards its middle or away from it.
    const reaches = (from: Outline, into: Outline, stretch: number) => {
        const middle = centreOf(bboxOf(from));
        return cornersOf(from).some((corner, index, corners) =>
            [0.1, 0.5, 0.9].some((share) => {
                const onEdge = positionBetween(corner, corners.at(index - 1)!, share);
                return outlineContains(into, positionBetween(middle, onEdge, stretch));
            }),
        );
    };
    if (reaches(a, b, 0.98) || reaches(b, a, 0.98)) return 'overlaps';
    return reaches(a, b, 1.02) || reaches(b, a, 1.02) ? 'joins' : null;
}
