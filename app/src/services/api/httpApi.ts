import { GZIPPED_JSON_TYPE, type PushResults } from '@hachure/core';
import type { AxiosInstance } from 'axios';
import type { Api } from '../../ports/Api';
import { systemClock } from '../../ports/Clock';
import { gzipJson } from './gzipJson';
import { mapsApi } from './mapsApi';
import { Transport } from './transport';

export { bearer } from './transport';

export function httpApi(http: AxiosInstance, clock = systemClock): Api {
    const server = new Transport(http, clock);
    return {
        signUp: (credentials) => server.post('/auth/signup', credentials),
        signIn: (credentials) => server.post('/auth/signin', credentials),
        signOut: (token) => server.post('/auth/signout', {}, { token }),
        requestReset: (email) => server.post('/auth/reset', { email }),
        confirmReset: (reset) => server.post('/auth/reset/confirm', reset),
        account: (token) => server.get('/account', { token }),
        accountStatus: (userId) => server.get(`/account/${userId}/status`),
        requestDeletion: (token) => server.post('/account/deletion', {}, { token }),
        pageUrl: (page) => http.getUri({ url: `/${page}` }),

        places: (q, signal) => server.get('/places', { params: { q, kinds: 'all' }, signal }),

        async push(token, writes, { signal, ...params } = {}) {
            const call = { token, params, signal, headers: { 'Content-Type': GZIPPED_JSON_TYPE } };
            const body = await gzipJson({ writes });
            return (await server.post<PushResults>('/sync/push', body, call)).results;
        },
        pull: (token, since, { signal, ...params } = {}) =>
            server.get('/sync/pull', { token, signal, params: { since, ...params } }),

        ...mapsApi(server),
    };
}
