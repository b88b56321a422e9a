import { applyDecorators, type ArgumentMetadata, ValidationPipe } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ValidateBy } from 'class-validator';
import { z } from 'zod';
import { ApiException } from './ApiException';

/** Tidies, checks and documents a DTO's field by one rule, which the app's forms can share. */
export function Follows(rule: z.ZodType): PropertyDecorator {
    return applyDecorators(
        Transform(({ value }) => rule.safeParse(value).data ?? value),
        ValidateBy({
            name: 'follows',
            validator: {
                validate: (value) => rule.safeParse(value).success,
                defaultMessage: (field) => rule.safeParse(field?.value).error!.issues[0]!.message,
            },
        }),
        ApiProperty({
            ...z.toJSONSchema(rule, { target: 'openapi-3.0' }),
            required: !rule.safeParse(undefined).success,
        } as ApiPropertyOptions),
    );
}

/** Our DTOs are flat, so anything nested is voided: deep enough, it would overflow the stack. */
class FlatValidationPipe extends ValidationPipe {
    override async transform(value: object, metadata: ArgumentMetadata) {
        if (!this.toValidate(metadata)) return value;
        const fields = Object.entries(value).map(([name, field]) => [
            name,
            typeof field === 'object' ? null : field,
        ]);
        return super.transform(Object.fromEntries(fields), metadata);
    }
}

export const validationPipe = new FlatValidationPipe({
    transform: true,
    whitelist: true,
    exceptionFactory(errors) {
        const faults = errors.map(
            ({ property, constraints }) =>
                [property, constraints?.follows ?? 'The request could not be understood.'] as const,
        );
        return new ApiException('invalid', faults[0]![1], Object.fromEntries(faults));
    },
});
