import { type Collection, isCollection, type MapProduct, type Product } from '@hachure/core';
import { stringify } from 'csv-stringify/sync';
import { countSheets, saleStatusOf } from './describe';

/** Within the 45 characters that App Store Connect allows. */
function descriptionOf(product: Product): string {
    return isCollection(product)
        ? `Offline walking maps, ${countSheets(product)}`
        : `Offline 1:${product.scale.toLocaleString('en-GB')} walking map ${product.code}`.trim();
}

export function productsCsv(collections: Collection[], sheets: MapProduct[]): string {
    const rows = [...collections, ...sheets].map((product) => ({
        product_id: product.id,
        kind: isCollection(product) ? 'collection' : 'sheet',
        name: product.name,
        description: descriptionOf(product),
        price: (product.price.amount_minor / 100).toFixed(2),
        currency: product.price.currency,
        status: saleStatusOf(product, collections),
    }));
    return stringify(rows, { header: true, escape_formulas: true });
}
