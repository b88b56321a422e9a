import {
    emailRule,
    newPasswordRule,
    passwordRule,
    resetCodeRule,
    type SessionGrant,
} from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { userSchema } from '../../account/interfaces/user.dto';
import { component } from '../../http/openApi';

export class EmailDto extends createZodDto(z.object({ email: emailRule })) {}

export class SignInDto extends createZodDto(EmailDto.schema.extend({ password: passwordRule })) {}

export class SignUpDto extends createZodDto(
    EmailDto.schema.extend({ password: newPasswordRule }),
) {}

export class PasswordResetDto extends createZodDto(
    SignUpDto.schema.extend({ code: resetCodeRule }),
) {}

export const sessionGrantSchema = component<SessionGrant>(
    'SessionGrant',
    z.object({ token: z.string(), user: userSchema }),
);
