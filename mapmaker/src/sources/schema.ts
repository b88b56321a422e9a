// How OpenMapTiles' layers and classes become the things that a walking map shows.
import type { AreaKind, SpotKind, WayKind } from './features';

export type Tags = Record<string, string | number | boolean | undefined>;

/** From a list of each kind's classes, a function that finds the kind of a class. */
function kinds<Kind extends string>(classes: Partial<Record<Kind, string>>) {
    const table = new Map<unknown, Kind>();
    for (const [kind, names] of Object.entries(classes) as [Kind, string][]) {
        for (const name of names.split(' ')) table.set(name, kind);
    }
    return (name: unknown) => table.get(name);
}

const cover = kinds<AreaKind>({
    fields: 'farmland grass pitch cemetery',
    town: 'residential commercial retail industrial school hospital university railway',
    sand: 'sand tidalflat mud',
    marsh: 'wetland',
    wood: 'wood',
    glacier: 'ice',
});

const waterway = kinds<WayKind>({ river: 'river canal', stream: 'stream', ditch: 'ditch drain' });

const transport = kinds<WayKind>({
    path: 'path',
    bridleway: 'bridleway',
    cycleway: 'cycleway',
    track: 'track',
    drive: 'service',
    street: 'residential living_street pedestrian',
    lane: 'minor',
    tertiary: 'tertiary',
    secondary: 'secondary',
    primary: 'primary trunk',
    motorway: 'motorway',
    railway: 'rail narrow_gauge preserved funicular',
    lift: 'aerialway',
    ferry: 'ferry',
});

const place = kinds<SpotKind>({
    city: 'city',
    town: 'town',
    village: 'village',
    suburb: 'suburb',
    hamlet: 'hamlet neighbourhood',
    farm: 'farm isolated_dwelling',
    locality: 'locality island islet saddle',
});

const facility = kinds<SpotKind>({
    hut: 'alpine_hut wilderness_hut',
    hostel: 'hostel',
    campsite: 'camp_site',
    parking: 'parking',
    pub: 'pub',
    shelter: 'shelter',
    viewpoint: 'viewpoint',
    church: 'place_of_worship',
});

const station = kinds<SpotKind>({ station: 'railway', liftStation: 'aerialway' });

// The schema has no layer for these names, but tilemaker leaves them as points without a class.
const KINDS_BY_NAME: [RegExp, SpotKind][] = [
    [/^(Glacier d|Mer de Glace$)/, 'glacier'],
    [/^(Bois|Forêt) d|^Coed | (Woods?|Forest|Plantation|Coppice)$/, 'wood'],
];

const TUNNELLED: WayKind[] = ['secondary', 'primary', 'motorway', 'railway', 'tertiary', 'lane'];

export function areaKind(layer: string, tags: Tags): AreaKind | undefined {
    switch (layer) {
        case 'building':
            return 'building';
        case 'water':
            if (tags.class === 'swimming_pool') return undefined;
            return tags.class === 'ocean' ? 'sea' : 'lake';
        case 'landcover':
        case 'landuse':
            return cover(tags.subclass) ?? cover(tags.class);
    }
}

export function wayKind(layer: string, tags: Tags): WayKind | undefined {
    const underground = tags.brunnel === 'tunnel';
    switch (layer) {
        case 'waterway':
            return underground ? undefined : waterway(tags.class);
        case 'boundary':
            return tags.admin_level === 2 && !tags.maritime ? 'border' : undefined;
        case 'transportation': {
            const kind = transport(tags.subclass) ?? transport(tags.class);
            if (!kind || (kind === 'railway' && tags.service)) return undefined;
            return underground && TUNNELLED.includes(kind) ? 'tunnel' : kind;
        }
    }
}

export function spotKind(layer: string, tags: Tags): SpotKind | undefined {
    switch (layer) {
        case 'place':
            return place(tags.class);
        case 'mountain_peak':
            return tags.class === 'peak' || tags.class === 'volcano' ? 'summit' : place(tags.class);
        case 'water_name':
            return tags.class === 'lake' ? 'lake' : undefined;
        case 'poi':
            if (tags.subclass === 'station' || tags.subclass === 'halt') return station(tags.class);
            if (tags.class) return facility(tags.subclass) ?? facility(tags.class);
            return KINDS_BY_NAME.find(([pattern]) => pattern.test(nameOf(tags) ?? ''))?.[1];
    }
}

/** Keeps the first of several names: "Mont Blanc - Monte Bianco", "Great Slack (Seathwaite Fell)". */
export function nameOf(tags: Tags): string | undefined {
    const name = String(tags['name:latin'] ?? tags.name ?? '');
    return name.split(/ \/ |(?<= \S+) - | \(|;/)[0]!.trim() || undefined;
}
