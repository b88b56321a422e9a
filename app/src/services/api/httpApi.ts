import {
    type Catalogue,
    type Entitlements,
    type ErrorBody,
    PackageError,
    parseManifest,
    type PlaceResults,
    type PushResults,
} from '@hachure/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { type Api, ApiError } from '../../ports/Api';

const TIMEOUT_MS = 20_000;
/** For answers that can run to megabytes, on a hillside's signal. */
const LONG_TIMEOUT_MS = 180_000;
const NOT_MODIFIED = 304;
const TOO_LARGE = 413;
const NO_CONTENT = [202, 204, NOT_MODIFIED];

export function bearer(token: string) {
    return { Authorization: `Bearer ${token}` };
}

export function httpApi(http: AxiosInstance): Api {
    async function send<Body>(request: AxiosRequestConfig) {
        const response = await http
            .request<Body>({ timeout: TIMEOUT_MS, validateStatus: null, ...request })
            .catch(() => Promise.reject(new ApiError('unreachable')));
        const { status, data } = response;
        // A campsite's Wi-Fi answers everything with its own log-in page, and a status of 200.
        if (NO_CONTENT.includes(status) || (status < 300 && typeof data === 'object'))
            return response;
        // A proxy may say this before our server has seen the request.
        if (status === TOO_LARGE)
            throw new ApiError('too_large', 'It is too large for the server.');
        const refusal = data as Partial<ErrorBody> | null;
        throw refusal?.code
            ? new ApiError(refusal.code, refusal.message, refusal.fields)
            : new ApiError('unreachable');
    }
    const get = async <Body>(url: string, token: string, more?: AxiosRequestConfig) =>
        (await send<Body>({ url, headers: bearer(token), timeout: LONG_TIMEOUT_MS, ...more })).data;
    const post = async <Body>(
        url: string,
        data: object,
        token?: string,
        more?: AxiosRequestConfig,
    ) =>
        (
            await send<Body>({
                method: 'POST',
                url,
                data,
                headers: token ? bearer(token) : {},
                ...more,
            })
        ).data;

    return {
        signUp: (credentials) => post('/auth/signup', credentials),
        signIn: (credentials) => post('/auth/signin', credentials),
        signOut: (token) => post('/auth/signout', {}, token),
        requestReset: (email) => post('/auth/reset', { email }),
        confirmReset: (reset) => post('/auth/reset/confirm', reset),
        account: (token) => get('/account', token, { timeout: TIMEOUT_MS }),
        requestDeletion: (token) => post('/account/deletion', {}, token),

        places: async (q, signal) =>
            (await send<PlaceResults>({ url: '/places', params: { q }, signal })).data,

        push: async (token, writes) =>
            (await post<PushResults>('/sync/push', { writes }, token, { timeout: LONG_TIMEOUT_MS }))
                .results,
        pull: (token, since) => get('/sync/pull', token, { params: { since } }),

        async catalogue(etag) {
            const { status, headers, data } = await send<Catalogue>({
                url: '/maps',
                headers: etag ? { 'If-None-Match': etag } : {},
                timeout: LONG_TIMEOUT_MS,
            });
            return status === NOT_MODIFIED
                ? null
                : { etag: headers.etag ?? null, products: data.products };
        },
        entitlements: async (token) =>
            (await get<Entitlements>('/maps/entitlements', token)).entitlements,
        redeem: (token, receipt) => post('/maps/purchases', receipt, token),
        async manifest(token, productId, signal) {
            const manifest = parseManifest(
                await get(`/maps/${productId}/manifest`, token, { signal }),
            );
            if (manifest.kind !== 'sheet' || manifest.id !== productId)
                throw new PackageError('corrupt');
            return manifest;
        },
        urlOf: ({ id, version }, resource) =>
            http.getUri({ url: `/maps/${id}/${resource}`, params: { version } }),
    };
}
