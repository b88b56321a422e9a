import type { Entry, Site } from '../interfaces/entry';

/** Finds the middle of each British postcode district, from the places seen in it. */
export class Districts {
    private readonly sums = new Map<
        string,
        { source: string; lat: number; lon: number; count: number }
    >();

    add(district: string, { source, lat, lon }: Site): void {
        const sum = this.sums.get(district) ?? { lat: 0, lon: 0, count: 0 };
        this.sums.set(district, {
            source,
            lat: sum.lat + lat,
            lon: sum.lon + lon,
            count: sum.count + 1,
        });
    }

    entries(): Entry[] {
        return [...this.sums].map(([key, { source, lat, lon, count }]) => ({
            source,
            key,
            name: key.toUpperCase(),
            kind: 'postcode_district',
            county: null,
            lat: lat / count,
            lon: lon / count,
            weight: Math.log10(count),
        }));
    }
}
