import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { GooglePlaySettings } from '../../config/settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;
const RENEW_EARLY_S = 60;

const tokenGrant = z.object({ access_token: z.string(), expires_in: z.number() });
const googleError = z.object({
    error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export class PlayApiError extends Error {
    constructor(
        status: number,
        readonly reason = 'no reason',
    ) {
        super(`Google Play answered ${status} (${reason})`);
    }
}

/** Calls the purchases part of the Google Play Developer API, as a service account. */
export class PlayClient {
    private access?: { token: string; expiresMs: number };

    constructor(private readonly settings: GooglePlaySettings) {}

    async call(method: 'GET' | 'POST', path: string): Promise<unknown> {
        const { apiUrl, packageName } = this.settings;
        const response = await fetch(
            `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
            {
                method,
                headers: { Authorization: `Bearer ${await this.accessToken()}` },
                signal: AbortSignal.timeout(TIMEOUT_MS),
            },
        );
        // An acknowledgement has no body, and a gateway's fault is not JSON.
        const body = await response.json().catch(() => undefined);
        if (response.ok) return body;
        if (response.status === 401) this.access = undefined;
        throw new PlayApiError(
            response.status,
            googleError.safeParse(body).data?.error.errors[0]?.reason,
        );
    }

    private async accessToken(): Promise<string> {
        if (this.access && Date.now() < this.access.expiresMs) return this.access.token;
        const { client_email, private_key, token_uri } = this.settings.key;
        const assertion = await new SignJWT({ scope: SCOPE })
            .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
            .setIssuer(client_email)
            .setAudience(token_uri)
            .setIssuedAt()
            .setExpirationTime('10 minutes')
            .sign(await importPKCS8(private_key, 'RS256'));
        const response = await fetch(token_uri, {
            method: 'POST',
            body: new URLSearchParams({
                grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
                assertion,
            }),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        if (!response.ok) throw new PlayApiError(response.status, 'no access token was granted');
        const { access_token: token, expires_in } = tokenGrant.parse(await response.json());
        this.access = { token, expiresMs: Date.now() + (expires_in - RENEW_EARLY_S) * 1000 };
        return token;
    }
}
