import { strToU8 } from 'fflate';
import { z } from 'zod';
import { EMAIL_MAX_CHARS, PASSWORD_MAX_BYTES, PASSWORD_MIN_CHARS } from '../limits';

// The forms and the server both check input with these, so they cannot disagree.
export const emailRule = z
    .string('Enter your e-mail address')
    .trim()
    .toLowerCase()
    .min(1, 'Enter your e-mail address')
    .max(EMAIL_MAX_CHARS, 'That e-mail address is too long')
    .regex(
        /^[^\s@<>,;"\0]+@[^\s@<>,;"\0.]+(\.[^\s@<>,;"\0.]+)+$/,
        'Enter an address like name@example.com',
    );

export const passwordRule = z.string('Enter your password').min(1, 'Enter your password');

export const newPasswordRule = z
    .string('Choose a password')
    .min(PASSWORD_MIN_CHARS, `Use at least ${PASSWORD_MIN_CHARS} characters`)
    .refine((text) => strToU8(text).length <= PASSWORD_MAX_BYTES, 'That password is too long');

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_LIFE_MIN = 15;

export const resetCodeRule = z
    .string('Enter the code from the e-mail')
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(
        new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`),
        `Enter the ${RESET_CODE_DIGITS}-digit code from the e-mail`,
    );

export interface Credentials {
    email: string;
    password: string;
}

/** `POST /auth/reset/confirm`, after `POST /auth/reset` has mailed the code. */
export interface PasswordReset extends Credentials {
    code: string;
}

/** `GET /account` and `POST /account/deletion`. Times on the wire are ISO 8601, in UTC. */
export interface User {
    id: string;
    email: string;
    created_at: string;
    deletion_requested_at: string | null;
}

/** The answer to signing up, signing in and confirming a reset. */
export interface SessionGrant {
    token: string;
    user: User;
}
