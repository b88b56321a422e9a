// Colour says who may use a path, as on OS maps. Pattern says what it is, or how hard it is.
import type { Stroke } from '../../drawing/Pen';
import type { RightOfWay, Way } from '../../sources/features';
import { atZoom, type ByZoom, type Look } from './look';
import { PATH_INKS } from './palette';
import { CROSS, DIAMOND, TICKED_DASH } from './stamps';
import { dashed, symbolOf, type WayStyle, wayStyle } from './ways';

const WIDTHS_PX: ByZoom<number> = { 11: 1.5, 12: 1.6, 13: 2.2, 14: 3, 15: 4 };
/** Only the main paths are drawn at this zoom, and all of them above it. */
export const MAIN_PATHS_ZOOM = 11;
/** Below this zoom, crosses and ticks would be too small to tell from dashes. */
const STAMPS_ZOOM = 13;
/** Paths of this grade have exposed or rocky places. */
const ROUGH_SAC_SCALE = 3;

const UNDERLAY = '#fffdf5a8';
const SHORT_DASHES = [2.4, 1.4];
const LONG_DASHES = [5.5, 1.6];
const DASH_DOT_DOT = [3.4, 1, 0.9, 1, 0.9, 1];
const BYWAY_STAMPS: Partial<Record<RightOfWay, typeof CROSS>> = {
    byway: CROSS,
    restrictedByway: TICKED_DASH,
};

export function pathInk({ hazard, rightOfWay, access }: Way): string {
    return PATH_INKS[hazard ?? (rightOfWay && 'rightOfWay') ?? access ?? 'other'];
}

function dashesOf({ kind, rightOfWay, sacScale = 0 }: Way): number[] {
    if (sacScale >= ROUGH_SAC_SCALE) return DASH_DOT_DOT;
    if (rightOfWay) return rightOfWay === 'footpath' ? SHORT_DASHES : LONG_DASHES;
    if (kind === 'cycleway') return [];
    return kind === 'bridleway' ? LONG_DASHES : SHORT_DASHES;
}

/** Paths, and the tracks and drives that have a path's symbol drawn along them. */
export function hasPathSymbol({ kind, rightOfWay, access, hazard, pavement }: Way): boolean {
    if (rightOfWay || hazard) return true;
    if (kind === 'track') return access === 'permissive';
    return !pavement && (kind === 'path' || kind === 'bridleway' || kind === 'cycleway');
}

export function pathStyle(way: Way, { country, zoom }: Look): WayStyle | undefined {
    const basePx = atZoom(WIDTHS_PX, zoom);
    if (!basePx || !hasPathSymbol(way)) return undefined;
    const colour = pathInk(way);
    if (way.hazard) {
        const widthPx = basePx * 1.3;
        const over: Stroke = { colour, widthPx, dashPx: [0, widthPx * 1.7], cap: 'round' };
        return { under: { colour: PATH_INKS.hazardBand, widthPx: widthPx * 1.9 }, over };
    }
    const widthPx = basePx * (way.rightOfWay ? 1.3 : way.access === 'private' ? 0.7 : 1);
    const isOnLine = symbolOf(way) ?? (country === 'FR' && way.trail);
    const under = isOnLine ? undefined : { colour: UNDERLAY, widthPx: widthPx * 1.9 };
    const stamp = zoom >= STAMPS_ZOOM && way.rightOfWay && BYWAY_STAMPS[way.rightOfWay];
    return stamp
        ? { under, stamps: { ...stamp, colour, unitPx: widthPx } }
        : { under, over: dashed(colour, widthPx, ...dashesOf(way)) };
}

/** A British trail, as on OS maps. */
export function trailDiamonds({ trail }: Way, { zoom }: Look): WayStyle | undefined {
    const unitPx = trail && atZoom(WIDTHS_PX, zoom);
    return unitPx ? { stamps: { ...DIAMOND, colour: PATH_INKS.trail.GB, unitPx } } : undefined;
}

/** A French trail is magenta, as on IGN maps. It lies under the path or road, and shows each side. */
export function trailBand(way: Way, look: Look): WayStyle | undefined {
    const basePx = way.trail && atZoom(WIDTHS_PX, look.zoom);
    if (!basePx) return undefined;
    const symbol = symbolOf(way);
    const coveredPx = (symbol && wayStyle(symbol, look)?.under?.widthPx) ?? basePx;
    return { over: { colour: PATH_INKS.trailBand, widthPx: coveredPx + 2.1 * basePx } };
}
