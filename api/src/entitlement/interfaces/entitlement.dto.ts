import type { Entitlement, Entitlements } from '@hachure/core';
import { z } from 'zod';
import { component } from '../../http/openApi';
import { productSchema, toProduct } from '../../map/interfaces/product.dto';
import type { EntitlementEntity } from './entitlement.entity';

export const entitlementSchema = component<Entitlement>(
    'Entitlement',
    z.object({ product_id: z.string(), granted_at: z.iso.datetime(), product: productSchema }),
);

export const entitlementsSchema = component<Entitlements>(
    'Entitlements',
    z.object({ entitlements: z.array(entitlementSchema) }),
);

export function toEntitlement({ product_id, granted_at, product }: EntitlementEntity): Entitlement {
    return { product_id, granted_at: granted_at.toISOString(), product: toProduct(product) };
}
