import {
    type Country,
    isCollection,
    type MapProduct,
    type Position,
    type Product,
    type Scale,
} from '@hachure/core';
import { useEffect, useMemo } from 'react';
import { useAppSelector } from '../../providers/services';
import { nearestFirst } from '../../services/shop/browse';
import { collectionsWith } from '../../services/shop/collections';
import { listResults, placesMeant, prepareSearch, searchShop } from '../../services/shop/search';
import { usePlaces } from '../Find/usePlaces';

export interface ShopQuery {
    text: string;
    scale: Scale | null;
    country: Country | null;
}

/** The shop's list, nearest first. */
export function useShopSearch(
    { text, scale, country }: ShopQuery,
    sheets: MapProduct[],
    origin: Position,
) {
    const collections = useAppSelector((state) => state.shop.collections);
    const { places, status } = usePlaces(text.trim());
    const meant = useMemo(() => placesMeant(text, places), [text, places]);
    useEffect(() => void prepareSearch(sheets), [sheets]);

    const sorted = useMemo(
        () => nearestFirst<Product>([...collections, ...sheets], origin),
        [collections, sheets, origin],
    );
    const filtered = useMemo(
        () =>
            sorted.filter(
                (product): product is MapProduct =>
                    !isCollection(product) &&
                    product.scale === (scale ?? product.scale) &&
                    product.country === (country ?? product.country),
            ),
        [sorted, scale, country],
    );
    const results = useMemo(() => {
        if (text.trim())
            return listResults(searchShop(text, meant, sheets, collections), filtered, collections);
        const kept = new Set<Product>([...filtered, ...collectionsWith(filtered, collections)]);
        return sorted.filter((product) => kept.has(product));
    }, [text, meant, sheets, collections, sorted, filtered]);
    return { results, nearest: filtered[0], placeName: meant[0]?.name, status };
}
