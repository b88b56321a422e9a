import type { SheetManifest } from '@hachure/core';
import { type Entry, settlementAt, summitAt, waterAt } from '../interfaces/entry';

export function landmarkSource({ id }: SheetManifest): string {
    return `map ${id}`;
}

export function landmarksOf(sheet: SheetManifest): Entry[] {
    return sheet.landmarks.map(({ name, kind, lat, lon, height_m }) => {
        const site = { source: landmarkSource(sheet), name, county: null, lat, lon };
        if (kind === 'summit') return summitAt(site, height_m);
        return kind === 'water' ? waterAt(site) : settlementAt(site);
    });
}
