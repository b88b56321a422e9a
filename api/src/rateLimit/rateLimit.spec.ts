import supertest from 'supertest';
import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';
import { type Backend, startBackend } from '../../../dev/server/startBackend';

let first: SpecBackend;
let second: Backend;
beforeAll(async () => {
    first = await startSpecBackend({
        settings: { triesPerAddress: 6, triesPerEmail: 4, proxyHops: 1 },
    });
    second = await startBackend(first.options);
});
afterAll(async () => {
    await second.close();
    await first.close();
});

const post = (
    turn: number,
    path: string,
    from: string,
    email: string,
    password = 'a wrong guess',
) =>
    supertest((turn % 2 ? first : second).apiUrl)
        .post(path)
        .set('X-Forwarded-For', from)
        .send({ email, password, code: '00000000' });

describe('rate limits, across two instances', () => {
    it.each([
        ['/auth/reset', 204],
        ['/auth/reset/confirm', 400],
    ])('stop %s for one e-mail address, from wherever and however typed', async (path, usual) => {
        for (const turn of [1, 2, 3, 4]) {
            await post(turn, path, `192.0.2.${turn}`, `${' '.repeat(turn)}One@example.com`).expect(
                usual,
            );
        }
        const { headers } = await post(5, path, '192.0.2.5', 'one@example.com').expect(429, {
            code: 'too_many_tries',
            message: 'Too many tries. Try again in 15 minutes.',
        });
        expect(Number(headers['retry-after'])).toBeGreaterThan(840);
    });

    it('stop a guesser, but not the owner, even at a new address', async () => {
        const { email, password } = await first.signUp();
        for (const turn of [1, 2, 3, 4])
            await post(turn, '/auth/signin', '192.0.2.50', email).expect(401);
        await post(5, '/auth/signin', '192.0.2.50', email, password).expect(429);
        await post(6, '/auth/signin', '192.0.2.51', email, password).expect(200);
    });

    it("stop guesses spread over many addresses, but not the owner's own address", async () => {
        const [home, email, password] = ['192.0.2.60', 'owner@example.com', 'correct horse'];
        await post(0, '/auth/signup', home, email, password).expect(200);
        for (let turn = 0; turn <= 40; turn++)
            await post(turn, '/auth/signin', `198.51.100.${turn}`, email).expect(
                turn < 40 ? 401 : 429,
            );
        await post(1, '/auth/signin', home, email, password).expect(200);
    });

    it('stop one caller who tries many addresses, until the time is up', async () => {
        const signIn = (turn: number, from = '192.0.2.100') =>
            post(turn, '/auth/signin', from, `${turn}@example.com`);
        for (const turn of [1, 2, 3, 4, 5, 6]) await signIn(turn).expect(401);
        await signIn(7).expect(429);
        await signIn(8, '192.0.2.101').expect(401);

        await first.sql("UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'");
        await signIn(9).expect(401);
    });
});
