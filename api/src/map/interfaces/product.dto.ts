import {
    type Catalogue,
    type MapProduct,
    PRODUCT_ID_PATTERN,
    type SheetManifest,
} from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { component } from '../../http/openApi';
import type { ProductEntity } from './product.entity';

export const productIdRule = z
    .string('Name the map')
    .max(100)
    .regex(PRODUCT_ID_PATTERN, 'That is not the id of a map');

export class ProductParams extends createZodDto(z.object({ id: productIdRule })) {}

export class EditionQuery extends createZodDto(
    z.object({ version: z.coerce.number('An edition is a whole number').int().min(1).optional() }),
) {}

// OpenAPI 3.0 has no tuples, so these are described as lists of a fixed length.
const degrees = <Tuple>(length: number) =>
    z.array(z.number()).length(length) as z.ZodType as z.ZodType<Tuple>;

const described = {
    id: productIdRule,
    name: z.string(),
    code: z.string(),
    country: z.enum(['GB', 'FR']),
    scale: z.literal([25000, 50000]),
    version: z.int().describe('The edition'),
    bbox: degrees<MapProduct['bbox']>(4).describe('West, south, east, north'),
    outline: z.array(degrees<[number, number]>(2).describe('Longitude, latitude')),
    min_zoom: z.int(),
    max_zoom: z.int(),
    tile_size_px: z.literal([256, 512]),
    attribution: z.string(),
    size_bytes: z.int(),
};

export const productSchema = component<MapProduct>(
    'MapProduct',
    z.object({
        ...described,
        landmarks: z.array(z.string()),
        has_heights: z.boolean(),
        price: z.object({ amount_minor: z.int(), currency: z.enum(['GBP', 'EUR']) }),
        for_sale: z.boolean(),
    }),
);

export const catalogueSchema = component<Catalogue>(
    'Catalogue',
    z.object({ products: z.array(productSchema) }),
);

export const manifestSchema = component<SheetManifest>(
    'SheetManifest',
    z.object({
        ...described,
        format: z.literal(1),
        kind: z.literal('sheet'),
        landmarks: z.array(
            z.object({
                name: z.string(),
                kind: z.enum(['summit', 'water', 'settlement']),
                lat: z.number(),
                lon: z.number(),
                height_m: z.number().optional(),
            }),
        ),
        parts: z.array(
            z.object({
                id: z.string(),
                offset_bytes: z.int(),
                length_bytes: z.int(),
                sha256: z.string(),
            }),
        ),
    }),
);

export function toProduct({ sheet, price_minor, currency, for_sale }: ProductEntity): MapProduct {
    return { ...sheet, price: { amount_minor: price_minor, currency }, for_sale };
}
