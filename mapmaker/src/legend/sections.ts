import { boxAround, cornersOf } from '../geometry/plane';
import { slanted } from '../lettering/alongLine';
import { alone, beside } from '../lettering/atPoint';
import type { MapSymbol } from '../lettering/label';
import { gridStroke } from '../sheet/paint/grid';
import { FACES } from '../sheet/style/names';
import {
    FACILITY_SYMBOLS,
    OPENING_SYMBOLS,
    PASS_SYMBOL,
    summitSymbol,
} from '../sheet/style/symbols';
import type { Area, AreaKind, FacilityKind, Way, WayKind } from '../sources/features';
import { SHEER_DEG, STEEP_DEG } from '../terrain/hachures';
import { MIDDLE, offset, PATCH, type Swatch, WINDING } from './swatch';

const way = (kind: WayKind, more?: Partial<Way>): Swatch => ({
    ways: [{ kind, line: WINDING, ...more }],
});
const area = (kind: AreaKind): Swatch => ({ areas: [{ kind, rings: [PATCH] }] });
const enlarged = (symbol: MapSymbol): Swatch => ({
    // Half as large again as on the map, to be studied.
    draw: (pen) =>
        pen.at(MIDDLE, 0, (ctx) => {
            ctx.scale(1.5, 1.5);
            symbol.draw(ctx);
        }),
});
const facility = (kind: FacilityKind) => enlarged(FACILITY_SYMBOLS[kind]);
const spotHeight = (symbol: MapSymbol, text: string): Swatch => ({
    labels: beside({ symbol, at: offset(-24, 0) }, [
        { text, type: { ...FACES.height, sizePx: 24 } },
    ]).slice(0, 1),
});
const building = (x: number, y: number, width: number, height: number): Area => ({
    kind: 'building',
    rings: [cornersOf(boxAround(offset(x, y), width, height))],
});

/** Swatches by their label, under the title of their section. */
export const SECTIONS: Record<string, Record<string, Swatch>> = {
    'Paths and tracks': {
        Path: way('path'),
        Bridleway: way('bridleway'),
        'Cycle path': way('cycleway'),
        Track: way('track'),
        'Long-distance trail in Britain': way('path', { trail: 'Trail', rightOfWay: 'footpath' }),
        'GR or other trail in France': { ...way('path', { trail: 'GR' }), country: 'FR' },
    },
    'Difficult paths': {
        'Rough or exposed path': way('path', { sacScale: 3 }),
        'Scramble, climb or very steep path': way('path', { hazard: 'scramble' }),
        'Glacier route, for roped parties': {
            ...area('glacier'),
            ...way('path', { hazard: 'glacier' }),
        },
    },
    'Rights of way and access': {
        'Public footpath': way('path', { rightOfWay: 'footpath' }),
        'Public bridleway': way('path', { rightOfWay: 'bridleway' }),
        'Restricted byway': way('path', { rightOfWay: 'restrictedByway' }),
        'Byway open to all traffic': way('path', { rightOfWay: 'byway' }),
        'Permissive path': way('path', { access: 'permissive' }),
        'Private path': way('path', { access: 'private' }),
        'Private track': way('track', { access: 'private' }),
        'Private road': way('drive', { access: 'private' }),
    },
    'Field boundaries': {
        Wall: way('wall'),
        Fence: way('fence'),
        'Hedge or line of trees': way('hedge'),
        Gate: { ...way('fence'), ...enlarged(OPENING_SYMBOLS.gate) },
        Stile: { ...way('wall'), ...enlarged(OPENING_SYMBOLS.stile) },
    },
    'Height and slope': {
        'Summit, with its height in metres': spotHeight(summitSymbol(17), '978'),
        'Pass, with its height': spotHeight(PASS_SYMBOL, '759'),
        'Contours, with every fifth one bold': {
            heightM: (x, y) => 450 - y * 0.55 + (x / 26) ** 2,
            labels: [slanted('450', { ...FACES.contour, sizePx: 20 }, MIDDLE, 0)],
        },
        [`Steep ground, ${STEEP_DEG}° or more. In France, strokes start at ${SHEER_DEG}°`]: {
            heightM: (x, y) => 462 - 62 * Math.tanh((y + 6 * Math.sin(x / 30)) / 33),
        },
        'Cliff, with its teeth pointing down': way('cliff'),
        'Bare rock': area('rock'),
        Scree: area('scree'),
    },
    'Land and water': {
        Wood: area('wood'),
        Conifers: area('conifers'),
        Scrub: area('scrub'),
        'Fields and grass': area('fields'),
        'Marsh or bog': area('marsh'),
        'Sand or mud': area('sand'),
        Glacier: { ...area('glacier'), heightM: (x, y) => 475 - y * 0.45 + (x / 40) ** 2 },
        'Lake or sea': area('lake'),
        River: way('river'),
        Stream: way('stream'),
    },
    'Roads and transport': {
        Motorway: way('motorway'),
        'Main road': way('primary'),
        'Secondary road': way('secondary'),
        'Minor road': way('tertiary'),
        Lane: way('lane'),
        'Street or drive': way('street'),
        'Railway and station': {
            ...way('railway'),
            labels: [alone({ symbol: FACILITY_SYMBOLS.station, at: MIDDLE })],
        },
        Tunnel: way('primary', { structure: 'tunnel' }),
        'Cable car or lift, and its station': {
            ...way('lift', { line: [offset(-60, 14), offset(96, -22)] }),
            labels: [alone({ symbol: FACILITY_SYMBOLS.liftStation, at: offset(-60, 14) })],
        },
        Ferry: way('ferry'),
    },
    Places: {
        Buildings: {
            areas: [
                { kind: 'town', rings: [PATCH] },
                building(-30, -8, 26, 12),
                building(4, -12, 14, 12),
                building(32, 2, 13, 26),
                building(-8, 15, 34, 11),
            ],
        },
        'Car park': facility('parking'),
        Campsite: facility('campsite'),
        'Mountain hut or bunkhouse': facility('hut'),
        Hostel: facility('hostel'),
        Shelter: facility('shelter'),
        Pub: facility('pub'),
        'Place of worship': facility('church'),
        Viewpoint: facility('viewpoint'),
    },
    'Grid and borders': {
        'Kilometre grid line, with its number': {
            draw: (pen) =>
                pen.stroke(
                    [
                        [offset(-30, -48), offset(-30, 48)],
                        [offset(-84, 0), offset(84, 0)],
                    ],
                    gridStroke(15)!,
                ),
            labels: [slanted('07', { ...FACES.grid, sizePx: 22 }, offset(26, 0), 0)],
        },
        'National border': way('border'),
    },
};
