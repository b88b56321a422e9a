import type { User } from '@hachure/core';
import { Controller, Get, Param, Post } from '@nestjs/common';
import { Answers, Refuses } from '../http/openApi';
import { Caller, SignedIn } from '../session/session.guard';
import { AccountService } from './account.service';
import { AccountParams, toUser, userSchema } from './interfaces/user.dto';
import { UserEntity } from './interfaces/user.entity';

@Controller('account')
export class AccountController {
    constructor(private readonly accounts: AccountService) {}

    @Get()
    @SignedIn()
    @Answers('The account that the token belongs to', userSchema)
    show(@Caller() user: UserEntity): User {
        return toUser(user);
    }

    /** For a device that holds an account's records but no longer has its token. */
    @Get(':id/status')
    @Answers('Whether an account is still open')
    @Refuses('invalid', 'not_found', 'deletion_requested')
    status(@Param() { id }: AccountParams): Promise<void> {
        return this.accounts.requireOpen(id);
    }

    @Post('deletion')
    @SignedIn()
    @Answers('Ask for the account and its records to be removed within 30 days', userSchema)
    async requestDeletion(@Caller() user: UserEntity): Promise<User> {
        return toUser(await this.accounts.requestDeletion(user.id));
    }
}
