import type {
    Credentials,
    Entitlement,
    ErrorCode,
    MapProduct,
    Receipt,
    SessionGrant,
    SheetManifest,
} from '@hachure/core';

export class ApiError extends Error {
    constructor(
        /** `unreachable` covers no signal, a timeout, and any answer that is not our server's. */
        readonly code: ErrorCode | 'unreachable',
        message = 'Hachure could not be reached. Check your connection and try again.',
        readonly fields: Record<string, string> = {},
    ) {
        super(message);
    }
}

export function isRefusal(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code);
}

export interface Edition {
    id: string;
    version: number;
}

export interface TaggedCatalogue {
    etag: string | null;
    products: MapProduct[];
}

export interface AccountApi {
    signUp(credentials: Credentials): Promise<SessionGrant>;
    signIn(credentials: Credentials): Promise<SessionGrant>;
    signOut(token: string): Promise<void>;
}

export interface MapsApi {
    /** Null when the catalogue with that tag is still the current one. */
    catalogue(etag: string | null): Promise<TaggedCatalogue | null>;
    entitlements(token: string): Promise<Entitlement[]>;
    redeem(token: string, receipt: Receipt): Promise<Entitlement>;
    manifest(token: string, productId: string, signal: AbortSignal): Promise<SheetManifest>;
    urlOf(edition: Edition, resource: 'download' | 'preview' | 'thumbnail'): string;
}

/** Hachure's server. Every call that fails throws an `ApiError`. */
export type Api = AccountApi & MapsApi;
