import { type Collection, isCollection, type Product } from '@hachure/core';
import type { OperatorContext } from './context';
import { formatPrice } from './price';

export function collectionsSelling({ id }: Product, collections: Collection[]): Collection[] {
    return collections.filter(({ for_sale, sheet_ids }) => for_sale && sheet_ids.includes(id));
}

export function saleStatusOf(product: Product, collections: Collection[]): string {
    if (product.for_sale) return 'on sale';
    return collectionsSelling(product, collections).length > 0 ? 'in collections' : 'withdrawn';
}

export function countSheets({ sheet_ids: { length } }: Collection): string {
    return length === 1 ? '1 sheet' : `${length} sheets`;
}

/** A line of a table for each product. */
export async function describeProducts(
    operator: OperatorContext,
    products: Product[],
): Promise<string[]> {
    const collections = await operator.catalogue.listCollections();
    const statuses = products.map((product) => saleStatusOf(product, collections));
    const statusChars = Math.max(9, ...new Set(statuses.map(({ length }) => length)));
    return products.map((product, index) =>
        [
            product.id.padEnd(16),
            (isCollection(product) ? countSheets(product) : `edition ${product.version}`).padEnd(
                10,
            ),
            `${(product.size_bytes / 1e6).toFixed(1)} MB`.padStart(9),
            formatPrice(product.price).padStart(6),
            statuses[index]!.padEnd(statusChars),
            product.name,
        ].join('  '),
    );
}
