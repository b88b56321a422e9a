import type { Pen, Stroke } from '../../drawing/Pen';
import { fromPixel, toLonLat, toPixel, toWorld } from '../../geometry/frame';
import { boxOf, cornersOf, grown, multiples, type Point } from '../../geometry/plane';
import { SQUARE_M } from '../../grid/extent';
import type { Grid, GridPoint } from '../../grid/Grid';
import { atZoom } from '../style/look';
import { GRID_LINE } from '../style/palette';

export const KM = 1000;
const WIDTHS_PX = { 12: 0.6, 13: 0.9, 14: 1.2, 15: 1.5 };

export function gridToPixel(grid: Grid, point: GridPoint, zoom: number): Point {
    return toPixel(toWorld(grid.toLonLat(point)), zoom);
}

export function gridStroke(zoom: number): Stroke | undefined {
    const widthPx = atZoom(WIDTHS_PX, zoom);
    return widthPx ? { colour: GRID_LINE, widthPx } : undefined;
}

export function paintGrid(pen: Pen, grid: Grid): void {
    const { zoom, box } = pen.frame;
    const stroke = gridStroke(zoom);
    if (!stroke) return;
    const corners = cornersOf(box).map((corner) =>
        grid.fromLonLat(toLonLat(fromPixel(corner, zoom))),
    );
    const [westM, southM, eastM, northM] = grown(boxOf(corners), KM);
    const eastings = multiples(KM, westM, eastM);
    const northings = multiples(KM, southM, northM);
    const rule = (valueM: number, points: GridPoint[]) =>
        pen.stroke([points.map((point) => gridToPixel(grid, point, zoom))], {
            ...stroke,
            widthPx: stroke.widthPx * (valueM % SQUARE_M === 0 ? 1.6 : 1),
        });
    for (const eastingM of eastings)
        rule(
            eastingM,
            northings.map((northingM) => [eastingM, northingM]),
        );
    for (const northingM of northings)
        rule(
            northingM,
            eastings.map((eastingM) => [eastingM, northingM]),
        );
}
