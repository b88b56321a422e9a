import type { FeatureCollection, Geometry } from 'geojson';
import { polygon as clipRing } from 'lineclip';
import { readFile } from 'node:fs/promises';
import { read } from 'shapefile';
import {
    type Frame,
    type LonLat,
    toPixels,
    toWorld,
    worldBox,
    worldPx,
} from '../../geometry/frame';
import { thinned } from '../../geometry/lines';
import { type Box, boxesMeet, boxOf, grown, type Line } from '../../geometry/plane';
import { reading } from '../../InputError';

/** A line or a ring in world units, with the attributes of the feature that it is part of. */
export interface Shape {
    line: Line;
    box: Box;
    tags: Record<string, string>;
}

/** Rings are cut this far outside a frame, so that their false edges never show. */
const CUT_MARGIN_PX = 64;
const FINEST_PX = 1;

function linesOf(geometry: Geometry | null): number[][][] {
    switch (geometry?.type) {
        case 'LineString':
            return [geometry.coordinates];
        case 'MultiLineString':
        case 'Polygon':
            return geometry.coordinates;
        case 'MultiPolygon':
            return geometry.coordinates.flat();
        case 'GeometryCollection':
            return geometry.geometries.flatMap(linesOf);
        default:
            return [];
    }
}

function shapesFrom(geometry: Geometry | null, tags: Shape['tags']): Shape[] {
    return linesOf(geometry).map((positions) => {
        const line = (positions as LonLat[]).map(toWorld);
        return { line, box: boxOf(line), tags };
    });
}

export function readGeoJson(path: string): Promise<Shape[]> {
    return reading(path, 'GeoJSON', async () => {
        const json: FeatureCollection | Geometry = JSON.parse(await readFile(path, 'utf8'));
        return json.type === 'FeatureCollection'
            ? json.features.flatMap(({ geometry, properties }) =>
                  shapesFrom(geometry, { ...properties }),
              )
            : shapesFrom(json, {});
    });
}

export function readShapefile(stem: string): Promise<Shape[]> {
    return reading(`${stem}.shp`, 'a shapefile', async () => {
        const [shp, dbf] = [await readFile(`${stem}.shp`), await readFile(`${stem}.dbf`)];
        const { features } = await read(shp, dbf, { encoding: 'utf-8' });
        return features.flatMap(({ geometry, properties }) => {
            // Natural Earth pads its text with NULs, and capitalises column names in some files.
            const tags = Object.entries(properties ?? {}).map(([column, value]) => [
                column.toLowerCase(),
                String(value ?? '').replaceAll('\0', ''),
            ]);
            return shapesFrom(geometry, Object.fromEntries(tags));
        });
    });
}

export function spanOf({ box: [left, top, right, bottom] }: Shape): number {
    return Math.hypot(right - left, bottom - top);
}

/** The largest shape of each feature. */
export function largestParts(shapes: Shape[]): Shape[] {
    const smallestFirst = shapes.toSorted((a, b) => spanOf(a) - spanOf(b));
    return [...new Map(smallestFirst.map((shape) => [shape.tags, shape])).values()];
}

function surroundings({ zoom, box }: Frame): Box {
    return worldBox({ zoom, box: grown(box, CUT_MARGIN_PX) });
}

export function linesIn(frame: Frame, shapes: Shape[]): Line[] {
    const near = surroundings(frame);
    return shapes
        .filter(({ box }) => boxesMeet(box, near))
        .map(({ line }) => thinned(toPixels(line, frame.zoom), FINEST_PX));
}

export function ringsIn(frame: Frame, shapes: Shape[], smallestPx: number): Line[] {
    const near = surroundings(frame);
    const smallest = smallestPx / worldPx(frame.zoom);
    return shapes
        .filter((shape) => boxesMeet(shape.box, near) && spanOf(shape) >= smallest)
        .map(({ line }) => thinned(toPixels(clipRing(line, near), frame.zoom), FINEST_PX))
        .filter((ring) => ring.length > 2)
        .map((ring) => [...ring, ring[0]!]);
}
