import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';

let backend: SpecBackend;
beforeAll(async () => (backend = await startSpecBackend()));
afterAll(() => backend.close());

const post = (path: string, body: object) => backend.guest.post(path).send(body);

describe('signing up and in', () => {
    it('ignores case and stray spaces in the address', async () => {
        const password = 'correct horse';
        const up = await post('/auth/signup', { email: ' Fell@Example.COM ', password }).expect(
            200,
        );
        const again = await post('/auth/signin', { email: 'fELL@example.com\n', password });
        expect(up.body.user).toEqual({
            id: expect.any(String),
            email: 'fell@example.com',
            created_at: expect.stringMatching(/Z$/),
            deletion_requested_at: null,
        });
        await backend.bearing(again.body.token).get('/account').expect(200, up.body.user);
    });

    it('takes an accented password however the keyboard composes it', async () => {
        const email = 'accent@example.com';
        await post('/auth/signup', { email, password: 'randonnée'.normalize('NFC') }).expect(200);
        await post('/auth/signin', { email, password: 'randonnée'.normalize('NFD') }).expect(200);
    });

    it('puts each fault beside its field', async () => {
        await post('/auth/signup', { email: 'nobody', password: 'short' }).expect(400, {
            code: 'invalid',
            message: 'Enter an address like name@example.com',
            fields: {
                email: 'Enter an address like name@example.com',
                password: 'Use at least 8 characters',
            },
        });
    });

    it('makes one account when two sign up at once', async () => {
        const credentials = { email: 'twice@example.com', password: 'correct horse' };
        const answers = await Promise.all([1, 2].map(() => post('/auth/signup', credentials)));
        expect(answers.map(({ body }) => body.code).sort()).toEqual(['email_taken', undefined]);
    });

    it('answers alike for a wrong password and an unknown address', async () => {
        const { email } = await backend.signUp();
        const wrong = await post('/auth/signin', { email, password: 'x' }).expect(401);
        expect(wrong.body.code).toBe('wrong_credentials');
        await post('/auth/signin', { email: 'no@example.com', password: 'x' }).expect(
            401,
            wrong.body,
        );
    });

    it('stores neither token nor password', async () => {
        const { id, token, password } = await backend.signUp();
        const rows = await backend.sql(
            'SELECT * FROM users JOIN sessions ON user_id = id WHERE id = $1',
            id,
        );
        expect(rows).toHaveLength(1);
        expect(JSON.stringify(rows)).not.toContain(token);
        expect(JSON.stringify(rows)).not.toContain(password);
    });

    it('signs out one session and leaves the others', async () => {
        const { calls, email, password } = await backend.signUp();
        const other = await post('/auth/signin', { email, password });
        await calls.post('/auth/signout').expect(204);
        expect((await calls.get('/account').expect(401)).body.code).toBe('signed_out');
        await backend.bearing(other.body.token).get('/account').expect(200);
    });

    it('ends a session after 180 idle days, but not one that is in use', async () => {
        const { calls, id } = await backend.signUp();
        const callAfter = async (days: number) => {
            await backend.sql(
                'UPDATE sessions SET used_at = used_at - make_interval(days => $2) WHERE user_id = $1',
                id,
                days,
            );
            return (await calls.get('/account')).status;
        };
        expect([await callAfter(179), await callAfter(179), await callAfter(181)]).toEqual([
            200, 200, 401,
        ]);
    });

    it('takes a token from a well-formed header only', async () => {
        const { token } = await backend.signUp();
        await backend.guest.get(`/account?access_token=${token}`).expect(401);
        await backend.guest.get('/account').set('Authorization', 'Bearer').expect(401);
    });
});
