import type { ErrorBody, ErrorCode } from '@hachure/core';

export const STATUS_OF: Record<ErrorCode, number> = {
    invalid: 400,
    bad_reset_code: 400,
    signed_out: 401,
    wrong_credentials: 401,
    not_owned: 403,
    not_found: 404,
    email_taken: 409,
    stale_edition: 409,
    purchase_pending: 409,
    receipt_held: 409,
    server_restored: 409,
    deletion_requested: 410,
    too_large: 413,
    bad_range: 416,
    receipt_refused: 422,
    too_many_tries: 429,
    server_error: 500,
    map_unavailable: 503,
    store_unavailable: 503,
    storage_full: 507,
};

/** A refusal, with a message that the app can show as it is. */
export class ApiException extends Error implements ErrorBody {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly fields?: Record<string, string>,
    ) {
        super(message);
    }
}
