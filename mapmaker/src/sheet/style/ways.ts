import type { Stroke } from '../../drawing/Pen';
import type { Way, WayKind } from '../../sources/features';
import { atZoom, type ByZoom, detailZoom, type Look } from './look';
import { INK, PATH_INKS, WATER_LINE } from './palette';
import { type StampPattern, TOOTH } from './stamps';

/** Every way's `under` is drawn before any `over`, so that roads flow together at junctions. */
export interface WayStyle {
    under?: Stroke;
    over?: Stroke;
    stamps?: StampPattern & { colour: string; unitPx: number };
}

/** Paths have symbols of their own, in paths.ts. */
export type LineSymbol =
    Exclude<WayKind, 'path' | 'bridleway' | 'cycleway'> | 'tunnel' | 'privateTrack' | 'privateRoad';

const TUNNELLED: WayKind[] = ['secondary', 'primary', 'motorway', 'railway', 'tertiary', 'lane'];
const PRIVATE_SYMBOLS: Partial<Record<WayKind, LineSymbol>> = {
    track: 'privateTrack',
    drive: 'privateRoad',
    street: 'privateRoad',
    lane: 'privateRoad',
};

export function symbolOf({ kind, structure, access }: Way): LineSymbol | undefined {
    if (kind === 'path' || kind === 'bridleway' || kind === 'cycleway') return undefined;
    if (structure === 'tunnel' && TUNNELLED.includes(kind)) return 'tunnel';
    return (access === 'private' && PRIVATE_SYMBOLS[kind]) || kind;
}

const CASING = '#4a443f';
const CASINGS_ZOOM = 11;
const DOUBLE_TRACK_ZOOM = 14;
const HEDGE = '#7d9c62';
const PRIVATE_FILL = '#d5d1cc';

const ROAD_COLOURS = { secondary: '#f7a941', primary: '#ee6a5c', motorway: '#4f93dc' };

/** In the order of drawing. */
const WIDTHS_PX: Record<LineSymbol, ByZoom<number>> = {
    ditch: { 14: 1, 15: 1.4 },
    stream: { 11: 0.5, 12: 0.8, 13: 1.15, 14: 1.6, 15: 2.2 },
    river: { 0: 1, 11: 1.5, 12: 2, 13: 2.8, 14: 4, 15: 6 },
    hedge: { 14: 1.2, 15: 1.6 },
    fence: { 14: 0.7, 15: 0.9 },
    wall: { 14: 1.2, 15: 1.8 },
    cliff: { 13: 1.2, 14: 1.7, 15: 2.3 },
    border: { 0: 0.8, 5: 1.3, 9: 2, 13: 3 },
    ferry: { 12: 1.5, 14: 2 },
    tunnel: { 11: 1.5, 13: 2.5, 15: 3.5 },
    privateTrack: { 13: 1.2, 14: 2.6, 15: 3.8 },
    track: { 12: 1.1, 13: 1.6, 14: 3, 15: 4.4 },
    privateRoad: { 14: 2, 15: 3.5 },
    drive: { 14: 2, 15: 3.5 },
    street: { 13: 1.8, 14: 3.6, 15: 7 },
    lane: { 11: 1.2, 12: 2, 13: 3.2, 14: 5, 15: 8 },
    tertiary: { 10: 1.2, 11: 1.8, 12: 2.8, 13: 4.2, 14: 6.5, 15: 10 },
    secondary: { 8: 0.8, 9: 1.2, 10: 1.8, 11: 2.6, 12: 3.6, 13: 5, 14: 7.5, 15: 11 },
    primary: { 6: 1, 8: 1.5, 9: 2, 10: 2.6, 11: 3.4, 12: 4.6, 13: 6.2, 14: 9, 15: 13 },
    motorway: { 5: 1.2, 6: 1.6, 7: 2, 8: 2.3, 9: 2.6, 10: 3.2, 11: 4, 12: 5, 13: 7, 14: 9, 15: 13 },
    railway: { 7: 0.7, 8: 1, 9: 1.4, 12: 2, 13: 2.2, 14: 2.6, 15: 3.4 },
    lift: { 12: 1, 14: 1.4, 15: 1.8 },
};

export const WATERCOURSES: LineSymbol[] = ['ditch', 'stream', 'river'];
export const BARRIERS: LineSymbol[] = ['hedge', 'fence', 'wall', 'cliff'];
export const TRANSPORT = (Object.keys(WIDTHS_PX) as LineSymbol[]).filter(
    (symbol) => ![...WATERCOURSES, ...BARRIERS].includes(symbol),
);
const MINOR: LineSymbol[] = ['ditch', 'stream', 'hedge', 'fence', 'wall'];

/** Dashes and gaps are given in line widths. With none, the line is solid. */
export function dashed(colour: string, widthPx: number, ...dashes: number[]): Stroke {
    return {
        colour,
        widthPx,
        dashPx: dashes.length > 0 ? dashes.map((widths) => widths * widthPx) : undefined,
    };
}

export function wayStyle(kind: LineSymbol, look: Look): WayStyle | undefined {
    const widthPx = atZoom(WIDTHS_PX[kind], MINOR.includes(kind) ? detailZoom(look) : look.zoom);
    if (!widthPx) return undefined;

    const line = (colour: string, ...dashes: number[]) => dashed(colour, widthPx, ...dashes);
    const cased = (over: Stroke, colour = CASING): WayStyle => ({
        under:
            look.zoom < CASINGS_ZOOM
                ? undefined
                : { colour, widthPx: widthPx + Math.min(2.8, 0.7 + widthPx * 0.35) },
        over,
    });

    switch (kind) {
        case 'ditch':
        case 'stream':
        case 'river':
            return { over: line(WATER_LINE) };
        case 'wall':
            return { over: line(CASING) };
        case 'fence':
            return {
                under: { ...line(CASING, 1.4, 11), widthPx: widthPx * 6 },
                over: line(CASING),
            };
        case 'hedge':
            return {
                under: {
                    colour: HEDGE,
                    widthPx: widthPx * 2.6,
                    dashPx: [0, widthPx * 5],
                    cap: 'round',
                },
                over: line(HEDGE),
            };
        case 'cliff':
            return { over: line(INK), stamps: { ...TOOTH, colour: INK, unitPx: widthPx } };
        case 'ferry':
            return { over: line(WATER_LINE, 6, 4) };
        case 'border':
            return {
                under: { colour: '#d9b3dd', widthPx: widthPx * 3.5 },
                over: line('#6b3a78', 6, 2, 1, 2),
            };
        case 'tunnel':
            return { over: line('#6f6a66', 1.5, 2.5) };
        case 'track':
        case 'privateTrack': {
            const isPrivate = kind === 'privateTrack';
            const dashes = line(isPrivate ? PATH_INKS.private : CASING, 3.6, 1.5);
            if (look.zoom < DOUBLE_TRACK_ZOOM) return { over: dashes };
            return {
                under: { ...dashes, widthPx: widthPx * 1.85 },
                over: line(isPrivate ? PRIVATE_FILL : '#ffffff'),
            };
        }
        case 'privateRoad':
            return cased(line(PRIVATE_FILL), PATH_INKS.private);
        case 'drive':
        case 'street':
            return cased(line('#ffffff'), '#766e67');
        case 'lane':
            return cased(line('#fff6b8'));
        case 'tertiary':
            return cased(line('#ffe45e'));
        case 'secondary':
        case 'primary':
        case 'motorway':
            return cased(line(ROAD_COLOURS[kind]));
        case 'railway':
            return look.zoom < 13
                ? { over: line(CASING) }
                : { under: { colour: INK, widthPx: widthPx * 2 }, over: line('#ffffff', 5, 5) };
        case 'lift':
            return { under: { ...line(INK, 1.5, 18), widthPx: widthPx * 6 }, over: line(INK) };
    }
}
