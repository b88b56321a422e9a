import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { Settings, StorageSettings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { DesktopModule } from './desktop/desktop.module';
import { EntitlementModule } from './entitlement/entitlement.module';
import { HealthController } from './health/health.controller';
import { MapModule } from './map/map.module';
import { PageModule } from './page/page.module';
import { PlaceModule } from './place/place.module';
import { PurchaseModule } from './purchase/purchase.module';
import { SyncModule } from './sync/sync.module';

@Module({
    imports: [
        DatabaseModule,
        ScheduleModule.forRoot(),
        AccountModule,
        AuthModule,
        EntitlementModule,
        MapModule,
        PageModule,
        PlaceModule,
        PurchaseModule,
        SyncModule,
        DesktopModule,
    ],
    controllers: [HealthController],
})
export class AppModule {
    static forRoot(settings: Settings): DynamicModule {
        const tokens = [Settings, StorageSettings];
        const providers = tokens.map((provide) => ({ provide, useValue: settings }));
        return { module: AppModule, global: true, providers, exports: tokens };
    }
}
