import {
    type Bbox,
    bboxesMeet,
    bboxOf,
    gapM,
    type Position,
    relateOutlines,
    searchKey,
    type Sheet,
} from '@hachure/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { covers } from '../maps/covers';

export const COUNTRY_NAMES = { GB: 'Great Britain', FR: 'France' };
/** Closer in than this, the basic map has nothing more to show. */
const OFFER_FROM_ZOOM = 10.5;
const COUNTRY_ZOOM = 7;
const NEAR_M = 25_000;
const TOUCHING_DEG = 0.01;

/** Where they are equally near, collections come first, and then the finer sheets. */
export function nearestFirst<Item extends { bbox: Bbox; scale?: number }>(
    items: Item[],
    from: Position,
): Item[] {
    return items
        .map((item) => ({ item, awayM: gapM(item.bbox, from), scale: item.scale ?? 0 }))
        .sort((a, b) => a.awayM - b.awayM || a.scale - b.scale)
        .map(({ item }) => item);
}

/** Within a short drive. */
export function isNear({ bbox }: Sheet, at: Position): boolean {
    return gapM(bbox, at) < NEAR_M;
}

/** Those whose boxes meet this sheet's, itself included. */
function touching(sheet: Sheet, others: Sheet[]): Sheet[] {
    const around = sheet.bbox.map((deg, side) => deg + (side < 2 ? -TOUCHING_DEG : TOUCHING_DEG));
    return others.filter(({ bbox }) => bboxesMeet(bbox, around as Bbox));
}

/** The ground of a sheet and of those round it. */
export function bboxAround(sheet: Sheet, sheets: Sheet[]): Bbox {
    return bboxOf(touching(sheet, sheets).flatMap(({ outline }) => outline));
}

const sortKeyOf = weakMapMemoize((sheet: Sheet) => searchKey(sheet.name));

/** The account's maps and the device's, which outlive signing out, by name. */
export const selectMySheets = createSelector(
    [(state: State) => state.shop.owned, (state: State) => state.installs.maps],
    (owned, maps): Sheet[] => {
        const others = Object.values(maps).filter((map) => !owned[map.product_id]);
        return [...Object.values(owned), ...others.map((map) => map.sheet)]
            .map((sheet) => ({ sheet, key: sortKeyOf(sheet) }))
            .sort((a, b) => (a.key < b.key ? -1 : 1))
            .map(({ sheet }) => sheet);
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
        return names.length > 0 ? [`${verb} ${names.join(', ')}`] : [];
    });
}

export interface ShopOrigin extends Position {
    /** False if it is only the middle of a country on the map. */
    isKnown: boolean;
}

/** Where "nearest" is measured from: the place on the map, or the walker if it shows a country. */
export function selectShopOrigin({ map, position }: State): ShopOrigin {
    const { centre, zoom } = map.saved.restingCamera;
    const known = zoom < COUNTRY_ZOOM ? position.fix : centre;
    const { lat, lon } = known ?? centre;
    return { lat, lon, isKnown: !!known };
}
