import type { Response } from 'express';

/** Tags the response, and answers 304 if the caller has that copy. Says whether it answered. */
export function answerIfUnchanged(response: Response, etag: string): boolean {
    response.set('ETag', etag);
    // Express would ignore the tag from a browser's script, which also sends "no-cache".
    const isUnchanged = response.req.get('If-None-Match')?.includes(etag) ?? false;
    if (isUnchanged) response.status(304).end();
    return isUnchanged;
}
