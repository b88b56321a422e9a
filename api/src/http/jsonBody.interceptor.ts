import {
    type CallHandler,
    type ExecutionContext,
    type NestInterceptor,
    PayloadTooLargeException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { json, type Request } from 'express';
import { promisify } from 'node:util';
import { ApiException } from './ApiException';

const LIMIT_BYTES = 64_000;

export const ReadsOwnBody = Reflector.createDecorator<boolean>();

/** Parses the body after the guards have run, so that a refused request is never buffered. */
export class JsonBodyInterceptor implements NestInterceptor {
    async intercept(context: ExecutionContext, next: CallHandler) {
        if (!new Reflector().get(ReadsOwnBody, context.getHandler())) await readJsonBody(context);
        return next.handle();
    }
}

/** A second call gives the body that the first one parsed. */
export async function readJsonBody(context: ExecutionContext): Promise<Record<string, unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    // Express would take in the whole of an oversized body before refusing it.
    if (Number(request.get('Content-Length')) > LIMIT_BYTES) throw new PayloadTooLargeException();
    await promisify(json({ limit: LIMIT_BYTES }))(request, request.res!);
    if (Array.isArray(request.body)) throw new ApiException('invalid', 'Send a JSON object.', {});
    return (request.body ??= {});
}
