import { searchKey } from '@hachure/core';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { type LonLat, toLonLat } from '../../geometry/frame';
import { distance } from '../../geometry/plane';
import { addTo } from '../../groups';
import { reading } from '../../InputError';
import type { Spot, SpotKind } from '../../sources/features';
import type { Settlement } from './towns';

/** For places whose population is unknown. GeoNames' list begins at 500. */
const IMPORTANCE: Partial<Record<SpotKind, number>> = { city: 450, town: 450, village: 300 };
const POSTAL_IMPORTANCE = 100;
/** About 5 km. Some of GeoNames' positions are rounded to a minute of arc. */
const SAME_PLACE_DEG = 0.06;
/** The national tiles name nothing in these. */
const UNNAMED_COUNTIES = ['North Yorkshire', 'Hampshire'];

type PostalRow = Record<'place' | 'province' | 'latitude' | 'longitude', string>;

/** The villages of those counties, from GeoNames' postal file. */
export async function readPostalVillages(path: string): Promise<Settlement[]> {
    const rows = await reading(path, 'a GeoNames postal file', async () =>
        parse<PostalRow>(await readFile(path), { columns: true }),
    );
    const byPosition = new Map<string, Settlement[]>();
    for (const { place: name, province, latitude, longitude } of rows) {
        const at: LonLat = [Number(longitude), Number(latitude)];
        if (UNNAMED_COUNTIES.includes(province))
            addTo(byPosition, at.join(), { name, at, importance: POSTAL_IMPORTANCE });
    }
    // A position that several villages share is a guess, and can be miles out.
    return [...byPosition.values()].filter((villages) => villages.length === 1).flat();
}

/** Adds OpenStreetMap's settlements. One that is listed already just takes the better position. */
export function withMappedSettlements(listed: Settlement[], spots: Spot[]): Settlement[] {
    const byName = new Map<string, Settlement[]>();
    for (const settlement of listed) addTo(byName, searchKey(settlement.name), { ...settlement });
    for (const { kind, name = '', at: point } of spots) {
        const importance = IMPORTANCE[kind];
        if (!importance) continue;
        const at = toLonLat(point);
        const known = byName
            .get(searchKey(name))
            ?.find((other) => distance(other.at, at) < SAME_PLACE_DEG);
        if (known) known.at = at;
        else addTo(byName, searchKey(name), { name, at, importance });
    }
    return [...byName.values()].flat().sort((a, b) => b.importance - a.importance);
}
