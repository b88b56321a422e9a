import type { Receipt } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Settings } from '../../config/settings';
import type { Sale } from '../../entitlement/interfaces/purchase.entity';
import { verifyAppleJws } from './appleSignature';
import { refuseReceipt, vendorUnavailable } from './refusals';

const signedTransaction = z.object({
    bundleId: z.string(),
    environment: z.string(),
    productId: z.string(),
    type: z.string(),
    originalTransactionId: z.string(),
    purchaseDate: z.coerce.date(),
    revocationDate: z.coerce.date().nullish(),
    appAccountToken: z.string().toLowerCase().optional(),
});

const signedNotification = z.object({
    notificationType: z.string(),
    data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

/** Reads StoreKit 2 transactions and version 2 notifications. Neither needs a call to Apple. */
@Injectable()
export class AppStoreService {
    constructor(private readonly settings: Settings) {}

    async verify({ proof, product_id }: Receipt): Promise<Sale> {
        const sale = await this.readTransaction(proof);
        if (sale.productId !== product_id) throw refuseReceipt('wrong_product');
        return sale;
    }

    async readNotification(jws: string): Promise<{ type: string; sale?: Sale }> {
        const { notificationType: type, data } = await this.decode(jws, signedNotification);
        const signed = data?.signedTransactionInfo;
        return { type, sale: signed ? await this.readTransaction(signed) : undefined };
    }

    private async readTransaction(jws: string): Promise<Sale> {
        const { appStore } = this.settings;
        const transaction = await this.decode(jws, signedTransaction);
        if (transaction.bundleId !== appStore?.bundleId) throw refuseReceipt('wrong_app');
        if (transaction.type !== 'Non-Consumable') throw refuseReceipt('wrong_product');
        return {
            key: { store: 'apple', transaction_id: transaction.originalTransactionId },
            productId: transaction.productId,
            paidAt: transaction.purchaseDate,
            revokedAt: transaction.revocationDate ?? null,
            isTest: transaction.environment !== 'Production',
            buyerId: transaction.appAccountToken,
        };
    }

    private async decode<Payload>(jws: string, shape: z.ZodType<Payload>): Promise<Payload> {
        const { appStore } = this.settings;
        if (!appStore) throw vendorUnavailable('App Store');
        const payload = shape.safeParse(await verifyAppleJws(jws, appStore.rootFingerprint));
        if (!payload.success) throw refuseReceipt('forged');
        return payload.data;
    }
}
