import { applyDecorators, type ExecutionContext, Injectable, UseGuards } from '@nestjs/common';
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

/** Limits a call both by where it comes from and by the e-mail address that it names. */
export function RateLimited() {
    return applyDecorators(UseGuards(RateLimitGuard), Refuses('too_many_tries'));
}
