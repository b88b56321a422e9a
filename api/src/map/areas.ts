import { areaKm2, bboxesMeet, bboxOf, type Outline, type Sheet } from '@hachure/core';
import { intersection, type MultiPolygon, union } from 'polygon-clipping';

/** Less than this is a rounding error along a shared edge. */
const OVERLAP_MIN_KM2 = 0.05;

/** The outer edge of each separate area that the sheets cover. */
export function outlinesAround(sheets: Sheet[]): Outline[] {
    return union(sheets.map(({ outline }) => [outline])).map(([edge]) => edge!.slice(0, -1));
}

export function sheetsOverlapping<Item extends Sheet>(area: MultiPolygon, sheets: Item[]): Item[] {
    const bbox = bboxOf(area.flat(2));
    return sheets.filter(
        (sheet) =>
            bboxesMeet(sheet.bbox, bbox) &&
            intersection([sheet.outline], area).some(([edge]) => areaKm2(edge!) > OVERLAP_MIN_KM2),
    );
}
