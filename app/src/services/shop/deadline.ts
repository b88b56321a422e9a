import { ApiError } from '../../ports/Api';
import type { Clock } from '../../ports/Clock';

const DEADLINE_MS = 20_000;

/** Stops waiting for the server while the user watches a spinner. The request itself carries on. */
export function withDeadline<Result>(clock: Clock, request: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        const cancel = clock.after(DEADLINE_MS, () =>
            reject(new ApiError('unreachable', 'Hachure is not answering. Try again later.')),
        );
        request.then(resolve, reject).finally(cancel);
    });
}
