import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Response } from 'express';
import { QueryFailedError } from 'typeorm';
import { ApiException, STATUS_OF } from './ApiException';
import { routeOf } from './requestLog';

const POSTGRES_DISK_FULL = '53100';

type Failure = Error & { status?: number; code?: string };

/** Gives our code and message to the errors that Nest, Express and PostgreSQL raise. */
function toApiException(failure: Failure): ApiException | undefined {
    if (failure instanceof ApiException) return failure;
    if (failure.code === POSTGRES_DISK_FULL || failure.code === 'ENOSPC') {
        return new ApiException(
            'storage_full',
            'The server has no room just now. Try again later.',
        );
    }
    switch (failure.status) {
        case 400:
        case 412:
        case 415:
            return new ApiException('invalid', 'The request could not be understood.', {});
        case 404:
            return new ApiException('not_found', 'There is nothing at this address.');
        case 413:
            return new ApiException('too_large', 'That is more than the server takes at once.');
        case 416:
            return new ApiException('bad_range', 'That range lies outside the file.');
    }
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
    private readonly logger = new Logger('Failure');

    catch(failure: Failure, host: ArgumentsHost): void {
        const response = host.switchToHttp().getResponse<Response>();
        const { code, message, fields } =
            toApiException(failure) ?? this.logUnexpected(failure, response);
        if (response.headersSent) return void response.destroy();

        // A file's headers may be set already.
        for (const header of ['ETag', 'Last-Modified']) response.removeHeader(header);
        if (code === 'signed_out') response.set('WWW-Authenticate', 'Bearer');
        response.status(STATUS_OF[code]).type('json').set('Cache-Control', 'no-store');
        response.json({ code, message, fields });
    }

    private logUnexpected(failure: Failure, response: Response): ApiException {
        // PostgreSQL's messages can quote a value, which might be somebody's position.
        const { code, stack } = failure;
        const cause = failure instanceof QueryFailedError && code ? `SQLSTATE ${code}` : stack;
        this.logger.error(`${routeOf(response.req)}: ${cause}`);
        return new ApiException(
            'server_error',
            'Something went wrong on the server. Try again later.',
        );
    }
}
