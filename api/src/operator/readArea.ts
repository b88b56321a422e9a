import { searchKey } from '@hachure/core';
import { readFile } from 'node:fs/promises';
import type { MultiPolygon, Pair } from 'polygon-clipping';
import { z } from 'zod';

const position = z
    .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
    .transform(([lon, lat]): Pair => [lon, lat]);
const multiPolygon = z.array(z.array(z.array(position).min(3)).min(1));

interface GeoJson {
    type?: string;
    features?: GeoJson[];
    geometry?: GeoJson | null;
    properties?: object | null;
    coordinates?: unknown[];
}

/** Publishers keep a feature's name under all sorts of keys, so any property may match. */
function isNamed({ properties }: GeoJson, name: string): boolean {
    return Object.values(properties ?? {}).some(
        (value) => searchKey(String(value)) === searchKey(name),
    );
}

function polygonsOf(json: GeoJson | null | undefined, featureName?: string): unknown[] {
    switch (json?.type) {
        case 'FeatureCollection':
            return (json.features ?? []).flatMap((feature) => polygonsOf(feature, featureName));
        case 'Feature':
            return !featureName || isNamed(json, featureName) ? polygonsOf(json.geometry) : [];
        case 'MultiPolygon':
            return json.coordinates ?? [];
        case 'Polygon':
            return [json.coordinates];
        default:
            return [];
    }
}

/** The polygons in a GeoJSON file, or in those of its features that have the given name. */
export async function readArea(path: string, featureName?: string): Promise<MultiPolygon> {
    const json = await readFile(path)
        .then((bytes) => JSON.parse(new TextDecoder().decode(bytes)))
        .catch((error: Error) => {
            throw new Error(`${path} cannot be read as GeoJSON: ${error.message}`);
        });
    const { data: area } = multiPolygon.safeParse(polygonsOf(json, featureName));
    if (!area) throw new Error(`${path} must be in longitude and latitude (EPSG:4326).`);
    if (area.length === 0)
        throw new Error(`${path} has no polygon${featureName ? ` named ${featureName}` : ''}.`);
    return area;
}
