// These run the built server in a process of its own, set up only through its environment.
import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { type SpecBackend, startSpecBackend } from '../../dev/server/specBackend';
import { loopbackCertificate } from '../../test/support/certificate';
import { type ProductionServer, startProductionServer } from '../../test/support/productionBuild';
import { TcpRelay } from '../../test/support/TcpRelay';
import { until } from '../../test/support/until';

const password = 'correct horse';
const mails = [];
let backend: SpecBackend, server: ProductionServer, databaseLink: TcpRelay, smtp, calls;

/** How it treats a message depends on the recipient's domain. */
async function openSmtpServer(tls) {
    const smtp = new SMTPServer({
        ...tls,
        disableReverseLookup: true,
        closeTimeout: 1,
        onAuth: ({ username }, _, done) => done(null, { user: username }),
        onRcptTo({ address }, _, done) {
            if (address.endsWith('@refuses.example')) done(new Error('No such mailbox'));
            else if (!address.endsWith('@hangs.example')) done();
        },
        onData: (stream, { secure, user }, done) =>
            simpleParser(stream).then(({ text }) => (mails.push({ text, secure, user }), done())),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    return smtp;
}

async function relayedUrl(databaseUrl: string): Promise<string> {
    const { host, port, user, password, database } = new Client(databaseUrl);
    const socket = { path: `${host}/.s.PGSQL.${port}` };
    databaseLink = new TcpRelay(host.startsWith('/') ? socket : { host, port });
    const login = [user, password ?? ''].map(encodeURIComponent).join(':');
    return `postgresql://${login}@127.0.0.1:${await databaseLink.listen()}/${database}`;
}

beforeAll(async () => {
    backend = await startSpecBackend({ withPlaces: true });
    await backend.stopApi();
    const { databaseUrl, dataDir } = backend.options;
    const tls = await loopbackCertificate();
    for (const [name, pem] of Object.entries(tls)) writeFileSync(join(dataDir, name), pem);
    smtp = await openSmtpServer(tls);
    const settings = {
        DATABASE_URL: await relayedUrl(databaseUrl),
        DATABASE_TIMEOUT_S: '5',
        MAPS_DIR: join(dataDir, 'maps'),
        TLS_CERT_FILE: join(dataDir, 'cert'),
        TLS_KEY_FILE: join(dataDir, 'key'),
        NODE_EXTRA_CA_CERTS: join(dataDir, 'cert'),
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: smtp.server.address().port,
        SMTP_USER: 'maps',
        SMTP_PASSWORD: randomUUID(),
        MAIL_FROM: 'maps@example.com',
        BCRYPT_COST: '10',
    };
    const clock = join(__dirname, '../../test/support/skipHourOnSignal.js');
    server = await startProductionServer(settings, ['--require', clock]);
    calls = supertest.agent(server.url).ca(tls.cert);
});

afterAll(async () => {
    await server.stop();
    databaseLink.close();
    smtp.close();
    await backend.close();
});

async function signUp(email: string) {
    return (await calls.post('/auth/signup').send({ email, password }).expect(200)).body;
}

describe('the production build', () => {
    it('serves its own TLS, and nothing in the clear', async () => {
        const { headers } = await calls.get('/health').set('Connection', 'keep-alive').expect(200);
        expect(headers['strict-transport-security']).toContain('max-age');
        expect(headers['keep-alive']).toBe('timeout=620');
        await expect(
            supertest(server.url.replace('https', 'http')).get('/health'),
        ).rejects.toThrow();
    });

    it('mails a reset code after STARTTLS, and the code works', async () => {
        const { email } = (await signUp('walker@example.com')).user;
        await calls.post('/auth/reset').send({ email }).expect(204);
        const { text, ...connection } = await until(() => mails.pop());
        expect(connection).toEqual({ secure: true, user: 'maps' });
        const [code] = /\d{8}/.exec(text);
        await calls.post('/auth/reset/confirm').send({ email, code, password }).expect(200);
    });

    it.each([
        ['refuses', 'EENVELOPE'],
        ['hangs', 'ETIMEDOUT'],
    ])(
        'answers as usual when the mail server %s, and logs it without the address',
        async (fault, code) => {
            const { email } = (await signUp(`walker@${fault}.example`)).user;
            await calls.post('/auth/reset').send({ email }).expect(204);
            await until(() => server.log().includes(`No reset code was sent: ${code}`));
            await calls.post('/auth/signin').send({ email, password }).expect(200);
            expect(server.log()).not.toContain(email);
        },
    );

    it('purges deleted accounts and idle sessions on the hour, by itself', async () => {
        const [leaver, idler] = [
            await signUp('leaver@example.com'),
            await signUp('idler@example.com'),
        ];
        const ids = [leaver.user.id, idler.user.id];
        await backend.sql(
            `UPDATE users SET deletion_requested_at = now() - interval '28 days' WHERE id = $1`,
            ids[0],
        );
        await backend.sql(
            `UPDATE sessions SET used_at = now() - interval '180 days' WHERE user_id = $1`,
            ids[1],
        );
        server.process.kill('SIGUSR2');
        await until(
            async () =>
                !(await backend.sql('SELECT FROM sessions WHERE user_id = ANY($1)', ids)).length,
        );
        expect(await backend.sql('SELECT id FROM users WHERE id = ANY($1)', ids)).toEqual([
            { id: idler.user.id },
        ]);
    });

    it('replaces database connections that die silently', async () => {
        await calls.get('/health').expect(200);
        databaseLink.silenceConnections();
        await calls.get('/health').expect(500);
        await until(async () => (await calls.get('/health')).ok);
    });
});
