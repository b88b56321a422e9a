import type { PipeTransform, Type } from '@nestjs/common';
import { createZodValidationPipe } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { ApiException } from './ApiException';

/** Gives each field its first fault, for a form to show beside it. */
function toApiException({ issues }: ZodError): ApiException {
    const fields: Record<string, string> = {};
    for (const { path, message } of issues) fields[String(path[0])] ??= message;
    return new ApiException('invalid', issues[0]!.message, fields);
}

/** Checks every DTO by its zod schema. The app's forms use the same rules, from core. */
export const ValidationPipe: Type<PipeTransform> = createZodValidationPipe({
    createValidationException: (error) => toApiException(error as ZodError),
});
