import { lineDistanceM, METRES_PER_DEG, type RoutePoint, trackFigures } from '@hachure/core';

/** A meander round the Lake District, a fix a second. The same start gives the same walk. */
export function wander(count: number, startMs: number) {
    let [lat, lon, headingRad] = [54.45, -3.21, startMs % 7];
    const sevenPlaces = (deg: number) => Math.round(deg * 1e7) / 1e7;
    return Array.from({ length: count }, (_, second) => {
        headingRad += 0.05 * Math.sin(second / 37) + 0.2 * Math.sin(second * second);
        lat += (1.3 * Math.cos(headingRad)) / METRES_PER_DEG;
        lon += (2.2 * Math.sin(headingRad)) / METRES_PER_DEG;
        const ele = Math.round(5000 + 3000 * Math.sin(second / 2000)) / 10;
        return {
            t: startMs + second * 1000,
            lat: sevenPlaces(lat),
            lon: sevenPlaces(lon),
            ele,
            acc_m: 5,
            speed_ms: 1.3,
        };
    });
}

export function newTrack(name: string, count: number, startMs = Date.UTC(2027, 0, 4, 9)) {
    const segments = [wander(count, startMs)];
    const [started_at, ended_at] = [startMs, startMs + (count - 1) * 1000].map((ms) =>
        new Date(ms).toISOString(),
    ) as [string, string];
    return {
        kind: 'track',
        record: { name, started_at, ended_at, segments, ...trackFigures(segments) },
    } as const;
}

export function newRoute(
    name: string,
    points: RoutePoint[] = wander(3, 0).map(({ lat, lon }) => ({ lat, lon, ele: null })),
) {
    return {
        kind: 'route',
        record: {
            name,
            points,
            distance_m: lineDistanceM(points),
            ascent_m: null,
            origin: 'phone',
        },
    } as const;
}

export function newWaypoint(name: string) {
    return { kind: 'waypoint', record: { name, lat: 54.45, lon: -3.21 } } as const;
}
