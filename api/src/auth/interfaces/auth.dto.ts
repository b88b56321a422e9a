import {
    type Credentials,
    emailRule,
    newPasswordRule,
    type PasswordReset,
    passwordRule,
    resetCodeRule,
    type SessionGrant,
} from '@hachure/core';
import { z } from 'zod';
import { userSchema } from '../../account/interfaces/user.dto';
import { component } from '../../http/openApi';
import { Follows } from '../../http/validation';

export class EmailDto {
    @Follows(emailRule)
    email!: string;
}

export class SignInDto extends EmailDto implements Credentials {
    @Follows(passwordRule)
    password!: string;
}

export class SignUpDto extends EmailDto implements Credentials {
    @Follows(newPasswordRule)
    password!: string;
}

export class PasswordResetDto extends SignUpDto implements PasswordReset {
    @Follows(resetCodeRule)
    code!: string;
}

export const sessionGrantSchema = component<SessionGrant>(
    'SessionGrant',
    z.object({ token: z.string(), user: userSchema }),
);
