import { ApiException } from '../http/ApiException';
import type { UserEntity } from './interfaces/user.entity';

/** This refusal is also how the account's other devices hear of its deletion. */
export const accountClosed = () =>
    new ApiException(
        'deletion_requested',
        'This account has been closed. Its address can be used again within 30 days.',
    );

export function refuseIfDeleted(user: UserEntity): void {
    if (user.deletion_requested_at) throw accountClosed();
}
