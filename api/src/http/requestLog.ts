import { Logger } from '@nestjs/common';
import type { Request, RequestHandler } from 'express';

const logger = new Logger('Request');

/** The route's pattern, never the URL, whose query may hold a position. */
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
