import { type Catalogue, type Entitlements, PackageError, parseManifest } from '@hachure/core';
import type { MapsApi } from '../../ports/Api';
import { NOT_MODIFIED, type Transport } from './transport';

export function mapsApi(server: Transport): MapsApi {
    return {
        async catalogue(etag) {
            const { status, headers, data } = await server.send<Catalogue>({
                url: '/maps',
                headers: etag ? { 'If-None-Match': etag } : {},
            });
            return status === NOT_MODIFIED
                ? null
                : { etag: headers.etag ?? null, products: data.products };
        },
        entitlements: async (token) =>
            (await server.get<Entitlements>('/maps/entitlements', { token })).entitlements,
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
    };
}
