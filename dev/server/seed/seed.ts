import type { OperatorContext } from '@hachure/api';
import { insertRecord } from '../desktop';
import type { Sample } from '../samples';
import { walkerLibrary } from './library';
import { type Login, LOGINS, WALKER_LOGIN } from './logins';

const WALKER_SHEET = 'gb.25k.ny20';
const EMAIL_TAKEN = 409;

async function signUp(apiUrl: string, { email, password }: Login): Promise<void> {
    const response = await fetch(`${apiUrl}/auth/signup`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, password }),
    });
    const answer = await response.text();
    if (!response.ok && response.status !== EMAIL_TAKEN) throw new Error(`${email}: ${answer}`);
}

/** Adds whatever the test logins lack, and changes nothing that they have. */
export async function seed(
    operator: OperatorContext,
    apiUrl: string,
    samples: Sample[],
): Promise<void> {
    for (const login of LOGINS) await signUp(apiUrl, login);
    const user_id = await operator.userIdOf(WALKER_LOGIN.email);
    if (samples.some(({ id }) => id === WALKER_SHEET)) {
        await operator.ledger.grant({ user_id, product_id: WALKER_SHEET });
    }
    for (const item of walkerLibrary(Date.now())) await insertRecord(operator, user_id, item);
}
