import type { Receipt } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { type GooglePlaySettings, Settings } from '../../config/settings';
import { ApiException } from '../../http/ApiException';
import { keyOf, millis, type Refund } from './googlePlay.service';
import { vendorUnavailable } from './refusals';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const developerNotification = z.object({
    packageName: z.string(),
    eventTimeMillis: millis,
    oneTimeProductNotification: z.object({ purchaseToken: z.string(), sku: z.string() }).optional(),
    voidedPurchaseNotification: z.object({ purchaseToken: z.string() }).optional(),
});

/** Both fields are absent for a notification that the server ignores. */
export interface PlayNotification {
    /** A purchase whose state has changed. Play must be asked what it now is. */
    receipt?: Receipt;
    refund?: Refund;
}

/** Reads Play's real-time developer notifications, as a Pub/Sub push subscription delivers them. */
@Injectable()
export class PlayNotificationsService {
    private googleKeys?: JWTVerifyGetKey;

    constructor(private readonly settings: Settings) {}

    async read(authorization: string | undefined, base64: string): Promise<PlayNotification> {
        const play = this.settings.googlePlay;
        if (!play) throw vendorUnavailable('Google Play');
        if (!(await this.isFromGoogle(play, authorization?.replace(/^Bearer /i, '') ?? ''))) {
            throw new ApiException('signed_out', 'Google did not send this notification.');
        }
        const notification = developerNotification.parse(
            JSON.parse(Buffer.from(base64, 'base64').toString()),
        );
        // Several apps can share a topic.
        if (notification.packageName !== play.packageName) return {};
        const { oneTimeProductNotification: bought, voidedPurchaseNotification: voided } =
            notification;
        return {
            receipt: bought && {
                store: 'google',
                product_id: bought.sku,
                proof: bought.purchaseToken,
            },
            refund: voided && {
                key: keyOf(voided.purchaseToken),
                at: notification.eventTimeMillis,
            },
        };
    }

    /** Google signs such tokens for any of its customers, so this one must name our service account. */
    private async isFromGoogle({ keysUrl, packageName, key }: GooglePlaySettings, token: string) {
        this.googleKeys ??= createRemoteJWKSet(new URL(keysUrl));
        try {
            const { payload } = await jwtVerify(token, this.googleKeys, {
                issuer: ISSUERS,
                audience: packageName,
            });
            return payload.email === key.client_email && payload.email_verified === true;
        } catch (error) {
            if (error instanceof errors.JOSEError) return false;
            throw error;
        }
    }
}
