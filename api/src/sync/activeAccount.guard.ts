import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { ApiException } from '../http/ApiException';
import { sessionOf } from '../session/session.guard';

/** This refusal is also how an account's other devices hear of its deletion. */
@Injectable()
export class ActiveAccountGuard implements CanActivate {
    canActivate(context: ExecutionContext): boolean {
        if (!sessionOf(context).user.deletion_requested_at) return true;
        throw new ApiException(
            'deletion_requested',
            'This account is being deleted, so it no longer syncs.',
        );
    }
}
