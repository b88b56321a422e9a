import type { ErrorBody, ErrorCode } from '@hachure/core';
import { applyDecorators, HttpCode, type INestApplication } from '@nestjs/common';
import {
    ApiOperation,
    ApiResponse,
    DocumentBuilder,
    getSchemaPath,
    SwaggerModule,
} from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { z } from 'zod';
import { STATUS_OF } from './ApiException';

const components = z.registry<{ id: string }>();

/** Names a schema in the OpenAPI document. Giving `Wire` makes the compiler hold it to core's type. */
export function component<Wire>(id: string, schema: z.ZodType<Wire>): z.ZodType<Wire> {
    components.add(schema, { id });
    return schema;
}

export function referTo(schema: z.ZodType) {
    return { $ref: getSchemaPath(components.get(schema)!.id) };
}

const errorBody = component<ErrorBody>(
    'ErrorBody',
    z.object({
        code: z.enum(Object.keys(STATUS_OF) as ErrorCode[]),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
    }),
);

/** Says what a call does and gives: a component, a file of some media type, or nothing. */
export function Answers(summary: string, body?: z.ZodType | string): MethodDecorator {
    const status = body ? 200 : 204;
    const content =
        typeof body === 'string'
            ? { [body]: { schema: { type: 'string', format: 'binary' } } }
            : body && { 'application/json': { schema: referTo(body) } };
    return applyDecorators(
        HttpCode(status),
        ApiOperation({ summary }),
        ApiResponse({ status, description: 'Done', content }),
    );
}

export function Refuses(...codes: ErrorCode[]) {
    const schema = referTo(errorBody);
    return applyDecorators(
        ...codes.map((code) => ApiResponse({ status: STATUS_OF[code], description: code, schema })),
    );
}

export function serveOpenApi(app: INestApplication): void {
    const describe = () => {
        const about = new DocumentBuilder().setTitle('Hachure API').setVersion('1');
        about.addSecurity('bearer', { type: 'http', scheme: 'bearer' });
        const document = cleanupOpenApiDoc(SwaggerModule.createDocument(app, about.build()));
        const { schemas } = z.toJSONSchema(components, {
            target: 'openapi-3.0',
            io: 'input',
            uri: getSchemaPath,
        });
        for (const [name, { $id, ...schema }] of Object.entries(schemas)) {
            Object.assign(document.components!.schemas!, { [name]: schema });
        }
        return document;
    };
    SwaggerModule.setup('openapi', app, describe, {
        ui: false,
        raw: ['json'],
        jsonDocumentUrl: 'openapi.json',
    });
}
