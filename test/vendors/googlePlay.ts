import type { GooglePlaySettings } from '@hachure/api';
import type { Receipt } from '@hachure/core';
import express, { type Response } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

const PACKAGE_NAME = 'app.hachure.dev';
const CLIENT_EMAIL = 'receipts@hachure.test';
const PURCHASES = '/androidpublisher/v3/applications/:packageName/purchases';

export type LocalPlay = Awaited<ReturnType<typeof startLocalPlay>>;

function fail(response: Response, code: number, reason: string): void {
    response.status(code).json({ error: { code, message: reason, errors: [{ reason }] } });
}

/** Google's token service and the Play Developer API on loopback, as far as the server uses them. */
export async function startLocalPlay() {
    const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const pubSubKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const purchases = new Map<string, Record<string, unknown>>();
    const voided: { purchaseToken: string; voidedTimeMillis: string }[] = [];
    const accessTokens = new Set<string>();
    const nextFaults = new Map<string, [status: number, reason: string]>();
    const google = express();

    google.post('/token', express.urlencoded(), async ({ body }, response) => {
        const expected = { issuer: CLIENT_EMAIL, audience: settings.key.token_uri };
        const { payload } = await jwtVerify(body.assertion, publicKey, expected);
        if (
            body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
            payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
        ) {
            return void response.status(400).json({ error: 'invalid_grant' });
        }
        const token = randomUUID();
        accessTokens.add(`Bearer ${token}`);
        response.json({ access_token: token, expires_in: 3599, token_type: 'Bearer' });
    });

    google.get('/certs', (_request, response) => {
        response.json({
            keys: [{ ...pubSubKeys.publicKey.export({ format: 'jwk' }), kid: 'push' }],
        });
    });

    google.use(({ method, headers }, response, next) => {
        const fault = nextFaults.get(method);
        nextFaults.delete(method);
        if (fault) fail(response, ...fault);
        else if (accessTokens.has(headers.authorization ?? '')) next();
        else fail(response, 401, 'authError');
    });

    google.all(`${PURCHASES}/products/:productId/tokens/:call`, ({ method, params }, response) => {
        const [token, verb] = params.call.split(':');
        const { packageName, ...purchase } = purchases.get(token!) ?? {};
        if (!packageName) return fail(response, 400, 'invalid');
        if (packageName !== params.packageName) {
            return fail(response, 400, 'purchaseTokenDoesNotMatchPackageName');
        }
        if (purchase.productId !== params.productId) {
            return fail(response, 400, 'purchaseTokenDoesNotMatchProductId');
        }
        if (method === 'GET') return void response.json(purchase);
        if (verb !== 'acknowledge') return fail(response, 404, 'notFound');
        purchases.get(token!)!.acknowledgementState = 1;
        response.status(204).end();
    });

    // One to a page, so that paging is always tried.
    google.get(`${PURCHASES}/voidedpurchases`, ({ query }, response) => {
        const index = Number(query.token ?? 0);
        const tokenPagination = { nextPageToken: String(index + 1) };
        response.json(voided[index] ? { voidedPurchases: [voided[index]], tokenPagination } : {});
    });

    const server = google.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const settings: GooglePlaySettings = {
        packageName: PACKAGE_NAME,
        apiUrl,
        keysUrl: `${apiUrl}/certs`,
        key: {
            client_email: CLIENT_EMAIL,
            private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
            token_uri: `${apiUrl}/token`,
        },
    };

    return {
        settings,
        /** A new purchase, with any of its fields replaced. */
        sell(productId: string, fields: object = {}): Receipt {
            const proof = `${randomUUID()}.AO-J1O_x`;
            purchases.set(proof, {
                packageName: PACKAGE_NAME,
                productId,
                purchaseState: 0,
                acknowledgementState: 0,
                purchaseTimeMillis: String(Date.now()),
                ...fields,
            });
            return { store: 'google', product_id: productId, proof };
        },
        purchaseOf: ({ proof }: Receipt) => purchases.get(proof)!,
        refund({ proof }: Receipt): void {
            voided.push({ purchaseToken: proof, voidedTimeMillis: String(Date.now()) });
        },
        /** The request that Pub/Sub would push, with any of its token's claims replaced. */
        async notification(event: object, claims: object = {}) {
            const token = await new SignJWT({
                iss: 'https://accounts.google.com',
                aud: PACKAGE_NAME,
                email: CLIENT_EMAIL,
                email_verified: true,
                exp: Math.floor(Date.now() / 1000) + 3600,
                ...claims,
            })
                .setProtectedHeader({ alg: 'RS256', kid: 'push' })
                .sign(pubSubKeys.privateKey);
            const data = {
                version: '1.0',
                packageName: PACKAGE_NAME,
                eventTimeMillis: String(Date.now()),
                ...event,
            };
            const message = {
                data: Buffer.from(JSON.stringify(data)).toString('base64'),
                messageId: '1',
            };
            return {
                token,
                body: { message, subscription: 'projects/hachure/subscriptions/play' },
            };
        },
        failNext(method: 'GET' | 'POST', status: number, reason: string): void {
            nextFaults.set(method, [status, reason]);
        },
        close: () => server.close().closeAllConnections(),
    };
}
