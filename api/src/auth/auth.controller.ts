import type { SessionGrant } from '@hachure/core';
import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Answers, Refuses } from '../http/openApi';
import { RateLimited } from '../rateLimit/rateLimit.guard';
import { SessionEntity } from '../session/interfaces/session.entity';
import { CallerSession, SignedIn } from '../session/session.guard';
import { SessionService } from '../session/session.service';
import { AuthService } from './auth.service';
import {
    EmailDto,
    PasswordResetDto,
    sessionGrantSchema,
    SignInDto,
    SignUpDto,
} from './interfaces/auth.dto';
import { ResetService } from './reset.service';

@Controller('auth')
export class AuthController {
    constructor(
        private readonly auth: AuthService,
        private readonly resets: ResetService,
        private readonly sessions: SessionService,
    ) {}

    @Post('signup')
    @RateLimited()
    @Answers('Make an account and sign in to it', sessionGrantSchema)
    @Refuses('invalid', 'email_taken')
    signUp(@Body() credentials: SignUpDto, @Ip() ip: string): Promise<SessionGrant> {
        return this.auth.signUp(credentials, ip);
    }

    @Post('signin')
    @RateLimited({ sharedLimitFactor: 10 })
    @Answers('Sign in', sessionGrantSchema)
    @Refuses('invalid', 'wrong_credentials')
    signIn(@Body() credentials: SignInDto, @Ip() ip: string): Promise<SessionGrant> {
        return this.auth.signIn(credentials, ip);
    }

    @Post('signout')
    @SignedIn()
    @Answers('End this session')
    signOut(@CallerSession() session: SessionEntity): Promise<void> {
        return this.sessions.close(session);
    }

    @Post('reset')
    @RateLimited()
    @Answers('Mail a reset code, if the address has an account')
    @Refuses('invalid')
    beginReset(@Body() { email }: EmailDto): void {
        this.resets.begin(email);
    }

    @Post('reset/confirm')
    @RateLimited()
    @Answers('Set a new password, end all other sessions and sign in', sessionGrantSchema)
    @Refuses('invalid', 'bad_reset_code')
    async confirmReset(@Body() reset: PasswordResetDto, @Ip() ip: string): Promise<SessionGrant> {
        return this.auth.openSession(await this.resets.confirm(reset), ip);
    }
}
