import { z } from 'zod';
import { carries, type SheetManifest, sheetManifestSchema } from '../mapPackage/manifest';

const { id, name, bbox, outline, landmarks } = sheetManifestSchema.shape;
/** Ten metres or so. */
const SITE_DECIMALS = 4;

const landmarkSite = z
    .tuple([landmarks.element.shape.kind, z.number(), z.number(), z.number().nullable()])
    .describe('The kind, longitude, latitude and height in metres of the landmark at this index');

const priceSchema = z.object({
    /** Pence or cents. */
    amount_minor: z.int(),
    currency: z.enum(['GBP', 'EUR']),
});

/** What the catalogue says of a sheet: its manifest, less the bulk. */
export const sheetSchema = sheetManifestSchema
    .omit({ format: true, kind: true, parts: true })
    .extend({
        landmarks: z.array(z.string()),
        has_heights: z.boolean(),
        // Sheets that the first release published or installed have none of these three.
        has_names: z.boolean().optional(),
        has_paths: z.boolean().optional(),
        landmark_sites: z.array(landmarkSite).optional(),
    });

export const mapProductSchema = sheetSchema.extend({
    price: priceSchema,
    /** Whether it can be bought by itself. If not, a collection may still include it. */
    for_sale: z.boolean(),
});

/** One product that gives many sheets. Its owners also get the sheets that are added later. */
export const collectionSchema = z.object({
    id,
    name,
    sheet_ids: z.array(z.string()),
    bbox,
    /** The outer edge of each separate area that its sheets cover. */
    outlines: z.array(outline),
    size_bytes: z.int(),
    price: priceSchema,
    /** A withdrawn collection leaves the catalogue, and stays in its owners' entitlements. */
    for_sale: z.boolean(),
});

/** The body of `POST /maps/purchases`. */
export const receiptSchema = z.object({
    store: z.enum(['apple', 'google']),
    product_id: id,
    proof: z.string().min(1).describe('A signed transaction (Apple) or purchase token (Google)'),
});

export type Price = z.infer<typeof priceSchema>;
export type Sheet = z.infer<typeof sheetSchema>;
export type MapProduct = z.infer<typeof mapProductSchema>;
export type Collection = z.infer<typeof collectionSchema>;
export type Receipt = z.infer<typeof receiptSchema>;

/** What the App Store and Google Play sell. Sheets and collections share one set of ids. */
export type Product = MapProduct | Collection;

export function isCollection(product: Sheet | Collection): product is Collection {
    return 'sheet_ids' in product;
}

export function sheetOf(manifest: SheetManifest): Sheet {
    const { format: _format, kind: _kind, parts: _parts, landmarks, ...described } = manifest;
    const rounded = (deg: number) => Number(deg.toFixed(SITE_DECIMALS));
    return {
        ...described,
        landmarks: landmarks.map(({ name, other_names }) =>
            other_names?.length ? `${name} (${other_names.join(', ')})` : name,
        ),
        has_heights: carries(manifest, 'heights'),
        has_names: carries(manifest, 'names'),
        has_paths: carries(manifest, 'paths'),
        landmark_sites: landmarks.map(({ kind, lon, lat, height_m = null }) => [
            kind,
            rounded(lon),
            rounded(lat),
            height_m,
        ]),
    };
}

/** `GET /maps` */
export interface Catalogue {
    /** The sheets that can be bought by themselves. */
    products: MapProduct[];
    collections: Collection[];
    /** The sheets that are sold only within those collections. */
    collection_only: MapProduct[];
}

/** `GET /maps/:id/offer`: what to check before charging for a product. */
export interface Offer {
    for_sale: boolean;
    owned: boolean;
}

/** `POST /maps/purchases` answers with one, for a sheet or a collection. */
export interface Entitlement<Owned extends Product = MapProduct> {
    product_id: string;
    granted_at: string;
    /** It rests on test purchases alone, and lasts while the account is listed as a tester. */
    test: boolean;
    product: Owned;
}

/** `GET /maps/entitlements` */
export interface Entitlements {
    /** One for each sheet, whether it is owned by itself or through collections. */
    entitlements: Entitlement[];
    collections: Entitlement<Collection>[];
}
