import type { Position } from './position';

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
