// How OpenMapTiles' points become named things, for mapmaker's sheets and the API's gazetteer.
import { NAME_KINDS, type NameKind } from '../mapPackage/names';

export type SettlementKind = 'city' | 'town' | 'village' | 'suburb' | 'hamlet' | 'farm';

export type FacilityKind =
    | 'station'
    | 'hut'
    | 'hostel'
    | 'campsite'
    | 'parking'
    | 'liftStation'
    | 'pub'
    | 'shelter'
    | 'viewpoint'
    | 'church';

export type SpotKind =
    | SettlementKind
    | FacilityKind
    | 'summit'
    | 'pass'
    | 'locality'
    | 'lake'
    | 'glacier'
    | 'wood'
    | 'gate'
    | 'stile';

export interface Named {
    name?: string;
    /** Names that are not lettered, such as Snowdon for Yr Wyddfa. */
    otherNames?: string[];
}

export type Tags = Record<string, string | number | boolean | undefined>;

/** From a list of each kind's classes, a function that finds the kind of a class. */
export function kindByClass<Kind extends string>(classes: Partial<Record<Kind, string>>) {
    const table = new Map<unknown, Kind>();
    for (const [kind, names] of Object.entries(classes) as [Kind, string][]) {
        for (const name of names.split(' ')) table.set(name, kind);
    }
    return (name: unknown) => table.get(name);
}

const opening = kindByClass<SpotKind>({ gate: 'gate', stile: 'stile' });

const place = kindByClass<SpotKind>({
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

const facility = kindByClass<SpotKind>({
    hut: 'alpine_hut wilderness_hut',
    hostel: 'hostel',
    campsite: 'camp_site',
    parking: 'parking',
    pub: 'pub',
    shelter: 'shelter',
    viewpoint: 'viewpoint',
    church: 'place_of_worship',
});

const station = kindByClass<SpotKind>({ station: 'railway', liftStation: 'aerialway' });

// The schema has no layer for these names, but tilemaker leaves them as points without a class.
const KINDS_BY_NAME: [RegExp, SpotKind][] = [
    [/^(Glacier d|Mer de Glace$)/, 'glacier'],
    [/^(Bois|Forêt) d|^Coed | (Woods?|Forest|Plantation|Coppice)$/, 'wood'],
];

// Tiles without saddles still have many passes, as localities and signposts.
const PASS_NAME = /^(Col d|Brèche d|Bwlch |Bealach )| (Hause|Pass|Col|Gap)$/;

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

const RENAMED_SPOTS: Partial<Record<SpotKind, NameKind>> = {
    lake: 'water',
    suburb: 'hamlet',
    liftStation: 'station',
};

/** The kind under which a spot's name is listed. */
export function nameKindOf(kind: SpotKind): NameKind {
    return RENAMED_SPOTS[kind] ?? NAME_KINDS.find((same) => same === kind) ?? 'locality';
}
