import type { User } from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { component } from '../../http/openApi';
import type { UserEntity } from './user.entity';

export class AccountParams extends createZodDto(z.object({ id: z.guid() })) {}

export const userSchema = component<User>(
    'User',
    z.object({
        id: z.guid(),
        email: z.string(),
        created_at: z.iso.datetime(),
        deletion_requested_at: z.iso.datetime().nullable(),
    }),
);

export function toUser(user: UserEntity): User {
    return {
        id: user.id,
        email: user.email,
        created_at: user.created_at.toISOString(),
        deletion_requested_at: user.deletion_requested_at?.toISOString() ?? null,
    };
}
