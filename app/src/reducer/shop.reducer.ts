import type { Collection, MapProduct } from '@hachure/core';
import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

export type Purchase =
    | { step: 'paying' | 'confirming' | 'paid_unconfirmed' | 'awaiting_approval' }
    | { step: 'cancelled' | 'declined' | 'unavailable' }
    | { step: 'refused'; reason: string };

interface ShopState {
    /** Every sheet in the shop. Those that are not `for_sale` are sold only in collections. */
    catalogue: MapProduct[];
    collections: Collection[];
    /** `stale`: the server could not be reached, so this is the saved copy, if there is one. */
    catalogueStatus: 'loading' | 'fresh' | 'stale';
    /** The signed-in account's sheets, whether bought by themselves or in collections. */
    owned: Record<string, MapProduct>;
    ownedCollections: Record<string, Collection>;
    purchases: Record<string, Purchase>;
}

const initialState: ShopState = {
    catalogue: [],
    collections: [],
    catalogueStatus: 'loading',
    owned: {},
    ownedCollections: {},
    purchases: {},
};

function byId<Item extends { id: string }>(items: Item[]): Record<string, Item> {
    return Object.fromEntries(items.map((item) => [item.id, item]));
}

// A shallow freeze stops Immer from walking thousands of products.
export const shopSlice = createSlice({
    name: 'shop',
    initialState,
    reducers: {
        catalogueLoaded(state, { payload }: PayloadAction<MapProduct[]>) {
            state.catalogue = freeze(payload);
        },
        collectionsLoaded(state, { payload }: PayloadAction<Collection[]>) {
            state.collections = freeze(payload);
        },
        catalogueStatusChanged(state, { payload }: PayloadAction<ShopState['catalogueStatus']>) {
            state.catalogueStatus = payload;
        },
        ownedLoaded(state, { payload }: PayloadAction<MapProduct[]>) {
            state.owned = freeze(byId(payload));
        },
        ownedCollectionsLoaded(state, { payload }: PayloadAction<Collection[]>) {
            state.ownedCollections = freeze(byId(payload));
        },
        purchaseMoved(
            state,
            { payload }: PayloadAction<{ id: string; purchase: Purchase | null }>,
        ) {
            if (payload.purchase) state.purchases[payload.id] = payload.purchase;
            else delete state.purchases[payload.id];
        },
        ownedCleared(state) {
            state.owned = {};
            state.ownedCollections = {};
            state.purchases = {};
        },
    },
});

export const {
    catalogueLoaded,
    collectionsLoaded,
    catalogueStatusChanged,
    ownedLoaded,
    ownedCollectionsLoaded,
    purchaseMoved,
    ownedCleared,
} = shopSlice.actions;
