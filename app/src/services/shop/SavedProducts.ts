import { collectionSchema, type MapProduct, mapProductSchema } from '@hachure/core';
import { z } from 'zod';
import type { ProductList } from '../../ports/Api';
import { Document } from '../../storage/Document';
import type { Context } from '../Context';
import { yieldToUi } from '../../concurrency/yieldToUi';

const SHEETS_A_SLICE = 50;

const sheetsSchema = z.array(mapProductSchema);
const listSchema = z.preprocess(
    // The first release kept an account's sheets as a bare array.
    (saved) => (Array.isArray(saved) ? { etag: null, products: saved } : saved),
    z.object({
        etag: z.string().nullable(),
        products: z.array(z.unknown()),
        collections: z.array(collectionSchema).default([]),
    }),
);

/** The device's copy of a list from the server. */
export class SavedProducts {
    private readonly document;

    constructor(
        private readonly context: Context,
        key: string,
    ) {
        this.document = new Document(context.database, key, listSchema);
    }

    /** Null if there is none, or it is damaged. It can hold thousands, so is checked in slices. */
    async read(): Promise<ProductList | null> {
        const saved = await this.document.read();
        if (!saved) return null;
        const products: MapProduct[] = [];
        while (products.length < saved.products.length) {
            await yieldToUi();
            const slice = saved.products.slice(products.length, products.length + SHEETS_A_SLICE);
            const { data, error } = sheetsSchema.safeParse(slice);
            if (error) {
                this.context.log.error('Reading saved products', error);
                return null;
            }
            products.push(...data);
        }
        return { ...saved, products };
    }

    /** The server can give it again, so failing to save it must not fail a purchase or the shop. */
    write(list: ProductList): Promise<void> {
        return this.document
            .write(list)
            .catch((error) => this.context.log.error('Saving products', error));
    }
}
