import {
    type Bbox,
    bboxesMeet,
    bboxOf,
    type Country,
    gapM,
    type Position,
    relateOutlines,
    type Scale,
    type Sheet,
} from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { yieldToUi } from '../yieldToUi';
import { formatList } from '../format/quantities';
import { foldText } from '../format/text';
import { covers } from '../maps/covers';

export const COUNTRY_NAMES = { GB: 'Great Britain', FR: 'France' };
/** Closer in than this, the basic map has nothing more to show. */
const OFFER_FROM_ZOOM = 11;
const COUNTRY_ZOOM = 7;
const TOUCHING_DEG = 0.01;

export function nearestFirst<Item extends Sheet>(sheets: Item[], from: Position): Item[] {
    return sheets
        .map((sheet) => ({ sheet, awayM: gapM(sheet.bbox, from) }))
        .sort((a, b) => a.awayM - b.awayM || a.sheet.scale - b.sheet.scale)
        .map(({ sheet }) => sheet);
}

/** Those whose boxes meet this sheet's, itself included. */
function touching(sheet: Sheet, others: Sheet[]): Sheet[] {
    const around = sheet.bbox.map((deg, side) => deg + (side < 2 ? -TOUCHING_DEG : TOUCHING_DEG));
    return others.filter(({ bbox }) => bboxesMeet(bbox, around as Bbox));
}

/** The ground of the nearest sheet and of those round it. There must be one. */
export function nearestSheetsBbox(sheets: Sheet[], from: Position): Bbox {
    const nearest = nearestFirst(sheets, from)[0]!;
    return bboxOf(touching(nearest, sheets).flatMap(({ outline }) => outline));
}

const searchTexts = new WeakMap<Sheet, string>();

function searchTextOf(sheet: Sheet): string {
    let text = searchTexts.get(sheet);
    if (text === undefined)
        searchTexts.set(
            sheet,
            (text = foldText(`${sheet.name} ${sheet.code} ${sheet.landmarks.join(' ')}`)),
        );
    return text;
}

/** Does in slices, ahead of time, what would otherwise hold up the first letter typed. */
export async function prepareSearch(sheets: Sheet[]): Promise<void> {
    for (let index = 0; index < sheets.length; index += 100) {
        await yieldToUi();
        sheets.slice(index, index + 100).forEach(searchTextOf);
    }
}

export interface SheetQuery {
    text: string;
    scale: Scale | null;
    country: Country | null;
}

export function searchSheets<Item extends Sheet>(
    sheets: Item[],
    { text, scale, country }: SheetQuery,
): Item[] {
    const words = foldText(text).split(' ').filter(Boolean);
    return sheets.filter(
        (sheet) =>
            sheet.scale === (scale ?? sheet.scale) &&
            sheet.country === (country ?? sheet.country) &&
            words.every((word) => searchTextOf(sheet).includes(word)),
    );
}

/** The account's maps and the device's, which outlive signing out, by name. */
export const selectMySheets = createSelector(
    [(state: State) => state.shop.owned, (state: State) => state.installs.maps],
    (owned, maps): Sheet[] => {
        const others = Object.values(maps).filter((map) => !owned[map.product_id]);
        return [...Object.values(owned), ...others.map((map) => map.sheet)].sort((a, b) =>
            searchTextOf(a) < searchTextOf(b) ? -1 : 1,
        );
    },
);

/** All that could be on this device: the catalogue, and the withdrawn sheets that the user owns. */
export const selectObtainable = createSelector(
    [(state: State) => state.shop.catalogue, (state: State) => state.shop.owned],
    (catalogue, owned) => [...Object.values(owned), ...catalogue.filter(({ id }) => !owned[id])],
);

export const selectProductsById = createSelector(
    [selectObtainable],
    (products) => new Map(products.map((product) => [product.id, product])),
);

export function selectProduct(state: State, id: string) {
    return selectProductsById(state).get(id);
}

/** The order in which to offer sheets for the same ground. */
export function ownedThenFinest(owned: Record<string, unknown>) {
    return (a: Sheet, b: Sheet) =>
        Number(b.id in owned) - Number(a.id in owned) || a.scale - b.scale;
}

/** The sheet to offer where the user is looking closely at nothing but the basic map. */
export const selectOffer = createSelector(
    [
        (state: State) => state.map.saved.restingCamera,
        (state: State) => state.installs.maps,
        (state: State) => state.shop.owned,
        selectObtainable,
    ],
    ({ centre, zoom }, maps, owned, products) => {
        if (zoom < OFFER_FROM_ZOOM || Object.values(maps).some((map) => covers(map.sheet, centre)))
            return undefined;
        return products
            .filter((product) => covers(product, centre))
            .sort(ownedThenFinest(owned))[0];
    },
);

/** "Joins Wasdale" and "Overlaps Central Fells", as they apply. */
export function describeNeighbours(sheet: Sheet, mine: Sheet[]): string[] {
    const near = touching(sheet, mine).filter(({ id }) => id !== sheet.id);
    return Object.entries({ joins: 'Joins', overlaps: 'Overlaps' }).flatMap(([relation, verb]) => {
        const names = near
            .filter((other) => relateOutlines(sheet.outline, other.outline) === relation)
            .map(({ name }) => name);
        return names.length > 0 ? [`${verb} ${formatList(names)}`] : [];
    });
}

/** Where "nearest" is measured from: the place on the map, or the walker if it shows a country. */
export function selectShopOrigin({ map, position }: State): Position {
    const { centre, zoom } = map.saved.restingCamera;
    return zoom < COUNTRY_ZOOM ? (position.fix ?? centre) : centre;
}
