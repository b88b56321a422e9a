import type { PushResults } from '@hachure/core';
import type { AxiosInstance } from 'axios';
import type { Api } from '../../ports/Api';
import { systemClock } from '../../ports/Clock';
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
        requestDeletion: (token) => server.post('/account/deletion', {}, { token }),

        places: (q, signal) => server.get('/places', { params: { q }, signal }),

        push: async (token, writes) =>
            (await server.post<PushResults>('/sync/push', { writes }, { token })).results,
        pull: (token, since) => server.get('/sync/pull', { token, params: { since } }),

        ...mapsApi(server),
    };
}
