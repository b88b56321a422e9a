import { type HachureStyle, SHEER_DEG, STEEP_DEG } from '../../terrain/hachures';
import { atZoom, type ByZoom, type Look } from './look';

export interface TerrainStyle {
    /** How far apart heights are sampled. */
    stepPx: number;
    /** Smooths away what is too small to read at this zoom. */
    blurM: number;
    exaggeration: number;
    contours?: { intervalM: number; indexM: number; widthPx: number };
    hachures?: HachureStyle;
}

const every = (intervalM: number, indexM: number, widthPx: number) => ({
    intervalM,
    indexM,
    widthPx,
});

const CONTOURS: Record<`${Look['country']} ${Look['scale']}`, ByZoom<TerrainStyle['contours']>> = {
    'GB 25000': {
        12: every(50, 250, 0.6),
        13: every(20, 100, 0.65),
        14: every(10, 50, 0.75),
        15: every(10, 50, 1.15),
    },
    'GB 50000': { 12: every(50, 250, 0.55), 13: every(50, 250, 0.8), 14: every(20, 100, 0.95) },
    // Alpine slopes are steeper, and would clog at the British intervals.
    'FR 25000': {
        12: every(100, 500, 0.6),
        13: every(50, 250, 0.7),
        14: every(20, 100, 0.8),
        15: every(10, 50, 1),
    },
    'FR 50000': { 12: every(100, 500, 0.55), 13: every(50, 250, 0.7), 14: every(20, 100, 0.8) },
};

const HACHURES: Record<Look['country'], ByZoom<HachureStyle>> = {
    GB: {
        13: { fromDeg: STEEP_DEG, dropM: 100, spacingPx: 4, longestPx: 14, widestPx: 2.4 },
        14: { fromDeg: STEEP_DEG, dropM: 50, spacingPx: 5, longestPx: 18, widestPx: 3 },
        15: { fromDeg: STEEP_DEG, dropM: 25, spacingPx: 7, longestPx: 20, widestPx: 4 },
    },
    // Whole Alpine mountainsides are steep, so there only the sheer faces get strokes, in fewer rows.
    FR: {
        14: { fromDeg: SHEER_DEG, dropM: 100, spacingPx: 7, longestPx: 18, widestPx: 2 },
        15: { fromDeg: SHEER_DEG, dropM: 100, spacingPx: 10, longestPx: 34, widestPx: 2.8 },
    },
};

const EXAGGERATION: ByZoom<number> = { 0: 1.7, 11: 1.45, 12: 1.2, 13: 1, 14: 0.8, 15: 0.7 };
const BLUR_M: ByZoom<number> = { 0: 150, 10: 90, 11: 55, 12: 35, 13: 25, 14: 18 };
/** French terrain is often SRTM, whose noise would show as wobbling contours. */
const LEAST_BLUR_M = { GB: 0, FR: 26 };

export function terrainStyle({ country, scale, zoom }: Look): TerrainStyle {
    return {
        stepPx: atZoom({ 0: 2, 13: 4, 15: 8 }, zoom)!,
        blurM: Math.max(atZoom(BLUR_M, zoom)!, LEAST_BLUR_M[country]),
        exaggeration: atZoom(EXAGGERATION, zoom)! * (country === 'FR' ? 0.7 : 1),
        contours: atZoom(CONTOURS[`${country} ${scale}`], zoom),
        hachures: atZoom(HACHURES[country], zoom),
    };
}
