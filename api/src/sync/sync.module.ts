import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SessionModule } from '../session/session.module';
import { AccountSlots } from './accountSlots';
import { ENTITY_OF } from './interfaces/record.entity';
import { MemoryBudget } from './memoryBudget';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { RecordRepository } from './record.repository';
import { SyncController } from './sync.controller';

@Module({
    imports: [TypeOrmModule.forFeature(Object.values(ENTITY_OF)), SessionModule],
    controllers: [SyncController],
    providers: [AccountSlots, MemoryBudget, PullService, PushService, RecordRepository],
})
export class SyncModule {}
