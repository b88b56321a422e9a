import {
    type Outline,
    outlineContains,
    type PackageFile,
    type PlaceRow,
    PLACES_ZOOM,
    placesFile,
    tilesIn,
} from '@hachure/core';
import type { Town } from './sources/towns';
import { addTo } from '../groups';

/** The names that the app letters for itself, once it has zoomed in past the atlas. */
export function placesFiles(towns: Town[], outline: Outline): PackageFile[] {
    const rowsByFile = new Map<string, PlaceRow[]>();
    for (const {
        name,
        at: [lon, lat],
        population,
        heightM,
    } of towns.toSorted((a, b) => b.population - a.population)) {
        if (!outlineContains(outline, { lon, lat })) continue;
        const file = placesFile(tilesIn([lon, lat, lon, lat], PLACES_ZOOM)[0]!);
        const row: PlaceRow = [
            name,
            Number(lon.toFixed(4)),
            Number(lat.toFixed(4)),
            population,
            heightM,
        ];
        addTo(rowsByFile, file, row);
    }
    return [...rowsByFile].map(([name, rows]) => ({
        name,
        bytes: Buffer.from(JSON.stringify(rows)),
    }));
}
