import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SessionEntity } from './interfaces/session.entity';
import { KnownAddressService } from './knownAddress.service';
import { SessionService } from './session.service';

@Module({
    imports: [TypeOrmModule.forFeature([SessionEntity])],
    providers: [KnownAddressService, SessionService],
    exports: [KnownAddressService, SessionService],
})
export class SessionModule {}
