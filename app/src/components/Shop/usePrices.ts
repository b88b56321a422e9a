import type { Product } from '@hachure/core';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { type LocalPrices, priceOf } from '../../services/shop/Prices';

/** The vendor's prices, which will come to include those of these products. */
export function useLocalPrices(products: Product[]): LocalPrices {
    const { prices } = useServices();
    const connection = useAppSelector((state) => state.device.connection);
    const ids = products.map(({ id }) => id).join();
    const request = useEffectEvent(() => prices.request(products));
    useEffect(() => request(), [ids, connection]);
    return useAppSelector((state) => state.shop.prices);
}

/** Null for a sheet that is not sold by itself. */
export function usePriceText(product: Product | undefined): string | null {
    const local = useLocalPrices(product ? [product] : []);
    return product?.for_sale ? priceOf(product, local).text : null;
}
