import type { OperatorContext } from '@hachure/api';
import { Router } from 'express';
import type { LocalAppStore } from '../../test/vendors/appStore';

/** The App Store's side of the fake billing. It charges the list prices. */
export function vendorRoutes({ catalogue }: OperatorContext, appStore: LocalAppStore): Router {
    return Router()
        .post('/receipts', async ({ body }, response) => {
            const { id } = await catalogue.findProduct(String(body.product_id));
            response.json(appStore.sell(id, { appAccountToken: body.account_id }));
        })
        .post('/prices', async ({ body: { product_ids } }, response) => {
            const products = [
                ...(await catalogue.list(product_ids)),
                ...(await catalogue.listCollections(product_ids)),
            ];
            const prices = products.map(({ id, price: { amount_minor, currency } }) => {
                const amount = amount_minor / 100;
                const text = amount.toLocaleString('en-GB', { style: 'currency', currency });
                return [id, { amount, currency, text }];
            });
            response.json(Object.fromEntries(prices));
        });
}
