import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Refusal } from '../http/Refusal';
import { sessionOf } from '../session/session.guard';

/** This refusal is also how an account's other devices hear of its deletion. */
@Injectable()
export class KeptAccountGuard implements CanActivate {
    canActivate(context: ExecutionContext): boolean {
        if (!sessionOf(context).user.deletion_requested_at) return true;
        throw new Refusal(
            'deletion_requested',
            'This account is being deleted, so it no longer syncs.',
        );
    }
}
