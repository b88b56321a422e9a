import { PRODUCT_ID_PATTERN } from '@hachure/core';
import { useEffect } from 'react';
import { useServices } from '../providers/services';
import { useGo } from './useGo';

const PREFIX = 'hachure://shop/';

/** Opens a sheet's or a collection's page in the phone app. */
export const productLink = (productId: string) => PREFIX + productId;

/** Follows such links, the one that launched the app included. */
export function useProductLinks(): void {
    const go = useGo();
    const { device } = useServices();
    useEffect(
        () =>
            device.watchLinks((link) => {
                const id = link.startsWith(PREFIX) ? link.slice(PREFIX.length) : '';
                if (PRODUCT_ID_PATTERN.test(id)) go.page('Product', { id });
            }),
        [device, go],
    );
}
