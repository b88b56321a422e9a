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

const post = (turn: number, path: string, from: string, email: string) =>
    supertest((turn % 2 ? first : second).apiUrl)
        .post(path)
        .set('X-Forwarded-For', from)
        .send({ email, password: 'a wrong guess', code: '00000000' });

describe('rate limits, across two instances', () => {
    it.each([
        ['/auth/signin', 401],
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
