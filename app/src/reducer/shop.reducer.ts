import type { Collection, MapProduct } from '@hachure/core';
import {
    createSelector,
    createSlice,
    freeze,
    original,
    type PayloadAction,
} from '@reduxjs/toolkit';
import type { LocalPrice } from '../ports/Billing';
import { sessionChanged } from './account.reducer';

export type Purchase =
    | { step: 'paying' | 'confirming' | 'paid_unconfirmed' | 'awaiting_approval' }
    /** The vendor failed without saying whether it had charged. */
    | { step: 'unanswered' }
    | { step: 'cancelled' | 'declined' | 'unavailable' }
    | { step: 'refused'; reason: string };

const OPEN_STEPS: Purchase['step'][] = ['awaiting_approval', 'confirming', 'paid_unconfirmed'];

interface ShopState {
    /** Every sheet in the shop. Those that are not `for_sale` are sold only in collections. */
    catalogue: MapProduct[];
    collections: Collection[];
    /** `stale`: the server could not be reached. `failed`: it answered with a fault. */
    catalogueStatus: 'loading' | 'fresh' | 'stale' | 'failed';
    /** The vendor's own prices, for the products that have been on screen. */
    prices: Record<string, LocalPrice>;
    /** The signed-in account's sheets, whether bought by themselves or in collections. */
    owned: Record<string, MapProduct>;
    ownedCollections: Record<string, Collection>;
    purchases: Record<string, Purchase>;
    // These two are here because signing in remounts a route's page, Buy button and all.
    /** The products that the user was about to buy when asked to sign in. */
    idsAwaitingSignIn: string[];
    routeOffer: 'cheapest' | 'detailed';
}

const initialState: ShopState = {
    catalogue: [],
    collections: [],
    catalogueStatus: 'loading',
    prices: {},
    owned: {},
    ownedCollections: {},
    purchases: {},
    idsAwaitingSignIn: [],
    routeOffer: 'cheapest',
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
        pricesLoaded(state, { payload }: PayloadAction<ShopState['prices']>) {
            state.prices = freeze({ ...original(state.prices), ...payload });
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
        signInAwaited(state, { payload }: PayloadAction<string[]>) {
            state.idsAwaitingSignIn = payload;
        },
        routeOfferChosen(state, { payload }: PayloadAction<ShopState['routeOffer']>) {
            state.routeOffer = payload;
        },
        ownedCleared(state) {
            state.owned = {};
            state.ownedCollections = {};
            state.purchases = {};
        },
    },
    extraReducers: (builder) =>
        builder.addCase(sessionChanged, (state, { payload }) => {
            if (!payload.user) state.idsAwaitingSignIn = [];
        }),
});

export const {
    catalogueLoaded,
    collectionsLoaded,
    catalogueStatusChanged,
    pricesLoaded,
    ownedLoaded,
    ownedCollectionsLoaded,
    purchaseMoved,
    signInAwaited,
    routeOfferChosen,
    ownedCleared,
} = shopSlice.actions;

export function selectOwns({ shop }: { shop: ShopState }, productId: string): boolean {
    return productId in shop.owned || productId in shop.ownedCollections;
}

/** What is paid for or awaiting approval, and not yet on the account. */
export const selectOpenPurchases = createSelector(
    [({ shop }: { shop: ShopState }) => shop],
    (shop) =>
        Object.entries(shop.purchases).flatMap(([id, { step }]) =>
            OPEN_STEPS.includes(step) && !selectOwns({ shop }, id) ? { id, step } : [],
        ),
);
