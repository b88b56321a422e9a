import type { Product, Sheet } from '@hachure/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import { selectOwns, signInAwaited } from '../../reducer/shop.reducer';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { selectMapStatus } from '../../services/maps/mapStatus';
import { missingBytes, SPARE_BYTES } from '../../services/maps/space';
import { selectOpenCollections } from '../../services/shop/checkoutState';
import { selectSheetsOf } from '../../services/shop/collections';
import { useDownload } from '../MyMaps/useDownload';
import { usePrompts, useTask } from '../Prompts/usePrompts';

export interface Order {
    product: Product;
    /** What to download once it is bought. By default a sheet itself, and none of a collection. */
    sheets?: Sheet[];
}

/** Buys each product in turn, by way of signing in if need be, until one does not go through. */
export function useCheckout(orders: Order[], alsoDownload: Sheet[]) {
    const services = useServices();
    const { purchases, entitlements, store, reportFailure } = services;
    const go = useGo();
    const download = useDownload();
    const { confirm } = usePrompts();
    const isFocused = useIsFocused();
    const productIds = orders.map(({ product }) => product.id);
    const what = orders.length === 1 ? orders[0]!.product.name : formatCount(orders.length, 'map');

    async function acceptsSpace(wanted: Sheet[]): Promise<boolean | null> {
        const bytes = await missingBytes(services, wanted);
        if (bytes === 0) return true;
        const later = wanted.length === 1 ? 'it once there is room' : 'sheets as you have room';
        return confirm({
            title: 'Not enough space',
            message: `To download ${what} with ${formatBytes(SPARE_BYTES)} to spare, this device needs another ${formatBytes(bytes)} free. You can still buy now, and download ${later}.`,
            yes: 'Buy anyway',
            no: 'Not now',
        });
    }

    /** A question and not a refusal, because no vendor says when an approval is turned down. */
    async function acceptsOverlap(): Promise<boolean | null> {
        const [pending] = selectOpenCollections(store.getState(), productIds);
        if (!pending) return true;
        return confirm({
            title: 'You may pay twice',
            message: `${pending.name} is awaiting approval, and includes this map. Buy only if that request was turned down.`,
            yes: 'Buy anyway',
            no: 'Wait',
            danger: true,
        });
    }

    async function payForEach(): Promise<boolean> {
        for (const { product, sheets } of orders) {
            await purchases.buy(
                product,
                sheets?.map(({ id }) => id),
            );
            const state = store.getState();
            const isPending = state.shop.purchases[product.id]?.step === 'awaiting_approval';
            if (!selectOwns(state, product.id) && !isPending) return false;
        }
        return true;
    }

    const checkout = useTask('The purchase did not finish', async () => {
        const isSignedIn = selectSignedIn(store.getState());
        store.dispatch(signInAwaited(isSignedIn ? [] : productIds));
        if (!isSignedIn)
            return go.page('SignIn', {
                reason: `Sign in to buy ${what}. Your maps stay yours, on every device.`,
            });

        if (!(await acceptsOverlap())) return;
        const wanted = orders.flatMap(
            ({ product, sheets }) => sheets ?? selectSheetsOf(store.getState(), product),
        );
        if (!(await acceptsSpace([...wanted, ...alsoDownload]))) return;
        const wentThrough = await payForEach().finally(() => {
            // A session that turns out to have expired also opens sign-in.
            if (store.getState().account.expired) store.dispatch(signInAwaited(productIds));
        });
        const toAskAbout = [
            ...wanted.filter(({ id }) => selectMapStatus(store.getState(), id) === 'mobile_data'),
            ...(wentThrough ? alsoDownload : []),
        ];
        if (toAskAbout.length > 0) await download(toAskAbout);
    });

    const resumeAfterSignIn = useEffectEvent(() => {
        const state = store.getState();
        const wasAskedFor = productIds.every((id) => state.shop.idsAwaitingSignIn.includes(id));
        store.dispatch(signInAwaited([]));
        if (wasAskedFor && selectSignedIn(state)) void checkout.onPress();
    });
    useEffect(() => {
        if (!isFocused || store.getState().shop.idsAwaitingSignIn.length === 0) return;
        // What the account already owns can change the orders, or take this button away.
        let isShown = true;
        reportFailure(entitlements.refresh('unasked').then(() => isShown && resumeAfterSignIn()));
        return () => {
            isShown = false;
        };
    }, [isFocused, entitlements, store, reportFailure]);

    return checkout;
}
