import type { Collection } from '@hachure/core';
import { type Purchase, selectOpenPurchases } from '../../reducer/shop.reducer';
import type { State } from '../../store/store';
import { selectCollection } from './collections';

/** Steps at which money is or may be taken. They are shown in preference to any other. */
const PRIORITY_STEPS: Purchase['step'][] = [
    'paying',
    'confirming',
    'paid_unconfirmed',
    'awaiting_approval',
    'unanswered',
];

/** The collections with any of these sheets that are paid for or awaiting approval. */
export function selectOpenCollections(state: State, sheetIds: string[]): Collection[] {
    return selectOpenPurchases(state)
        .flatMap(({ id }) => selectCollection(state, id) ?? [])
        .filter(({ sheet_ids }) => sheetIds.some((id) => sheet_ids.includes(id)));
}

/** The one purchase to show, among those of these products and of collections that give them. */
export function selectPurchaseOf(state: State, productIds: string[]): Purchase | undefined {
    const ids = [...productIds, ...selectOpenCollections(state, productIds).map(({ id }) => id)];
    const purchases = ids.flatMap((id) => state.shop.purchases[id] ?? []);
    const [priority] = PRIORITY_STEPS.flatMap((step) =>
        purchases.filter((each) => each.step === step),
    );
    return priority ?? purchases[0];
}
