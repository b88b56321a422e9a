import {
    type Catalogue,
    collectionSchema,
    mapProductSchema,
    MAX_ZOOM,
    PRODUCT_ID_PATTERN,
    sheetManifestSchema,
} from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { component } from '../../http/openApi';

export const productIdRule = z
    .string('Name the map')
    .max(100)
    .regex(PRODUCT_ID_PATTERN, 'That is not the id of a map');

export class ProductParams extends createZodDto(z.object({ id: productIdRule })) {}

export class EditionQuery extends createZodDto(
    z.object({ version: z.coerce.number('An edition is a whole number').int().min(1).optional() }),
) {}

const tileIndex = z.coerce.number().int().min(0);

export class TileParams extends createZodDto(
    z.object({
        scale: z.coerce.number().int(),
        z: tileIndex.max(MAX_ZOOM),
        x: tileIndex.lt(2 ** MAX_ZOOM),
        y: tileIndex.lt(2 ** MAX_ZOOM),
    }),
) {}

export const manifestComponent = component('SheetManifest', sheetManifestSchema);
export const sheetComponent = component('MapProduct', mapProductSchema);
export const collectionComponent = component('Collection', collectionSchema);

export const catalogueComponent = component<Catalogue>(
    'Catalogue',
    z.object({
        products: z.array(sheetComponent),
        collections: z.array(collectionComponent),
        collection_only: z.array(sheetComponent),
    }),
);
