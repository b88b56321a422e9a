import { GpxError, PackageError } from '@hachure/core';
import { ApiError } from '../ports/Api';

/** Something that the app will not do, with the reason in the user's terms. */
export class UserError extends Error {
    constructor(
        readonly title: string,
        message: string,
    ) {
        super(message);
    }
}

export function errorMessage(error: unknown): string {
    const worded = [UserError, ApiError, PackageError, GpxError].some(
        (kind) => error instanceof kind,
    );
    const detail = error instanceof Error ? error.message : String(error);
    return worded
        ? detail
        : `That did not work. Check that the device has free space, then try again. (${detail})`;
}
