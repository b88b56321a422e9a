import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MapModule } from '../map/map.module';
import { SessionModule } from '../session/session.module';
import { EntitlementController } from './entitlement.controller';
import { EntitlementService } from './entitlement.service';
import { EntitlementEntity } from './interfaces/entitlement.entity';
import { PurchaseEntity } from './interfaces/purchase.entity';
import { TesterEntity } from './interfaces/tester.entity';
import { LedgerService } from './ledger.service';

@Module({
    imports: [
        TypeOrmModule.forFeature([EntitlementEntity, PurchaseEntity, TesterEntity]),
        MapModule,
        SessionModule,
    ],
    controllers: [EntitlementController],
    providers: [EntitlementService, LedgerService],
    exports: [EntitlementService, LedgerService],
})
export class EntitlementModule {}
