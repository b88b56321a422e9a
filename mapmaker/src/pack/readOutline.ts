import type { Outline } from '@hachure/core';
import type { GeoJSON, Position } from 'geojson';
import { readFile } from 'node:fs/promises';
import { roundedDeg } from '../grid/extent';
import { reading } from '../InputError';

/** Every sheet's outline travels in the catalogue. */
const MOST_CORNERS = 200;

function ringsOf(json: GeoJSON | null): Position[][] {
    switch (json?.type) {
        case 'FeatureCollection':
            return json.features.flatMap(ringsOf);
        case 'Feature':
            return ringsOf(json.geometry);
        case 'MultiPolygon':
            return json.coordinates.flat();
        case 'Polygon':
            return json.coordinates;
        default:
            return [];
    }
}

export function readOutline(path: string): Promise<Outline> {
    return reading(path, 'a GeoJSON outline', async () => {
        const [ring, ...others] = ringsOf(
            JSON.parse(new TextDecoder().decode(await readFile(path))),
        );
        if (!ring || others.length > 0) throw new Error('it must hold one polygon, without holes.');
        const corners = String(ring[0]) === String(ring.at(-1)) ? ring.slice(0, -1) : ring;
        if (corners.length < 3 || corners.length > MOST_CORNERS) {
            throw new Error(`it has ${corners.length} corners, and may have 3 to ${MOST_CORNERS}.`);
        }
        return corners.map(([lon = NaN, lat = NaN]) => {
            if (Math.abs(lon) <= 180 && Math.abs(lat) <= 85)
                return [roundedDeg(lon), roundedDeg(lat)];
            throw new Error('its coordinates must be longitude and latitude (EPSG:4326).');
        });
    });
}
