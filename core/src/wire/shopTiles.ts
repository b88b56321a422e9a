// Which of a sheet's tiles anybody may see. The server enforces it, and the shop draws by it.
import {
    areaKm2,
    type Bbox,
    centreOf,
    cornersOf,
    type Outline,
    outlineContains,
} from '../geo/outline';
import { distanceM } from '../geo/position';
import { type Tile, tileBbox, tilesIn } from '../geo/tiles';
import type { Sheet } from './maps';

/** An eighth of the sheet's resolution: enough to see the lie of the land, and not to walk by. */
const OVERVIEW_ZOOMS_ABOVE_DETAIL = 3;
const PREVIEW_MAX_SHARE = 1 / 7;

export function outlineOfBbox([west, south, east, north]: Bbox): Outline {
    return [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
    ];
}

/** The deepest zoom at which the whole sheet is shown. */
export function overviewZoomOf({ max_zoom }: Sheet): number {
    return max_zoom - OVERVIEW_ZOOMS_ABOVE_DETAIL;
}

/**
 * The tile whose ground is shown in full detail: the largest that is a small part of the sheet, as
 * near to its first landmark as fits. Null for a sheet too small to spare any.
 */
export function previewTileOf(sheet: Sheet): Tile | null {
    const site = sheet.landmark_sites?.[0];
    const focus = site ? { lon: site[1], lat: site[2] } : centreOf(sheet.bbox);
    const awayM = (tile: Tile) => distanceM(centreOf(tileBbox(tile)), focus);
    const maxKm2 = areaKm2(sheet.outline) * PREVIEW_MAX_SHARE;
    const fits = (tile: Tile) => {
        const square = outlineOfBbox(tileBbox(tile));
        return (
            areaKm2(square) <= maxKm2 &&
            cornersOf(square).every((corner) => outlineContains(sheet.outline, corner))
        );
    };
    for (let z = overviewZoomOf(sheet) + 1; z <= sheet.max_zoom; z++) {
        const [nearest] = tilesIn(sheet.bbox, z)
            .filter(fits)
            .sort((a, b) => awayM(a) - awayM(b));
        if (nearest) return nearest;
    }
    return null;
}

export function isShopTile(sheet: Sheet, { z, x, y }: Tile): boolean {
    if (z < sheet.min_zoom || z > sheet.max_zoom) return false;
    if (z <= overviewZoomOf(sheet)) return true;
    const preview = previewTileOf(sheet);
    if (!preview || z < preview.z) return false;
    return x >> (z - preview.z) === preview.x && y >> (z - preview.z) === preview.y;
}
