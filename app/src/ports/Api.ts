import type {
    Collection,
    Credentials,
    Entitlement,
    ErrorCode,
    MapProduct,
    Offer,
    PasswordReset,
    PlaceResults,
    Product,
    PullPage,
    Receipt,
    Scale,
    SessionGrant,
    SheetManifest,
    SyncParams,
    User,
    Write,
    WriteResult,
} from '@hachure/core';

export class ApiError extends Error {
    constructor(
        /** `unreachable` covers no signal, a timeout, and a Wi-Fi network's log-in page. */
        readonly code: ErrorCode | 'unreachable',
        message = 'Hachure could not be reached. Check your connection and try again.',
        readonly fields: Record<string, string> = {},
    ) {
        super(message);
    }
}

export class SilenceError extends ApiError {
    constructor() {
        super('unreachable', 'Hachure did not answer. Check your connection and try again.');
    }
}

/** A status without our JSON: a proxy sent it, and the server may never have seen the request. */
export class ProxyError extends ApiError {}

export function isApiError(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code);
}

export interface Edition {
    id: string;
    version: number;
}

export interface ProductList {
    etag: string | null;
    /** Every sheet, those of the collections included. */
    products: MapProduct[];
    collections: Collection[];
}

export interface AccountApi {
    signUp(credentials: Credentials): Promise<SessionGrant>;
    signIn(credentials: Credentials): Promise<SessionGrant>;
    signOut(token: string): Promise<void>;
    requestReset(email: string): Promise<void>;
    confirmReset(reset: PasswordReset): Promise<SessionGrant>;
    account(token: string): Promise<User>;
    /** Refuses with `deletion_requested` if the account is closed or purged. */
    accountStatus(userId: string): Promise<void>;
    requestDeletion(token: string): Promise<User>;
}

export interface MapsApi {
    /** These two give null when the list with that tag is still the current one. */
    catalogue(etag: string | null): Promise<ProductList | null>;
    entitlements(token: string, etag: string | null): Promise<ProductList | null>;
    offer(token: string, productId: string): Promise<Offer>;
    redeem(token: string, receipt: Receipt): Promise<Entitlement<Product>>;
    manifest(token: string, productId: string, signal: AbortSignal): Promise<SheetManifest>;
    urlOf(edition: Edition, resource: 'download' | 'preview' | 'thumbnail'): string;
    /** With `{z}`, `{x}` and `{y}`. */
    shopTilesUrl(scale: Scale): string;
}

export interface PlacesApi {
    places(query: string, signal?: AbortSignal): Promise<PlaceResults>;
}

export interface SyncOptions extends SyncParams {
    signal?: AbortSignal;
}

export interface SyncApi {
    push(token: string, writes: Write[], options?: SyncOptions): Promise<WriteResult[]>;
    pull(token: string, since: string | null, options?: SyncOptions): Promise<PullPage>;
}

/** Hachure's server. Every call that fails throws an `ApiError`. */
export type Api = AccountApi & MapsApi & PagesApi & PlacesApi & SyncApi;

export type ServerPage = 'privacy' | 'delete-account';

export interface PagesApi {
    pageUrl(page: ServerPage): string;
}
