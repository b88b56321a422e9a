import { boxAround, cornersOf, type Line } from '../geometry/plane';
import { slanted } from '../lettering/alongLine';
import { alone, beside } from '../lettering/atPoint';
import { gridStroke } from '../sheet/paint/grid';
import { FACES } from '../sheet/style/names';
import { FACILITY_SYMBOLS, summitSymbol } from '../sheet/style/symbols';
import { wayStyle } from '../sheet/style/ways';
import type { Area, AreaKind, FacilityKind, WayKind } from '../sources/features';
import { STEEP_DEG } from '../terrain/hachures';
import { MIDDLE, offset, PATCH, type Swatch, WINDING } from './swatch';

const way = (kind: WayKind, line: Line = WINDING): Swatch => ({ ways: [{ kind, line }] });
const area = (kind: AreaKind): Swatch => ({ areas: [{ kind, rings: [PATCH] }] });
const facility = (kind: FacilityKind): Swatch => ({
    // Half as large again as on the map, to be studied.
    draw: (pen) =>
        pen.at(MIDDLE, 0, (ctx) => {
            ctx.scale(1.5, 1.5);
            FACILITY_SYMBOLS[kind].draw(ctx);
        }),
});
const building = (x: number, y: number, width: number, height: number): Area => ({
    kind: 'building',
    rings: [cornersOf(boxAround(offset(x, y), width, height))],
});
const at50k = (kind: WayKind): Swatch => ({
    draw: (pen) =>
        pen.stroke([WINDING], wayStyle(kind, { country: 'GB', scale: 50000, zoom: 14 })!.over),
});

/** Swatches by their label, under the title of their section. */
export const SECTIONS: Record<string, Record<string, Swatch>> = {
    'Paths and tracks': {
        Path: way('path'),
        Bridleway: way('bridleway'),
        'Cycle path': way('cycleway'),
        'Path at 1:50,000': at50k('path'),
        'Bridleway at 1:50,000': at50k('bridleway'),
        Track: way('track'),
    },
    'Height and slope': {
        'Summit, with its height in metres': {
            labels: beside({ symbol: summitSymbol(17), at: offset(-24, 0) }, [
                { text: '978', type: { ...FACES.height, sizePx: 24 } },
            ]).slice(0, 1),
        },
        'Contours, with every fifth one bold': {
            heightM: (x, y) => 450 - y * 0.55 + (x / 26) ** 2,
            labels: [slanted('450', { ...FACES.contour, sizePx: 20 }, MIDDLE, 0)],
        },
        [`Steep ground, ${STEEP_DEG}° or more`]: {
            heightM: (x, y) => 462 - 62 * Math.tanh((y + 6 * Math.sin(x / 30)) / 33),
        },
    },
    'Land and water': {
        Wood: area('wood'),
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
        Tunnel: { ways: [{ kind: 'primary', structure: 'tunnel', line: WINDING }] },
        'Cable car or lift, and its station': {
            ...way('lift', [offset(-60, 14), offset(96, -22)]),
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
