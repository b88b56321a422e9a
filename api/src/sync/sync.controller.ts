import { type PullPage, PUSH_MAX_BYTES, type PushResults } from '@hachure/core';
import { Body, Controller, Get, Post, Query, UseGuards } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { UserEntity } from '../account/interfaces/user.entity';
import { BodyLimitBytes } from '../http/jsonBody.interceptor';
import { Answers, referTo, Refuses } from '../http/openApi';
import { Caller, SignedIn } from '../session/session.guard';
import { pullPageSchema, PullQuery, pushResultsSchema, pushSchema } from './interfaces/sync.dto';
import { ActiveAccountGuard } from './activeAccount.guard';
import { PullService } from './pull.service';
import { PushService } from './push.service';

@Controller('sync')
@UseGuards(ActiveAccountGuard)
@SignedIn()
@Refuses('invalid', 'deletion_requested')
export class SyncController {
    constructor(
        private readonly pushes: PushService,
        private readonly pulls: PullService,
    ) {}

    @Post('push')
    @BodyLimitBytes(PUSH_MAX_BYTES)
    @ApiBody({ schema: referTo(pushSchema) })
    @Answers('Store edits, with a result for each', pushResultsSchema)
    @Refuses('too_large', 'storage_full')
    async push(@Caller() user: UserEntity, @Body('writes') writes: unknown): Promise<PushResults> {
        return { results: await this.pushes.push(user.id, writes) };
    }

    @Get('pull')
    @Answers('The next page of changes after a cursor', pullPageSchema)
    pull(@Caller() user: UserEntity, @Query() { since }: PullQuery): Promise<PullPage> {
        return this.pulls.pull(user.id, since || null);
    }
}
