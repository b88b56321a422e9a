import { ApiException } from '../http/ApiException';
import type { UserEntity } from './interfaces/user.entity';

/** This refusal is also how the account's other devices hear of its deletion. */
export function refuseIfDeleted(user: UserEntity | null): void {
    if (user && !user.deletion_requested_at) return;
    throw new ApiException(
        'deletion_requested',
        'This account has been closed. Its address can be used again within 30 days.',
    );
}
