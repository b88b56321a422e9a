import { GpxError, PackageError } from '@hachure/core';
import { ApiError } from '../ports/Api';
import { isDiskFull } from '../storage/diskErrors';

/** Something that the app will not do, with the reason in the user's terms. */
export class UserError extends Error {
    constructor(
        readonly title: string,
        message: string,
    ) {
        super(message);
    }
}

export const UNKNOWN_ERROR =
    'That did not work, for an unknown reason. If it happens again, share diagnostics from About.';
const DISK_FULL =
    'This device has no free space left. Delete a map or other files, then try again.';

/** What to tell the user, or null if the error is of no kind that the app expects. */
export function knownMessage(error: unknown): string | null {
    for (const kind of [UserError, ApiError, PackageError, GpxError])
        if (error instanceof kind) return error.message;
    return isDiskFull(error) ? DISK_FULL : null;
}
