import { type Collection, searchKey, type Sheet } from '@hachure/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { holds } from '../../services/shop/collections';

export type BoughtItem = { id: string } & (
    { collection: Collection } | { sheet: Sheet; nested?: boolean }
);

const keyOf = weakMapMemoize(({ name, code }: Sheet) => searchKey(`${name} ${code}`));
const itemOf = (sheet: Sheet): BoughtItem => ({ id: sheet.id, sheet });

export function outsideCollections(sheets: Sheet[], collections: Collection[]): Sheet[] {
    return sheets.filter((sheet) => !collections.some((collection) => holds(collection, sheet)));
}

/** Each collection, with its sheets if it is the expanded one, and then the sheets that are in none. */
export function groupedItems(
    sheets: Sheet[],
    collections: Collection[],
    expandedId: string | null,
): BoughtItem[] {
    function withSheets(collection: Collection): BoughtItem[] {
        const listed =
            collection.id === expandedId ? sheets.filter((sheet) => holds(collection, sheet)) : [];
        return [
            { id: collection.id, collection },
            ...listed.map((sheet) => ({ id: sheet.id, sheet, nested: true })),
        ];
    }
    return [
        ...[...collections].sort((a, b) => a.name.localeCompare(b.name)).flatMap(withSheets),
        ...outsideCollections(sheets, collections).map(itemOf),
    ];
}

export function matchingItems(sheets: Sheet[], query: string): BoughtItem[] {
    const wanted = searchKey(query);
    return sheets.filter((sheet) => keyOf(sheet).includes(wanted)).map(itemOf);
}
