import { emailRule } from '@hachure/core';
import { type ExecutionContext, Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { Settings } from '../config/settings';
import { readJsonBody } from '../http/jsonBody.interceptor';
import { RateLimitStorage } from './rateLimit.storage';

async function emailIn(context: ExecutionContext): Promise<string | undefined> {
    return emailRule.safeParse((await readJsonBody(context)).email).data;
}

@Module({
    imports: [
        ThrottlerModule.forRootAsync({
            inject: [Settings, DataSource],
            useFactory: (settings: Settings, database: DataSource) => ({
                storage: new RateLimitStorage(database),
                setHeaders: false,
                throttlers: [
                    { name: 'address', ttl: minutes(15), limit: settings.triesPerAddress },
                    {
                        name: 'email',
                        ttl: minutes(15),
                        limit: settings.triesPerEmail,
                        getTracker: async ({ ip }, context) => (await emailIn(context)) ?? ip,
                    },
                ],
            }),
        }),
    ],
})
export class RateLimitModule {}
