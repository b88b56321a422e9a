import type { SheetManifest } from '../mapPackage/manifest';

export interface Price {
    /** Pence or cents. */
    amount_minor: number;
    currency: 'GBP' | 'EUR';
}

/** What the catalogue says of a sheet: its manifest, less the bulk. */
export interface Sheet extends Omit<SheetManifest, 'format' | 'kind' | 'parts' | 'landmarks'> {
    landmarks: string[];
    has_heights: boolean;
}

export interface MapProduct extends Sheet {
    price: Price;
    /** A withdrawn sheet leaves the catalogue, and stays in its owners' entitlements. */
    for_sale: boolean;
}

export function sheetOf(manifest: SheetManifest): Sheet {
    const { format: _format, kind: _kind, parts, landmarks, ...described } = manifest;
    return {
        ...described,
        landmarks: landmarks.map(({ name }) => name),
        has_heights: parts.some(({ id }) => id.startsWith('heights/')),
    };
}

/** `GET /maps` */
export interface Catalogue {
    products: MapProduct[];
}

/** The body of `POST /maps/purchases`, which answers with the `Entitlement`. */
export interface Receipt {
    store: 'apple' | 'google';
    product_id: string;
    /** The App Store's signed transaction, or Google Play's purchase token. */
    proof: string;
}

export interface Entitlement {
    product_id: string;
    granted_at: string;
    product: MapProduct;
}

/** `GET /maps/entitlements` */
export interface Entitlements {
    entitlements: Entitlement[];
}
