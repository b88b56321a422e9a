// server/ was made by the first release's own code: its database, its maps folder, and what it
// answered. Never make it again, or edit it, to get a test to pass.
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import supertest from 'supertest';
import { restore } from '../support/backups';
import { createTestDatabase } from '../support/database';
import { writeNoiseSheet } from '../support/packages';
import { runOperator, startProductionServer } from '../support/productionBuild';
import { scratchFolders } from '../support/scratch';

const read = (path: string) => readFileSync(join(__dirname, path));
const released = JSON.parse(read('server/answers.json').toString());
const { email, password } = released;

let database, settings, server, calls;
afterAll(async () => {
    await server.stop();
    await database.drop();
});
const scratch = scratchFolders();
beforeAll(async () => {
    database = await createTestDatabase();
    await restore(database.url, join(__dirname, 'server/database.sql'));
    const key = { client_email: 'a@example.com', private_key: 'x', token_uri: 'https://localhost' };
    settings = {
        DATABASE_URL: database.url,
        DATABASE_CONNECTIONS: '2',
        MAPS_DIR: scratch(),
        TLS_PROXY_HOPS: '1',
        SMTP_HOST: 'localhost',
        SMTP_PORT: '465',
        SMTP_USER: 'maps',
        SMTP_PASSWORD: 'unused',
        MAIL_FROM: 'maps@example.com',
        TRIES_PER_ADDRESS: '50',
        TRIES_PER_EMAIL: '10',
        BCRYPT_COST: '10',
        APPLE_BUNDLE_ID: 'app.hachure',
        PLAY_PACKAGE_NAME: 'app.hachure',
        PLAY_KEY_FILE: join(scratch(), 'key.json'),
        PLAY_API_URL: 'https://localhost',
        ACCEPT_TEST_PURCHASES: 'false',
    };
    writeFileSync(settings.PLAY_KEY_FILE, JSON.stringify(key));
    cpSync(join(__dirname, 'server/maps'), settings.MAPS_DIR, { recursive: true });
    server = await startProductionServer(settings);
    calls = supertest.agent(server.url).auth(released.token, { type: 'bearer' });
});

const operator = (...words: string[]) => runOperator(settings, ...words);
const { changes, cursor } = released.answers['/sync/pull'];

describe("today's server, on the released server's data and settings", () => {
    it.each(Object.entries(released.answers))('answers %s as before', async (path, answer) => {
        const { body } = await calls.get(path).expect(200);
        // The bundled gazetteer loads meanwhile, and may add poorer matches.
        body.places?.splice(answer.places.length);
        expect(body).toMatchObject(answer);
    });

    it('serves the published files to their owners, and a refunded map to nobody', async () => {
        const file = (name: string) => read(`server/maps/gb.25k.bought/2/${name}`);
        const get = (path: string) => calls.get(`/maps/gb.25k.bought/${path}`).responseType('blob');
        const range = await get('download?version=2').set('Range', 'bytes=10-209').expect(206);
        expect(range.body).toEqual(file('package.zip').subarray(10, 210));
        expect((await get('preview?version=2')).body).toEqual(file('preview.jpg'));
        expect((await get('thumbnail?version=2')).body).toEqual(file('thumbnail.jpg'));
        await get('download?version=1').expect(409);
        await calls.get('/maps/fr.25k.granted/download').expect(200);
        await calls.get('/maps/gb.25k.refunded/download').expect(403);
        await calls.get('/health').expect(200);
    });

    it('keeps passwords and deletion requests', async () => {
        const guest = supertest(server.url);
        const { body } = await guest.post('/auth/signin').send({ email, password }).expect(200);
        expect(body.user).toEqual(released.answers['/account']);
        await guest.post('/auth/signout').auth(body.token, { type: 'bearer' }).send({}).expect(204);
        await guest
            .get('/sync/pull')
            .auth(released.deletedAccountToken, { type: 'bearer' })
            .expect(410);
    });

    it("takes the released app's edits from the versions that it holds, and disputes stale ones", async () => {
        const edits = () =>
            changes.map(({ kind, record, version }) => ({
                kind,
                record: { ...record, name: 'Renamed' },
                write_id: randomUUID(),
                base_version: version,
            }));
        const push = async (writes) =>
            (await calls.post('/sync/push').send({ writes })).body.results;
        const writes = edits();
        const results = await push(writes);
        const copies = writes.map(({ base_version, ...write }, index) => ({
            ...write,
            version: results[index].version,
        }));
        expect((await calls.get('/sync/pull').query({ since: cursor })).body.changes).toEqual(
            copies,
        );
        expect(await push(edits())).toMatchObject(
            copies.map((server) => ({ status: 'conflict', server })),
        );
    });

    it('runs the SQL in docs/api.md', async () => {
        const [, sql] = /```sql\n(.*?)```/s.exec(read('../../docs/api.md').toString());
        const client = new Client(database.url);
        await client.connect();
        await client.query(sql.replace('name@example.com', email)).finally(() => client.end());
        const { body } = await calls.get('/sync/pull').query({ since: cursor });
        expect(body.changes.at(-1).record).toMatchObject({
            name: 'To Sty Head',
            origin: 'desktop',
        });
    });

    it.each(Object.entries(released.operator))('prints `%s` as before', async (command, text) => {
        expect(await operator(...command.split(' '))).toBe(text);
    });

    it("runs the operator's other commands", async () => {
        const id = 'gb.25k.bought';
        const { path } = await writeNoiseSheet(join(scratch(), 'a.zip'), { id, version: 3 });
        expect(await operator('publish', path)).toMatch(/edition 3 .* £1.99/);
        expect(await operator('price', id, '2.49EUR')).toContain('€2.49');
        expect(await operator('withdraw', id)).toContain('withdrawn');
        expect(await operator('offer', 'fr.25k.granted')).toContain('on sale');
        await operator('revoke', email, id);
        await operator('grant', email, 'gb.25k.refunded');
        const { entitlements } = (await calls.get('/maps/entitlements')).body;
        expect(entitlements.map(({ product_id }) => product_id).sort()).toEqual([
            'fr.25k.granted',
            'gb.25k.refunded',
        ]);

        const hills = join(scratch(), 'hills.csv');
        writeFileSync(
            hills,
            'Name,County,Metres,Latitude,Longitude\nTest Crag,Cumbria,600,54.5,-3',
        );
        expect(await operator('import-places', 'hills', hills)).toContain('Imported 1 ');
    });
});
