import type { Collection, MapProduct } from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { selectProductsById } from './browse';

/** One that is on sale, or that the user owns. */
export function selectCollection({ shop }: State, id: string): Collection | undefined {
    return shop.ownedCollections[id] ?? shop.collections.find((collection) => collection.id === id);
}

export const selectSheetsOf = createSelector(
    [selectProductsById, (_state: State, collection: Collection) => collection],
    (sheets, { sheet_ids }): MapProduct[] => sheet_ids.flatMap((id) => sheets.get(id) ?? []),
);
