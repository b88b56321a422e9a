// How OpenMapTiles' layers and classes become the things that a walking map shows. Our own
// tilemaker profile keeps to them, and adds classes and a `barrier` layer.
import { kindByClass, type Tags } from '@hachure/core';
import type { AreaKind, WayKind } from './features';

export { nameOf, namesOf, spotKind, type Tags } from '@hachure/core';

const cover = kindByClass<AreaKind>({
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

const waterway = kindByClass<WayKind>({
    river: 'river canal',
    stream: 'stream',
    ditch: 'ditch drain',
});

const transport = kindByClass<WayKind>({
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

const barrier = kindByClass<WayKind>({
    wall: 'wall',
    fence: 'fence',
    hedge: 'hedge',
    cliff: 'cliff',
});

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
