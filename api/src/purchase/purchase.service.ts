import type { Entitlement, Product, Receipt } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { EntitlementService } from '../entitlement/entitlement.service';
import { LedgerService } from '../entitlement/ledger.service';
import { ApiException, STATUS_OF } from '../http/ApiException';
import { CatalogueService } from '../map/catalogue.service';
import { AppStoreService } from './vendors/appStore.service';
import { GooglePlayService } from './vendors/googlePlay.service';
import type { PlayNotification } from './vendors/playNotifications.service';
import { refuseReceipt } from './vendors/refusals';

/** Records the App Store's and Google Play's purchases and refunds in the ledger. */
@Injectable()
export class PurchaseService {
    constructor(
        private readonly appStore: AppStoreService,
        private readonly googlePlay: GooglePlayService,
        private readonly catalogue: CatalogueService,
        private readonly entitlements: EntitlementService,
        private readonly ledger: LedgerService,
    ) {}

    /** A product that was withdrawn after it was paid for is still granted. */
    async redeem(user_id: string, receipt: Receipt): Promise<Entitlement<Product>> {
        const { product, ownerId } = await this.record(receipt, user_id);
        if (ownerId !== user_id) {
            throw new ApiException(
                'receipt_held',
                `${product.name} was bought for another Hachure account. Sign in to that one to use it.`,
            );
        }
        return this.entitlements.require(user_id, product);
    }

    /** A receipt signed before a refund still verifies, so this is how we learn of one. */
    async handleAppStoreNotification(signedPayload: string): Promise<void> {
        const { type, sale } = await this.appStore.readNotification(signedPayload);
        if (sale && type === 'REFUND_REVERSED') await this.ledger.reverseRefund(sale.key);
        else if (sale?.revokedAt) await this.ledger.recordRefund(sale.key, sale.revokedAt);
    }

    /** A pending payment can clear while the app is shut, and must be acknowledged in three days. */
    async handlePlayNotification({ receipt, refund }: PlayNotification): Promise<void> {
        if (refund) await this.ledger.recordRefund(refund.key, refund.at);
        if (!receipt) return;
        await this.record(receipt, null).catch((error) => {
            // Pub/Sub sends a failed notification again for days, which helps only if the fault is ours.
            if (!(error instanceof ApiException) || STATUS_OF[error.code] >= 500) throw error;
        });
    }

    @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
    async collectPlayRefunds(): Promise<void> {
        for await (const { key, at } of this.googlePlay.refunds()) {
            await this.ledger.recordRefund(key, at);
        }
    }

    /** Pending and test purchases are recorded too, so that they count once paid, or once allowed. */
    private async record(receipt: Receipt, presenterId: string | null) {
        const product = await this.catalogue.findProduct(receipt.product_id);
        const vendor = receipt.store === 'apple' ? this.appStore : this.googlePlay;
        const sale = await vendor.verify(receipt);
        const ownerId = await this.ledger.recordSale(sale, presenterId);
        if (sale.isTest && !(ownerId && (await this.ledger.isTester(ownerId))))
            throw refuseReceipt('test_purchase');
        if (!sale.paidAt)
            throw new ApiException(
                'purchase_pending',
                'Google Play is still waiting for the payment.',
            );
        // One that no account can claim is left for Google to refund.
        if (ownerId) await sale.acknowledge?.();
        return { product, ownerId };
    }
}
