import { collectionSchema, type Country, type MapProduct, type Price } from '@hachure/core';
import { sheetsOverlapping } from '../map/areas';
import type { OperatorContext } from './context';
import { describeProducts } from './describe';
import { readArea } from './readArea';

interface AreaOptions {
    outline?: string;
    feature?: string;
    country?: Country;
    scale: string;
}

async function sheetsInArea(
    operator: OperatorContext,
    { outline, feature, country, scale }: AreaOptions,
) {
    const candidates = (await operator.catalogue.list()).filter(
        (sheet) => sheet.scale === Number(scale) && sheet.country === (country ?? sheet.country),
    );
    const sheets = outline
        ? sheetsOverlapping(await readArea(outline, feature), candidates)
        : candidates;
    if (sheets.length === 0) throw new Error(`No published 1:${scale} sheet lies in that area.`);
    return sheets;
}

async function chooseSheets(
    operator: OperatorContext,
    ids: string[],
    area: AreaOptions,
): Promise<MapProduct[]> {
    if (area.feature && !area.outline) throw new Error('--feature needs --outline.');
    const sheets = area.outline || area.country ? await sheetsInArea(operator, area) : [];
    for (const id of ids) sheets.push(await operator.catalogue.find(id));
    if (sheets.length === 0) throw new Error('Name some sheets, or give --outline or --country.');
    return sheets;
}

export async function* createCollection(
    operator: OperatorContext,
    id: string,
    sheetIds: string[],
    options: AreaOptions & { name: string; price: Price },
) {
    const name = options.name.trim();
    if (!collectionSchema.shape.id.safeParse(id).success) {
        throw new Error('An id is lower-case letters, digits and dots, such as gb.25k.lakes.');
    }
    if (!name) throw new Error('A collection needs a name.');
    const sheets = await chooseSheets(operator, sheetIds, options);
    const created = await operator.collections.create({ id, name, price: options.price }, sheets);
    yield* await describeProducts(operator, [created]);
}

export async function* extendCollection(
    operator: OperatorContext,
    id: string,
    sheetIds: string[],
    area: AreaOptions,
) {
    const sheets = await chooseSheets(operator, sheetIds, area);
    yield* await describeProducts(operator, [await operator.collections.addSheets(id, sheets)]);
}
