import { PUSH_MAX_BYTES } from '@hachure/core';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { type SpecBackend, startSpecBackend } from '../../dev/server/specBackend';
import { aWaypoint, writeOf } from '../../dev/server/specRecords';
import { MailService } from './mail/mail.service';

let backend: SpecBackend;
const logged: string[] = [];
beforeAll(async () => {
    backend = await startSpecBackend();
    const keep = (...parts) => logged.push(parts.join(' '));
    backend.runningApp().useLogger({ log: keep, warn: keep, error: keep });
});
afterAll(() => backend.close());

async function postRaw(path: string, headers: object, body: string | Buffer) {
    const call = request(backend.apiUrl + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Content-Length': body.length, ...headers },
    });
    call.write(body);
    const answer = await json((await once(call, 'response'))[0]);
    call.destroy();
    return answer;
}

describe('the service', () => {
    it('reports its health', () => backend.guest.get('/health').expect(200, { status: 'ok' }));

    it('describes every call, with nothing left undefined', async () => {
        const { body, text } = await backend.guest.get('/openapi.json').expect(200);
        const calls = Object.values(body.paths).flatMap(Object.values);
        expect(calls.filter(({ summary }) => !summary)).toEqual([]);
        for (const [, name] of text.matchAll(/"#\/components\/schemas\/(.*?)"/g)) {
            expect(body.components.schemas).toHaveProperty(name);
        }
        expect(body.components.schemas.Route.properties.points).toMatchObject({
            maxItems: 2000,
            items: { required: ['lat', 'lon', 'ele'] },
        });
    });

    it.each([
        ['not_found', '/nowhere', {}, '{}'],
        ['invalid', '/auth/signin', {}, '{"email": '],
        ['invalid', '/auth/signin', {}, '[]'],
        ['invalid', '/auth/signin', {}, `{"email": ${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
        ['invalid', '/auth/signin', { 'Content-Type': 'text/plain' }, 'hello'],
        ['too_large', '/auth/signin', { 'Content-Encoding': 'gzip' }, gzipSync(' '.repeat(1e6))],
    ])('refuses a bad request as %s (%#)', async (code, path, headers, body) => {
        expect(await postRaw(path, headers, body)).toMatchObject({
            code,
            message: expect.any(String),
        });
    });

    it("refuses an oversized push, or a stranger's, without waiting for its body", async () => {
        const Authorization = `Bearer ${(await backend.signUp()).token}`;
        const oversized = await postRaw(
            '/sync/push',
            { 'Content-Length': PUSH_MAX_BYTES + 1, Authorization },
            '{',
        );
        const strangers = await postRaw('/sync/push', { 'Content-Length': PUSH_MAX_BYTES }, '{');
        expect([oversized.code, strangers.code]).toEqual(['too_large', 'signed_out']);
    });

    it('closes a download that the client has stopped reading', async () => {
        const { email, token } = await backend.signUp();
        const { manifest } = await backend.publishNoise({ tileBytes: 400_000 });
        await backend.grant(email, manifest.id);
        const server = backend.runningApp().getHttpServer();
        const [usualMs, accepted] = [server.timeout, once(server, 'connection')];
        server.timeout = usualMs / 30;

        const options = { headers: { Authorization: `Bearer ${token}` }, agent: false };
        const call = request(`${backend.apiUrl}/maps/${manifest.id}/download`, options).end();
        const [[socket], [{ statusCode }]] = await Promise.all([accepted, once(call, 'response')]);
        await once(socket, 'close');
        call.destroy();
        server.timeout = usualMs;
        expect([statusCode, socket.bytesWritten < manifest.size_bytes]).toEqual([200, true]);
    });

    it('logs no token, password, address or position, even of a failure', async () => {
        const { calls, token, password, email } = await backend.signUp();
        await calls.get('/places?q=54.4321');
        await backend.sql('ALTER TABLE waypoints ADD CHECK (lat::text::integer > 0) NOT VALID');
        const push = calls
            .post('/sync/push')
            .send({ writes: [writeOf(aWaypoint({ lat: 54.4321 }))] });
        const { text } = await push.expect(500);

        const said = [...logged, text].join('\n');
        expect(said).toContain('GET /places 200');
        expect(said).toContain('POST /sync/push: SQLSTATE 22P02');
        for (const secret of [token, password, email, '54.4321'])
            expect(said).not.toContain(secret);
    });

    it('sends no mail in the clear when TLS is required', async () => {
        const mail = new MailService({ smtp: { ...backend.mailbox.smtp, requireTLS: true } });
        await expect(mail.sendResetCode('a@example.com', '12345678')).rejects.toThrow('TLS');
        expect(backend.mailbox.newestFirst).toEqual([]);
    });

    it('can undo its migrations and apply them again', async () => {
        const { database } = backend.operator;
        for (let left = database.migrations.length; left > 0; left--)
            await database.undoLastMigration();
        expect(await database.runMigrations()).toHaveLength(database.migrations.length);
    });
});
