// What a way's tags say about who may use it, and how hard it is.
import type { RightOfWay, Way, WayKind } from './features';
import { namesOf, type Tags } from './schema';

/** A way can have several designations. The one that allows most comes first. */
const DESIGNATIONS: [designation: string, RightOfWay][] = [
    ['byway_open_to_all_traffic', 'byway'],
    ['restricted_byway', 'restrictedByway'],
    ['public_bridleway', 'bridleway'],
    ['public_footpath', 'footpath'],
];

const SAC_SCALE = [
    'hiking',
    'mountain_hiking',
    'demanding_mountain_hiking',
    'alpine_hiking',
    'demanding_alpine_hiking',
    'difficult_alpine_hiking',
];
/** From this grade, hands are needed to get on. */
const SCRAMBLE_SAC_SCALE = 4;

/** Well-known scrambles, many of them along level crests that no gradient gives away. */
const SCRAMBLE_NAMES = [
    /\b(Striding|Swirral|Sharp) Edge\b/i,
    /\b(Jack|Lord)['’]?s Rake\b/i,
    /\b(Bristly|Tower|Curved|Pinnacle) Ridge\b/i,
    /\b(Broad Stand|Crib Goch|Aonach Eagach|Ledge Route)\b/i,
    /^(Via ferrata|Arête)\b|\b(Scramble|Ar[eê]te)$/i,
];

const BARRED: Tags[string][] = ['no', 'private', 'military', 'permit'];
/** OpenMapTiles gives numbers, and OpenStreetMap text. */
const ONE_WAYS: Record<string, Way['oneWay']> = {
    yes: 'forwards',
    1: 'forwards',
    '-1': 'backwards',
};

const isBarred = (value: Tags[string]) => BARRED.includes(value);

function accessOf({ foot, access, motorroad, designation }: Tags): Way['access'] {
    const onFoot = foot ?? (motorroad === 'yes' ? 'no' : access);
    if (isBarred(onFoot)) return 'private';
    const isPermissive = onFoot === 'permissive' || String(designation).startsWith('permissive');
    return isPermissive ? 'permissive' : undefined;
}

function bicycleOf(tags: Tags, rightOfWay: RightOfWay | undefined): Way['bicycle'] {
    const { bicycle, vehicle, access, motorroad, subclass } = tags;
    if (bicycle) return !isBarred(bicycle) && bicycle !== 'dismount' && bicycle !== 'use_sidepath';
    // A private way that is opened to walkers stays closed to riders.
    const isClosed =
        isBarred(vehicle ?? access) || motorroad === 'yes' || subclass === 'pedestrian';
    return isClosed && !rightOfWay ? false : undefined;
}

function oneWayOf(tags: Tags): Way['oneWay'] {
    const implied = tags.junction === 'roundabout' ? 'yes' : 'no';
    return ONE_WAYS[String(tags['oneway:bicycle'] ?? tags.oneway ?? implied)];
}

export function wayProperties(kind: WayKind, tags: Tags): Omit<Way, 'line'> {
    const { brunnel, designation } = tags;
    const names = namesOf(tags);
    const designated = DESIGNATIONS.find(([name]) => String(designation).includes(name))?.[1];
    // A right of way overrides `access`, but can itself be closed by an order.
    const rightOfWay = isBarred(tags.foot) ? undefined : designated;
    const sacScale = SAC_SCALE.indexOf(String(tags.sac_scale)) + 1;
    const isScramble =
        sacScale >= SCRAMBLE_SAC_SCALE ||
        tags.subclass === 'via_ferrata' ||
        (kind === 'path' && SCRAMBLE_NAMES.some((pattern) => pattern.test(names.name ?? '')));
    return {
        kind,
        ...names,
        ref: tags.ref ? String(tags.ref).split(';')[0] : undefined,
        structure: brunnel === 'bridge' || brunnel === 'tunnel' ? brunnel : undefined,
        rightOfWay,
        access: rightOfWay ? undefined : accessOf(tags),
        bicycle: bicycleOf(tags, rightOfWay),
        oneWay: oneWayOf(tags),
        steps: tags.subclass === 'steps' || undefined,
        pavement: tags.footway === 'sidewalk' || tags.footway === 'crossing' || undefined,
        sacScale: sacScale || undefined,
        hazard: isScramble ? 'scramble' : undefined,
        trail: tags.trail ? String(tags.trail) : undefined,
    };
}
