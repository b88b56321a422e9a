import type { User } from '@hachure/core';
import { Controller, Get, Post } from '@nestjs/common';
import { Answers } from '../http/openApi';
import { Caller, SignedIn } from '../session/session.guard';
import { AccountService } from './account.service';
import { toUser, userSchema } from './interfaces/user.dto';
import { UserEntity } from './interfaces/user.entity';

@Controller('account')
@SignedIn()
export class AccountController {
    constructor(private readonly accounts: AccountService) {}

    @Get()
    @Answers('The account that the token belongs to', userSchema)
    show(@Caller() user: UserEntity): User {
        return toUser(user);
    }

    @Post('deletion')
    @Answers('Ask for the account and its records to be removed within 30 days', userSchema)
    async requestDeletion(@Caller() user: UserEntity): Promise<User> {
        return toUser(await this.accounts.requestDeletion(user.id));
    }
}
