import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';
import { until } from '../../../test/support/until';

let backend: SpecBackend;
beforeAll(async () => (backend = await startSpecBackend()));
afterAll(() => backend.close());

const NEW_PASSWORD = 'battery staple';
const post = (path: string, body: object) => backend.guest.post(path).send(body);
const confirm = (email: string, code: string, password = NEW_PASSWORD) =>
    post('/auth/reset/confirm', { email, code, password });
const otherThan = (code: string) => (code === '00000000' ? '11111111' : '00000000');

async function mailedCode(email: string): Promise<string> {
    const mail = backend.mailbox.newestFirst;
    const countBefore = mail.length;
    await post('/auth/reset', { email }).expect(204);
    await until(() => mail.length > countBefore);
    expect(mail[0].to).toBe(email);
    return /\d{8}/.exec(mail[0].text)[0];
}

describe('resetting a password', () => {
    it('changes it, signs in and ends the other sessions', async () => {
        const { email, password, calls } = await backend.signUp();
        const code = await mailedCode(email);
        const { body } = await confirm(email, ` ${code.slice(0, 4)} ${code.slice(4)}`).expect(200);

        await backend.bearing(body.token).get('/account').expect(200);
        await calls.get('/account').expect(401);
        await post('/auth/signin', { email, password }).expect(401);
        await post('/auth/signin', { email, password: NEW_PASSWORD }).expect(200);
    });

    it('takes a code once, even from two requests at a time', async () => {
        const { email } = await backend.signUp();
        const code = await mailedCode(email);
        const answers = await Promise.all([confirm(email, code), confirm(email, code)]);
        expect(answers.map(({ body }) => body.code).sort()).toEqual(['bad_reset_code', undefined]);
    });

    it.each([
        [4, 200],
        [5, 400],
    ])('after %i wrong guesses answers the right code with %i', async (guesses, status) => {
        const { email } = await backend.signUp();
        const code = await mailedCode(email);
        await Promise.all(
            Array.from({ length: guesses }, () => confirm(email, otherThan(code)).expect(400)),
        );
        await confirm(email, code).expect(status);
    });

    it('keeps the code when the new password will not do', async () => {
        const { email } = await backend.signUp();
        const code = await mailedCode(email);
        expect((await confirm(email, code, 'short')).body.fields).toHaveProperty('password');
        await confirm(email, code).expect(200);
    });

    it("refuses a code that is replaced, expired or another's", async () => {
        const [first, second] = [await backend.signUp(), await backend.signUp()];
        const replaced = await mailedCode(first.email);
        const code = await mailedCode(first.email);
        await confirm(first.email, replaced).expect(400);
        await confirm(second.email, code).expect(400);
        await backend.sql("UPDATE reset_codes SET expires_at = expires_at - interval '15 minutes'");
        await confirm(first.email, code).expect(400);
    });

    it('does not reopen a closed account, whose devices still learn why', async () => {
        const { email, calls } = await backend.signUp();
        await calls.post('/account/deletion');
        await confirm(email, await mailedCode(email)).expect(410);
        await calls.get('/account').expect(410);
    });

    it('answers alike for an unknown address, and mails nothing', async () => {
        await post('/auth/reset', { email: 'stranger@example.com' }).expect(204);
        // Stopping waits for mail that is on its way.
        await backend.stopApi();
        await backend.startApi();
        expect(backend.mailbox.newestFirst.map(({ to }) => to)).not.toContain(
            'stranger@example.com',
        );
    });
});
