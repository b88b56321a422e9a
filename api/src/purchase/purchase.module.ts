import { Module } from '@nestjs/common';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { MapModule } from '../map/map.module';
import { SessionModule } from '../session/session.module';
import { PurchaseController } from './purchase.controller';
import { PurchaseService } from './purchase.service';
import { AppStoreService } from './vendors/appStore.service';
import { GooglePlayService } from './vendors/googlePlay.service';
import { PlayNotificationsService } from './vendors/playNotifications.service';

@Module({
    imports: [EntitlementModule, MapModule, SessionModule],
    controllers: [PurchaseController],
    providers: [AppStoreService, GooglePlayService, PlayNotificationsService, PurchaseService],
})
export class PurchaseModule {}
