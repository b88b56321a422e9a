import { GZIPPED_JSON_TYPE } from '@hachure/core';
import { Controller, Get, Post, Query, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Response } from 'express';
import { finished } from 'node:stream';
import { UserEntity } from '../account/interfaces/user.entity';
import { ApiException } from '../http/ApiException';
import { ReadsOwnBody } from '../http/jsonBody.interceptor';
import { Answers, referTo, Refuses } from '../http/openApi';
import { spool } from '../http/spool';
import { Caller, SignedIn } from '../session/session.guard';
import { AccountSlots } from './accountSlots';
import {
    pullPageSchema,
    PullQuery,
    pushResultsSchema,
    pushSchema,
    SyncQuery,
} from './interfaces/sync.dto';
import { MemoryBudget } from './memoryBudget';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { parsePush, receivePush } from './pushBody';
import { RecordRepository } from './record.repository';
import type { PlannedReply } from './reply';

@Controller('sync')
@SignedIn()
@Refuses('invalid', 'server_restored')
export class SyncController {
    constructor(
        private readonly pushes: PushService,
        private readonly pulls: PullService,
        private readonly records: RecordRepository,
        private readonly memory: MemoryBudget,
        private readonly slots: AccountSlots,
    ) {}

    @Post('push')
    @ReadsOwnBody()
    @ApiConsumes('application/json', GZIPPED_JSON_TYPE)
    @ApiBody({ schema: referTo(pushSchema) })
    @Answers('Store edits, with a result for each', pushResultsSchema)
    @Refuses('too_large', 'storage_full')
    async push(@Caller() user: UserEntity, @Query() query: SyncQuery, @Res() response: Response) {
        await this.slots.run(user.id, response, async () => {
            await this.refuseIfRestored(user, query);
            const body = await receivePush(response.req);
            const reply = await this.memory.run(body.sizeBytes, async () =>
                this.pushes.push(user.id, await parsePush(body), query.run_id),
            );
            await this.send(response, reply);
        });
    }

    @Get('pull')
    @Answers('The next page of changes after a cursor', pullPageSchema)
    async pull(@Caller() user: UserEntity, @Query() query: PullQuery, @Res() response: Response) {
        await this.slots.run(user.id, response, async () => {
            await this.refuseIfRestored(user, query);
            await this.send(
                response,
                await this.pulls.pull(user.id, query.since || null, query.run_id),
            );
        });
    }

    private async refuseIfRestored(user: UserEntity, { newest_version }: SyncQuery): Promise<void> {
        const restored_to =
            newest_version && (await this.records.restorePointBefore(user.id, newest_version));
        if (!restored_to) return;
        throw new ApiException(
            'server_restored',
            'The server has been restored from a backup. Sync again.',
            { restored_to },
        );
    }

    /** The budget is given back before sending begins, so a slow client holds up no other. */
    private async send(response: Response, reply: PlannedReply<object>): Promise<void> {
        const { sizeBytes, stream } = await this.memory.run(reply.sizeBytes, async () =>
            spool([Buffer.from(JSON.stringify(await reply.read()))]),
        );
        response.type('json').set('Content-Length', String(sizeBytes));
        finished(response, () => stream.destroy());
        stream.once('error', () => response.destroy()).pipe(response);
    }
}
