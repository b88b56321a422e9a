import { emailRule } from '@hachure/core';
import { type ExecutionContext, Module } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { minutes, ThrottlerModule, type ThrottlerOptions } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { Settings } from '../config/settings';
import { readJsonBody } from '../http/jsonBody.interceptor';
import { emailAndAddressHash, KnownAddressService } from '../session/knownAddress.service';
import { SessionModule } from '../session/session.module';
import { SharedLimitFactor } from './rateLimit.guard';
import { RateLimitStorage } from './rateLimit.storage';

const ttl = minutes(15);

async function emailIn(context: ExecutionContext): Promise<string> {
    return emailRule.safeParse((await readJsonBody(context)).email).data ?? '';
}

/** They are checked in this order, and a try that one refuses is not counted by the rest. */
function throttlers(settings: Settings, known: KnownAddressService): ThrottlerOptions[] {
    return [
        { name: 'address', ttl, limit: settings.triesPerAddress },
        {
            name: 'emailAndAddress',
            ttl,
            limit: settings.triesPerEmail,
            getTracker: async ({ ip }, context) => emailAndAddressHash(await emailIn(context), ip),
        },
        {
            name: 'emailFromUnknownAddresses',
            ttl,
            limit: (context) =>
                settings.triesPerEmail *
                new Reflector().get(SharedLimitFactor, context.getHandler()),
            async getTracker({ ip }, context) {
                const email = await emailIn(context);
                return email && !(await known.has(email, ip))
                    ? email
                    : emailAndAddressHash(email, ip);
            },
        },
    ];
}

@Module({
    imports: [
        ThrottlerModule.forRootAsync({
            imports: [SessionModule],
            inject: [Settings, DataSource, KnownAddressService],
            useFactory: (settings: Settings, database: DataSource, known: KnownAddressService) => ({
                storage: new RateLimitStorage(database),
                setHeaders: false,
                throttlers: throttlers(settings, known),
            }),
        }),
    ],
})
export class RateLimitModule {}
