// How OpenMapTiles' layers and classes become the things that a walking map shows. Our own
// tilemaker profile keeps to them, and adds classes and a `barrier` layer.
import type { AreaKind, Named, SpotKind, WayKind } from './features';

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
    scrub: 'scrub',
    wood: 'wood',
    conifers: 'needleleaved',
    scree: 'scree',
    rock: 'rock',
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

const barrier = kinds<WayKind>({ wall: 'wall', fence: 'fence', hedge: 'hedge', cliff: 'cliff' });

const opening = kinds<SpotKind>({ gate: 'gate', stile: 'stile' });

const place = kinds<SpotKind>({
    city: 'city',
    town: 'town',
    village: 'village',
    suburb: 'suburb',
    hamlet: 'hamlet neighbourhood',
    farm: 'farm isolated_dwelling',
    locality: 'locality island islet ridge arete cliff',
    pass: 'saddle',
    glacier: 'glacier',
    wood: 'wood',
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

// Tiles without saddles still have many passes, as localities and signposts.
const PASS_NAME = /^(Col d|Brèche d|Bwlch |Bealach )| (Hause|Pass|Col|Gap)$/;

export function areaKind(layer: string, tags: Tags): AreaKind | undefined {
    switch (layer) {
        case 'building':
            return 'building';
        case 'water':
            if (tags.class === 'swimming_pool') return undefined;
            return tags.class === 'ocean' ? 'sea' : 'lake';
        case 'landcover':
        case 'landuse':
            // Moorland is in the class of grass, but is left as open ground.
            if (tags.subclass === 'heath' || tags.subclass === 'fell') return undefined;
            return cover(tags.subclass) ?? cover(tags.class);
    }
}

export function wayKind(layer: string, tags: Tags): WayKind | undefined {
    switch (layer) {
        case 'waterway':
            return tags.brunnel === 'tunnel' ? undefined : waterway(tags.class);
        // Planetiler files cliffs with the peaks.
        case 'mountain_peak':
        case 'barrier':
            return barrier(tags.class);
        case 'boundary':
            return tags.admin_level === 2 && !tags.maritime ? 'border' : undefined;
        case 'transportation': {
            const kind = transport(tags.subclass) ?? transport(tags.class);
            return kind === 'railway' && tags.service ? undefined : kind;
        }
    }
}

export function spotKind(layer: string, tags: Tags): SpotKind | undefined {
    const mayBePass = tags.class === 'locality' || tags.subclass === 'information';
    if (mayBePass && PASS_NAME.test(nameOf(tags) ?? '')) return 'pass';
    switch (layer) {
        case 'barrier':
            return opening(tags.class);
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

const NAME_TAGS = ['name:latin', 'name', 'name:en', 'name:fr', 'alt_name'];

/** Splits "Mont Blanc - Monte Bianco" and "Great Slack (Seathwaite Fell)". The first is lettered. */
export function namesOf(tags: Tags): Named {
    const all = NAME_TAGS.flatMap((tag) => (tags[tag] ? String(tags[tag]) : []))
        // What follows a name in brackets only tells it from others of that name.
        .flatMap((text) => text.replace(/ \([^;]*/g, '').split(/ \/ |(?<= \S+) - |;/))
        .map((name) => name.trim());
    const [name, ...otherNames] = new Set(all.filter(Boolean));
    return otherNames.length > 0 ? { name, otherNames } : { name };
}

export function nameOf(tags: Tags): string | undefined {
    return namesOf(tags).name;
}
