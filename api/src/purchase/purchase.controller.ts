import type { Entitlement, Product } from '@hachure/core';
import { Body, Controller, Headers, Post } from '@nestjs/common';
import { UserEntity } from '../account/interfaces/user.entity';
import { entitlementComponent } from '../entitlement/interfaces/entitlement.dto';
import { Answers, Refuses } from '../http/openApi';
import { Caller, SignedIn } from '../session/session.guard';
import {
    AppStoreNotificationDto,
    PlayNotificationDto,
    ReceiptDto,
} from './interfaces/purchase.dto';
import { PurchaseService } from './purchase.service';
import { PlayNotificationsService } from './vendors/playNotifications.service';

@Controller()
export class PurchaseController {
    constructor(
        private readonly purchases: PurchaseService,
        private readonly playNotifications: PlayNotificationsService,
    ) {}

    @Post('maps/purchases')
    @SignedIn()
    @Answers('Verify a receipt and put its product on the account', entitlementComponent)
    @Refuses('invalid', 'not_found', 'purchase_pending', 'receipt_held')
    @Refuses('receipt_refused', 'store_unavailable')
    redeem(@Caller() user: UserEntity, @Body() receipt: ReceiptDto): Promise<Entitlement<Product>> {
        return this.purchases.redeem(user.id, receipt);
    }

    @Post('stores/apple/notifications')
    @Answers('Where the App Store reports refunds')
    @Refuses('invalid', 'receipt_refused', 'store_unavailable')
    handleAppStoreNotification(@Body() { signedPayload }: AppStoreNotificationDto): Promise<void> {
        return this.purchases.handleAppStoreNotification(signedPayload);
    }

    @Post('stores/google/notifications')
    @Answers('Where Google Play reports payments that have cleared, and refunds')
    @Refuses('invalid', 'signed_out', 'store_unavailable')
    async handlePlayNotification(
        @Headers('Authorization') authorization: string | undefined,
        @Body() { message }: PlayNotificationDto,
    ): Promise<void> {
        const notification = await this.playNotifications.read(authorization, message.data);
        await this.purchases.handlePlayNotification(notification);
    }
}
