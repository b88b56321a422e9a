import cors from 'cors';
import type { RequestHandler } from 'express';

/** Lets in the browser app, which is served from another port of this machine, and no other site. */
export function allowLocalOrigins(host: string): RequestHandler {
    const hostnames = ['localhost', '127.0.0.1', '[::1]', host];
    return cors({
        origin: (origin = '', answer) =>
            answer(null, URL.canParse(origin) && hostnames.includes(new URL(origin).hostname)),
        exposedHeaders: ['ETag', 'Content-Range', 'Content-Disposition', 'Retry-After'],
        maxAge: 600,
    });
}
