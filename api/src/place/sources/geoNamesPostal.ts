import { z } from 'zod';
import {
    type Entry,
    postcodeEntry,
    settlementEntry,
    type Site,
    UNPLACED_WEIGHT,
} from '../interfaces/entry';
import { readPostcode } from '../postcodes';
import { latitude, longitude, placeName, utf8Text } from './cells';
import { Districts } from './Districts';
import { readRows } from './table';

const format = {
    row: z.object({
        country_code: z
            .string()
            .toUpperCase()
            .regex(/^(GB|FR)$/, 'is neither GB nor FR'),
        zipcode: z
            .string()
            .regex(/^(\d{5}\b|[a-z]{1,2}\d[a-z\d]?(\s*\d[a-z]{2})?$)/i, 'is not a postcode'),
        place: placeName,
        province: utf8Text,
        latitude,
        longitude,
    }),
    unheaded: [
        ...['country_code', 'zipcode', 'place', 'state', 'state_code', 'province', 'province_code'],
        ...['community', 'community_code', 'latitude', 'longitude', 'accuracy'],
    ],
};

/** GeoNames' postal files: French postcodes, British districts or full postcodes, and villages. */
export async function* readGeoNamesPostal(paths: string[]): AsyncGenerator<Entry> {
    const districts = new Districts();
    const villagesByPosition = new Map<string, Map<string, Site>>();

    for await (const row of readRows(paths, format)) {
        const { key, district, isWhole } = readPostcode(row.zipcode)!;
        const site = {
            source: `postal ${row.country_code} ${isWhole ? 'codes' : 'districts'}`,
            name: row.place,
            county: row.province || null,
            lat: row.latitude,
            lon: row.longitude,
        };
        if (district) districts.add(district, site);
        if (isWhole)
            yield postcodeEntry(
                { ...site, name: district ? key.toUpperCase() : `${key} ${site.name}` },
                key,
            );

        // A full British postcode or a CEDEX is at a building, not at the middle of its place.
        if (row.zipcode.length > 5 || (district && isWhole)) continue;
        const position = `${site.lat} ${site.lon}`;
        const villages = villagesByPosition.get(position) ?? new Map<string, Site>();
        villagesByPosition.set(position, villages.set(site.name, site));
    }
    yield* districts.entries();
    for (const villages of villagesByPosition.values()) {
        // Villages that GeoNames cannot place share one position, which can be miles out.
        const unplaced = villages.size > 1 && { weight: UNPLACED_WEIGHT };
        for (const village of villages.values()) yield { ...settlementEntry(village), ...unplaced };
    }
}
