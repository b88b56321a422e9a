import type { Receipt } from '@hachure/core';
import { Injectable, Logger } from '@nestjs/common';
import { hash } from 'node:crypto';
import { z } from 'zod';
import { Settings } from '../../config/settings';
import type { PurchaseKey, Sale } from '../../entitlement/interfaces/purchase.entity';
import { ApiException } from '../../http/ApiException';
import { PlayClient, PlayApiError } from './PlayClient';
import { refuseReceipt, vendorUnavailable } from './refusals';

const STATE = { bought: 0, cancelled: 1, pending: 2 } as const;
const TEST_PURCHASE = 0;
const UNACKNOWLEDGED = 0;
const TOKEN_PATTERN = /^\w[\w.-]*$/;

/** Reasons that make a receipt invalid. Any other may be our set-up's fault, so the app retries. */
const FINAL_REFUSALS: Record<string, Parameters<typeof refuseReceipt>[0]> = {
    invalid: 'forged',
    purchaseTokenNotFound: 'forged',
    purchaseTokenNoLongerValid: 'forged',
    purchaseTokenDoesNotMatchPackageName: 'wrong_app',
    purchaseTokenDoesNotMatchProductId: 'wrong_product',
};

export const millis = z.coerce.number().pipe(z.coerce.date());

const productPurchase = z.object({
    purchaseState: z.enum(STATE),
    purchaseTimeMillis: millis.optional(),
    purchaseType: z.number().optional(),
    acknowledgementState: z.number().default(UNACKNOWLEDGED),
    productId: z.string().optional(),
    obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPage = z.object({
    voidedPurchases: z
        .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: millis }))
        .default([]),
    tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export interface Refund {
    key: PurchaseKey;
    at: Date;
}

/** Hashed, since a token can be longer than PostgreSQL allows in an index. */
export function keyOf(purchaseToken: string): PurchaseKey {
    return { store: 'google', transaction_id: hash('sha256', purchaseToken) };
}

@Injectable()
export class GooglePlayService {
    private readonly logger = new Logger(GooglePlayService.name);
    private readonly client?: PlayClient;

    constructor(settings: Settings) {
        this.client = settings.googlePlay && new PlayClient(settings.googlePlay);
    }

    async verify(receipt: Receipt): Promise<Sale> {
        if (!this.client) throw vendorUnavailable('Google Play');
        try {
            return await this.confirm(this.client, receipt);
        } catch (error) {
            if (error instanceof ApiException) throw error;
            const refusal = error instanceof PlayApiError && FINAL_REFUSALS[error.reason];
            if (refusal) throw refuseReceipt(refusal);
            throw this.unavailable(error);
        }
    }

    /** Refunds and chargebacks of the last 30 days, which is as far back as Google keeps them. */
    async *refunds(): AsyncGenerator<Refund> {
        if (!this.client) return;
        let token: string | undefined;
        do {
            const query = new URLSearchParams(token ? { token } : {});
            const page = voidedPage.parse(
                await this.client.call('GET', `voidedpurchases?${query}`),
            );
            for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
                yield { key: keyOf(purchaseToken), at: voidedTimeMillis };
            }
            token = page.tokenPagination?.nextPageToken;
        } while (token);
    }

    private async confirm(client: PlayClient, { product_id, proof }: Receipt): Promise<Sale> {
        if (!TOKEN_PATTERN.test(proof)) throw refuseReceipt('forged');
        const path = `products/${product_id}/tokens/${proof}`;
        const purchase = productPurchase.parse(await client.call('GET', path));
        const { purchaseState: state, productId = product_id } = purchase;

        if (productId !== product_id) throw refuseReceipt('wrong_product');
        const purchasedAt = purchase.purchaseTimeMillis ?? new Date(0);
        return {
            key: keyOf(proof),
            productId,
            paidAt: state === STATE.pending ? null : purchasedAt,
            revokedAt: state === STATE.cancelled ? purchasedAt : null,
            isTest: purchase.purchaseType === TEST_PURCHASE,
            buyerId: purchase.obfuscatedExternalAccountId,
            // Google refunds whatever is not acknowledged within three days.
            acknowledge: async () => {
                if (purchase.acknowledgementState !== UNACKNOWLEDGED) return;
                await client.call('POST', `${path}:acknowledge`).catch((error) => {
                    throw this.unavailable(error);
                });
            },
        };
    }

    private unavailable(cause: unknown): ApiException {
        this.logger.warn(String(cause));
        return vendorUnavailable('Google Play');
    }
}
