import type { Entitlement } from '@hachure/core';
import { Body, Controller, Post } from '@nestjs/common';
import { UserEntity } from '../account/interfaces/user.entity';
import { entitlementSchema } from '../entitlement/interfaces/entitlement.dto';
import { Answers, Refuses } from '../http/openApi';
import { Caller, SignedIn } from '../session/session.guard';
import { AppStoreNotificationDto, ReceiptDto } from './interfaces/purchase.dto';
import { PurchaseService } from './purchase.service';

@Controller()
export class PurchaseController {
    constructor(private readonly purchases: PurchaseService) {}

    @Post('maps/purchases')
    @SignedIn()
    @Answers("Verify a store's receipt and put its map on the account", entitlementSchema)
    @Refuses('invalid', 'not_found', 'purchase_pending', 'receipt_held')
    @Refuses('receipt_refused', 'store_unavailable')
    redeem(@Caller() user: UserEntity, @Body() receipt: ReceiptDto): Promise<Entitlement> {
        return this.purchases.redeem(user.id, receipt);
    }

    @Post('stores/apple/notifications')
    @Answers('Where the App Store reports refunds')
    @Refuses('invalid', 'receipt_refused', 'store_unavailable')
    handleAppStoreNotification(@Body() { signedPayload }: AppStoreNotificationDto): Promise<void> {
        return this.purchases.handleAppStoreNotification(signedPayload);
    }
}
