import type { MapProduct } from '@hachure/core';
import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

export type Purchase =
    | { step: 'paying' | 'confirming' | 'paid_unconfirmed' | 'awaiting_approval' }
    | { step: 'cancelled' | 'declined' | 'unavailable' }
    | { step: 'refused'; reason: string };

interface ShopState {
    catalogue: MapProduct[];
    /** `stale`: the server could not be reached, so this is the saved copy, if there is one. */
    catalogueStatus: 'loading' | 'fresh' | 'stale';
    /** The signed-in account's maps. */
    owned: Record<string, MapProduct>;
    purchases: Record<string, Purchase>;
}

const initialState: ShopState = {
    catalogue: [],
    catalogueStatus: 'loading',
    owned: {},
    purchases: {},
};

// A shallow freeze stops Immer from walking thousands of products.
export const shopSlice = createSlice({
    name: 'shop',
    initialState,
    reducers: {
        catalogueLoaded(state, { payload }: PayloadAction<MapProduct[]>) {
            state.catalogue = freeze(payload);
        },
        catalogueStatusChanged(state, { payload }: PayloadAction<ShopState['catalogueStatus']>) {
            state.catalogueStatus = payload;
        },
        ownedLoaded(state, { payload }: PayloadAction<MapProduct[]>) {
            state.owned = freeze(
                Object.fromEntries(payload.map((product) => [product.id, product])),
            );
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
            state.purchases = {};
        },
    },
});

export const { catalogueLoaded, catalogueStatusChanged, ownedLoaded, purchaseMoved, ownedCleared } =
    shopSlice.actions;
