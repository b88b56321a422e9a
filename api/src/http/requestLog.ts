import { Logger } from '@nestjs/common';
import type { Request, RequestHandler } from 'express';

const logger = new Logger('Request');

/** The pattern that matched, never the address itself: a search can say where somebody is. */
export function routeOf(request: Request): string {
    return `${request.method} ${request.route?.path ?? '(no route)'}`;
}

export const requestLog: RequestHandler = (request, response, next) => {
    const startMs = Date.now();
    response.once('close', () =>
        logger.log(`${routeOf(request)} ${response.statusCode} ${Date.now() - startMs} ms`),
    );
    next();
};
