import { GpxError, PackageError } from '@hachure/core';
import { ApiError } from '../ports/Api';

/** Something that the app will not do, with the reason in the user's terms. */
export class Refusal extends Error {
    constructor(
        readonly title: string,
        message: string,
    ) {
        super(message);
    }
}

export function explain(error: unknown): string {
    const worded = [Refusal, ApiError, PackageError, GpxError].some(
        (kind) => error instanceof kind,
    );
    const detail = error instanceof Error ? error.message : String(error);
    return worded
        ? detail
        : `That did not work. Check that the device has free space, then try again. (${detail})`;
}
