import { applyDecorators, type ExecutionContext, Injectable, UseGuards } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { Response } from 'express';
import { Refuses } from '../http/openApi';
import { ApiException } from '../http/ApiException';

@Injectable()
class RateLimitGuard extends ThrottlerGuard {
    protected override async throwThrottlingException(
        context: ExecutionContext,
        { timeToBlockExpire: waitS }: ThrottlerLimitDetail,
    ): Promise<void> {
        context.switchToHttp().getResponse<Response>().set('Retry-After', String(waitS));
        const wait = waitS > 60 ? `${Math.ceil(waitS / 60)} minutes` : 'a minute';
        throw new ApiException('too_many_tries', `Too many tries. Try again in ${wait}.`);
    }
}

export const SharedLimitFactor = Reflector.createDecorator<number>();

/**
 * Limits a call both by its IP address and by the e-mail address that it names. All the IP addresses
 * that the account has never used share `sharedLimitFactor` times the tries that one of them has.
 */
export function RateLimited({ sharedLimitFactor = 1 } = {}) {
    return applyDecorators(
        SharedLimitFactor(sharedLimitFactor),
        UseGuards(RateLimitGuard),
        Refuses('too_many_tries'),
    );
}
