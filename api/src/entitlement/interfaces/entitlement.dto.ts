import type { Entitlement, Entitlements, Offer, Product } from '@hachure/core';
import { z } from 'zod';
import { component } from '../../http/openApi';
import { collectionComponent, sheetComponent } from '../../map/interfaces/product.dto';
import type { EntitlementEntity } from './entitlement.entity';

const granted = z.object({
    product_id: z.string(),
    granted_at: z.iso.datetime(),
    test: z.boolean(),
});
const toSheet = component('Entitlement', granted.extend({ product: sheetComponent }));
const toCollection = component(
    'CollectionEntitlement',
    granted.extend({ product: collectionComponent }),
);

export const entitlementComponent = component<Entitlement<Product>>(
    'ProductEntitlement',
    z.union([toSheet, toCollection]),
);

export const entitlementsComponent = component<Entitlements>(
    'Entitlements',
    z.object({ entitlements: z.array(toSheet), collections: z.array(toCollection) }),
);

export const offerComponent = component<Offer>(
    'Offer',
    z.object({ for_sale: z.boolean(), owned: z.boolean() }),
);

export function toEntitlement<Owned extends Product>(
    { granted_at, test }: EntitlementEntity,
    product: Owned,
): Entitlement<Owned> {
    return { product_id: product.id, granted_at: granted_at.toISOString(), test, product };
}
