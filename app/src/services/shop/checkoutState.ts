import type { Collection } from '@hachure/core';
import { type Purchase, selectOpenPurchases } from '../../reducer/shop.reducer';
import type { State } from '../../store/store';
import { holds, selectCollection } from './collections';

/** Steps at which money is or may be taken. They are shown in preference to any other. */
const PRIORITY_STEPS: Purchase['step'][] = [
    'paying',
    'confirming',
    'paid_unconfirmed',
    'awaiting_approval',
    'unanswered',
];

/** The collections, paid for or awaiting approval, that give the whole of one of these products. */
export function selectOpenCollections(state: State, productIds: string[]): Collection[] {
    const gives = (open: Collection, productId: string) =>
        open.id !== productId &&
        (selectCollection(state, productId)?.sheet_ids ?? [productId]).every((id) =>
            holds(open, { id }),
        );
    return selectOpenPurchases(state)
        .flatMap(({ id }) => selectCollection(state, id) ?? [])
        .filter((open) => productIds.some((productId) => gives(open, productId)));
}

/** These products, and the open collections that give them. */
export function selectRelatedIds(state: State, productIds: string[]): string[] {
    return [...productIds, ...selectOpenCollections(state, productIds).map(({ id }) => id)];
}

/** The one purchase to show for these products. */
export function selectPurchaseOf(state: State, productIds: string[]): Purchase | undefined {
    const purchases = selectRelatedIds(state, productIds).flatMap(
        (id) => state.shop.purchases[id] ?? [],
    );
    const [priority] = PRIORITY_STEPS.flatMap((step) =>
        purchases.filter((each) => each.step === step),
    );
    return priority ?? purchases[0];
}
