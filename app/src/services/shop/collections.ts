import {
    type Collection,
    isCollection,
    type MapProduct,
    type Product,
    type Sheet,
} from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { selectProductsById } from './browse';

const members = new WeakMap<Collection, Set<string>>();

/** One that is on sale, or that the user owns. */
export function selectCollection({ shop }: State, id: string): Collection | undefined {
    return shop.ownedCollections[id] ?? shop.collections.find((collection) => collection.id === id);
}

export const selectSheetsOf = createSelector(
    [selectProductsById, (_state: State, product: Product) => product],
    (sheets, product): MapProduct[] =>
        isCollection(product) ? product.sheet_ids.flatMap((id) => sheets.get(id) ?? []) : [product],
);

export function holds(collection: Collection, { id }: Pick<Sheet, 'id'>): boolean {
    if (!members.has(collection)) members.set(collection, new Set(collection.sheet_ids));
    return members.get(collection)!.has(id);
}

/** Those that hold any of the sheets. */
export function collectionsWith(sheets: Sheet[], collections: Collection[]): Collection[] {
    const ids = new Set(sheets.map(({ id }) => id));
    // Either list can run to thousands, so the shorter is the one that is walked.
    return collections.filter((collection) =>
        sheets.length < collection.sheet_ids.length
            ? sheets.some((sheet) => holds(collection, sheet))
            : collection.sheet_ids.some((id) => ids.has(id)),
    );
}

/** The collections, owned or on sale, that a sheet is in. The cheapest comes first. */
export const selectCollectionsOf = createSelector(
    [
        (state: State) => state.shop.collections,
        (state: State) => state.shop.ownedCollections,
        (_state: State, sheet: Sheet) => sheet,
    ],
    (onSale, owned, sheet) =>
        collectionsWith(
            [sheet],
            [...Object.values(owned), ...onSale.filter(({ id }) => !owned[id])],
        ).sort((a, b) => a.price.amount_minor - b.price.amount_minor),
);
