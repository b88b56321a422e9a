import type { Entitlement, Receipt } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { EntitlementService } from '../entitlement/entitlement.service';
import { LedgerService } from '../entitlement/ledger.service';
import { CatalogueService } from '../map/catalogue.service';
import { AppStoreService } from './vendors/appStore.service';
import { GooglePlayService } from './vendors/googlePlay.service';

/** Carries what the stores say into the ledger. */
@Injectable()
export class PurchaseService {
    constructor(
        private readonly appStore: AppStoreService,
        private readonly googlePlay: GooglePlayService,
        private readonly catalogue: CatalogueService,
        private readonly entitlements: EntitlementService,
        private readonly ledger: LedgerService,
    ) {}

    /** A sheet that was withdrawn after it was paid for is still granted. */
    async redeem(user_id: string, receipt: Receipt): Promise<Entitlement> {
        const product = await this.catalogue.find(receipt.product_id);
        const vendor = receipt.store === 'apple' ? this.appStore : this.googlePlay;
        await this.ledger.recordSale(user_id, await vendor.verify(receipt));
        return this.entitlements.require({ user_id, product_id: product.id });
    }

    /** A receipt signed before a refund still verifies, so this is how we learn of one. */
    async handleAppStoreNotification(signedPayload: string): Promise<void> {
        const { type, sale } = await this.appStore.readNotification(signedPayload);
        if (sale && type === 'REFUND_REVERSED') await this.ledger.reverseRefund(sale.key);
        else if (sale?.revokedAt) await this.ledger.recordRefund(sale.key, sale.revokedAt);
    }

    @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
    async collectPlayRefunds(): Promise<void> {
        for await (const { key, at } of this.googlePlay.refunds()) {
            await this.ledger.recordRefund(key, at);
        }
    }
}
