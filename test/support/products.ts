import { bboxOf, type Collection, type MapProduct, outlineOf, parseReference } from '@hachure/core';
import { outlinesAround } from '../../api/src/map/areas';
import { bigCatalogue } from './bigCatalogue';

/** A sheet on sale whose south-west corner is that of a 10 km square, such as NY20. */
export function gridSheet(code: string, changes: Partial<MapProduct> = {}): MapProduct {
    const { scale = 25000 } = changes;
    const corner = (east: number, north: number) => {
        const figures = (digit: string, offset: number) =>
            `${Number(digit) + (offset * scale) / 25000}0000`;
        return parseReference(
            `${code.slice(0, 2)} ${figures(code[2]!, east)} ${figures(code[3]!, north)}`,
        )!;
    };
    const outline = outlineOf([corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)]);
    return {
        ...bigCatalogue(1)[0]!,
        id: `gb.${scale / 1000}k.${code.toLowerCase()}`,
        name: 'Fells',
        code,
        country: 'GB',
        outline,
        bbox: bboxOf(outline),
        landmarks: [],
        price: { amount_minor: 199, currency: 'GBP' },
        ...changes,
    };
}

export function aCollection(name: string, sheets: MapProduct[], amount_minor: number): Collection {
    const outlines = outlinesAround(sheets);
    return {
        id: name.toLowerCase().replace(/\W/g, ''),
        name,
        sheet_ids: sheets.map(({ id }) => id),
        bbox: bboxOf(outlines.flat()),
        outlines,
        size_bytes: sheets.reduce((sum, { size_bytes }) => sum + size_bytes, 0),
        price: { ...sheets[0]!.price, amount_minor },
        for_sale: true,
    };
}
