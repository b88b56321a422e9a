// The numbers on grid lines and contours.
import { fromPixel, worldM, worldPx } from '../../geometry/frame';
import { type Box, multiples, type Point, scatter, towards } from '../../geometry/plane';
import type { Extent } from '../../grid/extent';
import { gridNamed, type GridPoint } from '../../grid/Grid';
import { slanted } from '../../lettering/alongLine';
import type { Label } from '../../lettering/label';
import type { LabelLayout } from '../../lettering/LabelLayout';
import type { Features } from '../../sources/features';
import type { HeightGrid } from '../../terrain/HeightGrid';
import { STEEP } from '../../terrain/hachures';
import { gridToPixel, KM } from '../paint/grid';
import { coverTest } from '../../sources/areas';
import { atZoom, type Look } from '../style/look';
import { FACES, SMALLEST_PX } from '../style/names';
import { terrainStyle } from '../style/terrain';

/** Rows and columns of grid numbers come this often, so that a phone's screen shows one of each. */
const GRID_NUMBERS_APART_KM = { 12: 10, 13: 5, 14: 2, 15: 1 };
/** Where along the side of a kilometre square its number may go, best first. */
const SLIDES_KM = [0.5, 0.38, 0.62, 0.26, 0.74];
export const CONTOUR_FIGURES_ZOOM = 13;
const FIGURES_APART_PX = 250;
const HALF_FIGURE_PX = 24;

export function numberGrid(layout: LabelLayout, { zoom }: Look, square: Extent): void {
    const apartKm = atZoom(GRID_NUMBERS_APART_KM, zoom);
    if (!apartKm) return;
    const grid = gridNamed(square.grid);
    const type = { ...FACES.grid, sizePx: zoom < 14 ? SMALLEST_PX : SMALLEST_PX + 2 };
    const number = (
        lineM: number,
        edgeM: number,
        [fromM, toM]: Point,
        pointAt: (acrossM: number, alongM: number) => GridPoint,
    ) => {
        const text = String((lineM / KM) % 100).padStart(2, '0');
        // A number sits on its line, or about 24 pixels inside it if that is the square's edge.
        const acrossM = lineM === edgeM ? lineM + 2 ** (20 - zoom) : lineM;
        for (const startM of multiples(apartKm * KM, fromM, toM - 1)) {
            const choices = SLIDES_KM.map((slideKm) => {
                const alongM = startM + (Math.floor(apartKm / 2) + slideKm) * KM;
                return slanted(text, type, gridToPixel(grid, pointAt(acrossM, alongM), zoom), 0);
            });
            layout.place(choices);
        }
    };
    const { westM, southM, eastM, northM } = square;
    for (const eastingM of multiples(KM, westM, eastM - 1)) {
        number(eastingM, westM, [southM, northM], (acrossM, alongM) => [acrossM, alongM]);
    }
    for (const northingM of multiples(KM, southM, northM - 1)) {
        number(northingM, southM, [westM, eastM], (acrossM, alongM) => [alongM, acrossM]);
    }
}

/** Walks up or down the slope to a contour. Null unless it is straight and clear enough there. */
function ontoContour(heights: HeightGrid, from: Point, heightM: number, pixelM: number) {
    let at = from;
    for (let step = 0; step < 5; step++) {
        const [east, south] = heights.gradientAt(at);
        const slope = Math.hypot(east, south);
        const upRad = Math.atan2(south, east);
        const missPx = (point: Point) => (heightM - heights.at(point)) / slope / pixelM;
        if (Math.abs(missPx(at)) < 0.5) {
            const alongRad = upRad + Math.PI / 2;
            const isStraight = [-HALF_FIGURE_PX, HALF_FIGURE_PX].every(
                (px) => Math.abs(missPx(towards(at, alongRad, px))) < 2.5,
            );
            return isStraight && slope < STEEP ? { at, alongRad } : null;
        }
        at = towards(at, upRad, missPx(at));
    }
    return null;
}

export function numberContours(
    layout: LabelLayout,
    look: Look,
    box: Box,
    heights: HeightGrid,
    features: Features,
): void {
    const { indexM } = terrainStyle(look).contours!;
    const isWater = coverTest(features, 'lake', 'sea');
    const isIce = coverTest(features, 'glacier');
    const figureNear = (seed: Point): Label[] => {
        const heightM = Math.round(heights.at(seed) / indexM) * indexM;
        const pixelM = worldM(fromPixel(seed, look.zoom)) / worldPx(look.zoom);
        const found = heightM > 0 && ontoContour(heights, seed, heightM, pixelM);
        if (!found || isWater(found.at)) return [];
        const type = {
            ...(isIce(found.at) ? FACES.iceContour : FACES.contour),
            sizePx: SMALLEST_PX,
        };
        return [slanted(String(heightM), type, found.at, found.alongRad)];
    };
    for (const y of multiples(FIGURES_APART_PX, box[1] - FIGURES_APART_PX, box[3])) {
        for (const x of multiples(FIGURES_APART_PX, box[0] - FIGURES_APART_PX, box[2])) {
            const seeds = multiples(1, 1, 16).map((turn): Point => [
                x + scatter(x + turn, y) * FIGURES_APART_PX,
                y + scatter(y, x - turn) * FIGURES_APART_PX,
            ]);
            const choices = seeds
                .flatMap(figureNear)
                .filter((figure) => layout.hiddenBy(figure) === 0);
            layout.place(choices, { marginPx: 16, key: 'contour', apartPx: FIGURES_APART_PX / 2 });
        }
    }
}
