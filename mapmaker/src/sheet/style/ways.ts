import type { Stroke } from '../../drawing/Pen';
import type { Way, WayKind } from '../../sources/features';
import { atZoom, type ByZoom, detailZoom, type Look } from './look';
import { INK, PALETTES, WATER_LINE } from './palette';

/** Every way's `under` is drawn before any `over`, so that roads flow together at junctions. */
export interface WayStyle {
    under?: Stroke;
    over: Stroke;
}

export type LineSymbol = WayKind | 'tunnel';

const TUNNELLED: WayKind[] = ['secondary', 'primary', 'motorway', 'railway', 'tertiary', 'lane'];

export function symbolOf({ kind, structure }: Way): LineSymbol {
    return structure === 'tunnel' && TUNNELLED.includes(kind) ? 'tunnel' : kind;
}

const CASING = '#4a443f';
const CASINGS_ZOOM = 11;
const UNDERLAY = '#fffdf5a8';

const ROAD_COLOURS = { secondary: '#f7a941', primary: '#ee6a5c', motorway: '#4f93dc' };

/** In the order of drawing. */
const WIDTHS_PX: Record<LineSymbol, ByZoom<number>> = {
    ditch: { 14: 1, 15: 1.4 },
    stream: { 11: 0.5, 12: 0.8, 13: 1.15, 14: 1.6, 15: 2.2 },
    river: { 0: 1, 11: 1.5, 12: 2, 13: 2.8, 14: 4, 15: 6 },
    wall: { 14: 1 },
    fence: { 14: 1 },
    hedge: { 14: 1 },
    cliff: { 14: 1 },
    border: { 0: 0.8, 5: 1.3, 9: 2, 13: 3 },
    ferry: { 12: 1.5, 14: 2 },
    tunnel: { 11: 1.5, 13: 2.5, 15: 3.5 },
    track: { 13: 1.5, 14: 2, 15: 2.8 },
    path: { 12: 1.4, 13: 2.1, 14: 2.9, 15: 3.8 },
    bridleway: { 12: 1.7, 13: 2.5, 14: 3.4, 15: 4.5 },
    cycleway: { 12: 1.5, 13: 2, 14: 2.8, 15: 3.6 },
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

export const WAY_ORDER = Object.keys(WIDTHS_PX) as LineSymbol[];
export const WATERCOURSES: LineSymbol[] = ['ditch', 'stream', 'river'];

export function wayStyle(kind: LineSymbol, look: Look): WayStyle | undefined {
    const isSmall = kind === 'ditch' || kind === 'stream';
    const widthPx = atZoom(WIDTHS_PX[kind], isSmall ? detailZoom(look) : look.zoom);
    if (!widthPx) return undefined;

    const line = (colour: string, ...dash: number[]): Stroke => ({
        colour,
        widthPx,
        dashPx: dash.length > 0 ? dash.map((widths) => widths * widthPx) : undefined,
    });
    const cased = (over: Stroke, colour = CASING): WayStyle => ({
        under:
            look.zoom < CASINGS_ZOOM
                ? undefined
                : { colour, widthPx: widthPx + Math.min(2.8, 0.7 + widthPx * 0.35) },
        over,
    });
    const lifted = (over: Stroke): WayStyle => ({
        under: { colour: UNDERLAY, widthPx: widthPx * 1.9 },
        over,
    });
    const { path } = PALETTES[look.scale];

    switch (kind) {
        case 'ditch':
        case 'stream':
        case 'river':
            return { over: line(WATER_LINE) };
        case 'wall':
        case 'fence':
        case 'hedge':
        case 'cliff':
            return { over: line(CASING) };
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
            return lifted(line('#463c34', 6, 1.8));
        case 'path':
            return lifted(line(path, 2.4, 1.5));
        case 'bridleway':
            return lifted(line(path, 5.5, 1.6));
        case 'cycleway':
            return lifted(line(path));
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
