import type { Credentials } from '@hachure/core';

export interface Login extends Credentials {
    note: string;
}

const password = 'wasdale-head';

export const EMPTY_LOGIN: Login = {
    email: 'new@hachure.test',
    password,
    note: 'Owns nothing yet',
};

export const WALKER_LOGIN: Login = {
    email: 'walker@hachure.test',
    password,
    note: 'Owns Scafell and Langdale, with routes and months of walks',
};

export const LOGINS = [EMPTY_LOGIN, WALKER_LOGIN];
