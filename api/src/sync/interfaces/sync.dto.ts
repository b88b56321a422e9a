import {
    type PullPage,
    type Push,
    PUSH_MAX_WRITES,
    type PushResults,
    type ServerCopy,
    type Write,
} from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { component } from '../../http/openApi';
import { recordWith, timeRule } from './record.dto';

export const writeIdRule = z.string().regex(/^[ -~]{1,100}$/);

export class SyncQuery extends createZodDto(
    z.object({
        run_id: z
            .guid()
            .toLowerCase()
            .optional()
            .describe('A pull leaves out what was pushed with the same id'),
        newest_version: timeRule.optional().describe('The newest version that the device holds'),
    }),
) {}

export class PullQuery extends createZodDto(
    SyncQuery.schema.extend({
        since: z.union([timeRule, z.literal('')], 'That is not a cursor').optional(),
    }),
) {}

export const writeSchema = component<Write>(
    'Write',
    recordWith({ write_id: writeIdRule, base_version: timeRule.nullable() }),
);

export const pushSchema = component<Push>(
    'Push',
    z.object({ writes: z.array(writeSchema).max(PUSH_MAX_WRITES) }),
);

const serverCopy = component<ServerCopy>(
    'ServerCopy',
    recordWith({ version: timeRule, write_id: writeIdRule.nullable() }),
);

const result = z.object({ write_id: writeIdRule });

export const pushResultsSchema = component<PushResults>(
    'PushResults',
    z.object({
        results: z.array(
            z.discriminatedUnion('status', [
                result.extend({ status: z.literal('stored'), version: timeRule }),
                result.extend({ status: z.literal('conflict'), server: serverCopy }),
                result.extend({
                    status: z.literal('refused'),
                    message: z.string(),
                    retry: z.literal(true).optional(),
                }),
            ]),
        ),
    }),
);

export const pullPageSchema = component<PullPage>(
    'PullPage',
    z.object({
        changes: z.array(serverCopy),
        cursor: timeRule.nullable(),
        more: z.boolean(),
        newest_version: timeRule.optional(),
    }),
);
