import type { Type } from '../../lettering/type';
import type { FacilityKind, SettlementKind } from '../../sources/features';
import type { ByZoom } from './look';
import { FACILITY, GRID, INK, WATER_NAME } from './palette';

type Face = Omit<Type, 'sizePx'>;

/** Ten points on a phone. */
export const SMALLEST_PX = 20;

export const FACES = {
    town: { face: 'bold', colour: INK },
    hamlet: { face: 'regular', colour: INK },
    summit: { face: 'serif', colour: INK },
    height: { face: 'regular', colour: '#3d3833' },
    pass: { face: 'boldItalic', colour: INK },
    ground: { face: 'italic', colour: '#43382e' },
    water: { face: 'boldItalic', colour: WATER_NAME, trackingPx: 0.6 },
    wood: { face: 'italic', colour: '#245c25', halo: '#e4f2d4c0' },
    facility: { face: 'regular', colour: FACILITY },
    road: { face: 'bold', colour: '#8f2a20' },
    contour: { face: 'regular', colour: '#96581f' },
    iceContour: { face: 'regular', colour: '#2a72a8' },
    grid: { face: 'bold', colour: GRID },
} satisfies Record<string, Face>;

export type NamedKind = SettlementKind | 'locality' | 'glacier' | 'wood';

export const NAMES: Record<NamedKind, { face: Face; sizesPx: ByZoom<number> }> = {
    city: { face: FACES.town, sizesPx: { 9: 26, 11: 32, 13: 42 } },
    town: { face: FACES.town, sizesPx: { 9: 22, 11: 26, 12: 30, 13: 34, 14: 38 } },
    village: { face: FACES.town, sizesPx: { 9: 20, 12: 23, 13: 26, 14: 29, 15: 32 } },
    suburb: { face: FACES.hamlet, sizesPx: { 13: 21, 14: 24, 15: 27 } },
    hamlet: { face: FACES.hamlet, sizesPx: { 11: 20, 13: 22, 14: 24, 15: 27 } },
    farm: { face: FACES.hamlet, sizesPx: { 14: 20, 15: 22 } },
    glacier: { face: FACES.water, sizesPx: { 12: 21, 14: 24, 15: 28 } },
    locality: { face: FACES.ground, sizesPx: { 13: 21, 14: 22, 15: 25 } },
    wood: { face: FACES.wood, sizesPx: { 14: 21, 15: 24 } },
};

/** The zooms from which each shows, as a symbol and with its name. */
export const FACILITIES: Record<FacilityKind, { fromZoom: number; namedFromZoom?: number }> = {
    station: { fromZoom: 12, namedFromZoom: 15 },
    hut: { fromZoom: 13, namedFromZoom: 14 },
    hostel: { fromZoom: 13, namedFromZoom: 15 },
    campsite: { fromZoom: 13 },
    parking: { fromZoom: 13 },
    pub: { fromZoom: 14 },
    liftStation: { fromZoom: 14, namedFromZoom: 15 },
    church: { fromZoom: 14 },
    viewpoint: { fromZoom: 14 },
    shelter: { fromZoom: 15 },
};
