import type { Pen } from '../drawing/Pen';
import { atZoom, type ByZoom } from '../sheet/style/look';
import type { Atlas } from './sources/Atlas';
import { linesIn } from './sources/shapes';

/** By Natural Earth's type, in the order of drawing. */
const ROADS: { type: string; colour: string; widthsPx: ByZoom<number> }[] = [
    { type: 'Road', colour: '#e6b36e', widthsPx: { 7: 1.3, 8: 2, 9: 3 } },
    { type: 'Secondary Highway', colour: '#e59a62', widthsPx: { 6: 1.1, 7: 1.8, 8: 2.8, 9: 4 } },
    {
        type: 'Major Highway',
        colour: '#d9705f',
        widthsPx: { 5: 1.1, 6: 1.8, 7: 2.7, 8: 3.8, 9: 5.2 },
    },
];
const CASED_ZOOM = 7;
const RAILWAYS_ZOOM = 8;

/** Borders, railways and roads. */
export function paintRoutes(pen: Pen, atlas: Atlas): void {
    const { frame } = pen;
    const { zoom } = frame;
    const borders = linesIn(frame, atlas.borders);
    if (zoom >= 4) pen.stroke(borders, { colour: '#b487c030', widthPx: zoom + 1 });
    if (zoom >= 1) pen.stroke(borders, { colour: '#9a78a6', widthPx: zoom < 3 ? 0.8 : 1.4 });
    if (zoom >= RAILWAYS_ZOOM)
        pen.curve(linesIn(frame, atlas.railways), { colour: '#85817c', widthPx: 1.3 });

    const roads = ROADS.flatMap(({ type, colour, widthsPx }) => {
        const widthPx = atZoom(widthsPx, zoom);
        if (!widthPx) return [];
        return {
            colour,
            widthPx,
            lines: linesIn(
                frame,
                atlas.roads.filter(({ tags }) => tags.type === type),
            ),
        };
    });
    if (zoom >= CASED_ZOOM) {
        for (const { lines, widthPx } of roads)
            pen.curve(lines, { colour: '#fffdf4', widthPx: widthPx + 2.4 });
    }
    for (const { lines, ...stroke } of roads) pen.curve(lines, stroke);
}
