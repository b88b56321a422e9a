import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { MailModule } from '../mail/mail.module';
import { RateLimitModule } from '../rateLimit/rateLimit.module';
import { SessionModule } from '../session/session.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { ResetService } from './reset.service';
import { SecretHasher } from './secret.hasher';

@Module({
    imports: [AccountModule, MailModule, RateLimitModule, SessionModule],
    controllers: [AuthController],
    providers: [AuthService, ResetService, SecretHasher],
})
export class AuthModule {}
