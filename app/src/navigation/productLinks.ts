import { PRODUCT_ID_PATTERN } from '@hachure/core';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useGo } from './useGo';

const PREFIX = 'hachure://shop/';

/** Opens a sheet's or a collection's page in the phone app. */
export const productLink = (productId: string) => PREFIX + productId;

/** Follows such links, the one that launched the app included. */
export function useProductLinks(): void {
    const go = useGo();
    useEffect(() => {
        function follow(url: string | null) {
            const id = url?.startsWith(PREFIX) ? url.slice(PREFIX.length) : '';
            if (PRODUCT_ID_PATTERN.test(id)) go.page('Product', { id });
        }
        void Linking.getInitialURL().then(follow);
        const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
        return () => subscription.remove();
    }, [go]);
}
