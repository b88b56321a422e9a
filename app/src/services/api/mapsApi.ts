import { type Catalogue, type Entitlements, PackageError, parseManifest } from '@hachure/core';
import type { MapsApi } from '../../ports/Api';
import { NOT_MODIFIED, type Transport } from './transport';

export function mapsApi(server: Transport): MapsApi {
    async function getIfChanged<Body>(url: string, etag: string | null, token?: string) {
        const { status, headers, data } = await server.send<Body>({
            url,
            token,
            headers: etag ? { 'If-None-Match': etag } : {},
        });
        return status === NOT_MODIFIED ? null : { ...data, etag: headers.etag ?? null };
    }

    return {
        async catalogue(knownEtag) {
            const catalogue = await getIfChanged<Catalogue>('/maps', knownEtag);
            if (!catalogue) return null;
            const { etag, products, collection_only, collections } = catalogue;
            return { etag, products: [...products, ...collection_only], collections };
        },
        async entitlements(token, knownEtag) {
            const owned = await getIfChanged<Entitlements>('/maps/entitlements', knownEtag, token);
            if (!owned) return null;
            return {
                etag: owned.etag,
                products: owned.entitlements.map(({ product }) => product),
                collections: owned.collections.map(({ product }) => product),
            };
        },
        offer: (token, productId) => server.get(`/maps/${productId}/offer`, { token }),
        redeem: (token, receipt) => server.post('/maps/purchases', receipt, { token }),
        async manifest(token, productId, signal) {
            const manifest = parseManifest(
                await server.get(`/maps/${productId}/manifest`, { token, signal }),
            );
            if (manifest.kind !== 'sheet' || manifest.id !== productId)
                throw new PackageError('corrupt');
            return manifest;
        },
        urlOf: ({ id, version }, resource) =>
            server.http.getUri({ url: `/maps/${id}/${resource}`, params: { version } }),
        shopTilesUrl: (scale) => server.http.getUri({ url: `/maps/tiles/${scale}/{z}/{x}/{y}` }),
    };
}
