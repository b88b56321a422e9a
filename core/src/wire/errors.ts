export type ErrorCode =
    | 'invalid' // 400, with `fields`
    | 'bad_reset_code' // 400
    | 'signed_out' // 401
    | 'wrong_credentials' // 401
    | 'not_owned' // 403
    | 'not_found' // 404
    | 'email_taken' // 409
    | 'stale_edition' // 409
    | 'purchase_pending' // 409: the vendor has not taken the money yet
    | 'receipt_held' // 409: by another account
    | 'server_restored' // 409, with `fields.restored_to`
    | 'deletion_requested' // 410
    | 'too_large' // 413
    | 'bad_range' // 416
    | 'receipt_refused' // 422, for good
    | 'too_many_tries' // 429
    | 'server_error' // 500
    | 'map_unavailable' // 503: the server has lost a published file
    | 'store_unavailable' // 503: not configured or not answering, so keep the receipt
    | 'storage_full'; // 507

/** The body of every refusal. */
export interface ErrorBody {
    code: ErrorCode;
    /** Plain English, fit to show to the user. */
    message: string;
    fields?: Record<string, string>;
}
